import sumBy from 'lodash/sumBy';
import { encloseBounds, enclosePoints, getModuleBounds, listCorners } from './bounds';
import { convertToRoomPoint, getOpenBounds, listFronts } from './motion';
import { X, Y, Z } from './vectors';

const INITIAL_ELEVATION_RAD = 0.32;
const THREE_QUARTER_TURN_RAD = 0.42;
// A side of the room that has no size ends this far beyond the furniture.
const ROOM_MARGIN_MM = 500;
const MIN_ROOM_SIZE_MM = [2000, 2600, 2000];

const extentsByModule = new WeakMap();

function measureModule(module) {
  const closedBounds = getModuleBounds(module);
  const openBounds = encloseBounds([closedBounds, ...listFronts(module).map(getOpenBounds)]);
  const [closed, open] = [closedBounds, openBounds].map(({ min, max }) =>
    enclosePoints([min, max].map((corner) => convertToRoomPoint({ module }, corner))),
  );
  return { closed, open };
}

/** Returns { closed, open }: the bounds of module in the room, with its fronts closed and open. */
export function getModuleExtents(module) {
  if (!extentsByModule.has(module)) extentsByModule.set(module, measureModule(module));
  return extentsByModule.get(module);
}

function listOpenBounds(modules) {
  return modules.map((module) => getModuleExtents(module).open);
}

/** Returns the bounds of the drawn floor and walls. */
export function getRoomBounds({ room, modules }) {
  const furnitureBounds = encloseBounds(listOpenBounds(modules));
  const getDefaultMm = (axis) =>
    Math.max(MIN_ROOM_SIZE_MM[axis], furnitureBounds.max[axis] + ROOM_MARGIN_MM);
  return {
    min: [0, 0, 0],
    max: [
      room.widthMm ?? getDefaultMm(X),
      room.heightMm ?? getDefaultMm(Y),
      room.depthMm ?? getDefaultMm(Z),
    ],
  };
}

/** Returns the bounds of all that can be drawn, including modules outside a shrunken room. */
export function getSceneBounds(design) {
  return encloseBounds([getRoomBounds(design), ...listOpenBounds(design.modules)]);
}

/**
 * Lists the points that a fitted camera shows: those of the module with focusModuleId, or else of
 * all modules. They allow for open fronts, so opening one never needs a camera move.
 */
export function listFramedPoints(design, focusModuleId) {
  const { modules } = design;
  if (modules.length === 0) return listCorners(getRoomBounds(design));
  const focusModule = modules.find((module) => module.id === focusModuleId);
  return listOpenBounds(focusModule ? [focusModule] : modules).flatMap(listCorners);
}

/** Returns the camera angles that face most of the fronts; a straight run is seen from one side. */
export function getInitialAngles(modules) {
  const getAngleRad = (module) => (module.rotationDeg * Math.PI) / 180;
  const facingX = sumBy(modules, (module) => module.widthMm * Math.sin(getAngleRad(module)));
  const facingZ = sumBy(modules, (module) => module.widthMm * Math.cos(getAngleRad(module)));
  const isStraight = modules.every(
    (module) => module.rotationDeg % 180 === modules[0].rotationDeg % 180,
  );
  const facingRad = Math.atan2(Math.round(facingX), Math.round(facingZ));
  return {
    azimuthRad: facingRad + (isStraight ? THREE_QUARTER_TURN_RAD : 0),
    elevationRad: INITIAL_ELEVATION_RAD,
  };
}
