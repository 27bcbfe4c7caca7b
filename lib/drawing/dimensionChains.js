// Chained widths and heights for any drawing, in its mm with y running down. fontSizeMm is the font
// size in those units: on a canvas, the size in points divided by the scale.
//
// Each function returns { lines, labels }. A line is { x1, y1, x2, y2 }. A label is { text, x, y,
// textAnchor, rect }: x and y start its baseline, as in SVG, and rect is its bounds.
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

// Lengths as multiples of the font size, for tabular figures.
const DIGIT_WIDTH_EM = 0.65;
const DIGIT_HEIGHT_EM = 0.73;
const LINE_HEIGHT_EM = 1.1;
const LABEL_GAP_EM = 0.4;
const TICK_RADIUS_EM = 0.3;
const LEADER_LENGTH_EM = 0.7;
const MAX_SHIFT_EM = 2;

/** How far a width chain reaches from its line, and height marks from their x. */
export const WIDTH_CHAIN_EXTENT_EM = TICK_RADIUS_EM + LINE_HEIGHT_EM;
export const HEIGHT_MARKS_EXTENT_EM = LEADER_LENGTH_EM + 4 * DIGIT_WIDTH_EM;

// A cluster is a row of touching labels, in a linked list. Its offset is the mean of the offsets
// that would centre each of its labels, which is the least displacement that separates them.
function appendCluster(previous, cluster) {
  if (!previous || previous.offset <= cluster.offset) return { ...cluster, previous };
  const count = previous.count + cluster.count;
  return appendCluster(previous.previous, {
    count,
    offset: (previous.offset * previous.count + cluster.offset * cluster.count) / count,
    minOffset: Math.min(previous.minOffset, cluster.minOffset),
    maxOffset: Math.max(previous.maxOffset, cluster.maxOffset),
  });
}

/**
 * Returns labels, which are [{ center, length }] in ascending order, moved apart until none
 * overlaps. Unless keepsAllLabels, one that would move any by more than MAX_SHIFT_EM is left out.
 */
function spreadLabels(labels, { fontSizeMm, keepsAllLabels }) {
  const maxShift = keepsAllLabels ? Infinity : MAX_SHIFT_EM * fontSizeMm;
  const packedLabels = [];
  let packedLength = 0;
  let lastCluster = null;
  for (const label of labels) {
    const center = packedLength + label.length / 2;
    const offset = label.center - center;
    const cluster = appendCluster(lastCluster, {
      count: 1,
      offset,
      minOffset: offset,
      maxOffset: offset,
    });
    const shift = Math.max(cluster.offset - cluster.minOffset, cluster.maxOffset - cluster.offset);
    if (shift > maxShift) continue;
    packedLabels.push({ ...label, center });
    packedLength += label.length;
    lastCluster = cluster;
  }

  let endIndex = packedLabels.length;
  for (let cluster = lastCluster; cluster; cluster = cluster.previous) {
    for (const label of packedLabels.slice(endIndex - cluster.count, endIndex)) {
      label.center += cluster.offset;
    }
    endIndex -= cluster.count;
  }
  return packedLabels;
}

/**
 * Returns a line at y with a tick at each of positionsMm, and the width of each segment above it,
 * or below it if isLabelBelow. A label also has the minX and maxX of its segment. hasLabel({ minX,
 * maxX }) can leave out the segments that the caller labels in another way.
 */
export function buildWidthChain(
  positionsMm,
  { y, fontSizeMm, isLabelBelow, labelGapMm = 0, hasLabel = () => true, keepsAllLabels },
) {
  const ticksX = sortBy(uniq(positionsMm));
  if (ticksX.length < 2) return { lines: [], labels: [] };
  const tickRadius = TICK_RADIUS_EM * fontSizeMm;
  const height = LINE_HEIGHT_EM * fontSizeMm;
  const minY = isLabelBelow ? y + tickRadius + labelGapMm : y - tickRadius - labelGapMm - height;
  const labels = ticksX
    .slice(1)
    .map((maxX, index) => ({ minX: ticksX[index], maxX }))
    .filter(hasLabel)
    .map(({ minX, maxX }) => {
      const text = String(maxX - minX);
      const length = (text.length * DIGIT_WIDTH_EM + LABEL_GAP_EM) * fontSizeMm;
      return { text, minX, maxX, center: (minX + maxX) / 2, length };
    });

  return {
    lines: [
      { x1: ticksX[0], y1: y, x2: ticksX.at(-1), y2: y },
      ...ticksX.map((x) => ({ x1: x, y1: y - tickRadius, x2: x, y2: y + tickRadius })),
    ],
    labels: spreadLabels(labels, { fontSizeMm, keepsAllLabels }).map(
      ({ center, length, ...label }) => ({
        ...label,
        x: center,
        y: minY + (height + DIGIT_HEIGHT_EM * fontSizeMm) / 2,
        textAnchor: 'middle',
        rect: { minX: center - length / 2, maxX: center + length / 2, minY, maxY: minY + height },
      }),
    ),
  };
}

/**
 * Returns a mark to the right of x for each of heightsMm, which count up from the floor at y = 0.
 * A line leads from each height to its label, which also has its heightMm.
 */
export function buildHeightMarks(heightsMm, { x, fontSizeMm, keepsAllLabels }) {
  const length = LINE_HEIGHT_EM * fontSizeMm;
  const textX = x + LEADER_LENGTH_EM * fontSizeMm;
  const unspreadMarks = uniq(heightsMm).map((heightMm) => ({
    heightMm,
    center: -heightMm,
    length,
  }));
  const marks = spreadLabels(sortBy(unspreadMarks, 'center'), { fontSizeMm, keepsAllLabels });
  return {
    lines: marks.map(({ heightMm, center }) => ({
      x1: x,
      y1: -heightMm,
      x2: textX - (LABEL_GAP_EM * fontSizeMm) / 2,
      y2: center,
    })),
    labels: marks.map(({ heightMm, center }) => {
      const text = String(heightMm);
      const maxX = textX + text.length * DIGIT_WIDTH_EM * fontSizeMm;
      return {
        text,
        heightMm,
        x: textX,
        y: center + (DIGIT_HEIGHT_EM * fontSizeMm) / 2,
        textAnchor: 'start',
        rect: { minX: textX, maxX, minY: center - length / 2, maxY: center + length / 2 },
      };
    }),
  };
}
