import range from 'lodash/range';
import {
  centerSpan,
  getFrontThicknessMm,
  getThicknessMm,
  getWholeFace,
  requireSpace,
  STRIP_WIDTH_MM,
} from '../builders/drafts';
import { EDGES } from '../partGeometry';

const MAX_BATTEN_PITCH_MM = 600;
const BATTEN_INSET_MM = 30;
const MIN_PANEL_MM = 50;
const BOARD = { plane: 'front', material: 'front' };

/** The battens lie behind the board, at negative z, and are set in so that their bare edges do not show. */
function buildBattens(module, boardBox) {
  const lengthMm = module.widthMm - 2 * BATTEN_INSET_MM;
  const totalPitchMm = module.heightMm - 2 * BATTEN_INSET_MM - STRIP_WIDTH_MM;
  requireSpace(Math.min(lengthMm, totalPitchMm), STRIP_WIDTH_MM);
  const span = centerSpan(boardBox, lengthMm);
  const gapCount = Math.ceil(totalPitchMm / MAX_BATTEN_PITCH_MM);
  return range(gapCount + 1).map((index) => {
    const key = `batten${index + 1}`;
    const minY = BATTEN_INSET_MM + Math.round(((gapCount - index) * totalPitchMm) / gapCount);
    const minZ = -getThicknessMm(module, key);
    const box = { ...span, minY, maxY: minY + STRIP_WIDTH_MM, minZ, maxZ: 0 };
    return { key, role: 'batten', plane: 'front', grainAxis: 'width', box };
  });
}

function buildSlats(module, boardBox) {
  const { slatWidthMm, slatGapMm } = module.constructionOptions;
  requireSpace(module.widthMm, slatWidthMm);
  const pitchMm = slatWidthMm + slatGapMm;
  const slatCount = Math.floor((module.widthMm + slatGapMm) / pitchMm);
  const span = centerSpan(boardBox, slatCount * pitchMm - slatGapMm);
  return range(slatCount).map((index) => {
    const key = `slat${index + 1}`;
    const minX = span.minX + index * pitchMm;
    const maxZ = boardBox.maxZ + getFrontThicknessMm(module, key);
    const box = { ...boardBox, minX, maxX: minX + slatWidthMm, minZ: boardBox.maxZ, maxZ };
    return { ...BOARD, key, role: 'slat', box, bandedEdges: ['left', 'right'] };
  });
}

/** A panel has no carcass: its width, height and depth are those of its board. */
export function buildPanel(module) {
  const { variant, hasBattens } = module.constructionOptions;
  requireSpace(Math.min(module.widthMm, module.heightMm), MIN_PANEL_MM);
  requireSpace(module.depthMm, 1);
  const box = {
    ...getWholeFace(module),
    minZ: 0,
    maxZ: getThicknessMm(module, 'panel', module.depthMm),
  };
  return [
    { ...BOARD, key: 'panel', role: 'cover', box, bandedEdges: EDGES },
    ...(hasBattens ? buildBattens(module, box) : []),
    ...(variant === 'slatted' ? buildSlats(module, box) : []),
  ];
}
