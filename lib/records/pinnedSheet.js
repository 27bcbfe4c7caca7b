import { z } from 'zod';
import { placementSchema } from './sheetLayout';

const pinnedPlacementSchema = z.object({
  // The number that the part had when it was pinned. It chooses among parts of one size.
  partNumber: z.int().positive(),
  ...placementSchema.omit({ partIndex: true }).shape,
});

/**
 * A sheet of a plan that is being cut, or was cut. It is complete in itself, so that no change to the
 * settings, the design or the stored layouts alters it.
 */
export const pinnedSheetSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  // The result of getMaterialKey.
  materialKey: z.string(),
  // The stocked offcut that it is, or null for a new sheet.
  offcutId: z.string().nullable(),
  // After trimming.
  lengthMm: z.int().positive(),
  widthMm: z.int().positive(),
  kerfMm: z.int().nonnegative(),
  trimMm: z.int().nonnegative(),
  // The rooms of its plan. It never stands in for a part of another room.
  roomIds: z.array(z.string()),
  placements: z.array(pinnedPlacementSchema).min(1),
  // The cut that the joiner is at, from 1; 0 before the first and after the last.
  cutNumber: z.int().nonnegative(),
  isFinished: z.boolean(),
  // When its job was marked as cut.
  cutAt: z.iso.datetime().nullable(),
});
