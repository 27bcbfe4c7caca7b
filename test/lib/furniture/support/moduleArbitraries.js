import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { BOARD_FINISHES } from '../../../../constants/materials';
import { canBuild, getThicknessField } from '../../../../lib/furniture/builders/buildBody';
import { rebuildModule } from '../../../../lib/furniture/buildModuleParts';
import { createModule } from '../../../../lib/furniture/createModule';
import { getBoardKey } from '../../../../lib/furniture/partKeys';
import { MODULE_PRESETS } from '../../../../lib/furniture/presets';
import { OPTION_CHOICES } from '../../../../lib/furniture/schemas';
import { getQuickCounts, setQuickCounts } from '../../../../lib/furniture/zones/quickCounts';
import {
  createInterior,
  createSplit,
  createZone,
  removeFronts,
} from '../../../../lib/furniture/zones/zoneTree';
import { APPLIANCE_TYPES, DIVIDER_STYLES, SHELF_STYLES } from '../../../../lib/records/zone';

const createRange = (min, max) => fc.integer({ min, max });
const createOptionalRange = (min, max) => fc.option(createRange(min, max), { freq: 2 });

const createChoice = (choices) => fc.constantFrom(...choices);

const OPTION_ARBITRARIES = {
  ...mapValues(
    pick(OPTION_CHOICES, ['backStyle', 'handleStyle', 'frontGrain', 'support']),
    createChoice,
  ),
  carcassThicknessMm: fc.constantFrom(15, 18, 25),
  frontThicknessMm: fc.constantFrom(18, 15, 25),
  backThicknessMm: fc.constantFrom(6, 3, 15),
  carcassFinish: fc.constantFrom(...BOARD_FINISHES),
  frontFinish: fc.constantFrom(...BOARD_FINISHES),
  doorGapMm: createRange(0, 10),
  slideClearanceMm: createRange(0, 30),
  hasBattens: fc.boolean(),
  leftFillerMm: createRange(0, 80),
  rightFillerMm: createRange(0, 80),
  supportHeightMm: createRange(20, 200),
  adjoiningDepthMm: createRange(100, 700),
  slatWidthMm: createRange(25, 120),
  slatGapMm: createRange(1, 40),
};

const thicknessEditsArbitrary = fc.array(
  fc.record({ partIndex: createRange(0, 500), thicknessMm: createRange(3, 40) }),
  { maxLength: 8 },
);

/** Returns module built, with those of thicknessEdits that fit, or null if it does not fit itself. */
function buildUnlessRefused(module, thicknessEdits) {
  if (!canBuild(module)) return null;
  const built = rebuildModule(module);
  const partOverrides = Object.fromEntries(
    thicknessEdits.map(({ partIndex, thicknessMm }) => [
      getBoardKey(built.parts[partIndex % built.parts.length].key),
      { thicknessMm },
    ]),
  );
  delete partOverrides[module.constructionOptions.body];
  return canBuild({ ...built, partOverrides }) ? rebuildModule(built, { partOverrides }) : built;
}

function buildPresetUnlessRefused({ preset, counts, thicknessEdits, boardMm, ...properties }) {
  const thicknessField = getThicknessField(preset.options);
  const module = createModule(preset.kind, {
    ...properties,
    ...(thicknessField && { [thicknessField]: boardMm }),
    id: randomUUID(),
    presetKey: preset.key,
  });
  const offeredCounts = pickBy(counts, (_, name) => name in getQuickCounts(module));
  return buildUnlessRefused(setQuickCounts(module, offeredCounts), thicknessEdits);
}

/** Returns an arbitrary of built presets of kind, over sizes, options, counts and thickness edits. */
export function createModuleArbitrary(kind, presetKeys) {
  const presets = MODULE_PRESETS.filter(
    (preset) => preset.kind === kind && (presetKeys?.includes(preset.key) ?? true),
  );
  const counts = {
    bayCount: createRange(1, 6),
    doorCount: createRange(1, 6),
    doorsPerBay: createRange(1, 2),
    drawerCount: createRange(1, 4),
    shelfCount: createRange(0, 4),
    trayCount: createRange(2, 3),
  };
  return fc
    .record({
      preset: createChoice(presets),
      widthMm: fc.oneof(createRange(100, 1200), createRange(100, 5000)),
      heightMm: createRange(100, 3000),
      depthMm: createRange(80, 900),
      boardMm: createRange(6, 36),
      leftCover: fc.boolean(),
      rightCover: fc.boolean(),
      constructionOptions: fc.record(OPTION_ARBITRARIES),
      counts: fc.record(counts, { requiredKeys: [] }),
      thicknessEdits: thicknessEditsArbitrary,
    })
    .map(buildPresetUnlessRefused)
    .filter(Boolean);
}

