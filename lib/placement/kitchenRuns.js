// Divides free width into the modules of a kitchen. A span is a range of x with planUnits(range),
// which returns [{ module, widthMm }] from left to right for what its fillers and covers leave.
// All the doors of a span have one width, and a module takes one or two of them.
import clamp from 'lodash/clamp';
import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import { rebuildModule } from '../furniture/buildModuleParts';
import { getModuleTraits, setBlindCorner } from '../furniture/traits';
import { getCenter, getLength, getRange, setRange } from '../geometry/boxes';
import { getRangeLength, subtractRanges } from '../geometry/ranges';
import { isObstacle } from '../rooms/obstacleTypes';
import { findMergedFrontClearance, getAirGapClearance, listHobClearances } from './clearances';
import { getModuleBox } from './moduleBox';
import { listFreeRanges } from './space';
import { convertToWallBox, getItemWall, getWallBox } from './walls';

// Behind a pair of wider doors, a shelf would sag.
export const MAX_PAIRED_DOOR_MM = 455;
const MAX_SINGLE_DOOR_MM = 600;
const MIN_BASE_MM = 300;
const MIN_WALL_CABINET_MM = 250;
const MIN_SPICE_RACK_MM = 150;
const MIN_FIXTURE_SPAN_MM = 600;
const MIN_SHORT_CABINET_MM = 300;
// A lower wall cabinet has a flap.
const MIN_HINGED_CABINET_MM = 450;
// An opening of 560, two sides, a filler and a cover.
const MICROWAVE_SPAN_MM = 670;

/** Returns the width of the fixed panel of a blind corner. */
function getBlindWidthMm(module) {
  const doors = findMergedFrontClearance(module, getItemWall(module));
  return module.widthMm - getLength(doors.box, 'x') - module.constructionOptions.doorGapMm;
}

/** Returns [left, right]: a blind corner for each end of range that is in one of cornerSides, or null. */
function listCornerModules({ roomBox }, range, cornerSides, buildCorner) {
  const isAtWall = { left: range.min === roomBox.minX, right: range.max === roomBox.maxX };
  return ['left', 'right'].map((side) => {
    if (!cornerSides.includes(side) || !isAtWall[side]) return null;
    const module = buildCorner();
    const { adjoiningDepthMm } = getModuleTraits(module);
    const isWideEnough = getRangeLength(range) >= module.widthMm * cornerSides.length;
    return isWideEnough ? setBlindCorner(module, { side, adjoiningDepthMm }) : null;
  });
}

/** Returns { doorMm, startX, cells }. A cell is one door: null, or the unit that it belongs to. */
function divideIntoDoors(range, [leftCorner, rightCorner]) {
  const [leftMm, rightMm] = [leftCorner, rightCorner].map((module) =>
    module ? getBlindWidthMm(module) : 0,
  );
  const lengthMm = getRangeLength(range) - leftMm - rightMm;
  const doorCount = lengthMm <= MAX_SINGLE_DOOR_MM ? 1 : Math.ceil(lengthMm / MAX_PAIRED_DOOR_MM);
  const doorMm = Math.floor(lengthMm / doorCount);
  const cells = Array(doorCount).fill(null);
  if (leftCorner) cells[0] = { module: leftCorner, widthMm: leftMm + doorMm };
  if (rightCorner) cells[doorCount - 1] = { module: rightCorner, widthMm: rightMm + doorMm };
  return { doorMm, startX: range.min + leftMm, cells };
}

/** Gives module the doorCount free cells with the least getCost(centerX, index), if there are any. */
function assignCells({ doorMm, startX, cells }, module, doorCount, getCost) {
  const isFree = (index) => times(doorCount).every((offset) => cells[index + offset] === null);
  const getCenterX = (index) => startX + (index + doorCount / 2) * doorMm;
  const index = minBy(times(cells.length).filter(isFree), (free) =>
    getCost(getCenterX(free), free),
  );
  if (index !== undefined)
    cells.fill({ module, widthMm: doorCount * doorMm }, index, index + doorCount);
}

