import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import Icon from '../../../components/common/Icon';
import { COLORS, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import {
  getDraggedPart,
  getDraggedSizeMm,
  getResizeHandle,
} from '../../../lib/scene/resizeHandles';

const HANDLE_RADIUS = TOUCH_TARGET_SIZE / 2;
const MIN_DRAG_DISTANCE = 2;

const HANDLE_COLOR = `${COLORS.card}B3`;

/** Returns the gesture that stretches field of part. It calls onResize once, on release. */
function useResizeGesture({ store, module, part, field, onResize }) {
  // A handle that unmounts during a drag gets no onFinalize.
  useEffect(() => () => store.getState().setResizeDrag(null), [store]);

  return useMemo(() => {
    const { orbitView, setResizeDrag } = store.getState();

    // The drag is measured from the touch-down point, because translationX omits the activation
    // distance, and in window coordinates, because the handle moves with the finger.
    function beginDrag({ x, y, absoluteX, absoluteY }) {
      // The handle's view is square. A drag from outside its visible disc orbits.
      if (Math.hypot(x - HANDLE_RADIUS, y - HANDLE_RADIUS) > HANDLE_RADIUS) return;
      const { step } = getResizeHandle(store.getState(), module, part, field);
      setResizeDrag({ field, sizeMm: part[field], step, startX: absoluteX, startY: absoluteY });
    }

    function updateDrag({ absoluteX, absoluteY, changeX, changeY }) {
      const { resizeDrag } = store.getState();
      if (resizeDrag?.field !== field) {
        orbitView({ x: changeX, y: changeY });
        return;
      }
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
      .onChange(updateDrag)
      .onFinalize(finishDrag);
  }, [store, module, part, field, onResize]);
}

/** The handle that stretches field of part. It is a view over the canvas, so its size is constant. */
export default function ResizeHandle({ store, module, part, field, onResize }) {
  const { t } = useTranslation();
  const gesture = useResizeGesture({ store, module, part, field, onResize });
  const viewState = useStore(store);
  const draggedPart = getDraggedPart(module, part, viewState.resizeDrag);
  const { x, y, step, isUsable } = getResizeHandle(viewState, module, draggedPart, field);

  if (!isUsable && viewState.resizeDrag?.field !== field) return null;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t(`scene.stretch.${field}`)}
        aria-valuetext={`${draggedPart[field]} mm`}
        style={[styles.handle, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        <View style={{ transform: [{ rotate: `${Math.atan2(step.y, step.x)}rad` }] }}>
          <Icon name="code-outline" color={COLORS.selection} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: -HANDLE_RADIUS,
    top: -HANDLE_RADIUS,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: HANDLE_RADIUS,
    borderColor: COLORS.selection,
    backgroundColor: HANDLE_COLOR,
  },
});
