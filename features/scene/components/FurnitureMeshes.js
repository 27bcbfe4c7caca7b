import { memo, useState } from 'react';
import { FIXTURE_GROUP_KEY, getModuleMeshes } from '../../../lib/scene/moduleMeshes';
import usePoseRef from '../hooks/usePoseRef';
import SurfaceMaterial from './SurfaceMaterial';
import VertexGeometry from './VertexGeometry';

const EDGE_OPACITY = 0.42;

function GroupMesh({ store, module, mesh, material }) {
  const poseRef = usePoseRef(store, module, mesh.groupKey);
  return (
    <mesh ref={poseRef} material={material} userData={{ module, mesh }}>
      <VertexGeometry vertexArrays={mesh.vertexArrays} />
    </mesh>
  );
}

const ModuleMeshes = memo(function ModuleMeshes({ module, hasFixtures, ...props }) {
  return getModuleMeshes(module)
    .filter((mesh) => hasFixtures || mesh.groupKey !== FIXTURE_GROUP_KEY)
    .map((mesh) => <GroupMesh key={mesh.groupKey} module={module} mesh={mesh} {...props} />);
});

/** One mesh for each rigid group, all with the same material. ref receives their parent group. */
export default function FurnitureMeshes({ ref, store, modules, hasFixtures }) {
  const [material, setMaterial] = useState(null);
  return (
    <group ref={ref}>
      <SurfaceMaterial ref={setMaterial} edgeOpacity={EDGE_OPACITY} />
      {material &&
        modules.map((module) => (
          <ModuleMeshes
            key={module.id}
            store={store}
            module={module}
            material={material}
            hasFixtures={hasFixtures}
          />
        ))}
    </group>
  );
}
