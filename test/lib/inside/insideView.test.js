import { MODULE_PRESETS } from '../../../lib/furniture/presets';
import {
  addDragLimits,
  buildInsideMarks,
  buildInsideView,
  findLeafAt,
  getDragStep,
  listInsideHandles,
} from '../../../lib/inside/insideView';
import { buildPreset, editLabelledPart } from '../furniture/support/inspectParts';

const cabinetPresets = MODULE_PRESETS.filter(({ rootZone }) => rootZone);

test.each([false, true])('draws every cabinet preset with showsFronts %s', (showsFronts) => {
  const shapes = cabinetPresets.flatMap(
    ({ key }) => buildInsideView(buildPreset(key), { showsFronts }).shapes,
  );

  expect(
    shapes.filter(
      ({ path, x, y, width, height }) => !path && !Number.isFinite(x + y + width + height),
    ),
  ).toEqual([]);
});

describe('the hanging space of bay 1 of a wardrobe', () => {
  const wardrobe = editLabelledPart(buildPreset('wardrobe'), 'bay2.shelf1', { yMm: 2100 });
  const view = buildInsideView(wardrobe, { showsFronts: false });
  const selected = findLeafAt(view, { x: 400, y: -1500 });
  const handles = listInsideHandles(view, selected);
  const topHandle = addDragLimits(
    view,
    handles.find(({ side }) => side === 'top'),
  );

  test('shows the bay widths, and the heights of its own shelves from the floor', () => {
    const { widths, heights } = buildInsideMarks(view, selected, 50);

    expect(widths.labels.map(({ text }) => text)).toEqual(['878', '877']);
    expect(heights.labels.map(({ text }) => text)).toEqual(['2500', '2070', '655', '100']);
  });

  test('has a handle on each side but that of the carcass', () => {
    expect(handles.map(({ side }) => side)).toEqual(['right', 'top', 'bottom']);
  });

  test.each([
    ['follows the finger', 100, 1870],
    ['snaps to the shelf of bay 2', -115, 2100],
    ['stops 80 mm under the top', -900, 2290],
  ])('has an upper shelf that %s', (_, travelMm, expectedMm) => {
    expect(getDragStep(view, topHandle, { x: 0, y: travelMm }, 20).positionMm).toBe(expectedMm);
  });
});

test('a shelf behind a drawn door has no handle', () => {
  const view = buildInsideView(buildPreset('base'), { showsFronts: true });

  expect(listInsideHandles(view, findLeafAt(view, { x: 0, y: 0 }))).toEqual([]);
});
