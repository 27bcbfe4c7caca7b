import difference from 'lodash/difference';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import PanZoomView from '../../../components/PanZoomView';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import usePanZoom from '../../../hooks/usePanZoom';
import { convertToScreenPoint } from '../../../lib/drawing/viewport';
import { findTappedDimension, layoutDimensions } from '../../../lib/measuring/layoutDimensions';
import { finishLineDrag } from '../../../lib/measuring/lineDrag';
import { getNoteBounds } from '../../../lib/measuring/page';
import useEraser from '../hooks/useEraser';
import useLineDrag from '../hooks/useLineDrag';
import DimensionLabels from './DimensionLabels';
import DraggedLine from './DraggedLine';
import NoteDrawing from './NoteDrawing';
import NotePhoto from './NotePhoto';
import SketchPad from './SketchPad';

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

  const lineDrag = useLineDrag({
    isEnabled: tool === 'dimension' && !note.isSketchDamaged,
    activeLine: activeLayout?.line ?? null,
    size,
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
    activateDimension(findTappedDimension(layouts, convertToScreenPoint(viewport, point)));
  }

  function handleDragRelease(drag) {
    const line = finishLineDrag(drag, activeDimension?.line, viewport);
    if (!line) return;
    if (drag.endName) changeDimension(activeDimension.id, { line });
    else addDimension(line);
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
      {photoUri && <NotePhoto uri={photoUri} page={note.page} viewport={viewport} />}
      <NoteDrawing
        panZoom={panZoom}
        hasGrid={!photoUri}
        strokes={visibleStrokes}
        lines={layouts.map(({ dimension }) => dimension.line)}
        activeLine={activeDimension?.line}
      />
      <DimensionLabels layouts={layouts} activeLayout={activeLayout} />
    </PanZoomView>
  );
}
