import { useFrame, useThree } from '@react-three/fiber/native';
import uniqueId from 'lodash/uniqueId';
import {
  memo,
  useDeferredValue,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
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
import { listModulePropObjects } from '../../../lib/presentation/presentationModel';
import { getCameraPosition, getProjectionMatrix } from '../../../lib/scene/camera';
import { isModuleClosed, listDrawRanges } from '../../../lib/scene/drawRanges';
import { getGroupPose, getOpenFraction } from '../../../lib/scene/frontStates';
import { getModuleMesh } from '../../../lib/scene/moduleMeshes';
import { getPoseMatrix } from '../../../lib/scene/motion';
import { getDraggedPart } from '../../../lib/scene/resizeHandles';
import { buildShadowVertexArrays } from '../../../lib/scene/roomMeshes';
import { isObjectVisible, listHiddenIds } from '../../../lib/scene/sceneModel';
import { INDICES_PER_QUAD } from '../../../lib/scene/vertexArrays';
import { memoizeWeakly } from '../../../utils/memoize';
import { OutlineMaterial, SurfaceMaterial } from './SceneMaterials';

const getGeometryKey = memoizeWeakly(() => uniqueId());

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

function DisposableGeometry({ ref, indices, attributes, children }) {
  const geometryRef = useRef(null);
  useImperativeHandle(ref, () => geometryRef.current, []);

  // Fiber detaches the attributes before it disposes of a geometry, so three never deletes their
  // buffers, and expo-gl does not garbage-collect them. This cleanup runs while they are attached.
  useLayoutEffect(() => {
    const geometry = geometryRef.current;
    return () => geometry.dispose();
  }, []);

  return (
    <bufferGeometry ref={geometryRef}>
      <bufferAttribute attach="index" args={[indices, 1]} />
      {Object.entries(attributes).map(([name, { array, itemSize }]) => (
        <bufferAttribute key={name} attach={`attributes-${name}`} args={[array, itemSize]} />
      ))}
      {children}
    </bufferGeometry>
  );
}

/** The geometry of a mesh. New vertexArrays replace it, along with its cached bounding sphere. */
function VertexGeometry({ vertexArrays, ...props }) {
  return <DisposableGeometry key={getGeometryKey(vertexArrays)} {...vertexArrays} {...props} />;
}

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

/**
 * Returns the ref for a three object that stands where a rigid group of module does. The object
 * follows the group's animation without a React render.
 */
function usePoseRef(store, module, groupKey) {
  const objectRef = useRef(null);

  useLayoutEffect(() => {
    const object = objectRef.current;
    let pose = getGroupPose(store.getState().frontStates, module, groupKey);
    object.matrixAutoUpdate = false;
    object.matrix.fromArray(getPoseMatrix(pose));
    if (!pose.front) return undefined;

    return store.subscribe(({ frontStates }, previousState) => {
      if (frontStates === previousState.frontStates) return;
      const openFraction = getOpenFraction(frontStates, module, groupKey);
      if (openFraction === pose.openFraction) return;
      pose = { ...pose, openFraction };
      object.matrix.fromArray(getPoseMatrix(pose));
    });
  }, [store, module, groupKey]);

  return objectRef;
}

function RangeMesh({ store, module, range, geometry, material }) {
  const { groupKey, start, end } = range;
  const poseRef = usePoseRef(store, module, groupKey);
  return (
    <mesh
      ref={poseRef}
      name={groupKey ?? 'carcass'}
      geometry={geometry}
      material={material}
      onBeforeRender={() =>
        geometry.setDrawRange(start * INDICES_PER_QUAD, (end - start) * INDICES_PER_QUAD)
      }
    />
  );
}

/** One geometry for all of module, and one object for each range of it that is drawn. */
const ModuleMesh = memo(function ModuleMesh({
  store,
  module,
  isVisible,
  material,
  glassMaterial,
  ...rangeOptions
}) {
  const { vertexArrays, boundingSphere } = getModuleMesh(module);
  const [geometry, setGeometry] = useState(null);
  const isClosed = useStore(store, (state) => isModuleClosed(state.frontStates, module));
  return (
    <group name={module.id} visible={isVisible}>
      <VertexGeometry ref={setGeometry} vertexArrays={vertexArrays}>
        <sphere attach="boundingSphere" {...boundingSphere} />
      </VertexGeometry>
      {geometry &&
        listDrawRanges(module, { ...rangeOptions, isClosed }).map((range) => (
          <RangeMesh
            key={range.start}
            store={store}
            module={module}
            range={range}
            geometry={geometry}
            material={range.isGlass ? glassMaterial : material}
          />
        ))}
    </group>
  );
});

const ObjectMesh = memo(function ObjectMesh({ object, isVisible, material }) {
  return (
    <mesh
      visible={isVisible}
      material={material}
      matrix-elements={object.matrix}
      matrixAutoUpdate={false}
    >
      <VertexGeometry vertexArrays={object.vertexArrays} />
    </mesh>
  );
});

/** The props in and on module. They are built again only when an item of the design changes. */
const ModulePropMeshes = memo(function ModulePropMeshes({
  module,
  modules,
  obstacles,
  ...meshProps
}) {
  const objects = useMemo(
    () => listModulePropObjects(module, { modules, obstacles }),
    [module, modules, obstacles],
  );
  return objects.map((object, index) => <ObjectMesh key={index} object={object} {...meshProps} />);
});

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
