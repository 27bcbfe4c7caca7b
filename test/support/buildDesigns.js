import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { createModule } from '../../lib/furniture/createModule';
import { addModule } from '../../lib/placement/addModule';
import { addObstacle } from '../../lib/placement/addObstacle';
import { findItem } from '../../lib/placement/designItems';
import { getItemPosition, positionItem } from '../../lib/placement/moveItem';
import { resizeItem, SIZE_FIELDS_BY_AXIS } from '../../lib/placement/resizeItem';
import { getNextModuleNumber } from '../../lib/rooms/design';
import { buildPreset } from '../lib/furniture/support/inspectParts';

export const OPEN_ROOM = { widthMm: null, depthMm: null, heightMm: null };
export const SQUARE_ROOM = { widthMm: 3000, depthMm: 3000, heightMm: 2700 };

const NO_OTHER_ROOMS = { moduleCount: 0, partCount: 0, maxModuleNumber: 0 };

export function createDesign({ room, modules = [], obstacles = [], otherRooms = NO_OTHER_ROOMS }) {
  return { room, modules, obstacles, otherRooms };
}

function addTestModule(design, { kind = 'base', presetKey, ...fields }) {
  const id = `m${getNextModuleNumber(design)}`;
  const { wall, side, neighbourId, fillsToCeiling, ...properties } = fields;
  const module = presetKey
    ? buildPreset(presetKey, { id, ...properties })
    : rebuildModule(createModule(kind, { id, ...properties }));
  return [addModule(design, module, { wall, side, neighbourId, fillsToCeiling }), id];
}

function addTestObstacle(design, { type, wall = 'back', size = {} }) {
  const id = `o${Math.max(0, ...design.obstacles.map((other) => Number(other.id.slice(1)))) + 1}`;
  const sizedDesign = Object.entries(SIZE_FIELDS_BY_AXIS)
    .filter(([, field]) => field in size)
    .reduce(
      (result, [axis, field]) => resizeItem(result, id, { axis, sizeMm: size[field] }),
      addObstacle(design, type, { id, wall }),
    );
  return [sizedDesign, id];
}

/**
 * Adds an item by the placement rules, and then moves it to position. With a type it is an obstacle
 * with the id `o<count>`; otherwise a module of a kind or presetKey, with the id `m<number>`.
 */
export function addTestItem(design, { position = {}, ...description } = {}) {
  const [nextDesign, id] = (description.type ? addTestObstacle : addTestModule)(
    design,
    description,
  );
  return positionItem(nextDesign, id, position);
}

/** Returns a design with one item for each of descriptions, which addTestItem takes. */
export function buildTestDesign(room, descriptions) {
  return descriptions.reduce(
    (design, description) => addTestItem(design, description),
    createDesign({ room }),
  );
}

export function getPosition(design, itemId) {
  return getItemPosition(design.room, findItem(design, itemId));
}

/** Returns each module's distance along its wall. */
export function listWallDistances(design) {
  return design.modules.map(({ id }) => getPosition(design, id).alongWallMm);
}

/** Returns the matcher of a UserError, for toThrow. */
export function matchUserError(messageKey, messageValues = {}) {
  return expect.objectContaining({
    messageKey,
    messageValues: expect.objectContaining(messageValues),
  });
}
