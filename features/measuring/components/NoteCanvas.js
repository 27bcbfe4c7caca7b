import difference from 'lodash/difference';
import union from 'lodash/union';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, useStore } from 'zustand';
import PanZoomView from '../../../components/PanZoomView';
import { DIMENSION_LINE_WIDTH } from '../../../constants/noteDrawing';
import { COLORS } from '../../../constants/theme';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import usePanZoom, { TOUCH_SLOP } from '../../../hooks/usePanZoom';
import { convertToScreenPoint } from '../../../lib/drawing/viewport';
import { getDistance } from '../../../lib/measuring/geometry';
import { findTappedDimension, layoutDimensions } from '../../../lib/measuring/layoutDimensions';
import {
  finishLineDrag,
  listLineCorners,
  moveLineDrag,
  startLineDrag,
} from '../../../lib/measuring/lineDrag';
import { findDimensionByLine } from '../../../lib/measuring/notes';
import { convertToPagePoint, getNoteBounds } from '../../../lib/measuring/page';
import { listTouchedStrokes } from '../../../lib/measuring/strokes';
import NoteDrawing from './NoteDrawing';
import SketchPad from './SketchPad';

// In screen points.
const ERASER_RADIUS = 12;

const UNSCALED_LENGTH = 100;

/**
 * Returns the gesture that erases strokes, the touchedStrokes to hide while it lasts, and
 * eraseAtPoint for a tap. Each gesture calls onErase once, so it is one undo step.
 */
function useEraser({ isEnabled, strokes, viewport, onErase }) {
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

/**
 * Returns the gesture that draws a line, or moves the active one, on the UI thread, and the shared
 * value drag that follows it. context is that of lineDrag.js. onRelease receives the finished drag.
 */
function useLineDrag({ isEnabled, context, onRelease }) {
  const touchDownPoint = useSharedValue(null);
  const drag = useSharedValue(null);

  const gesture = Gesture.Pan()
    .withTestId('lineDrag')
    .enabled(isEnabled)
    .minDistance(TOUCH_SLOP)
    .onBegin(({ x, y }) => touchDownPoint.set({ x, y }))
    .onStart(() => drag.set(startLineDrag(touchDownPoint.get(), context)))
    .onUpdate(({ x, y, numberOfPointers }) => {
      // A second finger turns the gesture into a pan or a pinch.
      const isDragging = drag.get() !== null && numberOfPointers === 1;
      drag.set(isDragging ? moveLineDrag(drag.get(), { x, y }, context) : null);
    })
    .onEnd((_event, isSuccessful) => {
      if (isSuccessful && drag.get()) scheduleOnRN(onRelease, drag.get());
    })
    .onFinalize(() => drag.set(null));

  return { gesture, drag };
}

/** Shows the shared value drag of useLineDrag by transforming a view, with no render per frame. */
function DraggedLine({ drag }) {
  const animatedStyle = useAnimatedStyle(() => {
    if (!drag.get()) return { opacity: 0 };
    const { anchor, point } = drag.get();
    return {
      opacity: 1,
      transform: [
        { translateX: (anchor.x + point.x) / 2 },
        { translateY: (anchor.y + point.y) / 2 },
        { rotate: `${Math.atan2(point.y - anchor.y, point.x - anchor.x)}rad` },
        { scaleX: getDistance(anchor, point) / UNSCALED_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.line, animatedStyle]} />;
}

/** One finger applies tool: 'dimension', 'sketch' or 'erase'. Two fingers pan and pinch. */
export default function NoteCanvas({ note, photoUri, activeDimension, tool }) {
  const { activateDimension, addDimension, addStroke, changeDimension, removeStrokes } =
    useDocumentStore().getState();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const bounds = useMemo(() => getNoteBounds(note), [note]);
  const panZoom = usePanZoom({
    bounds,
    padding: 0,
    maxZoom: 8,
    minPanPointerCount: 2,
    onTap: tool === 'sketch' ? undefined : handleTap,
  });
  const { size, viewport } = panZoom;

  const layouts = useMemo(
    () => layoutDimensions(note.dimensions, { viewport, size, fontScale }),
    [note.dimensions, viewport, size, fontScale],
  );
  const activeLayout = layouts.find(({ dimension }) => dimension === activeDimension);

  // "Next dimension" and Undo can activate a line that a zoomed view does not show.
  const revealActiveLine = useEffectEvent(() => {
    if (activeDimension && !activeLayout) panZoom.fitToView();
  });
  useEffect(() => revealActiveLine(), [activeDimension?.id]);

  // A line that was just drawn has no handles until it is tapped, so the next can start at its end.
  const [drawnLine, setDrawnLine] = useState(null);
  const hasHandles = Boolean(activeLayout) && activeDimension.line !== drawnLine;
  const dragContext = {
    activeLine: activeLayout?.line ?? null,
    pageLine: activeDimension?.line ?? null,
    corners: listLineCorners(layouts, activeLayout),
    hasHandles,
    size,
    viewport,
  };
  const lineDrag = useLineDrag({
    isEnabled: tool === 'dimension' && !note.isSketchDamaged,
    context: dragContext,
    onRelease: handleDragRelease,
  });
  const eraser = useEraser({
    isEnabled: tool === 'erase',
    strokes: note.strokes,
    viewport,
    onErase: removeStrokes,
  });
  const visibleStrokes = useMemo(
    () => difference(note.strokes, eraser.touchedStrokes),
    [note.strokes, eraser.touchedStrokes],
  );

  function handleTap(point) {
    if (tool === 'erase') return eraser.eraseAtPoint(point);
    setDrawnLine(null);
    activateDimension(findTappedDimension(layouts, convertToScreenPoint(viewport, point)));
  }

  function handleDragRelease(drag) {
    const line = finishLineDrag(drag, dragContext);
    if (!line) return;
    const existingDimension = findDimensionByLine(note, line);
    if (existingDimension) return activateDimension(existingDimension);
    if (drag.type !== 'draw') return changeDimension(activeDimension.id, { line });
    setDrawnLine(line);
    addDimension(line);
  }

  const overlay =
    tool === 'sketch' ? (
      <SketchPad panZoom={panZoom} strokeCount={note.strokes.length} onStroke={addStroke} />
    ) : (
      <DraggedLine drag={lineDrag.drag} />
    );

  return (
    <PanZoomView
      panZoom={panZoom}
      label={t('measuring.canvas')}
      gesture={Gesture.Simultaneous(lineDrag.gesture, eraser.gesture)}
      overlay={overlay}
    >
      <NoteDrawing
        view={panZoom}
        page={note.page}
        photoUri={photoUri}
        strokes={visibleStrokes}
        layouts={layouts}
        activeLayout={activeLayout}
        hasHandles={hasHandles}
      />
    </PanZoomView>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -UNSCALED_LENGTH / 2,
    top: -DIMENSION_LINE_WIDTH / 2,
    width: UNSCALED_LENGTH,
    height: DIMENSION_LINE_WIDTH,
    backgroundColor: COLORS.selection,
    pointerEvents: 'none',
  },
});
