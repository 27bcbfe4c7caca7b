// How appliances and obstacles look in 2D: rectangles and a few lines inside their outline.
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { DRAWING_COLORS } from '../../constants/drawing';
import { sliceBox } from '../geometry/boxes';
import { getCarcassBox } from '../placement/moduleBox';
import { getItemWall } from '../placement/walls';
import { isInWall, isStructure } from '../rooms/obstacleTypes';
import { createItemProjector, PLAN_PROJECTION, WALL_PROJECTIONS } from './projections';
import { createLineShape, createShape } from './shapes';

const {
  appliance: STEEL,
  applianceGlass: GLASS,
  room: WHITE,
  windowPane: PANE,
  bedding: BEDDING,
} = DRAWING_COLORS;
const CORNER_RADIUS_MM = 16;
const HATCH_PITCH_MM = 110;

export const WALL_THICKNESS_MM = 80;

// Each detail is [left, top, right, bottom, fill], in fractions of the outline.
const BURNERS = [
  [0.14, 0.14, 0.4, 0.42, GLASS],
  [0.6, 0.14, 0.86, 0.42, GLASS],
  [0.14, 0.58, 0.4, 0.86, GLASS],
  [0.6, 0.58, 0.86, 0.86, GLASS],
];
const DRAIN_HOLE = [[0.46, 0.44, 0.54, 0.56, GLASS]];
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
  stove: [
    [0, 0, 1, 0.04, GLASS],
    [0.12, 0.22, 0.88, 0.245, GLASS],
    [0.12, 0.32, 0.88, 0.8, GLASS],
  ],
  hood: [[0.35, 0.4, 0.65, 0.65, GLASS]],
  washer: [
    [0, 0, 1, 0.16, STEEL],
    [0.2, 0.32, 0.8, 0.74, GLASS],
  ],
  dishwasher: [
    [0, 0, 1, 0.14, STEEL],
    [0.25, 0.18, 0.75, 0.21, GLASS],
  ],
  bed: [
    [0, 0.2, 1, 1, BEDDING],
    [0.08, 0, 0.46, 0.2, WHITE],
    [0.54, 0, 0.92, 0.2, WHITE],
  ],
  tv: [[0.015, 0.025, 0.985, 0.975, GLASS]],
  socket: [[0.25, 0.38, 0.75, 0.62, GLASS]],
};
const PLAN_DETAILS = {
  sink: DRAIN_HOLE,
  basin: DRAIN_HOLE,
  cooktop: BURNERS,
  stove: BURNERS,
  fridge: [[0, 0.9, 1, 1, STEEL]],
  washer: [[0.1, 0.2, 0.9, 0.9, STEEL]],
  bed: [
    [0, 0.28, 1, 1, BEDDING],
    [0.08, 0.04, 0.46, 0.22, WHITE],
    [0.54, 0.04, 0.92, 0.22, WHITE],
  ],
  tv: [[0, 0, 1, 1, GLASS]],
};

// projectBox takes a box in the coordinates of the module or obstacle, and returns its rect.

function listSlicedShapes(box, slices, projectBox) {
  return [{ fill: STEEL }, ...slices].map(({ fill, ...ranges }) =>
    createShape(mapValues(projectBox(sliceBox(box, ranges)), Math.round), fill, CORNER_RADIUS_MM),
  );
}

export function listApplianceFrontShapes({ type, box }, projectBox) {
  const slices = (FRONT_DETAILS[type] ?? []).map(([left, top, right, bottom, fill]) => ({
    x: [left, right],
    y: [1 - bottom, 1 - top],
    fill,
  }));
  return listSlicedShapes(box, slices, projectBox);
}

export function listAppliancePlanShapes({ type, box }, projectBox) {
  const slices = (PLAN_DETAILS[type] ?? []).map(([left, back, right, front, fill]) => ({
    x: [left, right],
    z: [back, front],
    fill,
  }));
  return listSlicedShapes(box, slices, projectBox);
}

/** Returns the shapes of masonry: rect, crossed by diagonal lines. */
export function listHatchedShapes(rect, fill = DRAWING_COLORS.masonry) {
  const { minX, minY, maxX, maxY } = rect;
  // Each line joins the points of rect whose x and y have one sum.
  const lines = range(minX + minY + HATCH_PITCH_MM, maxX + maxY, HATCH_PITCH_MM).map((sum) => {
    const [x1, x2] = [Math.max(minX, sum - maxY), Math.min(maxX, sum - minY)];
    return { x1, y1: sum - x1, x2, y2: sum - x2 };
  });
  return [createShape(rect, fill), createLineShape(lines)];
}

function listPointShapes(type, rect) {
  return [createShape(rect, DRAWING_COLORS.points[type], (rect.maxX - rect.minX) / 2)];
}

/** Returns the shapes of obstacle in the front view of its wall. */
export function listObstacleFrontShapes(obstacle) {
  const { type } = obstacle;
  const box = getCarcassBox(obstacle);
  const projectBox = createItemProjector(WALL_PROJECTIONS[getItemWall(obstacle)], obstacle);
  const createSlice = (ranges, fill) => createShape(projectBox(sliceBox(box, ranges)), fill);

  if (isStructure(obstacle)) return listHatchedShapes(projectBox(box));
  if (type in DRAWING_COLORS.points) return listPointShapes(type, projectBox(box));
  if (type === 'window')
    return [createSlice({ x: [0, 0.5] }, PANE), createSlice({ x: [0.5, 1] }, PANE)];
  if (type !== 'door') return listApplianceFrontShapes({ type, box }, projectBox);
  const handleX = obstacle.hingeSide === 'right' ? [0.12, 0.28] : [0.72, 0.88];
  return [
    createSlice({}, WHITE),
    createSlice({ x: [0.07, 0.93], y: [0, 0.97] }, DRAWING_COLORS.masonry),
    createSlice({ x: handleX, y: [0.48, 0.49] }, DRAWING_COLORS.handle),
  ];
}

/** Returns the quarter circle that a door sweeps. */
function createSwingShape({ hingeSide, widthMm }, projectBox) {
  const formatPoint = (x, z) => {
    const { minX, minY } = projectBox({ minX: x, maxX: x, minY: 0, maxY: 0, minZ: z, maxZ: z });
    return `${minX} ${minY}`;
  };
  const hingeX = hingeSide === 'left' ? 0 : widthMm;
  const arc = `A${widthMm} ${widthMm} 0 0 ${Number(hingeSide === 'left')}`;
  return {
    path: `M${formatPoint(hingeX, 0)}L${formatPoint(widthMm - hingeX, 0)}${arc} ${formatPoint(hingeX, widthMm)}Z`,
    fill: 'none',
  };
}

/** Returns the shapes of obstacle in the plan. A window, door or point is drawn through its wall. */
export function listObstaclePlanShapes(obstacle) {
  const { type } = obstacle;
  const box = getCarcassBox(obstacle);
  const projectBox = createItemProjector(PLAN_PROJECTION, obstacle);

  if (type === 'column') return listHatchedShapes(projectBox(box));
  if (type === 'beam') return listHatchedShapes(projectBox(box), 'none');
  if (type === 'hood') return [createShape(projectBox(box), DRAWING_COLORS.raisedFootprint)];
  if (!isInWall(obstacle)) return listAppliancePlanShapes({ type, box }, projectBox);
  const fill = type === 'window' ? PANE : (DRAWING_COLORS.points[type] ?? WHITE);
  return [
    createShape(projectBox({ ...box, minZ: -WALL_THICKNESS_MM }), fill),
    ...(obstacle.hingeSide ? [createSwingShape(obstacle, projectBox)] : []),
  ];
}
