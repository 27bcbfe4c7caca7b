// The edits of the Inside editor that choose a zone's contents and front. See zoneEdits.js.
import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { getLength } from '../../geometry/boxes';
import { COUNT_RANGES } from '../../records/zone';
import { canHingeAtBottom } from '../builders/buildFronts';
import { DEFAULT_RAIL_CLEARANCE_MM, OVEN_VENTILATION_GAP_MM } from '../presetCatalogue';
import { getShelfCount } from './automaticCounts';
import { findSiblingLevel, listAncestry, listLayouts } from './layOutZones';
import { editZone, mergeInside } from './zoneEdits';
import {
  changeSplit,
  createDoors,
  createDrawers,
  createShelves,
  createSplit,
  createZone,
  DRAWER_PITCH_MM,
  hasAppliance,
  hasPullOut,
  mapZones,
  removeFronts,
  setDrawerCount,
  setRootZone,
} from './zoneTree';

// A front that ends below this height above the floor is gripped at its top, and one that starts
// above it at its bottom.
const HAND_HEIGHT_MM = 1100;
const MAX_DRAWER_STACK_MM = 1100;
const STACKED_DRAWER_COUNT = 4;

/** Returns the layout whose front covers layout, which may be layout itself, or undefined. */
export function findCover(layout) {
  return listAncestry(layout).find(({ zone }) => zone.front);
}

/** Returns module with the present size on all but the last bay of each row of equal fronts. */
function pinDoorBays(module) {
  const layouts = listLayouts(module);
  const rootZone = mapZones(layouts[0].zone, (zone) => {
    if (zone.split?.axis !== 'x' || zone.split.distribution !== 'fronts') return zone;
    const { children } = layouts.find((layout) => layout.zone.id === zone.id);
    const childZones = zone.split.childZones.map((bay, index) => ({
      ...bay,
      sizeMm: index < children.length - 1 ? children[index].lengthMm : null,
    }));
    return changeSplit(zone, { childZones });
  });
  return setRootZone(module, rootZone);
}

/** editZone for a change of fronts, which must not move the dividers between equal fronts. */
function editFronts(module, zoneId, change) {
  const edited = editZone(module, zoneId, change);
  const hasMoved = ({ type, key, xMm }) =>
    type === 'divider' && module.parts.some((part) => part.key === key && part.xMm !== xMm);
  return edited.parts.some(hasMoved) ? editZone(pinDoorBays(module), zoneId, change) : edited;
}

function getGrooveEdge(module, { face }) {
  if (module.yMm + face.maxY <= HAND_HEIGHT_MM) return 'top';
  return module.yMm + face.minY >= HAND_HEIGHT_MM ? 'bottom' : null;
}

function createFront(module, layout, type) {
  const grooveEdge = getGrooveEdge(module, layout);
  const nearerEnd = layout.face.minX + layout.face.maxX <= module.widthMm ? 'left' : 'right';
  return {
    doors: createDoors(grooveEdge, nearerEnd),
    flap: { type, hingeEdge: grooveEdge === 'top' && canHingeAtBottom(layout) ? 'bottom' : 'top' },
    sliding: { type, count: null },
    fixed: { type },
  }[type];
}

/** Returns zone, a version of that of layout, with one front over its children start to end − 1. */
function coverChildren(layout, zone, [start, end], front) {
  const { axis, distribution, childZones, dividers } = zone.split;
  if (end === start) return zone;
  if (end - start === childZones.length) return { ...removeFronts(zone), front };

  const members = childZones.slice(start, end).map(removeFronts);
  const [before, after] = [childZones.slice(0, start), childZones.slice(end)];
  if (members.length === 1) {
    return changeSplit(zone, { childZones: [...before, { ...members[0], front }, ...after] });
  }
  const isFree = ({ sizeMm }) => sizeMm === null;
  if (!members.some(isFree)) members[0] = { ...members[0], sizeMm: null };
  const thicknessesMm = layout.dividers
    .slice(start, end - 1)
    .map(({ box }) => getLength(box, axis));
  const lengthMm =
    sumBy(layout.children.slice(start, end), 'lengthMm') +
    (distribution === 'openings' ? sum(thicknessesMm) : 0);
  const group = createZone({
    front,
    sizeMm: [...before, ...after].some(isFree) ? lengthMm : null,
    split: { ...zone.split, childZones: members, dividers: dividers.slice(start, end - 1) },
  });
  return changeSplit(zone, {
    childZones: [...before, group, ...after],
    dividers: [...dividers.slice(0, start), ...dividers.slice(end - 1)],
  });
}

/**
 * Returns the zone that covered layout, now with zone in the place of layout's. The front that
 * covered it remains over the rest. Sliding doors cannot be divided, so they become hinged ones.
 */
function uncoverZone(module, layout, zone) {
  const cover = findCover(layout);
  if (!cover || cover === layout) return zone;
  const { front } = cover.zone;
  const keptFront = front.type === 'sliding' ? createFront(module, cover, 'doors') : front;
  const { parent } = layout;
  const { axis, childZones } = parent.zone.split;
  const index = parent.children.indexOf(layout);
  // Each bay takes its own doors. The zones above, and those below, share theirs.
  const ranges =
    axis === 'x'
      ? childZones.map((_, other) => [other, other === index ? other : other + 1])
      : [
          [index + 1, childZones.length],
          [0, index],
        ];
  const opened = changeSplit(
    { ...parent.zone, front: null },
    { childZones: childZones.map((child) => (child === layout.zone ? zone : child)) },
  );
  const parentZone = ranges.reduce(
    (result, range) => coverChildren(parent, result, range, keptFront),
    opened,
  );
  return uncoverZone(module, parent, parentZone);
}

