// Display-only geometry. Nothing here reaches the stored parts, the cut list or the quote.
import clamp from 'lodash/clamp';
import { getPartBox, OPPOSITE_EDGES } from './partGeometry';

const HANDLE = { lengthMm: 160, widthMm: 12, projectionMm: 28, marginMm: 35 };
// A sliding door's handle must pass behind the door in the outer lane.
const SLIDING_HANDLE_PROJECTION_MM = 6;
const HAND_HEIGHT_ABOVE_FLOOR_MM = 1050;

export function isFrontPart(part) {
  return part.role === 'door' || part.role === 'drawerFront';
}

export function hasRails({ parts }) {
  return parts.some((part) => part.role === 'rail');
}

/** Returns the parts that have a position, with the rails raised by the rail clearance. */
export function listDrawnParts({ parts, railClearanceMm }) {
  return parts
    .filter((part) => part.type !== 'custom')
    .map((part) =>
      part.role === 'rail' ? { ...part, yMm: part.yMm + (railClearanceMm ?? 0) } : part,
    );
}

function getHandleEdge({ type, edge, axis, travelMm }) {
  if (type === 'hinge') return OPPOSITE_EDGES[edge];
  if (axis === 'z') return 'top';
  return travelMm > 0 ? 'left' : 'right';
}

/** Returns [start, end] of sizeMm, as near to targetMm as the margins of minMm to maxMm allow. */
function fitRange(minMm, maxMm, targetMm, sizeMm) {
  const marginMm = Math.min(HANDLE.marginMm, Math.floor((maxMm - minMm) / 4));
  const fittedMm = Math.min(sizeMm, maxMm - minMm - 2 * marginMm);
  const startMm = clamp(
    Math.round(targetMm - fittedMm / 2),
    minMm + marginMm,
    maxMm - marginMm - fittedMm,
  );
  return [startMm, startMm + fittedMm];
}

/** Returns the bounds of the bar handle on a closed part, in module coordinates, or null. */
export function getHandleBox(module, part) {
  if (!part.motion || !part.hardwareItems.some(({ type }) => type === 'handle')) return null;
  const box = getPartBox(part);
  const centerXMm = (box.minX + box.maxX) / 2;
  const handYMm = HAND_HEIGHT_ABOVE_FLOOR_MM - module.yMm;
  const vertical = { yMm: handYMm, widthMm: HANDLE.widthMm, heightMm: HANDLE.lengthMm };
  const horizontal = { xMm: centerXMm, widthMm: HANDLE.lengthMm, heightMm: HANDLE.widthMm };
  const target = {
    left: { ...vertical, xMm: box.minX },
    right: { ...vertical, xMm: box.maxX },
    bottom: { ...horizontal, yMm: box.minY },
    top: { ...horizontal, yMm: box.maxY },
  }[getHandleEdge(part.motion)];

  const [minX, maxX] = fitRange(box.minX, box.maxX, target.xMm, target.widthMm);
  const [minY, maxY] = fitRange(box.minY, box.maxY, target.yMm, target.heightMm);
  const projectionMm =
    part.motion.axis === 'x' ? SLIDING_HANDLE_PROJECTION_MM : HANDLE.projectionMm;
  return { minX, maxX, minY, maxY, minZ: box.maxZ, maxZ: box.maxZ + projectionMm };
}
