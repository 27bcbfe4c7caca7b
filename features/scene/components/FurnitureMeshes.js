import { useFrame } from '@react-three/fiber/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { COLORS } from '../../../constants/theme';
import ModuleMesh from './ModuleMesh';
import OutlineMaterial from './OutlineMaterial';
import SurfaceMaterial from './SurfaceMaterial';

const EDGE_OPACITY = 0.42;
const FAINT_OUTLINE = {
  color: COLORS.secondaryText,
  edgeWidth: 0.5,
  edgeOpacity: 0.12,
  fillOpacity: 0,
};

/**
 * The modules. With a focusModule, the fixtures are hidden and the other
 * modules are only outlined, so that nothing covers it.
 */
export default function FurnitureMeshes({ store, modules, focusModule }) {
  const areFixturesVisible = useStore(store, (state) => state.areFixturesVisible);
  const areDoorsVisible = useStore(store, (state) => state.areDoorsVisible);
  const moduleLimit = useStore(store, (state) => state.moduleLimit);
  useFrame(() => store.getState().raiseModuleLimit(modules.length));
  // All the meshes share these two materials, so three sets the uniforms once a frame.
  const [surfaceMaterial, setSurfaceMaterial] = useState(null);
  const [outlineMaterial, setOutlineMaterial] = useState(null);
  return (
    <group>
      <SurfaceMaterial ref={setSurfaceMaterial} edgeOpacity={EDGE_OPACITY} />
      <OutlineMaterial ref={setOutlineMaterial} {...FAINT_OUTLINE} />
      {surfaceMaterial &&
        modules
          .slice(0, moduleLimit)
          .map((module) => (
            <ModuleMesh
              key={module.id}
              store={store}
              module={module}
              material={focusModule && module !== focusModule ? outlineMaterial : surfaceMaterial}
              areFixturesVisible={areFixturesVisible && !focusModule}
              areDoorsVisible={areDoorsVisible}
            />
          ))}
    </group>
  );
}
