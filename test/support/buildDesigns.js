import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { createModule } from '../../lib/furniture/createModule';
import { addModule } from '../../lib/placement/addModule';
import { findModule } from '../../lib/placement/designModules';
import { getModulePosition, positionModule } from '../../lib/placement/moveModule';
import { createDesign } from '../../lib/rooms/design';

export const OPEN_ROOM = { widthMm: null, depthMm: null, heightMm: null };
export const SQUARE_ROOM = { widthMm: 3000, depthMm: 3000, heightMm: 2700 };

/** Adds a module with the id `m<number>` by the placement rules, and then moves it to position. */
export function addTestModule(
  design,
  { kind = 'base', wall, side, neighbourId, position = {}, ...properties } = {},
) {
  const id = `m${(design.modules.at(-1)?.number ?? 0) + 1}`;
  const module = rebuildModule(createModule(kind, { id, ...properties }));
  return positionModule(addModule(design, module, { wall, side, neighbourId }), id, position);
}

/** Returns a design with one module for each of descriptions, which addTestModule takes. */
export function buildTestDesign(room, descriptions) {
  return descriptions.reduce(
    (design, description) => addTestModule(design, description),
    createDesign({ room }),
  );
}

export function getPosition(design, moduleId) {
  return getModulePosition(design.room, findModule(design, moduleId));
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
