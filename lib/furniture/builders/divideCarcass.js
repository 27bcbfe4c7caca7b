import range from 'lodash/range';
import sum from 'lodash/sum';
import { MIN_OPENING_MM } from './buildCarcass';
import { centerSpan, divideLength, getThicknessMm, requireSpace } from './drafts';

function getDividerKey(index) {
  return `divider${index + 1}`;
}

/** Returns carcass with a divider at each of spans, plus their jointsMm and the bays' openings. */
function addDividers(carcass, spans) {
  const { opening } = carcass;
  const bays = range(spans.length + 1).map((index) => ({
    ...opening,
    minX: spans[index - 1]?.maxX ?? opening.minX,
    maxX: spans[index]?.minX ?? opening.maxX,
  }));
  bays.forEach((bay) => requireSpace(bay.maxX - bay.minX, MIN_OPENING_MM));

  const jointsMm = spans.map(({ minX, maxX }) => Math.ceil((minX + maxX) / 2));
  const dividers = spans.map((span, index) => ({
    key: getDividerKey(index),
    role: 'divider',
    plane: 'side',
    box: { ...opening, ...span },
    bandedEdges: ['right'],
  }));
  const drafts = carcass.drafts.map((draft) =>
    draft.role === 'side' ? draft : { ...draft, jointsMm },
  );
  return { ...carcass, drafts: [...drafts, ...dividers], bays, jointsMm };
}

/** Divides carcass into bayCount bays whose widths differ by at most 1 mm. */
export function divideCarcassEvenly(module, carcass, bayCount) {
  const { minX, maxX } = carcass.opening;
  const thicknessesMm = range(bayCount - 1).map((index) =>
    getThicknessMm(module, getDividerKey(index)),
  );
  const bayWidthsMm = divideLength(maxX - minX - sum(thicknessesMm), bayCount);
  let xMm = minX;
  const spans = thicknessesMm.map((thicknessMm, index) => {
    xMm += bayWidthsMm[index] + thicknessMm;
    return { minX: xMm - thicknessMm, maxX: xMm };
  });
  return addDividers(carcass, spans);
}

/** Divides carcass with a divider centred on each x of centersMm. */
export function divideCarcassAt(module, carcass, centersMm) {
  const spans = centersMm.map((xMm, index) =>
    centerSpan({ minX: xMm, maxX: xMm }, getThicknessMm(module, getDividerKey(index))),
  );
  return addDividers(carcass, spans);
}
