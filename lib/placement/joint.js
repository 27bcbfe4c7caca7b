// A joint is where two towers or wardrobes touch with a cover between them: { module, neighbour,
// direction }, with neighbour on the side of module that faces direction.
import { getFace, mergeBoxes, rotateBox, setRange } from '../geometry/boxes';
import { COVERED_KINDS, hasCover, removeCover } from './covers';
import { findModule, setModules } from './designModules';
import { getSideGapMm, listTouchingObstacles } from './neighbours';
import { getOuterWidthMm } from './slots';
import {
  getModuleWall,
  getWallBox,
  getWallCarcassBox,
  getWallSpace,
  translateOnWall,
} from './walls';

function isJoinable(module) {
  return COVERED_KINDS.includes(module.kind);
}

function listTouchingModules(design, module, direction) {
  const space = getWallSpace(design, getModuleWall(module), module.id);
  return listTouchingObstacles(space, getWallBox(module), direction)
    .map((obstacle) => obstacle.module)
    .filter((other) => other.rotationDeg === module.rotationDeg);
}

/** Returns a joint of the module moduleId, or undefined if it has none or no longer exists. */
export function findJoint(design, moduleId) {
  const module = findModule(design, moduleId);
  if (!module || !isJoinable(module)) return undefined;
  return [-1, 1]
    .flatMap((direction) =>
      listTouchingModules(design, module, direction).map((neighbour) => ({
        module,
        neighbour,
        direction,
      })),
    )
    .find(
      ({ neighbour, direction }) =>
        isJoinable(neighbour) && (hasCover(module, direction) || hasCover(neighbour, -direction)),
    );
}

/** Returns the space between the two carcasses of joint, in room coordinates. */
export function getJointBox({ module, neighbour, direction }) {
  const faces = [
    getFace(getWallCarcassBox(module), 'x', direction),
    getFace(getWallCarcassBox(neighbour), 'x', -direction),
  ];
  const range = { min: Math.min(...faces), max: Math.max(...faces) };
  const box = setRange(mergeBoxes(getWallBox(module), getWallBox(neighbour)), 'x', range);
  return rotateBox(box, module.rotationDeg);
}

/** Slides a module up to distanceMm, followed by the modules that touch its other side. */
function slideRun(design, moduleId, direction, distanceMm) {
  const module = findModule(design, moduleId);
  const space = getWallSpace(design, getModuleWall(module), moduleId);
  const slideMm = Math.min(distanceMm, getSideGapMm(space, getWallBox(module), direction));
  if (slideMm === 0) return design;
  return listTouchingModules(design, module, -direction).reduce(
    (result, follower) => slideRun(result, follower.id, direction, slideMm),
    setModules(design, [translateOnWall(module, { x: direction * slideMm })]),
  );
}

/** Returns design without the covers of joint, and with joint.module moved to close the gap. */
export function removeJointCovers(design, { module, neighbour, direction }) {
  const uncoveredModule = removeCover(module, direction);
  const uncoveredNeighbour = removeCover(neighbour, -direction);
  const gapMm =
    getOuterWidthMm(module) -
    getOuterWidthMm(uncoveredModule) +
    getOuterWidthMm(neighbour) -
    getOuterWidthMm(uncoveredNeighbour);
  return slideRun(
    setModules(design, [uncoveredModule, uncoveredNeighbour]),
    module.id,
    direction,
    gapMm,
  );
}
