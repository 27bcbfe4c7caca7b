import { useThree } from '@react-three/fiber/native';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { SURFACE_SHADERS } from '../services/shaders';

// In points. Each of the two faces at an edge draws this much of its line.
const EDGE_WIDTH = 0.5;

export default function SurfaceMaterial({ edgeOpacity, ...props }) {
  const viewportHeight = useThree((state) => state.size.height);
  const uniforms = useMemo(
    () => ({
      edgeWidthPx: { value: EDGE_WIDTH * PixelRatio.get() },
      edgeOpacity: { value: edgeOpacity },
      viewportHeight: { value: viewportHeight },
    }),
    [edgeOpacity, viewportHeight],
  );
  return <shaderMaterial {...SURFACE_SHADERS} uniforms={uniforms} {...props} />;
}
