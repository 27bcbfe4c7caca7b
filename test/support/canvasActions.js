import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, runEvent } from './appEvents';

export const CANVAS_SIZE = { width: 320, height: 320 };

/** Gives the PanZoomView labelled label its size. It draws nothing before that. */
export async function layOutCanvas(label, size = CANVAS_SIZE) {
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout: size } });
  await advanceTime(0);
}

/** Sends events to the gesture that has testId. x and y are screen points within the canvas. */
export function fireGesture(testId, events) {
  return runEvent(() => fireGestureHandler(getByGestureTestId(testId), events));
}

export function tapCanvas(point) {
  return fireGesture('tap', [
    { state: State.BEGAN, ...point },
    { state: State.ACTIVE, ...point },
    { state: State.END, ...point },
  ]);
}
