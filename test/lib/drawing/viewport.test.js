import {
  clampViewport,
  convertToContentPoint,
  convertToScreenRect,
  fitViewport,
  isOnScreen,
  zoomViewport,
} from '../../../lib/drawing/viewport';

const BOUNDS = { minX: 0, minY: -1000, maxX: 3000, maxY: 0 };
const SIZE = { width: 320, height: 300 };

test('fits the content in the middle of the view, inside the padding', () => {
  expect(convertToScreenRect(fitViewport(BOUNDS, SIZE, 10), BOUNDS)).toEqual({
    minX: 10,
    maxX: 310,
    minY: 100,
    maxY: 200,
  });
});

test('has a positive scale in a view without a size', () => {
  expect(fitViewport(BOUNDS, { width: 0, height: 0 }, 10).scale).toBeGreaterThan(0);
});

test('zooms around the point between the fingers', () => {
  const viewport = { scale: 0.25, offsetX: 10, offsetY: 200 };
  const focus = { x: 90, y: 150 };

  expect(convertToContentPoint(zoomViewport(viewport, 2, focus), focus)).toEqual(
    convertToContentPoint(viewport, focus),
  );
});

test('keeps part of the content on screen after any pan', () => {
  const viewport = clampViewport({ scale: 0.1, offsetX: 5000, offsetY: -5000 }, BOUNDS, SIZE);

  expect(isOnScreen(convertToScreenRect(viewport, BOUNDS), SIZE)).toBe(true);
});
