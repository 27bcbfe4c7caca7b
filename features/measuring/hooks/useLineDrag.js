import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_SLOP } from '../../../hooks/usePanZoom';
import { moveLineDrag, startLineDrag } from '../../../lib/measuring/lineDrag';

/**
 * Returns the gesture that draws a line, or moves an end of activeLine, on the UI thread, and the
 * shared value drag that follows it. onRelease receives the finished drag. Units are screen points.
 */
export default function useLineDrag({ isEnabled, activeLine, size, onRelease }) {
  const touchDownPoint = useSharedValue(null);
  const drag = useSharedValue(null);

  const gesture = Gesture.Pan()
    .withTestId('lineDrag')
    .enabled(isEnabled)
    .minDistance(TOUCH_SLOP)
    .onBegin(({ x, y }) => touchDownPoint.set({ x, y }))
    .onStart(() => drag.set(startLineDrag(touchDownPoint.get(), activeLine)))
    .onUpdate(({ x, y, numberOfPointers }) => {
      // A second finger turns the gesture into a pan or a pinch.
      const isDragging = drag.get() !== null && numberOfPointers === 1;
      drag.set(isDragging ? moveLineDrag(drag.get(), { x, y }, size) : null);
    })
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful && drag.get()) scheduleOnRN(onRelease, drag.get());
    })
    .onFinalize(() => drag.set(null));

  return { gesture, drag };
}
