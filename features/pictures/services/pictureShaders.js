// The shaders of a picture. Light and patterns are averaged apart, in linear colour, and multiplied
// at the end: patterns are costly, and need only a few passes.
import { MIRROR_TOLERANCE_MM } from '../../../lib/presentation/picturePlan';
import {
  EDGE_COVERAGE_FUNCTION,
  MATERIAL_DEFINES,
  PATTERN_FUNCTION,
  PATTERN_POINT_FUNCTION,
} from '../../../lib/scene/shaderChunks';

const formatFloats = (...values) => values.map((value) => value.toFixed(3)).join(', ');

export const SHADOW_SHADERS = {
  vertexShader: /* glsl */ `
    void main() {
      gl_Position = projectionMatrix * modelMatrix * vec4(position, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    void main() {
      gl_FragColor = vec4(1.0);
    }
  `,
};

const SURFACE_VARYINGS = /* glsl */ `
  varying vec3 roomPoint;
  varying vec3 roomNormal;
  flat varying int materialNumber;
`;

const SURFACE_VERTEX_STATEMENTS = /* glsl */ `
  roomPoint = (modelMatrix * vec4(position, 1.0)).xyz;
  roomNormal = mat3(modelMatrix) * normal;
  materialNumber = int(material);
  gl_Position = projectionMatrix * vec4(roomPoint, 1.0);
`;

const MIRROR_FUNCTIONS = /* glsl */ `
  uniform sampler2D reflection;
  // All zero while there is no reflection to show.
  uniform vec4 mirrorPlane;
  uniform vec2 frameSize;

  bool isOnMirrorPlane() {
    return materialNumber == MIRROR && dot(roomNormal, mirrorPlane.xyz) > 0.99
      && abs(dot(vec4(roomPoint, 1.0), mirrorPlane)) < ${formatFloats(2 * MIRROR_TOLERANCE_MM)};
  }

  vec3 getReflection() {
    vec2 point = gl_FragCoord.xy / frameSize;
    return textureLod(reflection, vec2(1.0 - point.x, point.y), 0.0).rgb;
  }
`;

export const PATTERN_SHADERS = {
  vertexShader: /* glsl */ `
    attribute float material;
    attribute float frontGapMm;
    ${SURFACE_VARYINGS}
    varying vec2 patternPoint;
    varying vec2 edgeCoordinates;
    ${PATTERN_POINT_FUNCTION}

    void main() {
      ${SURFACE_VERTEX_STATEMENTS}
      patternPoint = getPatternPoint();
      edgeCoordinates = frontGapMm > 0.0 ? uv : vec2(0.5);
    }
  `,
  fragmentShader: /* glsl */ `
    ${MATERIAL_DEFINES}
    #define OCTAVE_COUNT 4
    uniform bool isEnclosure;
    uniform vec3 enclosureMin;
    uniform vec3 enclosureMax;
    ${SURFACE_VARYINGS}
    varying vec2 patternPoint;
    varying vec2 edgeCoordinates;
    ${MIRROR_FUNCTIONS}
    ${PATTERN_FUNCTION}
    ${EDGE_COVERAGE_FUNCTION}

    // The enclosure casts no shadow, so that the sky's light enters. Its corners are darkened here.
    float getCornerShade() {
      vec3 distancesMm = max(min(roomPoint - enclosureMin, enclosureMax - roomPoint), 0.0);
      vec3 shades = 1.0 - 0.28 * exp(-distancesMm / 300.0);
      return shades.x * shades.y * shades.z / 0.72;
    }

    void main() {
      vec2 pixelSize = 0.6 * fwidth(patternPoint);
      vec3 pattern = getPattern(materialNumber, patternPoint, max(pixelSize.x, 0.5 * pixelSize.y));
      if (isEnclosure) pattern *= getCornerShade();
      if (isOnMirrorPlane()) pattern = getReflection();
      // The gap between two fronts is narrower than a texel of a shadow map, so it is drawn.
      pattern *= 1.0 - 0.6 * getEdgeCoverage(edgeCoordinates, frameSize.x / 2000.0);
      gl_FragColor = vec4(pattern, 1.0);
    }
  `,
};

