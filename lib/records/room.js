import { z } from 'zod';

// null until it is measured. The room is then open in that direction.
const sizeSchema = z.int().positive().nullable().default(null);
// The measured dimension that a size was taken from, which may since have been deleted, or null.
const dimensionIdSchema = z.string().nullable().default(null);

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
  widthDimensionId: dimensionIdSchema,
  depthDimensionId: dimensionIdSchema,
  heightDimensionId: dimensionIdSchema,
});

export const DIMENSION_ID_FIELDS = {
  widthMm: 'widthDimensionId',
  depthMm: 'depthDimensionId',
  heightMm: 'heightDimensionId',
};

export const ROOM_SIZE_FIELDS = Object.keys(DIMENSION_ID_FIELDS);

/**
 * Returns whether rooms is only the room that a project starts with. That room has the project's
 * name and follows its renaming, and screens do not present it as a room.
 */
export function isImplicitRoom(rooms, project) {
  return rooms.length === 1 && rooms[0].name === project.name;
}
