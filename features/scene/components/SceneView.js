import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import CanvasButton from '../../../components/CanvasButton';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import { COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { listCorners } from '../../../lib/geometry/points';
import { fitCamera } from '../../../lib/scene/camera';
import { getInitialAngles, listFramedPoints } from '../../../lib/scene/framing';
import { getGroupPose } from '../../../lib/scene/frontStates';
import { convertToRoomPoint, listFronts } from '../../../lib/scene/motion';
import { RESIZE_FIELDS } from '../../../lib/scene/resizeHandles';
import { buildSceneModel, hasFixtures } from '../../../lib/scene/sceneModel';
import { createSceneStore } from '../services/createSceneStore';
import ResizeHandle from './ResizeHandle';
import SceneButtons from './SceneButtons';
import SceneViewport from './SceneViewport';

/** Returns a scene store that frames design, or the module of a selected part. */
function useSceneStore(design, { module, part }) {
  const focusModuleId = part && module.id;
  const getFittedCamera = useCallback(
    (camera, viewport) => {
      const angles = camera ?? getInitialAngles(design.modules);
      return fitCamera(angles, viewport, listFramedPoints(design, focusModuleId));
    },
    [design, focusModuleId],
  );
  const [store] = useState(() => createSceneStore(getFittedCamera));

  useLayoutEffect(() => {
    store.getState().setFraming(getFittedCamera);
  }, [store, getFittedCamera]);

  useLayoutEffect(() => {
    if (!part) return;
    const { frontStates, revealPoints } = store.getState();
    const pose = getGroupPose(frontStates, module, part.groupKey);
    revealPoints(listCorners(getPartBox(part)).map((corner) => convertToRoomPoint(pose, corner)));
  }, [store, module, part]);

  return store;
}

/** Returns { module, part, obstacle } as they are drawn. Each is undefined unless it is selected. */
function resolveSelection({ modules, obstacles }, { moduleId, partKey, obstacleId }) {
  const module = modules.find(({ id }) => id === moduleId);
  return {
    module,
    part: module && listDrawnParts(module).find(({ key }) => key === partKey),
    obstacle: obstacles.find(({ id }) => id === obstacleId),
  };
}

function VisibilityButtons({ store, model, isPartSelected }) {
  const { t } = useTranslation();
  const areFixturesVisible = useStore(store, (state) => state.areFixturesVisible);
  const areDoorsVisible = useStore(store, (state) => state.areDoorsVisible);
  const { toggleDoors, toggleFixtures } = store.getState();
  const hasDoors = model.design.modules.flatMap(listFronts).some(({ role }) => role === 'door');
  return (
    <>
      {hasDoors && (
        <CanvasButton
          icon={areDoorsVisible ? 'file-tray-stacked-outline' : 'file-tray-stacked'}
          label={t(areDoorsVisible ? 'scene.hideDoors' : 'scene.showDoors')}
          onPress={toggleDoors}
        />
      )}
      {!isPartSelected && hasFixtures(model) && (
        <CanvasButton
          icon={areFixturesVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(areFixturesVisible ? 'scene.hideFixtures' : 'scene.showFixtures')}
          onPress={toggleFixtures}
        />
      )}
    </>
  );
}

/** The Present button, beside a hint that shows until a front has been opened. */
function TopBar({ store, design: { room, modules } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenedFront = useStore(store, (state) => state.hasOpenedFront);
  const hasFronts = modules.some((module) => listFronts(module).length > 0);
  return (
    <View style={styles.topBar}>
      <View style={styles.caption}>
        {hasFronts && !hasOpenedFront && (
          <AppText variant="caption" color={COLORS.sectionText} style={[styles.label, styles.hint]}>
            {t('scene.hint')}
          </AppText>
        )}
      </View>
      <Button
        icon="easel-outline"
        label={t('presentation.open')}
        style={styles.presentButton}
        onPress={() =>
          navigation.navigate('Present', { projectId: room.projectId, roomId: room.id })
        }
      />
    </View>
  );
}

/** The handles of the selected part, and its size while one is dragged. */
function ResizeControls({ store, module, part, onResize }) {
  const { t } = useTranslation();
  const hasLayout = useStore(store, (state) => state.viewport !== null);
  const resizeDrag = useStore(store, (state) => state.resizeDrag);
  if (!hasLayout) return null;
  return (
    <>
      {RESIZE_FIELDS.map((field) => (
        <ResizeHandle
          key={field}
          store={store}
          module={module}
          part={part}
          field={field}
          onResize={onResize}
        />
      ))}
      {resizeDrag && (
        <View style={styles.topBar}>
          <AppText weight="medium" color={COLORS.onPrimary} style={[styles.label, styles.size]}>
            {t(`common.sizes.${resizeDrag.field}`)} {resizeDrag.sizeMm} mm
          </AppText>
        </View>
      )}
    </>
  );
}

/**
 * The editor's 3D view of design; it fills its parent. selection is { moduleId, partKey },
 * { obstacleId } or null, and onSelect receives the same. onResizePart receives { widthMm } or
 * { heightMm } when a handle of the selected part is released.
 */
export default function SceneView({ design, selection, onSelect, onResizePart }) {
  const { moduleId, partKey, obstacleId } = selection ?? {};
  const model = useMemo(() => buildSceneModel(design), [design]);
  const selected = useMemo(
    () => resolveSelection(design, { moduleId, partKey, obstacleId }),
    [design, moduleId, partKey, obstacleId],
  );
  const store = useSceneStore(design, selected);

  function selectTarget(target) {
    if (!target) onSelect(null);
    else if (target.obstacle) onSelect({ obstacleId: target.obstacle.id });
    else onSelect({ moduleId: target.module.id, partKey: target.part?.key ?? null });
  }

  return (
    <SceneViewport store={store} model={model} selected={selected} onSelect={selectTarget}>
      <SceneButtons store={store} modules={design.modules}>
        <VisibilityButtons store={store} model={model} isPartSelected={Boolean(selected.part)} />
      </SceneButtons>
      {selected.part && <ResizeControls store={store} {...selected} onResize={onResizePart} />}
      {!selected.part && design.modules.length > 0 && <TopBar store={store} design={design} />}
    </SceneViewport>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  caption: { flex: 1, alignItems: 'flex-start', pointerEvents: 'none' },
  label: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  size: { backgroundColor: COLORS.selection },
  hint: { backgroundColor: COLORS.screen },
  presentButton: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
});
