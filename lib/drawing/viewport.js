// A viewport { scale, offsetX, offsetY } maps content to screen points: content × scale + offset.
// bounds is { minX, minY, maxX, maxY } in content units; size is the view's { width, height }.
// Gesture callbacks call the functions marked 'worklet' on the UI thread.

const MIN_VISIBLE_CONTENT = 64;

export function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function convertToScreenPoint({ scale, offsetX, offsetY }, { x, y }) {
  'worklet';
  return { x: x * scale + offsetX, y: y * scale + offsetY };
}

export function convertToContentPoint({ scale, offsetX, offsetY }, { x, y }) {
  'worklet';
  return { x: (x - offsetX) / scale, y: (y - offsetY) / scale };
}

/**
 * Returns the viewport that centres bounds in what padding leaves of size. padding is in points:
 * one number, or { top, right, bottom, left }.
 */
export function fitViewport({ minX, minY, maxX, maxY }, { width, height }, padding) {
  const { top = padding, right = padding, bottom = padding, left = padding } = padding;
  const getUsableLength = (length, margin) => Math.max(length - margin, length / 2, 1);
  const scale = Math.min(
    getUsableLength(width, left + right) / (maxX - minX),
    getUsableLength(height, top + bottom) / (maxY - minY),
  );
  return {
    scale,
    offsetX: (width + left - right - (minX + maxX) * scale) / 2,
    offsetY: (height + top - bottom - (minY + maxY) * scale) / 2,
  };
}

export function panViewport({ scale, offsetX, offsetY }, deltaX, deltaY) {
  'worklet';
  return { scale, offsetX: offsetX + deltaX, offsetY: offsetY + deltaY };
}

/** Returns viewport at scale, with the content under the screen point focus kept in position. */
export function zoomViewport(viewport, scale, focus) {
  'worklet';
  const { x, y } = convertToContentPoint(viewport, focus);
  return { scale, offsetX: focus.x - x * scale, offsetY: focus.y - y * scale };
}

/** Returns the viewport nearest to viewport in which part of bounds is on screen. */
export function clampViewport({ scale, offsetX, offsetY }, bounds, { width, height }) {
  'worklet';
  const marginX = Math.min(MIN_VISIBLE_CONTENT, width / 2);
  const marginY = Math.min(MIN_VISIBLE_CONTENT, height / 2);
  return {
    scale,
    offsetX: clampValue(
      offsetX,
      marginX - bounds.maxX * scale,
      width - marginX - bounds.minX * scale,
    ),
    offsetY: clampValue(
      offsetY,
      marginY - bounds.maxY * scale,
      height - marginY - bounds.minY * scale,
    ),
  };
}

export function convertToScreenRect(viewport, { minX, minY, maxX, maxY }) {
  'worklet';
  const min = convertToScreenPoint(viewport, { x: minX, y: minY });
  const max = convertToScreenPoint(viewport, { x: maxX, y: maxY });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

export function isOnScreen({ minX, minY, maxX, maxY }, { width, height }) {
  'worklet';
  return maxX > 0 && minX < width && maxY > 0 && minY < height;
}
