// A rect is { minX, minY, maxX, maxY } and a shape is a filled rectangle as plain JSON. Both are in
// mm, with y running down.
import { z } from 'zod';

export const rectSchema = z.object({
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});

export const shapeSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  fill: z.string(),
  radius: z.number().optional(),
});

export function createShape({ minX, minY, maxX, maxY }, fill, radius) {
  return {
    x: minX,
    y: minY,
    width: maxX - minX,
    height: maxY - minY,
    fill,
    ...(radius && { radius }),
  };
}

export function mergeRects(a, b) {
  return {
    minX: Math.min(a.minX, b.minX),
    minY: Math.min(a.minY, b.minY),
    maxX: Math.max(a.maxX, b.maxX),
    maxY: Math.max(a.maxY, b.maxY),
  };
}

export function expandRect({ minX, minY, maxX, maxY }, margin) {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function getRectCenter({ minX, minY, maxX, maxY }) {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns the middle of the edge of rect that the unit vector direction points to. */
export function getEdgeCenter(rect, direction) {
  const { x, y } = getRectCenter(rect);
  return {
    x: x + (direction.x * (rect.maxX - rect.minX)) / 2,
    y: y + (direction.y * (rect.maxY - rect.minY)) / 2,
  };
}

export function containsPoint({ minX, minY, maxX, maxY }, { x, y }) {
  'worklet';
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

export function containsRect(outer, { minX, minY, maxX, maxY }) {
  return minX >= outer.minX && maxX <= outer.maxX && minY >= outer.minY && maxY <= outer.maxY;
}
