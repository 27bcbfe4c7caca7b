// Numbers in boxes, for things too small to hold them. Labels are those of dimensionChains.js.
import overEvery from 'lodash/overEvery';
import range from 'lodash/range';
import {
  containsRect,
  createLineShape,
  createShape,
  createSquare,
  expandRect,
} from '../drawing/shapes';
import { isInPath } from '../geometry/boxes';

// Lengths as multiples of the font size.
const CHARACTER_WIDTH_EM = 0.65;
const DIGIT_HEIGHT_EM = 0.73;
const PADDING_EM = 0.2;
const GAP_EM = 0.15;
const DOT_RADIUS_EM = 0.14;
// A leader is short where it can be. Only a callout that must not be left out takes a long one.
const MIN_LEADER_EM = 1.2;
const SHORT_LEADERS_EM = [1.8, 2.6, 3.6];
const LONG_LEADERS_EM = range(1.8, 24, 1.8);
const LEADER_CHECK_SHARES = [0, 0.25, 0.5, 0.75];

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

export function createDotShape(center, radius, fill) {
  return createShape(createSquare(center, radius), fill, radius);
}

/** Returns the first { anchor, center, label } around anchors that isAccepted, by leader length. */
function findCallout({ text, anchors }, leadersEm, fontSizeMm, isAccepted) {
  for (const leaderEm of leadersEm) {
    for (const anchor of anchors) {
      for (const { x, y } of DIRECTIONS) {
        const leaderMm = leaderEm * fontSizeMm;
        const center = { x: anchor.x + leaderMm * x, y: anchor.y + leaderMm * y };
        const label = createTextLabel(text, center, fontSizeMm);
        label.rect = expandRect(label.rect, PADDING_EM * fontSizeMm);
        const callout = { anchor, center, label, hasLeader: leaderEm > 0 };
        if (isAccepted(callout)) return callout;
      }
    }
  }
  return null;
}

/**
 * Returns { shapes, labels } with a box for each of requests, [{ text, anchors, mayCoverAnchor? }], and
 * a leader to one of its anchors. No box overlaps another or takenRects. With an area, boxes stay
 * inside it, and one that finds no space near its anchors is left out.
 */
export function placeCallouts(requests, { fontSizeMm, takenRects = [], area }) {
  const dotRadius = DOT_RADIUS_EM * fontSizeMm;
  const boxRects = [...takenRects];
  const dotRects = requests
    .filter(({ anchors, mayCoverAnchor }) => anchors.length === 1 && !mayCoverAnchor)
    .map(({ anchors }) => createSquare(anchors[0], dotRadius));

  function hasFreeBox({ anchor, label, hasLeader }) {
    const rect = expandRect(label.rect, GAP_EM * fontSizeMm);
    return (
      (!area || containsRect(area, label.rect)) &&
      (!hasLeader || isRectFree(rect, [createSquare(anchor, dotRadius)])) &&
      isRectFree(rect, boxRects) &&
      isRectFree(rect, dotRects)
    );
  }

  function hasFreeLeader({ anchor, center }) {
    return LEADER_CHECK_SHARES.every((share) => {
      const point = {
        x: anchor.x + share * (center.x - anchor.x),
        y: anchor.y + share * (center.y - anchor.y),
      };
      return isRectFree(createSquare(point, dotRadius), boxRects);
    });
  }

  const callouts = [];
  for (const request of requests) {
    const usualLeadersEm = area ? [MIN_LEADER_EM, ...SHORT_LEADERS_EM] : SHORT_LEADERS_EM;
    const shortLeadersEm = request.mayCoverAnchor ? [0, ...usualLeadersEm] : usualLeadersEm;
    const callout =
      findCallout(request, shortLeadersEm, fontSizeMm, overEvery(hasFreeBox, hasFreeLeader)) ??
      findCallout(request, area ? [] : LONG_LEADERS_EM, fontSizeMm, hasFreeBox);
    if (!callout) continue;
    boxRects.push(callout.label.rect);
    dotRects.push(createSquare(callout.anchor, dotRadius));
    callouts.push(callout);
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
