import { z } from 'zod';
import { BOARD_FINISHES } from '../../constants/materials';
import { centsSchema } from './payment';

/** The bands that have a price: 0.45, 1 and 2 mm thick, and any band for a board over 19 mm. */
export const BAND_TYPES = ['thin', 'medium', 'thick', 'wide'];

/** Cents per metre. */
export const bandPricesSchema = z.partialRecord(z.enum(BAND_TYPES), centsSchema);

/** What a module or a part carries of its decor. Only the id is stored with them. */
export const partDecorSchema = z.object({
  id: z.string(),
  finish: z.enum(BOARD_FINISHES),
  // null for a swatch that came with the app, which is named by materials.swatches.<id>.
  name: z.string().nullable(),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
});

export const decorSchema = partDecorSchema.extend({
  // Cents per sheet, by thickness in mm. Without an entry, the price of the finish applies.
  sheetPrices: z.record(z.string(), centsSchema),
  bandPrices: bandPricesSchema,
  // No longer offered. A decor is never deleted, because parts and templates keep its id.
  isArchived: z.boolean(),
});
