import difference from 'lodash/difference';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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
import { getNoteBounds } from '../../../lib/measuring/page';
import useEraser from '../hooks/useEraser';
import NoteDrawing from './NoteDrawing';
import SketchPad from './SketchPad';

const UNSCALED_LENGTH = 100;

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
