// The meshes of one module, prop or other scene object.
import uniqueId from 'lodash/uniqueId';
import { memo, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { listModulePropObjects } from '../../../lib/presentation/presentationModel';
import { isModuleClosed, listDrawRanges } from '../../../lib/scene/drawRanges';
import { getGroupPose, getOpenFraction } from '../../../lib/scene/frontStates';
import { getModuleMesh } from '../../../lib/scene/moduleMeshes';
import { getPoseMatrix } from '../../../lib/scene/motion';
import { INDICES_PER_QUAD } from '../../../lib/scene/vertexArrays';
import { memoizeWeakly } from '../../../utils/memoize';

const getGeometryKey = memoizeWeakly(() => uniqueId());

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
export function VertexGeometry({ vertexArrays, ...props }) {
  return <DisposableGeometry key={getGeometryKey(vertexArrays)} {...vertexArrays} {...props} />;
}

/**
 * Returns the ref for a three object that stands where a rigid group of module does. The object
 * follows the group's animation without a React render.
 */
export function usePoseRef(store, module, groupKey) {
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
export const ModuleMesh = memo(function ModuleMesh({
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

export const ObjectMesh = memo(function ObjectMesh({ object, isVisible, material }) {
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
export const ModulePropMeshes = memo(function ModulePropMeshes({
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
