import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import PanZoomView, { getFitButtonRect } from '../../../components/PanZoomView';
import usePanZoom from '../../../hooks/usePanZoom';
import { buildPlanView, buildWallView } from '../../../lib/drawing/editorViews';
import { getSelectedRect, listHandleRects } from '../../../lib/drawing/handles';
import { findLabelAt, layOutLabels } from '../../../lib/drawing/labels';
import { expandRect } from '../../../lib/drawing/shapes';
import { findTappedSelection } from '../../../lib/drawing/touchTargets';
import { findJoint, getJointBox } from '../../../lib/placement/joint';
import useCanvasDrag from '../hooks/useCanvasDrag';
import CanvasOverlay from './CanvasOverlay';
import RoomDrawing from './RoomDrawing';
import SelectionLayer from './SelectionLayer';

const PADDING = 20;
const CLOSE_UP_MARGIN_MM = 250;
// The closest zoom shows about this much, so a finger can move by single millimetres.
const MIN_VISIBLE_MM = 250;

/** Returns the options of usePanZoom that fit focus, a selection, or else the whole view. */
function getFraming(view, focus) {
  const bounds = focus
    ? expandRect(getSelectedRect(view.projection, focus), CLOSE_UP_MARGIN_MM)
    : view.bounds;
  const spanMm = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY, MIN_VISIBLE_MM);
  return { bounds, padding: PADDING, maxZoom: spanMm / MIN_VISIBLE_MM };
}

/** The plan or the front view. With isCloseUp it fits the selection instead of the room. */
export default function DesignCanvas({ editor, isCloseUp }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { design, wall, viewName, selected, jointSuggestion } = editor;
  const { requestSelection } = editor.partEditGuard;
  const { joint, previewDesign } = jointSuggestion;
  const isPlan = viewName === 'plan';
  const showsInteriors = !isPlan && editor.showsInteriors;

  const view = useMemo(
    () => (isPlan ? buildPlanView(design, wall) : buildWallView(design, wall)),
    [isPlan, design, wall],
  );
  const panZoom = usePanZoom({ ...getFraming(view, isCloseUp && selected), onTap: selectAt });
  const { viewport, size, isFitted, fitToView } = panZoom;

  // An earlier pan or zoom could leave the selection outside the smaller canvas.
  useEffect(() => {
    if (isCloseUp) fitToView();
  }, [isCloseUp, fitToView]);

  const canvas = useMemo(
    () => ({ view, selected, showsInteriors, scale: viewport.scale }),
    [view, selected, showsInteriors, viewport],
  );
  const labels = useMemo(() => {
    const reservedRects = [
      ...listHandleRects(canvas, viewport),
      ...(isFitted ? [] : [getFitButtonRect(size)]),
    ];
    return layOutLabels(canvas.view.labels, { viewport, size, fontScale, reservedRects });
  }, [canvas, viewport, size, isFitted, fontScale]);

  function selectAt(point) {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
      return;
    }
    const labelledModule = findLabelAt(labels, point, { viewport, size })?.module;
    requestSelection(findTappedSelection(canvas, point, labelledModule));
  }

  function applyDrag(drag, step) {
    editor.tryEdit(() => drag.applyStep(step));
    if (drag.moduleId !== selected?.module.id) requestSelection({ moduleId: drag.moduleId });
    // A joint that existed before the drag has been suggested already.
    if (!findJoint(design, drag.moduleId)) jointSuggestion.suggestFor(drag.moduleId);
  }

  const { gesture, dragStore } = useCanvasDrag({
    design,
    canvas,
    panZoom,
    isEnabled: !previewDesign,
    onDrop: applyDrag,
  });
  const layerProps = { canvas, panZoom, dragStore };

  return (
    <PanZoomView
      panZoom={panZoom}
      label={t(`design.canvases.${viewName}`)}
      gesture={gesture}
      overlay={
        <CanvasOverlay
          labels={labels}
          onSelect={editor.selection?.partKey ? null : editor.setSelection}
          {...layerProps}
        />
      }
    >
      <RoomDrawing
        room={design.room}
        jointRect={joint && !previewDesign && view.projection.projectBox(getJointBox(joint))}
        {...layerProps}
      />
      <SelectionLayer {...layerProps} />
    </PanZoomView>
  );
}
