import { countHardware } from '../../../lib/cutList/countHardware';
import { buildPartTable } from '../../../lib/cutList/partTable';
import { buildModuleWithParts, buildTestDecor } from '../../support/cutListFixtures';

const FOOT = { role: 'foot', finish: 'metal', hardwareItems: [{ type: 'foot', qty: 1 }] };

function buildTableOfParts(partFields) {
  return buildPartTable([buildModuleWithParts(partFields)]);
}

test('merges equal shelves across modules and keeps apart one with an extra banded edge', () => {
  const { materials } = buildPartTable([
    buildModuleWithParts([{ bandedEdges: ['top'] }], { number: 1 }),
    buildModuleWithParts([{ bandedEdges: ['top', 'left'] }], { number: 2 }),
    buildModuleWithParts([{ bandedEdges: ['top'] }], { number: 3 }),
  ]);

  expect(materials[0].rows).toMatchObject([
    { qty: 2, modules: [{ number: 1 }, { number: 3 }] },
    { qty: 1, modules: [{ number: 2 }] },
  ]);
});

test.each([
  { role: 'bottom' },
  { name: 'Niche' },
  { widthMm: 501 },
  { heightMm: 301 },
  { grainLocked: true },
  { grooveEdge: 'top' },
])('gives a part that differs by %j its own row', (difference) => {
  expect(buildTableOfParts([{}, difference]).materials[0].rows).toHaveLength(2);
});

test('gives each decor its own material', () => {
  const { materials } = buildTableOfParts([
    { finish: 'woodgrain', decor: buildTestDecor('Nogueira') },
    { finish: 'woodgrain', decor: buildTestDecor('Freijó') },
  ]);

  expect(materials.map(({ decor }) => decor.name)).toEqual(['Freijó', 'Nogueira']);
});

test('numbers rows through the materials and then the metal parts', () => {
  const table = buildTableOfParts([FOOT, { finish: 'woodgrain' }, { thicknessMm: 6 }, {}]);

  expect(table).toMatchObject({
    materials: [
      { finish: 'white', thicknessMm: 15, rows: [{ number: 1 }] },
      { finish: 'white', thicknessMm: 6, rows: [{ number: 2 }] },
      { finish: 'woodgrain', thicknessMm: 15, rows: [{ number: 3 }] },
    ],
    metalRows: [{ number: 4 }],
  });
});

test('lists metal parts without making a material of them', () => {
  expect(buildTableOfParts([FOOT, FOOT])).toMatchObject({ materials: [], metalRows: [{ qty: 2 }] });
});

test('counts hardware by type and length', () => {
  const module = buildModuleWithParts([
    { hardwareItems: [{ type: 'slide', lengthMm: 500, qty: 1 }] },
    { hardwareItems: [{ type: 'slide', lengthMm: 300, qty: 1 }] },
    { hardwareItems: [{ type: 'slide', lengthMm: 500, qty: 1 }] },
    { hardwareItems: [{ type: 'hinge', qty: 2 }] },
  ]);

  expect(countHardware([module])).toEqual([
    { type: 'hinge', qty: 2 },
    { type: 'slide', lengthMm: 300, qty: 1 },
    { type: 'slide', lengthMm: 500, qty: 2 },
  ]);
});

test('does not merge grain-locked parts whose grain runs along different sizes', () => {
  const module = buildModuleWithParts([
    { grainLocked: true, grainAxis: 'width' },
    { grainLocked: true, grainAxis: 'height' },
  ]);

  expect(buildPartTable([module]).materials[0].rows).toHaveLength(2);
});
