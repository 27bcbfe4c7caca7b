import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { getKindName, getMaterialName } from '../furniture/labels';

const COUNTED_ROLES = ['door', 'drawerFront', 'shelf', 'hanger', 'shoeShelf'];

// The surfaces whose finish a client chooses.
const ROLES_BY_SURFACE = {
  fronts: ['door', 'drawerFront', 'slat'],
  covers: ['cover'],
  carcass: ['side', 'top', 'bottom', 'divider', 'shelf'],
};

function describeContents(t, partsByRole) {
  return COUNTED_ROLES.filter((role) => partsByRole[role])
    .map((role) =>
      t(`quotes.document.partCounts.${role}`, { count: sumBy(partsByRole[role], 'qty') }),
    )
    .join(', ');
}

function describeBoards(t, parts) {
  const boards = parts.filter((part) => part.finish !== 'metal');
  return uniq(boards.map((board) => getMaterialName(t, board))).join(', ');
}

function listFinishes(t, module, partsByRole) {
  // A module without sides, such as a panel, has no carcass to tell from its front.
  if (!partsByRole.side) return [describeBoards(t, module.parts)];
  return Object.entries(ROLES_BY_SURFACE).flatMap(([surface, roles]) => {
    const parts = roles.flatMap((role) => partsByRole[role] ?? []);
    const names = describeBoards(t, parts);
    return names ? [`${t(`quotes.document.${surface}`)}: ${names}`] : [];
  });
}

function describeModule(t, module) {
  const partsByRole = groupBy(module.parts, 'role');
  return {
    number: module.number,
    name: getKindName(t, module),
    contents: describeContents(t, partsByRole),
    size: [module.widthMm, module.heightMm, module.depthMm].join(' × '),
    finishes: listFinishes(t, module, partsByRole),
  };
}

/** Returns the rows of the furniture table of the client document. */
export function listFurnitureRows(t, modules) {
  // Translation dominates the run time, and the rows repeat a few keys whose only value is count.
  const translateOnce = memoize(t, (key, values) => `${key} ${values?.count}`);
  return modules.map((module) => describeModule(translateOnce, module));
}
