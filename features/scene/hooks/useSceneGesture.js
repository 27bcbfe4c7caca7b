import { Gesture } from 'react-native-gesture-handler';
import { useDoubleTapGuard } from '../../../contexts/DoubleTapContext';
import { TOUCH_SLOP } from '../../../hooks/usePanZoom';

const LONG_PRESS_MS = 450;

/**
 * Returns the gesture of the 3D view: one finger orbits, and two pan and pinch. onTap and
 * onLongPress receive a screen point. three renders on the JS thread, so the callbacks run there.
 */
export default function useSceneGesture(store, { onTap, onLongPress }) {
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
