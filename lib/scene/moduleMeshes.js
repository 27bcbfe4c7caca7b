import { vec3 } from 'gl-matrix';
import groupBy from 'lodash/groupBy';
import { getHandleBox, isFrontPart, listDrawnParts } from '../furniture/drawnParts';
import { getPartColor } from '../furniture/partColor';
import { getPartBox } from '../furniture/partGeometry';
import { isOverlapping } from '../geometry/boxes';
import { enclosePoints, listCorners } from '../geometry/points';
import { buildBoardQuads } from './boardQuads';
import { buildFixtureQuads } from './fixtureQuads';
import { buildBarHandleQuads, buildMetalQuads } from './metalQuads';
import { getBoxFace } from './quads';
import { buildVertexArrays } from './vertexArrays';

export const FIXTURE_GROUP_KEY = 'fixtures';

// The distance behind the carcass's front at which the interior is darkest.
const FULL_OCCLUSION_DEPTH_MM = 600;
const OUTER_FACE = getBoxFace('z', 1);

function isInsideCarcass({ widthMm, heightMm }, { corners }) {
  const xMm = (corners[0][0] + corners[2][0]) / 2;
  const yMm = (corners[0][1] + corners[2][1]) / 2;
  const zMm = (corners[0][2] + corners[2][2]) / 2;
  return xMm > 0 && xMm < widthMm && yMm > 0 && yMm < heightMm && zMm > 0;
}

/** Returns the ambient occlusion, from 0 to 1, of each corner of quad, or null if it has none. */
function listOcclusions(module, quad) {
  if (!isInsideCarcass(module, quad)) return null;
  const rangeMm = Math.max(module.depthMm, FULL_OCCLUSION_DEPTH_MM);
  return quad.corners.map((corner) => Math.max(0, module.depthMm - corner[2]) / rangeMm);
}

/** Gives the outer face of a front the gap around it, which the shader closes from a distance. */
function setFrontGap(module, quads) {
  for (const quad of quads) {
    if (quad.normals === OUTER_FACE.normals) quad.gapMm = module.constructionOptions.doorGapMm;
  }
}

/** Lists the boards that intersect board. An earlier one has priority on coplanar faces. */
function listIntersectingBoards(board, boards) {
  return boards
    .filter((other) => other !== board && isOverlapping(board.box, other.box))
    .map(({ box, index }) => ({ box, hasPriority: index < board.index }));
}

/** Returns the quads of parts, which are rigidly joined. Each quad has the key of its part. */
export function buildGroupQuads(module, parts) {
  const solids = parts.map((part, index) => ({ part, index, box: getPartBox(part) }));
  const boards = solids.filter(({ part }) => part.finish !== 'metal');

  return solids.flatMap((solid) => {
    const { part } = solid;
    const color = getPartColor(module, part);
    const quads =
      part.finish === 'metal'
        ? buildMetalQuads(part, color)
        : buildBoardQuads(part, color, listIntersectingBoards(solid, boards));
    if (isFrontPart(part)) setFrontGap(module, quads);
    const handleBox = getHandleBox(module, part);
    if (handleBox) quads.push(...buildBarHandleQuads(handleBox));
    for (const quad of quads) {
      quad.partKey = part.key;
      quad.occlusions = listOcclusions(module, quad);
    }
    return quads;
  });
}

// three would compute this on the first frame, and several times more slowly.
function getBoundingSphere({ widthMm, heightMm, depthMm }, solids) {
  const center = [widthMm / 2, heightMm / 2, depthMm / 2];
  let squaredRadius = 0;
  for (const { box } of solids) {
    listCorners(box).forEach((corner) => {
      squaredRadius = Math.max(squaredRadius, vec3.squaredDistance(center, corner));
    });
  }
  return { center, radius: Math.sqrt(squaredRadius) };
}

function listPartSolids(module, parts) {
  return parts.flatMap((part) =>
    [getPartBox(part), getHandleBox(module, part)].filter(Boolean).map((box) => ({ part, box })),
  );
}

/**
 * Returns the closed module, in its own coordinates, as { vertexArrays, boundingSphere, ranges }.
 * ranges has { groupKey, start, end, solids } for each rigid group: start and end count quads, and
 * solids is the [{ part, box }] that a tap can hit. The carcass's groupKey is null.
 */
export function buildModuleMesh(module) {
  const ranges = [];
  let quads = [];
  function appendGroup(groupKey, groupQuads, solids) {
    if (groupQuads.length === 0) return;
    ranges.push({ groupKey, start: quads.length, end: quads.length + groupQuads.length, solids });
    quads = quads.concat(groupQuads);
  }

  for (const parts of Object.values(groupBy(listDrawnParts(module), 'groupKey'))) {
    appendGroup(parts[0].groupKey, buildGroupQuads(module, parts), listPartSolids(module, parts));
  }
  const fixtureQuads = buildFixtureQuads(module);
  const fixtureSolids = fixtureQuads.map(({ corners }) => ({ box: enclosePoints(corners) }));
  appendGroup(FIXTURE_GROUP_KEY, fixtureQuads, fixtureSolids);
  return {
    vertexArrays: buildVertexArrays(quads),
    boundingSphere: getBoundingSphere(
      module,
      ranges.flatMap(({ solids }) => solids),
    ),
    ranges,
  };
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
