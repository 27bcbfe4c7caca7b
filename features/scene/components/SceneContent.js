import { useThree } from '@react-three/fiber/native';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { containsFace } from '../../../lib/scene/drawRanges';
import { getSceneBounds } from '../../../lib/scene/framing';
import { findPartKey, getModuleMesh } from '../../../lib/scene/moduleMeshes';
import useRenderLoop from '../hooks/useRenderLoop';
import FurnitureMeshes from './FurnitureMeshes';
import RoomMeshes from './RoomMeshes';
import SelectionHighlight from './SelectionHighlight';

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
