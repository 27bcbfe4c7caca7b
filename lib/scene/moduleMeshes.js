import groupBy from 'lodash/groupBy';
import { getHandleBox, listDrawnParts } from '../furniture/drawnParts';
import { getPartColor } from '../furniture/partColor';
import { buildBoardQuads } from './boardQuads';
import { areIntersecting, convertToBounds, getPartBounds } from './bounds';
import { buildFixtureQuads } from './fixtureQuads';
import { buildBarHandleQuads, buildMetalQuads } from './metalQuads';
import { X, Y, Z } from './vectors';
import { buildVertexArrays, TRIANGLES_PER_QUAD } from './vertexArrays';

export const FIXTURE_GROUP_KEY = 'fixtures';

// The distance behind the carcass's front at which the interior is darkest.
const FULL_OCCLUSION_DEPTH_MM = 600;

function isInsideCarcass({ widthMm, heightMm }, { corners }) {
  const xMm = (corners[0][X] + corners[2][X]) / 2;
  const yMm = (corners[0][Y] + corners[2][Y]) / 2;
  const zMm = (corners[0][Z] + corners[2][Z]) / 2;
  return xMm > 0 && xMm < widthMm && yMm > 0 && yMm < heightMm && zMm > 0;
}

/** Returns the ambient occlusion, from 0 to 1, of each corner of quad, or null if it has none. */
function listOcclusions(module, quad) {
  if (!isInsideCarcass(module, quad)) return null;
  const rangeMm = Math.max(module.depthMm, FULL_OCCLUSION_DEPTH_MM);
  return quad.corners.map((corner) => Math.max(0, module.depthMm - corner[Z]) / rangeMm);
}

/** Lists the boards that intersect board. An earlier one has priority on coplanar faces. */
function listObstacles(board, boards) {
  return boards
    .filter((other) => other !== board && areIntersecting(board.bounds, other.bounds))
    .map(({ bounds, index }) => ({ bounds, hasPriority: index < board.index }));
}

/** Returns the quads of parts, which are rigidly joined. Each quad has the key of its part. */
export function buildGroupQuads(module, parts) {
  const solids = parts.map((part, index) => ({ part, index, bounds: getPartBounds(part) }));
  const boards = solids.filter(({ part }) => part.finish !== 'metal');

  return solids.flatMap((solid) => {
    const { part } = solid;
    const color = getPartColor(module, part);
    const quads =
      part.finish === 'metal'
        ? buildMetalQuads(part, color)
        : buildBoardQuads(part, color, listObstacles(solid, boards));
    const handleBox = getHandleBox(module, part);
    if (handleBox) quads.push(...buildBarHandleQuads(convertToBounds(handleBox)));
    return quads.map((quad) => ({
      ...quad,
      partKey: part.key,
      occlusions: listOcclusions(module, quad),
    }));
  });
}

function createMesh(groupKey, quads) {
  return {
    groupKey,
    vertexArrays: buildVertexArrays(quads),
    quadPartKeys: quads.map((quad) => quad.partKey ?? null),
  };
}

/**
 * Returns one mesh for each rigid group of module, closed and in module coordinates, as
 * { groupKey, vertexArrays, quadPartKeys }. The carcass's groupKey is null.
 */
export function buildModuleMeshes(module) {
  const meshes = Object.values(groupBy(listDrawnParts(module), 'groupKey')).map((parts) =>
    createMesh(parts[0].groupKey, buildGroupQuads(module, parts)),
  );
  const fixtureQuads = buildFixtureQuads(module);
  if (fixtureQuads.length > 0) meshes.push(createMesh(FIXTURE_GROUP_KEY, fixtureQuads));
  return meshes;
}

/** Returns the key of the part that owns triangle faceIndex of mesh, or null for a fixture. */
export function findPartKey(mesh, faceIndex) {
  return mesh.quadPartKeys[Math.floor(faceIndex / TRIANGLES_PER_QUAD)];
}

const cacheByParts = new WeakMap();

/** Returns buildModuleMeshes(module), and the same meshes again after a move or a rotation. */
export function getModuleMeshes(module) {
  const { parts, constructionOptions, railClearanceMm } = module;
  const cached = cacheByParts.get(parts);
  if (
    cached?.constructionOptions === constructionOptions &&
    cached.railClearanceMm === railClearanceMm
  ) {
    return cached.meshes;
  }
  const meshes = buildModuleMeshes(module);
  cacheByParts.set(parts, { constructionOptions, railClearanceMm, meshes });
  return meshes;
}
