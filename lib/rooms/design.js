// A design is { room, modules, obstacles, otherRooms }: one room, its modules by number and its
// obstacles by id. otherRooms is { moduleCount, partCount, maxModuleNumber } for the rest of the
// project, because module numbers and the limits run through the project.
import sumBy from 'lodash/sumBy';
import { MAX_MODULE_COUNT } from '../../constants/limits';
import { UserError } from '../../utils/UserError';
import { MAX_PART_COUNT } from '../cutting/validateJob';

/** Returns the design of room with a copy of everything in design. */
export function copyDesign(design, room, createId) {
  const copyItem = (item) => ({ ...item, id: createId() });
  return {
    ...design,
    room,
    modules: design.modules.map(copyItem),
    obstacles: design.obstacles.map(copyItem),
  };
}

export function getNextModuleNumber({ modules, otherRooms }) {
  return Math.max(otherRooms.maxModuleNumber, ...modules.map(({ number }) => number)) + 1;
}

function countModules({ modules, otherRooms }) {
  return otherRooms.moduleCount + modules.length;
}

function countParts({ modules, otherRooms }) {
  return otherRooms.partCount + sumBy(modules, ({ parts }) => parts.length);
}

const LIMITS = [
  { messageKey: 'design.errors.moduleLimit', getCount: countModules, maxCount: MAX_MODULE_COUNT },
  { messageKey: 'design.errors.partLimit', getCount: countParts, maxCount: MAX_PART_COUNT },
];

/**
 * Throws a UserError if nextDesign takes the project past a limit. A project that is already past
 * one accepts any edit that adds nothing.
 */
export function requireProjectLimits(design, nextDesign) {
  for (const { messageKey, getCount, maxCount } of LIMITS) {
    const nextCount = getCount(nextDesign);
    if (nextCount > maxCount && nextCount > getCount(design)) {
      throw new UserError(messageKey, { maxCount, nextCount });
    }
  }
}
