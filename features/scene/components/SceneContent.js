import { useFrame, useThree } from '@react-three/fiber/native';
import { useLayoutEffect, useMemo } from 'react';
import { COLORS } from '../../../constants/theme';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { mergeBoxes } from '../../../lib/geometry/boxes';
import { getCenterPoint, getDiagonal } from '../../../lib/geometry/points';
import { getCameraPosition, getClipDistances, VERTICAL_FOV_DEG } from '../../../lib/scene/camera';
import { getSceneBox } from '../../../lib/scene/framing';
import { buildRoomVertexArrays, buildShadowVertexArrays } from '../../../lib/scene/roomMeshes';
import useDraftPart from '../hooks/useDraftPart';
import usePoseRef from '../hooks/usePoseRef';
import FurnitureMeshes from './FurnitureMeshes';
import OutlineMaterial from './OutlineMaterial';
import SurfaceMaterial from './SurfaceMaterial';
import VertexGeometry from './VertexGeometry';

// A positive priority makes fiber leave the rendering to the callback.
const MANUAL_RENDER_PRIORITY = 1;

const EDGE_WIDTH = 1.25;
const PART_FILL_OPACITY = 0.3;

const EDGE_OPACITY = 0.09;

function applyCamera(threeCamera, camera, sceneBox) {
  const { nearMm, farMm } = getClipDistances(camera, sceneBox);
  threeCamera.position.fromArray(getCameraPosition(camera));
  threeCamera.lookAt(...camera.target);
  threeCamera.fov = VERTICAL_FOV_DEG;
  threeCamera.near = nearMm;
  threeCamera.far = farMm;
  threeCamera.updateProjectionMatrix();
}

/** Renders a frame after each change to store, and passes a rendering error to onError. */
function useRenderLoop(store, sceneBox, onError) {
  const invalidate = useThree((state) => state.invalidate);
  useLayoutEffect(() => store.subscribe(() => invalidate()), [store, invalidate]);

  useFrame(({ gl, scene, camera }, frameDurationS) => {
    // No error boundary covers an animation frame: an error that escaped would close the app.
    try {
      store.getState().advanceAnimations(frameDurationS);
      applyCamera(camera, store.getState().camera, sceneBox);
      gl.render(scene, camera);
    } catch (error) {
      onError(error);
    }
  }, MANUAL_RENDER_PRIORITY);
}

/** Marks part, or all of module if there is no part. It shows through whatever is in front. */
function SelectionHighlight({ store, module, part }) {
  const poseRef = usePoseRef(store, module, part?.groupKey);
  const draftPart = useDraftPart(store, module, part);
  const box = (part ? [draftPart] : listDrawnParts(module)).map(getPartBox).reduce(mergeBoxes);
  return (
    <group ref={poseRef}>
      <mesh
        name="selection"
        position={getCenterPoint(box)}
        scale={getDiagonal(box)}
        renderOrder={1}
      >
        <boxGeometry />
        <OutlineMaterial
          color={COLORS.selection}
          edgeWidth={EDGE_WIDTH}
          edgeOpacity={1}
          fillOpacity={part ? PART_FILL_OPACITY : 0}
          depthTest={false}
        />
      </mesh>
    </group>
  );
}

/** The room is drawn first and writes no depth, so nothing that touches it can z-fight with it. */
function RoomMeshes({ design, hasShadows }) {
  const roomVertexArrays = useMemo(() => buildRoomVertexArrays(design), [design]);
  const shadowVertexArrays = useMemo(() => buildShadowVertexArrays(design), [design]);
  return (
    <>
      <mesh renderOrder={-1}>
        <VertexGeometry vertexArrays={roomVertexArrays} />
        <SurfaceMaterial edgeOpacity={EDGE_OPACITY} depthWrite={false} />
      </mesh>
      <mesh visible={hasShadows}>
        <VertexGeometry vertexArrays={shadowVertexArrays} />
        <meshBasicMaterial vertexColors transparent depthWrite={false} />
      </mesh>
    </>
  );
}

/** All that is inside the GL canvas. */
export default function SceneContent({ store, design, selected, onError }) {
  const focusModule = selected.part && selected.module;
  const sceneBox = useMemo(() => getSceneBox(design), [design]);
  useRenderLoop(store, sceneBox, onError);

  return (
    <>
      <RoomMeshes design={design} hasShadows={!focusModule} />
      <FurnitureMeshes store={store} modules={design.modules} focusModule={focusModule} />
      {selected.module && <SelectionHighlight store={store} {...selected} />}
    </>
  );
}
