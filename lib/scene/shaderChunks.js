// GLSL that the 3D view and the picture share. A pattern multiplies a surface's linear colour, and
// has a mean near 1. It needs no texture, so it is sharp at any distance.
import { MATERIALS } from './surfaces';

export const MATERIAL_DEFINES = Object.entries(MATERIALS)
  .map(([name, number]) => `#define ${name.toUpperCase()} ${number}`)
  .join('\n');

/** For a vertex shader. getPatternPoint is in metres, and its y runs along any grain. */
export const PATTERN_POINT_FUNCTION = /* glsl */ `
  attribute vec3 grainDirection;
  attribute float grainSeed;

  vec2 getPatternPoint() {
    vec3 point = position / 1000.0;
    if (grainDirection == vec3(0.0)) {
      return abs(normal.y) > 0.7 ? point.xz : vec2(point.x + point.z, point.y);
    }
    // Each part shows a different region of the veneer.
    vec2 offset = mod(grainSeed * vec2(0.618, 0.377), vec2(2.8, 0.9));
    return vec2(dot(point, 1.0 - grainDirection), dot(point, grainDirection)) + offset;
  }
`;

/** For a fragment shader that defines OCTAVE_COUNT. pixelSize is in metres. */
export const PATTERN_FUNCTION = /* glsl */ `
  float hashCell(vec2 cell) {
    vec3 value = fract(cell.xyx * 0.1031);
    value += dot(value, value.yzx + 33.33);
    return fract((value.x + value.y) * value.z) - 0.5;
  }

  // Value noise from -0.5 to 0.5.
  float getNoise(vec2 point) {
    vec2 cell = floor(point);
    vec2 blend = smoothstep(0.0, 1.0, fract(point));
    float lower = mix(hashCell(cell), hashCell(cell + vec2(1.0, 0.0)), blend.x);
    float upper = mix(hashCell(cell + vec2(0.0, 1.0)), hashCell(cell + 1.0), blend.x);
    return mix(lower, upper, blend.y);
  }

  float getFractalNoise(vec2 point) {
    float sum = 0.0;
    float scale = 1.0;
    for (int octave = 0; octave < OCTAVE_COUNT; octave += 1) {
      sum += getNoise(point * scale + scale * 7.0) / scale;
      scale *= 2.03;
    }
    return sum;
  }

  // Detail fades out before it is fine enough to shimmer.
  float getDetailStrength(float cyclesPerMetre, float pixelSize) {
    return 1.0 - smoothstep(0.3, 0.9, cyclesPerMetre * pixelSize);
  }

  // Darkens the joints, 3 mm wide, around a tile whose centre is the origin of point.
  float getJointShade(vec2 point, vec2 tileSize, float pixelSize) {
    vec2 margin = tileSize / 2.0 - abs(point);
    float width = max(0.003, pixelSize);
    return 1.0 - 0.4 * sqrt(0.003 / width) * (1.0 - smoothstep(0.0, width, min(margin.x, margin.y)));
  }

  // A flat-sawn leaf: a plane through tapered growth rings. point.x is 0 at its centre.
  vec3 getWood(vec2 point, float seed, float pixelSize) {
    vec2 shifted = point + seed * vec2(31.0, 57.0);
    float depth = 0.05 + 0.06 * getNoise(vec2(seed * 90.0, shifted.y * 0.6)) + 0.012 * point.y;
    float radius = length(vec2(point.x + seed * 0.22, depth))
      + 0.005 * getNoise(shifted * vec2(24.0, 2.6));
    float ring = fract(radius * 115.0 + 1.6 * getNoise(vec2(radius * 50.0, seed * 70.0)));
    float latewood = smoothstep(0.35, 0.88, ring) * (1.0 - smoothstep(0.88, 1.0, ring)) - 0.32;
    float fibres = getNoise(shifted * vec2(240.0, 7.0)) * getDetailStrength(120.0, pixelSize);
    float shade = 0.13 * seed + 0.24 * getFractalNoise(shifted * vec2(22.0, 0.7)) + 0.22 * fibres
      - 0.26 * latewood * (1.0 - fibres) * getDetailStrength(100.0, pixelSize);
    // Dark streaks are also warmer.
    return 1.0 + shade * vec3(0.9, 1.05, 1.2);
  }

  float getMarble(vec2 point, float cloud) {
    float veinDistance = abs(fract(point.x * 1.08 + point.y * 1.56 + 0.66 * cloud) - 0.5);
    float vein = 0.3 * exp(-veinDistance * 70.0) + 0.16 * exp(-veinDistance * 10.0);
    return 1.02 + 0.06 * cloud - vein * (0.7 + 0.6 * sin(4.0 * point.x - 5.0 * point.y + 6.0 * cloud));
  }

  vec3 getPattern(int material, vec2 point, float pixelSize) {
    if (material == VENEER || material == PLANKS) {
      vec2 size = material == PLANKS ? vec2(0.18, 1.8) : vec2(0.2, 100.0);
      float column = floor(point.x / size.x);
      point.y += size.y * (material == PLANKS ? hashCell(vec2(column, 9.0)) : 0.5);
      vec2 local = mod(point, size) - size / 2.0;
      vec3 wood = getWood(local, hashCell(floor(point / size) + 3.0), pixelSize);
      return material == PLANKS ? wood * getJointShade(local, size, pixelSize) : wood;
    }
    // The other patterns share one noise, which keeps the shader short.
    bool isSpeckled = material == GRANITE || material == FABRIC;
    float seed = material == TILES ? hashCell(floor(point / 0.9) + 5.0) : 0.0;
    float cloud = getFractalNoise(point * (isSpeckled ? 70.0 : 2.0) + seed * 40.0);
    float shade = 1.0;
    if (isSpeckled) {
      shade += cloud * (material == GRANITE ? 1.1 : 0.09) * getDetailStrength(45.0, pixelSize);
    }
    if (material == MARBLE) shade = getMarble(point, cloud);
    if (material == TILES) {
      shade += 0.08 * seed + 0.14 * cloud;
      shade *= getJointShade(mod(point, 0.9) - 0.45, vec2(0.9), pixelSize);
    }
    // Slanted streaks stand for a reflection.
    float slant = 9.0 * point.x - 5.0 * point.y;
    if (material == MIRROR) shade += 0.16 * sin(slant + 1.5 * sin(0.6 * slant));
    return vec3(shade);
  }
`;

// Edge lines are drawn by the faces themselves. GL lines would double the draw calls, z-fight with
// the faces, and be jagged on Android, where expo-gl has no multisampling.
export const EDGE_COVERAGE_FUNCTION = /* glsl */ `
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

/** For renderer.debug.onShaderError. By default three logs the error, and draws nothing. */
export function throwShaderError(context, program) {
  throw new Error(`Shader program failed to link: ${context.getProgramInfoLog(program)}`);
}
