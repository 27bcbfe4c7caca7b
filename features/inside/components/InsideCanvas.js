import minBy from 'lodash/minBy';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import DimensionMarks from '../../../components/DimensionMarks';
import { DragHandle, DragReadout } from '../../../components/DragOverlay';
import PanZoomView from '../../../components/PanZoomView';
import Shapes from '../../../components/Shapes';
import ViewportSvg from '../../../components/ViewportSvg';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { COLORS, FONT_SIZES, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import useDragGesture from '../../../hooks/useDragGesture';
import usePanZoom from '../../../hooks/usePanZoom';
import { createShape, createSquare } from '../../../lib/drawing/shapes';
import { convertToScreenRect } from '../../../lib/drawing/viewport';
import { getLength } from '../../../lib/geometry/boxes';
import {
  addDragLimits,
  buildInsideMarks,
  getDragStep,
  listInsideHandles,
  projectBox,
} from '../../../lib/inside/insideView';

const SNAP_DISTANCE = 6;
// The drawing leaves space for the width chain above it and the heights on its right.
const PADDING = { top: 32, right: 52, bottom: 12, left: 12 };

const Drawing = memo(function Drawing({ view, selected, viewport, size }) {
  const fontSizeMm = FONT_SIZES.caption / viewport.scale;
  const pointMm = 1 / viewport.scale;
  const { widths, heights } = buildInsideMarks(view, selected, fontSizeMm);
  const { module, shapes, swingPath } = view;
  const { opening } = selected;
  return (
    <ViewportSvg panZoom={{ viewport, size }}>
      <G stroke={DRAWING_COLORS.outline} strokeWidth={0.6 * pointMm}>
        <Shapes shapes={shapes} />
        {swingPath !== '' && (
          <Path d={swingPath} fill="none" strokeDasharray={[4 * pointMm, 4 * pointMm]} />
        )}
      </G>
      <G stroke={COLORS.selection} strokeWidth={2 * pointMm}>
        <Shapes shapes={[createShape(projectBox(module, opening), DRAWING_COLORS.selectionFill)]} />
      </G>
      <DimensionMarks
        marks={widths}
        fontSizeMm={fontSizeMm}
        isHighlighted={({ minX, maxX }) => minX === opening.minX && maxX === opening.maxX}
      />
      <DimensionMarks
        marks={heights}
        fontSizeMm={fontSizeMm}
        isHighlighted={({ heightMm }) => heightMm === module.yMm + opening.maxY}
      />
    </ViewportSvg>
  );
});

/** The handles or, during a drag, the moving board and its value. Only this renders meanwhile. */
function HandleLayer({ view, selected, handles, panZoom, dragStore }) {
  const { t } = useTranslation();
  const drag = useStore(dragStore);
  if (!drag?.step) {
    return handles.map(({ side = 'shelf', point }, index) => (
      <DragHandle
        key={index}
        label={t(`inside.handles.${side}`)}
        point={point}
        liveViewport={panZoom.liveViewport}
      />
    ));
  }

  const { handle, step } = drag;
  const { minX, minY, maxX, maxY } = convertToScreenRect(panZoom.viewport, step.rect);
  const growthMm = (step.positionMm - handle.positionMm) * (handle.side === 'left' ? -1 : 1);
  const [label, valueMm] =
    handle.axis === 'x'
      ? [t('common.sizes.widthMm'), getLength(selected.opening, 'x') + growthMm]
      : [t('inside.fromFloor'), view.module.yMm + step.positionMm];
  return (
    <>
      <View
        style={[styles.board, { left: minX, top: minY, width: maxX - minX, height: maxY - minY }]}
      />
      <DragReadout text={`${label} ${valueMm} mm`} />
    </>
  );
}

/**
 * Draws view with the layout selected. onTap receives a point, and onDrop a handle and its new
 * position.
 */
export default function InsideCanvas({ view, selected, onTap, onDrop }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  // null, or { view, handle }, with a step once the finger has moved.
  const [dragStore] = useState(() => createStore(() => null));
  const panZoom = usePanZoom({
    bounds: view.bounds,
    padding: PADDING,
    onTap: (point) => (Keyboard.isVisible() ? Keyboard.dismiss() : onTap(point)),
  });
  const { viewport, size } = panZoom;
  const handles = useMemo(() => listInsideHandles(view, selected), [view, selected]);

  // The limits take a search, so they are found on touch-down and do not delay the first step.
  function startDrag(from) {
    const getDistance = ({ point }) => Math.hypot(point.x - from.x, point.y - from.y);
    dragStore.setState({ view, handle: addDragLimits(view, minBy(handles, getDistance)) }, true);
  }

  function moveDrag(from, to) {
    const { handle, step: previousStep } = dragStore.getState();
    const travel = { x: to.x - from.x, y: to.y - from.y };
    const step = getDragStep(view, handle, travel, SNAP_DISTANCE / viewport.scale);
    if (step.isSnapped && step.positionMm !== previousStep?.positionMm) haptics.playTick();
    dragStore.setState({ step });
  }

  function endDrag(isReleased) {
    const drag = dragStore.getState();
    dragStore.setState(null, true);
    // An undo during the drag may have removed its divider.
    if (isReleased && drag.step && drag.view === view) onDrop(drag.handle, drag.step.positionMm);
  }

  const gesture = useDragGesture({
    panZoom,
    dragRects: handles.map(({ point }) =>
      createSquare(point, TOUCH_TARGET_SIZE / 2 / viewport.scale),
    ),
    onTouch: startDrag,
    onMove: moveDrag,
    onEnd: endDrag,
  });

  return (
    <PanZoomView
      panZoom={panZoom}
      label={t('inside.canvas')}
      gesture={gesture}
      overlay={
        <View style={styles.overlay}>
          <HandleLayer
            view={view}
            selected={selected}
            handles={handles}
            panZoom={panZoom}
            dragStore={dragStore}
          />
        </View>
      }
    >
      <Drawing view={view} selected={selected} viewport={viewport} size={size} />
    </PanZoomView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  board: { position: 'absolute', minWidth: 3, minHeight: 3, backgroundColor: COLORS.selection },
});
