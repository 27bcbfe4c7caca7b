import { z } from 'zod';
import { BOARD_FINISHES } from '../../constants/materials';
import { partDecorSchema } from './decor';

/** A piece of board in the workshop's stock. */
export const offcutSchema = z.object({
  id: z.string(),
  thicknessMm: z.int().positive(),
  finish: z.enum(BOARD_FINISHES),
  decor: partDecorSchema.nullable(),
  // Along the grain.
  lengthMm: z.int().positive(),
  widthMm: z.int().positive(),
  // The one project whose cut plan may use it.
  projectId: z.string().nullable().default(null),
  // The pinned sheet that left it over, so that undoing that cut can take it back.
  sourceSheetId: z.string().nullable().default(null),
  // It was cut, and is out of stock. The record stays, so that this can be undone.
  isUsed: z.boolean().default(false),
});
