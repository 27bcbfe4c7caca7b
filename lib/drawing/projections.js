// A projection maps room coordinates to a 2D view. projectBox returns a rect, projectVector a 2D
// vector, and unprojectVector the vector in the room that a 2D one stands for.
import mapValues from 'lodash/mapValues';
import { rotateBox, rotateVector } from '../geometry/boxes';
import { convertToRoomBox } from '../placement/moduleBox';
import { WALL_ROTATIONS } from '../placement/walls';

export const PLAN_PROJECTION = {
  projectBox: ({ minX, maxX, minZ, maxZ }) => ({ minX, maxX, minY: minZ, maxY: maxZ }),
  projectVector: ({ x, z }) => ({ x, y: z }),
  unprojectVector: ({ x, y }) => ({ x, y: 0, z: y }),
};

/** The projection that faces each wall. Its x is that of wall coordinates; y is 0 at the floor. */
export const WALL_PROJECTIONS = mapValues(WALL_ROTATIONS, (rotationDeg) => ({
  projectBox(roomBox) {
    const { minX, maxX, minY, maxY } = rotateBox(roomBox, -rotationDeg);
    return { minX, maxX, minY: 0 - maxY, maxY: 0 - minY };
  },
  projectVector: (vector) => ({ x: rotateVector(vector, -rotationDeg).x, y: 0 - vector.y }),
  unprojectVector: ({ x, y }) => rotateVector({ x, y: 0 - y }, rotationDeg),
}));

/** Returns the projectBox of projection for boxes in the coordinates of item. */
export function createItemProjector({ projectBox }, item) {
  return (box) => projectBox(convertToRoomBox(item, box));
}
