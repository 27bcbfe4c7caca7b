import { getBackThicknessMm, getThicknessMm, requireSpace, STRIP_WIDTH_MM } from './drafts';

export const MIN_OPENING_MM = 80;
const MIN_INNER_DEPTH_MM = 70;
const GROOVE_OFFSET_MM = 15;

// Each takes the box between the sides and returns the drafts that close it at the top, rear first.
const TOP_BUILDERS = {
  betweenSides: (module, span) => [buildTop(module, span, ['top'])],
  overSides: (module, span) => [
    buildTop(module, { ...span, minX: 0, maxX: module.widthMm }, ['top', 'left', 'right']),
  ],
  stretchers: buildFlatStretchers,
  stretchersOnEdge: buildStretchersOnEdge,
};

function buildTop(module, span, bandedEdges) {
  const box = { ...span, minY: span.maxY - getThicknessMm(module, 'top') };
  return { key: 'top', role: 'top', plane: 'horizontal', box, bandedEdges };
}

function buildFlatStretchers(module, span) {
  requireSpace(span.maxZ - span.minZ, 2 * STRIP_WIDTH_MM);
  const buildStretcher = (key, minZ, bandedEdges) => ({
    key,
    role: 'stretcher',
    plane: 'horizontal',
    box: {
      ...span,
      minY: span.maxY - getThicknessMm(module, key),
      minZ,
      maxZ: minZ + STRIP_WIDTH_MM,
    },
    bandedEdges,
  });
  return [
    buildStretcher('rearStretcher', span.minZ, []),
    buildStretcher('frontStretcher', span.maxZ - STRIP_WIDTH_MM, ['top']),
  ];
}

function buildStretchersOnEdge(module, span) {
  const rearMaxZ = span.minZ + getThicknessMm(module, 'rearStretcher');
  const frontMinZ = span.maxZ - getThicknessMm(module, 'frontStretcher');
  requireSpace(frontMinZ - rearMaxZ, MIN_OPENING_MM);
  const stretcher = { role: 'stretcher', plane: 'front', grainAxis: 'width' };
  const box = { ...span, minY: span.maxY - STRIP_WIDTH_MM };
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

/** Returns the z at which the sides start (outerMinZ) and that of the backs' front face (innerMinZ). */
function getRearPlanes(module, backKeys) {
  if (backKeys.length === 0) return { outerMinZ: 0, innerMinZ: 0 };
  const backMm = Math.max(...backKeys.map((key) => getBackThicknessMm(module, key)));
  if (module.constructionOptions.backStyle === 'applied') {
    return { outerMinZ: backMm, innerMinZ: backMm };
  }
  const hangingRailMm = module.kind === 'wall' ? getThicknessMm(module, 'hangingRail') : 0;
  return { outerMinZ: 0, innerMinZ: Math.max(GROOVE_OFFSET_MM, hangingRailMm) + backMm };
}

/**
 * Returns { drafts, opening, frame } for the sides, bottom and top. frame holds the boxes of the
 * four boards around the back. topStyle is a key of TOP_BUILDERS; backKeys names the backs to leave
 * room for; bottomYMm is the underside of the bottom, or null for none.
 */
export function buildCarcass(
  module,
  { topStyle = 'betweenSides', backKeys = ['back'], bottomYMm = 0 } = {},
) {
  const { outerMinZ, innerMinZ } = getRearPlanes(module, backKeys);
  const span = {
    minX: getThicknessMm(module, 'leftSide'),
    maxX: module.widthMm - getThicknessMm(module, 'rightSide'),
    minY: 0,
    maxY: module.heightMm,
    minZ: outerMinZ,
    maxZ: module.depthMm,
  };
  const tops = TOP_BUILDERS[topStyle](module, span);
  const topMinY = Math.min(...tops.map(({ box }) => box.minY));
  const sideMaxY = topStyle === 'overSides' ? topMinY : span.maxY;
  const frame = {
    left: { ...span, minX: 0, maxX: span.minX, maxY: sideMaxY },
    right: { ...span, minX: span.maxX, maxX: module.widthMm, maxY: sideMaxY },
    top: tops[0].box,
    bottom:
      bottomYMm === null
        ? null
        : { ...span, minY: bottomYMm, maxY: bottomYMm + getThicknessMm(module, 'bottom') },
  };

  const opening = { ...span, minY: frame.bottom?.maxY ?? 0, maxY: topMinY, minZ: innerMinZ };
  requireSpace(opening.maxX - opening.minX, MIN_OPENING_MM);
  requireSpace(opening.maxY - opening.minY, MIN_OPENING_MM);
  requireSpace(opening.maxZ - opening.minZ, MIN_INNER_DEPTH_MM);

  const bandedEdges = module.kind === 'wall' ? ['right', 'top', 'bottom'] : ['right'];
  const side = { role: 'side', plane: 'side', bandedEdges };
  const bottom = { key: 'bottom', role: 'bottom', plane: 'horizontal', bandedEdges: ['top'] };
  const drafts = [
    { ...side, key: 'leftSide', box: frame.left },
    { ...side, key: 'rightSide', box: frame.right },
    ...(frame.bottom ? [{ ...bottom, box: frame.bottom }] : []),
    ...tops,
  ];
  return { drafts, opening, frame };
}
