import { EDGES } from '../partGeometry';
import { getFrontThicknessMm, getThicknessMm, requireSpace } from './drafts';

const FINGER_GAP_MM = 25;
const MIN_FRONT_MM = 70;

/** Returns the draft fields of a handle. grooveEdge is where a handle groove would be cut. */
export function getHandleFields(handleStyle, grooveEdge) {
  return {
    grooveEdge: handleStyle === 'groove' ? grooveEdge : null,
    hardwareItems: handleStyle === 'bar' ? [{ type: 'handle', qty: 1 }] : [],
  };
}

/** Returns face without the gap that separates it from the adjoining fronts. */
export function subtractDoorGap(module, face) {
  const { doorGapMm } = module.constructionOptions;
  const startGapMm = Math.floor(doorGapMm / 2);
  const endGapMm = doorGapMm - startGapMm;
  return {
    minX: face.minX + startGapMm,
    maxX: face.maxX - endGapMm,
    minY: face.minY + startGapMm,
    maxY: face.maxY - endGapMm,
  };
}

/**
 * Returns a door or drawer front that covers face. With innerZMm it stands there, behind the doors,
 * in the carcass material and with a handle groove, because a bar would hit the doors.
 */
export function buildFront(module, { key, role, groupKey, face, motion, grooveEdge, innerZMm }) {
  const isInner = innerZMm !== undefined;
  const handle = getHandleFields(
    isInner ? 'groove' : module.constructionOptions.handleStyle,
    grooveEdge,
  );
  const getFingerGapMm = (edge) => (edge === handle.grooveEdge ? FINGER_GAP_MM : 0);
  const { minX, maxX, minY, maxY } = subtractDoorGap(module, face);
  const minZ = innerZMm ?? module.depthMm;
  const box = {
    minX: minX + getFingerGapMm('left'),
    maxX: maxX - getFingerGapMm('right'),
    minY: minY + getFingerGapMm('bottom'),
    maxY: maxY - getFingerGapMm('top'),
    minZ,
    maxZ: minZ + (isInner ? getThicknessMm(module, key) : getFrontThicknessMm(module, key)),
  };
  requireSpace(box.maxX - box.minX, MIN_FRONT_MM);
  requireSpace(box.maxY - box.minY, MIN_FRONT_MM);
  const material = isInner ? 'carcass' : 'front';
  return {
    key,
    role,
    plane: 'front',
    material,
    box,
    bandedEdges: EDGES,
    groupKey,
    motion,
    ...handle,
  };
}
