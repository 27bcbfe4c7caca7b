import { buildBack } from '../builders/buildBack';
import { buildCarcass } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildDoors } from '../builders/buildDoors';
import { buildDrawers } from '../builders/buildDrawers';
import { buildShelves, getShelfCount } from '../builders/buildShelves';
import { buildSupport } from '../builders/buildSupport';
import { divideCarcassEvenly } from '../builders/divideCarcass';
import { divideFace, getWholeFace } from '../builders/drafts';

function buildBay(module, { front, keyPrefix, opening, face }) {
  if (front === 'drawer') return buildDrawers(module, { keyPrefix, opening, face, count: 1 });
  const shelves = buildShelves(module, { keyPrefix, opening, count: getShelfCount(module) });
  if (front === 'open') return shelves;
  const nearerEnd = face.minX + face.maxX <= module.widthMm ? 'left' : 'right';
  const hingeEdges = [front === 'flap' ? 'bottom' : nearerEnd];
  return [...shelves, ...buildDoors(module, { keyPrefix, face, hingeEdges, grooveEdge: 'top' })];
}

/** The living-room variant of the base. */
export function buildLowUnit(module) {
  const { bayFronts } = module.constructionOptions;
  const undivided = buildCarcass(module, { topStyle: 'overSides' });
  const carcass = divideCarcassEvenly(module, undivided, bayFronts.length);
  const faces = divideFace(getWholeFace(module), bayFronts.length);
  return [
    ...carcass.drafts,
    buildBack(module, carcass),
    ...bayFronts.flatMap((front, index) =>
      buildBay(module, {
        front,
        keyPrefix: `bay${index + 1}.`,
        opening: carcass.bays[index],
        face: faces[index],
      }),
    ),
    ...buildCovers(module),
    ...buildSupport(module, carcass),
  ];
}
