import { Canvas } from '@react-three/fiber/native';
import noop from 'lodash/noop';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import DeferredMount from '../../../components/common/DeferredMount';
import EmptyState from '../../../components/common/EmptyState';
import ErrorBoundary from '../../../components/common/ErrorBoundary';
import ProgressBar from '../../../components/common/ProgressBar';
import { COLORS } from '../../../constants/theme';
import { useDoubleTapGuard } from '../../../contexts/DoubleTapContext';
import { useServices } from '../../../contexts/ServicesContext';
import useForeground from '../../../hooks/useForeground';
import { TOUCH_SLOP } from '../../../hooks/usePanZoom';
import { pickTarget } from '../../../lib/scene/picking';
import { listHiddenIds } from '../../../lib/scene/sceneModel';
import { throwShaderError } from '../../../lib/scene/shaderChunks';
import SceneContent from './SceneContent';

const LONG_PRESS_MS = 450;
// expo-gl has no failure event: when it cannot create a context, it never calls back.
const CONTEXT_TIMEOUT_MS = 10000;

/**
 * Returns the gesture of the 3D view: one finger orbits, and two pan and pinch. onTap and
 * onLongPress receive a screen point. three renders on the JS thread, so the callbacks run there.
 */
function useSceneGesture(store, { onTap, onLongPress }) {
  const { acceptTap } = useDoubleTapGuard();
  const { orbitView, panView, zoomView } = store.getState();

  const pan = Gesture.Pan()
    .withTestId('scenePan')
    .runOnJS(true)
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onChange(({ numberOfPointers, changeX, changeY }) => {
      const moveView = numberOfPointers > 1 ? panView : orbitView;
      moveView({ x: changeX, y: changeY });
    });

  const pinch = Gesture.Pinch()
    .withTestId('scenePinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomView(scaleChange, { x: focalX, y: focalY }));

  const longPress = Gesture.LongPress()
    .withTestId('sceneLongPress')
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, y }) => onLongPress({ x, y }));

  const tap = Gesture.Tap()
    .withTestId('sceneTap')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, y }) => acceptTap() && onTap({ x, y }));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
}

/** The GL view. It throws every kind of GL failure to the nearest error boundary. */
function SceneCanvas(props) {
  const [isCreated, setIsCreated] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (isCreated) return undefined;
    const timeoutId = setTimeout(
      () => setError(new Error(`No GL context after ${CONTEXT_TIMEOUT_MS} ms`)),
      CONTEXT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [isCreated]);

  function handleCreated({ gl }) {
    gl.debug.onShaderError = throwShaderError;
    // expo-gl destroys the context with its view, and lacks the extension that this method needs.
    gl.forceContextLoss = noop;
    setIsCreated(true);
  }

  if (error) throw error;
  // flat, linear and legacy turn off three's colour conversions, because the shaders work in sRGB.
  return (
    <Canvas
      testID="sceneCanvas"
      flat
      linear
      legacy
      frameloop="demand"
      style={styles.canvas}
      onCreated={handleCreated}
    >
      <color attach="background" args={[COLORS.screen]} />
      <DeferredMount>
        <SceneContent {...props} onError={setError} />
      </DeferredMount>
    </Canvas>
  );
}

function BuildProgress({ store, moduleCount }) {
  const { t } = useTranslation();
  const moduleLimit = useStore(store, (state) => state.moduleLimit);
  if (moduleLimit >= moduleCount) return null;
  return (
    <View style={styles.progress}>
      <ProgressBar label={t('scene.building')} progress={moduleLimit / moduleCount} />
    </View>
  );
}

function SceneFailure({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cube-outline"
      title={t('scene.failureTitle')}
      message={t('scene.failureMessage')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

/**
 * Draws a scene model with the view state of store, and fills its parent. A tap on a front opens it.
 * onSelect, if given, receives the result of pickTarget for any other tap and for a long press.
 * children lie over the canvas. A GL failure replaces only this view with a message.
 */
export default function SceneViewport({ store, model, selected = {}, onSelect, children }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { modules } = model.design;
  const hasLayout = useStore(store, (state) => state.viewport !== null);

  useLayoutEffect(() => {
    store.getState().reconcileFronts(modules);
  }, [store, modules]);

  // The system may discard the last frame while the app is in the background.
  useForeground(() => store.getState().refreshCamera());

  function findTarget(screenPoint) {
    const view = store.getState();
    const hiddenIds = listHiddenIds(model, view.camera, selected);
    const areFixturesVisible = view.areFixturesVisible && !selected.part;
    return pickTarget(model, { ...view, hiddenIds, areFixturesVisible }, screenPoint);
  }

  function handleTap(screenPoint) {
    const target = findTarget(screenPoint);
    if (target?.part?.motion) store.getState().toggleFront(target.module, target.part.groupKey);
    else onSelect?.(target);
  }

  function handleLongPress(screenPoint) {
    const target = findTarget(screenPoint);
    if (!target || !onSelect) return;
    haptics.playTick();
    onSelect(target);
  }

  const gesture = useSceneGesture(store, { onTap: handleTap, onLongPress: handleLongPress });

  return (
    <ErrorBoundary FallbackComponent={SceneFailure}>
      <View style={styles.frame}>
        <GestureDetector gesture={gesture}>
          <View
            role="group"
            aria-label={t('scene.label')}
            collapsable={false}
            style={styles.frame}
            onLayout={({ nativeEvent }) => store.getState().setViewport(nativeEvent.layout)}
          >
            {hasLayout && <SceneCanvas store={store} model={model} selected={selected} />}
          </View>
        </GestureDetector>
        <BuildProgress store={store} moduleCount={modules.length} />
        {children}
      </View>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Touches must not reach the pan responder that Canvas installs.
  canvas: { pointerEvents: 'none' },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
