// A prop is { size, solids }: its [width, height, depth] in mm, and what lib/scene/solids.js draws.
import { mat4, vec3 } from 'gl-matrix';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import times from 'lodash/times';
import { getCenter, getLength } from '../geometry/boxes';
import { getCenterPoint, getDiagonal, UNIT_VECTORS } from '../geometry/points';
import { buildBoxQuads } from '../scene/quads';
import {
  buildBowlQuads,
  buildCushionQuads,
  buildGridQuads,
  buildSpheroidQuads,
  createCylinder,
  createLathe,
} from '../scene/solids';
import { createSurface } from '../scene/surfaces';
import { getHalton } from './lighting';

const FABRIC = { material: 'fabric' };
const CREAM = createSurface('#EEEAE2');
const CLAY = createSurface('#B0715A');
const SAND = createSurface('#D8C8B0');
const OLIVE = createSurface('#76836F');
const CHARCOAL = createSurface('#33353A');
const ORANGE = createSurface('#E8A530');
const ALUMINIUM = createSurface('#B9BCC0', { gloss: 0.3 });
const SCREEN = createSurface('#16181C', { gloss: 1 });
const WOOD = createSurface('#A87A4E', { material: 'veneer', grainDirection: UNIT_VECTORS.y });
const BARK = createSurface('#5B4B38', { material: 'foliage' });
const LEAVES = ['#4F6842', '#5F7B4D'].map((color) => createSurface(color, { material: 'foliage' }));
const CLOTHS = ['#EEEAE2', '#8497A8', '#3B4658', '#D8C8B0', '#B0715A', '#F4F2EE', '#76836F'].map(
  (color) => createSurface(color, FABRIC),
);

const LEAVES_PER_STEM = 18;
const SHIRT_PITCH_MM = 92;
const CURTAIN_STEP_MM = 12;

const buildVaseQuads = createLathe({
  heights: [0, 0.12, 0.3, 0.5, 0.68, 0.85, 1],
  radii: [0.58, 0.86, 1, 0.92, 0.62, 0.38, 0.4],
});
const buildPotQuads = createLathe({
  heights: [0, 0.25, 0.6, 1, 1, 0.9, 0.9],
  radii: [0.66, 0.9, 1, 0.86, 0.8, 0.8, 0.01],
});
const buildLampShadeQuads = createLathe({ heights: [0, 1, 1], radii: [1, 0.72, 0.01] });
const buildShirtQuads = createLathe({
  heights: [0, 0.04, 0.45, 0.8, 0.88, 0.95, 1],
  radii: [0.7, 0.96, 1, 1, 0.9, 0.45, 0.14],
  roundness: 0.6,
});

function getCloth(index) {
  return CLOTHS[index % CLOTHS.length];
}

/** Returns a strip through points, seen from both sides. It spans each of halfWidths × across. */
function buildRibbonQuads(points, across, halfWidths, surface) {
  const rows = points.map((point, index) =>
    [-1, 1].map((sign) => vec3.scaleAndAdd([], point, across, sign * halfWidths[index])),
  );
  return [rows, [...rows].reverse()].flatMap((sideRows) => buildGridQuads(sideRows, surface));
}

function buildLeafQuads(origin, lengthMm, index) {
  const [sine, cosine] = [Math.sin(index * 2.4), Math.cos(index * 2.4)];
  const tiltRad = 0.35 + 0.9 * getHalton(index, 3);
  const direction = [Math.sin(tiltRad) * sine, Math.cos(tiltRad), Math.sin(tiltRad) * cosine];
  return buildRibbonQuads(
    [0, 0.3, 0.62, 1].map((fraction) =>
      vec3.scaleAndAdd([], origin, direction, fraction * lengthMm),
    ),
    [cosine * lengthMm, 0, -sine * lengthMm],
    [0.01, 0.19, 0.17, 0.01],
    LEAVES[index % LEAVES.length],
  );
}

