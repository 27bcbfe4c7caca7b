const MAX_STEP_COUNT = 400;
// Adding an item takes about as long as examining this many.
const STEPS_PER_ADDITION = 4;

export function compareByDecreasingDensity(first, second) {
  return second.valuePerMm - first.valuePerMm;
}

/**
 * Returns the most valuable selection of items that fits capacityMm, among those that a depth-first
 * branch and bound reaches in MAX_STEP_COUNT steps.
 *
 * items is [{ sizeMm, value, valuePerMm, type, count }], sorted by decreasing valuePerMm. An item
 * uses count copies of type, and can repeat while type.remainingCount allows.
 */
export function solveKnapsack(items, capacityMm) {
  const selection = [];
  let bestSelection = [];
  let bestValue = 0;
  let stepCount = 0;

  function extendSelection(depth, startIndex, freeMm, value) {
    if (value > bestValue) {
      bestValue = value;
      bestSelection = selection.slice(0, depth);
    }
    let index = startIndex;
    for (; index < items.length; index += 1) {
      const item = items[index];
      if (item.sizeMm > freeMm) continue;
      if (value + item.valuePerMm * freeMm <= bestValue || stepCount > MAX_STEP_COUNT) break;
      const { type, count } = item;
      if (type.remainingCount < count) continue;
      stepCount += STEPS_PER_ADDITION;
      selection[depth] = item;
      type.remainingCount -= count;
      extendSelection(depth + 1, index, freeMm - item.sizeMm, value + item.value);
      type.remainingCount += count;
    }
    stepCount += index - startIndex;
  }

  extendSelection(0, 0, capacityMm, 0);
  return bestSelection;
}
