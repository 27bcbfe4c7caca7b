import { array, assert, integer, property } from 'fast-check';
import { findTappedDimension, layoutDimensions } from '../../../lib/measuring/layoutDimensions';

const VIEW = { viewport: { scale: 1, offsetX: 0, offsetY: 0 }, size: { width: 320, height: 200 } };

function layoutLines(...lines) {
  const dimensions = lines.map(([x1, y1, x2, y2], index) => ({
    number: index + 1,
    label: '',
    valueMm: 10000,
    line: { start: { x: x1, y: y1 }, end: { x: x2, y: y2 } },
  }));
  return layoutDimensions(dimensions, VIEW);
}

test('keeps every label inside the view', () => {
  const line = array(integer({ min: -400, max: 700 }), { minLength: 4, maxLength: 4 });

  assert(
    property(array(line), (lines) =>
      layoutLines(...lines).every(
        ({ labelBox: { left, top, width, height } }) =>
          left >= 0 && top >= 0 && left + width <= 320 && top + height <= 200,
      ),
    ),
  );
});

test('centres a label on the visible part of its line', () => {
  const [{ labelBox }] = layoutLines([-2000, 100, 200, 100]);

  expect(labelBox.left + labelBox.width / 2).toBeCloseTo(100);
});

test('omits a line that is out of view', () => {
  expect(layoutLines([0, -50, 300, -50])).toEqual([]);
});

test('separates the labels of lines that cross at their centres', () => {
  const [first, second] = layoutLines([20, 100, 300, 100], [160, 10, 160, 190]);

  expect(second.labelBox.top + second.labelBox.height).toBeLessThanOrEqual(first.labelBox.top);
});

test('omits a name that would cover the value of another line', () => {
  const dimensions = [70, 95, 170].map((y) => ({
    label: 'Window',
    valueMm: 2600,
    line: { start: { x: 100, y }, end: { x: 210, y } },
  }));

  const layouts = layoutDimensions(dimensions, VIEW);

  expect(layouts.map(({ name }) => name)).toEqual(['', '', 'Window']);
});

test('puts the label of a short line above it', () => {
  const [{ labelBox }] = layoutLines([150, 100, 190, 100]);

  expect(labelBox.top + labelBox.height).toBeLessThan(100);
});

test('puts the label of a short vertical line at its right', () => {
  const [{ labelBox }] = layoutLines([150, 100, 150, 130]);

  expect(labelBox.left).toBeGreaterThan(150);
});

test.each([
  ['the nearer of two lines', { x: 30, y: 70 }, 2],
  ['the label beside a short line', { x: 240, y: 155 }, 3],
  ['nothing away from the lines', { x: 30, y: 150 }, undefined],
])('a tap finds %s', (_description, point, expectedNumber) => {
  const layouts = layoutLines([20, 50, 300, 50], [20, 80, 300, 80], [250, 180, 280, 180]);

  expect(findTappedDimension(layouts, point)?.number).toBe(expectedNumber);
});
