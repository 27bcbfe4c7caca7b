import { glMatrix } from 'gl-matrix';
import sumBy from 'lodash/sumBy';
import { mergeBoxes } from '../geometry/boxes';
import { listCorners } from '../geometry/points';
import { convertToRoomBox, getModuleBox, getObstacleBox } from '../placement/moduleBox';
import { getRoomBox } from '../placement/walls';
import { getOpenBox, listFronts } from './motion';

const INITIAL_ELEVATION_RAD = 0.32;
const THREE_QUARTER_TURN_RAD = 0.42;
// A side of the room that has no size ends this far beyond the furniture.
const ROOM_MARGIN_MM = 500;
const MIN_FURNISHED_BOX = { minX: 0, maxX: 1500, minY: 0, maxY: 2100, minZ: 0, maxZ: 1500 };

// Modules are immutable, so each is measured once.
const openBoxesByModule = new WeakMap();

/** Returns the box of module in the room, with all its fronts open. */
export function getOpenModuleBox(module) {
  if (!openBoxesByModule.has(module)) {
    const frontBoxes = listFronts(module).map((front) =>
      convertToRoomBox(module, getOpenBox(front)),
    );
    openBoxesByModule.set(module, frontBoxes.reduce(mergeBoxes, getModuleBox(module)));
  }
  return openBoxesByModule.get(module);
}

function listItemBoxes({ modules, obstacles }) {
  return [...modules.map(getOpenModuleBox), ...obstacles.map(getObstacleBox)];
}

/** Returns the box of the drawn floor and walls. */
export function getDrawnRoomBox(design) {
  const { room } = design;
  const { maxX, maxY, maxZ } = listItemBoxes(design).reduce(mergeBoxes, MIN_FURNISHED_BOX);
  return getRoomBox({
    widthMm: room.widthMm ?? maxX + ROOM_MARGIN_MM,
    heightMm: room.heightMm ?? maxY + ROOM_MARGIN_MM,
    depthMm: room.depthMm ?? maxZ + ROOM_MARGIN_MM,
  });
}

/** Returns the box of all that can be drawn, including modules outside a shrunken room. */
export function getSceneBox(design) {
  return listItemBoxes(design).reduce(mergeBoxes, getDrawnRoomBox(design));
}

/**
 * Lists the points that a fitted camera shows: those of the module with focusModuleId, or else of
 * all modules and obstacles. They allow for open fronts, so opening one never needs a camera move.
 */
export function listFramedPoints(design, focusModuleId) {
  const { modules } = design;
  if (modules.length === 0) return listCorners(getDrawnRoomBox(design));
  const focusModule = modules.find((module) => module.id === focusModuleId);
  return (focusModule ? [getOpenModuleBox(focusModule)] : listItemBoxes(design)).flatMap(
    listCorners,
  );
}

/** Returns the camera angles that face most of the fronts; a straight run is seen from one side. */
export function getInitialAngles(modules) {
  const getAngleRad = (module) => glMatrix.toRadian(module.rotationDeg);
  const facingX = sumBy(modules, (module) => module.widthMm * Math.sin(getAngleRad(module)));
  const facingZ = sumBy(modules, (module) => module.widthMm * Math.cos(getAngleRad(module)));
  const isStraight = modules.every(
    (module) => module.rotationDeg % 180 === modules[0].rotationDeg % 180,
  );
  // The two runs of a galley can cancel out.
  const isBalanced = modules.length > 0 && Math.hypot(facingX, facingZ) < 1;
  const facingRad = isBalanced
    ? getAngleRad(modules[0])
    : Math.atan2(Math.round(facingX), Math.round(facingZ));
  return {
    azimuthRad: facingRad + (isStraight ? THREE_QUARTER_TURN_RAD : 0),
    elevationRad: INITIAL_ELEVATION_RAD,
  };
}
