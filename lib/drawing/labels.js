// A label is { text, rect, anchor, direction }. It describes rect and stands at anchor, both in
// content units, or just beyond anchor if direction is a unit vector. Its size does not zoom. One
// with a target point has a leader line to it. One with isHidden exists only for screen readers.
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { containsPoint, expandRect, getRectCenter } from './shapes';
import {
  clampValue,
  convertToContentPoint,
  convertToScreenPoint,
  convertToScreenRect,
  isOnScreen,
} from './viewport';

export const LABEL_FONT_SIZE = 12;
export const MAX_FONT_SCALE = 1.3;

// Sizes in points, for 12-point Inter with tabular figures.
const DIGIT_WIDTH = 7.8;
const TEXT_HEIGHT = 15;
const PADDING = { x: 2, y: 1 };
const ANCHOR_DISTANCE = 3;
const SCREEN_MARGIN = 2;
const LABEL_GAP = 1;
const NO_SHIFT = { x: 0, y: 0 };

// Where a label tries to stand when others are in its way: sideways in label widths, then
// vertically.
const COLUMN_OFFSETS = [0, 0.25, -0.25, 0.5, -0.5, 1.25, -1.25, 2.5, -2.5];
const MAX_COLUMN_OFFSET = Math.max(...COLUMN_OFFSETS);
const MAX_VERTICAL_SHIFT = 100;
// In points per mm. Below it several modules lie under one label, so a shifted label could not be
// matched to its module.
const MIN_SHIFTING_SCALE = 0.0125;
// A label this many points off screen is kept, because the next pan may reveal it.
const OFF_SCREEN_MARGIN = 120;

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
    shift: NO_SHIFT,
    width: Math.ceil(label.text.length * DIGIT_WIDTH * fontScale) + 2 * PADDING.x,
    height: Math.ceil(TEXT_HEIGHT * fontScale) + 2 * PADDING.y,
  };
}

/** Returns the smallest shift that takes rect clear of obstacles, which are sorted by minY. */
function findVerticalShift({ minX, minY, maxX, maxY }, obstacles, size) {
  const column = obstacles.filter((other) => other.minX < maxX && minX < other.maxX);
  const isBlocked = (other, shift) =>
    other.minY - LABEL_GAP < maxY + shift && minY + shift < other.maxY + LABEL_GAP;
  let downShift = 0;
  for (const other of column) {
    if (isBlocked(other, downShift)) downShift = other.maxY + LABEL_GAP - minY;
  }
  let upShift = 0;
  for (const other of column.reverse()) {
    if (isBlocked(other, upShift)) upShift = other.minY - LABEL_GAP - maxY;
  }
  if (downShift > 0 && maxY + downShift > size.height - SCREEN_MARGIN) downShift = Infinity;
  if (minY + upShift < SCREEN_MARGIN) upShift = -Infinity;
  return -upShift <= downShift ? upShift : downShift;
}

/** Returns the shortest shift that takes rect clear of occupiedRects, or null. */
function findFreeShift(rect, occupiedRects, size) {
  const { minX, minY, maxX, maxY } = rect;
  const width = Math.round(maxX - minX);
  const reachX = MAX_COLUMN_OFFSET * width;
  const reachY = MAX_VERTICAL_SHIFT + LABEL_GAP;
  const obstacles = occupiedRects.filter(
    (other) =>
      other.minY < maxY + reachY &&
      other.maxY > minY - reachY &&
      other.minX < maxX + reachX &&
      other.maxX > minX - reachX,
  );

  let best = { shift: null, distance: Infinity };
  for (const columnOffset of COLUMN_OFFSETS) {
    const x = columnOffset * width;
    if (Math.abs(x) >= best.distance) break;
    const left = clampValue(minX + x, SCREEN_MARGIN, size.width - width - SCREEN_MARGIN);
    const y = findVerticalShift({ minX: left, minY, maxX: left + width, maxY }, obstacles, size);
    const distance = Math.hypot(x, y);
    if (Math.abs(y) <= MAX_VERTICAL_SHIFT && distance < best.distance)
      best = { shift: { x, y }, distance };
  }
  return best.shift;
}

function findShift(rect, occupiedRects, { viewport, size }) {
  if (viewport.scale >= MIN_SHIFTING_SCALE) return findFreeShift(rect, occupiedRects, size);
  return findVerticalShift(rect, occupiedRects, size) === 0 ? NO_SHIFT : null;
}

/**
 * Returns labels with a width, a height and the shift that keeps the visible ones clear of each
 * other and of reservedRects. A label is left out if it is far off screen or finds no free position.
 */
export function layOutLabels(labels, { viewport, size, fontScale = 1, reservedRects = [] }) {
  const occupiedRects = sortBy(reservedRects, 'minY');
  let lastOmittedRect = null;
  return labels.flatMap((unmeasuredLabel) => {
    const screenRect = convertToScreenRect(viewport, unmeasuredLabel.rect);
    if (!isOnScreen(expandRect(screenRect, OFF_SCREEN_MARGIN), size)) return [];
    const label = measureLabel(unmeasuredLabel, Math.min(fontScale, MAX_FONT_SCALE));
    if (label.isHidden || !isOnScreen(screenRect, size)) return [label];
    const rect = getLabelRect(label, viewport, size);
    // The search has just failed at this position, so it is not repeated.
    if (lastOmittedRect && containsPoint(lastOmittedRect, getRectCenter(rect))) return [];

    const shift = findShift(rect, occupiedRects, { viewport, size });
    if (!shift) {
      lastOmittedRect = rect;
      return [];
    }
    const shiftedLabel = { ...label, shift };
    const shiftedRect = getLabelRect(shiftedLabel, viewport, size);
    occupiedRects.splice(sortedIndexBy(occupiedRects, shiftedRect, 'minY'), 0, shiftedRect);
    return [shiftedLabel];
  });
}

/**
 * Returns the lines, in content units, that tie labels from layOutLabels to what they describe: to
 * their target or, for one that has stepped clear of its own position, to its anchor.
 */
export function listLeaderLines(labels, { viewport, size }) {
  const isDisplaced = ({ shift, width, height }) =>
    Math.abs(shift.x) >= width / 2 || Math.abs(shift.y) >= height / 2;
  return labels
    .filter(
      (label) => (label.target || isDisplaced(label)) && isLabelVisible(label, viewport, size),
    )
    .map((label) => {
      const start = convertToContentPoint(
        viewport,
        getRectCenter(getLabelRect(label, viewport, size)),
      );
      const end = label.target ?? label.anchor;
      return { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
    });
}

/** Returns the visible label from layOutLabels that covers point, which is in content units. */
export function findLabelAt(labels, point, { viewport, size }) {
  const screenPoint = convertToScreenPoint(viewport, point);
  return labels.find(
    (label) =>
      !label.isHidden &&
      isLabelVisible(label, viewport, size) &&
      containsPoint(getLabelRect(label, viewport, size), screenPoint),
  );
}
