import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useServices } from '../../../contexts/ServicesContext';
import useForeground from '../../../hooks/useForeground';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { listCorners } from '../../../lib/geometry/points';
import { hasFixtures } from '../../../lib/scene/fixtureQuads';
import { getInitialAngles, listFramedPoints } from '../../../lib/scene/framing';
import { getGroupPose } from '../../../lib/scene/frontStates';
import { convertToRoomPoint, listFronts } from '../../../lib/scene/motion';
import { pickPart } from '../../../lib/scene/picking';
import { RESIZE_FIELDS } from '../../../lib/scene/resizeHandles';
import useSceneGesture from '../hooks/useSceneGesture';
import { createSceneStore } from '../services/createSceneStore';
import ResizeHandle from './ResizeHandle';
import SceneButtons from './SceneButtons';
import SceneCanvas from './SceneCanvas';
import SceneCaption from './SceneCaption';

/** Returns a scene store that follows design, and frames the module of a selected part. */
function useSceneStore(design, { module, part }) {
  const focusModuleId = part && module.id;
  const framedPoints = useMemo(
    () => listFramedPoints(design, focusModuleId),
    [design, focusModuleId],
  );
  const [store] = useState(() => createSceneStore(getInitialAngles(design.modules), framedPoints));

  useLayoutEffect(() => {
    store.getState().setFramedPoints(framedPoints);
  }, [store, framedPoints]);

  useLayoutEffect(() => {
    store.getState().reconcileFronts(design.modules);
  }, [store, design.modules]);

  useLayoutEffect(() => {
    if (!part) return;
    const { frontStates, revealPoints } = store.getState();
    const pose = getGroupPose(frontStates, module, part.groupKey);
    revealPoints(listCorners(getPartBox(part)).map((corner) => convertToRoomPoint(pose, corner)));
  }, [store, module, part]);

  // The system may discard the last frame while the app is in the background.
  useForeground(() => store.getState().refreshCamera());

  return store;
}

/** Returns { module, part } as they are drawn. Either is undefined if it is not selected. */
function resolveSelection(modules, moduleId, partKey) {
  const module = modules.find(({ id }) => id === moduleId);
  return { module, part: module && listDrawnParts(module).find(({ key }) => key === partKey) };
}

export default function InteractiveScene({ design, selection, onSelect, onResizePart }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { modules } = design;
  const { moduleId, partKey } = selection ?? {};
  const selected = useMemo(
    () => resolveSelection(modules, moduleId, partKey),
    [modules, moduleId, partKey],
  );
  const store = useSceneStore(design, selected);
  const hasLayout = useStore(store, (state) => state.viewport !== null);

  const hasFronts = modules.some((module) => listFronts(module).length > 0);
  const hasDoors = modules.some((module) => listFronts(module).some(({ role }) => role === 'door'));

  function findHit(screenPoint) {
    const view = store.getState();
    return selected.part
      ? pickPart({ ...view, areFixturesVisible: false }, [selected.module], screenPoint)
      : pickPart(view, modules, screenPoint);
  }

  function selectHit(hit) {
    onSelect(hit ? { moduleId: hit.module.id, partKey: hit.part?.key ?? null } : null);
  }

  function handleTap(screenPoint) {
    const hit = findHit(screenPoint);
    if (hit?.part?.motion) store.getState().toggleFront(hit.module, hit.part.groupKey);
    else selectHit(hit);
  }

  function handleLongPress(screenPoint) {
    const hit = findHit(screenPoint);
    if (!hit) return;
    haptics.playTick();
    selectHit(hit);
  }

  const gesture = useSceneGesture(store, { onTap: handleTap, onLongPress: handleLongPress });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          role="group"
          aria-label={t('scene.label')}
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent }) => store.getState().setViewport(nativeEvent.layout)}
        >
          {hasLayout && <SceneCanvas store={store} design={design} selected={selected} />}
        </View>
      </GestureDetector>
      <SceneButtons
        store={store}
        modules={modules}
        hasFronts={hasFronts}
        hasDoors={hasDoors}
        hasFixtures={!selected.part && modules.some(hasFixtures)}
      />
      {hasLayout &&
        selected.part &&
        RESIZE_FIELDS.map((field) => (
          <ResizeHandle
            key={field}
            store={store}
            {...selected}
            field={field}
            onResize={onResizePart}
          />
        ))}
      <SceneCaption
        store={store}
        moduleCount={modules.length}
        hasHint={hasFronts && !selected.part}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
