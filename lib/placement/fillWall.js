// Fills the free width of a wall from the presets, row by row (see rows.js).
import difference from 'lodash/difference';
import findLast from 'lodash/findLast';
import memoize from 'lodash/memoize';
import times from 'lodash/times';
import without from 'lodash/without';
import { UserError } from '../../utils/UserError';
import { rebuildModule } from '../furniture/buildModuleParts';
import { getModuleTraits, getPreset } from '../furniture/traits';
import { getRangeLength } from '../geometry/ranges';
import { addFittedModule } from './addModule';
import { findModule, listModulesOnWall } from './designItems';
import { attemptEdit } from './finishEdit';
import {
  assignCorners,
  assignFixtures,
  isAsProposed,
  listCornerBlockers,
  listCornerSides,
  listRunModules,
  readRunOptions,
  setOptions,
} from './kitchenPlan';
import { BASE_ROW, getClearSpace, listMicrowaveSpans, WALL_CABINET_ROW } from './kitchenRuns';
import { buildPresetModule } from './presetModules';
import { addRow, freeBlockedFronts } from './rows';
import { orientItem } from './slots';
import { getWallSpace, listFreeRanges } from './space';
import { listHighCabinets } from './stacking';
import { getItemWall, getWallBox, WALLS } from './walls';

const MIN_WARDROBE_MM = 500;
const MIN_SLIDING_SPAN_MM = 1300;
// A wider carcass would need a top that is longer than a sheet.
const MAX_WARDROBE_MM = 2700;
const OVERHEAD_BOX_MM = 400;

function listWardrobeSpans(design, run) {
  const { options, buildModule } = run;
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

  return listFreeRanges(getClearSpace(design, run, chosen), getWallBox(chosen), 'x')
    .filter((range) => getRangeLength(range) >= MIN_WARDROBE_MM)
    .map(createSpan);
}

/**
 * Returns design with a box up to the ceiling on each high module of the wall that has space. Each
 * has the materials of earlierBox, if there is one, or else of the module under it.
 */
function addOverheadBoxes(design, { wall, options, buildModule, createId, earlierBox }) {
  if (!options.hasOverheadBoxes) return design;

  return listHighCabinets(design, wall).reduce((result, module) => {
    const placement = { side: 'above', neighbourId: module.id, fillsToCeiling: true };
    const box = { ...buildModule('overheadBox', earlierBox ?? module), id: createId() };
    return (
      attemptEdit(() => freeBlockedFronts(result, addFittedModule(result, box, placement))) ??
      result
    );
  }, design);
}

/** Returns design with a row on each of runs, in the order that closes their corners. */
function addCorneredRows(design, row, runs) {
  return assignCorners(design, row, runs).reduce(
    (result, run) => addRow(result, row.listSpans, run),
    design,
  );
}

/** A niche for which run has no space goes to another of runs. */
function addMicrowave(design, run, runs) {
  if (!run.options.hasMicrowave) return design;
  const hostRun = [run, ...without(runs, run)]
    .map((other) => setOptions(other, { cornerSides: listCornerSides(other, runs) }))
    .find((other) => listMicrowaveSpans(design, other).length > 0);
  return hostRun ? addRow(design, listMicrowaveSpans, hostRun) : design;
}

function addKitchen(design, runs) {
  const baseDesign = addCorneredRows(design, BASE_ROW, runs);
  const nicheDesign = runs.reduce((result, run) => addMicrowave(result, run, runs), baseDesign);
  const upperRuns = runs.filter(({ options }) => options.hasWallCabinets);
  return runs.reduce(addOverheadBoxes, addCorneredRows(nicheDesign, WALL_CABINET_ROW, upperRuns));
}

/**
 * Returns design with run and the earlier proposals for the other walls, planned as one kitchen.
 * Returns null if none has doors in a corner of run, or if the plan would lose a sink or cooktop.
 */
function replanKitchen(design, run, createRun, proposals) {
  const blockingWalls = listCornerBlockers(design, run.wall).map(getItemWall);
  if (blockingWalls.length === 0) return null;
  const proposedRuns = without(WALLS, run.wall)
    .map((wall) => createRun(wall, readRunOptions(design, wall)))
    .filter((other) => isAsProposed(design, other, proposals));
  if (!proposedRuns.some(({ wall }) => blockingWalls.includes(wall))) return null;

  const proposedModules = proposedRuns.flatMap(({ wall }) => listRunModules(design, wall));
  const clearedDesign = { ...design, modules: difference(design.modules, proposedModules) };
  const plannedDesign = addKitchen(clearedDesign, assignFixtures(clearedDesign, proposedRuns, run));
  const countFixtures = ({ modules }) =>
    modules.filter((module) => getModuleTraits(module).fixtureType).length;
  return countFixtures(plannedDesign) >= countFixtures(design) ? plannedDesign : null;
}

/** Returns the options of fillWall that suit what the room already has. */
export function getDefaultFillOptions({ room, modules, obstacles }, wall) {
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
    hasOverheadBoxes:
      room.heightMm !== null && modules.some(({ presetKey }) => presetKey === 'overheadBox'),
    hasSlidingDoors: false,
    cornerSides: [],
  };
}

/**
 * Returns design with new modules over the free width of wall, whose length must be set. options has
 * the fields of getDefaultFillOptions. Throws a UserError if nothing fits.
 *
 * proposals has the new modules of each earlier result that was accepted. Only those can be replaced.
 */
export function fillWall(design, wall, options, { settings, createId, proposals = [] }) {
  function createRun(runWall, runOptions) {
    const space = getWallSpace(design, runWall);
    const buildModule = (presetKey, previousModule) =>
      orientItem(space, buildPresetModule(design, getPreset(presetKey), settings, previousModule));
    return {
      wall: runWall,
      options: runOptions,
      buildModule: memoize(buildModule, (presetKey, previous) => `${presetKey} ${previous?.id}`),
      createId,
      avoidsFronts: false,
      earlierBox: findLast(design.modules, { presetKey: 'overheadBox' }),
    };
  }

  const run = createRun(wall, options);
  const filledDesign =
    options.layout === 'kitchen'
      ? (replanKitchen(design, run, createRun, proposals) ?? addKitchen(design, [run]))
      : addOverheadBoxes(addRow(design, listWardrobeSpans, run), run);
  if (listModulesOnWall(filledDesign, wall).every(({ id }) => findModule(design, id))) {
    throw new UserError('design.errors.nothingToFill');
  }
  return filledDesign;
}
