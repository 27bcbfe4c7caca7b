import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { SCENE_COLORS } from '../../constants/drawing';
import { getPartBox } from '../furniture/partGeometry';
import { AXES, getLength, sliceBox, translateBox } from '../geometry/boxes';
import { getCenterPoint } from '../geometry/points';
import { buildBoxQuads, buildCylinderQuads } from './quads';
import { createSurface } from './surfaces';

const METAL_SURFACE = createSurface(SCENE_COLORS.chrome, { gloss: 1 });
const HANDLE_SURFACE = createSurface(SCENE_COLORS.handle, { gloss: 1 });
const HANDLE_POST_OFFSET_FRACTIONS = [-0.35, 0.35];
const FOOT_PAD = { y: [0, 0.12] };
const FOOT_STEM = { x: [0.12, 0.88], y: [0.12, 1], z: [0.12, 0.88] };
const WIRE_MM = 5;
const WIRE_PITCH_MM = 35;

function buildFootQuads(box, surface) {
  return [FOOT_PAD, FOOT_STEM].flatMap((fractions) =>
    buildCylinderQuads(sliceBox(box, fractions), 'y', surface),
  );
}

function buildRodQuads(box, surface) {
  const lengthAxis = maxBy(Object.keys(AXES), (axis) => getLength(box, axis));
  return buildCylinderQuads(box, lengthAxis, surface, 12);
}

function buildWireRackQuads(box, surface) {
  const { minX, maxX, minY, minZ, maxZ } = box;
  const wireLayer = { minY, maxY: minY + WIRE_MM, minZ: minZ + WIRE_MM, maxZ: maxZ - WIRE_MM };
  const wires = range(minX, maxX - WIRE_MM, WIRE_PITCH_MM).map((xMm) => ({
    ...wireLayer,
    minX: xMm,
    maxX: xMm + WIRE_MM,
  }));
  const rims = [minZ, maxZ - WIRE_MM].map((zMm) => ({ ...box, minZ: zMm, maxZ: zMm + WIRE_MM }));
  return [...rims, ...wires].flatMap((bar) => buildBoxQuads(bar, surface));
}

const BUILDERS_BY_ROLE = {
  foot: buildFootQuads,
  hanger: buildRodQuads,
  dishShelf: buildWireRackQuads,
};

export function buildMetalQuads(part) {
  const buildQuads = BUILDERS_BY_ROLE[part.role] ?? buildBoxQuads;
  return buildQuads(getPartBox(part), METAL_SURFACE);
}

/** Returns a round bar on two posts. It fills box, whose minZ is on the front. */
export function buildBarHandleQuads(box) {
  const [lengthAxis, widthAxis] =
    getLength(box, 'x') > getLength(box, 'y') ? ['x', 'y'] : ['y', 'x'];
  const diameterMm = Math.min(getLength(box, widthAxis), getLength(box, 'z') / 2);
  const [xMm, yMm] = getCenterPoint(box);
  const radiusMm = diameterMm / 3;
  const centerPost = {
    minX: xMm - radiusMm,
    maxX: xMm + radiusMm,
    minY: yMm - radiusMm,
    maxY: yMm + radiusMm,
    minZ: box.minZ,
    maxZ: box.maxZ - diameterMm / 2,
  };
  const posts = HANDLE_POST_OFFSET_FRACTIONS.map((fraction) =>
    translateBox(centerPost, { [lengthAxis]: getLength(box, lengthAxis) * fraction }),
  );
  return [
    ...buildCylinderQuads({ ...box, minZ: box.maxZ - diameterMm }, lengthAxis, HANDLE_SURFACE),
    ...posts.flatMap((post) => buildBoxQuads(post, HANDLE_SURFACE)),
  ];
}
