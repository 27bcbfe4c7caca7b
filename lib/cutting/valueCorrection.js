import meanBy from 'lodash/meanBy';
import { listPatternPieces } from './patterns';

// Values are integers, which are faster. At this scale rounding loses no precision.
const SHEET_VALUE = 5e8;
const CORRECTION_RATE = 0.15;
const NOISE_RANGE = 0.01;

/**
 * Returns a value proportional to areaMm2 to the power 17/16, which makes a large part worth more
 * than small ones of the same total area. Math.sqrt rounds alike on every engine; Math.pow need not.
 */
export function getInitialValue({ areaMm2 }, sheetAreaMm2) {
  const sheetShare = areaMm2 / sheetAreaMm2;
  const sizeFactor = Math.sqrt(Math.sqrt(Math.sqrt(Math.sqrt(sheetShare))));
  return Math.ceil(SHEET_VALUE * sheetShare * sizeFactor);
}

function adjustValue(type, rate) {
  type.value = Math.ceil(type.value * (1 + rate));
}

/** Task that raises the values of types on sheets with above-average waste, and lowers the rest. */
export function* correctValues({ types, sheetAreaMm2 }, patterns, random) {
  const meanFreeAreaMm2 = meanBy(patterns, 'freeAreaMm2');
  for (const pattern of patterns) {
    const excessWasteShare = (pattern.freeAreaMm2 - meanFreeAreaMm2) / sheetAreaMm2;
    for (const { type } of listPatternPieces(pattern)) {
      adjustValue(type, (CORRECTION_RATE * excessWasteShare) / type.copyCount);
    }
    yield 0;
  }
  for (const type of types) adjustValue(type, NOISE_RANGE * (random.nextFraction() - 0.5));
}
