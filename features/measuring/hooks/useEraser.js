import union from 'lodash/union';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { TOUCH_SLOP } from '../../../hooks/usePanZoom';
import { convertToPagePoint } from '../../../lib/measuring/page';
import { listTouchedStrokes } from '../../../lib/measuring/strokes';

// In screen points.
const ERASER_RADIUS = 12;

/**
 * Returns the gesture that erases strokes, the touchedStrokes to hide while it lasts, and
 * eraseAtPoint for a tap. Each gesture calls onErase once, so it is one undo step.
 */
export default function useEraser({ isEnabled, strokes, viewport, onErase }) {
  // Gesture events can arrive faster than renders, so the callbacks read a store instead of state.
  const [store] = useState(() => createStore(() => ({ touchedStrokes: [], isPinch: false })));
  const touchedStrokes = useStore(store, (state) => state.touchedStrokes);
  const findStrokes = (line) => listTouchedStrokes(strokes, line, ERASER_RADIUS / viewport.scale);

  function handleMove({ x, y, changeX, changeY, numberOfPointers }) {
    if (numberOfPointers > 1) store.setState({ ...store.getInitialState(), isPinch: true });
    const state = store.getState();
    if (state.isPinch) return;
    const start = convertToPagePoint(viewport, { x: x - changeX, y: y - changeY });
    const end = convertToPagePoint(viewport, { x, y });
    const allStrokes = union(state.touchedStrokes, findStrokes({ start, end }));
    if (allStrokes.length > state.touchedStrokes.length) {
      store.setState({ touchedStrokes: allStrokes });
    }
  }

  function handleEnd(_event, isSuccessful) {
    if (isSuccessful) onErase(store.getState().touchedStrokes);
    store.setState(store.getInitialState());
  }

  const gesture = Gesture.Pan()
    .withTestId('eraser')
    .enabled(isEnabled)
    .minDistance(TOUCH_SLOP)
    .runOnJS(true)
    .onChange(handleMove)
    .onEnd(handleEnd);

  const eraseAtPoint = (point) => onErase(findStrokes({ start: point, end: point }));
  return { gesture, touchedStrokes, eraseAtPoint };
}
