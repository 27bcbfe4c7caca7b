import * as fc from 'fast-check';
import differenceBy from 'lodash/differenceBy';
import mapValues from 'lodash/mapValues';
import { buildPlanView, buildWallView, VIEW_MARGINS_EM } from '../../../lib/drawing/editorViews';
import {
  getLabelRect,
  isLabelVisible,
  LABEL_FONT_SIZE,
  layOutLabels,
} from '../../../lib/drawing/labels';
import { containsPoint, containsRect, getRectCenter } from '../../../lib/drawing/shapes';
import {
  clampViewport,
  convertToScreenRect,
  fitViewport,
  panViewport,
  zoomViewport,
} from '../../../lib/drawing/viewport';
import { buildTestDesign, OPEN_ROOM, SQUARE_ROOM } from '../../support/buildDesigns';

const SIZE = { width: 320, height: 250 };
const SCREEN_RECT = { minX: 0, minY: 0, maxX: SIZE.width, maxY: SIZE.height };
const RUN_KINDS = ['base', 'spiceRack', 'spiceRack', 'drawerBank', 'base', 'wall', 'wall', 'wall'];

const kitchen = buildTestDesign(
  { widthMm: 3400, depthMm: 3400, heightMm: 2600 },
  ['back', 'left', 'right'].flatMap((wall) => RUN_KINDS.map((kind) => ({ kind, wall }))),
);

const viewArbitrary = fc.constantFrom(
  buildPlanView(kitchen, 'back'),
  buildWallView(kitchen, 'left'),
);
const gestureArbitrary = fc.record({
  zoomPercent: fc.oneof(fc.integer({ min: 50, max: 200 }), fc.integer({ min: 200, max: 1400 })),
  deltaX: fc.integer({ min: -600, max: 600 }),
  deltaY: fc.integer({ min: -600, max: 600 }),
});

function getViewportAfter({ bounds }, { zoomPercent, deltaX, deltaY }) {
  const fitted = fitViewport(bounds, SIZE, 20);
  const zoomed = zoomViewport(fitted, (fitted.scale * zoomPercent) / 100, { x: 60, y: 60 });
  return clampViewport(panViewport(zoomed, deltaX, deltaY), bounds, SIZE);
}

/** Calls assertLayout({ view, viewport, labels }, nextGesture) for random pans and zooms. */
function checkLayouts(assertLayout) {
  fc.assert(
    fc.property(viewArbitrary, gestureArbitrary, gestureArbitrary, (view, gesture, nextGesture) => {
      const viewport = getViewportAfter(view, gesture);
      assertLayout(
        { view, viewport, labels: layOutLabels(view.labels, { viewport, size: SIZE }) },
        nextGesture,
      );
    }),
    { numRuns: 300 },
  );
}

test('every visible module of a 24-module kitchen keeps its label at any pan and zoom', () => {
  checkLayouts(({ view, viewport, labels }) => {
    const visibleLabels = view.labels.filter((label) => isLabelVisible(label, viewport, SIZE));

    expect(differenceBy(visibleLabels, labels, 'key')).toEqual([]);
  });
});

describe('a wall of 60 base modules', () => {
  const view = buildWallView(buildTestDesign(OPEN_ROOM, Array(60).fill({ kind: 'base' })), 'back');
  const fittedViewport = fitViewport(view.bounds, SIZE, 20);

  test('shows one row of labels when it is fitted', () => {
    const labels = layOutLabels(view.labels, { viewport: fittedViewport, size: SIZE });

    expect(new Set(labels.map(({ shift }) => shift.y))).toEqual(new Set([0]));
  });

  test('leaves out the labels that are far off screen', () => {
    const viewport = { scale: 0.2, offsetX: 0, offsetY: SIZE.height };

    const labels = layOutLabels(view.labels, { viewport, size: SIZE });

    expect(labels.map(({ key }) => key)).toEqual(['m1', 'm2', 'm3', 'm4']);
  });
});

test('visible labels never cover each other', () => {
  checkLayouts(({ viewport, labels }) => {
    const rects = labels
      .filter((label) => isLabelVisible(label, viewport, SIZE))
      .map((label) => getLabelRect(label, viewport, SIZE));
    const isCovering = (a, b) =>
      a !== b && a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;

    expect(rects.filter((rect) => rects.some((other) => isCovering(rect, other)))).toEqual([]);
  });
});

test('labels are wholly on screen at rest and throughout the next gesture', () => {
  checkLayouts(({ view, viewport, labels }, nextGesture) => {
    const rects = [viewport, getViewportAfter(view, nextGesture)].flatMap((liveViewport) =>
      labels.map((label) => getLabelRect(label, liveViewport, SIZE)),
    );

    expect(rects.filter((rect) => !containsRect(SCREEN_RECT, rect))).toEqual([]);
  });
});

test('no label of a U kitchen stands on the floor between its runs', () => {
  const design = buildTestDesign(SQUARE_ROOM, [
    ...['cornerBase', 'sinkBase', 'cornerBase', 'cornerWall', 'wall', 'cornerWall'].map(
      (presetKey) => ({ presetKey, widthMm: 1000 }),
    ),
    ...['left', 'right'].flatMap((wall) =>
      ['base', 'base', 'base', 'wall', 'wall'].map((kind) => ({ kind, wall })),
    ),
  ]);
  const view = buildPlanView(design, 'back');
  const viewport = fitViewport(
    view.bounds,
    SIZE,
    mapValues(VIEW_MARGINS_EM.plan, (marginEm) => marginEm * LABEL_FONT_SIZE),
  );
  const floorRect = convertToScreenRect(viewport, { minX: 568, maxX: 2432, minY: 568, maxY: 3000 });

  const labels = layOutLabels(view.labels, { viewport, size: SIZE });

  const centers = labels.map((label) => getRectCenter(getLabelRect(label, viewport, SIZE)));
  expect(centers.filter((center) => !containsPoint(floorRect, center))).toHaveLength(16);
});
