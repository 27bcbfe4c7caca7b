import attempt from 'lodash/attempt';
import { changeOptions, listChangedModules } from '../../../lib/furniture/changeOptions';
import { createI18n } from '../../../locales';
import { getErrorMessage } from '../../../utils/UserError';
import { buildTestModule } from '../../support/seedRecords';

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
