import { EDGES } from '../partGeometry';
import { buildFixedShelf } from './buildShelves';
import { centerSpan, getFrontThicknessMm, getThicknessMm, requireSpace } from './drafts';

/** Returns the [{ type, face }] of a tower's oven opening and, above it, its microwave opening. */
export function listOvenOpenings(module) {
  const options = module.constructionOptions;
  const innerSpan = {
    minX: getThicknessMm(module, 'leftSide'),
    maxX: module.widthMm - getThicknessMm(module, 'rightSide'),
  };
  function createOpening(type, minY) {
    const widthMm = options[`${type}WidthMm`];
    const span = widthMm === null ? innerSpan : centerSpan(innerSpan, widthMm);
    return { type, face: { ...span, minY, maxY: minY + options[`${type}HeightMm`] } };
  }

  const oven = createOpening('oven', options.drawerSectionHeightMm);
  if (options.microwaveHeightMm === null) return [oven];
  return [
    oven,
    createOpening('microwave', oven.face.maxY + getThicknessMm(module, 'microwaveShelf')),
  ];
}

/** Returns the two strips, flush with the fronts, that narrow the carcass to an opening's width. */
function buildOpeningFillers(module, { type, face }) {
  const spans = {
    leftFiller: { minX: 0, maxX: face.minX },
    rightFiller: { minX: face.maxX, maxX: module.widthMm },
  };
  return Object.entries(spans).map(([name, span]) => {
    const key = `${type}.${name}`;
    const maxZ = module.depthMm + getFrontThicknessMm(module, key);
    const box = { ...face, ...span, minZ: module.depthMm, maxZ };
    return { key, role: 'filler', plane: 'front', material: 'front', box, bandedEdges: EDGES };
  });
}

/** Returns the { shelves, fillers } around the appliances. shelves go from the lowest up. */
export function buildOvenOpenings(module, { opening, frame }) {
  const openings = listOvenOpenings(module);
  const [oven, microwave] = openings;
  const innerWidthMm = opening.maxX - opening.minX;
  openings.forEach(({ face }) => requireSpace(innerWidthMm, face.maxX - face.minX));

  // The backs end in the two shelves around the oven, so those are as deep as the bottom.
  const ovenShelfMinY = oven.face.minY - getThicknessMm(module, 'ovenShelf');
  const shelves = [
    { key: 'ovenShelf', span: frame.bottom, minY: ovenShelfMinY },
    { key: microwave ? 'microwaveShelf' : 'upperBottom', span: frame.bottom, minY: oven.face.maxY },
    ...(microwave ? [{ key: 'upperBottom', span: opening, minY: microwave.face.maxY }] : []),
  ].map((shelf) => buildFixedShelf(module, shelf));
  const fillers = openings
    .filter(({ face }) => face.maxX - face.minX < innerWidthMm)
    .flatMap((narrowOpening) => buildOpeningFillers(module, narrowOpening));
  return { shelves, fillers };
}
