// Page coordinates are integers. The origin is the centre of the photo or blank page, whose longer
// side is PAGE_LENGTH. A drawing may extend beyond the page.
import { convertToContentPoint } from '../drawing/viewport';

export const PAGE_LENGTH = 4000;
export const MAX_PHOTO_SIZE_PX = 2048;
export const BLANK_PAGE = { width: PAGE_LENGTH, height: 3000 };

/** Returns the page size of a photo whose width and height are in pixels. */
export function getPhotoPage({ width, height }) {
  const scale = PAGE_LENGTH / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Truncating keeps a point on the edge of the view inside it. */
export function convertToPagePoint(viewport, screenPoint) {
  const { x, y } = convertToContentPoint(viewport, screenPoint);
  return { x: Math.trunc(x), y: Math.trunc(y) };
}

/**
 * Returns bounds that hold the page and the drawing. They are symmetric about the origin, so that
 * drawing anywhere inside a fitted view neither moves nor rescales it.
 */
export function getNoteBounds({ page, strokes, dimensions }) {
  let maxX = page.width / 2;
  let maxY = page.height / 2;
  for (const { bounds } of strokes) {
    maxX = Math.max(maxX, -bounds.minX, bounds.maxX);
    maxY = Math.max(maxY, -bounds.minY, bounds.maxY);
  }
  for (const { line } of dimensions.filter((dimension) => dimension.line)) {
    maxX = Math.max(maxX, Math.abs(line.start.x), Math.abs(line.end.x));
    maxY = Math.max(maxY, Math.abs(line.start.y), Math.abs(line.end.y));
  }
  return { minX: -maxX, minY: -maxY, maxX, maxY };
}
