// A new obstacle starts where one of its type usually is, so that few values need typing.
import maxBy from 'lodash/maxBy';
import { UserError } from '../../utils/UserError';
import { getModuleTraits } from '../furniture/traits';
import { getFace, getLength, isOverlapping } from '../geometry/boxes';
import {
  createObstacle,
  getObstacleTraits,
  isSolid,
  isStructure,
  USUAL_CEILING_MM,
} from '../rooms/obstacleTypes';
import { addClearances, listHobClearances, listOwnClearanceConflicts } from './clearances';
import { findItem, insertItem, listItems, listPanels, setItems } from './designItems';
import { finishEdit } from './finishEdit';
import { getObstacleBox } from './moduleBox';
import { createNarrowSlotError, listSlots, orientItem } from './slots';
import { findNearestFreeItem, getWallSpace, listOccupants } from './space';
import { clearHobs, raiseModulesAbove } from './stacking';
import {
  alignFace,
  centerOn,
  getItemWall,
  getRunDirection,
  getWallBox,
  getWallCarcassBox,
} from './walls';

const DOOR_CORNER_DISTANCE_MM = 100;
const IN_WALL_GAP_MM = 100;

function findOnWall(items, obstacle, isMatch) {
  return items.find((item) => item.rotationDeg === obstacle.rotationDeg && isMatch(item));
}

/** Returns obstacle centred on the first thing of its wall that is one of types, or null. */
function centerOnType(design, obstacle, types) {
  const getType = (item) => item.type ?? getModuleTraits(item).fixtureType;
  const [target] = types
    .map((type) => findOnWall(listItems(design), obstacle, (item) => getType(item) === type))
    .filter(Boolean);
  return target ? centerOn(obstacle, getWallBox(target)) : null;
}

/** Returns obstacle distanceMm from the end of its wall in direction, if it has that end. */
function moveToWallEnd({ roomBox }, obstacle, direction, distanceMm) {
  const wallX = getFace(roomBox, 'x', direction);
  return Number.isFinite(wallX)
    ? alignFace(obstacle, direction, wallX - direction * distanceMm)
    : null;
}

function moveToRunStart(space, obstacle) {
  const { sideGapMm } = getObstacleTraits(obstacle);
  return moveToWallEnd(space, obstacle, -getRunDirection(space.wall), sideGapMm);
}

function moveToRunEnd(space, obstacle, distanceMm) {
  return moveToWallEnd(space, obstacle, getRunDirection(space.wall), distanceMm);
}

function centerOnWall({ roomBox }, obstacle) {
  return Number.isFinite(getLength(roomBox, 'x')) ? centerOn(obstacle, roomBox) : null;
}

// The things on its wall that a type lines up with, in order of preference.
const ALIGNMENT_TYPES = {
  window: ['sink', 'water'],
  water: ['drain', 'sink', 'basin', 'window'],
  drain: ['water', 'sink', 'basin', 'window'],
  gas: ['stove', 'cooktop'],
  stove: ['gas'],
  hood: ['stove', 'cooktop', 'gas'],
};
const WALL_CENTERED_TYPES = ['window', 'socket', 'water', 'drain', 'bed', 'tv'];
// From the far end of the wall. A hob leaves space there for one module.
const RUN_END_DISTANCES_MM = { door: DOOR_CORNER_DISTANCE_MM, stove: 440, gas: 790, hood: 520 };

/** Returns a bed or TV centred against the first panel of its wall, or null. */
function centerOnPanel(design, space, obstacle) {
  const [panel] = ['bed', 'tv'].includes(obstacle.type) ? listPanels(design, space.wall) : [];
  if (!panel) return null;
  return centerOn(orientItem(space, obstacle, getWallBox(panel).maxZ), getWallBox(panel));
}

/** Returns a fridge at the front end of a side wall, which leaves the back corner to the runs, or null. */
function moveToSideWallEnd(space, obstacle) {
  const isOnSideWall = obstacle.type === 'fridge' && ['left', 'right'].includes(space.wall);
  return isOnSideWall ? moveToRunEnd(space, obstacle, getObstacleTraits(obstacle).sideGapMm) : null;
}

function moveToUsualPosition(design, space, obstacle) {
  const { type } = obstacle;
  return (
    centerOnPanel(design, space, obstacle) ||
    centerOnType(design, obstacle, ALIGNMENT_TYPES[type] ?? []) ||
    (WALL_CENTERED_TYPES.includes(type) && centerOnWall(space, obstacle)) ||
    (type in RUN_END_DISTANCES_MM && moveToRunEnd(space, obstacle, RUN_END_DISTANCES_MM[type])) ||
    moveToSideWallEnd(space, obstacle) ||
    moveToRunStart(space, obstacle)
  );
}

