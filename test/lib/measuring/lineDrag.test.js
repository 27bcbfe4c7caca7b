import { layoutDimensions } from '../../../lib/measuring/layoutDimensions';
import {
  finishLineDrag,
  listLineCorners,
  moveLineDrag,
  startLineDrag,
} from '../../../lib/measuring/lineDrag';

// At this scale, a conversion to the screen and back is inexact.
const VIEW = {
  viewport: { scale: 0.07, offsetX: 160.3, offsetY: 120.7 },
  size: { width: 320, height: 240 },
};
// From about (90, 51) to (230, 51) on screen, and from (230, 191) to (90, 191).
const ACTIVE_LINE = { start: { x: -1001, y: -997 }, end: { x: 999, y: -997 } };
const OTHER_LINE = { start: { x: 1003, y: 1001 }, end: { x: -1001, y: 1001 } };

function dragLine([fromX, fromY], [toX, toY], { hasHandles = false } = {}) {
  const layouts = layoutDimensions(
    [ACTIVE_LINE, OTHER_LINE].map((line) => ({ line, label: '' })),
    VIEW,
  );
  const context = {
    ...VIEW,
    hasHandles,
    activeLine: layouts[0].line,
    pageLine: ACTIVE_LINE,
    corners: listLineCorners(layouts, layouts[0]),
  };
  const drag = startLineDrag({ x: fromX, y: fromY }, context);
  return finishLineDrag(moveLineDrag(drag, { x: toX, y: toY }, context), context);
}

test('a new line snaps both ends to the ends of other lines', () => {
  expect(dragLine([240, 60], [222, 183])).toEqual({
    start: ACTIVE_LINE.end,
    end: OTHER_LINE.start,
  });
});

test('a nearly plumb line from a corner is exactly plumb', () => {
  expect(dragLine([240, 60], [233, 130]).end.x).toBe(ACTIVE_LINE.end.x);
});

test('a handle snaps to the end of another line', () => {
  expect(dragLine([230, 51], [222, 183], { hasHandles: true })).toEqual({
    start: ACTIVE_LINE.start,
    end: OTHER_LINE.start,
  });
});

test('a handle does not snap back to its own position', () => {
  expect(dragLine([230, 51], [240, 51], { hasHandles: true }).end).toEqual({ x: 1141, y: -997 });
});

test('a drag from the middle moves the whole active line', () => {
  expect(dragLine([160, 55], [170, 105])).toEqual({
    start: { x: -859, y: -282 },
    end: { x: 1141, y: -282 },
  });
});

test('a drag of under 16 points draws nothing', () => {
  expect(dragLine([160, 120], [170, 120])).toBeNull();
});
