import { glMatrix } from 'gl-matrix';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { memoizeWeakly } from '../../utils/memoize';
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

/** Returns the box of module in the room, with all its fronts open. */
export const getOpenModuleBox = memoizeWeakly((module) =>
  listFronts(module)
    .map((front) => convertToRoomBox(module, getOpenBox(front)))
    .reduce(mergeBoxes, getModuleBox(module)),
);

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

/** Returns [{ rotationDeg, modules, frontArea }] for up to three furnished walls, largest first. */
export function listMainRuns(modules) {
  const runs = Object.values(groupBy(modules, 'rotationDeg')).map((runModules) => ({
    rotationDeg: runModules[0].rotationDeg,
    modules: runModules,
    frontArea: sumBy(runModules, ({ widthMm, heightMm }) => widthMm * heightMm),
  }));
  return sortBy(runs, ({ frontArea }) => -frontArea).slice(0, 3);
}

/** Returns the two of runs that face each other, or none. */
export function listOppositeRuns(runs) {
  return runs.filter((run) =>
    runs.some((other) => Math.abs(other.rotationDeg - run.rotationDeg) === 180),
  );
}

/**
 * Returns the editor's first camera angles. It looks into an L or a U, and sees a straight run, or
 * the larger run of a galley, from one side.
 */
export function getInitialAngles(modules) {
  const runs = listMainRuns(modules);
  const facedRuns = difference(runs, listOppositeRuns(runs));
  const getAngleRad = (run) => glMatrix.toRadian(run?.rotationDeg ?? 0);
  const [facingX, facingZ] = [Math.sin, Math.cos].map((getComponent) =>
    sumBy(facedRuns, (run) => Math.sqrt(run.frontArea) * getComponent(getAngleRad(run))),
  );
  const isStraight = runs.length <= 1 || facedRuns.length === 0;
  return {
    azimuthRad: isStraight
      ? getAngleRad(runs[0]) + THREE_QUARTER_TURN_RAD
      : Math.atan2(facingX, facingZ),
    elevationRad: INITIAL_ELEVATION_RAD,
  };
}
