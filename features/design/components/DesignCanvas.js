import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import PanZoomView, { getFitButtonRect } from '../../../components/PanZoomView';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import usePanZoom from '../../../hooks/usePanZoom';
import { buildPlanView, buildWallView } from '../../../lib/drawing/editorViews';
import { getSelectedRect, listHandleRects } from '../../../lib/drawing/handles';
import { findLabelAt, layOutLabels } from '../../../lib/drawing/labels';
import { expandRect } from '../../../lib/drawing/shapes';
import { findTappedSelection } from '../../../lib/drawing/touchTargets';
import { findModule } from '../../../lib/placement/designModules';
import { findJoint, getJointBox } from '../../../lib/placement/joint';
import { findDrawnPart } from '../../../lib/placement/partDrags';
import useCanvasDrag from '../hooks/useCanvasDrag';
import useDesignEdits from '../hooks/useDesignEdits';
import { selectPartKey, selectShownDesign } from '../services/createDesignStore';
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
export default function DesignCanvas({ isCloseUp }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const design = useDocumentState(selectShownDesign);
  const isPreviewing = useDocumentState((state) => selectShownDesign(state) !== state.content);
  const wall = useDocumentState((state) => state.wall);
  const jointModuleId = useDocumentState((state) => state.jointModuleId);
  const viewName = useDocumentState((state) => state.viewName);
  const isPlan = viewName === 'plan';
  const showsInteriors = useDocumentState((state) => state.showsInteriors) && !isPlan;
  const moduleId = useDocumentState((state) => state.selection?.moduleId);
  const partKey = useDocumentState(selectPartKey);
  const { requestSelection, setSelection, suggestJoint } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();

  const module = findModule(design, moduleId);
  // part is undefined if none is selected or it is not drawn.
  const selected = useMemo(
    () => module && { module, part: partKey ? findDrawnPart(module, partKey) : undefined },
    [module, partKey],
  );
  const joint = useMemo(() => findJoint(design, jointModuleId), [design, jointModuleId]);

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
    tryEdit(() => drag.applyStep(step));
    if (drag.moduleId !== moduleId) requestSelection({ moduleId: drag.moduleId });
    // A joint that existed before the drag has been suggested already.
    if (!findJoint(design, drag.moduleId)) suggestJoint(drag.moduleId);
  }

  const { gesture, dragStore } = useCanvasDrag({
    design,
    canvas,
    panZoom,
    isEnabled: !isPreviewing,
    onDrop: applyDrag,
  });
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
        room={design.room}
        jointRect={joint && !isPreviewing && view.projection.projectBox(getJointBox(joint))}
        {...layerProps}
      />
      <SelectionLayer {...layerProps} />
    </PanZoomView>
  );
}
