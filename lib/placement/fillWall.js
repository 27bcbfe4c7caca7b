// Fills the free width of a wall from the presets, row by row. A row is a function from a design and
// a context to its spans (see kitchenRuns.js). The context is { wall, options, buildModule(presetKey),
// getClearSpace(design, module) }.
import differenceBy from 'lodash/differenceBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';
import { UserError } from '../../utils/UserError';
import { rebuildModule } from '../furniture/buildModuleParts';
import { canHaveBlindCorner, getModuleTraits, getPreset } from '../furniture/traits';
import { getFace } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { getNextModuleNumber } from '../rooms/design';
import { isObstacle } from '../rooms/obstacleTypes';
import { addFittedModule } from './addModule';
import { addClearances } from './clearances';
import { deleteItem, findModule, insertItem } from './designItems';
import { attemptEdit, finishEdit, measureCorner } from './finishEdit';
import { makeCornerBlind } from './fixes';
import {
  listBaseSpans,
  listMicrowaveSpans,
  listWallCabinetSpans,
  MAX_PAIRED_DOOR_MM,
} from './kitchenRuns';
import { buildPresetModule } from './presetModules';
import { listTouchingModules } from './pushing';
import { FILLER_MM, getFillerMm, isInCorner, isSideExposed, needsCover } from './sideParts';
import { orientItem } from './slots';
import { getWallSpace, listFreeRanges } from './space';
import { listHighCabinets } from './stacking';
import {
  alignFace,
  getItemWall,
  getOuterWidthMm,
  getSide,
  getWallBox,
  getWallCarcassBox,
  SIDE_DIRECTIONS,
} from './walls';
import { getWarningKey, listPlacementWarnings } from './warnings';

const MIN_WARDROBE_MM = 500;
const MIN_SLIDING_SPAN_MM = 1300;
// A wider carcass would need a top that is longer than a sheet.
const MAX_WARDROBE_MM = 2700;
const OVERHEAD_BOX_MM = 400;

const UNCOVERED_END = { fillerMm: 0, isCovered: false };

function listWardrobeSpans(design, { options, buildModule, getClearSpace }) {
  const topMm = options.hasOverheadBoxes ? design.room.heightMm - OVERHEAD_BOX_MM : Infinity;
  function buildWardrobe(presetKey) {
    const module = buildModule(presetKey);
    return rebuildModule(module, { heightMm: Math.min(module.heightMm, topMm - module.yMm) });
  }
  const hinged = buildWardrobe('wardrobe');
  const chosen = options.hasSlidingDoors ? buildWardrobe('slidingWardrobe') : hinged;

  function createSpan(range) {
    const module = getRangeLength(range) >= MIN_SLIDING_SPAN_MM ? chosen : hinged;
    function planUnits(inner) {
      const count = Math.ceil(getRangeLength(inner) / MAX_WARDROBE_MM);
      return times(count, () => ({ module, widthMm: Math.floor(getRangeLength(inner) / count) }));
    }
    return { ...range, planUnits };
  }

  return listFreeRanges(getClearSpace(design, chosen), getWallBox(chosen), 'x')
    .filter((range) => getRangeLength(range) >= MIN_WARDROBE_MM)
    .map(createSpan);
}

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

/** Returns design without a narrow corner module, and with its neighbour blind over its width. */
function mergeCornerModule(design, moduleId) {
  const module = findModule(design, moduleId);
  const corner = measureCorner(design, module);
  const direction = SIDE_DIRECTIONS[corner.side];
  const neighbour = listTouchingModules(design, module, -direction).find(
    (other) => other.yMm === module.yMm && other.heightMm === module.heightMm,
  );
  const isPlain = canHaveBlindCorner(module) && !getModuleTraits(module).fixtureType;
  if (!neighbour || !isPlain || getModuleTraits(neighbour).fixtureType === 'cooktop') return null;
  const growthMm = getOuterWidthMm(module);
  const doorsMm = neighbour.widthMm + module.widthMm - corner.adjoiningDepthMm - FILLER_MM;
  if (doorsMm > 2 * MAX_PAIRED_DOOR_MM) return null;
  return makeCornerBlind(deleteItem(design, moduleId), neighbour.id, { growthMm, direction });
}

