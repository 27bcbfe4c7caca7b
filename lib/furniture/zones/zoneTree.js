// Creates, walks and numbers the zones of lib/records/zone.js. Nothing here knows a size.
import times from 'lodash/times';
import { APPLIANCE_TYPES } from '../../records/zone';

/** The usual distance from one drawer to the next. */
export const DRAWER_PITCH_MM = 180;

export function createZone(fields) {
  return { sizeMm: null, front: null, split: null, contents: null, ...fields };
}

/** fields.styles are those of the dividers, which are otherwise fixed. */
export function createSplit(axis, childZones, { styles = [], ...fields } = {}) {
  const dividers = times(childZones.length - 1, (index) => ({ style: styles[index] ?? 'fixed' }));
  return { axis, distribution: 'openings', maxBayWidthMm: null, dividers, childZones, ...fields };
}

export function createDoors(grooveEdge, hingeSide = 'left') {
  return { type: 'doors', count: null, hingeSide, grooveEdge };
}

export function createShelves(count = null) {
  return { type: 'shelves', count, style: 'plain' };
}

export function createDrawers(count, { isInset = false } = {}) {
  return { type: 'drawers', heightsMm: times(count, () => null), isInset };
}

export function hasAppliance({ contents }) {
  return APPLIANCE_TYPES.includes(contents?.type);
}

/** Returns whether zone holds something on slides. */
export function hasPullOut({ contents }) {
  return contents?.type === 'drawers' || contents?.type === 'rack';
}

/** Returns zone and every zone inside it, parents first. */
export function listZones(zone) {
  return zone.split ? [zone, ...zone.split.childZones.flatMap(listZones)] : [zone];
}

/** Returns whether isMatch accepts zone or any zone inside it. */
export function containsZone(zone, isMatch) {
  return (
    isMatch(zone) || Boolean(zone.split?.childZones.some((child) => containsZone(child, isMatch)))
  );
}

export function changeSplit(zone, fields) {
  return { ...zone, split: { ...zone.split, ...fields } };
}

/** Returns the tree with each zone replaced by the result of changeZone, children first. */
export function mapZones(zone, changeZone) {
  if (!zone.split) return changeZone(zone);
  const childZones = zone.split.childZones.map((child) => mapZones(child, changeZone));
  return changeZone(changeSplit(zone, { childZones }));
}

export function removeFronts(zone) {
  return mapZones(zone, (inner) => ({ ...inner, front: null }));
}

/** One of siblings must be free to take what the others leave. If none is, it is that at index. */
function ensureUnsizedSibling(siblings, index = siblings.length - 1) {
  if (siblings.some(({ sizeMm }) => sizeMm === null)) return siblings;
  return siblings.map((zone) => (zone === siblings[index] ? { ...zone, sizeMm: null } : zone));
}

/**
 * Returns zone without its child at index and the divider at dividerIndex. A zone that is left with
 * one child becomes that child, unless it is a row of bays.
 */
export function removeChild(zone, index, dividerIndex = Math.max(0, index - 1)) {
  const { axis, childZones, dividers } = zone.split;
  const keptZones = ensureUnsizedSibling(
    childZones.filter((_, childIndex) => childIndex !== index),
    dividerIndex,
  );
  if (keptZones.length > 1 || axis === 'x') {
    return changeSplit(zone, {
      childZones: keptZones,
      dividers: dividers.filter((divider) => divider !== dividers[dividerIndex]),
    });
  }
  const [{ front, split, contents }] = keptZones;
  return { ...zone, front: zone.front ?? front, split, contents };
}

/**
 * Returns the tree with count drawers in the zone zoneId. They are added or removed above the lowest
 * one. Drawers that stand on their own, inside the carcass or above doors, keep their height.
 */
export function setDrawerCount(zone, zoneId, count, keepsHeight = false) {
  const { split, contents, sizeMm } = zone;
  if (split) {
    const isLoose = split.dividers.some(({ style }) => style === 'none');
    const childZones = split.childZones.map((child) =>
      setDrawerCount(
        child,
        zoneId,
        count,
        split.axis === 'y' && (isLoose || child.contents?.isInset),
      ),
    );
    return changeSplit(zone, { childZones });
  }
  if (zone.id !== zoneId) return zone;

  const upperHeightsMm = contents.heightsMm.slice(0, -1);
  const heightsMm = [
    ...times(count - 1, (index) => upperHeightsMm[index] ?? null),
    contents.heightsMm.at(-1),
  ];
  if (!heightsMm.includes(null)) heightsMm[count - 1] = null;
  const growthMm = (count - contents.heightsMm.length) * DRAWER_PITCH_MM;
  return {
    ...zone,
    sizeMm: sizeMm && keepsHeight ? Math.max(DRAWER_PITCH_MM, sizeMm + growthMm) : sizeMm,
    contents: { ...contents, heightsMm },
  };
}

/** Returns zone with count children. Added ones copy the last, and the last ones are removed. */
export function setChildCount(zone, count) {
  const { childZones, dividers } = zone.split;
  if (count === childZones.length) return zone;
  const copy = { ...childZones.at(-1), sizeMm: null };
  return changeSplit(zone, {
    childZones: ensureUnsizedSibling(times(count, (index) => childZones[index] ?? copy)),
    dividers: times(count - 1, (index) => dividers[index] ?? { style: 'fixed' }),
  });
}

export function setRootZone(module, rootZone) {
  return { ...module, interior: { ...module.interior, rootZone } };
}

/** Returns the overrides that remove, for the node copyId, the parts that sourceId lacks. */
function copyRemovals(partOverrides, sourceId, copyId) {
  const idPattern = new RegExp(`(^|/)${sourceId}(?=[./]|$)`);
  return Object.fromEntries(
    Object.keys(partOverrides)
      .filter((key) => partOverrides[key].isRemoved && idPattern.test(key))
      .map((key) => [key.replace(idPattern, (_, start) => start + copyId), { isRemoved: true }]),
  );
}

/**
 * Returns module with a new id on each node that has none or repeats an earlier node's. So an edit
 * copies a zone by using it twice. The copy lacks the inner parts that were removed from its source.
 */
export function assignIds(module) {
  const usedIds = new Set();
  let { nextId } = module.interior;
  let { partOverrides } = module;

  function identifyNode(node, { copiesRemovals = true } = {}) {
    if (!node) return null;
    if (node.id !== undefined && !usedIds.has(node.id)) {
      usedIds.add(node.id);
      return node;
    }
    const id = nextId++;
    if (node.id !== undefined && copiesRemovals) {
      partOverrides = { ...partOverrides, ...copyRemovals(partOverrides, node.id, id) };
    }
    return { ...node, id };
  }

  function identifyZone(zone) {
    return {
      ...identifyNode(zone),
      front: identifyNode(zone.front, { copiesRemovals: false }),
      contents: identifyNode(zone.contents),
      split: zone.split && {
        ...zone.split,
        dividers: zone.split.dividers.map((divider) => identifyNode(divider)),
        childZones: zone.split.childZones.map(identifyZone),
      },
    };
  }

  const rootZone = identifyZone(module.interior.rootZone);
  return { ...module, interior: { rootZone, nextId }, partOverrides };
}

/** Returns the interior of a new module. rootZone has no ids yet. */
export function createInterior(rootZone = createZone()) {
  return assignIds({ interior: { rootZone, nextId: 1 } }).interior;
}
