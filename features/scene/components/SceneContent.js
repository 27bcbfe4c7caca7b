import { useFrame, useThree } from '@react-three/fiber/native';
import { useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { COLORS } from '../../../constants/theme';
import { getCenter, getModuleBounds, getPartBounds, getSize } from '../../../lib/scene/bounds';
import { getCameraPosition, getClipDistances, VERTICAL_FOV_DEG } from '../../../lib/scene/camera';
import { containsFace } from '../../../lib/scene/drawRanges';
import { getSceneBounds } from '../../../lib/scene/framing';
import { findPartKey, getModuleMesh } from '../../../lib/scene/moduleMeshes';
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
function useRenderLoop(store, sceneBounds, onError) {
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

/** Marks part, or all of module if there is no part. It shows through whatever is in front. */
function SelectionHighlight({ store, module, part }) {
  const poseRef = usePoseRef(store, module, part?.groupKey);
  const draftPart = useDraftPart(store, module, part);
  const bounds = part ? getPartBounds(draftPart) : getModuleBounds(module);
  return (
    <group ref={poseRef}>
      <mesh name="selection" position={getCenter(bounds)} scale={getSize(bounds)} renderOrder={1}>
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

function pickPart({ raycaster, camera, size }, objects, { x, y }) {
  raycaster.setFromCamera({ x: (2 * x) / size.width - 1, y: 1 - (2 * y) / size.height }, camera);
  // A ray meets all of a module's geometry in each of its objects, also the faces that one omits.
  const hit = raycaster
    .intersectObjects(objects)
    .filter(({ object, faceIndex }) => containsFace(object.userData.range, faceIndex))
    .find(({ distance }) => distance > camera.near);
  if (!hit) return null;
  const { module } = hit.object.parent.userData;
  const partKey = findPartKey(getModuleMesh(module), hit.faceIndex);
  return { module, part: module.parts.find((part) => part.key === partKey) };
}

/**
 * All that is inside the GL canvas. pickerRef receives { pickPart(screenPoint) }, which returns
 * { module, part } or null; part is undefined on a fixture.
 */
export default function SceneContent({ store, design, selected, pickerRef, onError }) {
  const getThreeState = useThree((state) => state.get);
  const furnitureRef = useRef(null);
  const focusModule = selected.part && selected.module;
  const sceneBounds = useMemo(() => getSceneBounds(design), [design]);
  useRenderLoop(store, sceneBounds, onError);
  useImperativeHandle(pickerRef, () => ({
    pickPart(screenPoint) {
      const solidObjects = furnitureRef.current.children.filter(
        ({ userData }) => !focusModule || userData.module === focusModule,
      );
      return pickPart(getThreeState(), solidObjects, screenPoint);
    },
  }));

  return (
    <>
      <RoomMeshes design={design} hasShadows={!focusModule} />
      <FurnitureMeshes
        ref={furnitureRef}
        store={store}
        modules={design.modules}
        focusModule={focusModule}
      />
      {selected.module && <SelectionHighlight store={store} {...selected} />}
    </>
  );
}
