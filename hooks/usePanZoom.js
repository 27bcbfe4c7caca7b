import { startTransition, useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDoubleTapGuard } from '../contexts/DoubleTapContext';
import {
  clampValue,
  clampViewport,
  convertToContentPoint,
  fitViewport,
  panViewport,
  zoomViewport,
} from '../lib/drawing/viewport';

const MIN_ZOOM = 0.5;

/** A touch that travels further, in points, is a pan or a drag and no longer a tap. */
export const TOUCH_SLOP = 8;

/**
 * The state and gestures of a PanZoomView. The view fits bounds until the user pans or pinches.
 * maxZoom is relative to that fit. onTap receives a point in content units.
 *
 * viewport changes when a gesture ends; the shared value liveViewport follows the fingers. Another
 * gesture sets the shared value isPanSuspended while it drags something.
 */
export default function usePanZoom({
  bounds,
  padding = 16,
  maxZoom = 12,
  minPanPointerCount = 1,
  onTap,
}) {
  const { minX, minY, maxX, maxY } = bounds;
  const { acceptTap } = useDoubleTapGuard();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [lastGesture, setLastGesture] = useState(null);
  const isPanSuspended = useSharedValue(false);
  const activeGestureCount = useSharedValue(0);
  const hasMoved = useSharedValue(false);

  const fittedViewport = useMemo(
    () => fitViewport({ minX, minY, maxX, maxY }, size, padding),
    [minX, minY, maxX, maxY, size, padding],
  );
  // A view that is resized after a gesture keeps the same content at its centre.
  const movedViewport = useMemo(
    () =>
      lastGesture &&
      panViewport(
        lastGesture.viewport,
        (size.width - lastGesture.size.width) / 2,
        (size.height - lastGesture.size.height) / 2,
      ),
    [lastGesture, size],
  );
  const viewport = movedViewport ?? fittedViewport;
  const liveViewport = useSharedValue(viewport);
  // A viewport that a gesture produced is not written back: the next gesture may have begun.
  const isFromGesture = lastGesture?.size === size;
  useLayoutEffect(() => {
    if (!isFromGesture) liveViewport.set(viewport);
  }, [isFromGesture, liveViewport, viewport]);

  const fitToView = useCallback(() => startTransition(() => setLastGesture(null)), []);
  const minScale = fittedViewport.scale * MIN_ZOOM;
  const maxScale = fittedViewport.scale * maxZoom;

  // The drawing stays transformed until it has rendered again, so that render need not block.
  const storeViewport = (nextViewport) =>
    startTransition(() => setLastGesture({ viewport: nextViewport, size }));
  const moveViewport = (nextViewport) => {
    'worklet';
    liveViewport.set(clampViewport(nextViewport, { minX, minY, maxX, maxY }, size));
    hasMoved.set(true);
  };
  const startGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const endGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0 || !hasMoved.get()) return;
    hasMoved.set(false);
    scheduleOnRN(storeViewport, liveViewport.get());
  };

  const pan = Gesture.Pan()
    .withTestId('pan')
    .minPointers(minPanPointerCount)
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      if (!isPanSuspended.get()) moveViewport(panViewport(liveViewport.get(), changeX, changeY));
    })
    .onEnd(endGesture);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clampValue(liveViewport.get().scale * scaleChange, minScale, maxScale);
      moveViewport(zoomViewport(liveViewport.get(), scale, { x: focalX, y: focalY }));
    })
    .onEnd(endGesture);

  const handleTap = (point) => acceptTap() && onTap(point);
  const tap = Gesture.Tap()
    .withTestId('tap')
    .enabled(Boolean(onTap))
    .maxDistance(TOUCH_SLOP)
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful)
        scheduleOnRN(handleTap, convertToContentPoint(liveViewport.get(), { x, y }));
    });

  return {
    size,
    viewport,
    liveViewport,
    isPanSuspended,
    isFitted: !lastGesture,
    // A tap tracks the centroid of its touches, so a quick symmetric pinch would also be a tap.
    gestures: [pan, Gesture.Race(pinch, tap)],
    fitToView,
    handleLayout: ({ nativeEvent: { layout } }) =>
      startTransition(() => setSize({ width: layout.width, height: layout.height })),
  };
}
