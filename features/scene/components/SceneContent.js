import { useFrame, useThree } from '@react-three/fiber/native';
import { useDeferredValue, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { COLORS } from '../../../constants/theme';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import {
  enclosePoints,
  getCenterPoint,
  getDiagonal,
  listCorners,
} from '../../../lib/geometry/points';
import { getObstacleBox } from '../../../lib/placement/moduleBox';
import { getCameraPosition, getProjectionMatrix } from '../../../lib/scene/camera';
import { getDraggedPart } from '../../../lib/scene/resizeHandles';
import { buildShadowVertexArrays } from '../../../lib/scene/roomMeshes';
import { isObjectVisible, listHiddenIds } from '../../../lib/scene/sceneModel';
import { OutlineMaterial, SurfaceMaterial } from './SceneMaterials';
import {
  ModuleMesh,
  ModulePropMeshes,
  ObjectMesh,
  usePoseRef,
  VertexGeometry,
} from './SceneMeshes';

// A positive priority makes fiber leave the rendering to the callback.
const MANUAL_RENDER_PRIORITY = 1;

const FURNITURE_EDGE_OPACITY = 0.42;
const ROOM_SHADING = { edgeOpacity: 0.09, brightness: 1.1 };
const FAINT_OUTLINE = {
  color: COLORS.secondaryText,
  edgeWidth: 0.5,
  edgeOpacity: 0.12,
  fillOpacity: 0,
};
const SELECTION_OUTLINE = { color: COLORS.selection, edgeWidth: 1.25, edgeOpacity: 1 };
const PART_FILL_OPACITY = 0.3;

function applyCamera(threeCamera, { camera, viewport }, sceneBox) {
  threeCamera.position.fromArray(getCameraPosition(camera));
  threeCamera.lookAt(...camera.target);
  threeCamera.projectionMatrix.fromArray(getProjectionMatrix(camera, viewport, sceneBox));
}

/** Renders a frame after each change to store, and passes a rendering error to onError. */
function useRenderLoop(store, sceneBox, onError) {
  const invalidate = useThree((state) => state.invalidate);
  useLayoutEffect(() => store.subscribe(() => invalidate()), [store, invalidate]);

  useFrame(({ gl, scene, camera }, frameDurationS) => {
    // No error boundary covers an animation frame: an error that escaped would close the app.
    try {
      store.getState().advanceAnimations(frameDurationS);
      applyCamera(camera, store.getState(), sceneBox);
      gl.render(scene, camera);
    } catch (error) {
      onError(error);
    }
  }, MANUAL_RENDER_PRIORITY);
}

/** The modules and objects of model. While a part is selected, hidden modules are outlined. */
function ModelMeshes({ store, model, selected, hiddenIds }) {
  const areFixturesVisible = useStore(store, (state) => state.areFixturesVisible) && !selected.part;
  const areDoorsVisible = useStore(store, (state) => state.areDoorsVisible);
  const moduleLimit = useStore(store, (state) => state.moduleLimit);
  const { modules, obstacles } = model.design;
  useFrame(() => store.getState().raiseModuleLimit(modules));
  // All the meshes share these materials, so three sets the uniforms once a frame.
  const [surfaceMaterial, setSurfaceMaterial] = useState(null);
  const [glassMaterial, setGlassMaterial] = useState(null);
  const [outlineMaterial, setOutlineMaterial] = useState(null);
  const builtModules = surfaceMaterial ? modules.slice(0, moduleLimit) : [];

  function renderModule(module) {
    const isHidden = hiddenIds.includes(module.id);
    return (
      <ModuleMesh
        key={module.id}
        store={store}
        module={module}
        isVisible={!isHidden || Boolean(selected.part)}
        material={isHidden ? outlineMaterial : surfaceMaterial}
        glassMaterial={isHidden ? outlineMaterial : glassMaterial}
        areFixturesVisible={areFixturesVisible && !model.filledHousingIds.includes(module.id)}
        areDoorsVisible={areDoorsVisible}
      />
    );
  }

  function renderModuleProps(module) {
    return (
      <ModulePropMeshes
        key={module.id}
        module={module}
        modules={modules}
        obstacles={obstacles}
        isVisible={!hiddenIds.includes(module.id)}
        material={surfaceMaterial}
      />
    );
  }

  function renderObject(object, index) {
    return (
      <ObjectMesh
        key={index}
        object={object}
        isVisible={isObjectVisible(object, { hiddenIds, areFixturesVisible })}
        material={surfaceMaterial}
      />
    );
  }

  return (
    <group>
      <SurfaceMaterial ref={setSurfaceMaterial} edgeOpacity={FURNITURE_EDGE_OPACITY} />
      <SurfaceMaterial
        ref={setGlassMaterial}
        edgeOpacity={FURNITURE_EDGE_OPACITY}
        transparent
        depthWrite={false}
      />
      <OutlineMaterial ref={setOutlineMaterial} {...FAINT_OUTLINE} />
      {builtModules.map(renderModule)}
      {model.hasProps && builtModules.map(renderModuleProps)}
      {surfaceMaterial && model.objects.map(renderObject)}
    </group>
  );
}

/** The room's depth is offset backwards, so nothing that touches it can z-fight with it. */
function RoomMeshes({ model, hiddenIds }) {
  const shadowVertexArrays = useMemo(() => {
    const modules = model.design.modules.filter(({ id }) => !hiddenIds.includes(id));
    return buildShadowVertexArrays(modules, model.roomBox);
  }, [model, hiddenIds]);
  return (
    <>
      <mesh renderOrder={1}>
        <VertexGeometry vertexArrays={model.roomVertexArrays} />
        <SurfaceMaterial
          {...ROOM_SHADING}
          polygonOffset
          polygonOffsetFactor={1}
          polygonOffsetUnits={4}
        />
      </mesh>
      <mesh>
        <VertexGeometry vertexArrays={shadowVertexArrays} />
        <meshBasicMaterial vertexColors transparent depthWrite={false} />
      </mesh>
    </>
  );
}

/** Marks box. It shows through whatever is in front. */
function Highlight({ box, fillOpacity = 0 }) {
  return (
    <mesh name="selection" position={getCenterPoint(box)} scale={getDiagonal(box)} renderOrder={1}>
      <boxGeometry />
      <OutlineMaterial {...SELECTION_OUTLINE} fillOpacity={fillOpacity} depthTest={false} />
    </mesh>
  );
}

/** Marks part, or all of module if there is no part. */
function ModuleHighlight({ store, module, part }) {
  const poseRef = usePoseRef(store, module, part?.groupKey);
  const resizeDrag = useStore(store, (state) => state.resizeDrag);
  const parts = part ? [getDraggedPart(module, part, resizeDrag)] : listDrawnParts(module);
  return (
    <group ref={poseRef}>
      <Highlight
        box={enclosePoints(parts.map(getPartBox).flatMap(listCorners))}
        fillOpacity={part && PART_FILL_OPACITY}
      />
    </group>
  );
}

/** All that is inside the GL canvas. selected is { module?, part?, obstacle? }. */
export default function SceneContent({ store, model: latestModel, selected, onError }) {
  // A new decor rebuilds every mesh, which a background render divides into short tasks.
  const model = useDeferredValue(latestModel);
  const hiddenIds = useStore(
    store,
    useShallow(({ camera }) => listHiddenIds(model, camera, selected)),
  );
  useRenderLoop(store, model.box, onError);
  return (
    <>
      <RoomMeshes model={model} hiddenIds={hiddenIds} />
      <ModelMeshes store={store} model={model} selected={selected} hiddenIds={hiddenIds} />
      {selected.module && <ModuleHighlight store={store} {...selected} />}
      {selected.obstacle && <Highlight box={getObstacleBox(selected.obstacle)} />}
    </>
  );
}
