import { z } from 'zod';
import { BOARD_FINISHES, DEFAULT_SHEET_SIZE } from '../../constants/materials';
import { partDecorSchema } from '../records/decor';

export const MAX_THICKNESS_MM = 100;
export const MAX_BAY_COUNT = 6;

const THICKNESS_RANGE = { minMm: 1, maxMm: MAX_THICKNESS_MM };
const FILLER_RANGE = { minMm: 0, maxMm: 600 };
const OPENING_RANGE = { minMm: 200, maxMm: 1500 };

/** The limits of each typed option, for the stored JSON and for the forms. */
export const LENGTH_RANGES = {
  carcassThicknessMm: THICKNESS_RANGE,
  frontThicknessMm: THICKNESS_RANGE,
  backThicknessMm: THICKNESS_RANGE,
  doorGapMm: { minMm: 0, maxMm: 10 },
  slideClearanceMm: { minMm: 0, maxMm: 30 },
  leftFillerMm: FILLER_RANGE,
  rightFillerMm: FILLER_RANGE,
  supportHeightMm: { minMm: 20, maxMm: 400 },
  adjoiningDepthMm: { minMm: 100, maxMm: 1000 },
  drawerSectionHeightMm: OPENING_RANGE,
  ovenWidthMm: OPENING_RANGE,
  ovenHeightMm: OPENING_RANGE,
  microwaveWidthMm: OPENING_RANGE,
  microwaveHeightMm: OPENING_RANGE,
  fridgeHeightMm: { minMm: 500, maxMm: 2600 },
  slatWidthMm: { minMm: 10, maxMm: 300 },
  slatGapMm: { minMm: 1, maxMm: 300 },
  railClearanceMm: { minMm: 0, maxMm: 100 },
};

/** The limits of each counted item in a wardrobe bay. */
export const BAY_ITEM_RANGES = {
  hangerCount: { min: 0, max: 2 },
  shelfCount: { min: 0, max: 10 },
  drawerCount: { min: 0, max: 6 },
  shoeShelfCount: { min: 0, max: 8 },
};

export const COUNT_RANGES = {
  shelfCount: BAY_ITEM_RANGES.shelfCount,
  drawerCount: { min: 1, max: 6 },
  trayCount: { min: 2, max: 3 },
};

export const OPTION_CHOICES = {
  backStyle: ['grooved', 'applied'],
  hingeSide: ['left', 'right'],
  blindSide: ['left', 'right'],
  handleStyle: ['bar', 'groove', 'none'],
  frontStyle: ['board', 'mirror', 'glass'],
  isSoftClose: [false, true],
  support: ['feet', 'plinth', 'none'],
  shelfStyle: ['plain', 'steelDishRack', 'boardDishRack'],
};

export const HINGE_COUNTS = [2, 3, 4, 5, 6, 7];

export const BAY_FRONTS = ['door', 'flap', 'drawer', 'open'];

export const VARIANTS_BY_KIND = {
  base: ['standard', 'sink', 'cooktop', 'blindCorner', 'low'],
  wall: ['hinged', 'flap', 'open', 'blindCorner'],
  tower: ['oven', 'pantry'],
  wardrobe: ['hinged', 'sliding', 'open'],
  panel: ['plain', 'slatted'],
  fridge: ['standard'],
  spiceRack: ['standard'],
  drawerBank: ['standard'],
};

/** The options that the modules of one room usually share. */
export const APPEARANCE_OPTIONS = [
  'carcassThicknessMm',
  'carcassFinish',
  'carcassDecor',
  'hasFrontBandOnCarcass',
  'frontThicknessMm',
  'frontFinish',
  'frontDecor',
  'handleStyle',
  'isSoftClose',
];

function defineLength(name) {
  return z.int().min(LENGTH_RANGES[name].minMm).max(LENGTH_RANGES[name].maxMm);
}

function defineCount({ min, max }) {
  return z.int().min(min).max(max);
}

function defineBays(baySchema) {
  return z.array(baySchema).min(1).max(MAX_BAY_COUNT);
}

const finishSchema = z.enum(BOARD_FINISHES).default('white');
const optionalDecorSchema = partDecorSchema.nullable().default(null);

