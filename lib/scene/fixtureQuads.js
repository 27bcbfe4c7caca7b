// Fixtures are the appliances and the stone worktop. They are only drawn, never cut or priced.
import { SCENE_COLORS } from '../../constants/sceneColors';
import { listAppliances } from '../furniture/appliances';
import { listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { getModuleTraits } from '../furniture/traits';
import { mergeBoxes, sliceBox, translateBox } from '../geometry/boxes';
import { buildBoxQuads, buildCylinderQuads, UVS_WITHOUT_EDGES } from './quads';
import { createSurface } from './surfaces';

const STEEL = createSurface(SCENE_COLORS.applianceSteel, { gloss: 0.45 });
const CHROME = createSurface(SCENE_COLORS.chrome, { gloss: 1 });
const BASIN = createSurface(SCENE_COLORS.sinkBasin, { gloss: 0.45 });
const TRIM = createSurface(SCENE_COLORS.applianceTrim, { gloss: 0.45 });
const GLASS = createSurface(SCENE_COLORS.applianceGlass, { gloss: 1 });
const STONE = createSurface(SCENE_COLORS.worktop);

const WORKTOP_THICKNESS_MM = 20;
const WORKTOP_OVERHANG_MM = 12;

const BURNERS = [0.17, 0.67].flatMap((x) =>
  [0.13, 0.55].map((z) => ({
    surface: TRIM,
    x: [x, x + 0.16],
    y: [1, 2.5],
    z: [z, z + 0.25],
    roundAxis: 'y',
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
    { surface: CHROME, x: [0.1, 0.9], y: [0.69, 0.72], z: [1.035, 1.07], roundAxis: 'x' },
    { surface: TRIM, x: [0.16, 0.22], y: [0.857, 0.923], z: [1.02, 1.05], roundAxis: 'z' },
    { surface: TRIM, x: [0.78, 0.84], y: [0.857, 0.923], z: [1.02, 1.05], roundAxis: 'z' },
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
    { surface: CHROME, x: [0.48, 0.52], y: [1, 22], z: [0.035, 0.105], roundAxis: 'y' },
    { surface: CHROME, x: [0.485, 0.515], y: [19.5, 21.2], z: [0.07, 0.55], roundAxis: 'z' },
  ],
  cooktop: [{ surface: GLASS }, ...BURNERS],
};

function buildApplianceQuads({ type, box }, liftMm) {
  return SOLIDS_BY_APPLIANCE[type].flatMap(({ surface, roundAxis, ...fractions }) => {
    const solidBox = translateBox(sliceBox(box, fractions), { y: liftMm });
    return roundAxis
      ? buildCylinderQuads(solidBox, roundAxis, surface, 12)
      : buildBoxQuads(solidBox, surface);
  });
}

function hasWorktop(module) {
  return getModuleTraits(module).hasWorktop;
}

// It has no edge lines, so that the worktops of adjacent modules look like one slab.
function buildWorktopQuads(module) {
  const { minX, maxX, maxY, maxZ } = listDrawnParts(module).map(getPartBox).reduce(mergeBoxes);
  const box = {
    minX,
    maxX,
    minY: maxY,
    maxY: maxY + WORKTOP_THICKNESS_MM,
    minZ: 0,
    maxZ: maxZ + WORKTOP_OVERHANG_MM,
  };
  return buildBoxQuads(box, STONE).map((quad) => ({ ...quad, uvs: UVS_WITHOUT_EDGES }));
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
