import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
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
  const boards = uniqBy(
    parts.filter((part) => part.finish !== 'metal'),
    ({ thicknessMm, finish, decorName }) => [thicknessMm, finish, decorName].join(),
  );
  return uniq(boards.map((board) => getMaterialName(t, board))).join(', ');
}

function listFinishes(t, module, partsByRole) {
  // A module without sides, such as a panel or a filler, has no carcass to tell from its front.
  if (!partsByRole.side) return [describeBoards(t, module.parts)];
  return Object.entries(ROLES_BY_SURFACE).flatMap(([surface, roles]) => {
    const parts = roles.flatMap((role) => partsByRole[role] ?? []);
    const names = describeBoards(t, parts);
    return names ? [`${t(`quotes.document.${surface}`)}: ${names}`] : [];
  });
}

/** Returns the row of module in the furniture table of the client's document. */
export function describeModule(t, module) {
  const partsByRole = groupBy(module.parts, 'role');
  return {
    number: module.number,
    name: getKindName(t, module),
    contents: describeContents(t, partsByRole),
    size: [module.widthMm, module.heightMm, module.depthMm].join(' × '),
    finishes: listFinishes(t, module, partsByRole),
  };
}
