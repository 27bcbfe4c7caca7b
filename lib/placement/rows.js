// Adds one row of modules to a wall. listSpans(design, run) gives the spans of a row (see
// kitchenRuns.js). A run is { wall, options, buildModule(presetKey), createId, avoidsFronts }.
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { memoizeWeakly } from '../../utils/memoize';
import { rebuildModule } from '../furniture/buildModuleParts';
import { canHaveBlindCorner, getModuleTraits } from '../furniture/traits';
import { getFace } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { getNextModuleNumber } from '../rooms/design';
import { isObstacle } from '../rooms/obstacleTypes';
import { deleteItem, findModule, insertItem } from './designItems';
import { attemptEdit, finishEdit, measureCorner } from './finishEdit';
import { makeCornerBlind, MIN_FIXTURE_MM } from './fixes';
import { MAX_PAIRED_DOOR_MM } from './kitchenRuns';
import { listTouchingModules } from './pushing';
import { resizeItem } from './resizeItem';
import { FILLER_MM, getFillerMm, isInCorner, isSideExposed, needsCover } from './sideParts';
import { getWallSpace } from './space';
import { clearHobs } from './stacking';
import {
  alignFace,
  getOuterWidthMm,
  getSide,
  getWallBox,
  getWallCarcassBox,
  SIDE_DIRECTIONS,
} from './walls';
import { getWarningKey, listPlacementWarnings } from './warnings';

const UNCOVERED_END = { fillerMm: 0, isCovered: false };
const MIN_NARROWED_MM = 300;

/**
 * Returns the modules of span, side by side. Each end is { fillerMm, isCovered }. The millimetres
 * that do not divide evenly go to a filler or, without one, to the last module.
 */
function buildSpanModules(span, [left, right], coverMm) {
  const getEndMm = ({ fillerMm, isCovered }) => fillerMm + (isCovered ? coverMm : 0);
  const range = { min: span.min + getEndMm(left), max: span.max - getEndMm(right) };
  const units = span.planUnits(range);
  const remainderMm = getRangeLength(range) - sumBy(units, 'widthMm');
  const remainderEnd = [right, left].find(({ fillerMm }) => fillerMm > 0);
  const getFillerWidthMm = (end) => end.fillerMm + (end === remainderEnd ? remainderMm : 0);

  let x = span.min;
  return units.map((unit, index) => {
    const isLast = index === units.length - 1;
    const [leftEnd, rightEnd] = [
      index === 0 ? left : UNCOVERED_END,
      isLast ? right : UNCOVERED_END,
    ];
    const module = rebuildModule(unit.module, {
      widthMm: unit.widthMm + (isLast && !remainderEnd ? remainderMm : 0),
      leftCover: leftEnd.isCovered,
      rightCover: rightEnd.isCovered,
      constructionOptions: {
        leftFillerMm: getFillerWidthMm(leftEnd),
        rightFillerMm: getFillerWidthMm(rightEnd),
      },
    });
    const placedModule = alignFace(module, -1, x);
    x = getWallBox(placedModule).maxX;
    return placedModule;
  });
}

/** Returns the width of the filler of another row at the same end, so that the doors line up. */
function getRowFillerMm({ occupants }, module, direction) {
  const endX = getFace(getWallBox(module), 'x', direction);
  const fillersMm = occupants
    .filter(
      ({ item, box }) =>
        !isObstacle(item) &&
        item.rotationDeg === module.rotationDeg &&
        getFace(box, 'x', direction) === endX,
    )
    .map(({ item }) => getFillerMm(item, direction));
  return Math.max(FILLER_MM, ...fillersMm);
}

function chooseEnd(space, module, direction) {
  const { blindSide, sharesCovers } = getModuleTraits(module);
  if (blindSide === getSide(direction)) return UNCOVERED_END;
  if (isInCorner(space, module, getWallCarcassBox(module), direction)) {
    return { fillerMm: getRowFillerMm(space, module, direction), isCovered: false };
  }
  const isCovered = (sharesCovers ? isSideExposed : needsCover)(space, module, direction);
  return { fillerMm: 0, isCovered };
}

/** Returns design with the modules of spans. A span that cannot be built stays empty. */
function addSpans(design, spans, { wall, createId }) {
  // What an end needs depends on the neighbouring spans, so all are first built with uncovered ends.
  const uncoveredRuns = spans
    .map((span) => ({
      span,
      modules: attemptEdit(() => buildSpanModules(span, [UNCOVERED_END, UNCOVERED_END], 0)),
    }))
    .filter(({ modules }) => modules);
  const uncoveredModules = uncoveredRuns.flatMap(({ modules }) => modules);
  const space = getWallSpace(
    { ...design, modules: [...design.modules, ...uncoveredModules] },
    wall,
  );
  const modules = uncoveredRuns.flatMap(({ span, modules: [first, ...others] }) => {
    const ends = [chooseEnd(space, first, -1), chooseEnd(space, others.at(-1) ?? first, 1)];
    const coverMm = first.constructionOptions.frontThicknessMm;
    return attemptEdit(() => buildSpanModules(span, ends, coverMm)) ?? [];
  });
  const addNumbered = (result, module) =>
    insertItem(result, { ...module, id: createId(), number: getNextModuleNumber(result) });
  return finishEdit(design, modules.reduce(addNumbered, design));
}

