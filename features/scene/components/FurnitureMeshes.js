import { memo, useState } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../../constants/theme';
import { FIXTURE_GROUP_KEY, getModuleMeshes } from '../../../lib/scene/moduleMeshes';
import usePoseRef from '../hooks/usePoseRef';
import OutlineMaterial from './OutlineMaterial';
import SurfaceMaterial from './SurfaceMaterial';
import VertexGeometry from './VertexGeometry';

const EDGE_OPACITY = 0.42;
const FAINT_OUTLINE = {
  color: COLORS.secondaryText,
  edgeWidth: 0.5,
  edgeOpacity: 0.12,
  fillOpacity: 0,
};

function GroupMesh({ store, module, mesh, ...props }) {
  const poseRef = usePoseRef(store, module, mesh.groupKey);
  return (
    <mesh ref={poseRef} userData={{ module, mesh }} {...props}>
      <VertexGeometry vertexArrays={mesh.vertexArrays} />
    </mesh>
  );
}

const ModuleMeshes = memo(function ModuleMeshes({ store, module, material, areFixturesVisible }) {
  return getModuleMeshes(module).map((mesh) => (
    <GroupMesh
      key={mesh.groupKey}
      store={store}
      module={module}
      mesh={mesh}
      material={material}
      visible={areFixturesVisible || mesh.groupKey !== FIXTURE_GROUP_KEY}
    />
  ));
});

/**
 * One mesh for each rigid group; ref receives their parent. With a focusModule, the fixtures are
 * hidden and the other modules are only outlined, so that nothing covers it.
 */
export default function FurnitureMeshes({ ref, store, modules, focusModule }) {
  const areFixturesVisible = useStore(store, (state) => state.areFixturesVisible);
  // All the meshes share these two materials, so three sets the uniforms once a frame.
  const [surfaceMaterial, setSurfaceMaterial] = useState(null);
  const [outlineMaterial, setOutlineMaterial] = useState(null);
  return (
    <group ref={ref}>
      <SurfaceMaterial ref={setSurfaceMaterial} edgeOpacity={EDGE_OPACITY} />
      <OutlineMaterial ref={setOutlineMaterial} {...FAINT_OUTLINE} />
      {surfaceMaterial &&
        modules.map((module) => (
          <ModuleMeshes
            key={module.id}
            store={store}
            module={module}
            material={focusModule && module !== focusModule ? outlineMaterial : surfaceMaterial}
            areFixturesVisible={areFixturesVisible && !focusModule}
          />
        ))}
    </group>
  );
}
