import { buildBack } from '../builders/buildBack';
import { buildCarcass, MIN_OPENING_MM } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildSideHungDoors } from '../builders/buildDoors';
import { buildDrawers } from '../builders/buildDrawers';
import { buildOvenOpenings } from '../builders/buildOvenOpenings';
import { buildShelves, getShelfCount } from '../builders/buildShelves';
import { buildSupport } from '../builders/buildSupport';
import { getWholeFace, requireSpace } from '../builders/drafts';

function buildPantryContents(module, carcass) {
  return [
    buildBack(module, carcass),
    ...buildShelves(module, { opening: carcass.opening, count: getShelfCount(module) }),
    ...buildSideHungDoors(module, { face: getWholeFace(module) }),
  ];
}

function buildOvenContents(module, carcass) {
  const face = getWholeFace(module);
  const { shelves, fillers } = buildOvenOpenings(module, carcass);
  const [belowOven, aboveOven] = shelves.map(({ box }) => box);
  const cabinetBottom = shelves.at(-1).box;
  requireSpace(carcass.opening.maxY - cabinetBottom.maxY, MIN_OPENING_MM);
  return [
    buildBack(module, carcass, { key: 'lowerBack', top: belowOven }),
    buildBack(module, carcass, { key: 'upperBack', bottom: aboveOven }),
    ...shelves,
    ...fillers,
    ...buildSideHungDoors(module, {
      face: { ...face, minY: cabinetBottom.minY },
      grooveEdge: 'bottom',
    }),
    ...buildDrawers(module, {
      opening: { ...carcass.opening, maxY: belowOven.minY },
      face: { ...face, maxY: belowOven.maxY },
      count: module.constructionOptions.drawerCount,
    }),
  ];
}

export function buildTower(module) {
  const hasOven = module.constructionOptions.variant === 'oven';
  const carcass = buildCarcass(module, {
    backKeys: hasOven ? ['lowerBack', 'upperBack'] : ['back'],
  });
  return [
    ...carcass.drafts,
    ...(hasOven ? buildOvenContents(module, carcass) : buildPantryContents(module, carcass)),
    ...buildCovers(module),
    ...buildSupport(module, carcass),
  ];
}
