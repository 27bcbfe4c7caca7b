import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useServices } from '../../../contexts/ServicesContext';
import useDragGesture from '../../../hooks/useDragGesture';
import { listDragRects, startDrag } from '../../../lib/drawing/touchTargets';

const SNAP_DISTANCE = 8;
const IDLE_STATE = { drag: null, startDesign: null, step: null };

/**
 * The one-finger drag of a module, handle or shelf on canvas (see lib/drawing/touchTargets.js).
 * dragStore holds the current step, so that only its subscribers render while the finger moves.
 * onDrop(drag, step) is called on release. A second finger or the system cancels the drag.
 */
export default function useCanvasDrag({ design, canvas, panZoom, isEnabled, onDrop }) {
  const { haptics } = useServices();
  const [dragStore] = useState(() => createStore(() => IDLE_STATE));
  const dragRects = isEnabled ? listDragRects(canvas) : [];

  function moveDrag(from, to) {
    const previous = dragStore.getState();
    const travel = { x: Math.round(to.x - from.x), y: Math.round(to.y - from.y) };
    const drag = previous.drag ?? startDrag(design, canvas, from, travel);
    const step = drag?.getStep(
      canvas.view.projection.unprojectVector(travel),
      SNAP_DISTANCE / canvas.scale,
    );
    if (!step) return;
    if (step.snapKey !== null && step.snapKey !== previous.step?.snapKey) haptics.playTick();
    dragStore.setState({ drag, step, startDesign: previous.startDesign ?? design });
  }

  function endDrag(isReleased) {
    const { drag, step, startDesign } = dragStore.getState();
    dragStore.setState(IDLE_STATE);
    // A step of an older design would revert whatever changed the design during the drag.
    if (isReleased && startDesign === design) onDrop(drag, step);
  }

  const gesture = useDragGesture({ panZoom, dragRects, onMove: moveDrag, onEnd: endDrag });
  return { gesture, dragStore };
}
