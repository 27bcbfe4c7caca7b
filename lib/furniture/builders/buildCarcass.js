import { DOUBLED_THICKNESSES_MM } from '../../../constants/materials';
import { EDGES } from '../partGeometry';
import { hasAppliedBack, listBacks } from './buildBacks';
import {
  getBackThicknessMm,
  getFrontGrainAxis,
  getFrontThicknessMm,
  getThicknessMm,
  getWholeFace,
  MIN_OPENING_MM,
  requireSpace,
  STRIP_WIDTH_MM,
  subtractDoorGap,
} from './partSpecs';

const MIN_INNER_DEPTH_MM = 70;
// Lets the door of a blind corner open past the handles of the adjoining run.
const CORNER_CLEARANCE_MM = 50;

// Each takes the box between the sides and returns the specs that close it at the top, rear first.
const TOP_BUILDERS = {
  betweenSides: (module, span) => [buildTop(module, span, ['top'])],
  overSides: (module, span) => [buildTopOverSides(module, span)],
  doubled: (module, span) => [buildDoubledTop(module, span)],
  stretchers: buildFlatStretchers,
  stretchersOnEdge: buildStretchersOnEdge,
};

function buildTop(module, span, bandedEdges, thicknessMm) {
  const box = { ...span, minY: span.maxY - getThicknessMm(module, 'top', thicknessMm) };
  return { key: 'top', type: 'top', plane: 'horizontal', box, bandedEdges };
}

function buildTopOverSides(module, span, thicknessMm) {
  const wholeSpan = { ...span, minX: 0, maxX: module.widthMm };
  return buildTop(module, wholeSpan, ['top', 'left', 'right'], thicknessMm);
}

/** Two carcass boards. One of a thickness that is never doubled, such as 25, stays single. */
function buildDoubledTop(module, span) {
  const doubledMm = 2 * module.constructionOptions.carcassThicknessMm;
  if (!DOUBLED_THICKNESSES_MM.includes(doubledMm)) return buildTopOverSides(module, span);
  return { ...buildTopOverSides(module, span, doubledMm), isDoubled: true };
}

function isTopOverSides({ topStyle }) {
  return topStyle === 'overSides' || topStyle === 'doubled';
}

function buildFlatStretchers(module, span) {
  const { stretcherWidthMm } = module.constructionOptions;
  requireSpace(span.maxZ - span.minZ, 2 * stretcherWidthMm, 'depth');
  const buildStretcher = (key, minZ, bandedEdges) => ({
    key,
    type: 'stretcher',
    plane: 'horizontal',
    box: {
      ...span,
      minY: span.maxY - getThicknessMm(module, key),
      minZ,
      maxZ: minZ + stretcherWidthMm,
    },
    bandedEdges,
  });
  return [
    buildStretcher('rearStretcher', span.minZ, []),
    buildStretcher('frontStretcher', span.maxZ - stretcherWidthMm, ['top']),
  ];
}

function buildStretchersOnEdge(module, span) {
  const { stretcherWidthMm } = module.constructionOptions;
  const rearMaxZ = span.minZ + getThicknessMm(module, 'rearStretcher');
  const frontMinZ = span.maxZ - getThicknessMm(module, 'frontStretcher');
  requireSpace(frontMinZ - rearMaxZ, MIN_OPENING_MM, 'depth');
  const stretcher = { type: 'stretcher', plane: 'front', grainAxis: 'width' };
  const box = { ...span, minY: span.maxY - stretcherWidthMm };
  return [
    { ...stretcher, key: 'rearStretcher', box: { ...box, maxZ: rearMaxZ } },
    {
      ...stretcher,
      key: 'frontStretcher',
      box: { ...box, minZ: frontMinZ },
      bandedEdges: ['bottom'],
    },
  ];
}

/** Returns the face that the zones share: all of the module's, less its blind panel. */
export function getFrontFace(module) {
  const { blindSide, adjoiningDepthMm, frontThicknessMm } = module.constructionOptions;
  const face = getWholeFace(module);
  if (!blindSide) return face;
  const panelWidthMm = adjoiningDepthMm + frontThicknessMm + CORNER_CLEARANCE_MM;
  return blindSide === 'left'
    ? { ...face, minX: panelWidthMm }
    : { ...face, maxX: face.maxX - panelWidthMm };
}

