import attempt from 'lodash/attempt';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { changeOptions, listChangedModules } from '../../../lib/furniture/changeOptions';
import { createI18n } from '../../../locales';
import { getErrorMessage } from '../../../utils/UserError';
import { buildTestModule } from '../../support/seedRecords';
import { buildPreset, findPart, listRoleParts } from './support/inspectParts';

test('a new rail clearance keeps the stored parts', () => {
  const rack = buildTestModule('spiceRack');

  expect(changeOptions(rack, { railClearanceMm: 0 }).parts).toBe(rack.parts);
});

describe('listChangedModules', () => {
  const modules = ['base', 'wall', 'tower', 'wall'].map((kind) => buildTestModule(kind));
  const values = { ...modules[0].constructionOptions, frontFinish: 'woodgrain', shelfCount: 3 };

  test.each([
    ['module', ['base']],
    ['lower', ['base', 'tower']],
    ['all', ['base', 'wall', 'tower', 'wall']],
  ])('with the scope %s changes %j', (scope, expectedKinds) => {
    const changedModules = listChangedModules({ module: modules[0], modules, values, scope });

    expect(changedModules.map((module) => module.kind)).toEqual(expectedKinds);
  });

  test('names the module that is too small for the shared materials', () => {
    const narrowBank = buildTestModule('drawerBank', { number: 7, widthMm: 150 });
    const error = attempt(listChangedModules, {
      module: modules[0],
      modules: [narrowBank],
      values: { carcassThicknessMm: 25 },
      scope: 'all',
    });

    expect(getErrorMessage(createI18n('en').t, error)).toBe(
      'Module 7: With these options the minimum width is 176 mm.',
    );
  });

  test('gives the other modules the materials but not the layout', () => {
    const [, wall] = listChangedModules({ module: modules[0], modules, values, scope: 'all' });

    expect(wall.constructionOptions).toEqual({
      ...modules[1].constructionOptions,
      frontFinish: 'woodgrain',
    });
  });
});

test('a top drawer that is added and removed again leaves the same parts', () => {
  const base = buildTestModule('base');
  const restored = changeOptions(changeOptions(base, { drawerCount: 1 }), { drawerCount: 0 });

  expect(restored.parts).toEqual(base.parts);
});

test("a wardrobe's drawers stay 180 mm apart when there are more of them", () => {
  const wardrobe = changeOptions(buildTestModule('wardrobe'), { drawerCount: 5 });

  expect(findPart(wardrobe, 'bay2.fixedShelf1').yMm).toBe(15 + 5 * 180);
});

test('a chosen door count no longer follows the width', () => {
  const base = changeOptions(buildTestModule('base', { widthMm: 1200 }), { doorCount: 3 });

  expect(listRoleParts(rebuildModule(base, { widthMm: 1700 }), 'door')).toHaveLength(3);
});

describe('another type', () => {
  test('turns a base into a sink base of the same size', () => {
    const sink = changeOptions(buildTestModule('base'), { presetKey: 'sinkBase' });

    expect(sink.parts.map(({ key, ...part }) => part)).toEqual(
      buildPreset('sinkBase', { widthMm: 600 }).parts.map(({ key, ...part }) => part),
    );
  });

  test('gives a wardrobe sliding doors and keeps what its bays hold', () => {
    const wardrobe = changeOptions(buildTestModule('wardrobe'), { bayCount: 3, drawerCount: 1 });
    const sliding = changeOptions(wardrobe, { presetKey: 'slidingWardrobe' });

    expect(listRoleParts(sliding, 'door')).toMatchObject(Array(3).fill({ type: 'slidingDoor' }));
    expect(listRoleParts(sliding, 'drawerFront')).toHaveLength(3);
  });
});

test.each([
  ['usual', ['height', 'width']],
  ['vertical', ['height', 'height']],
  ['horizontal', ['width', 'width']],
])('the front grain %s runs along the %j of a door and a drawer', (frontGrain, expectedAxes) => {
  const base = changeOptions(buildTestModule('base'), { drawerCount: 1, frontGrain });

  expect(['door1', 'drawer1.front'].map((label) => findPart(base, label).grainAxis)).toEqual(
    expectedAxes,
  );
});
