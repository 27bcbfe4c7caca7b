// A range is { min, max } on one axis. Either end may be infinite.
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';

export function getRangeLength({ min, max }) {
  return max - min;
}

/** Returns, in ascending order, the parts of limits that no range of occupiedRanges covers. */
export function subtractRanges(limits, occupiedRanges) {
  const freeRanges = [];
  let min = limits.min;
  for (const occupied of [...occupiedRanges].sort((a, b) => a.min - b.min)) {
    const max = Math.min(occupied.min, limits.max);
    if (max > min) freeRanges.push({ min, max });
    min = Math.max(min, occupied.max);
  }
  if (limits.max > min) freeRanges.push({ min, max: limits.max });
  return freeRanges;
}

/** Returns the smallest signed shift that puts range inside one of freeRanges, or undefined. */
export function findSmallestShift(range, freeRanges) {
  const length = getRangeLength(range);
  const shifts = freeRanges
    .filter((free) => getRangeLength(free) >= length)
    .map((free) => clamp(range.min, free.min, free.max - length) - range.min);
  return minBy(shifts, Math.abs);
}
