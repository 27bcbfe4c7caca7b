import { vec3 } from 'gl-matrix';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { getHandleBox, isFrontPart, listDrawnParts } from '../furniture/drawnParts';
import { getPartBox } from '../furniture/partGeometry';
import { isInPath } from '../geometry/boxes';
import { getBandSurface, isBoard, isGlazing } from '../materials/surfaces';
import { buildBoardQuads } from './boardQuads';
import { buildFixtureQuads, listFixtures } from './fixtureQuads';
import { buildGlazingQuads, buildGluedMirrorQuads } from './glazingQuads';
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

/**
 * Returns a Map from each board to the [{ box, hasPriority }] of those that intersect it. An earlier
 * board has priority on coplanar faces. A sweep along x keeps a panel of many slats fast.
 */
function findIntersections(parts) {
  const boards = parts
    .filter(isBoard)
    .map((part, index) => ({ part, index, box: getPartBox(part), intersections: [] }))
    .sort((a, b) => a.box.minX - b.box.minX);
  boards.forEach((board, sortedIndex) => {
    for (let index = sortedIndex + 1; boards[index]?.box.minX < board.box.maxX; index += 1) {
      const other = boards[index];
      if (!isInPath(board.box, other.box, 'x')) continue;
      board.intersections.push({ box: other.box, hasPriority: other.index < board.index });
      other.intersections.push({ box: board.box, hasPriority: board.index < other.index });
    }
  });
  return new Map(boards.map(({ part, intersections }) => [part, intersections]));
}

function buildPartQuads(module, part, intersectingBoards) {
  if (part.finish === 'metal') return buildMetalQuads(part);
  if (isGlazing(part)) return buildGlazingQuads(part);
  const quads = buildBoardQuads(part, getBandSurface(module, part), intersectingBoards);
  if (part.hasMirror) quads.push(...buildGluedMirrorQuads(part));
  if (isFrontPart(part)) setFrontGap(module, quads);
  return quads;
}

/** Returns the quads of parts, which are rigidly joined. Each quad has the key of its part. */
export function buildGroupQuads(module, parts) {
  const intersectionsByPart = findIntersections(parts);
  return parts.flatMap((part) => {
    const quads = buildPartQuads(module, part, intersectionsByPart.get(part));
    const handleBox = getHandleBox(module, part);
    if (handleBox) quads.push(...buildBarHandleQuads(handleBox));
    // Any number serves that differs between adjacent parts.
    const seed = module.number * 17 + part.xMm + part.yMm;
    for (const quad of quads) {
      quad.partKey = part.key;
      quad.seed = seed;
      quad.occlusions = listOcclusions(module, quad);
    }
    return quads;
  });
}

// three would compute this on the first frame, and several times more slowly.
function getBoundingSphere({ widthMm, heightMm, depthMm }, quads) {
  const center = [widthMm / 2, heightMm / 2, depthMm / 2];
  let squaredRadius = 0;
  for (const { corners } of quads) {
    corners.forEach((corner) => {
      squaredRadius = Math.max(squaredRadius, vec3.squaredDistance(center, corner));
    });
  }
  return { center, radius: Math.sqrt(squaredRadius) };
}

function listPartTargets(module, parts) {
  return parts.flatMap((part) =>
    [getPartBox(part), getHandleBox(module, part)].filter(Boolean).map((box) => ({ part, box })),
  );
}

/**
 * Returns the closed module, in its own coordinates, as { vertexArrays, boundingSphere, ranges }.
 * ranges has { groupKey, isGlass, start, end, targets } for each rigid group, and again for its glass:
 * start and end count quads, and targets is the [{ part, box }] that a tap can hit. The carcass's
 * groupKey is null.
 */
export function buildModuleMesh(module) {
  const opaqueGroups = [];
  const glassGroups = [];
  for (const parts of Object.values(groupBy(listDrawnParts(module), 'groupKey'))) {
    const { groupKey } = parts[0];
    const [glassQuads, quads] = partition(
      buildGroupQuads(module, parts),
      ({ surface }) => surface.material === 'glass',
    );
    opaqueGroups.push({ groupKey, isGlass: false, quads, targets: listPartTargets(module, parts) });
    if (glassQuads.length > 0)
      glassGroups.push({ groupKey, isGlass: true, quads: glassQuads, targets: [] });
  }
  const fixtures = listFixtures(module);
  if (fixtures.length > 0) {
    const quads = fixtures.flatMap(buildFixtureQuads);
    opaqueGroups.push({ groupKey: FIXTURE_GROUP_KEY, isGlass: false, quads, targets: fixtures });
  }

  let allQuads = [];
  // The carcass is drawn after the fronts, so that it is not shaded where they cover it.
  const ranges = [...opaqueGroups.reverse(), ...glassGroups.reverse()].map(
    ({ quads, ...group }) => {
      const start = allQuads.length;
      allQuads = allQuads.concat(quads);
      return { ...group, start, end: allQuads.length };
    },
  );
  return {
    vertexArrays: buildVertexArrays(allQuads),
    boundingSphere: getBoundingSphere(module, allQuads),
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
