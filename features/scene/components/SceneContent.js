import { useThree } from '@react-three/fiber/native';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { getSceneBounds } from '../../../lib/scene/framing';
import { findPartKey } from '../../../lib/scene/moduleMeshes';
import useRenderLoop from '../hooks/useRenderLoop';
import FurnitureMeshes from './FurnitureMeshes';
import RoomMeshes from './RoomMeshes';
import SelectionHighlight from './SelectionHighlight';

function pickPart({ raycaster, camera, size }, objects, { x, y }) {
  raycaster.setFromCamera({ x: (2 * x) / size.width - 1, y: 1 - (2 * y) / size.height }, camera);
  const hit = raycaster.intersectObjects(objects).find(({ distance }) => distance > camera.near);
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
  const focusModule = selected.part && selected.module;
  const sceneBounds = useMemo(() => getSceneBounds(design), [design]);
  useRenderLoop(store, sceneBounds, onError);
  useImperativeHandle(pickerRef, () => ({
    pickPart(screenPoint) {
      const solidObjects = furnitureRef.current.children.filter(
        ({ visible, userData }) => visible && (!focusModule || userData.module === focusModule),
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