/** Returns nextDesign with a blind corner for each front that it newly blocks, or null. */
function freeBlockedFronts(design, nextDesign) {
  const listBlockedFronts = (checked) =>
    listPlacementWarnings(checked).filter(({ type }) => type === 'blockedFront');
  const knownWarnings = listBlockedFronts(design);
  const listNewWarnings = (checked) =>
    differenceBy(listBlockedFronts(checked), knownWarnings, getWarningKey);

  let freedDesign = nextDesign;
  for (const { item } of uniqBy(listNewWarnings(nextDesign), 'item.id')) {
    const current = freedDesign;
    if (!listNewWarnings(current).some((warning) => warning.item.id === item.id)) continue;
    freedDesign =
      attemptEdit(() => makeCornerBlind(current, item.id) ?? mergeCornerModule(current, item.id)) ??
      current;
  }
  return listNewWarnings(freedDesign).length === 0 ? freedDesign : null;
}

/** Runs a row up to the adjoining runs if their corners can be made blind, or else clear of them. */
function addRow(design, listSpans, context) {
  function addClearSpans(avoidsFronts) {
    const getClearSpace = (current, module) =>
      addClearances(current, getWallSpace(current, context.wall), module, { avoidsFronts });
    return addSpans(design, listSpans(design, { ...context, getClearSpace }), context);
  }
  return freeBlockedFronts(design, addClearSpans(false)) ?? addClearSpans(true);
}

/** Returns design with a box up to the ceiling on each high module of the wall that has space. */
function addOverheadBoxes(design, { wall, buildModule, createId }) {
  return listHighCabinets(design, wall).reduce((result, module) => {
    const placement = { side: 'above', neighbourId: module.id, fillsToCeiling: true };
    const box = { ...buildModule('overheadBox', module), id: createId() };
    return (
      attemptEdit(() => freeBlockedFronts(result, addFittedModule(result, box, placement))) ??
      result
    );
  }, design);
}

/** Returns the options of fillWall that suit what the room already has. */
export function getDefaultFillOptions({ modules, obstacles }, wall) {
  const listOfType = (type) => obstacles.filter((obstacle) => obstacle.type === type);
  const hasFixture = (type) =>
    modules.some((module) => getModuleTraits(module).fixtureType === type);
  const isPointElsewhere = (type) =>
    listOfType(type).length > 0 && listOfType(type).every((point) => getItemWall(point) !== wall);
  const isBedroom =
    listOfType('bed').length > 0 || modules.some((module) => getModuleTraits(module).showsInterior);
  return {
    layout: isBedroom ? 'wardrobe' : 'kitchen',
    hasSink: !hasFixture('sink') && !isPointElsewhere('water'),
    hasCooktop:
      !hasFixture('cooktop') && listOfType('stove').length === 0 && !isPointElsewhere('gas'),
    hasWallCabinets: true,
    hasMicrowave: false,
    hasOverheadBoxes: false,
    hasSlidingDoors: false,
    cornerSides: [],
  };
}

/**
 * Returns design with new modules over the free width of wall, whose length must be set. options has
 * the fields of getDefaultFillOptions. Throws a UserError if nothing fits.
 */
export function fillWall(design, wall, options, { settings, createId }) {
  const space = getWallSpace(design, wall);
  const buildModule = (presetKey, previousModule) =>
    orientItem(space, buildPresetModule(design, getPreset(presetKey), settings, previousModule));
  const context = { wall, options, buildModule, createId };
  const kitchenRows = [
    listBaseSpans,
    options.hasMicrowave && listMicrowaveSpans,
    options.hasWallCabinets && listWallCabinetSpans,
  ].filter(Boolean);
  const rows = options.layout === 'kitchen' ? kitchenRows : [listWardrobeSpans];

  const rowsDesign = rows.reduce((result, listSpans) => addRow(result, listSpans, context), design);
  const filledDesign = options.hasOverheadBoxes
    ? addOverheadBoxes(rowsDesign, context)
    : rowsDesign;
  if (getNextModuleNumber(filledDesign) === getNextModuleNumber(design)) {
    throw new UserError('design.errors.nothingToFill');
  }
  return filledDesign;
}
