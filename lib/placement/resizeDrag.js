import clamp from 'lodash/clamp';
import { MAX_LENGTH_MM } from '../../constants/limits';
import { findMinimumMm } from '../furniture/minimumSize';
import { extendBox, getFace, getGap, isInPath, rotateBox, rotateVector } from '../geometry/boxes';
import { findModule } from './designModules';
import { getAllowedPushMm, listPushedBoxes } from './pushing';
import { resizeModule, SIZE_FIELDS_BY_AXIS } from './resizeModule';
import { findSnapShift, listFaces } from './snapping';
import { getModuleWall, getWallBox, getWallSpace } from './walls';

/** Returns the growths at which a face meets the wall or a neighbour, or lines up with a module. */
function listSnapGrowths({ roomBox, obstacles }, box, { axis, direction }) {
  const measureGrowth = (face) => direction * (face - getFace(box, axis, direction));
  const gapsAheadMm = obstacles
    .filter((obstacle) => isInPath(box, obstacle.box, axis))
    .map((obstacle) => getGap(box, obstacle.box, axis, direction))
    .filter((gapMm) => gapMm >= 0);
  const obstaclesAside = obstacles.filter((obstacle) => !isInPath(box, obstacle.box, axis));
  return [
    Math.min(measureGrowth(getFace(roomBox, axis, direction)), ...gapsAheadMm),
    ...listFaces(obstaclesAside, axis).map(measureGrowth),
  ];
}

/** Returns the drag (see moveDrag.js) of the face { axis, direction } of a module. */
export function createResizeDrag(design, moduleId, { axis, direction }) {
  const module = findModule(design, moduleId);
  const field = SIZE_FIELDS_BY_AXIS[axis];
  const minSizeMm = findMinimumMm(module, field);
  const space = getWallSpace(design, getModuleWall(module), moduleId);
  const box = getWallBox(module);
  const snapGrowthsMm = listSnapGrowths(space, box, { axis, direction });

  function getStep(offset, snapDistanceMm) {
    const travelMm = direction * rotateVector(offset, -module.rotationDeg)[axis];
    const snapShiftMm = findSnapShift([travelMm], snapGrowthsMm, snapDistanceMm);
    const sizeMm = clamp(module[field] + travelMm + (snapShiftMm ?? 0), minSizeMm, MAX_LENGTH_MM);
    const growthMm = getAllowedPushMm(space, box, {
      axis,
      direction,
      distanceMm: sizeMm - module[field],
    });
    const pushedBoxes = listPushedBoxes(space, box, { axis, direction, distanceMm: growthMm });
    return {
      module,
      box: rotateBox(extendBox(box, axis, direction, growthMm), module.rotationDeg),
      pushedBoxes: pushedBoxes.map((pushedBox) => rotateBox(pushedBox, module.rotationDeg)),
      values: { [field]: module[field] + growthMm },
      snapKey: snapShiftMm === null ? null : growthMm,
    };
  }

  return {
    getStep,
    applyStep: (step) =>
      resizeModule(design, moduleId, { axis, direction, sizeMm: step.values[field] }),
  };
}
