// The edits of the Inside editor that split, size and merge zones. Each returns the rebuilt module,
// or throws a UserError that says what has no space. Positions are in module coordinates.
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import { UserError } from '../../../utils/UserError';
import { getLength } from '../../geometry/boxes';
import { buildBody, canBuild } from '../builders/buildBody';
import { rebuildModule } from '../buildModuleParts';
import { bisectLimitMm, createNoSpaceError } from '../minimumSize';
import { editPart, setOverride } from '../partEdits';
import { getShelfCount } from './automaticCounts';
import { findContentsLayout, findSiblingLevel, flattenLayout, listLayouts } from './layOutZones';
import {
  changeSplit,
  createSplit,
  createZone,
  hasAppliance,
  hasPullOut,
  listZones,
  mapZones,
  removeChild,
  setChildCount,
  setRootZone,
} from './zoneTree';

function findLayout(module, zoneId) {
  return listLayouts(module).find(({ zone }) => zone.id === zoneId);
}

/** Once the joiner edits a zone, the bays and shelves no longer follow the module's size. */
function pinAutomaticCounts(module) {
  const layouts = listLayouts(module);
  const rootZone = mapZones(layouts[0].zone, ({ omittedBelowMm, ...zone }) => {
    if (zone.split) return changeSplit(zone, { maxBayWidthMm: null });
    if (zone.contents?.type !== 'shelves') return zone;
    const { face } = layouts.find((layout) => layout.zone.id === zone.id);
    return { ...zone, contents: { ...zone.contents, count: getShelfCount(zone.contents, face) } };
  });
  return setRootZone(module, rootZone);
}

/**
 * Returns module, not yet rebuilt, after change. change receives the layout of zoneId, and returns
 * a new version of that zone or of one around it.
 */
function changeZone(module, zoneId, change) {
  const layouts = listLayouts(pinAutomaticCounts(module));
  const changedZone = change(layouts.find(({ zone }) => zone.id === zoneId));
  const replaceZone = (zone) => (zone.id === changedZone.id ? changedZone : zone);
  return setRootZone(module, mapZones(layouts[0].zone, replaceZone));
}

function rebuildZones(module) {
  const { spaceError } = buildBody(module);
  if (spaceError) throw createNoSpaceError(spaceError);
  return rebuildModule(module);
}

/** changeZone, and then a rebuild. */
export function editZone(module, zoneId, change) {
  return rebuildZones(changeZone(module, zoneId, change));
}

/** Returns module without the typed mounting heights of the parts whose keys start with nodeIds. */
function dropMountingHeights(module, nodeIds) {
  const partOverrides = Object.keys(module.partOverrides)
    .filter((key) => nodeIds.some((id) => key.startsWith(`${id}.`)))
    .reduce(
      (overrides, key) => setOverride(overrides, key, omit(overrides[key], 'yMm')),
      module.partOverrides,
    );
  return { ...module, partOverrides };
}

function getIndex(layout) {
  return layout.parent.children.indexOf(layout);
}

/**
 * Returns siblings with lengthsMm from startIndex on, so that the others stay where they are. If
 * those are all sized, the one at freeIndex takes what is left instead.
 */
function pinLengths(siblings, startIndex, lengthsMm, freeIndex) {
  const pinned = siblings.map((zone, index) => ({
    ...zone,
    sizeMm: lengthsMm[index - startIndex] ?? zone.sizeMm,
  }));
  if (pinned.every(({ sizeMm }) => sizeMm !== null)) pinned[freeIndex].sizeMm = null;
  return pinned;
}

/** Returns the { zone, ratio, isFirst } that splitting leaf along axis adds, by what leaf holds. */
function planAddedZone(leaf, axis) {
  const { contents } = leaf;
  if (axis === 'x') {
    const isCopied = !hasAppliance(leaf) && contents?.type !== 'kneeSpace';
    return { zone: createZone({ contents: isCopied ? contents : null }), ratio: 1 / 2 };
  }
  const zone = createZone();
  if (!contents) return { zone, ratio: 1 / 2 };
  if (contents.type === 'shelves') return { zone, ratio: 1 / (contents.count + 2) };
  return { zone, ratio: 1 / 4, isFirst: contents.type !== 'hanger' };
}

