import { z } from 'zod';
import { OBSTACLE_TYPES } from '../rooms/obstacleTypes';

/** Something in a room that the workshop does not make. It is never cut or priced. */
export const obstacleSchema = z.object({
  id: z.string(),
  type: z.enum(Object.keys(OBSTACLE_TYPES)),
  // As for a module: its back bottom left corner in room coordinates, and its turn about +y there.
  xMm: z.int(),
  yMm: z.int(),
  zMm: z.int(),
  rotationDeg: z.literal([0, 90, 180, 270]),
  widthMm: z.int().positive(),
  heightMm: z.int().positive(),
  // For a window, door or point, how far its frame or plate stands out from the wall.
  depthMm: z.int().positive(),
  // For a door that swings into the room, as seen from the room. Otherwise null.
  hingeSide: z.enum(['left', 'right']).nullable(),
});