/** Gives a zone a front of type, or none with null. It replaces the fronts inside that zone. */
export function setFront(module, zoneId, type) {
  return editFronts(module, zoneId, (layout) => {
    const front = type && { ...createFront(module, layout, type), id: layout.zone.front?.id };
    return uncoverZone(module, layout, { ...removeFronts(layout.zone), front });
  });
}

export function changeFront(module, zoneId, fields) {
  return editZone(module, zoneId, ({ zone }) => ({ ...zone, front: { ...zone.front, ...fields } }));
}

/** Returns whether the front of layout can also cover its next (step 1) or previous (−1) sibling. */
export function canExtendFront(layout, step) {
  const level = findSiblingLevel(layout);
  const siblings = level?.parent.children ?? [];
  return layout.zone.front !== null && siblings[siblings.indexOf(level) + step] !== undefined;
}

export function extendFront(module, zoneId, step) {
  return editFronts(module, zoneId, (layout) => {
    const level = findSiblingLevel(layout);
    const { parent } = level;
    const start = parent.children.indexOf(level) + Math.min(step, 0);
    return coverChildren(parent, parent.zone, [start, start + 2], layout.zone.front);
  });
}

/** Returns the zone of layout with a front of its own. Drawers and appliances show theirs. */
function addOwnFront(module, layout, { id, type }) {
  const { zone } = layout;
  if (zone.contents?.type === 'drawers') {
    return { ...zone, contents: { ...zone.contents, isInset: false } };
  }
  if (hasPullOut(zone) || hasAppliance(zone)) return zone;
  const front = createFront(module, layout, type === 'sliding' ? 'doors' : type);
  return { ...zone, front: { ...front, id } };
}

/** Replaces the front of a split zone with one for each of its children. */
export function divideFront(module, zoneId) {
  return editFronts(module, zoneId, ({ zone, children }) =>
    changeSplit(
      { ...zone, front: null },
      { childZones: children.map((child) => addOwnFront(module, child, zone.front)) },
    ),
  );
}

function createContents(type, { opening, face }, isInset) {
  const { min, max } = COUNT_RANGES.drawers;
  const drawerCount = clamp(Math.round(getLength(opening, 'y') / DRAWER_PITCH_MM), min, max);
  const contentsByType = {
    shelves: createShelves(Math.max(1, getShelfCount(createShelves(), face))),
    drawers: createDrawers(drawerCount, { isInset }),
    hanger: { type, count: 1 },
    rack: { type, count: COUNT_RANGES.rack.min },
    kneeSpace: { type },
  };
  return contentsByType[type] ?? { type, widthMm: null };
}

/** Returns zone with drawers at its bottom only, since nobody could look into higher ones. */
function stackDrawers(zone, isInset) {
  const drawers = createZone({
    sizeMm: STACKED_DRAWER_COUNT * DRAWER_PITCH_MM,
    contents: createDrawers(STACKED_DRAWER_COUNT, { isInset }),
  });
  return { ...zone, contents: null, split: createSplit('y', [createZone(), drawers]) };
}

/** Returns module with what contents of type need from it. */
function applyContentsRequirements(module, type) {
  const { constructionOptions: options, railClearanceMm } = module;
  if (type === 'rack') {
    return { ...module, railClearanceMm: railClearanceMm ?? DEFAULT_RAIL_CLEARANCE_MM };
  }
  if (type !== 'oven') return module;
  const ventilationGapMm = options.ventilationGapMm || OVEN_VENTILATION_GAP_MM;
  return { ...module, constructionOptions: { ...options, ventilationGapMm } };
}

/**
 * Fills a zone with contents of type, or empties it with null. An appliance takes the place of the
 * front before it. So do drawers, except behind the doors of a tall cabinet.
 */
export function setContents(module, zoneId, type) {
  return editFronts(applyContentsRequirements(module, type), zoneId, (layout) => {
    const merged = mergeInside(layout);
    const cover = findCover(layout) ?? (merged.front && { ...layout, zone: merged });
    const isBehindTallDoors =
      ['doors', 'sliding'].includes(cover?.zone.front.type) &&
      (cover.zone.front.type === 'sliding' || getGrooveEdge(module, cover) !== 'top');
    const zone = { ...merged, contents: type && createContents(type, layout, isBehindTallDoors) };
    const isTooTall = type === 'drawers' && getLength(layout.opening, 'y') > MAX_DRAWER_STACK_MM;
    const filled = isTooTall ? stackDrawers(zone, isBehindTallDoors) : zone;
    const replacesFront = hasAppliance(zone) || (hasPullOut(zone) && !isBehindTallDoors);
    return replacesFront ? uncoverZone(module, layout, { ...filled, front: null }) : filled;
  });
}

export function changeContents(module, zoneId, fields) {
  return editZone(module, zoneId, ({ zone }) => ({
    ...zone,
    contents: { ...zone.contents, ...fields },
  }));
}

/** Sets how many shelves, drawers, hangers or trays a zone holds. */
export function setContentsCount(module, zoneId, count) {
  return editZone(module, zoneId, ({ zone, parent }) =>
    zone.contents.type === 'drawers'
      ? setDrawerCount(parent?.zone ?? zone, zoneId, count)
      : { ...zone, contents: { ...zone.contents, count } },
  );
}

/** Sets the height of one drawer, gap included. With null it shares what the others leave. */
export function setDrawerHeight(module, zoneId, index, heightMm) {
  return editZone(module, zoneId, ({ zone }) => {
    const heightsMm = [...zone.contents.heightsMm];
    heightsMm[index] = heightMm;
    const freeIndex = index === heightsMm.length - 1 ? Math.max(0, index - 1) : index + 1;
    if (!heightsMm.includes(null)) heightsMm[freeIndex] = null;
    return { ...zone, contents: { ...zone.contents, heightsMm } };
  });
}
