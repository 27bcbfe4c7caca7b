/*
 * Divides one length among the children of a split. A range is [start, end], in mm along the order
 * of the children. Each child gets a slot { opening, face, lengthMm }, where opening and face are
 * ranges and lengthMm is the sizeMm that would keep it as it is. The dividers fill the gaps between
 * the openings.
 */
import sum from 'lodash/sum';
import { divideLength, requireSpace } from '../builders/partSpecs';
import { getDoorCount } from './automaticCounts';
import { containsZone, hasAppliance, hasPullOut, listZones } from './zoneTree';

/** Returns the sizeMm of each child, at least one of which is null. */
function listSizesMm(childZones) {
  const sizesMm = childZones.map((zone) => zone.sizeMm);
  return sizesMm.includes(null) ? sizesMm : [null, ...sizesMm.slice(1)];
}

function countUnsized(sizesMm) {
  return sizesMm.filter((sizeMm) => sizeMm === null).length;
}

function distributeOpenings({ childZones }, { opening, face, thicknessesMm }) {
  const sizesMm = listSizesMm(childZones);
  const freeMm = opening[1] - opening[0] - sum(thicknessesMm) - sum(sizesMm);
  const sharesMm = divideLength(freeMm, countUnsized(sizesMm));
  let [startMm, faceStartMm] = [opening[0], face[0]];
  return sizesMm.map((sizeMm, index) => {
    const lengthMm = sizeMm ?? sharesMm.shift();
    const endMm = startMm + lengthMm;
    const thicknessMm = thicknessesMm[index];
    const faceEndMm = thicknessMm === undefined ? face[1] : endMm + Math.ceil(thicknessMm / 2);
    const slot = { opening: [startMm, endMm], face: [faceStartMm, faceEndMm], lengthMm };
    [startMm, faceStartMm] = [endMm + thicknessMm, faceEndMm];
    return slot;
  });
}

/** Returns how many fronts of equal width stand side by side on zone. */
function countFrontColumns(zone, widthMm) {
  const doorZone = listZones(zone).find(({ front }) => front?.type === 'doors');
  return doorZone ? getDoorCount(doorZone.front, widthMm) : 1;
}

/** An appliance covers no board above or below it, so its height is that of its opening. */
function isFlush({ axis, childZones }, index) {
  return axis === 'y' && hasAppliance(childZones.at(index));
}

/** Returns how much of a divider lies behind the fronts [before, after] it. */
function divideThickness(split, index, thicknessMm) {
  const flushes = [isFlush(split, index), isFlush(split, index + 1)];
  if (flushes.includes(true)) return flushes.map((flush) => (flush ? 0 : thicknessMm));
  return [Math.ceil(thicknessMm / 2), Math.floor(thicknessMm / 2)];
}

function distributeFronts(split, { opening, face: wholeFace, thicknessesMm }) {
  const face = [0, -1].map((index) => (isFlush(split, index) ? opening : wholeFace).at(index));
  const sizesMm = listSizesMm(split.childZones);
  const overlaysMm = thicknessesMm.map((mm, index) => divideThickness(split, index, mm));
  const uncoveredMm = thicknessesMm.map((mm, index) => mm - sum(overlaysMm[index]));
  const freeMm = face[1] - face[0] - sum(uncoveredMm) - sum(sizesMm);
  const weights = split.childZones.map((zone, index) => {
    if (sizesMm[index] !== null) return 0;
    return split.axis === 'x' ? countFrontColumns(zone, freeMm / countUnsized(sizesMm)) : 1;
  });
  const startsMm = sizesMm.map((_, index) => {
    const sumEarlier = (values) => sum([0, ...values.slice(0, index)]);
    const sharedMm = Math.floor((sumEarlier(weights) * freeMm) / sum(weights));
    return face[0] + sumEarlier(sizesMm) + sumEarlier(uncoveredMm) + sharedMm;
  });

  return startsMm.map((startMm, index) => {
    const isLast = index === startsMm.length - 1;
    const endMm = isLast ? face[1] : startsMm[index + 1] - uncoveredMm[index];
    // Equal fronts leave the remainder in the gaps between them.
    const faceLengthMm = sizesMm[index] ?? weights[index] * Math.floor(freeMm / sum(weights));
    return {
      opening: [
        index === 0 ? opening[0] : startMm + overlaysMm[index - 1][1],
        isLast ? opening[1] : endMm - overlaysMm[index][0],
      ],
      face: [startMm, startMm + faceLengthMm],
      lengthMm: endMm - startMm,
    };
  });
}

/** Equal bays get equal fronts, although these then meet off the centres of the dividers. */
function equalizeFaces(slots, face) {
  const lengthMm = face[1] - face[0];
  return slots.map((slot, index) => {
    const startMm = face[0] + Math.floor((index * lengthMm) / slots.length);
    return { ...slot, face: [startMm, startMm + Math.floor(lengthMm / slots.length)] };
  });
}

/** A front covers the whole edge of a divider whose other side has no front. */
function coverBareEdges(slots, { axis, childZones }) {
  // An appliance may have fillers at its sides.
  const hasOuterFront = (zone) =>
    zone.front !== null ||
    (hasPullOut(zone) && !zone.contents.isInset) ||
    (axis === 'x' && hasAppliance(zone));
  const isBare = childZones.map((zone) => !containsZone(zone, hasOuterFront));
  return slots.map((slot, index) => {
    if (isBare[index]) return slot;
    const startMm = isBare[index - 1] ? slots[index - 1].opening[1] : slot.face[0];
    const endMm = isBare[index + 1] ? slots[index + 1].opening[0] : slot.face[1];
    return { ...slot, face: [startMm, endMm] };
  });
}

/** Returns the slots of split. space is { opening, face, thicknessesMm }, the last by divider. */
export function distributeSplit(split, space) {
  const { axis, distribution, childZones } = split;
  const isByOpenings = distribution === 'openings';
  const slots = isByOpenings ? distributeOpenings(split, space) : distributeFronts(split, space);
  requireSpace(slots[0].lengthMm, childZones[0].sizeMm ?? 0);
  return isByOpenings && axis === 'x' && childZones.every(({ sizeMm }) => sizeMm === null)
    ? equalizeFaces(slots, space.face)
    : coverBareEdges(slots, split);
}
