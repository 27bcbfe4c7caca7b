import { DRAWING_COLORS } from '../../constants/drawing';
import { createShape } from './shapes';

const { appliance: STEEL, applianceGlass: GLASS } = DRAWING_COLORS;
const CORNER_RADIUS_MM = 16;

// Each detail is [left, top, right, bottom, fill], in fractions of the appliance's outline.
const FRONT_DETAILS = {
  fridge: [
    [0, 0, 1, 0.32, STEEL],
    [0.08, 0.16, 0.11, 0.28, GLASS],
    [0.08, 0.36, 0.11, 0.56, GLASS],
  ],
  oven: [
    [0.1, 0.18, 0.9, 0.22, GLASS],
    [0.1, 0.32, 0.9, 0.88, GLASS],
  ],
  microwave: [[0.07, 0.15, 0.72, 0.85, GLASS]],
  cooktop: [[0, 0, 1, 1, GLASS]],
};
const PLAN_DETAILS = {
  sink: [[0.46, 0.44, 0.54, 0.56, GLASS]],
  cooktop: [
    [0.14, 0.14, 0.4, 0.42, GLASS],
    [0.6, 0.14, 0.86, 0.42, GLASS],
    [0.14, 0.58, 0.4, 0.86, GLASS],
    [0.6, 0.58, 0.86, 0.86, GLASS],
  ],
};

function listApplianceShapes(rect, details = []) {
  const outline = createShape(rect, STEEL, CORNER_RADIUS_MM);
  const { x, y, width, height } = outline;
  const detailShapes = details.map(([left, top, right, bottom, fill]) => ({
    x: Math.round(x + left * width),
    y: Math.round(y + top * height),
    width: Math.round((right - left) * width),
    height: Math.round((bottom - top) * height),
    fill,
    radius: CORNER_RADIUS_MM,
  }));
  return [outline, ...detailShapes];
}

export function listApplianceFrontShapes(type, rect) {
  return listApplianceShapes(rect, FRONT_DETAILS[type]);
}

export function listAppliancePlanShapes(type, rect) {
  return type in PLAN_DETAILS ? listApplianceShapes(rect, PLAN_DETAILS[type]) : [];
}
