import groupBy from 'lodash/groupBy';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { getKindName, getPartName } from '../furniture/labels';
import { describePartMaterial } from '../materials/labels';

// The part types that a client counts.
const COUNTED_TYPES = [
  'door',
  'flapDoor',
  'slidingDoor',
  'drawerFront',
  'tray',
  'shelf',
  'dishShelf',
  'hanger',
  'shoeShelf',
];

// The surfaces whose finish a client chooses.
const ROLES_BY_SURFACE = {
  fronts: ['door', 'drawerFront', 'slat'],
  covers: ['cover'],
  fillers: ['filler'],
  plinth: ['plinth'],
  carcass: ['side', 'top', 'bottom', 'divider', 'shelf'],
};

function describeContents(t, { parts, constructionOptions }) {
  // The front of a spice rack pulls out its trays, not a drawer.
  const isRackFront = (part) =>
    part.type === 'drawerFront' &&
    parts.some(({ type, groupKey }) => type === 'tray' && groupKey === part.groupKey);
  const partsByType = groupBy(reject(parts, isRackFront), 'type');
  const texts = COUNTED_TYPES.filter((type) => partsByType[type]).map((type) =>
    t(`quotes.document.partCounts.${type}`, { count: sumBy(partsByType[type], 'qty') }),
  );
  if (constructionOptions.handleStyle === 'groove' && parts.some((part) => part.grooveEdge)) {
    texts.push(t('quotes.document.handleGroove'));
  }
  return texts.join(', ');
}

function describeBoards(t, parts) {
  const boards = parts.filter((part) => part.finish !== 'metal');
  return uniq(boards.map((board) => describePartMaterial(t, board))).join(', ');
}

/** Such a part has the role of a visible surface, but is made of the carcass's board. */
function isConcealed(module, { role, type, key, zMm }) {
  if (role === 'drawerFront') return zMm < module.depthMm;
  return ['spacerStrip', 'crossMember'].includes(type) || key.startsWith('rearPlinth');
}

/** A fixed front or a blind panel has the role of a filler, but the client sees it as a front. */
function getVisibleRole({ role, type }) {
  return ['fixedPanel', 'blindPanel'].includes(type) ? 'door' : role;
}

function listFinishes(t, module) {
  const partsByRole = groupBy(
    reject(module.parts, (part) => isConcealed(module, part)),
    getVisibleRole,
  );
  // A module without sides, such as a panel, has no carcass to tell from its front.
  if (!partsByRole.side) return [describeBoards(t, module.parts)];
  return Object.entries(ROLES_BY_SURFACE).flatMap(([surface, roles]) => {
    const parts = roles.flatMap((role) => partsByRole[role] ?? []);
    const names = describeBoards(t, parts);
    return names ? [`${t(`quotes.document.${surface}`)}: ${names}`] : [];
  });
}

/** Returns a line for each part that the joiner added: "Added: Wine rack 500 × 300, White 15 mm". */
function listAddedParts(t, { parts }) {
  return parts
    .filter((part) => part.role === 'custom')
    .map((part) => {
      const name = `${getPartName(t, part)} ${part.widthMm} × ${part.heightMm}`;
      return `${t('quotes.document.addedPart')}: ${name}, ${describePartMaterial(t, part)}`;
    });
}

function describeModule(t, module) {
  return {
    number: module.number,
    name: getKindName(t, module),
    contents: describeContents(t, module),
    size: [module.widthMm, module.heightMm, module.depthMm].join(' × '),
    finishes: [...listFinishes(t, module), ...listAddedParts(t, module)],
  };
}

/** Returns the rows of the furniture table of the client document. */
export function listFurnitureRows(t, modules) {
  return modules.map((module) => describeModule(t, module));
}
