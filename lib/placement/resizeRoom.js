import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { MIN_ROOM_SIZE_MM } from '../../constants/limits';
import { UserError } from '../../utils/UserError';
import { getFace, getGap, getRange, isInPath, rotateVector } from '../geometry/boxes';
import { DIMENSION_ID_FIELDS, ROOM_SIZE_FIELDS } from '../records/room';
import { isStructure, USUAL_CEILING_MM } from '../rooms/obstacleTypes';
import { findItem, listItems, setItems } from './designItems';
import { updateBlindCorners } from './finishEdit';
import { isColliding } from './hollows';
import { getItemBox, getModuleBox, translateItem } from './moduleBox';
import { getFillerMm, MIN_FRONT_GAP_MM, setFiller } from './sideParts';
import { getWallSpace } from './space';
import { getItemWall } from './walls';

// Items this near to each other belong to one run. It covers the air gap beside an appliance.
const RUN_GAP_MM = 50;
// A wider gap is better used by a module.
const MAX_STRETCHED_FILLER_MM = 200;

// A size moves the wall at the far end of its axis.
const FAR_WALLS = [
  { field: 'widthMm', axis: 'x', wall: 'right' },
  { field: 'depthMm', axis: 'z', wall: 'front' },
];

/** Returns the items that reach the wall in direction along axis, directly or through others. */
function listItemsAgainstWall({ roomBox, occupants }, axis, direction) {
  const getWallDistanceMm = ({ box }) =>
    direction * (getFace(roomBox, axis, direction) - getFace(box, axis, direction));
  const connected = [];
  for (const occupant of sortBy(occupants, getWallDistanceMm)) {
    const isTouching = ({ box }) =>
      isInPath(occupant.box, box, axis) && getGap(occupant.box, box, axis, direction) <= RUN_GAP_MM;
    if (Math.abs(getWallDistanceMm(occupant)) <= RUN_GAP_MM || connected.some(isTouching)) {
      connected.push(occupant);
    }
  }
  return connected.map(({ item }) => item);
}

/**
 * Returns the items that go with a wall: those that stand on it, and those of the adjoining walls
 * that end at it. A run from wall to wall stays, but a column in the corner does not.
 */
function listFollowers(design, { axis, wall }) {
  const space = getWallSpace(design, 'back');
  const nearItems = new Set(listItemsAgainstWall(space, axis, -1));
  const isInFarCorner = (item) =>
    isStructure(item) && getFace(getItemBox(item), axis, 1) === getFace(space.roomBox, axis, 1);
  return union(
    listItems(design).filter((item) => getItemWall(item) === wall),
    listItemsAgainstWall(space, axis, 1).filter(
      (item) => !nearItems.has(item) || isInFarCorner(item),
    ),
  );
}

/** Returns a column or beam that spanned the room along axis, stretched to sizeMm. */
function stretchStructure(obstacle, axis, sizeMm) {
  const isAlongWidth = rotateVector({ x: 1 }, obstacle.rotationDeg)[axis] !== 0;
  const horizontalField = isAlongWidth ? 'widthMm' : 'depthMm';
  const stretched = { ...obstacle, [axis === 'y' ? 'heightMm' : horizontalField]: sizeMm };
  return translateItem(stretched, { [axis]: 0 - getFace(getItemBox(stretched), axis, -1) });
}

function moveFollowers(design, items, { axis, previousMm, sizeMm }) {
  const moveItem = (item) => {
    const { min, max } = getRange(getItemBox(item), axis);
    return isStructure(item) && min === 0 && max === previousMm
      ? stretchStructure(item, axis, sizeMm)
      : translateItem(item, { [axis]: sizeMm - previousMm });
  };
  return setItems(design, items.map(moveItem));
}

/** moveFollowers. In a room that grows, one that would run into something that stays also stays. */
function moveUnblockedFollowers(design, items, sizes) {
  const movedDesign = moveFollowers(design, items, sizes);
  if (sizes.sizeMm < sizes.previousMm) return movedDesign;
  const stayingItems = difference(listItems(design), items);
  const freeItems = items.filter((item) => {
    const movedItem = findItem(movedDesign, item.id);
    return !stayingItems.some(
      (other) => isColliding(movedItem, other) && !isColliding(item, other),
    );
  });
  return freeItems.length < items.length
    ? moveUnblockedFollowers(design, freeItems, sizes)
    : movedDesign;
}

/** Returns module with a filler that ended at the moved wall ending there again, if it can. */
function stretchFiller(module, { axis, previousMm, sizeMm }) {
  const direction = rotateVector({ [axis]: 1 }, -module.rotationDeg).x;
  const isAtWall = direction !== 0 && getFace(getModuleBox(module), axis, 1) === previousMm;
  if (!isAtWall || getFillerMm(module, direction) === 0) return module;
  const fillerMm = getFillerMm(module, direction) + sizeMm - previousMm;
  const isUsable = fillerMm >= MIN_FRONT_GAP_MM && fillerMm <= MAX_STRETCHED_FILLER_MM;
  return isUsable ? setFiller(module, direction, fillerMm) : module;
}

/**
 * Returns design with changes applied to its room. What stands on a wall, or hangs from the ceiling,
 * goes with it. A size is a fact, so no item refuses it: what no longer fits gets a warning.
 */
export function resizeRoom(design, changes) {
  if (ROOM_SIZE_FIELDS.some((field) => changes[field] && changes[field] < MIN_ROOM_SIZE_MM)) {
    throw new UserError('design.errors.roomTooSmall', { minMm: MIN_ROOM_SIZE_MM });
  }
  const room = { ...design.room, ...changes };
  let movedDesign = design;
  for (const farWall of FAR_WALLS) {
    const { field, axis } = farWall;
    const sizes = { axis, previousMm: design.room[field], sizeMm: room[field] };
    if (!sizes.previousMm || !sizes.sizeMm || sizes.previousMm === sizes.sizeMm) continue;
    const followers = listFollowers(movedDesign, farWall);
    const scribedModules = difference(movedDesign.modules, followers).map((module) =>
      stretchFiller(module, sizes),
    );
    movedDesign = setItems(moveUnblockedFollowers(movedDesign, followers, sizes), scribedModules);
  }

  const previousMm = design.room.heightMm ?? USUAL_CEILING_MM;
  const ceilingItems = movedDesign.obstacles.filter(
    (obstacle) => isStructure(obstacle) && getItemBox(obstacle).maxY === previousMm,
  );
  const ceiling = { axis: 'y', previousMm, sizeMm: room.heightMm ?? USUAL_CEILING_MM };
  return updateBlindCorners(design, { ...moveFollowers(movedDesign, ceilingItems, ceiling), room });
}

/**
 * Returns [{ field, sizeMm, dimension }] for each size of room whose measurement, one of dimensions,
 * has been corrected since it was taken.
 */
export function listOutdatedSizes(room, dimensions) {
  return Object.entries(DIMENSION_ID_FIELDS)
    .map(([field, idField]) => ({
      field,
      sizeMm: room[field],
      dimension: dimensions.find(({ id }) => id === room[idField]),
    }))
    .filter(({ sizeMm, dimension }) => dimension && dimension.valueMm !== sizeMm);
}