/** Returns the upright on which the door of a blind corner hangs, and the panel that it backs. */
function buildBlindCorner(module, opening) {
  const { widthMm, depthMm, constructionOptions } = module;
  const face = getFrontFace(module);
  const { blindSide, uprightOverlapMm } = constructionOptions;
  const isLeft = blindSide === 'left';
  const jointXMm = isLeft ? face.minX : face.maxX;
  const minX = isLeft ? jointXMm + uprightOverlapMm - STRIP_WIDTH_MM : jointXMm - uprightOverlapMm;
  const uprightBox = {
    ...opening,
    minX,
    maxX: minX + STRIP_WIDTH_MM,
    minZ: depthMm - getThicknessMm(module, 'upright'),
  };
  requireSpace(uprightBox.minZ - opening.minZ, MIN_OPENING_MM, 'depth');
  const panelBox = {
    ...subtractDoorGap(module, face),
    minX: isLeft ? 0 : jointXMm,
    maxX: isLeft ? jointXMm : widthMm,
    minZ: depthMm,
    maxZ: depthMm + getFrontThicknessMm(module, 'blindPanel'),
  };
  return [
    {
      key: 'upright',
      type: 'upright',
      plane: 'front',
      box: uprightBox,
      bandedEdges: ['left', 'right'],
    },
    {
      key: 'blindPanel',
      type: 'blindPanel',
      plane: 'front',
      material: 'front',
      grainAxis: getFrontGrainAxis(module),
      box: panelBox,
      bandedEdges: EDGES,
    },
  ];
}

/** Returns the rail from which a wall cabinet hangs, across the top of opening. */
export function buildHangingRail(module, names, opening) {
  const maxZ = opening.minZ + getThicknessMm(module, names.key);
  const box = { ...opening, minY: opening.maxY - STRIP_WIDTH_MM, maxZ };
  return { ...names, type: 'hangingRail', plane: 'front', grainAxis: 'width', box };
}

/** Returns the z at which the sides, the bottom and top, and the opening start. */
function getRearPlanes(module, backs, hasRailBehind) {
  const { ventilationGapMm: gapMm, grooveDistanceMm } = module.constructionOptions;
  if (backs.length === 0) return { sideMinZ: 0, outerMinZ: gapMm, innerMinZ: gapMm };
  const backMm = Math.max(...backs.map(({ key }) => getBackThicknessMm(module, key)));
  if (hasAppliedBack(module)) return { sideMinZ: backMm, outerMinZ: backMm, innerMinZ: backMm };
  const railMm = hasRailBehind ? getThicknessMm(module, 'hangingRail') : 0;
  const innerMinZ = gapMm + Math.max(grooveDistanceMm, railMm) + backMm;
  return { sideMinZ: 0, outerMinZ: gapMm, innerMinZ };
}

function listBandedSideEdges(options) {
  if (!options.hasBandedEnds) return ['right'];
  return isTopOverSides(options) ? ['right', 'bottom'] : ['right', 'top', 'bottom'];
}

/**
 * Returns { specs, opening, frame, uprightBox, hasRailsInside } for what surrounds rootZone. frame
 * holds the boxes of the four boards around the opening; a missing bottom has no thickness.
 */
export function buildCarcass(module, rootZone) {
  const options = module.constructionOptions;
  const backs = listBacks(module, rootZone);
  // Only a whole back in a groove leaves space for a hanging rail behind it.
  const hasRailBehind =
    options.hasHangingRail && backs[0]?.key === 'back' && !hasAppliedBack(module);
  const { sideMinZ, outerMinZ, innerMinZ } = getRearPlanes(module, backs, hasRailBehind);
  const span = {
    minX: getThicknessMm(module, 'leftSide'),
    maxX: module.widthMm - getThicknessMm(module, 'rightSide'),
    minY: 0,
    maxY: module.heightMm,
    minZ: outerMinZ,
    maxZ: module.depthMm,
  };
  const tops = TOP_BUILDERS[options.topStyle](module, span);
  const topMinY = Math.min(...tops.map(({ box }) => box.minY));
  const sideMaxY = isTopOverSides(options) ? topMinY : span.maxY;
  const sideBox = { ...span, maxY: sideMaxY, minZ: sideMinZ };
  const frame = {
    left: { ...sideBox, minX: 0, maxX: span.minX },
    right: { ...sideBox, minX: span.maxX, maxX: module.widthMm },
    top: tops[0].box,
    bottom: { ...span, maxY: options.hasBottom ? getThicknessMm(module, 'bottom') : 0 },
  };
  const opening = { ...span, minY: frame.bottom.maxY, maxY: topMinY, minZ: innerMinZ };
  requireSpace(opening.maxZ - opening.minZ, MIN_INNER_DEPTH_MM, 'depth');

  const side = { type: 'side', plane: 'side', bandedEdges: listBandedSideEdges(options) };
  const bottom = { key: 'bottom', type: 'bottom', plane: 'horizontal', bandedEdges: ['top'] };
  const blindCorner = options.blindSide ? buildBlindCorner(module, opening) : [];
  const specs = [
    { ...side, key: 'leftSide', box: frame.left },
    { ...side, key: 'rightSide', box: frame.right },
    options.hasBottom && { ...bottom, box: frame.bottom },
    ...tops,
    hasRailBehind && buildHangingRail(module, { key: 'hangingRail' }, { ...opening, minZ: 0 }),
    ...blindCorner,
  ].filter(Boolean);
  return {
    specs,
    opening,
    frame,
    uprightBox: blindCorner[0]?.box ?? null,
    hasRailsInside: options.hasHangingRail && !hasRailBehind,
  };
}
