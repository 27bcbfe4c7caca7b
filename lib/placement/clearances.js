// A clearance is space outside an item that it needs to have free: { type, box }. That of something
// hinged also has a hingeBox and a radiusMm, and is then only the quarter circle within its box.
// Adding a module avoids clearances; a drag may enter one, and gets a warning.
import memoize from 'lodash/memoize';
import { memoizeWeakly } from '../../utils/memoize';
import { getPartBox } from '../furniture/partGeometry';
import { getModuleTraits } from '../furniture/traits';
import {
  AXES,
  getFace,
  getGap,
  getLength,
  getRange,
  isInPath,
  isOverlapping,
  mergeBoxes,
  setRange,
} from '../geometry/boxes';
import { getObstacleTraits, isObstacle, isSolid } from '../rooms/obstacleTypes';
import { listFittedAppliances } from '../rooms/worktops';
import { listItems } from './designItems';
import { convertToRoomBox, getCarcassBox, getLocalBox, memoizeByParts } from './moduleBox';
import { convertToWallBox, getWallBox } from './walls';

/** The free height over a cooktop or stove that their makers require. */
export const HOB_CLEARANCE_MM = 650;
// How far into the room a module still covers a window, or a doorway without a swing.
const OPENING_CLEARANCE_MM = 300;

const HINGE_FACES = {
  left: { axis: 'x', direction: -1 },
  right: { axis: 'x', direction: 1 },
  bottom: { axis: 'y', direction: -1 },
  top: { axis: 'y', direction: 1 },
};

function getBoxInFront(box, depthMm) {
  return { ...box, minZ: box.maxZ, maxZ: box.maxZ + depthMm };
}

function getSwing(leafBox, hingedEdge) {
  const { axis, direction } = HINGE_FACES[hingedEdge];
  const face = getFace(leafBox, axis, direction);
  const radiusMm = getLength(leafBox, axis);
  const hingeBox = setRange(getBoxInFront(leafBox, 0), axis, { min: face, max: face });
  return { box: getBoxInFront(leafBox, radiusMm), hingeBox, radiusMm };
}

/** Returns the clearance of each door and drawer that opens into the room, with its part. */
const listLocalSweeps = memoizeByParts((module) =>
  module.parts
    .filter(({ motion }) => motion && motion.axis !== 'x')
    .map((part) => {
      const { type, edge, travelMm } = part.motion;
      const partBox = getPartBox(part);
      const sweep =
        type === 'hinge' ? getSwing(partBox, edge) : { box: getBoxInFront(partBox, travelMm) };
      const minZ = Math.max(sweep.box.minZ, getLocalBox(module).maxZ);
      return { ...sweep, type: 'front', part, box: { ...sweep.box, minZ } };
    })
    .filter(({ box }) => box.maxZ > box.minZ),
);

const getLocalSweepBox = memoizeByParts((module) => {
  const boxes = listLocalSweeps(module).map(({ box }) => box);
  return boxes.length > 0 ? boxes.reduce(mergeBoxes) : null;
});

function createHobClearance(hobBox) {
  return {
    type: 'hob',
    box: { ...hobBox, minY: hobBox.maxY, maxY: hobBox.maxY + HOB_CLEARANCE_MM },
  };
}

const listLocalHobClearances = memoizeByParts((module) =>
  listFittedAppliances(module)
    .filter(({ type }) => type === 'cooktop')
    .map(({ box }) => createHobClearance(box)),
);

function listLocalObstacleClearances(obstacle) {
  const { overlap, frontClearanceMm, isHob } = getObstacleTraits(obstacle);
  const box = getCarcassBox(obstacle);
  return [
    overlap === 'warns' && { type: obstacle.type, box: { ...box, maxZ: OPENING_CLEARANCE_MM } },
    obstacle.hingeSide && { type: obstacle.type, ...getSwing(box, obstacle.hingeSide) },
    frontClearanceMm > 0 && { type: 'appliance', box: getBoxInFront(box, frontClearanceMm) },
    isHob && createHobClearance(box),
  ].filter(Boolean);
}

function convertClearance(item, clearance, wall) {
  const convertBox = (box) => box && convertToWallBox(convertToRoomBox(item, box), wall);
  return {
    ...clearance,
    item,
    box: convertBox(clearance.box),
    hingeBox: convertBox(clearance.hingeBox),
    isFixed: true,
    isClearance: true,
  };
}

