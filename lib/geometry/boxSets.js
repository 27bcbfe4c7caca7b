import { AXES, isOverlapping } from './boxes';

function subtractBox(box, hole) {
  if (!isOverlapping(box, hole)) return [box];
  const pieces = [];
  const rest = { ...box };
  for (const { min, max } of Object.values(AXES)) {
    if (rest[min] < hole[min]) pieces.push({ ...rest, [max]: hole[min] });
    if (rest[max] > hole[max]) pieces.push({ ...rest, [min]: hole[max] });
    rest[min] = Math.max(rest[min], hole[min]);
    rest[max] = Math.min(rest[max], hole[max]);
  }
  return pieces;
}

/** Returns disjoint boxes that make up the part of box that none of holes covers. */
export function subtractBoxes(box, holes) {
  return holes.reduce((pieces, hole) => pieces.flatMap((piece) => subtractBox(piece, hole)), [box]);
}

/**
 * Sorts entries, which each have a box or a rect as box, into columns of columnWidthMm along x.
 * Returns listNearEntries({ minX, maxX }), which gives those in the columns that the range meets.
 */
export function indexByColumn(entries, columnWidthMm) {
  const getIndex = (x) => Math.floor(x / columnWidthMm);
  const entriesByColumn = new Map();
  for (const entry of entries) {
    for (let index = getIndex(entry.box.minX); index <= getIndex(entry.box.maxX); index += 1) {
      if (!entriesByColumn.has(index)) entriesByColumn.set(index, []);
      entriesByColumn.get(index).push(entry);
    }
  }

  return function listNearEntries({ minX, maxX }) {
    let nearEntries = entriesByColumn.get(getIndex(minX)) ?? [];
    for (let index = getIndex(minX) + 1; index <= getIndex(maxX); index += 1) {
      const column = entriesByColumn.get(index) ?? [];
      nearEntries = nearEntries.concat(column.filter(({ box }) => getIndex(box.minX) === index));
    }
    return nearEntries;
  };
}
