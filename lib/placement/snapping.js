import uniq from 'lodash/uniq';
import { getRange } from '../geometry/boxes';

/** Returns the distinct coordinates along axis of the faces of occupants. */
export function listFaces(occupants, axis) {
  return uniq(occupants.flatMap(({ box }) => Object.values(getRange(box, axis))));
}

/** Returns the smallest shift, within snapDistanceMm, that puts a face on a target, or null. */
export function findSnapShift(faces, targets, snapDistanceMm) {
  let bestShiftMm = null;
  for (const face of faces) {
    for (const target of targets) {
      if (Math.abs(target - face) <= Math.abs(bestShiftMm ?? snapDistanceMm))
        bestShiftMm = target - face;
    }
  }
  return bestShiftMm;
}
