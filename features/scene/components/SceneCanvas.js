import { Canvas } from '@react-three/fiber/native';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/theme';
import SceneContent from './SceneContent';

// expo-gl has no failure event: when it cannot create a context, it never calls back.
const CONTEXT_TIMEOUT_MS = 10000;

// By default three logs a shader that does not link, and draws nothing.
function throwShaderError(context, program) {
  throw new Error(`Shader program failed to link: ${context.getProgramInfoLog(program)}`);
}

/** The GL view. It throws every kind of GL failure to the nearest error boundary. */
export default function SceneCanvas(props) {
  const [isCreated, setIsCreated] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (isCreated) return undefined;
    const timeoutId = setTimeout(
      () => setError(new Error(`No GL context after ${CONTEXT_TIMEOUT_MS} ms`)),
      CONTEXT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isCreated]);

  function handleCreated({ gl }) {
    gl.debug.onShaderError = throwShaderError;
    // expo-gl destroys the context with its view, and lacks the extension that this method needs.
    gl.forceContextLoss = noop;
    setIsCreated(true);
  }

  if (error) throw error;
  // flat, linear and legacy turn off three's colour conversions, because the shaders work in sRGB.
  return (
    <Canvas
      testID="sceneCanvas"
      flat
      linear
      legacy
      frameloop="demand"
      style={styles.canvas}
      onCreated={handleCreated}
    >
      <color attach="background" args={[COLORS.screen]} />
      <SceneContent {...props} onError={setError} />
    </Canvas>
  );
}

// Touches must not reach the pan responder that Canvas installs.
const styles = StyleSheet.create({ canvas: { pointerEvents: 'none' } });
