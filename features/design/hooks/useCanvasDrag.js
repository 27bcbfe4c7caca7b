import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import { useServices } from '../../../contexts/ServicesContext';
import useDragGesture from '../../../hooks/useDragGesture';
import { findDrags, listDragRects } from '../../../lib/drawing/touchTargets';

const SNAP_DISTANCE = 8;
const IDLE_STATE = { drags: null, drag: null, step: null };

/**
 * The one-finger drag of a module, handle or shelf on canvas (see lib/drawing/touchTargets.js).
 * dragStore holds the current step, so that only its subscribers render while the finger moves.
 * onDrop(drag, step) is called on release. A second finger or the system cancels the drag.
 *
 * snapshot is the drawn { design, isPreviewing }, which lags behind the document. Each has its own
 * dragStore, so a dropped step shows until its result is drawn.
 */
export default function useCanvasDrag({ snapshot, canvas, panZoom, onDrop }) {
  const { haptics } = useServices();
  const documentStore = useDocumentStore();
  const dragStore = useMemo(
    () => createStore(() => ({ ...IDLE_STATE, design: snapshot.design })),
    [snapshot],
  );
  const dragRects = snapshot.isPreviewing ? [] : listDragRects(canvas);
  // A step of an older design would revert whatever has changed the document since.
  const isOutdated = () => dragStore.getState().design !== documentStore.getState().content;

  // This finds the limits and snaps, so it runs on touch-down and does not delay the first step.
  function prepareDrags(point) {
    const { design, drags } = dragStore.getState();
    if (!drags) dragStore.setState({ drags: findDrags(design, canvas, point) });
  }

  function moveDrag(from, to) {
    if (isOutdated()) return;
    prepareDrags(from);
    const previous = dragStore.getState();
    const travel = { x: Math.round(to.x - from.x), y: Math.round(to.y - from.y) };
    const direction = Math.abs(travel.y) > Math.abs(travel.x) ? 'vertically' : 'sideways';
    const drag = previous.drag ?? previous.drags?.[direction];
    const step = drag?.getStep(
      canvas.view.projection.unprojectVector(travel),
      SNAP_DISTANCE / canvas.scale,
    );
    if (!step) return;
    if (step.snapKey !== null && step.snapKey !== previous.step?.snapKey) haptics.playTick();
    dragStore.setState({ drag, step });
  }

  function endDrag(isReleased) {
    const { drag, step } = dragStore.getState();
    if (isReleased && step && !isOutdated()) onDrop(drag, step);
    if (!isOutdated()) dragStore.setState(IDLE_STATE);
  }

  const gesture = useDragGesture({
    panZoom,
    dragRects,
    onTouch: prepareDrags,
    onMove: moveDrag,
    onEnd: endDrag,
  });
  return { gesture, dragStore };
}

/** Renders children, an array whose keys are item ids, without the item that a drag is moving. */
export function WithoutDraggedItem({ dragStore, children }) {
  const draggedItemId = useStore(dragStore, ({ step }) => step?.item?.id);
  return children.filter(({ key }) => key !== draggedItemId);
}
