import range from 'lodash/range';
import { EDGES } from '../partGeometry';
import {
  centerSpan,
  getFrontGrainAxis,
  getFrontThicknessMm,
  getThicknessMm,
  getWholeFace,
  requireSpace,
  STRIP_WIDTH_MM,
} from './partSpecs';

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
    return { key, type: 'batten', plane: 'front', grainAxis: 'width', box };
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
    return { ...BOARD, key, type: 'slat', box, bandedEdges: ['left', 'right'] };
  });
}

/** A panel has no carcass: its width, height and depth are those of its board. */
export function buildPanel(module) {
  const { hasSlats, hasBattens } = module.constructionOptions;
  requireSpace(Math.min(module.widthMm, module.heightMm), MIN_PANEL_MM);
  requireSpace(module.depthMm, 1);
  const box = {
    ...getWholeFace(module),
    minZ: 0,
    maxZ: getThicknessMm(module, 'panel', module.depthMm),
  };
  const grainAxis = getFrontGrainAxis(module);
  return [
    { ...BOARD, key: 'panel', type: 'panel', box, bandedEdges: EDGES, grainAxis },
    ...(hasBattens ? buildBattens(module, box) : []),
    ...(hasSlats ? buildSlats(module, box) : []),
  ];
}

/** A single board, flat or upright, is as large as its module. Its edge at the wall stays bare. */
export function buildSingleBoard(module) {
  const { boardPlane: plane, hasBrackets } = module.constructionOptions;
  requireSpace(Math.min(module.widthMm, module.heightMm, module.depthMm), 1);
  const rearEdge = plane === 'side' ? 'left' : 'bottom';
  const board = {
    key: 'board',
    type: 'board',
    plane,
    material: 'front',
    box: { ...getWholeFace(module), minZ: 0, maxZ: module.depthMm },
    bandedEdges: EDGES.filter((edge) => edge !== rearEdge),
  };
  // Concealed brackets are drilled into the rear edge, which a single sheet is too thin for.
  const shelfFields = { label: 'floatingShelf', type: 'floatingShelf', isDoubled: true };
  return [hasBrackets ? { ...board, ...shelfFields } : board];
}
