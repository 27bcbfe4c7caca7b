import { z } from 'zod';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../../constants/limits';
import { STROKE_PATH_PATTERN } from '../measuring/strokes';

const pointSchema = z.object({ x: z.int(), y: z.int() });
const lineSchema = z.object({ start: pointSchema, end: pointSchema });

/** The sketchJson column. lines is keyed by the number of each dimension. */
export const sketchSchema = z.object({
  page: z.object({ width: z.int().positive(), height: z.int().positive() }),
  strokes: z.array(z.string().regex(STROKE_PATH_PATTERN)),
  lines: z.record(z.string(), lineSchema),
});

export const dimensionSchema = z.object({
  id: z.string(),
  // Unique in its note. It names a dimension whose label is ''.
  number: z.int().positive(),
  label: z.string(),
  valueMm: z.int().min(MIN_LENGTH_MM).max(MAX_LENGTH_MM).nullable(),
  source: z.enum(['laser', 'manual']),
  capturedAt: z.iso.datetime().nullable(),
  // null in a note whose sketch is damaged.
  line: lineSchema.nullable(),
});

export const noteSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  // null for a note about the whole project, or whose room was deleted.
  roomId: z.string().nullable(),
  title: z.string(),
  photoPath: z.string().nullable(),
  page: sketchSchema.shape.page,
  // The results of parseStroke.
  strokes: z.array(z.looseObject({ path: z.string() })),
  dimensions: z.array(dimensionSchema),
  // sketchJson failed validation, and is never overwritten.
  isSketchDamaged: z.boolean(),
});
