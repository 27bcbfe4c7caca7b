import { z } from 'zod';

// null until it is measured. The room is then open in that direction.
const sizeSchema = z.int().positive().nullable().default(null);

/** A project has at least one room. */
export const roomSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  sortIndex: z.int().default(0),
  // Along the back wall.
  widthMm: sizeSchema,
  depthMm: sizeSchema,
  heightMm: sizeSchema,
});

export const ROOM_SIZE_FIELDS = ['widthMm', 'depthMm', 'heightMm'];
