import { buildBack } from '../builders/buildBack';
import { buildCarcass } from '../builders/buildCarcass';
import { buildCovers } from '../builders/buildCovers';
import { buildDrawers } from '../builders/buildDrawers';
import { buildSupport } from '../builders/buildSupport';
import { getWholeFace } from '../builders/drafts';

export function buildDrawerBank(module) {
  const carcass = buildCarcass(module, { topStyle: 'stretchers' });
  return [
    ...carcass.drafts,
    buildBack(module, carcass),
    ...buildDrawers(module, {
      opening: carcass.opening,
      face: getWholeFace(module),
      count: module.constructionOptions.drawerCount,
    }),
    ...buildCovers(module),
    ...buildSupport(module, carcass),
  ];
}