/** Returns obstacle sized to the room if it is part of the building, or over the hob if a hood. */
function adaptToRoom(design, { wall, roomBox }, obstacle) {
  const { type, widthMm, heightMm } = obstacle;
  if (type === 'hood') {
    const [hob] = listHobClearances(design, wall).filter(({ item }) => getItemWall(item) === wall);
    return { ...obstacle, yMm: hob?.box.maxY ?? obstacle.yMm };
  }
  if (getObstacleTraits(obstacle).group !== 'building') return obstacle;
  const wallMm = getLength(roomBox, 'x');
  const ceilingMm = design.room.heightMm ?? USUAL_CEILING_MM;
  return {
    ...obstacle,
    widthMm: type === 'beam' && Number.isFinite(wallMm) ? wallMm : Math.min(widthMm, wallMm),
    heightMm: type === 'column' ? ceilingMm : Math.min(heightMm, ceilingMm),
    yMm: type === 'beam' ? ceilingMm - heightMm : obstacle.yMm,
  };
}

/** Returns a fridge in the middle of an empty housing of its wall, or null. */
function placeInHousing(design, space, obstacle) {
  const isHousing = (module) => getModuleTraits(module).isCenteredInSlot;
  const housing = obstacle.type === 'fridge' && findOnWall(design.modules, obstacle, isHousing);
  const fridge =
    housing && findNearestFreeItem(space, centerOn(obstacle, getWallCarcassBox(housing)));
  return fridge && isOverlapping(getWallBox(fridge), getWallBox(housing)) ? fridge : null;
}

function widenOccupants(occupants, gapMm) {
  return occupants.map(({ item, box }) => ({
    item,
    box: { ...box, minX: box.minX - gapMm, maxX: box.maxX + gapMm },
    isFixed: true,
  }));
}

/** Returns the spaces in which to look for a position, from the strictest to space itself. */
function listCandidateSpaces(design, space, obstacle) {
  if (isStructure(obstacle)) {
    const sameType = design.obstacles.filter(({ type }) => type === obstacle.type);
    const occupants = [...space.occupants, ...listOccupants(sameType, space.wall)];
    return [{ ...space, occupants }, space];
  }
  if (isSolid(obstacle)) {
    const occupants = widenOccupants(space.occupants, getObstacleTraits(obstacle).sideGapMm);
    return [addClearances(design, { ...space, occupants }, obstacle), space];
  }

  // Something in the wall avoids others of its kind and, if it is an opening, whatever would cover it.
  const inWall = design.obstacles.filter((other) => !isSolid(other) || isStructure(other));
  const occupants = widenOccupants(listOccupants(inWall, space.wall), IN_WALL_GAP_MM);
  return [
    {
      ...space,
      occupants: [
        ...occupants,
        ...listOwnClearanceConflicts(getWallSpace(design, space.wall), obstacle),
      ],
    },
    { ...space, occupants },
    space,
  ];
}

/** Returns design with obstacle as near to its position as is free, or throws a UserError. */
function insertObstacle(design, obstacle) {
  const space = getWallSpace(design, getItemWall(obstacle), obstacle);
  const placedObstacle =
    placeInHousing(design, space, obstacle) ??
    listCandidateSpaces(design, space, obstacle)
      .map((candidate) => findNearestFreeItem(candidate, obstacle))
      .find(Boolean);
  if (placedObstacle) {
    return clearHobs(finishEdit(design, insertItem(design, placedObstacle)), obstacle.id);
  }
  const slot = maxBy(listSlots(space, obstacle), 'widthMm');
  throw slot
    ? createNarrowSlotError(space, obstacle, slot)
    : new UserError('design.errors.wallFull');
}

/** Returns design with a new obstacle of type on wall, or throws a UserError. */
export function addObstacle(design, type, { id, wall }) {
  const newObstacle = createObstacle(type, { id });
  const space = getWallSpace(design, wall, newObstacle);
  const orientedObstacle = orientItem(space, adaptToRoom(design, space, newObstacle));
  const obstacle = moveToUsualPosition(design, space, orientedObstacle);
  // A hood belongs over its hob, so the wall cabinets there make space for it.
  const raisedModules = type === 'hood' ? design.modules : [];
  return insertObstacle(
    raiseModulesAbove(design, raisedModules, [getObstacleBox(obstacle)]),
    obstacle,
  );
}

export function duplicateObstacle(design, obstacleId, copyId) {
  return insertObstacle(design, { ...findItem(design, obstacleId), id: copyId });
}

/** hingeSide is null for a door that slides or opens outwards. */
export function setDoorHinge(design, obstacleId, hingeSide) {
  return setItems(design, [{ ...findItem(design, obstacleId), hingeSide }]);
}
