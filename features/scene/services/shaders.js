// Edge lines are drawn by the faces themselves. GL lines would double the draw calls, z-fight with
// the faces, and be jagged on Android, where expo-gl has no multisampling.
const EDGE_COVERAGE_FUNCTION = /* glsl */ `
  // Returns how much of the pixel lies within widthPx of an integer value of either coordinate.
  float getEdgeCoverage(vec2 coordinates, float widthPx) {
    vec2 changePerPx = max(fwidth(coordinates), 1e-6);
    vec2 distancePx = abs(coordinates - round(coordinates)) / changePerPx;
    vec2 coverage = clamp(widthPx + 0.5 - distancePx, 0.0, 1.0);
    // The lines fade on a face so narrow that they would hide its colour.
    coverage *= 0.4 + 0.6 * smoothstep(2.0 * widthPx, 8.0 * widthPx, 1.0 / changePerPx);
    return max(coverage.x, coverage.y);
  }
`;

/** Draws the attributes of buildVertexArrays. Colours are sRGB throughout. */
export const SURFACE_SHADERS = {
  vertexShader: /* glsl */ `
    uniform float viewportHeight;
    attribute vec3 baseColor;
    attribute vec3 grainDirection;
    attribute float gloss;
    attribute float occlusion;
    attribute float frontGapMm;
    varying vec3 litColor;
    varying float edgeBrightness;
    varying vec2 edgeCoordinates;
    varying vec2 grainPositionMm;
    varying float grainStrength;

    const vec3 KEY_LIGHT_DIRECTION = vec3(0.3, 0.72, 0.62);

    // Without multisampling, a gap narrower than a pixel shows the carcass as dashes. Below one
    // point, the outer faces of the fronts grow to overlap, and their edge lines draw the joint.
    vec3 getGapClosingOffset() {
      float mmPerPoint = -2.0 * modelViewMatrix[3].z / (projectionMatrix[1].y * viewportHeight);
      float growthMm = frontGapMm < mmPerPoint ? 0.7 * frontGapMm : 0.0;
      return vec3((2.0 * uv - 1.0) * growthMm, 0.0);
    }

    void main() {
      vec4 roomPosition = modelMatrix * vec4(position + getGapClosingOffset(), 1.0);
      vec3 roomNormal = mat3(modelMatrix) * normal;
      vec3 viewDirection = normalize(cameraPosition - roomPosition.xyz);

      // The light is mirrored in x and z, so that the runs on opposite walls are equally bright.
      vec3 mirroredNormal = vec3(abs(roomNormal.x), roomNormal.y, abs(roomNormal.z));
      float keyLight = dot(mirroredNormal, KEY_LIGHT_DIRECTION);
      float cameraLight = max(dot(roomNormal, viewDirection), 0.0);
      float diffuse = (0.76 + 0.24 * keyLight + 0.1 * cameraLight) * (1.0 - 0.26 * occlusion);
      vec3 reflection = reflect(-viewDirection, roomNormal);
      float sheen = 0.82 + 0.26 * cos(4.0 * (reflection.x + reflection.y));
      litColor = baseColor * diffuse * mix(1.0, sheen, gloss);

      // Edge lines are black, except on a colour too dark to show them.
      edgeBrightness = length(baseColor) < 0.4 ? 0.55 : 0.0;
      edgeCoordinates = uv;
      grainPositionMm = vec2(dot(position, grainDirection), dot(position, 1.0 - grainDirection));
      grainStrength = length(grainDirection);
      gl_Position = projectionMatrix * viewMatrix * roomPosition;
    }
  `,
  fragmentShader: /* glsl */ `
    uniform float edgeWidthPx;
    uniform float edgeOpacity;
    varying vec3 litColor;
    varying float edgeBrightness;
    varying vec2 edgeCoordinates;
    varying vec2 grainPositionMm;
    varying float grainStrength;

    ${EDGE_COVERAGE_FUNCTION}

    float hashCell(vec2 cell) {
      vec2 scrambled = 47.0 * fract(cell * vec2(0.3719, 0.6173) + vec2(0.23, 0.59));
      return fract(scrambled.x * scrambled.y * (scrambled.x + scrambled.y)) - 0.5;
    }

    // Value noise from -0.5 to 0.5. It fades out before its cells are narrow enough to shimmer.
    float getGrainNoise(vec2 cellSizeMm, float pixelSizeMm) {
      vec2 cell = floor(grainPositionMm / cellSizeMm);
      vec2 blend = smoothstep(0.0, 1.0, fract(grainPositionMm / cellSizeMm));
      float lower = mix(hashCell(cell), hashCell(cell + vec2(1.0, 0.0)), blend.x);
      float upper = mix(hashCell(cell + vec2(0.0, 1.0)), hashCell(cell + 1.0), blend.x);
      return mix(lower, upper, blend.y) * (1.0 - smoothstep(0.4, 1.0, pixelSizeMm / cellSizeMm.y));
    }

    void main() {
      vec3 color = litColor;
      float pixelSizeMm = fwidth(grainPositionMm.y);
      if (grainStrength > 0.5) {
        float grain = 0.13 * getGrainNoise(vec2(1400.0, 55.0), pixelSizeMm)
          + 0.15 * getGrainNoise(vec2(600.0, 11.0), pixelSizeMm)
          + 0.12 * getGrainNoise(vec2(140.0, 2.5), pixelSizeMm);
        // Dark streaks are also warmer.
        color *= 1.0 + grain * vec3(0.8, 1.0, 1.25);
      }
      vec3 edgeColor = vec3(edgeBrightness);
      color = mix(color, edgeColor, edgeOpacity * getEdgeCoverage(edgeCoordinates, edgeWidthPx));
      gl_FragColor = vec4(color, 1.0);
    }
  `,
};

/** Draws each face as a translucent fill with an outline. */
export const OUTLINE_SHADERS = {
  vertexShader: /* glsl */ `
    varying vec2 edgeCoordinates;

    void main() {
      edgeCoordinates = uv;
      gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    uniform vec3 outlineColor;
    uniform float edgeWidthPx;
    uniform float edgeOpacity;
    uniform float fillOpacity;
    varying vec2 edgeCoordinates;

    ${EDGE_COVERAGE_FUNCTION}

    void main() {
      float edgeCoverage = getEdgeCoverage(edgeCoordinates, edgeWidthPx);
      gl_FragColor = vec4(outlineColor, mix(fillOpacity, edgeOpacity, edgeCoverage));
    }
  `,
};
