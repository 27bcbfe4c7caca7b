// The default camera is level, so that verticals stay parallel. A lens shift centres the furniture.
import { glMatrix, vec3 } from 'gl-matrix';
import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { getCenter, getLength, mergeBoxes, rotateBox, rotateVector } from '../geometry/boxes';
import { enclosePoints, getCenterPoint, listCorners } from '../geometry/points';
import { getItemBox, getModuleBox } from '../placement/moduleBox';
import { getWallBox } from '../placement/walls';
import { getObstacleTraits, isObstacle } from '../rooms/obstacleTypes';
import { fitFrustum, getCameraPosition, getViewMatrix } from '../scene/camera';
import { listMainRuns, listOppositeRuns } from '../scene/framing';

const EYE_HEIGHT_MM = 1350;

const WALL_CLEARANCE_MM = 200;
// Even a single shelf is shown with this much of its wall.
const MIN_FRAMED_HEIGHTS_MM = { min: 400, max: 1900 };
// The foot of a bed may leave the frame.
const MAX_FRAMED_OBSTACLE_DEPTH_MM = 800;
const STRAIGHT_RUN_ANGLE_RAD = 0.2;
const CORNER_ANGLE_RANGE_RAD = [0.45, 0.78];
// slopeX and slopeY limit a sight line, and margin multiplies the furniture's height. Opposite runs
// show their fronts only from close by.
const NORMAL_FRAMING = { slopeX: 0.55, slopeY: 0.37, margin: 1.22 };
const WIDE_FRAMING = { slopeX: 0.9, slopeY: 0.82, margin: 1.03 };

function listFrontCorners(item) {
  const box = getWallBox(item);
  const frontZ = isObstacle(item)
    ? Math.min(box.maxZ, box.minZ + MAX_FRAMED_OBSTACLE_DEPTH_MM)
    : box.maxZ;
  const frontBox = {
    ...box,
    minY: Math.min(box.minY, MIN_FRAMED_HEIGHTS_MM.min),
    maxY: Math.max(box.maxY, MIN_FRAMED_HEIGHTS_MM.max),
    minZ: frontZ,
    maxZ: frontZ,
  };
  return listCorners(rotateBox(frontBox, item.rotationDeg));
}

/** Returns 1 or -1: the end of a galley, along x in the coordinates of run, with less in the way. */
function findOpenEnd(run, items) {
  const boxes = items.map((item) => rotateBox(getItemBox(item), -run.rotationDeg));
  const centerX = getCenter(boxes.reduce(mergeBoxes), 'x');
  const tallBoxes = boxes.filter((box) => getLength(box, 'y') > EYE_HEIGHT_MM);
  return sumBy(tallBoxes, (box) => getCenter(box, 'x') - centerX) > 0 ? -1 : 1;
}

/**
 * Returns { rotationDeg, angleRad, flankingRuns }. The camera faces the wall of rotationDeg, from
 * angleRad to its right, and stands between any flankingRuns.
 */
function chooseViewpoint(runs, items, roomBox) {
  const [mainRun, sideRun] = runs;
  const flankingRuns = listOppositeRuns(runs);
  if (flankingRuns.length > 0) {
    const endRun = runs.find((run) => !flankingRuns.includes(run));
    const galleyRotationDeg = (mainRun.rotationDeg + 360 + 90 * findOpenEnd(mainRun, items)) % 360;
    return { rotationDeg: endRun?.rotationDeg ?? galleyRotationDeg, angleRad: 0, flankingRuns };
  }
  const { rotationDeg, modules, frontArea } = mainRun;
  if (sideRun) {
    const isOnLeft = sideRun.rotationDeg === (rotationDeg + 90) % 360;
    const angleRad = clamp(Math.atan2(sideRun.frontArea, frontArea), ...CORNER_ANGLE_RANGE_RAD);
    return { rotationDeg, angleRad: isOnLeft ? angleRad : -angleRad, flankingRuns };
  }
  const runCenterX = getCenter(modules.map(getWallBox).reduce(mergeBoxes), 'x');
  const isOnLeft = runCenterX <= getCenter(rotateBox(roomBox, -rotationDeg), 'x');
  return { rotationDeg, angleRad: (isOnLeft ? 1 : -1) * STRAIGHT_RUN_ANGLE_RAD, flankingRuns };
}

/** Returns the [min, max] of the camera's x, in the coordinates of the wall that it faces. */
function getLateralRange({ rotationDeg, flankingRuns }, roomBox) {
  if (flankingRuns.length === 0) {
    const { minX, maxX } = rotateBox(roomBox, -rotationDeg);
    return [minX + WALL_CLEARANCE_MM, maxX - WALL_CLEARANCE_MM];
  }
  const runBoxes = flankingRuns.map(({ modules }) =>
    rotateBox(modules.map(getModuleBox).reduce(mergeBoxes), -rotationDeg),
  );
  const [leftBox, rightBox] = sortBy(runBoxes, 'minX');
  return Array(2).fill((leftBox.maxX + rightBox.minX) / 2);
}

/** Returns the level camera at position that faces points, with a lens that just holds them. */
function aimCamera(position, points, margin) {
  const [centerX, , centerZ] = getCenterPoint(enclosePoints(points));
  const target = [centerX, EYE_HEIGHT_MM, centerZ];
  const camera = {
    target,
    distanceMm: vec3.distance(position, target),
    azimuthRad: Math.atan2(position[0] - centerX, position[2] - centerZ),
    elevationRad: 0,
  };
  const viewMatrix = getViewMatrix(camera);
  const slopes = enclosePoints(
    points.map((point) => {
      const [x, y, z] = vec3.transformMat4([], point, viewMatrix);
      return [x / -z, y / -z, 0];
    }),
  );
  const width = getLength(slopes, 'x') * Math.sqrt(margin);
  const height = getLength(slopes, 'y') * margin;
  const [shiftX, centerY] = getCenterPoint(slopes);
  // Most of the margin goes to the floor.
  const shiftY = centerY - 0.18 * (height - getLength(slopes, 'y'));
  return { ...camera, lens: { width, height, shiftX, shiftY } };
}

/** Returns the camera that presents a scene model, which must have a module. */
export function getDefaultCamera({ design: { modules, obstacles }, roomBox }) {
  const runs = listMainRuns(modules);
  const appliances = obstacles.filter(
    (obstacle) =>
      getObstacleTraits(obstacle).group === 'appliances' &&
      runs.some(({ rotationDeg }) => rotationDeg === obstacle.rotationDeg),
  );
  const items = [...runs.flatMap((run) => run.modules), ...appliances];
  const points = items.flatMap(listFrontCorners);
  const viewpoint = chooseViewpoint(runs, items, roomBox);
  const { rotationDeg, angleRad, flankingRuns } = viewpoint;

  const angles = { azimuthRad: glMatrix.toRadian(rotationDeg) + angleRad, elevationRad: 0 };
  const framing = flankingRuns.length > 0 ? WIDE_FRAMING : NORMAL_FRAMING;
  const [fittedX, , fittedZ] = getCameraPosition(fitFrustum(angles, framing, points));
  const wallPosition = rotateVector({ x: fittedX, z: fittedZ }, -rotationDeg);
  wallPosition.x = clamp(wallPosition.x, ...getLateralRange(viewpoint, roomBox));
  const { x, z } = rotateVector(wallPosition, rotationDeg);
  return aimCamera([x, EYE_HEIGHT_MM, z], points, framing.margin);
}
