// A hollow is a box inside a module's bounds that is open to the front and holds no part: the knee
// space of a desk, the opening of a fridge housing, a niche for a TV. Another item may stand in it.
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { listAppliances } from '../furniture/appliances';
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import {
  getRange,
  isInPath,
  isOverlapping,
  isOverlappingOnAxis,
  rotateBox,
  setRange,
  translateBox,
} from '../geometry/boxes';
import { subtractBoxes } from '../geometry/boxSets';
import { getRangeLength, subtractRanges } from '../geometry/ranges';
import { isObstacle, isSolid, isStructure } from '../rooms/obstacleTypes';
import { listItems } from './designItems';
import { getItemBox, getLocalBox, memoizeByParts } from './moduleBox';
import { WALL_ROTATIONS } from './walls';

const MIN_OPENING_MM = 300;
const MIN_DEPTH_MM = 150;

/** Returns the hollows whose top is at maxY. frontBoxes reach the front half of the carcass. */
function listHollowsBelow(module, maxY, { frontBoxes, rearBoxes }) {
  const bounds = getLocalBox(module);
  const band = { ...bounds, minY: maxY - MIN_OPENING_MM, maxY };
  const occupiedRanges = frontBoxes
    .filter((box) => isOverlappingOnAxis(box, band, 'y'))
    .map((box) => getRange(box, 'x'));
  return subtractRanges({ min: 0, max: module.widthMm }, occupiedRanges)
    .filter((range) => getRangeLength(range) >= MIN_OPENING_MM)
    .map((range) => {
      const top = setRange(band, 'x', range);
      const boxesBelow = frontBoxes.filter((box) => box.maxY < maxY && isInPath(box, top, 'y'));
      const opening = { ...top, minY: Math.max(bounds.minY, ...boxesBelow.map((box) => box.maxY)) };
      const boxesBehind = rearBoxes.filter((box) => isInPath(box, opening, 'z'));
      return { ...opening, minZ: Math.max(bounds.minZ, ...boxesBehind.map((box) => box.maxZ)) };
    });
}

/** Returns the hollows of module, in its coordinates. They may overlap. */
export const listHollows = memoizeByParts((module) => {
  if (module.depthMm < MIN_DEPTH_MM) return [];
  const builtInAppliances = listAppliances(module).filter(({ type }) => type !== 'fridge');
  const boxes = [
    ...listDrawnParts(module).map(getPartBox),
    ...builtInAppliances.map(({ box }) => box),
  ];
  const [frontBoxes, rearBoxes] = partition(boxes, (box) => box.maxZ > module.depthMm / 2);
  return uniq(frontBoxes.map((box) => box.minY))
    .filter((maxY) => maxY - getLocalBox(module).minY >= MIN_OPENING_MM)
    .flatMap((maxY) => listHollowsBelow(module, maxY, { frontBoxes, rearBoxes }));
});

const listLocalSolidBoxes = memoizeByParts((module) =>
  subtractBoxes(getLocalBox(module), listHollows(module)),
);

export function hasHollows(item) {
  return !isObstacle(item) && listHollows(item).length > 0;
}

/** Returns box, which holds the bounds of item in the coordinates of wall, less its hollows. */
export function listSolidBoxes({ item, box, isFixed }, wall) {
  if (isFixed || !hasHollows(item)) return [box];
  const rotationDeg = item.rotationDeg - WALL_ROTATIONS[wall];
  const { minX, minY, minZ } = rotateBox(getLocalBox(item), rotationDeg);
  const offset = { x: box.minX - minX, y: box.minY - minY, z: box.minZ - minZ };
  return listLocalSolidBoxes(item).map((solidBox) =>
    translateBox(rotateBox(solidBox, rotationDeg), offset),
  );
}

/** Columns and beams run into each other. */
export function canCollide(item, other) {
  if (!isObstacle(item)) return isSolid(other);
  return isSolid(item) && isSolid(other) && !(isStructure(item) && isStructure(other));
}

function listRoomSolidBoxes(item) {
  return listSolidBoxes({ item, box: getItemBox(item) }, 'back');
}

function isSharingBounds(item, other) {
  return (
    isOverlapping(getItemBox(item), getItemBox(other)) &&
    other.id !== item.id &&
    canCollide(item, other)
  );
}

export function isColliding(item, other) {
  return (
    isSharingBounds(item, other) &&
    listRoomSolidBoxes(item).some((box) =>
      listRoomSolidBoxes(other).some((otherBox) => isOverlapping(box, otherBox)),
    )
  );
}

/** Returns the solid items of design whose bounds overlap those of item. */
export function listSharingItems(design, item) {
  const box = getItemBox(item);
  return listItems(design).filter(
    (other) => isOverlapping(box, getItemBox(other)) && isSharingBounds(item, other),
  );
}

/** Returns the modules and appliances of design that stand in the hollows of item. */
export function listNestedItems(design, item) {
  return listSharingItems(design, item).filter(
    (other) =>
      !isStructure(other) &&
      !listRoomSolidBoxes(item).some((box) => isOverlapping(box, getItemBox(other))),
  );
}
