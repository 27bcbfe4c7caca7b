import { useThree } from '@react-three/fiber/native';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { getSceneBounds } from '../../../lib/scene/framing';
import { findPartKey } from '../../../lib/scene/moduleMeshes';
import useRenderLoop from '../hooks/useRenderLoop';
import FurnitureMeshes from './FurnitureMeshes';
import RoomMeshes from './RoomMeshes';
import SelectionHighlight from './SelectionHighlight';

function pickPart({ raycaster, camera, size }, furniture, { x, y }) {
  raycaster.setFromCamera({ x: (2 * x) / size.width - 1, y: 1 - (2 * y) / size.height }, camera);
  const hit = raycaster.intersectObject(furniture).find(({ distance }) => distance > camera.near);
  if (!hit) return null;
  const { module, mesh } = hit.object.userData;
  const partKey = findPartKey(mesh, hit.faceIndex);
  return { module, part: module.parts.find((part) => part.key === partKey) };
}

/**
 * All that is inside the GL canvas. pickerRef receives { pickPart(screenPoint) }, which returns
 * { module, part } or null; part is undefined on a fixture.
 */
export default function SceneContent({ store, design, selected, pickerRef, onError }) {
  const getThreeState = useThree((state) => state.get);
  const furnitureRef = useRef(null);
  const areFixturesVisible = useStore(store, (state) => state.areFixturesVisible);
  const sceneBounds = useMemo(() => getSceneBounds(design), [design]);
  useRenderLoop(store, sceneBounds, onError);
  useImperativeHandle(pickerRef, () => ({
    pickPart: (screenPoint) => pickPart(getThreeState(), furnitureRef.current, screenPoint),
  }));

  return (
    <>
      <RoomMeshes design={design} />
      <FurnitureMeshes
        ref={furnitureRef}
        store={store}
        modules={design.modules}
        hasFixtures={areFixturesVisible && !selected.part}
      />
      {selected.module && <SelectionHighlight store={store} {...selected} />}
    </>
  );
}
