import { listBandedEdges } from '../../../lib/cutList/partOrientation';
import { buildSheetDiagram, findPartAt, listSheets } from '../../../lib/cutList/sheetDiagram';
import { buildSheetDrawing, getCutLines } from '../../../lib/cutList/sheetDrawing';
import { containsRect } from '../../../lib/drawing/shapes';
import { buildPlanOfParts } from '../../support/cutListFixtures';

const RAIL = { widthMm: 470, heightMm: 40, grainLocked: true };
const LONG_PANEL = { widthMm: 2750, heightMm: 920 };

async function buildFirstDiagram(partFields) {
  return buildSheetDiagram(listSheets(await buildPlanOfParts(partFields))[0]);
}

async function buildFirstDrawing(partFields, options) {
  const diagram = await buildFirstDiagram(partFields);
  return buildSheetDrawing(diagram, {
    pointsPerMm: 0.1,
    fontSizePt: 12,
    offcutTitle: 'Offcut',
    ...options,
  });
}

function listLabelTexts({ labels }) {
  return labels.map(({ lines }) => lines.map(({ text }) => text).join(' '));
}

describe('a 400 × 2000 part that fits only when rotated, banded on one long edge', () => {
  const part = { widthMm: 400, heightMm: 2000, bandedEdges: ['left'] };

  test('keeps the band on a long edge', async () => {
    const [placedPart] = (await buildFirstDiagram([part])).parts;

    expect(placedPart).toMatchObject({ lengthMm: 2000, widthMm: 400 });
    expect(listBandedEdges(placedPart.bandEdges)).toEqual(['top']);
  });

  test('takes 2000 mm of banding', async () => {
    expect((await buildPlanOfParts([part])).bandingMm).toBe(2000);
  });
});

test('orients the bands of a square part by its grain', async () => {
  const { parts } = await buildFirstDiagram([
    { widthMm: 500, heightMm: 500, grainLocked: true, grainAxis: 'height', bandedEdges: ['left'] },
  ]);

  expect(listBandedEdges(parts[0].bandEdges)).toEqual(['top']);
});

test('gives the share of the sheet that its parts cover', async () => {
  expect((await buildFirstDiagram([LONG_PANEL])).usedPercent).toBe(50);
});

test('names a part at the cut that releases it', async () => {
  const { cuts } = await buildFirstDiagram([RAIL]);

  expect(cuts).toMatchObject([{ finishedParts: [] }, { finishedParts: [{ row: { number: 1 } }] }]);
});

test('draws the blade fenceMm from the fence', async () => {
  const { cuts } = await buildFirstDiagram([LONG_PANEL]);

  expect(getCutLines(cuts[0])).toEqual({
    fenceLine: { x1: 0, y1: 0, x2: 2750, y2: 0 },
    bladeLine: { x1: 0, y1: 920, x2: 2750, y2: 920 },
  });
});

test('finds a narrow part from a point within the tolerance', async () => {
  const diagram = await buildFirstDiagram([RAIL]);

  expect(findPartAt(diagram, { x: 200, y: 100 }, 60)).toBe(diagram.parts[0]);
});

test('finds no part from a point beyond the tolerance', async () => {
  expect(findPartAt(await buildFirstDiagram([RAIL]), { x: 200, y: 101 }, 60)).toBeNull();
});

test('labels parts and offcuts with their sizes', async () => {
  const drawing = await buildFirstDrawing([LONG_PANEL]);

  expect(listLabelTexts(drawing)).toEqual(['1 2750 × 920', 'Offcut 2750 × 917']);
});

test('moves a part that is too narrow for its size to the legend', async () => {
  expect((await buildFirstDrawing([RAIL])).legendParts).toMatchObject([{ row: { number: 1 } }]);
});

test('numbers a 470 × 40 rail in a callout of the full font size, inside the sheet', async () => {
  const { callouts } = await buildFirstDrawing([RAIL]);
  const [{ text, rect }] = callouts.labels;

  expect(text).toBe('1');
  expect((rect.maxY - rect.minY) * 0.1).toBeGreaterThan(12);
  expect(containsRect({ minX: 0, minY: 0, maxX: 2750, maxY: 1840 }, rect)).toBe(true);
});

test('keeps the single digit of a narrow part upright', async () => {
  const { labels } = await buildFirstDrawing([{ widthMm: 1800, heightMm: 130, grainLocked: true }]);

  expect(labels[0]).toMatchObject({ lines: [{ text: '1' }], rotationDeg: 0 });
});

test('labels a narrow part in full when zoomed in', async () => {
  const drawing = await buildFirstDrawing([RAIL], { pointsPerMm: 0.5 });

  expect(listLabelTexts(drawing)).toContain('1 · 470 × 40');
});

test('centres a label in the visible region of its part', async () => {
  const visibleArea = { minX: 2000, minY: 0, maxX: 2600, maxY: 400 };

  const { labels } = await buildFirstDrawing([LONG_PANEL], { pointsPerMm: 0.5, visibleArea });

  expect(labels).toMatchObject([{ x: 2300, y: 200 }]);
});

test('draws the grain of a locked part along the sheet', async () => {
  expect((await buildFirstDrawing([RAIL])).grainPath).toBe('M0 20h470');
});
