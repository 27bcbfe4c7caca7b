import { z } from 'zod';
import { STROKE_PATH_PATTERN } from './strokes';

const pointSchema = z.object({ x: z.int(), y: z.int() });

/** The sketchJson column. lines is keyed by the number of each dimension. */
export const sketchSchema = z.object({
  page: z.object({ width: z.int().positive(), height: z.int().positive() }),
  strokes: z.array(z.string().regex(STROKE_PATH_PATTERN)),
  lines: z.record(z.string(), z.object({ start: pointSchema, end: pointSchema })),
});
