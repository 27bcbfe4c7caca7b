const MAX_STEP_COUNT = 400;

export function compareByDecreasingDensity(first, second) {
  return second.valuePerMm - first.valuePerMm;
}

/** Returns, for each index, the smallest sizeMm of the items from that index on. */
function listMinSizes(items) {
  const minSizesMm = items.map((item) => item.sizeMm);
  for (let index = items.length - 2; index >= 0; index -= 1) {
    if (minSizesMm[index + 1] < minSizesMm[index]) minSizesMm[index] = minSizesMm[index + 1];
  }
  return minSizesMm;
}

/**
 * Returns the most valuable selection of items that fits capacityMm, among those that a depth-first
 * branch and bound reaches in MAX_STEP_COUNT steps.
 *
 * items is [{ sizeMm, value, valuePerMm, type, count }], sorted by decreasing valuePerMm. An item
 * uses count copies of type, and can repeat while type.remainingCount allows.
 */
export function solveKnapsack(items, capacityMm) {
  const minSizesMm = listMinSizes(items);
  const selectedIndexes = [];
  let bestIndexes = [];
  let bestValue = 0;
  let value = 0;
  let freeMm = capacityMm;
  let index = 0;
  for (let stepCount = 0; ; stepCount += 1) {
    const item = items[index];
    const canImprove =
      index < items.length &&
      minSizesMm[index] <= freeMm &&
      value + item.valuePerMm * freeMm > bestValue &&
      stepCount < MAX_STEP_COUNT;
    if (!canImprove) {
      if (selectedIndexes.length === 0) return bestIndexes.map((bestIndex) => items[bestIndex]);
      // Backtracks: drops the last selected item, and continues with the item after it.
      const lastIndex = selectedIndexes.pop();
      const lastItem = items[lastIndex];
      lastItem.type.remainingCount += lastItem.count;
      freeMm += lastItem.sizeMm;
      value -= lastItem.value;
      index = lastIndex + 1;
    } else if (item.sizeMm > freeMm || item.type.remainingCount < item.count) {
      index += 1;
    } else {
      selectedIndexes.push(index);
      item.type.remainingCount -= item.count;
      freeMm -= item.sizeMm;
      value += item.value;
      if (value > bestValue) {
        bestValue = value;
        bestIndexes = selectedIndexes.slice();
      }
    }
  }
}
