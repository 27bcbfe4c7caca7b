// A wall drawing is a front view with the rect of each module, which places its number.
import { DRAWING_COLORS } from '../../constants/drawing';
import { COLORS } from '../../constants/theme';
import { buildFrontView, listWallModules } from '../drawing/frontView';
import { createShape, createSquare, expandRect, mergeRects } from '../drawing/shapes';
import { getWallBox } from '../placement/walls';

// Lengths as multiples of the font size.
const GUTTER_EM = 2.8;
const DIMENSION_OFFSET_EM = 1.2;
const LABEL_OFFSET_EM = 0.5;
const TICK_RADIUS_EM = 0.35;
const MARKER_RADIUS_EM = 0.95;
const DIGIT_HEIGHT_EM = 0.72;
const OUTLINE_EM = 0.04;

export function buildWallDrawing(design, wall) {
  const moduleRects = listWallModules(design, wall).map((module) => {
    const { minX, maxX, minY, maxY } = getWallBox(module);
    return { number: module.number, minX, maxX, minY: -maxY, maxY: -minY };
  });
  return { ...buildFrontView(design, wall), moduleRects };
}

function createLine(rect, emMm) {
  return createShape(expandRect(rect, (OUTLINE_EM * emMm) / 10), DRAWING_COLORS.outline);
}

/** Returns the { shapes, label } of the overall width, above rect. */
function annotateWidth({ minX, maxX, minY }, emMm) {
  const y = minY - DIMENSION_OFFSET_EM * emMm;
  const tick = { minY: y - TICK_RADIUS_EM * emMm, maxY: y + TICK_RADIUS_EM * emMm };
  const lines = [
    { minX, maxX, minY: y, maxY: y },
    { ...tick, minX, maxX: minX },
    { ...tick, minX: maxX, maxX },
  ];
  return {
    shapes: lines.map((line) => createLine(line, emMm)),
    label: { text: maxX - minX, x: (minX + maxX) / 2, y: y - LABEL_OFFSET_EM * emMm, angleDeg: 0 },
  };
}

/** Returns the { shapes, label } of the overall height, at the left of rect. */
function annotateHeight({ minX, minY, maxY }, emMm) {
  const x = minX - DIMENSION_OFFSET_EM * emMm;
  const tick = { minX: x - TICK_RADIUS_EM * emMm, maxX: x + TICK_RADIUS_EM * emMm };
  const lines = [
    { minY, maxY, minX: x, maxX: x },
    { ...tick, minY, maxY: minY },
    { ...tick, minY: maxY, maxY },
  ];
  return {
    shapes: lines.map((line) => createLine(line, emMm)),
    label: {
      text: maxY - minY,
      x: x - LABEL_OFFSET_EM * emMm,
      y: (minY + maxY) / 2,
      angleDeg: -90,
    },
  };
}

/** Returns the { shapes, label } of the module's circled number, or null if the module is narrower. */
function annotateModule({ number, minX, maxX, minY, maxY }, emMm) {
  const radiusMm = MARKER_RADIUS_EM * emMm;
  if (maxX - minX < 2 * radiusMm) return null;
  const x = (minX + maxX) / 2;
  const y = (minY + maxY) / 2;
  const circle = createSquare({ x, y }, radiusMm);
  return {
    shapes: [createShape(circle, COLORS.card, radiusMm)],
    label: { text: number, x, y: y + (DIGIT_HEIGHT_EM * emMm) / 2, angleDeg: 0 },
  };
}

/**
 * Centres drawing in a frame, with its overall sizes and module numbers. width, maxHeight, fontSize
 * and the returned height share one unit; the rest of the result is in the mm of viewBox.
 */
export function fitWallDrawing({ bounds, shapes, moduleRects }, { width, maxHeight, fontSize }) {
  const gutter = GUTTER_EM * fontSize;
  const mmPerUnit = Math.max(
    (bounds.maxX - bounds.minX) / (width - 2 * gutter),
    (bounds.maxY - bounds.minY) / (maxHeight - gutter),
  );
  const emMm = fontSize * mmPerUnit;
  const furnitureRect = moduleRects.reduce(mergeRects);
  // The sizes are those of the furniture, and stand clear of any obstacle around it.
  const annotations = [
    annotateWidth({ ...furnitureRect, minY: bounds.minY }, emMm),
    annotateHeight({ ...furnitureRect, minX: bounds.minX }, emMm),
    ...moduleRects.map((rect) => annotateModule(rect, emMm)).filter(Boolean),
  ];

  const strokeWidthMm = OUTLINE_EM * emMm;
  const widthMm = width * mmPerUnit;
  const topMm = bounds.minY - gutter * mmPerUnit;
  const heightMm = bounds.maxY + strokeWidthMm - topMm;
  return {
    viewBox: [(bounds.minX + bounds.maxX - widthMm) / 2, topMm, widthMm, heightMm].join(' '),
    height: heightMm / mmPerUnit,
    fontSizeMm: emMm,
    strokeWidthMm,
    shapes: [...shapes, ...annotations.flatMap((annotation) => annotation.shapes)],
    labels: annotations.map(({ label: { text, x, y, angleDeg } }) => ({
      text: String(text),
      transform: `translate(${x} ${y}) rotate(${angleDeg})`,
    })),
  };
}
