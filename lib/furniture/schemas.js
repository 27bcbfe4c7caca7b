import { z } from 'zod';
import { BOARD_FINISHES, DEFAULT_SHEET_SIZE } from '../../constants/materials';
import { partDecorSchema } from '../records/decor';

export const MAX_THICKNESS_MM = 100;
/** Leaves the hinge cups of a blind corner's door free. A migrated corner stores 40. */
export const UPRIGHT_OVERLAP_MM = 15;

const THICKNESS_RANGE = { minMm: 1, maxMm: MAX_THICKNESS_MM };
const FILLER_RANGE = { minMm: 0, maxMm: 600 };

/** The limits of each typed option, for the stored JSON and for the forms. */
export const LENGTH_RANGES = {
  carcassThicknessMm: THICKNESS_RANGE,
  frontThicknessMm: THICKNESS_RANGE,
  backThicknessMm: THICKNESS_RANGE,
  doorGapMm: { minMm: 0, maxMm: 10 },
  slideClearanceMm: { minMm: 0, maxMm: 30 },
  grooveDepthMm: { minMm: 4, maxMm: 12 },
  grooveDistanceMm: { minMm: 5, maxMm: 50 },
  stretcherWidthMm: { minMm: 50, maxMm: 150 },
  cupDistanceMm: { minMm: 3, maxMm: 7 },
  leftFillerMm: FILLER_RANGE,
  rightFillerMm: FILLER_RANGE,
  supportHeightMm: { minMm: 20, maxMm: 400 },
  adjoiningDepthMm: { minMm: 100, maxMm: 1000 },
  ventilationGapMm: { minMm: 0, maxMm: 150 },
  slatWidthMm: { minMm: 10, maxMm: 300 },
  slatGapMm: { minMm: 1, maxMm: 300 },
  railClearanceMm: { minMm: 0, maxMm: 100 },
};

export const OPTION_CHOICES = {
  backStyle: ['grooved', 'applied'],
  topStyle: ['betweenSides', 'overSides', 'doubled', 'stretchers', 'stretchersOnEdge'],
  blindSide: ['left', 'right'],
  handleStyle: ['bar', 'groove', 'none'],
  frontStyle: ['board', 'mirror', 'glass'],
  isSoftClose: [false, true],
  support: ['feet', 'plinth', 'none'],
  frontGrain: ['usual', 'vertical', 'horizontal'],
};

export const HINGE_COUNTS = [2, 3, 4, 5, 6, 7];

/** The options that the modules of one room usually share. */
export const APPEARANCE_OPTIONS = [
  'carcassThicknessMm',
  'carcassFinish',
  'carcassDecor',
  'hasFrontBandOnCarcass',
  'frontThicknessMm',
  'frontFinish',
  'frontDecor',
  'frontGrain',
  'handleStyle',
  'isSoftClose',
];

function defineLength(name) {
  return z.int().min(LENGTH_RANGES[name].minMm).max(LENGTH_RANGES[name].maxMm);
}

const finishSchema = z.enum(BOARD_FINISHES).default('white');
const optionalDecorSchema = partDecorSchema.nullable().default(null);

export const constructionDefaultsSchema = z.object({
  carcassThicknessMm: defineLength('carcassThicknessMm').default(15),
  frontThicknessMm: defineLength('frontThicknessMm').default(18),
  backThicknessMm: defineLength('backThicknessMm').default(6),
  backStyle: z.enum(OPTION_CHOICES.backStyle).default('grooved'),
  doorGapMm: defineLength('doorGapMm').default(3),
  slideClearanceMm: defineLength('slideClearanceMm').default(13),
  // Of the grooves for backs and drawer bottoms.
  grooveDepthMm: defineLength('grooveDepthMm').default(8),
  // From the rear edge to the groove of the back.
  grooveDistanceMm: defineLength('grooveDistanceMm').default(15),
  stretcherWidthMm: defineLength('stretcherWidthMm').default(80),
  // From a door's edge to the rim of its hinge cups. It changes the machining only.
  cupDistanceMm: defineLength('cupDistanceMm').default(4),
  // Of the hinges and slides.
  isSoftClose: z.boolean().default(false),
});

// Every module stores every option; its body ignores those that do not apply to it.
export const constructionOptionsSchema = constructionDefaultsSchema.extend({
  body: z.enum(['cabinet', 'panel', 'board']).default('cabinet'),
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

  // 'usual' is vertical on doors and horizontal on drawers.
  frontGrain: z.enum(OPTION_CHOICES.frontGrain).default('usual'),
  handleStyle: z.enum(OPTION_CHOICES.handleStyle).default('bar'),

  topStyle: z.enum(OPTION_CHOICES.topStyle).default('betweenSides'),
  hasBottom: z.boolean().default(true),
  hasBack: z.boolean().default(true),
  hasBackPerBay: z.boolean().default(false),
  hasHangingRail: z.boolean().default(false),
  // Whether the upper and lower ends of the sides are banded.
  hasBandedEnds: z.boolean().default(false),
  // A flue between the sides, from the floor to the top: everything else stops this far from the wall.
  ventilationGapMm: defineLength('ventilationGapMm').default(0),
  // What the worktop holds above this module.
  fixtureType: z.enum(['sink', 'basin', 'cooktop']).nullable().default(null),

  support: z.enum(OPTION_CHOICES.support).default('none'),
  supportHeightMm: defineLength('supportHeightMm').default(150),
  leftFillerMm: defineLength('leftFillerMm').default(0),
  rightFillerMm: defineLength('rightFillerMm').default(0),

  blindSide: z.enum(OPTION_CHOICES.blindSide).nullable().default(null),
  adjoiningDepthMm: defineLength('adjoiningDepthMm').default(550),
  // How far the upright of a blind corner reaches past its panel, behind the door.
  uprightOverlapMm: z.int().min(0).max(80).default(UPRIGHT_OVERLAP_MM),

  hasBattens: z.boolean().default(true),
  hasSlats: z.boolean().default(false),
  slatWidthMm: defineLength('slatWidthMm').default(30),
  slatGapMm: defineLength('slatGapMm').default(15),

  boardPlane: z.enum(['horizontal', 'side']).default('horizontal'),
  hasBrackets: z.boolean().default(false),
});
