import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { PLANE_AXES } from '../furniture/partGeometry';
import { getFace, getLength, getRange, isOverlapping, setRange } from '../geometry/boxes';
import { listHingeCarriers } from '../materials/hinges';

const CUP_DIAMETER_MM = 35;
const CUP_DEPTH_MM = 12;
const MIN_CUP_FLOOR_MM = 2;
const END_DISTANCE_MM = 100;
// From a hinge's centre to a shelf, and the least that serves in a small opening.
const USUAL_CLEARANCE_MM = 40;
const MIN_CLEARANCE_MM = 20;
// The space that a closed hinge takes beside its carrier and behind its door.
const HINGE_SPACE = { widthMm: 25, depthMm: 70 };
// A longer strip in that space is notched, because avoiding it would leave the door's end loose.
const MAX_AVOIDED_LENGTH_MM = 150;

// axis runs along the hinged edge. The door extends from that edge in direction along crossAxis.
const HINGED_EDGES = {
  left: { axis: 'y', crossAxis: 'x', direction: 1 },
  right: { axis: 'y', crossAxis: 'x', direction: -1 },
  bottom: { axis: 'x', crossAxis: 'y', direction: 1 },
  top: { axis: 'x', crossAxis: 'y', direction: -1 },
};

/** Returns count evenly spaced positions in range, those at its ends first. */
function listEvenPositions({ min, max }, count) {
  const endMm = Math.min(END_DISTANCE_MM, Math.floor((max - min) / 4));
  const pitchMm = (max - min - 2 * endMm) / Math.max(1, count - 1);
  const positions = times(count, (index) => min + endMm + Math.round(index * pitchMm));
  return sortBy(positions, (position) => Math.min(position - min, max - position));
}

/** Returns each of targets moved to the nearest free position, or null if one has none. */
function fitPositions(targets, { allowedRanges, blockedRanges }, clearanceMm) {
  const allowed = allowedRanges.map(({ min, max }) => [min + clearanceMm, max - clearanceMm]);
  const blocked = blockedRanges.map(({ min, max }) => [min - clearanceMm, max + clearanceMm]);
  const isFree = (position) =>
    allowed.some(([min, max]) => position >= min && position <= max) &&
    blocked.every(([min, max]) => position <= min || position >= max);

  const positions = [];
  for (const target of targets) {
    const candidates = isFree(target)
      ? [target]
      : sortBy([...allowed, ...blocked].flat().filter(isFree));
    if (candidates.length === 0) return null;
    const position = minBy(candidates, (candidate) => Math.abs(candidate - target));
    positions.push(position);
    blocked.push([position - 2 * clearanceMm, position + 2 * clearanceMm]);
  }
  return positions;
}

/** Returns the space that the hinges of door can take, along all its hinged edge. */
function getHingeSpace(door, carrier) {
  const { crossAxis, direction } = HINGED_EDGES[door.part.motion.edge];
  const start = getFace(carrier.box, crossAxis, direction);
  const end = start + direction * HINGE_SPACE.widthMm;
  return setRange(
    { ...door.box, minZ: door.box.minZ - HINGE_SPACE.depthMm, maxZ: door.box.minZ },
    crossAxis,
    { min: Math.min(start, end), max: Math.max(start, end) },
  );
}

/** Returns { avoided, notched }: the fixed solids that are in the way of the hinges of door. */
function listObstructions(door, carriers, solids) {
  if (carriers.length === 0) return { avoided: [], notched: [] };
  const { axis } = HINGED_EDGES[door.part.motion.edge];
  const space = getHingeSpace(door, carriers[0]);
  // A shallow shelf counts too, because its pins share the plates' row of holes.
  const shelfSpace = { ...space, minZ: 0 };
  const obstructions = solids.filter(
    ({ part, box }) =>
      part.groupKey === null &&
      isOverlapping(box, PLANE_AXES[part.plane].thickness === axis ? shelfSpace : space),
  );
  const isShort = ({ box }) => getLength(box, axis) <= MAX_AVOIDED_LENGTH_MM;
  return {
    avoided: obstructions.filter(isShort),
    notched: obstructions.filter((solid) => !isShort(solid)),
  };
}

function createCup(module, door) {
  return {
    type: 'cup',
    face: -1,
    edge: door.motion.edge,
    distanceMm: module.constructionOptions.cupDistanceMm + CUP_DIAMETER_MM / 2,
    diameterMm: CUP_DIAMETER_MM,
    depthMm: Math.max(1, Math.min(CUP_DEPTH_MM, door.thicknessMm - MIN_CUP_FLOOR_MM)),
  };
}

function listDoorSteps(module, solids, door, hingeCount) {
  const { axis, direction } = HINGED_EDGES[door.part.motion.edge];
  const getSpan = ({ box }) => getRange(box, axis);
  const doorSpan = getSpan(door);
  const carriers = listHingeCarriers(module, door.part);
  const { avoided, notched } = listObstructions(door, carriers, solids);
  const ranges = {
    allowedRanges: carriers.map(getSpan).map(({ min, max }) => ({
      min: Math.max(min, doorSpan.min),
      max: Math.min(max, doorSpan.max),
    })),
    blockedRanges: avoided.map(getSpan),
  };
  const targets = listEvenPositions(doorSpan, hingeCount);
  const positions =
    fitPositions(targets, ranges, USUAL_CLEARANCE_MM) ??
    fitPositions(targets, ranges, MIN_CLEARANCE_MM) ??
    targets;

  return positions.flatMap((position) => {
    const isAtHinge = (solid) => getSpan(solid).min <= position && position <= getSpan(solid).max;
    const createStep = (solid, operation) => ({
      part: solid.part,
      operation,
      positionMm: position - getSpan(solid).min,
    });
    const carrier = maxBy(carriers.filter(isAtHinge), ({ box }) => box.maxZ);
    // The plate of a blind corner hinge is on the rear face of its upright.
    const plate = { type: 'plate', face: carrier?.part.plane === 'front' ? -1 : direction };
    return [
      createStep(door, createCup(module, door.part)),
      ...(carrier ? [createStep(carrier, plate)] : []),
      ...notched.filter(isAtHinge).map((strip) => createStep(strip, { type: 'notch', face: 1 })),
    ];
  });
}

/** Returns the steps for every hinge: its cup, its plate, and a notch in any strip that it crosses. */
export function listHingeOperations(module, solids) {
  return solids
    .filter(({ part }) => part.motion?.type === 'hinge')
    .flatMap((door) => {
      const hinges = door.part.hardwareItems.find(({ type }) => type === 'hinge');
      return hinges ? listDoorSteps(module, solids, door, hinges.qty) : [];
    });
}

/** Returns the { xMm, yMm } of each hole of cup, from the bottom left corner of the closed door. */
export function listCupCenters({ widthMm, heightMm }, { edge, distanceMm, positionsMm }) {
  return positionsMm.map(
    (positionMm) =>
      ({
        left: { xMm: distanceMm, yMm: positionMm },
        right: { xMm: widthMm - distanceMm, yMm: positionMm },
        bottom: { xMm: positionMm, yMm: distanceMm },
        top: { xMm: positionMm, yMm: heightMm - distanceMm },
      })[edge],
  );
}
