// A fix is { labelKey, labelValues, design }: the design in which a placement warning is gone. Each
// is tried before it is offered, so none leaves its warning or causes a worse one.
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { rebuildModule } from '../furniture/buildModuleParts';
import { changeOptions } from '../furniture/changeOptions';
import { resetPart } from '../furniture/partEdits';
import { UPRIGHT_OVERLAP_MM } from '../furniture/schemas';
import { canHaveBlindCorner, getModuleTraits, setBlindCorner } from '../furniture/traits';
import { getQuickCounts } from '../furniture/zones/quickCounts';
import { getFace, getLength, isOverlapping } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { isObstacle, isStructure } from '../rooms/obstacleTypes';
import { addClearances, findMergedFrontClearance } from './clearances';
import { deleteItem, findModule } from './designItems';
import { attemptEdit, measureCorner } from './finishEdit';
import { getModuleBox } from './moduleBox';
import { moveItem } from './moveItem';
import { getMaxStandingHeightMm } from './presetModules';
import { replaceItem } from './replaceItem';
import { resizeItem } from './resizeItem';
import { addCover, addFiller, addNeededFillers, getFillerMm, setFiller } from './sideParts';
import { canShrinkTo } from './slots';
import { getItemSpace, getWallSpace, listFreeRanges, listNearestShifts } from './space';
import { raiseUnderside } from './stacking';
import {
  alignFace,
  centerOn,
  getItemWall,
  getRoomBox,
  getWallBox,
  SIDE_DIRECTIONS,
  translateOnWall,
} from './walls';
import { getWarningKey, listPlacementWarnings } from './warnings';

const MIN_BLIND_DOOR_MM = 300;
/** The width of doors that a sink or a cooktop needs under it. */
export const MIN_FIXTURE_MM = 600;
// A module that is too narrow for a fixed panel and a door is widened by the first that suffices.
const BLIND_GROWTHS_MM = [0, 200, 400, 600];
const MAX_FIX_COUNT = 2;
// A fix may cause these, which are about finish and have fixes of their own.
const MINOR_TYPES = ['filler', 'cover'];

// A proposal is { labelKey, labelValues, edits }. The first of its edits that works is its fix. One
// with isLastResort is offered only if no other works.

/** Returns module blind where the adjoining run stands, or null if too narrow a door would remain. */
function buildBlindCorner(module, corner) {
  const blindModule = attemptEdit(() => setBlindCorner(module, corner));
  const doors = blindModule && findMergedFrontClearance(blindModule, getItemWall(module));
  const minMm = getModuleTraits(module).fixtureType ? MIN_FIXTURE_MM : MIN_BLIND_DOOR_MM;
  return doors && getLength(doors.box, 'x') >= minMm ? blindModule : null;
}

/** Returns module widened over the filler in its corner, which the adjoining run would hide. */
function widenOverFiller(design, module) {
  const direction = SIDE_DIRECTIONS[measureCorner(design, module).side];
  const widthMm = module.widthMm + getFillerMm(module, direction);
  const wideModule = rebuildModule(setFiller(module, direction, 0), { widthMm });
  return alignFace(wideModule, direction, getFace(getWallBox(module), 'x', direction));
}

/**
 * Returns design with a module blind in its corner, or null. It first grows by growthMm in
 * direction, which by default leads away from that corner.
 */
export function makeCornerBlind(design, moduleId, { growthMm = 0, direction } = {}) {
  const module = findModule(design, moduleId);
  if (!canHaveBlindCorner(module)) return null;
  const wideDesign = resizeItem(design, moduleId, {
    axis: 'x',
    direction: direction ?? -SIDE_DIRECTIONS[measureCorner(design, module).side],
    sizeMm: module.widthMm + growthMm,
  });
  const wideModule = widenOverFiller(wideDesign, findModule(wideDesign, moduleId));
  const corner = measureCorner(wideDesign, wideModule);
  const blindModule = corner.adjoiningDepthMm !== null && buildBlindCorner(wideModule, corner);
  return blindModule ? replaceItem(wideDesign, blindModule) : null;
}

