// Fixtures are the appliances and the stone worktop. They are only drawn, never cut or priced.
import { SCENE_COLORS } from '../../constants/sceneColors';
import { listAppliances } from '../furniture/appliances';
import { convertToBounds, getModuleBounds, getSize } from './bounds';
import { buildBoxQuads, buildCylinderQuads, createSurface, UVS_WITHOUT_EDGES } from './quads';
import { AXES, X, Y, Z } from './vectors';

const STEEL = createSurface(SCENE_COLORS.applianceSteel, 0.45);
const CHROME = createSurface(SCENE_COLORS.chrome, 1);
const BASIN = createSurface(SCENE_COLORS.sinkBasin, 0.45);
const TRIM = createSurface(SCENE_COLORS.applianceTrim, 0.45);
const GLASS = createSurface(SCENE_COLORS.applianceGlass, 1);
const STONE = createSurface(SCENE_COLORS.worktop);

const WORKTOP_KINDS = ['base', 'drawerBank', 'spiceRack'];
const WORKTOP_THICKNESS_MM = 20;
const WORKTOP_OVERHANG_MM = 12;

const BURNERS = [0.17, 0.67].flatMap((x) =>
  [0.13, 0.55].map((z) => ({
    surface: TRIM,
    x: [x, x + 0.16],
    y: [1, 2.5],
    z: [z, z + 0.25],
    roundAxis: Y,
  })),
);

// x, y and z are ranges as fractions of the appliance's box, and default to all of it. A solid with
// a roundAxis is a cylinder.
const SOLIDS_BY_APPLIANCE = {
  fridge: [
    { surface: TRIM, z: [0, 0.9] },
    { surface: STEEL, y: [0.03, 0.68], z: [0.9, 1] },
    { surface: STEEL, y: [0.688, 1], z: [0.9, 1] },
    { surface: TRIM, x: [0.06, 0.085], y: [0.42, 0.65], z: [1, 1.03] },
    { surface: TRIM, x: [0.06, 0.085], y: [0.72, 0.86], z: [1, 1.03] },
  ],
  oven: [
    { surface: STEEL, z: [0, 1.02] },
    { surface: GLASS, x: [0.04, 0.96], y: [0.05, 0.78], z: [1.02, 1.035] },
    { surface: GLASS, x: [0.38, 0.62], y: [0.85, 0.93], z: [1.02, 1.03] },
    { surface: CHROME, x: [0.1, 0.9], y: [0.69, 0.72], z: [1.035, 1.07], roundAxis: X },
    { surface: TRIM, x: [0.16, 0.22], y: [0.857, 0.923], z: [1.02, 1.05], roundAxis: Z },
    { surface: TRIM, x: [0.78, 0.84], y: [0.857, 0.923], z: [1.02, 1.05], roundAxis: Z },
  ],
  microwave: [
    { surface: STEEL, z: [0, 1.02] },
    { surface: GLASS, x: [0.06, 0.73], y: [0.12, 0.88], z: [1.02, 1.035] },
    { surface: TRIM, x: [0.75, 0.94], y: [0.12, 0.88], z: [1.02, 1.035] },
  ],
  sink: [
    { surface: STEEL, z: [0, 0.14] },
    { surface: STEEL, z: [0.94, 1] },
    { surface: STEEL, x: [0, 0.04], z: [0.14, 0.94] },
    { surface: STEEL, x: [0.96, 1], z: [0.14, 0.94] },
    { surface: BASIN, x: [0.04, 0.96], y: [0, 0.3], z: [0.14, 0.94] },
    { surface: CHROME, x: [0.48, 0.52], y: [1, 22], z: [0.035, 0.105], roundAxis: Y },
    { surface: CHROME, x: [0.485, 0.515], y: [19.5, 21.2], z: [0.07, 0.55], roundAxis: Z },
  ],
  cooktop: [{ surface: GLASS }, ...BURNERS],
};

function buildApplianceQuads({ type, box }, liftMm) {
  const bounds = convertToBounds({ ...box, minY: box.minY + liftMm, maxY: box.maxY + liftMm });
  const size = getSize(bounds);
  return SOLIDS_BY_APPLIANCE[type].flatMap((solid) => {
    const { surface, roundAxis, x = [0, 1], y = [0, 1], z = [0, 1] } = solid;
    const ranges = [x, y, z];
    const [min, max] = [0, 1].map((endIndex) =>
      AXES.map((axis) => bounds.min[axis] + size[axis] * ranges[axis][endIndex]),
    );
    return roundAxis === undefined
      ? buildBoxQuads({ min, max }, surface)
      : buildCylinderQuads({ min, max }, roundAxis, surface, 12);
  });
}

function hasWorktop({ kind, parts }) {
  return WORKTOP_KINDS.includes(kind) && !parts.some((part) => part.role === 'top');
}

// It has no edge lines, so that the worktops of adjacent modules look like one slab.
function buildWorktopQuads(module) {
  const { min, max } = getModuleBounds(module);
  const bounds = {
    min: [min[X], max[Y], 0],
    max: [max[X], max[Y] + WORKTOP_THICKNESS_MM, max[Z] + WORKTOP_OVERHANG_MM],
  };
  return buildBoxQuads(bounds, STONE).map((quad) => ({ ...quad, uvs: UVS_WITHOUT_EDGES }));
}

export function buildFixtureQuads(module) {
  const liftMm = hasWorktop(module) ? WORKTOP_THICKNESS_MM : 0;
  return listAppliances(module)
    .flatMap((appliance) => buildApplianceQuads(appliance, liftMm))
    .concat(hasWorktop(module) ? buildWorktopQuads(module) : []);
}

export function hasFixtures(module) {
  return hasWorktop(module) || listAppliances(module).length > 0;
}
