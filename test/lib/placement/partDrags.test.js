import {
  createPartResizeDrag,
  createShelfDrag,
  findDrawnPart,
} from '../../../lib/placement/partDrags';
import { buildTestDesign, SQUARE_ROOM } from '../../support/buildDesigns';

const design = buildTestDesign(SQUARE_ROOM, [{ wall: 'left' }]);
const shelf = design.modules[0].parts.find(({ role }) => role === 'shelf');
const selection = { moduleId: 'm1', partKey: shelf.key };

function getDraggedShelf(drag, offset) {
  return findDrawnPart(drag.applyStep(drag.getStep(offset, 0)).modules[0], shelf.key);
}

test('raises a shelf by the travel of the finger', () => {
  expect(getDraggedShelf(createShelfDrag(design, selection), { y: 101 }).yMm).toBe(shelf.yMm + 101);
});

test('stops a shelf on the bottom of its carcass', () => {
  expect(getDraggedShelf(createShelfDrag(design, selection), { y: -2000 }).yMm).toBe(15);
});

test('shortens a part along the axis of its turned module', () => {
  const drag = createPartResizeDrag(design, selection, 'z');

  expect(getDraggedShelf(drag, { x: -100 }).heightMm).toBe(shelf.heightMm - 100);
});