/** Returns the buildQuads of stemCount leafy stems that rise from the middle of the box's base. */
function createFoliage(stemCount) {
  return (box) => {
    const [centerX, , centerZ] = getCenterPoint(box);
    const [widthMm, heightMm] = getDiagonal(box);
    return range(stemCount).flatMap((stemIndex) => {
      const lean = Math.sqrt((stemIndex + 1) / stemCount);
      const getPoint = (fraction) => [
        centerX + 0.4 * widthMm * lean * Math.sin(stemIndex * 2.4) * fraction ** 2,
        box.minY + heightMm * (0.97 - 0.35 * lean ** 2) * fraction,
        centerZ + 0.4 * widthMm * lean * Math.cos(stemIndex * 2.4) * fraction ** 2,
      ];
      const stemPoints = [0, 0.4, 0.7, 1].map(getPoint);
      const stemQuads = [UNIT_VECTORS.x, UNIT_VECTORS.z].flatMap((across) =>
        buildRibbonQuads(stemPoints, across, Array(4).fill(heightMm / 300), BARK),
      );
      const leafQuads = range(LEAVES_PER_STEM).flatMap((leafIndex) =>
        buildLeafQuads(
          getPoint(1 - (0.55 * leafIndex) / LEAVES_PER_STEM),
          0.095 * heightMm,
          stemIndex * LEAVES_PER_STEM + leafIndex,
        ),
      );
      return [...stemQuads, ...leafQuads];
    });
  };
}

function buildCurtainQuads(box, surface) {
  const getDepthMm = (xMm) =>
    getCenter(box, 'z') + 0.4 * getLength(box, 'z') * Math.sin(xMm / 15 + 1.2 * Math.sin(xMm / 90));
  const rows = [box.minY, box.maxY].map((yMm) =>
    range(box.minX, box.maxX, CURTAIN_STEP_MM).map((xMm) => [xMm, yMm, getDepthMm(xMm)]),
  );
  return buildGridQuads(rows, surface);
}

function listStackSolids(surfaces, buildQuads) {
  return surfaces.map((surface, index) => ({
    surface,
    x: [0.025 * index, 1 - 0.02 * index],
    y: [index / surfaces.length, (index + 0.96) / surfaces.length],
    z: [0, 1 - 0.03 * index],
    buildQuads,
  }));
}

function createFoldedClothes(clothIndices) {
  return {
    size: [260, 45 * clothIndices.length, 280],
    solids: listStackSolids(clothIndices.map(getCloth), buildCushionQuads),
  };
}

