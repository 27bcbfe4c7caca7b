import { z } from 'zod';

export const constructionDefaultsSchema = z.object({
  carcassThicknessMm: z.int().positive().default(15),
  frontThicknessMm: z.int().positive().default(18),
  backThicknessMm: z.int().positive().default(6),
  doorGapMm: z.int().nonnegative().default(3),
  slideClearanceMm: z.int().nonnegative().default(13),
});

export const constructionOptionsSchema = constructionDefaultsSchema.extend({
  // Display colours of the coloured finish, as #RRGGBB. They never affect parts.
  carcassShade: z.string().nullable().default(null),
  frontShade: z.string().nullable().default(null),
});

export const partOverridesSchema = z.record(
  z.string(),
  z.object({ thicknessMm: z.int().positive() }).partial(),
);

export const motionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hinge'), edge: z.enum(['left', 'right', 'top', 'bottom']) }),
  // travelMm is signed, along the module's axis.
  z.object({ type: z.literal('slide'), axis: z.enum(['x', 'z']), travelMm: z.int() }),
]);

export const HARDWARE_TYPES = [
  'hinge',
  'slide',
  'handle',
  'foot',
  'shelfPin',
  'flapStay',
  'rod',
  'rodSupport',
  'slidingKit',
  'slidingTrack',
  'straightener',
  'dishRack',
];

export const hardwareItemsSchema = z.array(
  z.object({ type: z.enum(HARDWARE_TYPES), lengthMm: z.int().optional(), qty: z.int().positive() }),
);