/** Returns the units of division, with module in every free cell: in pairs from the ends inwards. */
function fillFreeCells(division, module) {
  const { cells } = division;
  const getEndDistance = (_, index) => Math.min(index, cells.length - 2 - index);
  for (const doorCount of [2, 1]) {
    times(cells.length, () => assignCells(division, module, doorCount, getEndDistance));
  }
  return uniq(cells);
}

/** Returns the x of the middle of the first obstacle on wall that is one of types, or undefined. */
function findObstacleX({ obstacles }, wall, types) {
  const [obstacle] = types.flatMap((type) =>
    obstacles.filter((other) => other.type === type && getItemWall(other) === wall),
  );
  return obstacle && getCenter(getWallBox(obstacle), 'x');
}

/** Returns { range, x } for a sink or cooktop: at pointX, or else at a share of the widest range. */
function locateFixture(ranges, pointX, widestShare) {
  const usableRanges = ranges.filter((range) => getRangeLength(range) >= MIN_FIXTURE_SPAN_MM);
  if (pointX !== undefined) {
    const getDistanceMm = ({ min, max }) => Math.abs(clamp(pointX, min, max) - pointX);
    return { range: minBy(usableRanges, getDistanceMm), x: pointX };
  }
  const range = maxBy(usableRanges, getRangeLength);
  return { range, x: range && range.min + widestShare * getRangeLength(range) };
}

/** Returns { sink, cooktop }. One without a point of its own goes to the half that the other leaves. */
function locateFixtures(design, wall, ranges, { hasSink, hasCooktop }) {
  const waterX = findObstacleX(design, wall, ['water', 'drain', 'window']);
  const gasX = findObstacleX(design, wall, ['hood', 'gas']);
  const middleX = locateFixture(ranges, undefined, 0.5).x;
  const isSinkOnRight = waterX === undefined ? gasX < middleX : waterX > middleX;
  const offsetShare = hasSink && hasCooktop ? 0.22 : 0;
  const sinkShare = isSinkOnRight ? 0.5 + offsetShare : 0.5 - offsetShare;
  return {
    sink: hasSink ? locateFixture(ranges, waterX, sinkShare) : {},
    cooktop: hasCooktop ? locateFixture(ranges, gasX, 1 - sinkShare) : {},
  };
}

/** Returns the spans under the worktop. context is described in fillWall.js. */
export function listBaseSpans(design, context) {
  const { wall, options, buildModule, getClearSpace } = context;
  const base = buildModule('base');
  const space = getClearSpace(design, base);
  const ranges = listFreeRanges(space, getWallBox(base), 'x').filter(
    (range) => getRangeLength(range) >= MIN_SPICE_RACK_MM,
  );
  const { sink, cooktop } = locateFixtures(design, wall, ranges, options);
  const drawerRange = sink.range ?? maxBy(ranges, getRangeLength);

  function planBases(range, innerRange) {
    const widthMm = getRangeLength(innerRange);
    if (widthMm < MIN_BASE_MM) return [{ module: buildModule('spiceRack'), widthMm }];
    const corners = listCornerModules(space, range, options.cornerSides, () =>
      buildModule('cornerBase'),
    );
    const division = divideIntoDoors(innerRange, corners);
    const assignNear = (presetKey, doorCount, x) =>
      assignCells(division, buildModule(presetKey), doorCount, (centerX) => Math.abs(centerX - x));
    const fixtureDoorCount = Math.min(2, division.cells.length);
    if (range === sink.range) assignNear('sinkBase', fixtureDoorCount, sink.x);
    if (range === cooktop.range) assignNear('cooktopBase', fixtureDoorCount, cooktop.x);
    if (range === drawerRange) assignNear('drawerBank', 1, (range.min + range.max) / 2);
    return fillFreeCells(division, base);
  }

  return ranges.map((range) => ({ ...range, planUnits: (inner) => planBases(range, inner) }));
}

