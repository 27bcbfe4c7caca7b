import { assert, integer, property, record } from 'fast-check';
import { fitViewport } from '../../../lib/drawing/viewport';
import { addStroke } from '../../../lib/measuring/notes';
import { convertToPagePoint, getNoteBounds, getPhotoPage } from '../../../lib/measuring/page';
import { createStroke } from '../../../lib/measuring/strokes';
import { buildTestNote } from '../../support/seedNote';

test('gives a portrait photo a portrait page', () => {
  expect(getPhotoPage({ width: 1536, height: 2048 })).toEqual({ width: 3000, height: 4000 });
});

test('includes a line beyond the page in the bounds', () => {
  const line = { start: { x: 0, y: 0 }, end: { x: 0, y: -2500 } };

  expect(getNoteBounds(buildTestNote({ dimensions: [{ line }] })).minY).toBe(-2500);
});

test('keeps the fitted viewport when a stroke is drawn anywhere in it', () => {
  const size = { width: 390, height: 497 };
  const note = buildTestNote();
  const viewport = fitViewport(getNoteBounds(note), size, 0);
  const screenPoints = record({
    x: integer({ min: 0, max: 390 }),
    y: integer({ min: 0, max: 497 }),
  });

  assert(
    property(screenPoints, (point) => {
      const sketchedNote = addStroke(note, createStroke([convertToPagePoint(viewport, point)]));
      expect(fitViewport(getNoteBounds(sketchedNote), size, 0)).toEqual(viewport);
    }),
  );
});
