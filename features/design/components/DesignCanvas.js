import mapValues from 'lodash/mapValues';
import { memo, useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { G } from 'react-native-svg';
import DimensionMarks from '../../../components/DimensionMarks';
import PanZoomView, { getFitButtonRect } from '../../../components/PanZoomView';
import Shapes from '../../../components/Shapes';
import { isInDrawnArea } from '../../../components/ViewportSvg';
import { DRAWING_COLORS } from '../../../constants/drawing';
import { COLORS } from '../../../constants/theme';
import { useDeferredSnapshot, useDocumentStore } from '../../../contexts/DocumentContext';
import usePanZoom from '../../../hooks/usePanZoom';
import {
  buildPlanView,
  buildWallDimensions,
  buildWallView,
  VIEW_MARGINS_EM,
} from '../../../lib/drawing/editorViews';
import { hasOwnFridge } from '../../../lib/drawing/frontView';
import { getSelectedRect, listHandleRects } from '../../../lib/drawing/handles';
import {
  findLabelAt,
  LABEL_FONT_SIZE,
  layOutLabels,
  listLeaderLines,
  MAX_FONT_SCALE,
} from '../../../lib/drawing/labels';
import { createShape, expandRect } from '../../../lib/drawing/shapes';
import { createSelection, findTappedSelection } from '../../../lib/drawing/touchTargets';
import { convertToScreenRect } from '../../../lib/drawing/viewport';
import { isInside } from '../../../lib/geometry/boxes';
import { findItem } from '../../../lib/placement/designItems';
import { findJoint, getJointBox } from '../../../lib/placement/joint';
import { getItemBox } from '../../../lib/placement/moduleBox';
import { findDrawnPart } from '../../../lib/placement/partDrags';
import { getRoomBox } from '../../../lib/placement/walls';
import useCanvasDrag, { WithoutDraggedItem } from '../hooks/useCanvasDrag';
import useDesignEdits from '../hooks/useDesignEdits';
import { selectItemId, selectPartKey, selectShownDesign } from '../services/createDesignStore';
import CanvasOverlay from './CanvasOverlay';
import ItemShapes, { OutlinedSvg } from './ItemShapes';
import SelectionLayer from './SelectionLayer';

const OUTSIDE_MARK_WIDTH = 2;
const JOINT_MARK_WIDTH = 6;
// In points per mm. Below it a cabinet is under 12 points wide, and its parts cannot be told apart.
const MIN_DETAILED_SCALE = 0.02;

const CLOSE_UP_MARGIN_MM = 250;
// The closest zoom shows about this much, so a finger can move by single millimetres.
const MIN_VISIBLE_MM = 250;

/**
 * The room and its items, except the one being dragged. marks is the { lines, labels } of its
 * dimensions and leader lines, and jointRect marks a cover to remove.
 */
function RoomDrawing({ design, canvas, panZoom, dragStore, marks, fontSizeMm, jointRect }) {
  const { view, showsInteriors, scale } = canvas;
  const entries = view.entries.filter(({ rect }) => isInDrawnArea(panZoom, rect));
  const roomBox = getRoomBox(design.room);
  const outsideEntries = entries.filter(({ item }) => !isInside(getItemBox(item), roomBox));

  return (
    <OutlinedSvg panZoom={panZoom}>
      <Shapes shapes={view.roomShapes} />
      <WithoutDraggedItem dragStore={dragStore}>
        {entries.map(({ item }) => (
          <ItemShapes
            key={item.id}
            item={item}
            isPlan={!view.wall}
            isDistant={scale < MIN_DETAILED_SCALE}
            showsInteriors={showsInteriors}
            hasOwnFridge={hasOwnFridge(design, item)}
          />
        ))}
      </WithoutDraggedItem>
      <G stroke={COLORS.danger} strokeWidth={OUTSIDE_MARK_WIDTH / scale}>
        <WithoutDraggedItem dragStore={dragStore}>
          {outsideEntries.map(({ item, rect }) => (
            <Shapes key={item.id} shapes={[createShape(rect, DRAWING_COLORS.outsideFill)]} />
          ))}
        </WithoutDraggedItem>
      </G>
      {jointRect && (
        <G stroke={DRAWING_COLORS.joint} strokeWidth={JOINT_MARK_WIDTH / scale}>
          <Shapes shapes={[createShape(jointRect, DRAWING_COLORS.joint)]} />
        </G>
      )}
      <DimensionMarks
        marks={marks}
        fontSizeMm={fontSizeMm}
        isHighlighted={(label) => label.isSelected}
      />
    </OutlinedSvg>
  );
}

/** Returns the options of usePanZoom that fit focus, a selection, or else the whole view. */
function getFraming(view, focus) {
  const bounds = focus
    ? expandRect(getSelectedRect(view.projection, focus), CLOSE_UP_MARGIN_MM)
    : view.bounds;
  const spanMm = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY, MIN_VISIBLE_MM);
  return { bounds, maxZoom: spanMm / MIN_VISIBLE_MM };
}

