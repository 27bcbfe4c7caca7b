/*
 * A figure is a black and white drawing at any scale: { bounds, shapes, listAnnotations }, in mm with y running
 * down. listAnnotations(fontSizeMm) returns its dimensions and numbers as [{ shapes?, lines?, labels? }].
 */
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { isRectFree } from '../cutList/callouts';
import {
  buildHeightMarks,
  buildWidthChain,
  WIDTH_CHAIN_EXTENT_EM,
} from '../drawing/dimensionChains';
import { expandRect, mergeRects } from '../drawing/shapes';

export const BLACK = '#000';
export const WHITE = '#fff';

const MARGIN_EM = 0.3;
const CHAIN_GAP_EM = 0.7;
// If the annotations would leave the drawing less of its frame, their font shrinks instead.
const MIN_CONTENT_SHARE = 0.4;

function getSize({ minX, minY, maxX, maxY }) {
  return { width: maxX - minX, height: maxY - minY };
}

function getLineRect({ x1, y1, x2, y2 }) {
  return {
    minX: Math.min(x1, x2),
    maxX: Math.max(x1, x2),
    minY: Math.min(y1, y2),
    maxY: Math.max(y1, y2),
  };
}

/** Returns { bounds, shapes, marks, fontSizeMm }. bounds holds the annotations too. */
export function drawFigure(figure, fontSizeMm) {
  const annotations = figure.listAnnotations(fontSizeMm);
  const listAll = (field) => annotations.flatMap((annotation) => annotation[field] ?? []);
  const marks = { lines: listAll('lines'), labels: listAll('labels') };
  const rects = [...marks.labels.map(({ rect }) => rect), ...marks.lines.map(getLineRect)];
  return {
    bounds: expandRect(rects.reduce(mergeRects, figure.bounds), MARGIN_EM * fontSizeMm),
    shapes: [...figure.shapes, ...listAll('shapes')],
    marks,
    fontSizeMm,
  };
}

/** Returns the drawing of figure that fills a frame, with the pointsPerMm at which it does. */
export function fitFigure(figure, { widthPt, heightPt, fontSizePt }) {
  const getScale = ({ width, height }) => Math.min(widthPt / width, heightPt / height);
  const content = getSize(figure.bounds);
  // A first drawing measures the annotations, whose size in points is the same at any scale.
  const firstScale = getScale(content);
  const annotated = getSize(drawFigure(figure, fontSizePt / firstScale).bounds);
  const getContentScale = (framePt, side) => {
    const marginPt = (annotated[side] - content[side]) * firstScale;
    return Math.max(framePt - marginPt, framePt * MIN_CONTENT_SHARE) / content[side];
  };
  const scale = Math.min(getContentScale(widthPt, 'width'), getContentScale(heightPt, 'height'));
  const drawing = drawFigure(figure, fontSizePt / scale);
  return { ...drawing, pointsPerMm: getScale(getSize(drawing.bounds)) };
}

/** Returns spans, which are [minX, maxX], in rows within which none overlaps another. */
function packSpans(spans) {
  const rows = [];
  for (const span of uniqWith(spans, isEqual)) {
    const row = rows.find((others) =>
      others.every(([min, max]) => span[0] >= max || span[1] <= min),
    );
    if (row) row.push(span);
    else rows.push([span]);
  }
  return rows;
}

/**
 * Returns as many width chains as spans need, stacked above y, or below it if isBelow. Each runs to
 * endsX. Without endsX, the gaps between spans have no label.
 */
export function stackWidthChains(spans, { y, endsX, isBelow = false, fontSizeMm }) {
  return packSpans(spans).map((row, rowIndex) => {
    const distanceEm = CHAIN_GAP_EM + rowIndex * (CHAIN_GAP_EM + WIDTH_CHAIN_EXTENT_EM);
    const isSpan = ({ minX }) => row.some(([start]) => start === minX);
    return buildWidthChain([...(endsX ?? []), ...row.flat()], {
      y: y + (isBelow ? distanceEm : -distanceEm) * fontSizeMm,
      fontSizeMm,
      isLabelBelow: isBelow,
      hasLabel: (segment) => Boolean(endsX) || isSpan(segment),
      keepsAllLabels: true,
    });
  });
}

/** Returns the marks of heightsMm to the right of bounds, clear of the labels of chains. */
export function markHeights(heightsMm, { bounds, chains, fontSizeMm }) {
  const buildMarks = (x) =>
    buildHeightMarks(heightsMm, {
      x: x + MARGIN_EM * fontSizeMm,
      fontSizeMm,
      keepsAllLabels: true,
    });
  const chainRects = listLabelRects(chains);
  const marks = buildMarks(bounds.maxX);
  return marks.labels.every(({ rect }) => isRectFree(rect, chainRects))
    ? marks
    : buildMarks(chainRects.reduce(mergeRects, bounds).maxX);
}

export function listLabelRects(annotations) {
  return annotations.flatMap(({ labels }) => labels.map(({ rect }) => rect));
}
