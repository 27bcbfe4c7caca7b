import { listDrawRanges } from '../../../lib/scene/drawRanges';
import { getModuleMesh } from '../../../lib/scene/moduleMeshes';
import { buildTestModule } from '../../support/seedRecords';

const ALL_VISIBLE = { isClosed: true, areDoorsVisible: true, areFixturesVisible: true };

test('draws a closed module with one call', () => {
  const module = buildTestModule('drawerBank');

  expect(listDrawRanges(module, ALL_VISIBLE)).toEqual([
    { groupKey: null, isGlass: false, start: 0, end: getModuleMesh(module).ranges.at(-1).end },
  ]);
});

test('draws each group of an open module with its own call', () => {
  const ranges = listDrawRanges(buildTestModule('wall'), { ...ALL_VISIBLE, isClosed: false });

  expect(ranges.map(({ groupKey }) => groupKey)).toEqual(['door2', 'door1', null]);
});

test('draws every part but the doors when areDoorsVisible is false', () => {
  const module = buildTestModule('wardrobe');
  const expectedKeys = module.parts.filter(({ role }) => role !== 'door').map(({ key }) => key);

  const drawnKeys = listDrawRanges(module, { ...ALL_VISIBLE, areDoorsVisible: false }).flatMap(
    ({ start, end }) =>
      getModuleMesh(module)
        .ranges.filter((range) => range.start >= start && range.end <= end)
        .flatMap(({ targets }) => targets.map(({ part }) => part?.key ?? null)),
  );

  expect(new Set(drawnKeys)).toEqual(new Set(expectedKeys));
});