function proposeBlindCorner(design, module) {
  const createEdit = (growthMm) => () => makeCornerBlind(design, module.id, { growthMm });
  return { labelKey: 'design.fixes.blindCorner', edits: BLIND_GROWTHS_MM.map(createEdit) };
}

/** Returns the shifts along its wall, smallest first, that put item clear of what isInWay accepts. */
function listClearShifts(design, item, isInWay) {
  const space = addClearances(design, getWallSpace(design, getItemWall(item), item), item);
  const occupants = space.occupants.filter(isInWay);
  const shiftsMm = listNearestShifts({ ...space, occupants }, { item, box: getWallBox(item) }, 'x');
  return sortBy(shiftsMm, Math.abs);
}

/** Proposes to move item with its run or, failing that, alone to the nearest clear gap. */
function proposeMove(design, item) {
  const isFixed = ({ item: other, box, isClearance }) =>
    isClearance ||
    isObstacle(other) ||
    other.rotationDeg !== item.rotationDeg ||
    isOverlapping(box, getWallBox(item));
  const pushRun = (x) => () => replaceItem(design, translateOnWall(item, { x }));
  const moveSingleItem = (x) => () => moveItem(design, translateOnWall(item, { x }));
  return {
    labelKey: isObstacle(item) ? 'design.fixes.moveObstacle' : 'design.fixes.moveModule',
    labelValues: { number: item.number, nameKey: `rooms.obstacles.${item.type}` },
    edits: [
      ...listClearShifts(design, item, isFixed).slice(0, 2).map(pushRun),
      ...listClearShifts(design, item, () => true)
        .slice(0, 1)
        .map(moveSingleItem),
    ],
  };
}

/** Proposes to cut module back to the widest stretch of itself that is clear. */
function proposeNarrowing(design, module) {
  function narrowModule() {
    const box = getWallBox(module);
    const space = addClearances(design, getItemSpace(design, module), module);
    const ranges = listFreeRanges(space, box, 'x').map(({ min, max }) => ({
      min: Math.max(min, box.minX),
      max: Math.min(max, box.maxX),
    }));
    const range = maxBy(ranges, getRangeLength);
    const widthMm = range && module.widthMm - getLength(box, 'x') + getRangeLength(range);
    if (!range || !canShrinkTo(module, 'widthMm', widthMm)) return null;
    return replaceItem(design, alignFace(rebuildModule(module, { widthMm }), -1, range.min));
  }
  const isNarrowable = !isObstacle(module) && !getModuleTraits(module).isCenteredInSlot;
  return {
    labelKey: 'design.fixes.narrow',
    labelValues: { number: module.number },
    edits: isNarrowable ? [narrowModule] : [],
  };
}

function proposeLowering(design, module) {
  function lowerModule() {
    const ceilingMm = getRoomBox(design.room).maxY;
    const sizeMm = Math.min(
      getMaxStandingHeightMm(module, ceilingMm),
      module.heightMm - Math.max(0, getModuleBox(module).maxY - ceilingMm),
    );
    const isUsable = canShrinkTo(module, 'heightMm', sizeMm);
    return isUsable ? resizeItem(design, module.id, { axis: 'y', sizeMm }) : null;
  }
  return { labelKey: 'design.fixes.lower', edits: isObstacle(module) ? [] : [lowerModule] };
}

/** Narrower doors need less space to swing. */
function proposeMoreDoors(design, module) {
  const count = module.parts.filter(({ role }) => role === 'door').length;
  const createEdit = (doorCount) => () =>
    replaceItem(design, changeOptions(module, { doorCount, doorsPerBay: 2 }));
  const { choices = [null] } = getQuickCounts(module).doorCount ?? {};
  const doorCounts = choices.filter((choice) => choice === null || choice > count).slice(0, 3);
  return { labelKey: 'design.fixes.moreDoors', edits: doorCounts.map(createEdit) };
}

/** A width typed for the upright can cover the cups too, so the second edit also resets that part. */
function proposeUprightMove(design, module) {
  const moveUpright = (source) =>
    replaceItem(design, changeOptions(source, { uprightOverlapMm: UPRIGHT_OVERLAP_MM }));
  return {
    labelKey: 'design.fixes.moveUpright',
    edits: [() => moveUpright(module), () => moveUpright(resetPart(module, 'upright'))],
  };
}

