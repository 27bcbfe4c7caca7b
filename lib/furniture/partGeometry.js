export const EDGES = ['top', 'right', 'bottom', 'left'];
export const OPPOSITE_EDGES = { top: 'bottom', right: 'left', bottom: 'top', left: 'right' };

/**
 * The module axis along which each size of a part runs. The left and right edges are at the minimum
 * and maximum of the width axis; the bottom and top edges are at those of the height axis. So the
 * edge that faces the room is "right" on a side part and "top" on a horizontal part.
 */
export const PLANE_AXES = {
  front: { width: 'x', height: 'y', thickness: 'z' },
  side: { width: 'z', height: 'y', thickness: 'x' },
  horizontal: { width: 'x', height: 'z', thickness: 'y' },
};

/** Returns the bounds of a closed part in module coordinates, in mm. */
export function getPartBox({ plane, xMm, yMm, zMm, widthMm, heightMm, thicknessMm }) {
  const axes = PLANE_AXES[plane];
  const size = { x: 0, y: 0, z: 0 };
  size[axes.width] = widthMm;
  size[axes.height] = heightMm;
  size[axes.thickness] = thicknessMm;
  return {
    minX: xMm,
    maxX: xMm + size.x,
    minY: yMm,
    maxY: yMm + size.y,
    minZ: zMm,
    maxZ: zMm + size.z,
  };
}

/** Returns the highest yMm at which part is still within the height of module. */
export function getMaxYMm(module, part) {
  const { minY, maxY } = getPartBox(part);
  return Math.max(0, module.heightMm - (maxY - minY));
}

/**
 * Returns 1 if editing the size of part along axis moves its maximum edge, or -1 for its minimum
 * edge. A door stays on its hinges, and feet and plinths stay attached to the carcass.
 */
export function getResizeDirection({ role, motion }, axis) {
  if (axis === 'x') return motion?.edge === 'right' ? -1 : 1;
  const isFixedAtTop = motion?.edge === 'top' || role === 'foot' || role === 'plinth';
  return axis === 'y' && isFixedAtTop ? -1 : 1;
}
