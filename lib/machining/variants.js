// The parts of one row are cut alike. Those that are also machined alike are one variant:
// { label, index, part, operations }. label is the row's number, with a letter if it has several.
import groupBy from 'lodash/groupBy';
import { memoizeWeakly } from '../../utils/memoize';
import { mapUnits, setRowUnits } from '../cutList/partTable';
import { deriveMachining } from './operations';

// I and O would be read as digits, and D, E, L and R as a hand in one of the app's languages.
const LETTERS = 'ABCFGHJKMNPQSTUVWXYZ';

/** deriveMachining, cached for as long as the module exists. */
export const getMachining = memoizeWeakly(deriveMachining);

/** Returns the entry of LETTERS at index. AA follows Z. */
export function formatLetters(index) {
  const prefix =
    index < LETTERS.length ? '' : formatLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

/** Returns whether part serves on either hand when turned about, as a drawer's side does. */
function isReversible({ plane, bandEdges }, operations) {
  return (
    plane !== 'horizontal' &&
    bandEdges.left === bandEdges.right &&
    operations.length === 1 &&
    operations[0].type === 'groove' &&
    operations[0].edge === 'bottom'
  );
}

function getVariantKey(part, operations) {
  if (operations.length === 0) return '';
  if (isReversible(part, operations)) return JSON.stringify({ ...operations[0], face: null });
  return JSON.stringify([part.plane, operations]);
}

function compareUnits(a, b) {
  return (
    a.module.number - b.module.number ||
    a.part.xMm - b.part.xMm ||
    a.part.yMm - b.part.yMm ||
    a.part.zMm - b.part.zMm
  );
}

/** Returns partTable with a variant in each unit. Letters follow the modules, from left to right. */
export function addVariants(partTable) {
  return mapUnits(partTable, (row) => {
    const variantsByKey = new Map();
    const sortedUnits = [...row.units].sort(compareUnits);
    const units = sortedUnits.map(({ module, part }) => {
      // A mirror that is glued on a door does not share its holes.
      const operations =
        row.part.mounting === 'glued' ? [] : (getMachining(module).get(part) ?? []);
      const key = getVariantKey(part, operations);
      if (!variantsByKey.has(key)) {
        variantsByKey.set(key, { index: variantsByKey.size, part, operations });
      }
      return { module, part, variant: variantsByKey.get(key) };
    });
    for (const variant of variantsByKey.values()) {
      variant.label = `${row.number}${variantsByKey.size > 1 ? formatLetters(variant.index) : ''}`;
    }
    return units;
  });
}

/** Returns a row for each variant of row, with that variant and only its units. */
export function splitByVariant(row) {
  return Object.values(groupBy(row.units, ({ variant }) => variant.index)).map((units) => ({
    ...setRowUnits(row, units),
    variant: units[0].variant,
  }));
}

export function isMachined(row) {
  return row.units.some(({ variant }) => variant.operations.length > 0);
}
