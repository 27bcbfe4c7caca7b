// Unlike layOutLabels, this moves a label only along its own line: beside a crossing line, a value
// could be read as belonging to that one.
// Everything here is in screen points. A box is { left, top, width, height }.
import minBy from 'lodash/minBy';
import without from 'lodash/without';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { clampValue, convertToScreenPoint } from '../drawing/viewport';
import { clipLine, getDistanceToLine, interpolateLine } from './geometry';

const LABEL_HEIGHT = 22;
const DIGIT_WIDTH = 8.5;
// The width of " mm" and of the label's padding.
const LABEL_BASE_WIDTH = 42;
// A typed label stands above the value, and is cut short at MAX_NAME_WIDTH.
const NAME_HEIGHT = 14;
const NAME_CHARACTER_WIDTH = 7;
const NAME_PADDING = 14;
const MAX_NAME_WIDTH = 140;
const VIEW_MARGIN = 2;
// The positions along the visible part of a line that its label tries in turn.
const LABEL_FRACTIONS = [0.5, 0.3, 0.7, 0.15, 0.85];

function buildLabelBox(centre, { width, height }, size) {
  return {
    left: clampValue(centre.x - width / 2, VIEW_MARGIN, size.width - width - VIEW_MARGIN),
    top: clampValue(centre.y - height / 2, VIEW_MARGIN, size.height - height - VIEW_MARGIN),
    width,
    height,
  };
}

function hasOverlap(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** A label that would hide its whole line stands to either side of it instead. */
function listLabelCentres(line, labelSize) {
  const spanX = Math.abs(line.end.x - line.start.x);
  const spanY = Math.abs(line.end.y - line.start.y);
  if (spanX > labelSize.width + LABEL_HEIGHT || spanY > labelSize.height + LABEL_HEIGHT) {
    return LABEL_FRACTIONS.map((fraction) => interpolateLine(line, fraction));
  }
  const { x, y } = interpolateLine(line, 0.5);
  const offset =
    spanY > spanX
      ? { x: (spanX + labelSize.width + LABEL_HEIGHT) / 2, y: 0 }
      : { x: 0, y: spanY / 2 + labelSize.height };
  return [-1, 1].map((sign) => ({ x: x - sign * offset.x, y: y + sign * offset.y }));
}

/** Returns the boxes that the label of a value, with name above it unless that is empty, tries in turn. */
function listLabelBoxes({ visibleLine, valueText }, name, { size, fontScale = 1 }) {
  const valueWidth = LABEL_BASE_WIDTH + valueText.length * DIGIT_WIDTH;
  const nameWidth = Math.min(NAME_PADDING + name.length * NAME_CHARACTER_WIDTH, MAX_NAME_WIDTH);
  const labelSize = {
    width: Math.max(valueWidth, nameWidth) * fontScale,
    height: (LABEL_HEIGHT + (name ? NAME_HEIGHT : 0)) * fontScale,
  };
  return listLabelCentres(visibleLine, labelSize).map((centre) =>
    buildLabelBox(centre, labelSize, size),
  );
}

function findFreeBox(boxes, layouts) {
  return boxes.find((box) => !layouts.some(({ labelBox }) => hasOverlap(box, labelBox)));
}

/**
 * Returns { dimension, line, text, name, labelBox } for each line that is in view, which is
 * { viewport, size, fontScale? }. Every label is wholly inside the view, and avoids the others where
 * its line has space. name is empty where it would cover another label.
 */
export function layoutDimensions(dimensions, view) {
  const layouts = [];
  for (const dimension of dimensions.filter(({ line }) => line)) {
    const line = {
      start: convertToScreenPoint(view.viewport, dimension.line.start),
      end: convertToScreenPoint(view.viewport, dimension.line.end),
    };
    const visibleLine = clipLine(line, view.size);
    if (!visibleLine) continue;

    const valueText = String(dimension.valueMm ?? '?');
    const layout = { dimension, line, visibleLine, valueText, text: `${valueText} mm`, name: '' };
    const boxes = listLabelBoxes(layout, '', view);
    layouts.push({ ...layout, labelBox: findFreeBox(boxes, layouts) ?? boxes[0] });
  }

  // The names come last, because a value with a hidden digit reads as another value.
  for (const layout of layouts.filter(({ dimension }) => dimension.label)) {
    const name = layout.dimension.label;
    const labelBox = findFreeBox(listLabelBoxes(layout, name, view), without(layouts, layout));
    if (labelBox) Object.assign(layout, { name, labelBox });
  }
  return layouts;
}

/** Returns the dimension whose label is under point, or else the nearest line in reach. */
export function findTappedDimension(layouts, point) {
  const pointBox = { left: point.x, top: point.y, width: 0, height: 0 };
  const getLineDistance = ({ line }) => getDistanceToLine(point, line);
  const reachableLayouts = layouts.filter(
    (layout) => getLineDistance(layout) <= TOUCH_TARGET_SIZE / 2,
  );
  const layout =
    layouts.findLast(({ labelBox }) => hasOverlap(labelBox, pointBox)) ??
    minBy(reachableLayouts, getLineDistance);
  return layout?.dimension;
}
