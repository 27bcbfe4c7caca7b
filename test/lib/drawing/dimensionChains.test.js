import * as fc from 'fast-check';
import { buildHeightMarks, buildWidthChain } from '../../../lib/drawing/dimensionChains';
import { expandRect } from '../../../lib/drawing/shapes';

const LAYOUT = { x: 0, y: 0, fontSizeMm: 140 };

function listTexts({ labels }) {
  return labels.map(({ text }) => text);
}

test('labels the width between each two positions, in any order', () => {
  expect(listTexts(buildWidthChain([700, 0, 200, 1900, 700], LAYOUT))).toEqual([
    '200',
    '500',
    '1200',
  ]);
});

test('centres a label that has space on its segment', () => {
  expect(buildWidthChain([0, 1000, 3000], LAYOUT).labels.map(({ x }) => x)).toEqual([500, 2000]);
});

test('keeps the label of a filler that is narrower than its text', () => {
  expect(listTexts(buildWidthChain([0, 50, 250, 850], LAYOUT))).toEqual(['50', '200', '600']);
});

test('keeps the marks of two heights that are 20 mm apart', () => {
  expect(listTexts(buildHeightMarks([870, 890, 2620], LAYOUT))).toEqual(['2620', '890', '870']);
});

test.each([buildWidthChain, buildHeightMarks])('no two labels of %p overlap', (buildMarks) => {
  const positionsArbitrary = fc.array(fc.nat(3000), { minLength: 3, maxLength: 40 });
  const isCovering = (a, b) =>
    a !== b && a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
  let labelCount = 0;

  fc.assert(
    fc.property(positionsArbitrary, fc.integer({ min: 10, max: 300 }), (positions, fontSizeMm) => {
      const { labels } = buildMarks(positions, { ...LAYOUT, fontSizeMm });
      const rects = labels.map(({ rect }) => expandRect(rect, -0.001));
      labelCount += rects.length;

      expect(rects.filter((rect) => rects.some((other) => isCovering(rect, other)))).toEqual([]);
    }),
  );

  expect(labelCount).toBeGreaterThan(300);
});
