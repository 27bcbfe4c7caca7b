import { containsZone } from '../zones/zoneTree';
import { getBackThicknessMm, getGrooveInsertMm } from './partSpecs';

const APPLIED_INSET_MM = 1;

function isVented({ contents }) {
  return contents?.type === 'oven' || contents?.type === 'fridge';
}

/** Returns whether part of zone stays open to the wall, for the heat of an appliance. */
export function hasOpenRear(zone) {
  return containsZone(zone, isVented);
}

/** In front of a ventilation gap, a back stands between the sides, so it needs their grooves. */
export function hasAppliedBack({ constructionOptions }) {
  return constructionOptions.backStyle === 'applied' && constructionOptions.ventilationGapMm === 0;
}

/** Returns the runs of adjacent zones within zone that one back each can close. */
export function listBackRuns(zone) {
  if (!hasOpenRear(zone)) return [[zone]];
  const runs = [];
  zone.split?.childZones.forEach((child, index, childZones) => {
    const continuesRun = index > 0 && !hasOpenRear(child) && !hasOpenRear(childZones[index - 1]);
    if (continuesRun) runs.at(-1).push(child);
    else runs.push(...listBackRuns(child));
  });
  return runs;
}

/** Returns the [{ key, zones }] of a cabinet's backs. */
export function listBacks(module, rootZone) {
  if (!module.constructionOptions.hasBack) return [];
  return listBackRuns(rootZone).map((zones) => ({
    key: zones[0] === rootZone ? 'back' : `${zones[0].id}.back`,
    zones,
  }));
}

function getGroovedFace(module, { left, right, bottom, top }) {
  return {
    minX: left.maxX - getGrooveInsertMm(module, left.maxX - left.minX),
    maxX: right.minX + getGrooveInsertMm(module, right.maxX - right.minX),
    minY: bottom.maxY - getGrooveInsertMm(module, bottom.maxY - bottom.minY),
    maxY: top.minY + getGrooveInsertMm(module, top.maxY - top.minY),
  };
}

function getAppliedFace({ left, right, bottom, top }) {
  return {
    minX: left.minX + APPLIED_INSET_MM,
    maxX: right.maxX - APPLIED_INSET_MM,
    minY: bottom.minY + APPLIED_INSET_MM,
    maxY: top.maxY - APPLIED_INSET_MM,
  };
}

/** Returns the backs of a cabinet. layouts are all of its own, the root first. */
export function buildBacks(module, layouts) {
  const getFrame = (zone) => layouts.find((layout) => layout.zone === zone).frame;
  const maxZ = layouts[0].opening.minZ;
  return listBacks(module, layouts[0].zone).map(({ key, zones }, index, backs) => {
    const { right, bottom } = getFrame(zones.at(-1));
    const frame = { ...getFrame(zones[0]), right, bottom };
    const face = hasAppliedBack(module) ? getAppliedFace(frame) : getGroovedFace(module, frame);
    return {
      key,
      label: backs.length > 1 ? `back${index + 1}` : 'back',
      type: 'back',
      plane: 'front',
      material: 'back',
      box: { ...face, minZ: maxZ - getBackThicknessMm(module, key), maxZ },
    };
  });
}
