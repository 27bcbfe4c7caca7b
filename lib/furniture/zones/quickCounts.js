// The counts that Options offers. Each changes every zone of its sort at once.
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { COUNT_RANGES } from '../../records/zone';
import { COOKTOP_CLEARANCE_MM } from '../builders/buildCabinet';
import { getFrontFace } from '../builders/buildCarcass';
import {
  fitBays,
  getBayCount,
  getDoorCount,
  getShelfCount,
  MAX_DOOR_BAY_WIDTH_MM,
} from './automaticCounts';
import {
  changeSplit,
  createDrawers,
  createSplit,
  createZone,
  DRAWER_PITCH_MM,
  listZones,
  mapZones,
  removeChild,
  setChildCount,
  setDrawerCount,
  setRootZone,
} from './zoneTree';

const MAX_DOOR_COUNT = 6;

function listFronts(zone, types) {
  return listZones(zone)
    .map(({ front }) => front)
    .filter((front) => types.includes(front?.type));
}

function findContents(zone, type) {
  return listZones(zone).find(({ contents }) => contents?.type === type)?.contents;
}

function changeNodes(zone, nodeName, type, fields) {
  return mapZones(zone, (inner) =>
    inner[nodeName]?.type === type
      ? { ...inner, [nodeName]: { ...inner[nodeName], ...fields } }
      : inner,
  );
}

/** Returns the zone whose bays exist to hang doors or flaps of equal width on. */
function findDoorRow(rootZone) {
  const hasOneFront = (bay) => listFronts(bay, ['doors', 'flap']).length === 1;
  return listZones(rootZone).find(
    ({ split }) =>
      split?.axis === 'x' && split.distribution === 'fronts' && split.childZones.every(hasOneFront),
  );
}

/** Doors pair up from the left, so that one more door leaves the others as they are. */
function setRowDoorCount(row, doorCount) {
  const equalBays = row.split.childZones.map((bay) => ({ ...bay, sizeMm: null }));
  if (doorCount === null) {
    const fields = { childZones: equalBays, maxBayWidthMm: MAX_DOOR_BAY_WIDTH_MM };
    return changeNodes(changeSplit(row, fields), 'front', 'doors', { count: null });
  }
  const doorsPerBay = listFronts(row, ['doors']).length > 0 ? 2 : 1;
  const resized = setChildCount(
    changeSplit(row, { childZones: equalBays, maxBayWidthMm: null }),
    Math.ceil(doorCount / doorsPerBay),
  );
  const childZones = resized.split.childZones.map((bay, index) => {
    const count = Math.min(doorsPerBay, doorCount - index * doorsPerBay);
    return changeNodes(bay, 'front', 'doors', { count, ...(index > 0 && { hingeSide: 'right' }) });
  });
  return changeSplit(resized, { childZones });
}

/** The doors of a base have space for drawers above them. */
function canAddTopDrawers({ interior, constructionOptions }) {
  const bays = findDoorRow(interior.rootZone)?.split.childZones;
  return (
    !constructionOptions.blindSide &&
    Boolean(bays?.every(({ front, split }) => front?.grooveEdge === 'top' && !split))
  );
}

function addTopDrawers(module, count) {
  const { rootZone } = module.interior;
  const isUnderCooktop = module.constructionOptions.fixtureType === 'cooktop';
  const drawers = createZone({
    sizeMm: count * DRAWER_PITCH_MM + (isUnderCooktop ? COOKTOP_CLEARANCE_MM : 0),
    contents: createDrawers(count),
  });
  const bayIds = findDoorRow(rootZone).split.childZones.map(({ id }) => id);
  return mapZones(rootZone, (zone) => {
    if (!bayIds.includes(zone.id)) return zone;
    const { front, contents } = zone;
    const keptContents =
      contents?.type === 'shelves'
        ? { ...contents, count: getShelfCount(contents, getFrontFace(module)) }
        : contents;
    const childZones = [drawers, createZone({ front, contents: keptContents })];
    const split = createSplit('y', childZones, { distribution: 'fronts', styles: ['none'] });
    return { ...zone, front: null, contents: null, split };
  });
}

function isDrawerZone({ contents }) {
  return contents?.type === 'drawers';
}

/** Returns whether zone has drawers above or below something else, which can take their height. */
function hasStackedDrawers({ split }) {
  return split?.axis === 'y' && split.childZones.length > 1 && split.childZones.some(isDrawerZone);
}

function removeStackedDrawers(zone) {
  if (!hasStackedDrawers(zone)) return zone;
  return removeStackedDrawers(removeChild(zone, zone.split.childZones.findIndex(isDrawerZone)));
}

