import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { containsPoint } from '../lib/drawing/shapes';
import { convertToContentPoint } from '../lib/drawing/viewport';
import { TOUCH_SLOP } from './usePanZoom';

/**
 * Returns the one-finger gesture that drags, instead of panning, from any of dragRects. All points
 * are in content units. onTouch(point) is called on touch-down, onMove(from, to) follows
 * the finger, and onEnd(isReleased) is false when a second finger or the system cancels the drag.
 */
export default function useDragGesture({ panZoom, dragRects, onTouch, onMove, onEnd }) {
  const { liveViewport, isPanSuspended } = panZoom;
  const downPoint = useSharedValue(null);

  const handlePointerMove = ({ x, y }) => {
    'worklet';
    if (!downPoint.get()) return;
    scheduleOnRN(onMove, downPoint.get(), convertToContentPoint(liveViewport.get(), { x, y }));
  };
  const handlePointerEnd = (isReleased) => {
    'worklet';
    if (!downPoint.get()) return;
    downPoint.set(null);
    isPanSuspended.set(false);
    scheduleOnRN(onEnd, isReleased);
  };

  // Travel is measured from the touch-down point, since translationX omits the activation distance.
  return Gesture.Pan()
    .withTestId('drag')
    .minDistance(TOUCH_SLOP)
    .onBegin(({ x, y, numberOfPointers }) => {
      const point = convertToContentPoint(liveViewport.get(), { x, y });
      if (numberOfPointers > 1 || !dragRects.some((rect) => containsPoint(rect, point))) return;
      downPoint.set(point);
      isPanSuspended.set(true);
      scheduleOnRN(onTouch, point);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) handlePointerEnd(false);
    })
    .onStart(handlePointerMove)
    .onUpdate(handlePointerMove)
    .onFinalize((_, isSuccessful) => handlePointerEnd(isSuccessful));
}
