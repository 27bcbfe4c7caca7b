// Numbers in boxes, for things too small to hold them. Labels are those of dimensionChains.js.
import range from 'lodash/range';
import { containsRect, createLineShape, createShape, expandRect } from '../drawing/shapes';
import { isInPath } from '../geometry/boxes';

// Lengths as multiples of the font size.
const CHARACTER_WIDTH_EM = 0.65;
const DIGIT_HEIGHT_EM = 0.73;
const PADDING_EM = 0.2;
const GAP_EM = 0.15;
const DOT_RADIUS_EM = 0.14;
const RING_PITCH_EM = 1.8;
const MAX_RING_COUNT = 12;
const MAX_RING_COUNT_IN_AREA = 3;

// Diagonals come first, so that a leader does not run along an edge.
const DIRECTIONS = [315, 225, 45, 135, 0, 180, 270, 90].map((angleDeg) => ({
  x: Math.cos((angleDeg * Math.PI) / 180),
  y: Math.sin((angleDeg * Math.PI) / 180),
}));

export function createTextLabel(text, { x, y }, fontSizeMm) {
  const halfWidth = (Math.max(1, text.length * CHARACTER_WIDTH_EM) * fontSizeMm) / 2;
  const halfHeight = fontSizeMm / 2;
  return {
    text,
    x,
    y: y + (DIGIT_HEIGHT_EM * fontSizeMm) / 2,
    textAnchor: 'middle',
    rect: { minX: x - halfWidth, maxX: x + halfWidth, minY: y - halfHeight, maxY: y + halfHeight },
  };
}

export function isRectFree(rect, takenRects) {
  return !takenRects.some((takenRect) => isInPath(rect, takenRect, 'z'));
}

export function createDotShape({ x, y }, radius, fill) {
  return createShape(expandRect({ minX: x, maxX: x, minY: y, maxY: y }, radius), fill, radius);
}

/** Returns the { center, label } nearest to the anchor of request that is free, or null. */
function findPosition({ text, anchor, mayCoverAnchor }, { fontSizeMm, takenRects, area }) {
  const ringCount = area ? MAX_RING_COUNT_IN_AREA : MAX_RING_COUNT;
  for (const ringIndex of range(mayCoverAnchor ? 0 : 1, ringCount + 1)) {
    const radius = ringIndex * RING_PITCH_EM * fontSizeMm;
    for (const direction of DIRECTIONS) {
      const center = { x: anchor.x + radius * direction.x, y: anchor.y + radius * direction.y };
      const label = createTextLabel(text, center, fontSizeMm);
      const rect = expandRect(label.rect, PADDING_EM * fontSizeMm);
      if (area && !containsRect(area, rect)) continue;
      if (isRectFree(expandRect(rect, GAP_EM * fontSizeMm), takenRects)) {
        return { center, label: { ...label, rect }, hasLeader: ringIndex > 0 };
      }
    }
  }
  return null;
}

/**
 * Returns { shapes, labels } with a box for each of requests, [{ text, anchor, mayCoverAnchor? }], and
 * a leader to its anchor. No box overlaps another or takenRects. With an area, boxes stay inside it,
 * and one that finds no room near its anchor is left out.
 */
export function placeCallouts(requests, { fontSizeMm, takenRects = [], area }) {
  const dotRadius = DOT_RADIUS_EM * fontSizeMm;
  const anchorRects = requests
    .filter(({ mayCoverAnchor }) => !mayCoverAnchor)
    .map(({ anchor: { x, y } }) => expandRect({ minX: x, maxX: x, minY: y, maxY: y }, dotRadius));
  const rects = [...takenRects, ...anchorRects];
  const callouts = [];
  for (const request of requests) {
    const position = findPosition(request, { fontSizeMm, takenRects: rects, area });
    if (!position) continue;
    rects.push(position.label.rect);
    callouts.push({ ...position, anchor: request.anchor });
  }

  const leaders = callouts.filter(({ hasLeader }) => hasLeader);
  return {
    shapes: [
      createLineShape(
        leaders.map(({ anchor, center }) => ({
          x1: anchor.x,
          y1: anchor.y,
          x2: center.x,
          y2: center.y,
        })),
      ),
      ...leaders.map(({ anchor }) => createDotShape(anchor, dotRadius, '#000')),
      ...callouts.map(({ label }) => createShape(label.rect, '#fff', PADDING_EM * fontSizeMm)),
    ],
    labels: callouts.map(({ label }) => label),
  };
}