/** Returns the zone in which the leaf of layout has a new sibling along axis. */
function splitLeaf(layout, axis, thicknessMm) {
  const { zone, parent } = layout;
  // A zone with its own front is split inside, so that the front covers both halves.
  const joinsParent = !zone.front && parent?.zone.split.axis === axis;
  const innerZone = createZone({ contents: zone.contents });
  const owner = joinsParent
    ? parent.zone
    : { ...zone, contents: null, split: createSplit(axis, [innerZone]) };
  const { childZones, dividers, distribution } = owner.split;
  const index = joinsParent ? getIndex(layout) : 0;

  const added = planAddedZone(zone, axis);
  const orderPair = (kept, other) => (added.isFirst ? [other, kept] : [kept, other]);
  const siblings = childZones.flatMap((child, childIndex) =>
    childIndex === index ? orderPair(child, added.zone) : [child],
  );
  const lengthMm = joinsParent ? layout.lengthMm : getLength(layout.opening, axis);
  const freeMm = lengthMm - (distribution === 'openings' ? thicknessMm : 0);
  const addedMm = Math.round(freeMm * added.ratio);
  const lengthsMm = orderPair(freeMm - addedMm, addedMm);
  const staysEqual = added.ratio === 1 / 2 && siblings.every(({ sizeMm }) => sizeMm === null);
  return changeSplit(owner, {
    childZones: staysEqual
      ? siblings
      : pinLengths(siblings, index, lengthsMm, added.isFirst ? index + 1 : index),
    dividers: [...dividers.slice(0, index), { style: 'fixed' }, ...dividers.slice(index)],
  });
}

function findLargestLeaf(layout) {
  const leaves = flattenLayout(layout).filter(({ zone }) => !zone.split);
  return maxBy(leaves, ({ opening }) => getLength(opening, 'x') * getLength(opening, 'y'));
}

/** Returns the zone of layout, or its parent, with one more divider along axis. */
function addDividerTo(layout, axis, thicknessMm) {
  const { zone, children } = layout;
  if (!zone.split) return splitLeaf(layout, axis, thicknessMm);
  if (children.length === 1) return addDividerTo(children[0], axis, thicknessMm);
  if (zone.split.axis === axis) {
    return axis === 'x'
      ? setChildCount(zone, children.length + 1)
      : addDividerTo(maxBy(children, 'lengthMm'), axis, thicknessMm);
  }
  // Across a zone that is split the other way, it adds an empty zone on top or on the right.
  const innerZone = createZone({ split: zone.split });
  const topZone = createZone({ sizeMm: Math.round(getLength(layout.opening, 'y') / 6) });
  const childZones = axis === 'x' ? [innerZone, createZone()] : [topZone, innerZone];
  return { ...zone, split: createSplit(axis, childZones) };
}

/** Splits a zone with an upright divider (axis 'x') or a shelf (axis 'y'). */
export function splitZone(module, zoneId, axis) {
  const { carcassThicknessMm } = module.constructionOptions;
  return editZone(module, zoneId, (layout) => addDividerTo(layout, axis, carcassThicknessMm));
}

/** Returns the parent of layout, in which a neighbour has taken over its space. */
function removeFromParent(layout) {
  const { zone, children, dividers } = layout.parent;
  const { axis, distribution, childZones } = zone.split;
  const index = getIndex(layout);
  const neighbours = [children[index - 1], children[index + 1]].filter(Boolean);
  const neighbour =
    neighbours.find((other) => other.zone.sizeMm === null) ??
    neighbours.find((other) => !hasAppliance(other.zone)) ??
    neighbours[0];
  const neighbourIndex = getIndex(neighbour);
  const dividerIndex = Math.min(index, neighbourIndex);
  if (hasAppliance(neighbour.zone) || childZones.every(({ sizeMm }) => sizeMm === null)) {
    return removeChild(zone, index, dividerIndex);
  }

  const dividerMm = distribution === 'openings' ? getLength(dividers[dividerIndex].box, axis) : 0;
  const grownZone = { ...neighbour.zone, sizeMm: neighbour.lengthMm + dividerMm + layout.lengthMm };
  const siblings = childZones.map((child) => (child === neighbour.zone ? grownZone : child));
  return removeChild(changeSplit(zone, { childZones: siblings }), index, dividerIndex);
}

export function isDivided(layout) {
  return findContentsLayout(layout).children.length > 1;
}

/** Returns the zone of layout as one space, which keeps its first front and its largest contents. */
export function mergeInside(layout) {
  const front = listZones(layout.zone).find((zone) => zone.front)?.front ?? null;
  const { contents } = findLargestLeaf(layout).zone;
  const hidesDrawers = front !== layout.zone.front && hasPullOut({ contents }) && !contents.isInset;
  return { ...layout.zone, front: hidesDrawers ? null : front, split: null, contents };
}

/** Removes the dividers inside a zone or, if it has none, merges it into a neighbour. */
export function mergeZone(module, zoneId) {
  return editZone(module, zoneId, (layout) =>
    isDivided(layout) ? mergeInside(layout) : removeFromParent(findSiblingLevel(layout)),
  );
}

/** Sets the length of a zone's opening along axis. With null it shares what its siblings leave. */
export function resizeZone(module, zoneId, axis, openingMm) {
  return editZone(module, zoneId, (layout) => {
    const level = findSiblingLevel(layout, axis);
    const { zone } = level.parent;
    const index = getIndex(level);
    const sizeMm = openingMm && level.lengthMm + openingMm - getLength(level.opening, axis);
    const siblings = zone.split.childZones.map((child) =>
      child === level.zone ? { ...child, sizeMm } : child,
    );
    const freeIndex = index === siblings.length - 1 ? index - 1 : index + 1;
    return changeSplit(zone, { childZones: pinLengths(siblings, index, [], freeIndex) });
  });
}

