// Panes of glass and mirror, in or without an aluminium frame.
import { SCENE_COLORS } from '../../constants/drawing';
import { GLAZING_COLORS } from '../../constants/materials';
import { getPartBox, PLANE_AXES } from '../furniture/partGeometry';
import { getFace, setRange } from '../geometry/boxes';
import { FRAME_WIDTH_MM, isFramed } from '../materials/surfaces';
import { buildBoxQuads } from './quads';
import { buildSolidQuads } from './solids';
import { createSurface } from './surfaces';

const MIRROR_THICKNESS_MM = 4;
const FRAME_SURFACE = createSurface(SCENE_COLORS.aluminium, { gloss: 0.45 });
const PANE_SURFACES = {
  glass: createSurface(GLAZING_COLORS.glass, { material: 'glass', gloss: 1 }),
  mirror: createSurface(GLAZING_COLORS.mirror, { material: 'mirror' }),
};

function listFramedSolids({ widthMm, heightMm, finish }) {
  const stile = Math.min(FRAME_WIDTH_MM / widthMm, 0.5);
  const rail = Math.min(FRAME_WIDTH_MM / heightMm, 0.5);
  const x = [stile, 1 - stile];
  return [
    { surface: FRAME_SURFACE, x: [0, stile] },
    { surface: FRAME_SURFACE, x: [1 - stile, 1] },
    { surface: FRAME_SURFACE, x, y: [0, rail] },
    { surface: FRAME_SURFACE, x, y: [1 - rail, 1] },
    { surface: PANE_SURFACES[finish], x, y: [rail, 1 - rail], z: [0.6, 0.85] },
  ];
}

export function buildGlazingQuads(part) {
  const solids = isFramed(part)
    ? listFramedSolids(part)
    : [{ surface: PANE_SURFACES[part.finish] }];
  return buildSolidQuads(getPartBox(part), solids);
}

/** Returns the mirror that is glued over the outer face of a board. */
export function buildGluedMirrorQuads(part) {
  const box = getPartBox(part);
  const axis = PLANE_AXES[part.plane].thickness;
  const min = getFace(box, axis, 1);
  const paneBox = setRange(box, axis, { min, max: min + MIRROR_THICKNESS_MM });
  return buildBoxQuads(paneBox, PANE_SURFACES.mirror);
}