function proposeDeletion(design, module) {
  return {
    labelKey: 'design.fixes.delete',
    labelValues: { number: module.number },
    isLastResort: true,
    edits: [() => deleteItem(design, module.id)],
  };
}

function proposeClearing(design, { item }) {
  return [proposeMove(design, item), proposeNarrowing(design, item)];
}

function proposeFrontFixes(design, { item, other }) {
  const canOtherMove = other && !isStructure(other);
  return [
    proposeBlindCorner(design, item),
    ...(canOtherMove ? proposeClearing(design, { item: other }) : []),
    proposeMoreDoors(design, item),
    ...proposeClearing(design, { item }),
    proposeDeletion(design, other && !isObstacle(other) ? other : item),
  ];
}

const PROPOSERS_BY_TYPE = {
  outsideRoom: (design, warning) => [
    ...proposeClearing(design, warning),
    proposeLowering(design, warning.item),
  ],
  overlap: (design, { item, other }) => [
    ...proposeClearing(design, { item }),
    ...(isStructure(other) ? [] : proposeClearing(design, { item: other })),
  ],
  window: proposeClearing,
  door: proposeClearing,
  appliance: proposeClearing,
  blockedFront: proposeFrontFixes,
  coveredCups: (design, { item }) => [proposeUprightMove(design, item)],
  pipe: (design, { item, other }) => [
    {
      labelKey: 'design.fixes.center',
      edits: [() => replaceItem(design, centerOn(item, getWallBox(other)))],
    },
  ],
  tooTall: (design, { item }) => [proposeLowering(design, item)],
  hob: (design, { item, minY }) => [
    { labelKey: 'design.fixes.raise', edits: [() => raiseUnderside(design, item.id, minY)] },
  ],
  filler: (design, { item, direction }) => [
    { labelKey: 'design.fixes.filler', edits: [() => addFiller(design, item.id, direction)] },
  ],
  cover: (design, { item, direction }) => [
    { labelKey: 'design.fixes.cover', edits: [() => addCover(design, item.id, direction)] },
  ],
};

/** Returns the best fixes of warning, which is one of warnings, the placement warnings of design. */
export function listFixes(design, warning, warnings = listPlacementWarnings(design)) {
  const knownKeys = new Set(warnings.map(getWarningKey));
  const isAcceptable = (remaining) =>
    getWarningKey(remaining) !== getWarningKey(warning) &&
    (knownKeys.has(getWarningKey(remaining)) || MINOR_TYPES.includes(remaining.type));
  // A front can only open beside the corner that frees it if it has a filler.
  const fillerModuleIds = [warning.item, warning.other]
    .filter((item) => warning.type === 'blockedFront' && item && !isObstacle(item))
    .map(({ id }) => id);

  function findWorkingDesign(edits) {
    for (const edit of edits) {
      const editedDesign = attemptEdit(edit);
      if (!editedDesign) continue;
      const fixedDesign = fillerModuleIds
        .filter((id) => findModule(editedDesign, id))
        .reduce(addNeededFillers, editedDesign);
      if (listPlacementWarnings(fixedDesign).every(isAcceptable)) return fixedDesign;
    }
    return null;
  }

  const fixes = [];
  for (const { edits, isLastResort, ...label } of PROPOSERS_BY_TYPE[warning.type](
    design,
    warning,
  )) {
    const fixedDesign =
      fixes.length < (isLastResort ? 1 : MAX_FIX_COUNT) && findWorkingDesign(edits);
    if (fixedDesign) fixes.push({ ...label, design: fixedDesign });
  }
  return fixes;
}

/** Returns design with a cover for each of coverWarnings that has a working fix. */
export function addSuggestedCovers(design, coverWarnings) {
  return coverWarnings.map(getWarningKey).reduce((result, key) => {
    const warnings = listPlacementWarnings(result);
    const warning = warnings.find((remaining) => getWarningKey(remaining) === key);
    return (warning && listFixes(result, warning, warnings)[0]?.design) ?? result;
  }, design);
}
