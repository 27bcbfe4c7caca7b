// A label is { text, rect, anchor, direction }. It describes rect and stands at anchor, both in
// content units, or just beyond anchor if direction is a unit vector. Its size does not zoom.
import { findSmallestShift, subtractRanges } from '../placement/ranges';
import { containsPoint, getRectCenter } from './shapes';
import { clampValue, convertToScreenPoint, convertToScreenRect, isOnScreen } from './viewport';

export const MAX_FONT_SCALE = 1.3;

// Sizes in points, for 12-point Inter with tabular figures.
const DIGIT_WIDTH = 7.8;
const TEXT_HEIGHT = 15;
const PADDING = { x: 4, y: 2 };
const ANCHOR_DISTANCE = 9;
const SCREEN_MARGIN = 2;

// Where a label tries to stand when others are in its way: sideways in label widths, then
// vertically.
const COLUMN_OFFSETS = [0, 0.25, -0.25, 0.5, -0.5, 1.25, -1.25, 2.5, -2.5];
const MAX_VERTICAL_SHIFT = 100;

export function isLabelVisible(label, viewport, size) {
  'worklet';
  return isOnScreen(convertToScreenRect(viewport, label.rect), size);
}

/** Returns the screen rect of a label from layOutLabels. It is inside size at any viewport. */
export function getLabelRect({ anchor, direction, width, height, shift }, viewport, size) {
  'worklet';
  const point = convertToScreenPoint(viewport, anchor);
  const findStart = (axis, length, screenLength) => {
    const maxStart = screenLength - length - SCREEN_MARGIN;
    const start = point[axis] + direction[axis] * (length / 2 + ANCHOR_DISTANCE) - length / 2;
    return clampValue(
      clampValue(start, SCREEN_MARGIN, maxStart) + shift[axis],
      SCREEN_MARGIN,
      maxStart,
    );
  };
  const minX = findStart('x', width, size.width);
  const minY = findStart('y', height, size.height);
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

function measureLabel(label, fontScale) {
  return {
    ...label,
    shift: { x: 0, y: 0 },
    width: Math.ceil(label.text.length * DIGIT_WIDTH * fontScale) + 2 * PADDING.x,
    height: Math.ceil(TEXT_HEIGHT * fontScale) + 2 * PADDING.y,
  };
}

function findVerticalShift(rect, occupiedRects, size) {
  const occupiedRanges = occupiedRects
    .filter((other) => other.minX < rect.maxX && rect.minX < other.maxX)
    .map((other) => ({ min: other.minY - 1, max: other.maxY + 1 }));
  const freeRanges = subtractRanges(
    { min: SCREEN_MARGIN, max: size.height - SCREEN_MARGIN },
    occupiedRanges,
  );
  return findSmallestShift({ min: rect.minY, max: rect.maxY }, freeRanges) ?? Infinity;
}

/** Returns the shortest shift that takes label clear of occupiedRects, or null. */
function findFreeShift(label, occupiedRects, { viewport, size }) {
  let best = { shift: null, distance: Infinity };
  for (const columnOffset of COLUMN_OFFSETS) {
    const x = columnOffset * label.width;
    if (Math.abs(x) >= best.distance) break;
    const rect = getLabelRect({ ...label, shift: { x, y: 0 } }, viewport, size);
    const y = findVerticalShift(rect, occupiedRects, size);
    const distance = Math.hypot(x, y);
    if (Math.abs(y) <= MAX_VERTICAL_SHIFT && distance < best.distance)
      best = { shift: { x, y }, distance };
  }
  return best.shift;
}

/**
 * Returns labels with a width, a height and the shift that keeps the visible ones clear of each
 * other and of reservedRects. A label is left out only if the screen around it is full of labels.
 */
export function layOutLabels(labels, { viewport, size, fontScale = 1, reservedRects = [] }) {
  const occupiedRects = [...reservedRects];
  let lastOmittedRect = null;
  return labels.flatMap((unmeasuredLabel) => {
    const label = measureLabel(unmeasuredLabel, Math.min(fontScale, MAX_FONT_SCALE));
    if (!isLabelVisible(label, viewport, size)) return [label];
    const rect = getLabelRect(label, viewport, size);
    // The search has just failed at this position, so it is not repeated.
    if (lastOmittedRect && containsPoint(lastOmittedRect, getRectCenter(rect))) return [];

    const shift = findFreeShift(label, occupiedRects, { viewport, size });
    if (!shift) {
      lastOmittedRect = rect;
      return [];
    }
    occupiedRects.push(getLabelRect({ ...label, shift }, viewport, size));
    return [{ ...label, shift }];
  });
}

/** Returns the visible label from layOutLabels that covers point, which is in content units. */
export function findLabelAt(labels, point, { viewport, size }) {
  const screenPoint = convertToScreenPoint(viewport, point);
  return labels.find(
    (label) =>
      isLabelVisible(label, viewport, size) &&
      containsPoint(getLabelRect(label, viewport, size), screenPoint),
  );
}
