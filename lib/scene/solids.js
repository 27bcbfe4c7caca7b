// Appliances, obstacles and props are described as solids: { surface, x, y, z, buildQuads }. x, y
// and z are ranges as fractions of the whole thing's box, and default to all of it.
// buildQuads(box, surface) fills the solid's own box, and defaults to a cuboid.
import { vec3 } from 'gl-matrix';
import range from 'lodash/range';
import { sliceBox } from '../geometry/boxes';
import { getCenterPoint, getDiagonal } from '../geometry/points';
import { buildBoxQuads, buildCylinderQuads, UVS_WITHOUT_EDGES } from './quads';

const LATHE_SEGMENT_COUNT = 16;
const CYLINDER_SEGMENT_COUNT = 12;

/**
 * Returns the smooth surface through a grid of points. Seen from outside, each row runs right and
 * the rows run up.
 */
export function buildGridQuads(rows, surface) {
  const normalRows = rows.map((row, rowIndex) =>
    row.map((point, index) => {
      const right = vec3.subtract([], row[index + 1] ?? point, row[index - 1] ?? point);
      const above = rows[rowIndex + 1]?.[index] ?? point;
      const up = vec3.subtract([], above, rows[rowIndex - 1]?.[index] ?? point);
      return vec3.normalize(up, vec3.cross(up, right, up));
    }),
  );
  const listCellValues = (grid, rowIndex, index) => [
    grid[rowIndex][index],
    grid[rowIndex][index + 1],
    grid[rowIndex + 1][index + 1],
    grid[rowIndex + 1][index],
  ];
  return range(rows.length - 1).flatMap((rowIndex) =>
    range(rows[0].length - 1).map((index) => ({
      corners: listCellValues(rows, rowIndex, index),
      normals: listCellValues(normalRows, rowIndex, index),
      uvs: UVS_WITHOUT_EDGES,
      surface,
    })),
  );
}

/**
 * Returns the buildQuads of a surface of revolution about y. heights and radii are the fractions of
 * the box at each point of its profile. A roundness below 1 brings the section nearer a rectangle.
 */
export function createLathe({ heights, radii, roundness = 1 }) {
  const applyRoundness = (value) => Math.sign(value) * Math.abs(value) ** roundness;
  const section = range(LATHE_SEGMENT_COUNT + 1).map((index) => {
    const angleRad = (2 * Math.PI * (index + 0.5)) / LATHE_SEGMENT_COUNT;
    return {
      x: applyRoundness(-Math.sin(angleRad)) / 2,
      z: applyRoundness(-Math.cos(angleRad)) / 2,
    };
  });
  return (box, surface) => {
    const [centerX, , centerZ] = getCenterPoint(box);
    const [widthMm, heightMm, depthMm] = getDiagonal(box);
    const rows = radii.map((radius, index) =>
      section.map(({ x, z }) => [
        centerX + x * radius * widthMm,
        box.minY + heights[index] * heightMm,
        centerZ + z * radius * depthMm,
      ]),
    );
    return buildGridQuads(rows, surface);
  };
}

/** Returns the buildQuads of a cylinder along axis. */
export function createCylinder(axis, segmentCount = CYLINDER_SEGMENT_COUNT) {
  return (box, surface) => buildCylinderQuads(box, axis, surface, segmentCount);
}

export const buildCushionQuads = createLathe({
  heights: [0, 0.2, 0.75, 0.95, 1, 1],
  radii: [0.96, 1, 1, 0.975, 0.92, 0.001],
  roundness: 0.1,
});

export const buildSpheroidQuads = createLathe({
  heights: [0, 0.07, 0.25, 0.5, 0.75, 0.93, 1],
  radii: [0.01, 0.5, 0.87, 1, 0.87, 0.5, 0.001],
});

export const buildBowlQuads = createLathe({
  heights: [0, 0.25, 0.6, 1, 1, 0.5, 0.2, 0.15],
  radii: [0.45, 0.75, 0.92, 1, 0.95, 0.82, 0.5, 0.001],
});

export function buildSolidQuads(box, solids) {
  return solids.flatMap(({ surface, buildQuads = buildBoxQuads, ...fractions }) =>
    buildQuads(sliceBox(box, fractions), surface),
  );
}
