// Fixtures are a module's appliances and the room's obstacles. They are drawn, never cut or priced.
import { SCENE_COLORS } from '../../constants/drawing';
import { listAppliances } from '../furniture/appliances';
import { translateBox } from '../geometry/boxes';
import { getCarcassBox } from '../placement/moduleBox';
import { WORKTOP_THICKNESS_MM } from '../rooms/worktops';
import { buildCushionQuads, buildSolidQuads, createCylinder, createLathe } from './solids';
import { createSurface } from './surfaces';

const STEEL = createSurface(SCENE_COLORS.applianceSteel, { gloss: 0.45 });
const CHROME = createSurface(SCENE_COLORS.chrome, { gloss: 1 });
const BASIN = createSurface(SCENE_COLORS.sinkBasin, { gloss: 0.45 });
const TRIM = createSurface(SCENE_COLORS.applianceTrim);
const BLACK_GLASS = createSurface(SCENE_COLORS.applianceGlass, { gloss: 1 });
const ENAMEL = createSurface(SCENE_COLORS.enamel, { gloss: 0.08 });
const PAINT = createSurface(SCENE_COLORS.enamel);
const DAYLIGHT = createSurface(SCENE_COLORS.daylight, { material: 'emissive' });
const LINEN = createSurface(SCENE_COLORS.linen, { material: 'fabric' });
const UPHOLSTERY = createSurface(SCENE_COLORS.upholstery, { material: 'fabric' });
const BLANKET = createSurface(SCENE_COLORS.blanket, { material: 'fabric' });

const ALONG_X = { buildQuads: createCylinder('x') };
const ALONG_Y = { buildQuads: createCylinder('y') };
const ALONG_Z = { buildQuads: createCylinder('z') };
const DISC = { buildQuads: createCylinder('z', 32) };
const CUSHION = { buildQuads: buildCushionQuads };
const PILLOW = {
  buildQuads: createLathe({
    heights: [0, 0.2, 0.45, 0.7, 0.92, 1],
    radii: [0.7, 0.93, 1, 0.9, 0.55, 0.01],
    roundness: 0.35,
  }),
};

function listBurners(y) {
  return [0.17, 0.67].flatMap((x) =>
    [0.13, 0.55].map((z) => ({ surface: TRIM, x: [x, x + 0.16], y, z: [z, z + 0.25], ...ALONG_Y })),
  );
}

