/*
 * Gives each zone of a cabinet its position. A "layout" is
 * { zone, parent, opening, face, frame, lengthMm, isCovered, isBlind, children, dividers }.
 *
 * frame holds the boxes of the { left, right, top, bottom } boards around the opening. lengthMm is
 * the sizeMm that would keep the zone as it is. isCovered: it is behind a front, its own included.
 * isBlind: it continues behind a blind panel. Each of dividers is { id, key, style, styles, box }.
 */
import maxBy from 'lodash/maxBy';
import { hasOpenRear, listBackRuns } from '../builders/buildBacks';
import { buildCarcass, getFrontFace } from '../builders/buildCarcass';
import { getThicknessMm, MIN_OPENING_MM, requireSpace } from '../builders/partSpecs';
import { getBayCount, getBuiltRootZone } from './automaticCounts';
import { distributeSplit } from './distributeSplit';
import { containsZone, hasAppliance, hasPullOut } from './zoneTree';

// Two backs that end in one board each take this much of it, so that their grooves do not meet.
const SHARED_BOARD_RATIO = 0.4;

// Children run from the left and from the top, so a range along y is negated. Subtracting from 0
// undoes that without giving −0.
const AXES = {
  x: {
    sides: ['left', 'right'],
    getRange: ({ minX, maxX }) => [minX, maxX],
    setRange: (box, range) => ({ ...box, minX: range[0], maxX: range[1] }),
  },
  y: {
    sides: ['top', 'bottom'],
    getRange: ({ minY, maxY }) => [-maxY, -minY],
    setRange: (box, range) => ({ ...box, minY: 0 - range[1], maxY: 0 - range[0] }),
  },
};

/** Returns the divider styles that can stand between two zones, the upper one first. */
export function listDividerStyles(zones) {
  const hasAny = (isMatch) => zones.some((zone) => containsZone(zone, isMatch));
  const needsBoard = (zone) =>
    hasAppliance(zone) || getBayCount(zone) > 1 || ['flap', 'sliding'].includes(zone.front?.type);
  if (hasAny(needsBoard)) return ['fixed'];
  const isStructural = hasAny((zone) => zone.front !== null || hasPullOut(zone));
  return isStructural ? ['fixed', 'none'] : ['fixed', 'plain', 'shoe', 'none'];
}

/** A divider is built fixed while its own style is not among those that its neighbours allow. */
function describeDivider({ axis, childZones }, { id, style }, index) {
  const styles = axis === 'x' ? ['fixed'] : listDividerStyles(childZones.slice(index, index + 2));
  return { id, key: `${id}.divider`, styles, style: styles.includes(style) ? style : 'fixed' };
}

/** Returns the range that the children of a blind zone share: the part that its fronts open. */
function getReachableRange(module, { opening, face }) {
  const { blindSide, carcassThicknessMm } = module.constructionOptions;
  return blindSide === 'left'
    ? [face.minX + carcassThicknessMm, opening.maxX]
    : [opening.minX, face.maxX - carcassThicknessMm];
}

/** Returns what the backs [before, after] a divider may take of its box. */
function divideBoard({ axis, childZones }, index, box) {
  const zones = childZones.slice(index, index + 2);
  const isShared = zones.some(hasOpenRear) && zones.every((zone) => listBackRuns(zone).length > 0);
  if (!isShared) return [box, box];
  const { getRange, setRange } = AXES[axis];
  const [startMm, endMm] = getRange(box);
  const shareMm = Math.floor((endMm - startMm) * SHARED_BOARD_RATIO);
  return [setRange(box, [startMm, startMm + shareMm]), setRange(box, [endMm - shareMm, endMm])];
}

function requireOpening({ opening, isBlind }, { uprightBox }) {
  requireSpace(opening.maxX - opening.minX, MIN_OPENING_MM);
  requireSpace(opening.maxY - opening.minY, MIN_OPENING_MM);
  if (!isBlind) return;
  requireSpace(uprightBox.minX - opening.minX, MIN_OPENING_MM);
  requireSpace(opening.maxX - uprightBox.maxX, MIN_OPENING_MM);
}