function defineNode(type, fields = {}) {
  return fc.record({ type: createChoice([type].flat()), ...fields });
}

const doorsArbitrary = defineNode('doors', {
  count: createOptionalRange(1, 2),
  hingeSide: createChoice(['left', 'right']),
  grooveEdge: createChoice(['top', 'bottom', null]),
});
const frontArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant(null) },
  { weight: 3, arbitrary: doorsArbitrary },
  defineNode('flap', { hingeEdge: createChoice(['top', 'bottom']) }),
  defineNode('sliding', { count: createOptionalRange(2, 3) }),
  defineNode('fixed'),
);
const drawersArbitrary = defineNode('drawers', {
  heightsMm: fc
    .array(createOptionalRange(130, 250), { maxLength: 2 })
    .map((heightsMm) => [...heightsMm, null]),
  isInset: fc.boolean(),
});
const contentsArbitrary = fc.oneof(
  fc.constant(null),
  { weight: 3, arbitrary: drawersArbitrary },
  defineNode('shelves', { count: createOptionalRange(0, 3), style: createChoice(SHELF_STYLES) }),
  defineNode('hanger', { count: fc.constant(1) }),
  defineNode('rack', { count: createRange(2, 3) }),
  defineNode('kneeSpace'),
  defineNode(APPLIANCE_TYPES, { widthMm: createOptionalRange(200, 400) }),
);

function createZoneArbitrary(depth) {
  const shared = { sizeMm: createOptionalRange(300, 800), front: frontArbitrary };
  const leaf = fc.record({ ...shared, contents: contentsArbitrary }).map(createZone);
  if (depth === 0) return leaf;
  const parent = fc
    .record({
      ...shared,
      axis: createChoice(['x', 'y']),
      distribution: createChoice(['openings', 'fronts']),
      styles: fc.array(createChoice(DIVIDER_STYLES), { minLength: 2, maxLength: 2 }),
      children: fc.array(createZoneArbitrary(depth - 1), { minLength: 2, maxLength: 3 }),
    })
    .map(({ sizeMm, front, axis, children: [first, second, ...others], ...fields }) => {
      const children = [first, { ...second, sizeMm: null }, ...others];
      const split = createSplit(axis, front ? children.map(removeFronts) : children, fields);
      return createZone({ sizeMm, front, split });
    });
  return fc.oneof(leaf, { weight: depth * depth, arbitrary: parent });
}

/** An arbitrary of cabinets with random zone trees. It gives null for one that is refused. */
export const zonedCabinetArbitrary = fc
  .record({
    widthMm: createRange(1400, 3600),
    heightMm: createRange(1800, 2900),
    depthMm: createRange(420, 700),
    rootZone: createZoneArbitrary(2),
    constructionOptions: fc.record({
      ...OPTION_ARBITRARIES,
      topStyle: createChoice(OPTION_CHOICES.topStyle),
      hasBottom: createChoice([true, true, false]),
      hasBack: createChoice([true, true, false]),
      hasBackPerBay: fc.boolean(),
      hasHangingRail: fc.boolean(),
      ventilationGapMm: createChoice([0, 0, 50]),
      fixtureType: createChoice([null, null, 'sink', 'cooktop']),
      blindSide: createChoice([null, null, null, null, 'left', 'right']),
    }),
    thicknessEdits: fc.array(
      fc.record({ partIndex: createRange(0, 500), thicknessMm: createChoice([15, 18, 25]) }),
      { maxLength: 4 },
    ),
  })
  .map(({ rootZone, thicknessEdits, ...properties }) => {
    const interior = createInterior({ ...rootZone, sizeMm: null });
    return buildUnlessRefused(
      createModule('wardrobe', { ...properties, interior }),
      thicknessEdits,
    );
  });