const SOLIDS_BY_TYPE = {
  fridge: [
    { surface: BASIN, z: [0, 0.89] },
    { surface: TRIM, x: [0.01, 0.99], y: [0, 0.995], z: [0.89, 0.91] },
    { surface: STEEL, y: [0.03, 0.68], z: [0.91, 1] },
    { surface: STEEL, y: [0.688, 1], z: [0.91, 1] },
    { surface: TRIM, x: [0.06, 0.085], y: [0.42, 0.65], z: [1, 1.03] },
    { surface: TRIM, x: [0.06, 0.085], y: [0.72, 0.86], z: [1, 1.03] },
    { surface: TRIM, x: [0.005, 0.995], y: [0.68, 0.688], z: [0.91, 0.995] },
  ],
  oven: [
    { surface: STEEL, z: [0, 1.02] },
    { surface: BLACK_GLASS, x: [0.04, 0.96], y: [0.05, 0.78], z: [1.02, 1.035] },
    { surface: BLACK_GLASS, x: [0.38, 0.62], y: [0.85, 0.93], z: [1.02, 1.03] },
    { surface: CHROME, x: [0.1, 0.9], y: [0.69, 0.72], z: [1.035, 1.07], ...ALONG_X },
    { surface: TRIM, x: [0.16, 0.22], y: [0.857, 0.923], z: [1.02, 1.05], ...ALONG_Z },
    { surface: TRIM, x: [0.78, 0.84], y: [0.857, 0.923], z: [1.02, 1.05], ...ALONG_Z },
  ],
  microwave: [
    { surface: STEEL, z: [0, 1.02] },
    { surface: BLACK_GLASS, x: [0.06, 0.73], y: [0.12, 0.88], z: [1.02, 1.035] },
    { surface: TRIM, x: [0.75, 0.94], y: [0.12, 0.88], z: [1.02, 1.035] },
  ],
  sink: [
    { surface: STEEL, y: [0, 0.4], z: [0, 0.14] },
    { surface: STEEL, y: [0, 0.4], z: [0.94, 1] },
    { surface: STEEL, x: [0, 0.04], y: [0, 0.4], z: [0.14, 0.94] },
    { surface: STEEL, x: [0.96, 1], y: [0, 0.4], z: [0.14, 0.94] },
    { surface: BASIN, x: [0.04, 0.96], y: [0, 0.25], z: [0.14, 0.94] },
    { surface: CHROME, x: [0.48, 0.52], y: [0, 22], z: [0.035, 0.105], ...ALONG_Y },
    { surface: CHROME, x: [0.485, 0.515], y: [19.5, 21.2], z: [0.07, 0.55], ...ALONG_Z },
  ],
  basin: [
    {
      surface: ENAMEL,
      x: [0.12, 0.88],
      y: [0, 9],
      z: [0.1, 1.08],
      buildQuads: createLathe({
        heights: [0, 0.3, 0.95, 1, 1, 0.9, 0.3, 0.15, 0.1],
        radii: [0.82, 0.94, 1, 0.99, 0.95, 0.94, 0.86, 0.6, 0.01],
        roundness: 0.35,
      }),
    },
    { surface: CHROME, x: [0.475, 0.525], y: [0, 19], z: [-0.05, 0.05], ...ALONG_Y },
    { surface: CHROME, x: [0.482, 0.518], y: [16, 17.7], z: [0, 0.45], ...ALONG_Z },
  ],
  cooktop: [{ surface: BLACK_GLASS }, ...listBurners([1, 2.5])],
  stove: [
    { surface: TRIM, x: [0.03, 0.97], y: [0, 0.08], z: [0.05, 0.88] },
    { surface: STEEL, y: [0.08, 0.965], z: [0, 0.94] },
    { surface: BLACK_GLASS, y: [0.965, 0.978], z: [0, 0.95] },
    { surface: BLACK_GLASS, x: [0.04, 0.96], y: [0.16, 0.8], z: [0.94, 0.955] },
    { surface: CHROME, x: [0.1, 0.9], y: [0.735, 0.76], z: [0.965, 1], ...ALONG_X },
    ...listBurners([0.978, 1]),
    ...[0.12, 0.3, 0.475, 0.65, 0.83].map((x) => ({
      surface: TRIM,
      x: [x, x + 0.05],
      y: [0.86, 0.9],
      z: [0.94, 0.98],
      ...ALONG_Z,
    })),
  ],
  hood: [
    { surface: STEEL, y: [0.05, 1] },
    { surface: TRIM, x: [0.05, 0.95], y: [0, 0.05], z: [0.08, 0.92] },
    { surface: BLACK_GLASS, x: [0.36, 0.64], y: [0.25, 0.45], z: [1, 1.006] },
  ],
  washer: [
    { surface: ENAMEL, z: [0, 0.94] },
    { surface: STEEL, x: [0.15, 0.85], y: [0.22, 0.714], z: [0.94, 0.99], ...DISC },
    { surface: BLACK_GLASS, x: [0.23, 0.77], y: [0.277, 0.657], z: [0.99, 1], ...DISC },
    { surface: BLACK_GLASS, x: [0.64, 0.92], y: [0.87, 0.94], z: [0.94, 0.946] },
    { surface: CHROME, x: [0.44, 0.56], y: [0.863, 0.947], z: [0.94, 0.975], ...ALONG_Z },
  ],
  dishwasher: [
    { surface: TRIM, x: [0.01, 0.99], y: [0, 0.99], z: [0, 0.93] },
    { surface: STEEL, y: [0.1, 0.85] },
    { surface: STEEL, y: [0.86, 1] },
    { surface: BLACK_GLASS, x: [0.35, 0.65], y: [0.905, 0.955], z: [1, 1.005] },
  ],
  tv: [
    { surface: TRIM, x: [0.3, 0.7], y: [0.3, 0.7], z: [0, 0.6] },
    { surface: TRIM, z: [0.6, 0.95] },
    { surface: BLACK_GLASS, x: [0.008, 0.992], y: [0.02, 0.986], z: [0.95, 1] },
  ],
  bed: [
    { surface: UPHOLSTERY, x: [0.02, 0.98], y: [0, 0.52], z: [0, 0.985], ...CUSHION },
    { surface: LINEN, x: [0.015, 0.985], y: [0.5, 0.96], z: [0, 0.99], ...CUSHION },
    { surface: LINEN, y: [0.36, 1], z: [0.27, 1], ...CUSHION },
    { surface: BLANKET, x: [-0.012, 1.012], y: [0.28, 1.025], z: [0.62, 0.9], ...CUSHION },
    { surface: LINEN, x: [0.06, 0.48], y: [0.94, 1.25], z: [0.02, 0.24], ...PILLOW },
    { surface: LINEN, x: [0.52, 0.94], y: [0.94, 1.25], z: [0.02, 0.24], ...PILLOW },
  ],
  window: [
    { surface: DAYLIGHT, x: [0.035, 0.965], y: [0.04, 0.96], z: [0, 0.55] },
    { surface: PAINT, y: [0, 0.04] },
    { surface: PAINT, y: [0.96, 1] },
    ...[0, 0.4825, 0.965].map((x) => ({ surface: PAINT, x: [x, x + 0.035], y: [0.04, 0.96] })),
  ],
  door: [
    { surface: PAINT, x: [0.075, 0.925], y: [0.003, 0.973], z: [0, 0.7] },
    { surface: BASIN, x: [0.07, 0.93], y: [0, 0.975], z: [0, 0.55] },
    { surface: PAINT, x: [0, 0.07], y: [0, 0.975] },
    { surface: PAINT, x: [0.93, 1], y: [0, 0.975] },
    { surface: PAINT, y: [0.975, 1] },
    { surface: CHROME, x: [0.83, 0.87], y: [0.485, 0.5], z: [0.7, 3], ...ALONG_Z },
    { surface: CHROME, x: [0.7, 0.86], y: [0.488, 0.497], z: [2.2, 3.1], ...ALONG_X },
  ],
  socket: [
    { surface: PAINT },
    { surface: BASIN, x: [0.25, 0.75], y: [0.42, 0.58], z: [1, 1.2], ...ALONG_Z },
  ],
  water: [{ surface: CHROME, ...ALONG_Z }],
  drain: [{ surface: BASIN, ...ALONG_Z }],
  gas: [{ surface: createSurface(SCENE_COLORS.brass, { gloss: 1 }), ...ALONG_Z }],
};

function mirrorSolid({ x = [0, 1], ...solid }) {
  return { ...solid, x: [1 - x[1], 1 - x[0]] };
}

/** Returns the quads of obstacle, in its own coordinates. A column or beam has wallSurface. */
export function buildObstacleQuads(obstacle, wallSurface) {
  const solids = SOLIDS_BY_TYPE[obstacle.type] ?? [{ surface: wallSurface }];
  return buildSolidQuads(
    getCarcassBox(obstacle),
    obstacle.hingeSide === 'right' ? solids.map(mirrorSolid) : solids,
  );
}

/** Returns [{ type, box }] for the appliances of module. One on top stands on the worktop. */
export function listFixtures(module) {
  return listAppliances(module).map(({ type, box }) => ({
    type,
    box: translateBox(box, { y: box.minY >= module.heightMm ? WORKTOP_THICKNESS_MM : 0 }),
  }));
}

export function buildFixtureQuads({ type, box }) {
  return buildSolidQuads(box, SOLIDS_BY_TYPE[type]);
}
