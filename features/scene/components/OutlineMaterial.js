import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { parseColor } from '../../../lib/scene/surfaces';
import { OUTLINE_SHADERS } from '../services/shaders';

/** A see-through material of one colour. edgeWidth is in points. */
export default function OutlineMaterial({ color, edgeWidth, edgeOpacity, fillOpacity, ...props }) {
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
