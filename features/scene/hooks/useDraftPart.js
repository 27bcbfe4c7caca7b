import { useStore } from 'zustand';
import { stretchPart } from '../../../lib/scene/resizeHandles';

/** Returns part at the size to which a resize handle is being dragged. */
export default function useDraftPart(store, module, part) {
  const resizeDrag = useStore(store, (state) => state.resizeDrag);
  return part && resizeDrag ? stretchPart(module, part, resizeDrag.field, resizeDrag.sizeMm) : part;
}
