// The scene model that a client sees: the editor's, in a closed and decorated room.
import { AXES, getRange, setRange, translateBox } from '../geometry/boxes';
import { convertToWallBox, WALL_ROTATIONS, WALLS } from '../placement/walls';
import { getDrawnRoomBox } from '../scene/framing';
import {
  BOX_FACES,
  buildBoxQuads,
  buildCylinderQuads,
  createInnerQuad,
  CROSS_AXES,
} from '../scene/quads';
import { buildSceneModel, createSceneObject } from '../scene/sceneModel';
import { buildSolidQuads } from '../scene/solids';
import { createSurface } from '../scene/surfaces';
import { buildVertexArrays } from '../scene/vertexArrays';
import { listDownlights } from './lighting';
import { listModuleProps } from './moduleProps';
import { listRoomProps } from './roomProps';
import { getStyleSurfaces } from './styles';

// A side of the room that has no size ends this far beyond what the editor draws.
const OPEN_SIDE_MARGIN_MM = 1200;
// The floor, walls and ceiling run on past the room by this much. From inside, that is out of sight.
// From outside, the nearest wall is culled and they still fill the frame.
const SHELL_OVERHANG_MM = 12000;
const SKIRTING = { heightMm: 100, thicknessMm: 9, surface: createSurface('#F3F2EF') };
const DOWNLIGHT = {
  radiusMm: 45,
  thicknessMm: 6,
  surface: createSurface('#FFFFFF', { material: 'emissive' }),
};
// Props for more modules than this would be too small to see.
const MAX_DECORATED_MODULE_COUNT = 40;

function closeRoom(design) {
  const { room } = design;
  const { maxX, maxY, maxZ } = getDrawnRoomBox(design);
  return {
    ...design,
    room: {
      ...room,
      widthMm: room.widthMm ?? maxX + OPEN_SIDE_MARGIN_MM,
      depthMm: room.depthMm ?? maxZ + OPEN_SIDE_MARGIN_MM,
      heightMm: maxY,
    },
  };
}

function addOverhang(box, axes) {
  return axes.reduce((result, axis) => {
    const { min, max } = getRange(box, axis);
    return setRange(result, axis, { min: min - SHELL_OVERHANG_MM, max: max + SHELL_OVERHANG_MM });
  }, box);
}

function buildShellQuads(roomBox, { wall, floor }) {
  const ceiling = createSurface('#EEEEED');
  return BOX_FACES.map((face) => {
    const horizontalSurface = face.direction > 0 ? ceiling : floor;
    const box = addOverhang(roomBox, CROSS_AXES[face.axis]);
    return createInnerQuad(box, face, face.axis === 'y' ? horizontalSurface : wall);
  });
}

/** quads are in the coordinates of wall, with which they are hidden. */
function createWallObject(wall, quads, fields) {
  const item = { id: wall, xMm: 0, yMm: 0, zMm: 0, rotationDeg: WALL_ROTATIONS[wall] };
  return createSceneObject(quads, { item, ...fields });
}

function buildSkirtingObject(roomBox, wall) {
  const box = addOverhang(convertToWallBox(roomBox, wall), ['x']);
  const boardBox = { ...box, maxY: SKIRTING.heightMm, maxZ: box.minZ + SKIRTING.thicknessMm };
  return createWallObject(wall, buildBoxQuads(boardBox, SKIRTING.surface), { castsShadow: false });
}

function buildDownlightObject({ design, roomBox }) {
  const { radiusMm, thicknessMm, surface } = DOWNLIGHT;
  const box = {
    minX: -radiusMm,
    maxX: radiusMm,
    minY: -thicknessMm,
    maxY: 0,
    minZ: -radiusMm,
    maxZ: radiusMm,
  };
  const quads = listDownlights(design.modules, roomBox).flatMap(([x, y, z]) =>
    buildCylinderQuads(translateBox(box, { x, y, z }), 'y', surface, 16),
  );
  return createSceneObject(quads, { ownerId: 'ceiling', castsShadow: false });
}

/** Returns the scene objects of the props in and on module, which stands in design. */
export function listModulePropObjects(module, design) {
  if (design.modules.indexOf(module) >= MAX_DECORATED_MODULE_COUNT) return [];
  const quads = listModuleProps(module, design).flatMap((prop) => prop.quads);
  return quads.length > 0 ? [createSceneObject(quads, { item: module })] : [];
}

function listRoomPropObjects(model, worktopSurface) {
  return listRoomProps(model, worktopSurface).map(({ wall, box, solids, ownerId }) =>
    // A prop that lies against a wall would shade the room from the light that enters through it.
    createWallObject(wall, buildSolidQuads(box, solids), { ownerId, castsShadow: box.minY === 0 }),
  );
}

/**
 * Returns the scene model of design, which must have a module, in style. The props of its modules
 * are slow to build, so whoever draws a model that hasProps calls listModulePropObjects for each.
 */
export function buildPresentationModel(design, style) {
  const surfaces = getStyleSurfaces(design, style);
  const model = buildSceneModel(closeRoom(design), surfaces);
  return {
    ...model,
    hasProps: style.hasProps,
    box: addOverhang(model.box, Object.keys(AXES)),
    roomVertexArrays: buildVertexArrays(buildShellQuads(model.roomBox, surfaces)),
    objects: [
      ...model.objects,

      ...(style.hasProps ? listRoomPropObjects(model, surfaces.worktop) : []),
      ...WALLS.map((wall) => buildSkirtingObject(model.roomBox, wall)),
      buildDownlightObject(model),
    ],
  };
}
