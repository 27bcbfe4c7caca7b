import range from 'lodash/range';
import { EDGES, OPPOSITE_EDGES } from '../partGeometry';
import { getDoorCount, getSlidingDoorCount } from '../zones/automaticCounts';
import {
  findHardwareKey,
  getFrontGrainAxis,
  getFrontThicknessMm,
  getThicknessMm,
  requireSpace,
  SpaceError,
  subtractDoorGap,
} from './partSpecs';

const FINGER_GAP_MM = 25;
const MIN_FRONT_MM = 70;
const SLIDING = { overlapMm: 30, carcassClearanceMm: 5, laneClearanceMm: 10 };

/** Returns the spec fields of a handle. grooveEdge is where a handle groove would be cut. */
function getHandleFields(handleStyle, grooveEdge) {
  return {
    grooveEdge: handleStyle === 'groove' ? grooveEdge : null,
    hardwareItems: handleStyle === 'bar' ? [{ type: 'handle', qty: 1 }] : [],
  };
}

/**
 * Returns a board that fills face, from minZ forwards. fields are those of its spec. It is of the
 * front material outside the carcass, and of the carcass material inside it.
 */
export function buildFacePanel(module, fields, { minX, maxX, minY, maxY }, minZ = module.depthMm) {
  const { key, label, type, groupKey, motion, grooveEdge, hardwareItems } = fields;
  const isOuter = minZ >= module.depthMm;
  const maxZ = minZ + (isOuter ? getFrontThicknessMm(module, key) : getThicknessMm(module, key));
  const box = { minX, maxX, minY, maxY, minZ, maxZ };
  return {
    key,
    label,
    type,
    plane: 'front',
    box,
    material: isOuter ? 'front' : 'carcass',
    bandedEdges: EDGES,
    grainAxis: (isOuter && getFrontGrainAxis(module)) || fields.grainAxis,
    groupKey,
    motion,
    grooveEdge,
    hardwareItems,
  };
}

/**
 * Returns a door or drawer front that covers face. With innerZMm it stands there, with a handle
 * groove, because a bar would hit the doors.
 */
export function buildFront(module, fields, face, innerZMm) {
  const handleStyle = innerZMm === undefined ? module.constructionOptions.handleStyle : 'groove';
  const { grooveEdge, hardwareItems } = getHandleFields(handleStyle, fields.grooveEdge);
  const rect = subtractDoorGap(module, face);
  // A groove along a side is routed into the face, since a gap there would open the cabinet.
  if (grooveEdge === 'top') rect.maxY -= FINGER_GAP_MM;
  if (grooveEdge === 'bottom') rect.minY += FINGER_GAP_MM;
  requireSpace(Math.min(rect.maxX - rect.minX, rect.maxY - rect.minY), MIN_FRONT_MM, 'front');
  return buildFacePanel(module, { ...fields, grooveEdge, hardwareItems }, rect, innerZMm);
}

function buildHingedDoor(module, { key, label, face, hingeEdge, grooveEdge }) {
  const fields = {
    key,
    label,
    type: hingeEdge === 'left' || hingeEdge === 'right' ? 'door' : 'flapDoor',
    groupKey: label,
    motion: { type: 'hinge', edge: hingeEdge },
    grooveEdge: grooveEdge ?? OPPOSITE_EDGES[hingeEdge],
  };
  return buildFront(module, fields, face);
}

function buildDoors(module, { zone: { front }, face }, createLabel) {
  const count = getDoorCount(front, face.maxX - face.minX);
  const widthMm = Math.floor((face.maxX - face.minX) / count);
  const hingeEdges = count === 1 ? [front.hingeSide] : ['left', 'right'];
  return hingeEdges.map((hingeEdge, index) =>
    buildHingedDoor(module, {
      key: `${front.id}.door${index + 1}`,
      label: createLabel('door'),
      face: { ...face, minX: face.minX + index * widthMm, maxX: face.minX + (index + 1) * widthMm },
      hingeEdge,
      grooveEdge: front.grooveEdge,
    }),
  );
}

/** The lowest zones of a cabinet without a bottom have no board for the plates of a flap. */
export function canHingeAtBottom({ opening }) {
  return opening.minY > 0;
}

function buildFlap(module, layout, createLabel) {
  const {
    zone: { front },
    face,
  } = layout;
  if (front.hingeEdge === 'bottom' && !canHingeAtBottom(layout)) {
    throw new SpaceError('flapWithoutBottom');
  }
  const names = { key: `${front.id}.door1`, label: createLabel('door') };
  return [buildHingedDoor(module, { ...names, face, hingeEdge: front.hingeEdge })];
}

/** A door opens over its neighbour, or until it meets the next door of its own lane. */
function getTravelMm(positionsMm, index, doorWidthMm) {
  const direction = index === positionsMm.length - 1 ? -1 : 1;
  const getDistanceMm = (stepCount) =>
    Math.abs((positionsMm[index + direction * stepCount] ?? Infinity) - positionsMm[index]);
  return direction * Math.min(getDistanceMm(1), getDistanceMm(2) - doorWidthMm);
}

/** Returns front-mounted doors that alternate between two lanes. */
function buildSlidingDoors(module, { zone, face }, createLabel) {
  const count = getSlidingDoorCount(zone);
  const widthMm = face.maxX - face.minX;
  const doorWidthMm = Math.ceil((widthMm + (count - 1) * SLIDING.overlapMm) / count);
  requireSpace(doorWidthMm, MIN_FRONT_MM, 'front');
  const positionsMm = range(count).map(
    (index) => face.minX + Math.round((index * (widthMm - doorWidthMm)) / (count - 1)),
  );
  const keys = range(count).map((index) => `${zone.front.id}.slidingDoor${index + 1}`);
  const innerLaneMm = Math.max(
    ...keys.filter((_, index) => index % 2 === 0).map((key) => getFrontThicknessMm(module, key)),
  );

  return keys.map((key, index) => {
    const grooveEdge = index === count - 1 ? 'right' : 'left';
    const handle = getHandleFields(module.constructionOptions.handleStyle, grooveEdge);
    const label = createLabel('slidingDoor');
    const hasTracks = key === findHardwareKey(module, keys);
    const fields = {
      key,
      label,
      type: 'slidingDoor',
      groupKey: label,
      motion: { type: 'slide', axis: 'x', travelMm: getTravelMm(positionsMm, index, doorWidthMm) },
      grooveEdge: handle.grooveEdge,
      hardwareItems: [
        { type: 'slidingKit', qty: 1 },
        ...(hasTracks ? [{ type: 'slidingTrack', lengthMm: widthMm, qty: 2 }] : []),
        ...handle.hardwareItems,
      ],
    };
    const minX = positionsMm[index];
    const laneOffsetMm = (index % 2) * (innerLaneMm + SLIDING.laneClearanceMm);
    return buildFacePanel(
      module,
      fields,
      { ...subtractDoorGap(module, face), minX, maxX: minX + doorWidthMm },
      module.depthMm + SLIDING.carcassClearanceMm + laneOffsetMm,
    );
  });
}

function buildFixedPanel(module, { zone: { front }, face }, createLabel) {
  const fields = { key: `${front.id}.panel`, label: createLabel('fixedPanel'), type: 'fixedPanel' };
  return [buildFacePanel(module, fields, subtractDoorGap(module, face))];
}

/** By front type. Each takes (module, layout, createLabel) and returns specs. */
export const FRONT_BUILDERS = {
  doors: buildDoors,
  flap: buildFlap,
  sliding: buildSlidingDoors,
  fixed: buildFixedPanel,
};
