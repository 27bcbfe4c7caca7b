// What placement, drawing and pricing may ask of a module. They never test its kind.
import { getFrontFace } from './builders/buildCarcass';
import { rebuildModule } from './buildModuleParts';
import { mirrorCarcass } from './mirrorModule';
import { PRESETS_BY_KEY } from './presets';
import { fitBays } from './zones/automaticCounts';
import {
  changeSplit,
  containsZone,
  hasAppliance,
  hasPullOut,
  mapZones,
  setRootZone,
} from './zones/zoneTree';

export function getPreset(key) {
  return PRESETS_BY_KEY[key];
}

/**
 * body: 'cabinet', 'panel' or 'board'.
 * mountingType: 'floor' or 'wall'.
 * level: 'lower' or 'upper'. The modules of a level usually share their materials.
 * runGroup: the kitchen run that the module lines up with: 'lower', 'upper', 'tall' or null.
 * hasWorktop: whether stone covers it. fixtureType: its 'sink', 'basin' or 'cooktop', or null.
 * blindSide, adjoiningDepthMm: the end that another run stands in front of, and its depth, or null.
 * isCenteredInSlot: it is never narrowed, and stands in the middle of its free width.
 * sharesCovers: it has a cover on each free side, and none where it meets another such module.
 * showsInterior: the client's document also draws it without doors.
 * usualPosition: { side, anchorKeys }, the presets or obstacle types that it is added next to, or null.
 */
export function getModuleTraits({ presetKey, constructionOptions: options }) {
  const { traits = {} } = PRESETS_BY_KEY[presetKey];
  return {
    mountingType: options.support === 'none' ? (traits.mountingType ?? 'floor') : 'floor',
    level: traits.level ?? 'lower',
    runGroup: traits.runGroup ?? null,
    isCenteredInSlot: traits.isCenteredInSlot ?? false,
    sharesCovers: traits.sharesCovers ?? false,
    showsInterior: traits.showsInterior ?? false,
    usualPosition: traits.usualPosition ?? null,
    body: options.body,
    hasWorktop: options.topStyle === 'stretchers' || options.topStyle === 'stretchersOnEdge',
    fixtureType: options.fixtureType,
    blindSide: options.blindSide,
    adjoiningDepthMm: options.blindSide && options.adjoiningDepthMm,
  };
}

/** Returns whether doors cover every pull-out and appliance of zone. */
function isClosedByDoors(zone) {
  if (zone.front) return zone.front.type === 'doors';
  if (zone.split) return zone.split.childZones.every(isClosedByDoors);
  return !hasPullOut(zone) && !hasAppliance(zone);
}

/** Returns whether setBlindCorner accepts module. */
export function canHaveBlindCorner({ interior, constructionOptions }) {
  if (constructionOptions.blindSide) return true;
  return (
    interior !== null &&
    isClosedByDoors(interior.rootZone) &&
    containsZone(interior.rootZone, (zone) => zone.front !== null)
  );
}

/** Returns zone without the pull-outs on its side, which could not pass a blind panel. */
function clearBlindEnd(zone, side) {
  const front = zone.front && { ...zone.front, hingeSide: side };
  if (!zone.split) {
    const isBlocked = hasPullOut(zone) || hasAppliance(zone);
    return { ...zone, front, contents: isBlocked ? null : zone.contents };
  }
  const { axis, childZones } = zone.split;
  const endZone = childZones.at(side === 'left' ? 0 : -1);
  return changeSplit(
    { ...zone, front },
    {
      childZones: childZones.map((child) => {
        if (axis === 'y') return clearBlindEnd(child, side);
        return child === endZone ? clearBlindEnd({ ...child, sizeMm: null }, side) : child;
      }),
    },
  );
}

/** Returns the root zone of a module that has just become blind, without the bays that it hides. */
function dropHiddenBays(module) {
  const { rootZone } = module.interior;
  if (rootZone.split?.axis !== 'x' || rootZone.split.maxBayWidthMm) {
    return fitBays(module).interior.rootZone;
  }
  const { childZones, dividers } = rootZone.split;
  const { minX, maxX } = getFrontFace(module);
  const count = Math.max(1, Math.round((childZones.length * (maxX - minX)) / module.widthMm));
  const start = module.constructionOptions.blindSide === 'left' ? childZones.length - count : 0;
  return changeSplit(rootZone, {
    childZones: childZones.slice(start, start + count),
    dividers: dividers.slice(start, start + count - 1),
  });
}

/** Returns module with a fixed panel on side, wide enough for a run of adjoiningDepthMm. */
export function setBlindCorner(module, { side, adjoiningDepthMm }) {
  const { blindSide } = module.constructionOptions;
  const handed = blindSide && blindSide !== side ? mirrorCarcass(module) : module;
  const constructionOptions = { ...handed.constructionOptions, blindSide: side, adjoiningDepthMm };
  const blind = { ...handed, constructionOptions };
  if (blindSide) return rebuildModule(blind);

  const rootZone = dropHiddenBays(blind);
  // The bays differ once the blind one has lost its drawers, so their number stays as it is.
  const pinBayCount = (zone) => (zone.split ? changeSplit(zone, { maxBayWidthMm: null }) : zone);
  const keptZone = containsZone(rootZone, hasPullOut) ? mapZones(rootZone, pinBayCount) : rootZone;
  return rebuildModule(setRootZone(blind, clearBlindEnd(keptZone, side)));
}