function memoizeByItemAndWall(computeValue) {
  const getItemFunction = memoizeWeakly((item) => memoize((wall) => computeValue(item, wall)));
  return (item, wall) => getItemFunction(item)(wall);
}

// The functions below return occupants (see space.js) in the coordinates of wall.

/** Returns the clearances of item other than those of a module's fronts. */
export const listClearances = memoizeByItemAndWall((item, wall) => {
  const clearances = isObstacle(item)
    ? listLocalObstacleClearances(item)
    : listLocalHobClearances(item);
  return clearances.map((clearance) => convertClearance(item, clearance, wall));
});

export function listHobClearances(design, wall) {
  return listItems(design)
    .flatMap((item) => listClearances(item, wall))
    .filter(({ type }) => type === 'hob');
}

export function listFrontClearances(module, wall) {
  return listLocalSweeps(module).map((sweep) => convertClearance(module, sweep, wall));
}

/** Returns one clearance around those of all the fronts of item, or null if it has none. */
export const findMergedFrontClearance = memoizeByItemAndWall((item, wall) => {
  const box = isObstacle(item) ? null : getLocalSweepBox(item);
  return box && convertClearance(item, { type: 'front', box }, wall);
});

/** Returns the bounds of an obstacle with the air gaps around it. Closing those gives no warning. */
export function getAirGapClearance(obstacle, wall) {
  const { sideGapMm, topGapMm } = getObstacleTraits(obstacle);
  const box = {
    ...getCarcassBox(obstacle),
    minX: 0 - sideGapMm,
    maxX: obstacle.widthMm + sideGapMm,
    maxY: obstacle.heightMm + topGapMm,
  };
  return convertClearance(obstacle, { type: 'airGap', box }, wall);
}

export function isInClearance(box, { box: clearanceBox, hingeBox, radiusMm }) {
  if (!isOverlapping(box, clearanceBox)) return false;
  if (!hingeBox) return true;
  const gapsMm = Object.keys(AXES).map((axis) =>
    Math.max(0, getGap(hingeBox, box, axis, 1), getGap(hingeBox, box, axis, -1)),
  );
  return Math.hypot(...gapsMm) < radiusMm;
}

/** Returns, as clearances in the path of item, the stretches of wall where its own are occupied. */
export function listOwnClearanceConflicts({ wall, occupants }, item) {
  // The adjoining run is meant to stand in front of a blind corner.
  const isBlind = !isObstacle(item) && getModuleTraits(item).blindSide !== null;
  const ownClearances = [
    !isBlind && findMergedFrontClearance(item, wall),
    ...listClearances(item, wall).filter(({ type }) => type !== 'hob'),
  ].filter(Boolean);
  const itemBox = getWallBox(item);
  return occupants
    .filter((occupant) => ownClearances.some(({ box }) => isInPath(box, occupant.box, 'x')))
    .map((occupant) => ({
      item: occupant.item,
      box: setRange(itemBox, 'x', getRange(occupant.box, 'x')),
      isFixed: true,
      isClearance: true,
    }));
}

/**
 * Returns space with the clearances that item, which faces away from its wall, should stay out of.
 * Those over a hob are not among them, because a module there is shortened instead.
 */
export function addClearances(design, space, item, { avoidsFronts = true } = {}) {
  const { wall } = space;
  const obstacleClearances = design.obstacles
    .filter((obstacle) => obstacle.id !== item.id)
    .flatMap((obstacle) => [
      ...listClearances(obstacle, wall).filter(({ type }) => type !== 'hob'),
      ...(isSolid(obstacle) ? [getAirGapClearance(obstacle, wall)] : []),
    ]);
  const occupants = space.occupants.concat(obstacleClearances);
  if (!avoidsFronts) return { ...space, occupants };

  // The fronts of the same wall open within the width that their modules already occupy.
  const frontClearances = design.modules
    .filter((module) => module.rotationDeg !== item.rotationDeg)
    .map((module) => findMergedFrontClearance(module, wall))
    .filter(Boolean);
  return {
    ...space,
    occupants: occupants.concat(frontClearances, listOwnClearanceConflicts(space, item)),
  };
}
