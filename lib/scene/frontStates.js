// frontStates maps a group id to { isOpen, isInner, progress }. progress moves linearly towards 1
// while isOpen and towards 0 otherwise. A group with no entry is closed.
import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import min from 'lodash/min';
import { getPartBox } from '../furniture/partGeometry';
import { getOverlapLength, isInPath, mergeBoxes } from '../geometry/boxes';
import { easeProgress, findFront, getOpenBox, listFronts } from './motion';

function getGroupId(module, groupKey) {
  return `${module.id}/${groupKey}`;
}

function isDrawer(front) {
  return front.motion.axis === 'z';
}

function isSlidingDoor(front) {
  return front.motion.axis === 'x';
}

/** Returns whether door, open or closed, stands in the path of drawer. */
function isBlocking(door, drawer, isDoorOpen) {
  if (!isDrawer(drawer) || isDrawer(door)) return false;
  const doorBox = isDoorOpen ? getOpenBox(door) : getPartBox(door);
  const drawerBox = getPartBox(drawer);
  return doorBox.minZ >= drawerBox.maxZ && isInPath(drawerBox, doorBox, 'z');
}

function getTravelBox(front) {
  return mergeBoxes(getPartBox(front), getOpenBox(front));
}

// Two sliding doors that travel over the same bay would collide, or cover each other's opening.
function areConflicting(a, b) {
  if (!isSlidingDoor(a) || !isSlidingDoor(b)) return false;
  return getOverlapLength(getTravelBox(a), getTravelBox(b), 'x') > a.widthMm / 2;
}

/** Returns those of requestedFronts that can be open together. Earlier ones take precedence. */
function resolveOpenFronts(fronts, requestedFronts) {
  const openFronts = [];
  for (const front of requestedFronts) {
    if (!openFronts.some((other) => areConflicting(front, other))) openFronts.push(front);
  }
  return openFronts.filter(
    (front) => !fronts.some((door) => isBlocking(door, front, openFronts.includes(door))),
  );
}

function buildModuleStates(frontStates, module, requestedFronts) {
  const fronts = listFronts(module);
  const openFronts = resolveOpenFronts(fronts, requestedFronts);
  const entries = fronts.map((front) => {
    const groupId = getGroupId(module, front.groupKey);
    const state = {
      isOpen: openFronts.includes(front),
      isInner: fronts.some((door) => isBlocking(door, front, false)),
      progress: frontStates[groupId]?.progress ?? 0,
    };
    return [groupId, state];
  });
  return Object.fromEntries(entries);
}

function listOpenFronts(frontStates, module) {
  return listFronts(module).filter(
    (front) => frontStates[getGroupId(module, front.groupKey)]?.isOpen,
  );
}

/** An inner drawer opens the doors in front of it, and a door closes the drawers behind it. */
export function toggleFront(frontStates, module, groupKey) {
  const front = findFront(module, groupKey);
  const openFronts = listOpenFronts(frontStates, module);
  const blockingDoors = listFronts(module).filter((door) => isBlocking(door, front, false));
  const requestedFronts = openFronts.includes(front)
    ? openFronts.filter((other) => other !== front)
    : [front, ...blockingDoors, ...openFronts];
  return { ...frontStates, ...buildModuleStates(frontStates, module, requestedFronts) };
}

export function hasOpenFront(frontStates) {
  return Object.values(frontStates).some((state) => state.isOpen);
}

/** Closes every front if any is open. Otherwise opens all that can be open together. */
export function toggleAllFronts(frontStates, modules) {
  if (hasOpenFront(frontStates)) {
    return mapValues(frontStates, (state) => ({ ...state, isOpen: false }));
  }
  const moduleStates = modules.map((module) =>
    buildModuleStates(frontStates, module, listFronts(module)),
  );
  return Object.assign({}, ...moduleStates);
}

/** Returns frontStates after a design edit: a front that still exists and is clear stays open. */
export function reconcileFronts(frontStates, modules) {
  const moduleStates = modules.map((module) => {
    const openFronts = listOpenFronts(frontStates, module);
    return openFronts.length > 0 ? buildModuleStates(frontStates, module, openFronts) : {};
  });
  return Object.assign({}, ...moduleStates);
}

function isMoving({ isOpen, progress }) {
  return progress !== (isOpen ? 1 : 0);
}

// Inner drawers close before the doors move, and open after them.
function getPhase({ isOpen, isInner }) {
  if (!isInner) return 1;
  return isOpen ? 2 : 0;
}

/** Advances the animation by progressStep. Returns frontStates itself if nothing is moving. */
export function advanceFronts(frontStates, progressStep) {
  const movingStates = Object.values(frontStates).filter(isMoving);
  if (movingStates.length === 0) return frontStates;
  const phase = min(movingStates.map(getPhase));
  return mapValues(frontStates, (state) => {
    if (!isMoving(state) || getPhase(state) !== phase) return state;
    const progress = state.progress + (state.isOpen ? progressStep : -progressStep);
    return { ...state, progress: clamp(progress, 0, 1) };
  });
}

/** Returns frontStates at the end of the animation. */
export function finishFronts(frontStates) {
  return mapValues(frontStates, (state) => ({ ...state, progress: state.isOpen ? 1 : 0 }));
}

export function getOpenFraction(frontStates, module, groupKey) {
  return easeProgress(frontStates[getGroupId(module, groupKey)]?.progress ?? 0);
}

/** Returns the pose that convertToRoomPoint takes. */
export function getGroupPose(frontStates, module, groupKey) {
  return {
    module,
    front: findFront(module, groupKey),
    openFraction: getOpenFraction(frontStates, module, groupKey),
  };
}
