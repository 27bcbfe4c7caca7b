import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { isModuleClosed, listDrawRanges } from '../../../lib/scene/drawRanges';
import { getModuleMesh } from '../../../lib/scene/moduleMeshes';
import { INDICES_PER_QUAD } from '../../../lib/scene/vertexArrays';
import usePoseRef from '../hooks/usePoseRef';
import VertexGeometry from './VertexGeometry';

function RangeMesh({ store, module, range, geometry, material }) {
  const { groupKey, start, end } = range;
  const poseRef = usePoseRef(store, module, groupKey);
  // The draw range is reset after the draw call, because it also limits raycasting.
  return (
    <mesh
      ref={poseRef}
      userData={{ range }}
      geometry={geometry}
      material={material}
      onBeforeRender={() =>
        geometry.setDrawRange(start * INDICES_PER_QUAD, (end - start) * INDICES_PER_QUAD)
      }
      onAfterRender={() => geometry.setDrawRange(0, Infinity)}
    />
  );
}

/** One geometry for all of module, and one object for each range of it that is drawn. */
function ModuleMesh({ store, module, material, areDoorsVisible, areFixturesVisible }) {
  const { vertexArrays, boundingSphere } = getModuleMesh(module);
  const [geometry, setGeometry] = useState(null);
  const isClosed = useStore(store, (state) => isModuleClosed(state.frontStates, module));
  const ranges = listDrawRanges(module, { isClosed, areDoorsVisible, areFixturesVisible });
  return (
    <group userData={{ module }}>
      <VertexGeometry ref={setGeometry} vertexArrays={vertexArrays}>
        <sphere attach="boundingSphere" {...boundingSphere} />
      </VertexGeometry>
      {geometry &&
        ranges.map((range) => (
          <RangeMesh
            key={range.start}
            store={store}
            module={module}
            range={range}
            geometry={geometry}
            material={material}
          />
        ))}
    </group>
  );
}

export default memo(ModuleMesh);