export const PROPS = {
  tallVase: { size: [130, 270, 130], solids: [{ surface: CREAM, buildQuads: buildVaseQuads }] },
  smallVase: { size: [115, 140, 115], solids: [{ surface: CLAY, buildQuads: buildVaseQuads }] },
  bottle: { size: [60, 150, 60], solids: [{ surface: OLIVE, buildQuads: buildVaseQuads }] },
  sprigs: {
    size: [240, 440, 240],
    solids: [
      { surface: CLAY, x: [0.24, 0.76], y: [0, 0.4], z: [0.24, 0.76], buildQuads: buildVaseQuads },
      { buildQuads: createFoliage(4) },
    ],
  },
  floorPlant: {
    size: [560, 1500, 560],
    solids: [
      { surface: SAND, x: [0.2, 0.8], y: [0, 0.25], z: [0.2, 0.8], buildQuads: buildPotQuads },
      { buildQuads: createFoliage(8) },
    ],
  },
  fruitBowl: {
    size: [400, 310, 440],
    solids: [
      { surface: WOOD, x: [0, 0.775], z: [0, 0.04], buildQuads: createCylinder('z', 32) },
      { surface: CHARCOAL, x: [0.35, 1], y: [0, 0.24], z: [0.3, 0.9], buildQuads: buildBowlQuads },
      ...[
        [0.45, 0.5],
        [0.7, 0.52],
        [0.58, 0.39],
        [0.57, 0.64],
      ].map(([x, z]) => ({
        surface: ORANGE,
        x: [x, x + 0.19],
        y: [0.12, 0.365],
        z: [z, z + 0.17],
        buildQuads: buildSpheroidQuads,
      })),
    ],
  },
  bowls: {
    size: [180, 110, 180],
    solids: [0, 0.2, 0.4].map((y) => ({
      surface: SAND,
      y: [y, y + 0.6],
      buildQuads: buildBowlQuads,
    })),
  },
  bookStack: { size: [260, 84, 180], solids: listStackSolids([CREAM, CLAY, SAND]) },
  bookRow: {
    size: [220, 240, 160],
    solids: times(7, (index) => ({
      surface: getCloth(index * 3),
      x: [index / 7, (index + 0.94) / 7],
      y: [0, 1 - 0.22 * getHalton(index, 3)],
    })),
  },
  foldedShirts: createFoldedClothes([2, 1, 0]),
  foldedTowels: createFoldedClothes([6, 3]),
  lamp: {
    size: [230, 400, 230],
    solids: [
      { surface: CLAY, x: [0.22, 0.78], y: [0, 0.56], z: [0.22, 0.78], buildQuads: buildVaseQuads },
      { surface: CREAM, y: [0.54, 1], buildQuads: buildLampShadeQuads },
    ],
  },
  laptop: {
    size: [330, 225, 230],
    solids: [
      { surface: ALUMINIUM, y: [0, 0.06] },
      { surface: ALUMINIUM, y: [0.06, 1], z: [0, 0.03] },
      { surface: SCREEN, x: [0.02, 0.98], y: [0.1, 0.97], z: [0.03, 0.04] },
    ],
  },
  rug: {
    size: [2000, 12, 1400],
    solids: [{ surface: createSurface('#DAD3C7', FABRIC), buildQuads: buildCushionQuads }],
  },
  towel: {
    size: [400, 560, 70],
    solids: [
      { surface: ALUMINIUM, y: [0.95, 0.98], z: [0.45, 0.7], buildQuads: createCylinder('x') },
      ...[0, 0.96].map((x) => ({
        surface: ALUMINIUM,
        x: [x, x + 0.04],
        y: [0.95, 0.98],
        z: [0, 0.6],
      })),
      { surface: getCloth(6), x: [0.12, 0.88], z: [0.25, 0.9], buildQuads: buildCushionQuads },
    ],
  },
  curtain: {
    solids: [{ surface: createSurface('#F7F5F0', FABRIC), buildQuads: buildCurtainQuads }],
  },
  framedPrint: {
    size: [620, 840, 25],
    solids: [
      { surface: BARK, z: [0, 0.7] },
      { surface: CREAM, x: [0.03, 0.97], y: [0.022, 0.978], z: [0.7, 0.8] },
      {
        surface: CLAY,
        x: [0.16, 0.74],
        y: [0.4, 0.83],
        z: [0.8, 0.9],
        buildQuads: createCylinder('z', 32),
      },
      {
        surface: OLIVE,
        x: [0.4, 0.82],
        y: [0.17, 0.48],
        z: [0.8, 1],
        buildQuads: createCylinder('z', 32),
      },
    ],
  },
};

/** Returns a row of shirts that fills box, whose top is the underside of their rod. */
export function buildHangingClothesQuads(box) {
  const [, heightMm, depthMm] = getDiagonal(box);
  const positionsMm = range(
    box.minX + 1.2 * SHIRT_PITCH_MM,
    box.maxX - SHIRT_PITCH_MM,
    SHIRT_PITCH_MM,
  );
  return positionsMm.flatMap((xMm, index) => {
    const minY = -heightMm * (1 - 0.2 * getHalton(index, 3));
    const shirtBox = {
      minX: -depthMm / 2,
      maxX: depthMm / 2,
      minY,
      maxY: -40,
      minZ: -22,
      maxZ: 22,
    };
    const hookBox = { minX: -3, maxX: 3, minY: -45, maxY: 0, minZ: -3, maxZ: 3 };
    // Each is rotated a little out of square, so that its side shows from the front.
    const rotation = mat4.fromYRotation([], 1.22 + 0.12 * getHalton(index, 2));
    const origin = [xMm, box.maxY, getCenter(box, 'z')];
    // Adjacent quads share their corners and normals.
    const rotateAboutY = memoize((vector) => vec3.transformMat4([], vector, rotation));
    const moveCorner = memoize((corner) => vec3.add([], rotateAboutY(corner), origin));
    const cloth = getCloth(index + Math.round(Math.abs(box.minX + box.maxY)));
    return [...buildShirtQuads(shirtBox, cloth), ...buildBoxQuads(hookBox, CHARCOAL)].map(
      (quad) => ({
        ...quad,
        corners: quad.corners.map(moveCorner),
        normals: quad.normals.map(rotateAboutY),
      }),
    );
  });
}
