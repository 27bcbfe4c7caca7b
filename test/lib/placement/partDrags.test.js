import { isHeightAdjustable } from '../../../lib/furniture/partEdits';
import { MODULE_PRESETS } from '../../../lib/furniture/presets';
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

test('shortens a part along the axis of its rotated module', () => {
  const drag = createPartResizeDrag(design, selection, 'z');

  expect(getDraggedShelf(drag, { x: -100 }).heightMm).toBe(shelf.heightMm - 100);
});

test('narrows a right-hinged door from its left edge', () => {
  const doorDesign = buildTestDesign(SQUARE_ROOM, [{ widthMm: 800 }]);
  const door = doorDesign.modules[0].parts.find(({ motion }) => motion?.edge === 'right');
  const drag = createPartResizeDrag(doorDesign, { moduleId: 'm1', partKey: door.key }, 'x');

  const { modules } = drag.applyStep(drag.getStep({ x: 100 }));

  expect(findDrawnPart(modules[0], door.key)).toMatchObject({ xMm: door.xMm + 100, widthMm: 297 });
});

test('every shelf and hanger of every preset follows a small drag', () => {
  const travelsMm = MODULE_PRESETS.flatMap(({ key: presetKey }) => {
    const presetDesign = buildTestDesign(SQUARE_ROOM, [{ presetKey }]);
    return presetDesign.modules[0].parts.filter(isHeightAdjustable).map(({ key, yMm }) => {
      const drag = createShelfDrag(presetDesign, { moduleId: 'm1', partKey: key });
      return drag.getStep({ y: -7 }, 0).values.aboveFloorMm - presetDesign.modules[0].yMm - yMm;
    });
  });

  expect(new Set(travelsMm)).toEqual(new Set([-7]));
});
