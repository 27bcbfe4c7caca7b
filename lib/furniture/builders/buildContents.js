/*
 * Builds what a zone holds. A "compartment" is
 * { contents, opening, space, face, uprightBox, isInner, cover, createLabel }.
 *
 * space is the opening less any hanging rail at its rear. uprightBox is set behind a blind panel.
 * cover is the { layout, specs } of the front before it, or null.
 */
import range from 'lodash/range';
import sum from 'lodash/sum';
import { EDGES } from '../partGeometry';
import { getShelfCount } from '../zones/automaticCounts';
import { buildFacePanel } from './buildFronts';
import { buildDrawers, buildRack } from './buildPullOuts';
import {
  centerSpan,
  divideLength,
  getThicknessMm,
  MIN_OPENING_MM,
  nameMember,
  requireSpace,
  SETBACK_MM,
} from './partSpecs';

const SHELF_CLEARANCE_MM = 1;
const MIN_HANGING_HEIGHT_MM = 600;
const ROD = { heightMm: 30, thicknessMm: 15, clearanceMm: 5, topGapMm: 60 };
const MODESTY_PANEL_HEIGHT_MM = 300;

const LOOSE_SHELVES = {
  plain: { name: 'shelf', type: 'shelf', bandedEdges: ['top'] },
  shoe: { name: 'shoeShelf', type: 'shoeShelf', bandedEdges: ['top'], maxDepthMm: 300 },
  boardDishRack: { name: 'dishShelf', type: 'dishShelf', bandedEdges: EDGES },
  steelDishRack: { name: 'dishRack', type: 'dishShelf', material: 'metal', thicknessMm: 20 },
};

/**
 * Returns a shelf of style that lies loose in box. Behind a blind panel it also rests on a pin in
 * the upright, which shortens its span.
 */
export function buildLooseShelf({ key, style, box, uprightBox, createLabel }) {
  const { name, type, material, bandedEdges, maxDepthMm = Infinity } = LOOSE_SHELVES[style];
  const maxZ = Math.min(box.maxZ - SETBACK_MM, box.minZ + maxDepthMm, uprightBox?.minZ ?? Infinity);
  return {
    key,
    label: createLabel(name),
    type,
    plane: 'horizontal',
    material,
    bandedEdges,
    box: { ...box, maxX: box.maxX - SHELF_CLEARANCE_MM, maxZ },
    hardwareItems: material === 'metal' ? [] : [{ type: 'shelfPin', qty: uprightBox ? 5 : 4 }],
  };
}

/** Returns shelves with equal gaps, numbered from the top. */
function buildShelves(module, { contents, opening, face, uprightBox, createLabel }) {
  const { id, style } = contents;
  const { name, thicknessMm } = LOOSE_SHELVES[style];
  const keys = range(getShelfCount(contents, face)).map((index) => `${id}.${name}${index + 1}`);
  const thicknessesMm = keys.map((key) => getThicknessMm(module, key, thicknessMm));
  const gapsMm = divideLength(opening.maxY - opening.minY - sum(thicknessesMm), keys.length + 1);
  requireSpace(gapsMm.at(-1), MIN_OPENING_MM, 'shelves');
  let minY = opening.maxY;
  return keys.map((key, index) => {
    minY -= gapsMm[index] + thicknessesMm[index];
    const box = { ...opening, minY, maxY: minY + thicknessesMm[index] };
    return buildLooseShelf({ key, style, box, uprightBox, createLabel });
  });
}

function buildHangers(module, { contents, opening, createLabel }) {
  const pitchMm = Math.floor((opening.maxY - opening.minY) / contents.count);
  requireSpace(pitchMm, MIN_HANGING_HEIGHT_MM, 'hanger');
  const span = centerSpan(opening, opening.maxX - opening.minX - ROD.clearanceMm);
  return range(contents.count).map((index) => {
    const key = `${contents.id}.hanger${index + 1}`;
    const thicknessMm = getThicknessMm(module, key, ROD.thicknessMm);
    const maxY = opening.maxY - index * pitchMm - ROD.topGapMm;
    const minZ = Math.floor((opening.minZ + opening.maxZ - thicknessMm) / 2);
    return {
      key,
      label: createLabel('hanger'),
      type: 'hanger',
      plane: 'front',
      material: 'metal',
      grainAxis: 'width',
      box: { ...span, minY: maxY - ROD.heightMm, maxY, minZ, maxZ: minZ + thicknessMm },
    };
  });
}

/** The panel across the rear of a knee space keeps a desk square. */
function buildModestyPanel(module, { contents, space, createLabel }) {
  const key = `${contents.id}.modestyPanel`;
  const box = {
    ...space,
    minY: Math.max(space.minY, space.maxY - MODESTY_PANEL_HEIGHT_MM),
    maxZ: space.minZ + getThicknessMm(module, key),
  };
  const label = createLabel('modestyPanel');
  const bandedEdges = ['bottom'];
  return [
    { key, label, type: 'modestyPanel', plane: 'front', grainAxis: 'width', bandedEdges, box },
  ];
}

/** Returns the part of opening that the appliance of contents fills. */
export function getApplianceOpening({ widthMm }, opening) {
  return widthMm === null ? opening : { ...opening, ...centerSpan(opening, widthMm) };
}

/** Returns the two strips, flush with the fronts, that narrow a zone to its appliance. */
function buildApplianceFillers(module, { contents, opening, face, cover, createLabel }) {
  const { minX, maxX, minY, maxY } = getApplianceOpening(contents, opening);
  requireSpace(opening.maxX - opening.minX, maxX - minX, 'appliance');
  if (cover || maxX - minX === opening.maxX - opening.minX) return [];
  const group = { key: String(contents.id), label: createLabel(contents.type) };
  const spans = {
    leftFiller: { minX: face.minX, maxX: minX },
    rightFiller: { minX: maxX, maxX: face.maxX },
  };
  return Object.entries(spans).map(([name, span]) => {
    requireSpace(span.maxX - span.minX, 1, 'appliance');
    const fields = { ...nameMember(group, name), type: 'filler' };
    return buildFacePanel(module, fields, { ...span, minY, maxY });
  });
}

/** By contents type. Each takes (module, compartment) and returns specs. */
export const CONTENTS_BUILDERS = {
  shelves: buildShelves,
  drawers: buildDrawers,
  hanger: buildHangers,
  rack: buildRack,
  kneeSpace: buildModestyPanel,
  oven: buildApplianceFillers,
  microwave: buildApplianceFillers,
  fridge: buildApplianceFillers,
};
