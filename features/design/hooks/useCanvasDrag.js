import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand/vanilla';
import { useServices } from '../../../contexts/ServicesContext';
import { TOUCH_SLOP } from '../../../hooks/usePanZoom';
import { containsPoint } from '../../../lib/drawing/shapes';
import { listDragRects, startDrag } from '../../../lib/drawing/touchTargets';
import { convertToContentPoint } from '../../../lib/drawing/viewport';

const SNAP_DISTANCE = 8;
const IDLE_STATE = { drag: null, startDesign: null, step: null };

/**
 * The one-finger drag of a module, handle or shelf on canvas (see lib/drawing/touchTargets.js).
 * dragStore holds the current step, so that only its subscribers render while the finger moves.
 * onDrop(drag, step) is called on release. A second finger or the system cancels the drag.
 */
export default function useCanvasDrag({ design, canvas, panZoom, isEnabled, onDrop }) {
  const { haptics } = useServices();
  const { liveViewport, isPanSuspended } = panZoom;
  const [dragStore] = useState(() => createStore(() => IDLE_STATE));
  const downPoint = useSharedValue(null);
  const dragRects = isEnabled ? listDragRects(canvas) : [];

  function moveDrag(from, to) {
    const previous = dragStore.getState();
    const travel = { x: Math.round(to.x - from.x), y: Math.round(to.y - from.y) };
    const drag = previous.drag ?? startDrag(design, canvas, from, travel);
    const step = drag?.getStep(
      canvas.view.projection.unprojectVector(travel),
      SNAP_DISTANCE / canvas.scale,
    );
    if (!step) return;
    if (step.snapKey !== null && step.snapKey !== previous.step?.snapKey) haptics.playTick();
    dragStore.setState({ drag, step, startDesign: previous.startDesign ?? design });
  }

  function endDrag(isReleased) {
    const { drag, step, startDesign } = dragStore.getState();
    dragStore.setState(IDLE_STATE);
    // A step of an older design would revert whatever changed the design during the drag.
    if (isReleased && startDesign === design) onDrop(drag, step);
  }

  const handlePointerMove = ({ x, y }) => {
    'worklet';
    if (!downPoint.get()) return;
    scheduleOnRN(moveDrag, downPoint.get(), convertToContentPoint(liveViewport.get(), { x, y }));
  };
  const handlePointerEnd = (isReleased) => {
    'worklet';
    if (!downPoint.get()) return;
    downPoint.set(null);
    isPanSuspended.set(false);
    scheduleOnRN(endDrag, isReleased);
  };

  // Travel is measured from the touch-down point, since translationX omits the activation distance.
  const gesture = Gesture.Pan()
    .withTestId('drag')
    .minDistance(TOUCH_SLOP)
    .onBegin(({ x, y, numberOfPointers }) => {
      const point = convertToContentPoint(liveViewport.get(), { x, y });
      if (numberOfPointers > 1 || !dragRects.some((rect) => containsPoint(rect, point))) return;
      downPoint.set(point);
      isPanSuspended.set(true);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) handlePointerEnd(false);
    })
    .onStart(handlePointerMove)
    .onUpdate(handlePointerMove)
    .onFinalize((_, isSuccessful) => handlePointerEnd(isSuccessful));

  return { gesture, dragStore };
}
