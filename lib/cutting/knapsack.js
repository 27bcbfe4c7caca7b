// The search backtracks this often, and once more for each item.
const MIN_BACKTRACK_COUNT = 5;

/**
 * Returns node, a stack or a strip of pieces, as a knapsack item that takes sizeMm. The item uses
 * count copies of type and otherCount of otherType. The knapsack ignores any further type.
 */
export function createItem(node, pieces, sizeMm) {
  const { type } = pieces[0];
  let otherType = type;
  let count = 0;
  let otherCount = 0;
  let value = 0;
  for (let index = 0; index < pieces.length; index += 1) {
    const pieceType = pieces[index].type;
    value += pieceType.value;
    if (otherType === type) otherType = pieceType;
    if (pieceType === type) count += 1;
    else if (pieceType === otherType) otherCount += 1;
  }
  const valuePerMm = Math.ceil(value / sizeMm);
  const { widthMm } = node;
  return { node, pieces, widthMm, sizeMm, value, valuePerMm, type, count, otherType, otherCount };
}

export function isAvailable(item) {
  return item.type.remainingCount >= item.count && item.otherType.remainingCount >= item.otherCount;
}

export function reserveItem(item) {
  item.type.remainingCount -= item.count;
  item.otherType.remainingCount -= item.otherCount;
}

function releaseItem(item) {
  item.type.remainingCount += item.count;
  item.otherType.remainingCount += item.otherCount;
}

export function compareByDecreasingDensity(first, second) {
  return second.valuePerMm - first.valuePerMm;
}

/** Returns, for each index, the smallest sizeMm from that index on. Past the end, nothing fits. */
function listMinSizes(items, capacityMm) {
  let minSizeMm = capacityMm + 1;
  const minSizesMm = Array(items.length + 1);
  minSizesMm[items.length] = minSizeMm;
  for (let index = items.length - 1; index >= 0; index -= 1) {
    const { sizeMm } = items[index];
    if (sizeMm < minSizeMm) minSizeMm = sizeMm;
    minSizesMm[index] = minSizeMm;
  }
  return minSizesMm;
}

/** Returns the next extension of branch by one item that can exceed bestValue, or null. */
function findNextBranch(branch, items, minSizesMm, bestValue) {
  const { freeMm, value } = branch;
  const missingValue = bestValue - value;
  for (let index = branch.nextIndex; minSizesMm[index] <= freeMm; index += 1) {
    const item = items[index];
    if (item.sizeMm > freeMm) continue;
    if (item.valuePerMm * freeMm <= missingValue) break;
    const restMm = freeMm - item.sizeMm;
    if ((restMm < minSizesMm[index] && item.value <= missingValue) || !isAvailable(item)) continue;
    branch.nextIndex = index + 1;
    return { parent: branch, item, nextIndex: index, freeMm: restMm, value: value + item.value };
  }
  return null;
}

function listBranchItems(lastBranch) {
  const items = [];
  for (let branch = lastBranch; branch.item; branch = branch.parent) items.push(branch.item);
  return items.reverse();
}

/**
 * Returns the most valuable selection of items that fits capacityMm, among those that a limited
 * depth-first branch and bound reaches. items are sorted by decreasing valuePerMm, and each can
 * repeat while it is available.
 */
export function solveKnapsack(items, capacityMm) {
  const minSizesMm = listMinSizes(items, capacityMm);
  let branch = { parent: null, item: null, nextIndex: 0, freeMm: capacityMm, value: 0 };
  let bestBranch = branch;
  let remainingBacktrackCount = MIN_BACKTRACK_COUNT + items.length;
  for (;;) {
    const nextBranch =
      remainingBacktrackCount > 0 && findNextBranch(branch, items, minSizesMm, bestBranch.value);
    if (nextBranch) {
      branch = nextBranch;
      reserveItem(branch.item);
      if (branch.value > bestBranch.value) bestBranch = branch;
    } else if (branch.parent) {
      releaseItem(branch.item);
      branch = branch.parent;
      remainingBacktrackCount -= 1;
    } else {
      return listBranchItems(bestBranch);
    }
  }
}
