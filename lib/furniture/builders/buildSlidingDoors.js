import range from 'lodash/range';
import { EDGES } from '../partGeometry';
import { getHandleFields, subtractDoorGap } from './buildFront';
import { getFrontThicknessMm, getWholeFace } from './drafts';

const OVERLAP_MM = 30;
const CARCASS_CLEARANCE_MM = 5;
const LANE_CLEARANCE_MM = 10;

/** Returns the door counts with which each door uncovers whole bays, so that drawers can open. */
export function listSlidingDoorCounts(bayCount) {
  return bayCount === 1 ? [2] : range(2, bayCount + 1).filter((count) => bayCount % count === 0);
}

/** A door opens over its neighbour, or until it meets the next door of its own lane. */
function getTravelMm(positionsMm, index, doorWidthMm) {
  const direction = index === positionsMm.length - 1 ? -1 : 1;
  const getDistanceMm = (stepCount) =>
    Math.abs((positionsMm[index + direction * stepCount] ?? Infinity) - positionsMm[index]);
  return direction * Math.min(getDistanceMm(1), getDistanceMm(2) - doorWidthMm);
}

/** Returns front-mounted doors that alternate between two lanes. */
export function buildSlidingDoors(module, bayCount) {
  const { widthMm, depthMm, constructionOptions: options } = module;
  const doorCounts = listSlidingDoorCounts(bayCount);
  const doorCount = doorCounts.includes(options.doorCount) ? options.doorCount : doorCounts.at(-1);
  const doorWidthMm = Math.ceil((widthMm + (doorCount - 1) * OVERLAP_MM) / doorCount);
  const positionsMm = range(doorCount).map((index) =>
    Math.round((index * (widthMm - doorWidthMm)) / (doorCount - 1)),
  );
  const { minY, maxY } = subtractDoorGap(module, getWholeFace(module));

  const keys = range(doorCount).map((index) => `slidingDoor${index + 1}`);
  const thicknessesMm = keys.map((key) => getFrontThicknessMm(module, key));
  const innerLaneMm = Math.max(...thicknessesMm.filter((_, index) => index % 2 === 0));

  return keys.map((key, index) => {
    const isLast = index === doorCount - 1;
    const minX = positionsMm[index];
    const minZ = depthMm + CARCASS_CLEARANCE_MM + (index % 2) * (innerLaneMm + LANE_CLEARANCE_MM);
    const handle = getHandleFields(options.handleStyle, isLast ? 'right' : 'left');
    const tracks = index === 0 ? [{ type: 'slidingTrack', lengthMm: widthMm, qty: 2 }] : [];
    return {
      key,
      role: 'door',
      plane: 'front',
      material: 'front',
      box: { minX, maxX: minX + doorWidthMm, minY, maxY, minZ, maxZ: minZ + thicknessesMm[index] },
      bandedEdges: EDGES,
      groupKey: key,
      motion: { type: 'slide', axis: 'x', travelMm: getTravelMm(positionsMm, index, doorWidthMm) },
      grooveEdge: handle.grooveEdge,
      hardwareItems: [{ type: 'slidingKit', qty: 1 }, ...tracks, ...handle.hardwareItems],
    };
  });
}
