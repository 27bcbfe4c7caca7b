const VERTICES_PER_QUAD = 4;
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

export const TRIANGLES_PER_QUAD = 2;

/** Returns the triangle indices of quadCount quads whose corners are stored consecutively. */
export function buildQuadIndices(quadCount) {
  const indices = new Uint32Array(quadCount * QUAD_INDICES.length);
  for (let index = 0; index < indices.length; index += 1) {
    const quadIndex = Math.floor(index / QUAD_INDICES.length);
    indices[index] = quadIndex * VERTICES_PER_QUAD + QUAD_INDICES[index % QUAD_INDICES.length];
  }
  return indices;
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
  const gloss = createAttribute(1);
  const occlusion = createAttribute(1);

  quads.forEach(({ corners, normals, uvs, surface, occlusions }, quadIndex) => {
    for (let cornerIndex = 0; cornerIndex < VERTICES_PER_QUAD; cornerIndex += 1) {
      const vertexIndex = quadIndex * VERTICES_PER_QUAD + cornerIndex;
      position.array.set(corners[cornerIndex], vertexIndex * 3);
      normal.array.set(normals[cornerIndex], vertexIndex * 3);
      uv.array.set(uvs[cornerIndex], vertexIndex * 2);
      baseColor.array.set(surface.color, vertexIndex * 3);
      grainDirection.array.set(surface.grainDirection, vertexIndex * 3);
      gloss.array[vertexIndex] = surface.gloss;
      occlusion.array[vertexIndex] = occlusions ? occlusions[cornerIndex] : 0;
    }
  });
  return {
    indices: buildQuadIndices(quads.length),
    attributes: { position, normal, uv, baseColor, grainDirection, gloss, occlusion },
  };
}