/**
 * Returns the layout whose children equalizeZones affects, if any: layout itself if it is divided,
 * or else its parent. What one front covers counts as undivided among fronts.
 */
export function findEqualizedLayout(layout, distribution = 'openings') {
  const isWhole = !isDivided(layout) || (distribution === 'fronts' && layout.zone.front);
  return isWhole ? findSiblingLevel(layout)?.parent : findContentsLayout(layout);
}

/** Returns whether zone has drawers or shelves of typed heights. */
export function hasUnevenContents({ partOverrides }, { contents }) {
  const isMoved = (key) => key.startsWith(`${contents?.id}.`) && 'yMm' in partOverrides[key];
  return Boolean(contents?.heightsMm?.some(Boolean)) || Object.keys(partOverrides).some(isMoved);
}

function equalizeContents(module, { id, contents }) {
  const heightsMm = contents.heightsMm?.map(() => null);
  return editZone(dropMountingHeights(module, [contents.id]), id, ({ zone }) =>
    heightsMm ? { ...zone, contents: { ...contents, heightsMm } } : zone,
  );
}

/**
 * Evens out the drawers or shelves of a zone. If they are even, it gives its children, or else its
 * siblings, equal 'openings' or 'fronts'. Appliances keep their size.
 */
export function equalizeZones(module, zoneId, distribution) {
  const selected = findLayout(module, zoneId);
  if (hasUnevenContents(module, selected.zone)) return equalizeContents(module, selected.zone);
  const { zone: owner, dividers } = findEqualizedLayout(selected, distribution);
  const dividerIds = dividers.map(({ id }) => id);
  return editZone(dropMountingHeights(module, dividerIds), owner.id, ({ zone }) => {
    const { childZones } = zone.split;
    const isKept = (child) => hasAppliance(child) && !childZones.every(hasAppliance);
    return changeSplit(zone, {
      distribution: childZones.some(isKept) ? zone.split.distribution : distribution,
      childZones: childZones.map((child) => (isKept(child) ? child : { ...child, sizeMm: null })),
    });
  });
}

function findDivider(module, dividerId) {
  const isMatch = ({ id }) => id === dividerId;
  const layout = listLayouts(module).find(({ dividers }) => dividers.some(isMatch));
  const index = layout.dividers.findIndex(isMatch);
  const { box } = layout.dividers[index];
  const isUpright = layout.zone.split.axis === 'x';
  return { zoneId: layout.zone.id, index, isUpright, startMm: isUpright ? box.minX : box.minY };
}

function shiftDivider(module, dividerId, positionMm) {
  const { zoneId, index, isUpright, startMm } = findDivider(module, dividerId);
  const shiftMm = isUpright ? positionMm - startMm : startMm - positionMm;
  return changeZone(dropMountingHeights(module, [dividerId]), zoneId, ({ zone, children }) => {
    const [before, after] = children.slice(index, index + 2);
    const lengthsMm = [before.lengthMm + shiftMm, after.lengthMm - shiftMm];
    // A divider keeps its distance from the left, and a shelf its height, when the module grows.
    const [preferred, other] = isUpright ? [after, before] : [before, after];
    const freeIndex = getIndex(preferred.zone.sizeMm === null ? preferred : other);
    const childZones = pinLengths(zone.split.childZones, index, lengthsMm, freeIndex);
    return changeSplit(zone, { childZones });
  });
}

/** Puts the left face or the underside of a divider at positionMm. Only its two zones change. */
export function moveDivider(module, dividerId, positionMm) {
  return rebuildZones(shiftDivider(module, dividerId, positionMm));
}

/** Returns the position nearest to positionMm that moveDivider accepts. */
export function limitDividerPosition(module, dividerId, positionMm) {
  const isAccepted = (mm) => canBuild(shiftDivider(module, dividerId, mm));
  if (isAccepted(positionMm)) return positionMm;
  const acceptedMm = findDivider(module, dividerId).startMm;
  return bisectLimitMm({ acceptedMm, refusedMm: positionMm }, isAccepted);
}

export function setDividerStyle(module, dividerId, style) {
  return editZone(module, findDivider(module, dividerId).zoneId, ({ zone }) => {
    const applyStyle = (divider) => (divider.id === dividerId ? { ...divider, style } : divider);
    return changeSplit(zone, { dividers: zone.split.dividers.map(applyStyle) });
  });
}

/** Puts the underside of a loose shelf at yMm, which must lie in its zone. */
export function moveShelf(module, zoneId, partKey, yMm) {
  const { opening } = findLayout(module, zoneId);
  const maxY = opening.maxY - module.parts.find(({ key }) => key === partKey).thicknessMm;
  if (yMm < opening.minY || yMm > maxY) {
    const [minMm, maxMm] = [opening.minY, maxY].map((limitMm) => module.yMm + limitMm);
    throw new UserError('furniture.errors.shelfOutsideZone', { minMm, maxMm });
  }
  return editPart(module, partKey, { yMm });
}
