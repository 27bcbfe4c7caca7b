import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import { SCENE_COLORS } from '../../constants/sceneColors';
import { getCenter, getPartBounds, getSize, replaceExtent } from './bounds';
import { buildBoxQuads, buildCylinderQuads, createSurface } from './quads';
import { AXES, movePoint, X, Y, Z } from './vectors';

const HANDLE_SURFACE = createSurface(SCENE_COLORS.handle, 1);
const HANDLE_POST_FRACTIONS = [0.15, 0.85];
const FOOT_PAD_HEIGHT_FRACTION = 0.12;
const FOOT_STEM_INSET_FRACTION = 0.12;
const WIRE_MM = 5;
const WIRE_PITCH_MM = 35;

function buildFootQuads(bounds, surface) {
  const { min, max } = bounds;
  const size = getSize(bounds);
  const padTopMm = min[Y] + size[Y] * FOOT_PAD_HEIGHT_FRACTION;
  const stemBounds = {
    min: movePoint(min, size, FOOT_STEM_INSET_FRACTION),
    max: movePoint(max, size, -FOOT_STEM_INSET_FRACTION),
  };
  return [
    replaceExtent(bounds, Y, min[Y], padTopMm),
    replaceExtent(stemBounds, Y, padTopMm, max[Y]),
  ].flatMap((section) => buildCylinderQuads(section, Y, surface));
}

function buildRodQuads(bounds, surface) {
  const size = getSize(bounds);
  const lengthAxis = maxBy(AXES, (axis) => size[axis]);
  return buildCylinderQuads(bounds, lengthAxis, surface, 12);
}

function buildWireRackQuads(bounds, surface) {
  const { min, max } = bounds;
  const wireLayer = {
    min: [min[X], min[Y], min[Z] + WIRE_MM],
    max: [max[X], min[Y] + WIRE_MM, max[Z] - WIRE_MM],
  };
  const wires = range(min[X], max[X] - WIRE_MM, WIRE_PITCH_MM).map((xMm) =>
    replaceExtent(wireLayer, X, xMm, xMm + WIRE_MM),
  );
  const rims = [min[Z], max[Z] - WIRE_MM].map((zMm) =>
    replaceExtent(bounds, Z, zMm, zMm + WIRE_MM),
  );
  return [...rims, ...wires].flatMap((bar) => buildBoxQuads(bar, surface));
}

const BUILDERS_BY_ROLE = {
  foot: buildFootQuads,
  hanger: buildRodQuads,
  dishShelf: buildWireRackQuads,
};

export function buildMetalQuads(part, hexColor) {
  const buildQuads = BUILDERS_BY_ROLE[part.role] ?? buildBoxQuads;
  return buildQuads(getPartBounds(part), createSurface(hexColor, 1));
}

/** Returns a round bar on two posts. It fills bounds, whose minimum z is on the front. */
export function buildBarHandleQuads(bounds) {
  const { min, max } = bounds;
  const size = getSize(bounds);
  const [lengthAxis, widthAxis] = size[X] > size[Y] ? [X, Y] : [Y, X];
  const diameterMm = Math.min(size[widthAxis], size[Z] / 2);
  const bar = replaceExtent(bounds, Z, max[Z] - diameterMm, max[Z]);
  const posts = HANDLE_POST_FRACTIONS.map((fraction) => {
    const center = getCenter(bounds);
    center[lengthAxis] = min[lengthAxis] + size[lengthAxis] * fraction;
    const radiusMm = diameterMm / 3;
    return {
      min: [center[X] - radiusMm, center[Y] - radiusMm, min[Z]],
      max: [center[X] + radiusMm, center[Y] + radiusMm, max[Z] - diameterMm / 2],
    };
  });
  return [
    ...buildCylinderQuads(bar, lengthAxis, HANDLE_SURFACE),
    ...posts.flatMap((post) => buildBoxQuads(post, HANDLE_SURFACE)),
  ];
}