const wardrobeBaySchema = z.object({
  hangerCount: defineCount(BAY_ITEM_RANGES.hangerCount).default(0),
  shelfCount: defineCount(BAY_ITEM_RANGES.shelfCount).default(0),
  drawerCount: defineCount(BAY_ITEM_RANGES.drawerCount).default(0),
  shoeShelfCount: defineCount(BAY_ITEM_RANGES.shoeShelfCount).default(0),
});

export const constructionDefaultsSchema = z.object({
  carcassThicknessMm: defineLength('carcassThicknessMm').default(15),
  frontThicknessMm: defineLength('frontThicknessMm').default(18),
  backThicknessMm: defineLength('backThicknessMm').default(6),
  backStyle: z.enum(OPTION_CHOICES.backStyle).default('grooved'),
  doorGapMm: defineLength('doorGapMm').default(3),
  slideClearanceMm: defineLength('slideClearanceMm').default(13),
  // Of the hinges and slides.
  isSoftClose: z.boolean().default(false),
});

// Every module stores every option; a kind ignores those that do not apply to it.
export const constructionOptionsSchema = constructionDefaultsSchema.extend({
  // null in a damaged module.
  variant: z.enum(Object.values(VARIANTS_BY_KIND).flat()).nullable(),
  // The usable sheet size that splitAtSheetSize last set. A larger board is split.
  maxPieceLengthMm: z.int().positive().default(DEFAULT_SHEET_SIZE.sheetWidthMm),
  maxPieceWidthMm: z.int().positive().default(DEFAULT_SHEET_SIZE.sheetHeightMm),

  carcassFinish: finishSchema,
  carcassDecor: optionalDecorSchema,
  frontFinish: finishSchema,
  frontDecor: optionalDecorSchema,
  // Of the doors: board, mirror on board, or glass in an aluminium frame.
  frontStyle: z.enum(OPTION_CHOICES.frontStyle).default('board'),
  hasFrontBandOnCarcass: z.boolean().default(false),

  // A null doorCount, shelfCount or bays follows the module's size.
  doorCount: defineCount({ min: 1, max: MAX_BAY_COUNT }).nullable().default(null),
  shelfCount: defineCount(COUNT_RANGES.shelfCount).nullable().default(null),
  bays: defineBays(wardrobeBaySchema).nullable().default(null),
  bayFronts: defineBays(z.enum(BAY_FRONTS)).default(['door', 'drawer', 'door']),
  drawerCount: defineCount(COUNT_RANGES.drawerCount).default(4),
  trayCount: defineCount(COUNT_RANGES.trayCount).default(3),
  hasTopDrawer: z.boolean().default(false),
  hingeSide: z.enum(OPTION_CHOICES.hingeSide).default('left'),
  handleStyle: z.enum(OPTION_CHOICES.handleStyle).default('bar'),
  shelfStyle: z.enum(OPTION_CHOICES.shelfStyle).default('plain'),

  support: z.enum(OPTION_CHOICES.support).default('none'),
  supportHeightMm: defineLength('supportHeightMm').default(150),
  leftFillerMm: defineLength('leftFillerMm').default(0),
  rightFillerMm: defineLength('rightFillerMm').default(0),

  blindSide: z.enum(OPTION_CHOICES.blindSide).default('left'),
  adjoiningDepthMm: defineLength('adjoiningDepthMm').default(550),

  // Appliance sizes are those of the openings. A null width is the whole inner width, and a null
  // microwaveHeightMm leaves that opening out.
  drawerSectionHeightMm: defineLength('drawerSectionHeightMm').default(720),
  ovenWidthMm: defineLength('ovenWidthMm').nullable().default(null),
  ovenHeightMm: defineLength('ovenHeightMm').default(600),
  microwaveWidthMm: defineLength('microwaveWidthMm').nullable().default(null),
  microwaveHeightMm: defineLength('microwaveHeightMm').nullable().default(400),
  fridgeHeightMm: defineLength('fridgeHeightMm').default(1900),

  hasBattens: z.boolean().default(true),
  slatWidthMm: defineLength('slatWidthMm').default(30),
  slatGapMm: defineLength('slatGapMm').default(15),
});
