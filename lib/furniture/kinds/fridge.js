import { buildBack } from '../builders/buildBack';
import { buildCarcass } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildSideHungDoors } from '../builders/buildDoors';
import { getWholeFace, requireSpace } from '../builders/drafts';

const MIN_UPPER_CABINET_MM = 250;

export function buildFridge(module) {
  const { fridgeHeightMm } = module.constructionOptions;
  if (module.heightMm - fridgeHeightMm < MIN_UPPER_CABINET_MM) {
    const { drafts, opening } = buildCarcass(module, { backKeys: [], bottomYMm: null });
    requireSpace(opening.maxY, fridgeHeightMm);
    return [...drafts, ...buildCovers(module)];
  }

  const carcass = buildCarcass(module, { bottomYMm: fridgeHeightMm });
  const face = { ...getWholeFace(module), minY: fridgeHeightMm };
  return [
    ...carcass.drafts,
    buildBack(module, carcass),
    ...buildSideHungDoors(module, { face, grooveEdge: 'bottom' }),
    ...buildCovers(module),
  ];
}