/*
 * describeCount(module) returns { value, choices } or { value, min, max }, or nothing if the count does
 * not apply. A null value follows the size. applyCount(module, count) returns the new root zone.
 */
const QUICK_COUNTS = {
  bayCount: {
    describeCount: ({ interior: { rootZone } }) =>
      rootZone.split?.axis === 'x' &&
      rootZone !== findDoorRow(rootZone) && { value: getBayCount(rootZone), ...COUNT_RANGES.bays },
    applyCount: ({ interior: { rootZone } }, count) =>
      setChildCount(changeSplit(rootZone, { maxBayWidthMm: null }), count),
  },
  doorCount: {
    describeCount(module) {
      const row = findDoorRow(module.interior.rootZone);
      if (!row) return undefined;
      const { minX, maxX } = getFrontFace(module);
      const countDoors = (front) =>
        front.type === 'flap' ? 1 : getDoorCount(front, (maxX - minX) / getBayCount(row));
      const count = sumBy(listFronts(row, ['doors', 'flap']), countDoors);
      const choices = [null, ...range(1, MAX_DOOR_COUNT + 1)];
      return { value: row.split.maxBayWidthMm ? null : count, choices };
    },
    applyCount({ interior: { rootZone } }, count) {
      const { id } = findDoorRow(rootZone);
      return mapZones(rootZone, (zone) => (zone.id === id ? setRowDoorCount(zone, count) : zone));
    },
  },
  doorsPerBay: {
    describeCount({ interior: { rootZone } }) {
      const [doors] = findDoorRow(rootZone) ? [] : listFronts(rootZone, ['doors']);
      return doors && { value: doors.count, choices: [null, 1, 2] };
    },
    applyCount: ({ interior }, count) =>
      changeNodes(interior.rootZone, 'front', 'doors', { count }),
  },
  slidingDoorCount: {
    describeCount({ interior }) {
      const [doors] = listFronts(interior.rootZone, ['sliding']);
      const { min, max } = COUNT_RANGES.slidingDoors;
      return doors && { value: doors.count, choices: [null, ...range(min, max + 1)] };
    },
    applyCount: ({ interior }, count) =>
      changeNodes(interior.rootZone, 'front', 'sliding', { count }),
  },
  drawerCount: {
    describeCount(module) {
      const zones = listZones(module.interior.rootZone);
      const value = zones.find(isDrawerZone)?.contents.heightsMm.length ?? 0;
      if (value === 0 && !canAddTopDrawers(module)) return undefined;
      const min = value === 0 || zones.some(hasStackedDrawers) ? 0 : 1;
      return { value, min, max: COUNT_RANGES.drawers.max };
    },
    applyCount(module, count) {
      const { rootZone } = module.interior;
      if (count === 0) return mapZones(rootZone, removeStackedDrawers);
      const drawerZones = listZones(rootZone).filter(isDrawerZone);
      if (drawerZones.length === 0) return addTopDrawers(module, count);
      return drawerZones.reduce((root, { id }) => setDrawerCount(root, id, count), rootZone);
    },
  },
  shelfCount: {
    describeCount(module) {
      const shelves = findContents(module.interior.rootZone, 'shelves');
      return (
        shelves && { value: getShelfCount(shelves, getFrontFace(module)), ...COUNT_RANGES.shelves }
      );
    },
    applyCount: ({ interior }, count) =>
      changeNodes(interior.rootZone, 'contents', 'shelves', { count }),
  },
  trayCount: {
    describeCount({ interior }) {
      const rack = findContents(interior.rootZone, 'rack');
      return rack && { value: rack.count, ...COUNT_RANGES.rack };
    },
    applyCount: ({ interior }, count) =>
      changeNodes(interior.rootZone, 'contents', 'rack', { count }),
  },
};

/** Returns the description of each count that applies to module, by name. */
export function getQuickCounts(module) {
  if (!module.interior) return {};
  return pickBy(mapValues(QUICK_COUNTS, ({ describeCount }) => describeCount(module)));
}

/** Returns module, not yet rebuilt, with counts, which are by name. */
export function setQuickCounts(module, counts) {
  return Object.keys(QUICK_COUNTS)
    .filter((name) => name in counts)
    .reduce((changed, name) => {
      const { describeCount, applyCount } = QUICK_COUNTS[name];
      // Fewer bays may have removed the zones that a later count was for.
      if (!describeCount(changed)) return changed;
      return fitBays(setRootZone(changed, applyCount(changed, counts[name])));
    }, module);
}
