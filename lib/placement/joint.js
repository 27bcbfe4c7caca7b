// A joint is where two towers or wardrobes touch with a cover between them: { module, neighbour,
// direction }, with neighbour on the side of module that faces direction.
import { getModuleTraits } from '../furniture/traits';
import { getFace, mergeBoxes, rotateBox, setRange } from '../geometry/boxes';
import { findModule, setItems } from './designItems';
import { finishEdit } from './finishEdit';
import { listTouchingModules, slideRun } from './pushing';
import { hasCover, setCover } from './sideParts';
import { getOuterWidthMm, getWallBox, getWallCarcassBox } from './walls';

function isJoinable(module) {
  return getModuleTraits(module).sharesCovers;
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

/** Returns design without the covers of joint, and with joint.module moved to close the gap. */
export function removeJointCovers(design, { module, neighbour, direction }) {
  const uncoveredModule = setCover(module, direction, false);
  const uncoveredNeighbour = setCover(neighbour, -direction, false);
  const gapMm =
    getOuterWidthMm(module) -
    getOuterWidthMm(uncoveredModule) +
    getOuterWidthMm(neighbour) -
    getOuterWidthMm(uncoveredNeighbour);
  const uncoveredDesign = setItems(design, [uncoveredModule, uncoveredNeighbour]);
  return finishEdit(design, slideRun(uncoveredDesign, module.id, direction, gapMm));
}
