import { z } from 'zod';
import { MODULE_PRESETS } from '../furniture/presetCatalogue';
import { constructionOptionsSchema } from '../furniture/schemas';
import { partSchema } from './part';
import { interiorSchema } from './zone';

export const MODULE_KINDS = [
  ['base', 'wall', 'tower', 'wardrobe', 'panel', 'fridge', 'spiceRack', 'drawerBank'],
  ['desk', 'board'],
].flat();

/** The joiner's edits, by part key. The override of a custom part holds all its fields. */
export const partOverridesSchema = z.record(
  z.string(),
  partSchema
    .pick({
      name: true,
      widthMm: true,
      heightMm: true,
      thicknessMm: true,
      plane: true,
      xMm: true,
      yMm: true,
      zMm: true,
      finish: true,
      decor: true,
      hasMirror: true,
      isDoubled: true,
      hingeCount: true,
      grainLocked: true,
      bandEdges: true,
    })
    .extend({ isRemoved: z.boolean() })
    .partial(),
);

/** Modules are immutable: an edit returns a new one, which shares whatever it left unchanged. */
export const moduleSchema = z.object({
  id: z.string(),
  // Unique in the project. It names the module on screen and on paper.
  number: z.int().positive(),
  kind: z.enum(MODULE_KINDS),
  // The palette entry that it came from, which gives its traits and its default name.
  presetKey: z.enum(MODULE_PRESETS.map(({ key }) => key)),
  // The joiner's own name for it.
  name: z.string().nullable(),
  // The origin, which is the back bottom left corner of the carcass, in room coordinates.
  xMm: z.int(),
  yMm: z.int(),
  zMm: z.int(),
  // About +y at the origin. The back faces the back, left, front or right wall, in this order.
  rotationDeg: z.literal([0, 90, 180, 270]),
  // The carcass alone, without fronts, covers or feet.
  widthMm: z.int().positive(),
  heightMm: z.int().positive(),
  depthMm: z.int().positive(),
  leftCover: z.boolean(),
  rightCover: z.boolean(),
  // Raises a spice rack's rails in drawings only. null counts as 0.
  railClearanceMm: z.int().nonnegative().nullable(),
  constructionOptions: constructionOptionsSchema,
  // null for a panel or a single board.
  interior: interiorSchema.nullable(),
  partOverrides: partOverridesSchema,
  // The stored result of buildModuleParts.
  parts: z.array(partSchema),
  // Set if a JSON column failed validation: the stored texts, which are written back unchanged.
  // See lib/furniture/damage.js.
  unreadableJson: z
    .object({
      moduleColumns: z.record(z.string(), z.string()),
      columnsByPartKey: z.record(z.string(), z.record(z.string(), z.string().nullable())),
    })
    .optional(),
});

/** A module that the joiner saved to the palette, without its place in a room or its parts. */
export const moduleTemplateSchema = z.object({
  id: z.string(),
  name: z.string(),
  module: moduleSchema.omit({
    id: true,
    number: true,
    name: true,
    xMm: true,
    zMm: true,
    rotationDeg: true,
    parts: true,
    unreadableJson: true,
  }),
});
