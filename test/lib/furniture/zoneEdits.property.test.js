import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import { MODULE_PRESETS } from '../../../lib/furniture/presetCatalogue';
import {
  canExtendFront,
  divideFront,
  extendFront,
  setContents,
  setFront,
} from '../../../lib/furniture/zones/fittingEdits';
import { findSiblingLevel, listLayouts } from '../../../lib/furniture/zones/layOutZones';
import {
  equalizeZones,
  findEqualizedLayout,
  mergeZone,
  resizeZone,
  splitZone,
} from '../../../lib/furniture/zones/zoneEdits';
import { attemptEdit } from '../../../lib/placement/finishEdit';
import { interiorSchema } from '../../../lib/records/zone';
import { buildPreset } from './support/inspectParts';
import { listBlockedPullOuts, listIntersections, listUncoveredZones } from './support/listDefects';

describe('any sequence of edits', () => {
  const pickItem = (items, number) => items[number % items.length];
  const CONTENTS_TYPES = [null, 'shelves', 'drawers', 'hanger', 'rack', 'oven', 'microwave'];
  const DISTRIBUTIONS = ['openings', 'fronts'];
  const AXES = ['x', 'y'];
  // Each returns the edited module, or nothing where the editor does not offer it.
  const EDITS = {
    split: (module, { zone }, number) => splitZone(module, zone.id, pickItem(AXES, number)),
    merge: (module, layout) => findEqualizedLayout(layout) && mergeZone(module, layout.zone.id),
    resize: (module, layout, number) =>
      findSiblingLevel(layout, pickItem(AXES, number)) &&
      resizeZone(module, layout.zone.id, pickItem(AXES, number), 100 + number),
    equalize: (module, layout, number) =>
      findEqualizedLayout(layout, pickItem(DISTRIBUTIONS, number)) &&
      equalizeZones(module, layout.zone.id, pickItem(DISTRIBUTIONS, number)),
    fill: (module, { zone }, number) =>
      setContents(module, zone.id, pickItem(CONTENTS_TYPES, number)),
    cover: (module, { zone }, number) =>
      setFront(module, zone.id, pickItem([null, 'doors', 'flap', 'sliding', 'fixed'], number)),
    extend: (module, _, number) => {
      const step = pickItem([-1, 1], number);
      const cover = listLayouts(module).find((layout) => canExtendFront(layout, step));
      return cover && extendFront(module, cover.zone.id, step);
    },
    divide: (module, { zone }) => zone.front && zone.split && divideFront(module, zone.id),
  };

  function applyUnlessRefused(module, [name, zoneNumber, number]) {
    return attemptEdit(() =>
      EDITS[name](module, pickItem(listLayouts(module), zoneNumber), number),
    );
  }

  const cabinetKeys = MODULE_PRESETS.filter(({ rootZone }) => rootZone).map(({ key }) => key);
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(99), fc.nat(700));
  const sessions = fc.sample(
    fc.tuple(
      fc.constantFrom(...cabinetKeys),
      fc.array(stepArbitrary, { minLength: 16, maxLength: 16 }),
    ),
    { numRuns: 70, unbiased: true },
  );
  const results = sessions.flatMap(([presetKey, steps]) => {
    let module = buildPreset(presetKey);
    return steps.flatMap((step) => {
      const edited = applyUnlessRefused(module, step);
      module = edited || module;
      return edited ? [{ name: step[0], module }] : [];
    });
  });
  const modules = results.map(({ module }) => module);

  test('applies each edit at least 10 times', () => {
    const countsByName = countBy(results, 'name');

    expect(Object.keys(EDITS).filter((name) => !(countsByName[name] >= 10))).toEqual([]);
  });

  test.each([
    ['leaves no intersecting parts', listIntersections],
    ['leaves fronts that cover their zones', listUncoveredZones],
    ['leaves drawers that can open', listBlockedPullOuts],
  ])('%s', (_, listDefects) => {
    expect(modules.flatMap(listDefects)).toEqual([]);
  });

  test('leaves an interior that can be stored', () => {
    modules.forEach(({ interior }) => expect(interiorSchema.parse(interior)).toEqual(interior));
  });
});
