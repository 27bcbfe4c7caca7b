import { MATERIALS } from './surfaces';

const VERTICES_PER_QUAD = 4;

export const INDICES_PER_QUAD = 6;

/** Returns the triangle indices of quadCount quads whose corners are stored consecutively. */
function buildQuadIndices(quadCount) {
  const indices = new Uint32Array(quadCount * INDICES_PER_QUAD);
  for (let quadIndex = 0; quadIndex < quadCount; quadIndex += 1) {
    const offset = quadIndex * INDICES_PER_QUAD;
    const firstVertex = quadIndex * VERTICES_PER_QUAD;
    indices[offset] = firstVertex;
    indices[offset + 1] = firstVertex + 1;
    indices[offset + 2] = firstVertex + 2;
    indices[offset + 3] = firstVertex;
    indices[offset + 4] = firstVertex + 2;
    indices[offset + 5] = firstVertex + 3;
  }
  return indices;
}

/** values has a number or a vector for each corner. concat is much faster than flat. */
function writeCorners({ array, itemSize }, quadIndex, values) {
  array.set([].concat(...values), quadIndex * VERTICES_PER_QUAD * itemSize);
}

function fillCorners({ array }, quadIndex, value) {
  array.fill(value, quadIndex * VERTICES_PER_QUAD, (quadIndex + 1) * VERTICES_PER_QUAD);
}

function repeatForCorners(value) {
  return [value, value, value, value];
}

/**
 * Packs quads, in order, as { indices, attributes }. attributes maps the name of each shader
 * attribute to { array, itemSize }.
 */
export function buildVertexArrays(quads) {
  function createAttribute(itemSize) {
    return { array: new Float32Array(quads.length * VERTICES_PER_QUAD * itemSize), itemSize };
  }
  const position = createAttribute(3);
  const normal = createAttribute(3);
  const uv = createAttribute(2);
  const baseColor = createAttribute(3);
  const grainDirection = createAttribute(3);
  const grainSeed = createAttribute(1);
  const material = createAttribute(1);
  const gloss = createAttribute(1);
  const occlusion = createAttribute(1);
  const frontGapMm = createAttribute(1);

  quads.forEach(({ corners, normals, uvs, surface, occlusions, gapMm, seed = 0 }, quadIndex) => {
    writeCorners(position, quadIndex, corners);
    writeCorners(normal, quadIndex, normals);
    writeCorners(uv, quadIndex, uvs);
    writeCorners(baseColor, quadIndex, repeatForCorners(surface.color));
    // Most quads leave the other attributes at zero.
    if (occlusions) writeCorners(occlusion, quadIndex, occlusions);
    if (gapMm) fillCorners(frontGapMm, quadIndex, gapMm);
    if (surface.gloss) fillCorners(gloss, quadIndex, surface.gloss);
    if (surface.material !== 'plain') fillCorners(material, quadIndex, MATERIALS[surface.material]);
    if (surface.grainDirection) {
      writeCorners(grainDirection, quadIndex, repeatForCorners(surface.grainDirection));
      fillCorners(grainSeed, quadIndex, seed);
    }
  });
  return {
    indices: buildQuadIndices(quads.length),
    attributes: {
      position,
      normal,
      uv,
      baseColor,
      grainDirection,
      grainSeed,
      material,
      gloss,
      occlusion,
      frontGapMm,
    },
  };
}
