import groupBy from 'lodash/groupBy';
import { getHandleBox, isFrontPart, listDrawnParts } from '../furniture/drawnParts';
import { getPartColor } from '../furniture/partColor';
import { buildBoardQuads } from './boardQuads';
import { areIntersecting, convertToBounds, getPartBounds } from './bounds';
import { buildFixtureQuads } from './fixtureQuads';
import { buildBarHandleQuads, buildMetalQuads } from './metalQuads';
import { getBoxFace } from './quads';
import { X, Y, Z } from './vectors';
import { buildVertexArrays, TRIANGLES_PER_QUAD } from './vertexArrays';

export const FIXTURE_GROUP_KEY = 'fixtures';

// The distance behind the carcass's front at which the interior is darkest.
const FULL_OCCLUSION_DEPTH_MM = 600;
const OUTER_FACE = getBoxFace(Z, 1);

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

/** Gives the outer face of a front the gap around it, which the shader closes from a distance. */
function setFrontGap(module, quads) {
  for (const quad of quads) {
    if (quad.normals === OUTER_FACE.normals) quad.gapMm = module.constructionOptions.doorGapMm;
  }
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
    if (isFrontPart(part)) setFrontGap(module, quads);
    const handleBox = getHandleBox(module, part);
    if (handleBox) quads.push(...buildBarHandleQuads(convertToBounds(handleBox)));
    for (const quad of quads) {
      quad.partKey = part.key;
      quad.occlusions = listOcclusions(module, quad);
    }
    return quads;
  });
}

// three would compute this on the first frame, and several times more slowly.
function getBoundingSphere({ widthMm, heightMm, depthMm }, quads) {
  const [centerX, centerY, centerZ] = [widthMm / 2, heightMm / 2, depthMm / 2];
  let squaredRadius = 0;
  for (const { corners } of quads) {
    corners.forEach((corner) => {
      const xMm = corner[X] - centerX;
      const yMm = corner[Y] - centerY;
      const zMm = corner[Z] - centerZ;
      squaredRadius = Math.max(squaredRadius, xMm * xMm + yMm * yMm + zMm * zMm);
    });
  }
  return { center: [centerX, centerY, centerZ], radius: Math.sqrt(squaredRadius) };
}

/**
 * Returns the closed module, in its own coordinates, as
 * { vertexArrays, boundingSphere, quadPartKeys, ranges }. ranges has { groupKey, start, end }, in
 * quads, for each rigid group. The carcass's groupKey is null.
 */
export function buildModuleMesh(module) {
  const ranges = [];
  let quads = [];
  function appendGroup(groupKey, groupQuads) {
    if (groupQuads.length === 0) return;
    ranges.push({ groupKey, start: quads.length, end: quads.length + groupQuads.length });
    quads = quads.concat(groupQuads);
  }

  for (const parts of Object.values(groupBy(listDrawnParts(module), 'groupKey'))) {
    appendGroup(parts[0].groupKey, buildGroupQuads(module, parts));
  }
  appendGroup(FIXTURE_GROUP_KEY, buildFixtureQuads(module));
  return {
    vertexArrays: buildVertexArrays(quads),
    boundingSphere: getBoundingSphere(module, quads),
    quadPartKeys: quads.map((quad) => quad.partKey ?? null),
    ranges,
  };
}

/** Returns the key of the part that owns triangle faceIndex of mesh, or null for a fixture. */
export function findPartKey(mesh, faceIndex) {
  return mesh.quadPartKeys[Math.floor(faceIndex / TRIANGLES_PER_QUAD)];
}

const cacheByParts = new WeakMap();

/** Returns buildModuleMesh(module), and the same mesh again after a move or a rotation. */
export function getModuleMesh(module) {
  const { parts, constructionOptions, railClearanceMm } = module;
  const cached = cacheByParts.get(parts);
  if (
    cached?.constructionOptions === constructionOptions &&
    cached.railClearanceMm === railClearanceMm
  ) {
    return cached.mesh;
  }
  const mesh = buildModuleMesh(module);
  cacheByParts.set(parts, { constructionOptions, railClearanceMm, mesh });
  return mesh;
}
