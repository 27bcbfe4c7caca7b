import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { getDraggedSizeMm, getResizeHandle } from '../../../lib/scene/resizeHandles';

const MIN_DRAG_DISTANCE = 2;

/** Returns the gesture that stretches field of part. It calls onResize once, on release. */
export default function useResizeGesture({ store, module, part, field, onResize }) {
  // A handle that unmounts during a drag gets no onFinalize.
  useEffect(() => () => store.getState().setResizeDrag(null), [store]);

  return useMemo(() => {
    const { setResizeDrag } = store.getState();

    // The drag is measured from the touch-down point, because translationX omits the activation
    // distance, and in window coordinates, because the handle moves with the finger.
    function beginDrag({ absoluteX, absoluteY }) {
      const { step } = getResizeHandle(store.getState(), module, part, field);
      setResizeDrag({ field, sizeMm: part[field], step, startX: absoluteX, startY: absoluteY });
    }

    function updateDrag({ absoluteX, absoluteY }) {
      const { resizeDrag } = store.getState();
      if (resizeDrag?.field !== field) return;
      const drag = { x: absoluteX - resizeDrag.startX, y: absoluteY - resizeDrag.startY };
      setResizeDrag({
        ...resizeDrag,
        sizeMm: getDraggedSizeMm(part[field], resizeDrag.step, drag),
      });
    }

    function finishDrag(event, isSuccessful) {
      const { resizeDrag } = store.getState();
      if (resizeDrag?.field !== field) return;
      setResizeDrag(null);
      const { sizeMm } = resizeDrag;
      if (isSuccessful && sizeMm !== part[field]) onResize({ [field]: sizeMm });
    }

    return Gesture.Pan()
      .withTestId(`sceneResize-${field}`)
      .runOnJS(true)
      .minDistance(MIN_DRAG_DISTANCE)
      .maxPointers(1)
      .onBegin(beginDrag)
      .onUpdate(updateDrag)
      .onFinalize(finishDrag);
  }, [store, module, part, field, onResize]);
}
