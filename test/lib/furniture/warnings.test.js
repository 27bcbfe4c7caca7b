import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { addCustomPart } from '../../../lib/furniture/partEdits';
import { listFitProblems } from '../../../lib/furniture/partFit';
import { MODULE_PRESETS } from '../../../lib/furniture/presets';
import { listModuleWarnings } from '../../../lib/furniture/warnings';
import { createI18n } from '../../../locales';
import { buildTestModule } from '../../support/seedRecords';
import { buildPreset, buildWithZone, editLabelledPart } from './support/inspectParts';

const { t } = createI18n('en');
const base = buildTestModule('base');

function listMessages(module) {
  const warnings = listModuleWarnings(module, { standardThicknesses: [15, 18] });
  return warnings.map(({ messageKey, messageValues }) => t(messageKey, messageValues));
}

test.each(MODULE_PRESETS)('the preset $key raises no warning', ({ key }) => {
  expect(listMessages(buildPreset(key))).toEqual([]);
});

test('a 6 mm back raises no warning, even with another field edited', () => {
  expect(listMessages(editLabelledPart(base, 'back', { finish: 'woodgrain' }))).toEqual([]);
});

test('an edited non-standard thickness names the part', () => {
  expect(listMessages(editLabelledPart(base, 'leftSide', { thicknessMm: 16 }))).toEqual([
    'Side: 16 mm is not a standard thickness (15, 18).',
  ]);
});

test("a custom part's name stays text in its warning", () => {
  const edited = addCustomPart(base, {
    name: '$t(common.ok)',
    widthMm: 500,
    heightMm: 100,
    thicknessMm: 25,
  });

  expect(listMessages(edited)).toEqual([
    '$t(common.ok): 25 mm is not a standard thickness (15, 18).',
  ]);
});

test('a metal part has no standard thickness', () => {
  expect(listMessages(editLabelledPart(base, 'foot1', { thicknessMm: 35 }))).toEqual([]);
});

test('an edit that makes parts collide names both', () => {
  expect(listMessages(editLabelledPart(base, 'shelf1', { widthMm: 580 }))).toEqual([
    'Parts collide: Shelf and Side.',
  ]);
});

test.each([
  [603, []],
  [604, ['A door is 601 mm wide. Over 600 mm it strains its hinges.']],
])('a single door on a base of %i mm gives %j', (widthMm, expectedMessages) => {
  expect(
    listMessages(changeOptions(buildTestModule('base', { widthMm }), { doorCount: 1 })),
  ).toEqual(expectedMessages);
});

test('a typed bottom that a wider module leaves short names the gap', () => {
  const edited = editLabelledPart(buildTestModule('base', { widthMm: 500 }), 'bottom', {
    widthMm: 469,
  });

  expect(listMessages(edited)).toEqual([]);
  expect(listMessages(rebuildModule(edited, { widthMm: 800 }))).toEqual([
    'Parts no longer meet: Bottom stops 301 mm short of Side.',
  ]);
});

test.each([
  ['leftSide', { heightMm: 600 }, 'Side stops 105 mm short of Stretcher.'],
  ['back', { widthMm: 570 }, 'Back stops 7 mm short of Side.'],
  ['shelf1', { widthMm: 560 }, 'Shelf stops 10 mm short of Side.'],
  ['door1', { widthMm: 500 }, 'Door stops 84 mm short of Side.'],
  ['foot1', { heightMm: 140 }, 'Foot stops 10 mm short of the floor.'],
])('%s edited to %j no longer reaches', (label, changes, expectedText) => {
  expect(listMessages(editLabelledPart(base, label, changes))).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test.each([
  ['base', 'shelf1', { heightMm: 300 }],
  ['base', 'shelf1', { yMm: 200 }],
  ['drawerBank', 'drawer1.leftSide', { heightMm: 90 }],
  ['wardrobe', 'bay1.shelf1', { yMm: 2100 }],
])('in a %s, %s edited to %j still serves', (kind, label, changes) => {
  expect(listMessages(editLabelledPart(buildTestModule(kind), label, changes))).toEqual([]);
});

test.each([1910, 1700])('a shelf lowered to %i mm, onto or under its hanger, blocks it', (yMm) => {
  const wardrobe = editLabelledPart(buildTestModule('wardrobe'), 'bay1.shelf1', { yMm });

  expect(listMessages(wardrobe)).toEqual(['Clothes cannot hang: Shelf is too near the hanger.']);
});

test('a sliding door under 500 mm raises a warning', () => {
  expect(listMessages(buildPreset('slidingWardrobe', { widthMm: 900 }))).toEqual([
    expect.stringContaining('A sliding door is 465 mm wide.'),
  ]);
});

test.each([
  [931, []],
  [932, ['A shelf spans 901 mm. Over 900 mm it may sag.']],
])('the shelf in a base of %i mm gives %j', (widthMm, expectedMessages) => {
  expect(listMessages(buildTestModule('base', { widthMm }))).toEqual(expectedMessages);
});

test("the span of a blind corner's shelf ends at the upright", () => {
  const corner = buildPreset('cornerBase', { widthMm: 1600 });

  expect(listMessages(corner)).toEqual(['A shelf spans 966 mm. Over 900 mm it may sag.']);
});

test.each([
  [590, null, []],
  [589, null, [expect.stringContaining('The oven opening is 559 mm wide')]],
  [589, 540, []],
])('a tower of %i mm with the oven width %j gives %j', (widthMm, ovenWidthMm, expectedMessages) => {
  const zone = { contents: { type: 'oven', widthMm: ovenWidthMm } };

  expect(listMessages(buildWithZone('tower', zone, { widthMm }))).toEqual(expectedMessages);
});

test.each([
  [416, []],
  [415, ['furniture.warnings.drawerAtSiphon']],
])('a vanity %i mm wide has the warnings %j', (widthMm, expectedKeys) => {
  const warnings = listModuleWarnings(buildPreset('vanity', { widthMm }), {
    standardThicknesses: [],
  });

  expect(warnings.map(({ messageKey }) => messageKey)).toEqual(expectedKeys);
});

test('an added part is reported once a narrower module leaves it outside', () => {
  const size = { widthMm: 300, heightMm: 200, thicknessMm: 15 };
  const position = { plane: 'side', xMm: 685, yMm: 15, zMm: 50 };
  const wideBase = addCustomPart(buildTestModule('base', { widthMm: 800 }), {
    name: 'Tray divider',
    ...size,
    ...position,
  });

  expect(listFitProblems(wideBase)).toEqual([]);
  expect(listFitProblems(rebuildModule(wideBase, { widthMm: 500 }))).toMatchObject([
    { name: 'detached' },
  ]);
});
