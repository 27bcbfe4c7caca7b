import { buildWorkshopCutList } from '../../../lib/cutList/cutPlan';
import { buildCortecloudJson } from '../../../lib/cutList/exports/cortecloudJson';
import { CUTTING_SETTINGS, t } from '../../support/cutListFixtures';
import { buildPreset } from '../furniture/support/inspectParts';

const BAND = 'White 22x0.45';

function exportParts(module, name) {
  const cutList = buildWorkshopCutList([module], CUTTING_SETTINGS);
  const { parts } = JSON.parse(buildCortecloudJson(cutList, { t, projectName: 'Kitchen' }));
  return parts.filter((part) => part.function.startsWith(`${name} (`));
}

test('writes both sides as one part, banded on C1 and grooved along C2', () => {
  expect(exportParts(buildPreset('base'), 'Side')).toEqual([
    {
      quantity: 2,
      c: 720,
      l: 550,
      function: 'Side (2) groove 6.7x8 at 15 from C2',
      complement: 'Kitchen: 1 Base cabinet',
      c1: BAND,
      c2: null,
      l1: null,
      l2: null,
      material: 'White 15',
      machining: {
        x: 720,
        y: 550,
        z: 15,
        startSide: 0,
        horizontalDrills: [],
        verticalDrills: [],
        furrowMachining: { face: 'i', depth: 8, width: 6.7, distance: 15 },
        furrowMachiningPair: null,
      },
    },
  ]);
});

test('measures the cups of a door from corners 2 and 3', () => {
  const cup = { face: 'i', bolthole: false, x: 100, y: 21.5, depth: 12, diameter: 35 };

  const [{ machining }] = exportParts(buildPreset('base'), 'Door');

  expect(machining.verticalDrills).toEqual([
    { ...cup, corner: 2 },
    { ...cup, corner: 3 },
  ]);
});

// Seen from inside the cabinet, a left side has its groove on the right (C2), so its top is L2.
test('bands the top ends of a left and a right side at opposite ends', () => {
  const bandEdges = { top: true, right: true, bottom: false, left: false };
  const base = buildPreset('base', {
    partOverrides: { leftSide: { bandEdges }, rightSide: { bandEdges } },
  });

  expect(exportParts(base, 'Side')).toMatchObject([
    { function: expect.stringContaining('(2A)'), l1: null, l2: BAND },
    { function: expect.stringContaining('(2B)'), l1: BAND, l2: null },
  ]);
});

test('only names a groove that a locked grain keeps off C2', () => {
  const base = buildPreset('base');
  const parts = base.parts.map((part) =>
    part.role === 'bottom' ? { ...part, grainLocked: true, grainAxis: 'height' } : part,
  );

  const [bottom] = exportParts({ ...base, parts }, 'Bottom');

  expect(bottom.function).toMatch(/groove 6\.7x8 at 15 from L1$/);
  expect(bottom).not.toHaveProperty('machining');
});