export const LIGHT_SHADERS = {
  vertexShader: /* glsl */ `
    attribute vec3 baseColor;
    attribute float gloss;
    attribute float material;
    ${SURFACE_VARYINGS}
    flat varying vec4 albedoAndGloss;

    void main() {
      ${SURFACE_VERTEX_STATEMENTS}
      albedoAndGloss = vec4(pow((baseColor + 0.055) / 1.055, vec3(2.4)), gloss);
    }
  `,
  fragmentShader: /* glsl */ `
    ${MATERIAL_DEFINES}
    uniform vec3 skyColor;
    uniform vec3 skyDirection;
    uniform mat4 skyMatrix;
    uniform sampler2DShadow skyShadows;
    uniform vec3 spotColor;
    uniform vec3 spotPosition;
    uniform vec2 spotCone;
    uniform vec3 spotAttenuation;
    uniform mat4 spotMatrix;
    uniform sampler2DShadow spotShadows;
    uniform vec3 eyePoint;
    uniform float passIndex;
    uniform bool isEnclosure;
    ${SURFACE_VARYINGS}
    flat varying vec4 albedoAndGloss;
    ${MIRROR_FUNCTIONS}

    const vec3 BOUNCE_COLOR = vec3(1.0, 0.98, 0.955);

    // A different nearby point of the surface in each pixel and pass blurs the shadows. Shadow maps
    // hold back faces, so a point just inside the surface stops light from leaking at joints.
    vec4 getShadowPoint(vec3 normal) {
      vec3 noise = fract(gl_FragCoord.xyx * vec3(0.1031, 0.103, 0.0973));
      noise += dot(noise, noise.yxz + 33.33);
      vec3 random = fract((noise.xxy + noise.yzz) * noise.zyx + passIndex * vec3(0.819173, 0.671044, 0.5497));
      vec3 offsetMm = (random - 0.5) * (isEnclosure ? 70.0 : 22.0);
      return vec4(roomPoint + offsetMm - (dot(offsetMm, normal) + 1.0) * normal, 1.0);
    }

    float getVisibility(sampler2DShadow shadows, vec4 lightPoint) {
      vec3 point = 0.5 + 0.5 * lightPoint.xyz / lightPoint.w;
      // A leaf has no thickness, so it would shade itself.
      bool isUnshaded = materialNumber == FOLIAGE || point != clamp(point, 0.0, 1.0);
      return isUnshaded ? 1.0 : textureLod(shadows, point, 0.0);
    }

    vec3 getDirectLight(vec3 normal) {
      vec4 point = getShadowPoint(normal);
      float sky = max(dot(normal, skyDirection), 0.0);
      if (sky > 0.0) sky *= getVisibility(skyShadows, skyMatrix * point);

      vec3 toSpot = spotPosition - roomPoint;
      float distanceMm = length(toSpot);
      vec4 spotPoint = spotMatrix * point;
      float spot = max(dot(normal, toSpot) / distanceMm, 0.0)
        * smoothstep(spotCone.x, spotCone.y, spotPoint.w / distanceMm)
        / dot(spotAttenuation, vec3(1.0, distanceMm, distanceMm * distanceMm));
      if (spot > 0.0) spot *= getVisibility(spotShadows, spotPoint);
      return skyColor * sky + spotColor * spot;
    }

    // Indirect light grows with the albedo, which keeps shaded white boards light.
    vec3 getBounceLight(vec3 albedo, vec3 normal) {
      float strength = isEnclosure ? 0.46 - 0.08 * abs(normal.y) - 0.16 * normal.y : 0.3;
      return BOUNCE_COLOR * strength * mix(albedo, vec3(1.0), 0.5);
    }

    // What a glossy surface reflects: slanted bands above a darker floor.
    float getSurroundings(vec3 normal) {
      vec3 ray = reflect(normalize(roomPoint - eyePoint), normal);
      float sideways = ray.x * (normal.y + normal.z) - ray.z * normal.x;
      float band = 0.55 + 0.45 * sin(27.0 * sideways + 4.0 * ray.y);
      return band * (0.5 + 0.5 * smoothstep(-0.45, 0.05, ray.y));
    }

    void main() {
      vec3 albedo = albedoAndGloss.rgb;
      float gloss = albedoAndGloss.a;
      vec3 normal = normalize(roomNormal);
      vec3 color = albedo * (getDirectLight(normal) + getBounceLight(albedo, normal));
      if (gloss > 0.0) color = mix(color, (1.3 * albedo + 0.03) * getSurroundings(normal), sqrt(gloss) * 0.7);
      if (materialNumber == EMISSIVE) color = 1.5 * albedo;
      if (isOnMirrorPlane()) color = getReflection() * vec3(0.8, 0.85, 0.86);
      gl_FragColor = vec4(color, materialNumber == GLASS ? 0.22 : 1.0);
    }
  `,
};

export const SCREEN_VERTEX_SHADER = /* glsl */ `
  varying vec2 screenPoint;

  void main() {
    screenPoint = uv;
    gl_Position = vec4(position, 1.0);
  }
`;

export const ADD_SHADER = /* glsl */ `
  uniform sampler2D source;
  uniform float weight;
  varying vec2 screenPoint;

  void main() {
    gl_FragColor = vec4(texture2D(source, screenPoint).rgb * weight, 1.0);
  }
`;

export const OUTPUT_SHADER = /* glsl */ `
  #include <common>
  uniform sampler2D lightSum;
  uniform sampler2D patternSum;
  // Makes up for the passes that are still to come.
  uniform float gain;
  varying vec2 screenPoint;

  void main() {
    vec3 color = gain * texture2D(lightSum, screenPoint).rgb;
    // Values below 0.8 are unchanged. Higher ones approach 1 with the same hue.
    float peak = max(max3(color), 0.8);
    color *= (1.0 - 0.04 / (peak - 0.6)) / peak * texture2D(patternSum, screenPoint).rgb;
    gl_FragColor = sRGBTransferOETF(vec4(min(color, 1.0), 1.0));
    gl_FragColor.rgb += (rand(screenPoint) - 0.5) / 255.0;
  }
`;

// plate and logoRectangle are (x, y, width, height), as fractions of the picture.
export const LOGO_SHADER = /* glsl */ `
  uniform sampler2D picture;
  uniform sampler2D logo;
  uniform vec4 plate;
  uniform vec4 logoRectangle;
  varying vec2 screenPoint;

  bool isInside(vec2 point) {
    return point == clamp(point, 0.0, 1.0);
  }

  void main() {
    vec2 logoPoint = (screenPoint - logoRectangle.xy) / logoRectangle.zw;
    vec4 logoColor = texture2D(logo, logoPoint);
    vec3 color = texture2D(picture, screenPoint).rgb;
    if (isInside((screenPoint - plate.xy) / plate.zw)) color = vec3(1.0);
    gl_FragColor = vec4(mix(color, logoColor.rgb, isInside(logoPoint) ? logoColor.a : 0.0), 1.0);
  }
`;
