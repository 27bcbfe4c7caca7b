import { buildBack } from '../builders/buildBack';
import { buildBlindCorner } from '../builders/buildBlindCorner';
import { buildCarcass } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildDoors } from '../builders/buildDoors';
import { buildDrawers } from '../builders/buildDrawers';
import { buildShelves, getShelfCount } from '../builders/buildShelves';
import { buildSupport } from '../builders/buildSupport';
import { divideByDoors, listHingeEdgesByBay } from '../builders/divideByDoors';
import { buildLowUnit } from './lowUnit';

const TOP_DRAWER_PITCH_MM = 180;
// Kept free below the stretchers, for the body of a cooktop.
const COOKTOP_CLEARANCE_MM = 60;

function buildSection(module, section) {
  const { variant, hasTopDrawer } = module.constructionOptions;
  const { keyPrefix, face } = section;
  if (variant === 'sink') return buildDoors(module, { ...section, grooveEdge: 'top' });

  const clearanceMm = variant === 'cooktop' ? COOKTOP_CLEARANCE_MM : 0;
  const opening = { ...section.opening, maxY: section.opening.maxY - clearanceMm };
  const doorMaxY = hasTopDrawer ? face.maxY - clearanceMm - TOP_DRAWER_PITCH_MM : face.maxY;
  return [
    ...buildShelves(module, {
      keyPrefix,
      opening: { ...opening, maxY: Math.min(opening.maxY, doorMaxY) },
      count: getShelfCount(module),
    }),
    ...buildDoors(module, { ...section, face: { ...face, maxY: doorMaxY }, grooveEdge: 'top' }),
    ...buildDrawers(module, {
      keyPrefix,
      opening,
      face: { ...face, minY: doorMaxY },
      count: hasTopDrawer ? 1 : 0,
    }),
  ];
}

export function buildBase(module) {
  const { variant } = module.constructionOptions;
  if (variant === 'low') return buildLowUnit(module);

  const isSink = variant === 'sink';
  const isCorner = variant === 'blindCorner';
  const undivided = buildCarcass(
    module,
    isSink ? { topStyle: 'stretchersOnEdge', backKeys: [] } : { topStyle: 'stretchers' },
  );
  const carcass = isCorner
    ? undivided
    : divideByDoors(module, undivided, listHingeEdgesByBay(module));
  return [
    ...carcass.drafts,
    ...(isSink ? [] : [buildBack(module, carcass)]),
    ...(isCorner
      ? buildBlindCorner(module, { opening: carcass.opening, grooveEdge: 'top' })
      : carcass.sections.flatMap((section) => buildSection(module, section))),
    ...buildCovers(module),
    ...buildSupport(module, carcass),
  ];
}
