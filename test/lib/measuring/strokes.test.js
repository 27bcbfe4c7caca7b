import { createStroke, listTouchedStrokes } from '../../../lib/measuring/strokes';

const CORNER = createStroke([
  { x: -500, y: 0 },
  { x: 500, y: 0 },
  { x: 500, y: 800 },
]);

test('writes a stroke as an SVG path of integers', () => {
  expect(CORNER.path).toBe('M-500 0L500 0 500 800');
});

test('writes a single point as a dot', () => {
  expect(createStroke([{ x: 3, y: -4 }]).path).toBe('M3 -4L3 -4');
});

test('finds a stroke that the eraser crosses between two touch events', () => {
  const swipe = { start: { x: 0, y: -900 }, end: { x: 0, y: 700 } };

  expect(listTouchedStrokes([CORNER], swipe, 100)).toEqual([CORNER]);
});

test('keeps a stroke when the eraser is only inside its bounds', () => {
  const point = { x: 0, y: 400 };

  expect(listTouchedStrokes([CORNER], { start: point, end: point }, 100)).toEqual([]);
});