/** Returns the width that the doors of a blind module of widthMm would have. */
function getBlindDoorsMm(design, module, widthMm) {
  const { adjoiningDepthMm } = measureCorner(design, module);
  return widthMm - adjoiningDepthMm - module.constructionOptions.frontThicknessMm - FILLER_MM;
}

/** Returns the edits that make a corner module blind with the width of its neighbour, or part of it. */
function listWideningEdits(design, module) {
  const direction = SIDE_DIRECTIONS[measureCorner(design, module).side];
  const neighbour = listTouchingModules(design, module, -direction).find(
    (other) => other.yMm === module.yMm && other.heightMm === module.heightMm,
  );
  if (!neighbour) return [];

  function mergeModules(kept, removed) {
    const { fixtureType, hasWorktop } = getModuleTraits(removed);
    const isPlain = !fixtureType && (hasWorktop || canHaveBlindCorner(removed));
    const doorsMm = getBlindDoorsMm(design, module, module.widthMm + neighbour.widthMm);
    if (!isPlain || doorsMm > 2 * MAX_PAIRED_DOOR_MM) return null;
    return makeCornerBlind(deleteItem(design, removed.id), kept.id, {
      growthMm: getOuterWidthMm(removed),
      direction: removed === module ? direction : -direction,
    });
  }

  function narrowNeighbour() {
    const growthMm = MAX_PAIRED_DOOR_MM - getBlindDoorsMm(design, module, module.widthMm);
    const sizeMm = neighbour.widthMm - growthMm;
    if (sizeMm < (getModuleTraits(neighbour).fixtureType ? MIN_FIXTURE_MM : MIN_NARROWED_MM))
      return null;
    const narrowedDesign = resizeItem(design, neighbour.id, { axis: 'x', direction, sizeMm });
    return makeCornerBlind(narrowedDesign, module.id, { growthMm });
  }

  return [
    () => mergeModules(neighbour, module),
    () => mergeModules(module, neighbour),
    narrowNeighbour,
  ];
}

/** Returns design with module blind in its corner, by the first edit that works, or design itself. */
function freeCorner(design, module) {
  const edits = [() => makeCornerBlind(design, module.id), ...listWideningEdits(design, module)];
  return edits.reduce((result, edit) => result ?? attemptEdit(edit), null) ?? design;
}

const listBlockedFronts = memoizeWeakly((design) =>
  listPlacementWarnings(design).filter(({ type }) => type === 'blockedFront'),
);

/** Returns nextDesign with a blind corner for each front that it newly blocks, or null. */
export function freeBlockedFronts(design, nextDesign) {
  const knownWarnings = listBlockedFronts(design);
  const listBlockedModules = (checked) =>
    differenceBy(listBlockedFronts(checked), knownWarnings, getWarningKey).map(({ item }) => item);

  let freedDesign = nextDesign;
  let blockedModules = listBlockedModules(nextDesign);
  // The adjoining run reaches furthest across the module that is in the corner.
  const getReachMm = (module) => measureCorner(nextDesign, module).adjoiningDepthMm;
  for (const { id } of orderBy(uniq(blockedModules), getReachMm, 'desc')) {
    const module = blockedModules.find((blocked) => blocked.id === id);
    if (!module) continue;
    freedDesign = freeCorner(freedDesign, module);
    blockedModules = listBlockedModules(freedDesign);
  }
  return blockedModules.length === 0 ? freedDesign : null;
}

/** Returns nextDesign without the modules that design lacks and whose fronts cannot open. */
function removeBlockedModules(design, nextDesign) {
  return listBlockedFronts(nextDesign)
    .filter(({ item }) => !findModule(design, item.id))
    .reduce((result, { item }) => deleteItem(result, item.id), nextDesign);
}

/** Runs a row up to the adjoining runs if their corners can be made blind, or else clear of them. */
export function addRow(design, listSpans, run) {
  const addClearSpans = (avoidsFronts) =>
    addSpans(design, listSpans(design, { ...run, avoidsFronts }), run);
  const rowDesign =
    freeBlockedFronts(design, addClearSpans(false)) ??
    removeBlockedModules(design, addClearSpans(true));
  // A new cooktop, or one that a blind corner has moved, can come under an earlier wall cabinet.
  return difference(rowDesign.modules, design.modules).reduce(
    (result, { id }) => clearHobs(result, id),
    rowDesign,
  );
}
