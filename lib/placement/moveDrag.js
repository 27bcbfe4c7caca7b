// A drag is { getStep, applyStep }. getStep(offset, snapDistanceMm) takes the whole travel of the
// finger, in whole mm of room coordinates, and changes nothing. It returns a step, or null where
// the drag is not possible. applyStep(step) returns the design in which the drag ends at that step.
//
// A step is { box, values, snapKey }: the dragged bounds in room coordinates, the sizes or
// distances to show, and a key that differs for each snap and is null without one. A step that
// drags a whole module also has that module, to be drawn stretched to box, and may have
// pushedBoxes.
import minBy from 'lodash/minBy';
import pick from 'lodash/pick';
import { getCenter, getRange, isOverlapping, translateBox } from '../geometry/boxes';
import { findModule, setModules } from './designModules';
import { findNearestFreeBox, isBetweenWalls, listFreeRanges, moveIntoRoom } from './freeSpace';
import { getModuleBox, translateModule } from './moduleBox';
import { FLOOR_AXES, getModulePosition, moveToBox, setModuleRotation } from './moveModule';
import { findSnapShift, listFaces } from './snapping';
import {
  convertToWallBox,
  getModuleWall,
  getRoomSpace,
  getWallBox,
  translateOnWall,
  WALL_ROTATIONS,
  WALLS,
} from './walls';

// Sideways travel within this many snap distances is ignored, so a drag along a run stays in line.
const DRIFT_RATIO = 2;

function getAlongWallAxis(module) {
  return module.rotationDeg % 180 === 0 ? 'x' : 'z';
}

function removeDrift(offset, axes, snapDistanceMm) {
  const minorAxis = minBy(axes, (axis) => Math.abs(offset[axis]));
  return Math.abs(offset[minorAxis]) <= DRIFT_RATIO * snapDistanceMm
    ? { ...offset, [minorAxis]: 0 }
    : offset;
}

/** Returns module moved forward onto the panel that covers the wall behind its centre, if any. */
function alignToPanelFace(module, obstacles) {
  const box = getWallBox(module);
  const centerX = getCenter(box, 'x');
  const panelBox = obstacles
    .filter(
      (other) => other.module.kind === 'panel' && other.module.rotationDeg === module.rotationDeg,
    )
    .map((other) => getWallBox(other.module))
    .find((other) => isOverlapping(box, other) && other.minX <= centerX && centerX <= other.maxX);
  return panelBox ? translateOnWall(module, { z: panelBox.maxZ - box.minZ }) : module;
}

/** Returns module against the wall that it has reached, or null. Its own wall takes precedence. */
function attachToWall(module, { roomBox, obstacles }, snapDistanceMm) {
  const measureGap = (measured, wall) =>
    convertToWallBox(getModuleBox(measured), wall).minZ - convertToWallBox(roomBox, wall).minZ;
  const reachedWalls = WALLS.filter((wall) => measureGap(module, wall) <= snapDistanceMm);
  const ownWall = getModuleWall(module);
  const wall = reachedWalls.includes(ownWall)
    ? ownWall
    : minBy(reachedWalls, (reached) => measureGap(module, reached));
  if (!wall) return null;
  const rotatedModule = setModuleRotation(module, WALL_ROTATIONS[wall]);
  const attachedModule = translateOnWall(rotatedModule, { z: -measureGap(rotatedModule, wall) });
  return alignToPanelFace(attachedModule, obstacles);
}

/**
 * Snaps a free box along axis: to contact with a wall or neighbour, or else in line with a face.
 */
function findFreeSnapShift(space, box, axis, { alignmentFaces, snapDistanceMm }) {
  const { min, max } = getRange(box, axis);
  const free = listFreeRanges(space, box, axis).find(
    (range) => range.min <= min && range.max >= max,
  );
  if (!free) return null;
  const contactShiftMm = findSnapShift([0], [free.min - min, free.max - max], snapDistanceMm);
  return contactShiftMm ?? findSnapShift([min, max], alignmentFaces[axis], snapDistanceMm);
}

/** Returns { box, snapKey } for the free, snapped position nearest to box along axes, or null. */
function resolveBox(space, draggedBox, axes, snapOptions) {
  let box = moveIntoRoom(draggedBox, space.roomBox, axes);
  if (space.obstacles.some((obstacle) => isOverlapping(box, obstacle.box))) {
    box = findNearestFreeBox(space, box, axes);
  }
  if (!box) return null;

  const snaps = [];
  for (const axis of axes) {
    const shiftMm = findFreeSnapShift(space, box, axis, snapOptions);
    if (shiftMm === null) continue;
    box = translateBox(box, { [axis]: shiftMm });
    snaps.push(`${axis}${getRange(box, axis).min}`);
  }
  return { box, snapKey: snaps.join() || null };
}

/** Returns the drag of a module over the floor, or over its wall if isOnWall. */
export function createMoveDrag(design, moduleId, { isOnWall = false } = {}) {
  const module = findModule(design, moduleId);
  const space = getRoomSpace(design, moduleId);
  const axes = isOnWall ? [getAlongWallAxis(module), 'y'] : FLOOR_AXES;
  const alignmentFaces = Object.fromEntries(
    axes.map((axis) => [axis, listFaces(space.obstacles, axis)]),
  );
  // Each rotation keeps its identity from step to step, so its drawing is rendered once.
  const modulesByRotation = { [module.rotationDeg]: module };

  function getStep(fingerOffset, snapDistanceMm) {
    const offset = removeDrift(fingerOffset, axes, snapDistanceMm);
    const draggedModule = translateModule(module, offset);
    const attachedModule = isOnWall ? null : attachToWall(draggedModule, space, snapDistanceMm);
    const target = attachedModule ?? draggedModule;
    const freeAxes = attachedModule
      ? [getAlongWallAxis(target)]
      : axes.filter((axis) => offset[axis] !== 0);
    const resolved = resolveBox(space, getModuleBox(target), freeAxes, {
      alignmentFaces,
      snapDistanceMm,
    });
    if (!resolved || !isBetweenWalls(resolved.box, space.roomBox)) return null;

    modulesByRotation[target.rotationDeg] ??= setModuleRotation(module, target.rotationDeg);
    const position = getModulePosition(design.room, moveToBox(target, resolved.box));
    return {
      ...resolved,
      module: modulesByRotation[target.rotationDeg],
      values: pick(position, ['alongWallMm', isOnWall ? 'aboveFloorMm' : 'fromWallMm']),
    };
  }

  function applyStep(step) {
    const movedModule = moveToBox(step.module, step.box);
    return movedModule === module ? design : setModules(design, [movedModule]);
  }

  return { getStep, applyStep };
}
