// A range is { groupKey, isGlass, start, end }: consecutive quads of a module's mesh, drawn with
// one call.
import { getOpenFraction } from './frontStates';
import { FIXTURE_GROUP_KEY, getModuleMesh } from './moduleMeshes';
import { findFront } from './motion';

export function isModuleClosed(frontStates, module) {
  return getModuleMesh(module).ranges.every(
    ({ groupKey }) => getOpenFraction(frontStates, module, groupKey) === 0,
  );
}

function mergeAdjacentRanges(ranges) {
  const mergedRanges = [];
  for (const { isGlass, start, end } of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange?.end === start && lastRange.isGlass === isGlass) lastRange.end = end;
    else mergedRanges.push({ groupKey: null, isGlass, start, end });
  }
  return mergedRanges;
}

/** Returns the visible ranges. Those of a closed module all have the carcass's pose, so they merge. */
export function listDrawRanges(module, { isClosed, areDoorsVisible, areFixturesVisible }) {
  const ranges = getModuleMesh(module).ranges.filter(({ groupKey }) => {
    if (groupKey === FIXTURE_GROUP_KEY) return areFixturesVisible;
    return areDoorsVisible || findFront(module, groupKey)?.role !== 'door';
  });
  return isClosed ? mergeAdjacentRanges(ranges) : ranges;
}
