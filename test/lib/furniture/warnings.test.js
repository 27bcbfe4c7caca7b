import { addCustomPart, editPart } from '../../../lib/furniture/partEdits';
import { MODULE_PRESETS } from '../../../lib/furniture/presets';
import { listModuleWarnings } from '../../../lib/furniture/warnings';
import { createI18n } from '../../../locales';
import { buildTestModule } from '../../support/seedRecords';
import { buildWithOptions } from './support/inspectParts';

const { t } = createI18n('en');
const base = buildTestModule('base');

function listMessages(module) {
  const warnings = listModuleWarnings(module, { standardThicknesses: [15, 18] });
  return warnings.map(({ messageKey, messageValues }) => t(messageKey, messageValues));
}

test.each(MODULE_PRESETS)('the preset $key raises no warning', ({ kind, variant }) => {
  expect(listMessages(buildWithOptions(kind, { variant }))).toEqual([]);
});

test('a 6 mm back raises no warning, even with another field edited', () => {
  expect(listMessages(editPart(base, 'back', { finish: 'woodgrain' }))).toEqual([]);
});

test('an edited non-standard thickness names the part', () => {
  expect(listMessages(editPart(base, 'leftSide', { thicknessMm: 16 }))).toEqual([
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
  expect(listMessages(editPart(base, 'foot1', { thicknessMm: 35 }))).toEqual([]);
});

test('an edit that makes parts collide names both', () => {
  expect(listMessages(editPart(base, 'shelf1', { widthMm: 580 }))).toEqual([
    'Parts collide: Shelf and Side.',
  ]);
});

test.each([
  [603, []],
  [604, ['A door is 601 mm wide. Over 600 mm it strains its hinges.']],
])('a single door on a base of %i mm gives %j', (widthMm, expectedMessages) => {
  expect(listMessages(buildWithOptions('base', { doorCount: 1 }, { widthMm }))).toEqual(
    expectedMessages,
  );
});

test.each([
  ['wall', 'flap'],
  ['wardrobe', 'sliding'],
])('a %s may have %s doors wider than 600 mm', (kind, variant) => {
  expect(listMessages(buildWithOptions(kind, { variant }))).toEqual([]);
});

test('a sliding door under 500 mm raises a warning', () => {
  expect(
    listMessages(buildWithOptions('wardrobe', { variant: 'sliding' }, { widthMm: 900 })),
  ).toEqual([expect.stringContaining('A sliding door is 465 mm wide.')]);
});

test.each([
  [931, []],
  [932, ['A shelf spans 901 mm. Over 900 mm it may sag.']],
])('the shelf in a base of %i mm gives %j', (widthMm, expectedMessages) => {
  expect(listMessages(buildTestModule('base', { widthMm }))).toEqual(expectedMessages);
});

test("the span of a blind corner's shelf ends at the upright", () => {
  const corner = buildWithOptions('base', { variant: 'blindCorner' }, { widthMm: 1600 });

  expect(listMessages(corner)).toEqual(['A shelf spans 966 mm. Over 900 mm it may sag.']);
});

test.each([
  [590, null, []],
  [589, null, [expect.stringContaining('The oven opening is 559 mm wide')]],
  [589, 540, []],
])('a tower of %i mm with the oven width %j gives %j', (widthMm, ovenWidthMm, expectedMessages) => {
  expect(listMessages(buildWithOptions('tower', { ovenWidthMm }, { widthMm }))).toEqual(
    expectedMessages,
  );
});
