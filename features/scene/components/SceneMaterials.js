import { useThree } from '@react-three/fiber/native';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import {
  EDGE_COVERAGE_FUNCTION,
  MATERIAL_DEFINES,
  PATTERN_FUNCTION,
  PATTERN_POINT_FUNCTION,
} from '../../../lib/scene/shaderChunks';
import { parseColor } from '../../../lib/scene/surfaces';

/** Draws the attributes of buildVertexArrays. Colours are sRGB throughout. */
const SURFACE_SHADERS = {
  vertexShader: /* glsl */ `
    uniform float viewportHeight;
    uniform float brightness;
    attribute vec3 baseColor;
    attribute float material;
    attribute float gloss;
    attribute float occlusion;
    attribute float frontGapMm;
    varying vec3 litColor;
    varying float edgeBrightness;
    varying vec2 edgeCoordinates;
    varying vec2 patternPoint;
    flat varying int materialNumber;

    const vec3 KEY_LIGHT_DIRECTION = vec3(0.3, 0.72, 0.62);

    ${PATTERN_POINT_FUNCTION}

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
      // An underside, such as the ceiling, gets some from the floor.
      vec3 mirroredNormal = abs(roomNormal) * (roomNormal.y < 0.0 ? 0.6 : 1.0);
      float keyLight = dot(mirroredNormal, KEY_LIGHT_DIRECTION);
      float cameraLight = max(dot(roomNormal, viewDirection), 0.0);
      float diffuse = (0.76 + 0.24 * keyLight + 0.1 * cameraLight) * (1.0 - 0.26 * occlusion);
      vec3 reflection = reflect(-viewDirection, roomNormal);
      float sheen = 0.82 + 0.26 * cos(4.0 * (reflection.x + reflection.y));
      litColor = baseColor * brightness * diffuse * mix(1.0, sheen, gloss);

      // Edge lines are black, except on a colour too dark to show them.
      edgeBrightness = length(baseColor) < 0.4 ? 0.55 : 0.0;
      edgeCoordinates = uv;
      patternPoint = getPatternPoint();
      materialNumber = int(material);
      gl_Position = projectionMatrix * viewMatrix * roomPosition;
    }
  `,
  fragmentShader: /* glsl */ `
    uniform float edgeWidthPx;
    uniform float edgeOpacity;
    varying vec3 litColor;
    varying float edgeBrightness;
    varying vec2 edgeCoordinates;
    varying vec2 patternPoint;
    flat varying int materialNumber;

    ${EDGE_COVERAGE_FUNCTION}

    ${MATERIAL_DEFINES}
    #define OCTAVE_COUNT 2
    ${PATTERN_FUNCTION}

    void main() {
      vec2 pixelSize = fwidth(patternPoint);
      // The square root brings a linear multiplier close to sRGB.
      vec3 color = litColor * sqrt(getPattern(materialNumber, patternPoint, max(pixelSize.x, 0.5 * pixelSize.y)));
      vec3 edgeColor = vec3(edgeBrightness);
      color = mix(color, edgeColor, edgeOpacity * getEdgeCoverage(edgeCoordinates, edgeWidthPx));
      gl_FragColor = vec4(color, materialNumber == GLASS ? 0.35 : 1.0);
    }
  `,
};

/** Draws each face as a translucent fill with an outline. */
const OUTLINE_SHADERS = {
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

// In points. Each of the two faces at an edge draws this much of its line.
const EDGE_WIDTH = 0.5;

export function SurfaceMaterial({ edgeOpacity, brightness = 1, ...props }) {
  const viewportHeight = useThree((state) => state.size.height);
  const uniforms = useMemo(
    () => ({
      edgeWidthPx: { value: EDGE_WIDTH * PixelRatio.get() },
      edgeOpacity: { value: edgeOpacity },
      viewportHeight: { value: viewportHeight },
      brightness: { value: brightness },
    }),
    [edgeOpacity, viewportHeight, brightness],
  );
  return <shaderMaterial {...SURFACE_SHADERS} uniforms={uniforms} {...props} />;
}

/** A see-through material of one colour. edgeWidth is in points. */
export function OutlineMaterial({ color, edgeWidth, edgeOpacity, fillOpacity, ...props }) {
  const uniforms = useMemo(
    () => ({
      outlineColor: { value: parseColor(color) },
      edgeWidthPx: { value: edgeWidth * PixelRatio.get() },
      edgeOpacity: { value: edgeOpacity },
      fillOpacity: { value: fillOpacity },
    }),
    [color, edgeWidth, edgeOpacity, fillOpacity],
  );
  return (
    <shaderMaterial
      {...OUTLINE_SHADERS}
      uniforms={uniforms}
      transparent
      depthWrite={false}
      {...props}
    />
  );
}
