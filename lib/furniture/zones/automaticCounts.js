// The counts that follow a module's size until the joiner chooses them.
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { COUNT_RANGES } from '../../records/zone';
import { getFrontFace } from '../builders/buildCarcass';
import { assignIds, changeSplit, mapZones, setChildCount, setRootZone } from './zoneTree';

export const MAX_DOOR_WIDTH_MM = 600;
/** Two doors of the widest size, with the usual gaps. */
export const MAX_DOOR_BAY_WIDTH_MM = 1207;
const SHELF_SPACING_MM = 380;

export function getDoorCount(doors, faceWidthMm) {
  return doors.count ?? (faceWidthMm > MAX_DOOR_WIDTH_MM ? 2 : 1);
}

export function getShelfCount(shelves, face) {
  return shelves.count ?? Math.max(0, Math.round((face.maxY - face.minY) / SHELF_SPACING_MM) - 1);
}

export function getBayCount({ split }) {
  return split?.axis === 'x' ? split.childZones.length : 1;
}

/** One sliding door for each bay lets every drawer open. */
export function getSlidingDoorCount(zone) {
  const { min, max } = COUNT_RANGES.slidingDoors;
  return zone.front.count ?? clamp(getBayCount(zone), min, max);
}

/** Returns module with as many automatic bays as suit its width, and with an id on every node. */
export function fitBays(module) {
  const { minX, maxX } = getFrontFace(module);
  const hasSink = module.constructionOptions.fixtureType === 'sink';
  const rootZone = mapZones(module.interior.rootZone, (zone) => {
    if (!zone.split?.maxBayWidthMm) return zone;
    const minCount = zone.front?.type === 'sliding' ? COUNT_RANGES.slidingDoors.min : 1;
    const neededCount = Math.ceil((maxX - minX) / zone.split.maxBayWidthMm);
    // An odd count leaves no divider under the middle of a sink.
    const count = hasSink && neededCount % 2 === 0 ? neededCount + 1 : neededCount;
    return setChildCount(zone, clamp(count, minCount, COUNT_RANGES.bays.max));
  });
  return assignIds(setRootZone(module, rootZone));
}

/** Returns the root zone, without its top child if that is optional and has too little height. */
export function getBuiltRootZone({ heightMm, interior: { rootZone } }) {
  const [topZone, ...lowerZones] = rootZone.split?.childZones ?? [];
  if (!topZone?.omittedBelowMm) return rootZone;
  return heightMm - sumBy(lowerZones, 'sizeMm') < topZone.omittedBelowMm
    ? changeSplit(rootZone, { childZones: lowerZones, dividers: rootZone.split.dividers.slice(1) })
    : rootZone;
}