/** Returns the width labels, and the marks of the dimension chains and the labels' leader lines. */
function layOutAnnotations(canvas, { viewport, size, isFitted, fontScale, fontSizeMm }) {
  const { view, selected } = canvas;
  const marks = view.dimensions
    ? buildWallDimensions(view.dimensions, selected?.item, fontSizeMm)
    : { lines: [], labels: [] };
  const reservedRects = [
    ...listHandleRects(canvas, viewport),
    ...marks.labels.map(({ rect }) => convertToScreenRect(viewport, rect)),
    ...(isFitted ? [] : [getFitButtonRect(size)]),
  ];
  const labels = layOutLabels(view.labels, { viewport, size, fontScale, reservedRects });
  const lines = [...marks.lines, ...listLeaderLines(labels, { viewport, size })];
  return { labels, marks: { ...marks, lines } };
}

const CanvasContent = memo(function CanvasContent({ snapshot, isCloseUp }) {
  const { design, isPreviewing, viewName, wall, showsInteriors, itemId, partKey, jointModuleId } =
    snapshot;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isPlan = viewName === 'plan';
  const { requestSelection, setSelection, suggestJoint } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();

  const item = findItem(design, itemId);
  // part is undefined if none is selected or it is not drawn.
  const selected = useMemo(
    () => item && { item, part: partKey ? findDrawnPart(item, partKey) : undefined },
    [item, partKey],
  );
  const joint = useMemo(() => findJoint(design, jointModuleId), [design, jointModuleId]);

  const view = useMemo(
    () => (isPlan ? buildPlanView(design, wall) : buildWallView(design, wall)),
    [isPlan, design, wall],
  );
  const fontSize = LABEL_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const padding = useMemo(
    () => mapValues(VIEW_MARGINS_EM[viewName], (marginEm) => marginEm * fontSize),
    [viewName, fontSize],
  );
  const panZoom = usePanZoom({
    ...getFraming(view, isCloseUp && selected),
    padding,
    onTap: selectAtPoint,
  });
  const { viewport, size, isFitted, fitToView } = panZoom;

  // An earlier pan or zoom could leave the selection outside the smaller canvas.
  useEffect(() => {
    if (isCloseUp) fitToView();
  }, [isCloseUp, fitToView]);

  const canvas = useMemo(
    () => ({ view, selected, showsInteriors, scale: viewport.scale }),
    [view, selected, showsInteriors, viewport],
  );
  const fontSizeMm = fontSize / viewport.scale;
  const { labels, marks } = useMemo(
    () => layOutAnnotations(canvas, { viewport, size, isFitted, fontScale, fontSizeMm }),
    [canvas, viewport, size, isFitted, fontScale, fontSizeMm],
  );

  function selectAtPoint(point) {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
      return;
    }
    const labelledItem = findLabelAt(labels, point, { viewport, size })?.item;
    requestSelection(findTappedSelection(canvas, point, labelledItem));
  }

  function applyDrag(drag, step) {
    tryEdit(() => drag.applyStep(step));
    if (drag.item.id !== itemId) requestSelection(createSelection(drag.item));
    // A joint that existed before the drag has been suggested already.
    if (!findJoint(design, drag.item.id)) suggestJoint(drag.item.id);
  }

  const { gesture, dragStore } = useCanvasDrag({ snapshot, canvas, panZoom, onDrop: applyDrag });
  const layerProps = { canvas, panZoom, dragStore };

  return (
    <PanZoomView
      panZoom={panZoom}
      label={t(`design.canvases.${viewName}`)}
      gesture={gesture}
      overlay={
        <CanvasOverlay labels={labels} onSelect={partKey ? null : setSelection} {...layerProps} />
      }
    >
      <RoomDrawing
        design={design}
        marks={marks}
        fontSizeMm={fontSizeMm}
        jointRect={joint && !isPreviewing && view.projection.projectBox(getJointBox(joint))}
        {...layerProps}
      />
      <SelectionLayer {...layerProps} />
    </PanZoomView>
  );
});

function selectSnapshot(state) {
  const { content, viewName, wall, jointModuleId } = state;
  const design = selectShownDesign(state);
  return {
    design,
    isPreviewing: design !== content,
    viewName,
    wall,
    showsInteriors: state.showsInteriors && viewName !== 'plan',
    itemId: selectItemId(state),
    partKey: selectPartKey(state),
    jointModuleId,
  };
}

/** The plan or the front view. With isCloseUp it fits the selection instead of the room. */
export default function DesignCanvas({ isCloseUp }) {
  const snapshot = useDeferredSnapshot(selectSnapshot);
  const isCloseUpDeferred = useDeferredValue(isCloseUp);
  // The plan and each wall start fitted.
  const key = snapshot.viewName === 'plan' ? 'plan' : snapshot.wall;
  return <CanvasContent key={key} snapshot={snapshot} isCloseUp={isCloseUpDeferred} />;
}