/** Fills in the children and dividers of layout, and theirs in turn. */
function layOutChildren(module, carcass, layout) {
  requireOpening(layout, carcass);
  const { split } = layout.zone;
  if (!split) return layout;

  const { sides, getRange, setRange } = AXES[split.axis];
  const blindSide = layout.isBlind && split.axis === 'x' && module.constructionOptions.blindSide;
  const dividers = split.dividers.map((divider, index) => describeDivider(split, divider, index));
  const slots = distributeSplit(split, {
    opening: blindSide ? getReachableRange(module, layout) : getRange(layout.opening),
    face: getRange(layout.face),
    thicknessesMm: dividers.map(({ key, style }) =>
      style === 'none' ? 0 : getThicknessMm(module, key),
    ),
  });
  // The end zones reach the sides, also behind a blind panel.
  [slots[0].opening[0], slots.at(-1).opening[1]] = getRange(layout.opening);
  const blindIndex = blindSide === 'left' ? 0 : slots.length - 1;

  layout.dividers = dividers.map((divider, index) => ({
    ...divider,
    box: setRange(layout.opening, [slots[index].opening[1], slots[index + 1].opening[0]]),
  }));
  const boards = layout.dividers.map(({ box }, index) => divideBoard(split, index, box));
  layout.children = split.childZones.map((zone, index) =>
    layOutChildren(module, carcass, {
      zone,
      parent: layout,
      opening: setRange(layout.opening, slots[index].opening),
      face: setRange(layout.face, slots[index].face),
      frame: {
        ...layout.frame,
        [sides[0]]: boards[index - 1]?.[1] ?? layout.frame[sides[0]],
        [sides[1]]: boards[index]?.[0] ?? layout.frame[sides[1]],
      },
      lengthMm: slots[index].lengthMm,
      isCovered: layout.isCovered || zone.front !== null,
      isBlind: blindSide ? index === blindIndex : layout.isBlind,
      children: [],
      dividers: [],
    }),
  );
  return layout;
}

/** Returns { carcass, rootLayout } for a cabinet. Throws a SpaceError if a zone has no space. */
export function layOutCabinet(module) {
  const zone = getBuiltRootZone(module);
  const carcass = buildCarcass(module, zone);
  const rootLayout = layOutChildren(module, carcass, {
    zone,
    parent: null,
    opening: carcass.opening,
    face: getFrontFace(module),
    frame: carcass.frame,
    lengthMm: null,
    isCovered: zone.front !== null,
    isBlind: carcass.uprightBox !== null,
    children: [],
    dividers: [],
  });
  return { carcass, rootLayout };
}

/** Returns layout and those inside it, parents first. */
export function flattenLayout(layout) {
  return [layout, ...layout.children.flatMap(flattenLayout)];
}

/** Returns the layouts of a cabinet, the root first. */
export function listLayouts(module) {
  return flattenLayout(layOutCabinet(module).rootLayout);
}

/** Returns layout, its parent, and so on up to the root. */
export function listAncestry(layout) {
  return layout ? [layout, ...listAncestry(layout.parent)] : [];
}

/** Returns the nearest of layout and its ancestors that has siblings, along axis if given. */
export function findSiblingLevel(layout, axis) {
  return listAncestry(layout).find(
    ({ parent }) => parent?.children.length > 1 && (!axis || parent.zone.split.axis === axis),
  );
}

/** Returns layout or, past any rows of a single bay, the one that holds its contents. */
export function findContentsLayout(layout) {
  return layout.children.length === 1 ? findContentsLayout(layout.children[0]) : layout;
}

/** Returns the divider on one side of layout, or undefined where that is the carcass. */
export function findDividerAt(layout, side) {
  return listAncestry(layout)
    .map((level) => {
      const { parent } = level;
      const sideIndex = parent ? AXES[parent.zone.split.axis].sides.indexOf(side) : -1;
      return sideIndex >= 0 && parent.dividers[parent.children.indexOf(level) + sideIndex - 1];
    })
    .find(Boolean);
}

/** Returns the layout whose children are the cabinet's bays: the tallest row of its whole width. */
export function findBayRow(layout) {
  const { children } = layout;
  if (children.length === 0) return undefined;
  if (getBayCount(layout.zone) > 1) return layout;
  const tallest = maxBy(children, ({ opening }) => opening.maxY - opening.minY);
  return findBayRow(tallest) ?? (layout.zone.split.axis === 'x' ? layout : undefined);
}

/** Returns whether the pull-out of layout stands inside the carcass, fronts included. */
export function hasInnerPullOut({ zone, isCovered }) {
  return hasPullOut(zone) && (isCovered || zone.contents.isInset === true);
}
