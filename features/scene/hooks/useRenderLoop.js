import { useFrame, useThree } from '@react-three/fiber/native';
import { useLayoutEffect } from 'react';
import { getCameraPosition, getClipDistances, VERTICAL_FOV_DEG } from '../../../lib/scene/camera';

// A positive priority makes fiber leave the rendering to the callback.
const MANUAL_RENDER_PRIORITY = 1;

function applyCamera(threeCamera, camera, sceneBounds) {
  const { nearMm, farMm } = getClipDistances(camera, sceneBounds);
  threeCamera.position.fromArray(getCameraPosition(camera));
  threeCamera.lookAt(...camera.target);
  threeCamera.fov = VERTICAL_FOV_DEG;
  threeCamera.near = nearMm;
  threeCamera.far = farMm;
  threeCamera.updateProjectionMatrix();
}

/** Renders a frame after each change to store, and passes a rendering error to onError. */
export default function useRenderLoop(store, sceneBounds, onError) {
  const invalidate = useThree((state) => state.invalidate);
  useLayoutEffect(() => store.subscribe(() => invalidate()), [store, invalidate]);

  useFrame(({ gl, scene, camera }, frameDurationS) => {
    // No error boundary covers an animation frame: an error that escaped would close the app.
    try {
      store.getState().advanceAnimations(frameDurationS);
      applyCamera(camera, store.getState().camera, sceneBounds);
      gl.render(scene, camera);
    } catch (error) {
      onError(error);
    }
  }, MANUAL_RENDER_PRIORITY);
}
