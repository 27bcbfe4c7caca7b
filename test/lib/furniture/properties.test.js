import { sample } from 'fast-check';
import uniqBy from 'lodash/uniqBy';
import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { isFrontPart } from '../../../lib/furniture/drawnParts';
import { getPartName, getPartTitle } from '../../../lib/furniture/labels';
import { findMinimumMm, SIZE_FIELDS } from '../../../lib/furniture/minimumSize';
import { MODULE_KINDS } from '../../../lib/records/module';
import { createI18n } from '../../../locales';
import { matchMinimum } from './support/inspectParts';
import {
  listBlockedPullOuts,
  listIntersections,
  listInvalidParts,
  listSizeMismatches,
  listUncoveredZones,
} from './support/listDefects';
import { createModuleArbitrary, zonedCabinetArbitrary } from './support/moduleArbitraries';

const SAMPLE_COUNT = 50;
const MINIMUM_SIZE_SAMPLE_COUNT = 10;

describe.each(MODULE_KINDS)('any %s', (kind) => {
  // Generating a module costs more than checking it, so the properties share seeded samples.
  const modules = sample(createModuleArbitrary(kind), SAMPLE_COUNT);
  const smallestModules = modules.slice(0, MINIMUM_SIZE_SAMPLE_COUNT).flatMap((module) =>
    SIZE_FIELDS.map((field) => ({
      field,
      module: rebuildModule(module, { [field]: findMinimumMm(module, field) }),
    })),
  );

  test('has parts of whole positive millimetres', () => {
    modules.forEach((module) => expect(listInvalidParts(module)).toEqual([]));
  });

  test('has no intersecting parts, grooves aside', () => {
    modules.forEach((module) => expect(listIntersections(module)).toEqual([]));
  });

  test('has valid, separate parts at its minimum size', () => {
    smallestModules.forEach(({ module }) =>
      expect([...listInvalidParts(module), ...listIntersections(module)]).toEqual([]),
    );
  });

  test('is refused 1 mm under its minimum size, with the minimum named', () => {
    smallestModules.forEach(({ module, field }) =>
      expect(() => rebuildModule(module, { [field]: module[field] - 1 })).toThrow(
        matchMinimum(field, module[field]),
      ),
    );
  });

  test('has a distinct translated title and name for each part', () => {
    const { t } = createI18n('pt-BR');
    modules.forEach(({ parts }) => {
      const labels = parts.map((part) => `${getPartTitle(t, part)} ${getPartName(t, part)}`);
      expect(new Set(labels.filter((label) => !label.includes('furniture.'))).size).toBe(
        parts.length,
      );
    });
  });

  test('has no back, panel or cover that exceeds a sheet', () => {
    modules.forEach(({ parts }) => {
      const oversizeParts = parts.filter(({ role, widthMm, heightMm, grainLocked, grainAxis }) => {
        const allowsGrain = (axis) => !grainLocked || grainAxis === axis;
        const fitsUpright = allowsGrain('height') && widthMm <= 1840 && heightMm <= 2750;
        const fitsRotated = allowsGrain('width') && widthMm <= 2750 && heightMm <= 1840;
        return ['back', 'cover', 'slat'].includes(role) && !fitsUpright && !fitsRotated;
      });
      expect(oversizeParts).toEqual([]);
    });
  });

  test('has its closed fronts outside the carcass, drawers behind doors aside', () => {
    modules.forEach(({ parts, depthMm }) => {
      const fronts = parts.filter((part) =>
        kind === 'wardrobe' ? part.role === 'door' : isFrontPart(part),
      );
      expect(fronts.filter((front) => front.zMm < depthMm)).toEqual([]);
    });
  });
});

describe('a cabinet with any tree of zones', () => {
  const modules = sample(zonedCabinetArbitrary, { numRuns: 700, unbiased: true }).filter(Boolean);

  test.each([
    ['divider', 60],
    ['fixedShelf', 50],
    ['door', 80],
    ['flapDoor', 15],
    ['slidingDoor', 15],
    ['drawerFront', 100],
    ['spacer', 30],
    ['upright', 15],
  ])('has a %s in at least %i of the samples that can be built', (type, minCount) => {
    const matches = modules.filter(({ parts }) => parts.some((part) => part.type === type));

    expect(matches.length).toBeGreaterThanOrEqual(minCount);
  });

  test.each([
    ['has parts of whole positive millimetres', listInvalidParts],
    ['has no intersecting parts, grooves aside', listIntersections],
    ['has fronts that cover their zones', listUncoveredZones],
    ['has drawers that can open', listBlockedPullOuts],
    ["has sizes that sum to the module's", listSizeMismatches],
  ])('%s', (_, listDefects) => {
    expect(modules.flatMap(listDefects)).toEqual([]);
  });

  test.each(['key', 'label'])('has a distinct %s for each part', (field) => {
    modules.forEach(({ parts }) => expect(uniqBy(parts, field)).toHaveLength(parts.length));
  });
});

test.each(['wardrobe', 'slidingWardrobe'])('the drawers of any %s can open', (presetKey) => {
  const modules = sample(createModuleArbitrary('wardrobe', [presetKey]), 20);

  expect(modules.flatMap(listBlockedPullOuts)).toEqual([]);
});
