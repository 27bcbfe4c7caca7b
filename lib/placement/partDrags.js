// Drags (see moveDrag.js) that edit one part of a module.
import clamp from 'lodash/clamp';
import findKey from 'lodash/findKey';
import { MAX_LENGTH_MM, MIN_LENGTH_MM } from '../../constants/limits';
import { listDrawnParts } from '../furniture/drawnParts';
import { editPart } from '../furniture/partEdits';
import { getPartBox, getResizeDirection, PLANE_AXES } from '../furniture/partGeometry';
import { extendBox, getRange, rotateVector, translateBox } from '../geometry/boxes';
import { findSmallestShift } from '../geometry/ranges';
import { findModule } from './designItems';
import { convertToRoomBox, getCarcassBox } from './moduleBox';
import { replaceItem } from './replaceItem';
import { findSnapShift } from './snapping';
import { listFreeRanges } from './space';

export function findDrawnPart(module, partKey) {
  return listDrawnParts(module).find((part) => part.key === partKey);
}

/** Returns design with changes (widthMm, heightMm or yMm) applied to a part. */
export function changePart(design, { moduleId, partKey }, changes) {
  return replaceItem(design, editPart(findModule(design, moduleId), partKey, changes));
}

/** Returns the drag of the free edge of a part along axis, in module coordinates. */
export function createPartResizeDrag(design, { moduleId, partKey }, axis) {
  const module = findModule(design, moduleId);
  const part = findDrawnPart(module, partKey);
  const field = `${findKey(PLANE_AXES[part.plane], (sizeAxis) => sizeAxis === axis)}Mm`;
  const direction = getResizeDirection(part, axis);

  function getStep(offset) {
    const travelMm = direction * rotateVector(offset, -module.rotationDeg)[axis];
    const sizeMm = clamp(part[field] + travelMm, MIN_LENGTH_MM, MAX_LENGTH_MM);
    const box = extendBox(getPartBox(part), axis, direction, sizeMm - part[field]);
    return { box: convertToRoomBox(module, box), values: { [field]: sizeMm }, snapKey: null };
  }

  return { getStep, applyStep: (step) => changePart(design, { moduleId, partKey }, step.values) };
}

/** Returns the collision-free drag of a shelf or hanger. It snaps to parts of the same role. */
export function createShelfDrag(design, { moduleId, partKey }) {
  const module = findModule(design, moduleId);
  const part = findDrawnPart(module, partKey);
  const otherParts = listDrawnParts(module).filter((other) => other.key !== partKey);
  const space = {
    roomBox: getCarcassBox(module),
    occupants: otherParts.map((other) => ({ box: getPartBox(other) })),
  };
  const freeRanges = listFreeRanges(space, getPartBox(part), 'y');
  const snapHeightsMm = otherParts
    .filter((other) => other.role === part.role)
    .map((other) => other.yMm);

  function getStep({ y }, snapDistanceMm) {
    const snapShiftMm = findSnapShift([part.yMm + y], snapHeightsMm, snapDistanceMm);
    const draggedBox = translateBox(getPartBox(part), { y: y + (snapShiftMm ?? 0) });
    const shiftMm = findSmallestShift(getRange(draggedBox, 'y'), freeRanges);
    if (shiftMm === undefined) return null;
    const box = translateBox(draggedBox, { y: shiftMm });
    return {
      box: convertToRoomBox(module, box),
      values: { aboveFloorMm: module.yMm + box.minY },
      snapKey: snapShiftMm === null ? null : box.minY,
    };
  }

  const applyStep = ({ values }) =>
    changePart(design, { moduleId, partKey }, { yMm: values.aboveFloorMm - module.yMm });
  return { getStep, applyStep };
}
