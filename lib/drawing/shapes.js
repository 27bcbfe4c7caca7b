// A rect is { minX, minY, maxX, maxY } and a shape is a filled rectangle or SVG path as plain JSON.
// Both are in mm, with y running down.
import { z } from 'zod';
import { html } from '../../utils/html';

export const rectSchema = z.object({
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});

const rectShapeSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  fill: z.string(),
  radius: z.number().optional(),
});

export const shapeSchema = z.union([
  rectShapeSchema,
  z.object({ path: z.string(), fill: z.string() }),
]);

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

/** lines is [{ x1, y1, x2, y2 }]. */
export function createLineShape(lines) {
  const path = lines.map(({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`).join('');
  return { path, fill: 'none' };
}

/** Returns the area of outer around inner. The two outlines run in opposite directions. */
export function createFrameShape(outer, inner, fill) {
  const outerPath = `M${outer.minX} ${outer.minY}H${outer.maxX}V${outer.maxY}H${outer.minX}Z`;
  const innerPath = `M${inner.minX} ${inner.minY}V${inner.maxY}H${inner.maxX}V${inner.minY}Z`;
  return { path: outerPath + innerPath, fill };
}

/** Returns shape as an SVG element, for a document. */
export function renderShape({ path, x, y, width, height, fill, radius = 0 }) {
  if (path !== undefined) return html`<path d="${path}" fill="${fill}" />`;
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    rx="${radius}"
    fill="${fill}"
  />`;
}

/** Returns the rect that extends radius from a point along both axes. */
export function createSquare({ x, y }, radius) {
  return { minX: x - radius, minY: y - radius, maxX: x + radius, maxY: y + radius };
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