/** Returns the clearances over the hobs, as wide as their base or their gap in the run. */
function listHobOccupants(design, wall) {
  return listHobClearances(design, wall).map(({ item, box }) => {
    const itemBox = isObstacle(item)
      ? getAirGapClearance(item, wall).box
      : convertToWallBox(getModuleBox(item), wall);
    return { item, box: setRange(box, 'x', getRange(itemBox, 'x')) };
  });
}

function getUpperSpace(design, { wall, getClearSpace }, module) {
  const space = getClearSpace(design, module);
  return { ...space, occupants: [...space.occupants, ...listHobOccupants(design, wall)] };
}

/** Returns the span of a microwave niche, as near to an end of the wall as it fits, or none. */
export function listMicrowaveSpans(design, context) {
  const { options, buildModule } = context;
  const niche = buildModule('microwaveNiche');
  const module = { ...niche, yMm: getWallBox(buildModule('wall')).maxY - niche.heightMm };
  const space = getUpperSpace(design, context, module);
  const { minX, maxX } = space.roomBox;
  const cornerMm = buildModule('cornerWall').widthMm * options.cornerSides.length;
  const cornerRanges = options.cornerSides.map((side) =>
    side === 'left' ? { min: minX, max: minX + cornerMm } : { min: maxX - cornerMm, max: maxX },
  );

  // The niche also takes a remainder that is too narrow for a wall cabinet.
  const listEndRanges = ({ min, max }) =>
    max - min < MICROWAVE_SPAN_MM + MIN_WALL_CABINET_MM
      ? [{ min, max }]
      : [
          { min, max: min + MICROWAVE_SPAN_MM },
          { min: max - MICROWAVE_SPAN_MM, max },
        ];
  const ranges = listFreeRanges(space, getWallBox(module), 'x')
    .flatMap((range) => subtractRanges(range, cornerRanges))
    .filter((range) => getRangeLength(range) >= MICROWAVE_SPAN_MM)
    .flatMap(listEndRanges);
  const range = minBy(ranges, ({ min, max }) => Math.min(min - minX, maxX - max));
  const planUnits = (inner) => [{ module, widthMm: getRangeLength(inner) }];
  return range ? [{ ...range, planUnits }] : [];
}

/** Returns the spans of wall cabinets: shorter ones over a window, a hob, a hood or a fridge. */
export function listWallCabinetSpans(design, context) {
  const { options, buildModule } = context;
  const cabinet = buildModule('wall');
  const box = getWallBox(cabinet);
  const space = getUpperSpace(design, context, cabinet);
  const isUsable = (range) => getRangeLength(range) >= MIN_WALL_CABINET_MM;
  const fullRanges = listFreeRanges(space, box, 'x').filter(isUsable);
  const shortRanges = listFreeRanges(space, { ...box, minY: box.maxY - MIN_SHORT_CABINET_MM }, 'x')
    .flatMap((range) => subtractRanges(range, fullRanges))
    .filter(isUsable);

  function buildShortCabinet(range) {
    const heights = listFreeRanges(space, setRange(box, 'x', range), 'y');
    const yMm = Math.max(box.minY, findLast(heights, ({ min }) => min < box.maxY).min);
    const heightMm = box.maxY - yMm;
    const module = heightMm < MIN_HINGED_CABINET_MM ? buildModule('flapWall') : cabinet;
    return rebuildModule(module, { yMm, heightMm, depthMm: cabinet.depthMm });
  }

  function createSpan(range, module, cornerSides) {
    const corners = listCornerModules(space, range, cornerSides, () => buildModule('cornerWall'));
    return {
      ...range,
      planUnits: (inner) => fillFreeCells(divideIntoDoors(inner, corners), module),
    };
  }

  return sortBy(
    [
      ...fullRanges.map((range) => createSpan(range, cabinet, options.cornerSides)),
      ...shortRanges.map((range) => createSpan(range, buildShortCabinet(range), [])),
    ],
    'min',
  );
}
