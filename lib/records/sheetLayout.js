import { z } from 'zod';

// Sizes are as placed. xMm runs along the length of the sheet.
export const placementSchema = z.object({
  // An index into the parts of the job.
  partIndex: z.int().nonnegative(),
  xMm: z.int(),
  yMm: z.int(),
  lengthMm: z.int(),
  widthMm: z.int(),
});

/** A result of layoutSheets. It is stored with its project, under a hash of its job. */
export const sheetLayoutSchema = z.object({
  sheets: z.array(z.object({ placements: z.array(placementSchema) })),
  // The stocked offcuts that hold parts. offcutIndex is an index into the offcuts of the job.
  offcutLayouts: z.array(
    z.object({ offcutIndex: z.int().nonnegative(), placements: z.array(placementSchema) }),
  ),
  oversizePartIndexes: z.array(z.int().nonnegative()),
});
