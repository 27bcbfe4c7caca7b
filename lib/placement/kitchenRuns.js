// Divides free width into the modules of a kitchen. A span is a range of x with planUnits(range),
// which returns [{ module, widthMm }] from left to right for what its fillers and covers leave.
// All the doors of a span have one width, and a module takes one or two of them.
import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import isNull from 'lodash/isNull';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import { rebuildModule } from '../furniture/buildModuleParts';
import { LENGTH_RANGES } from '../furniture/schemas';
import { getModuleTraits, setBlindCorner } from '../furniture/traits';
import { getCenter, getLength, getRange, isOverlappingOnAxis, setRange } from '../geometry/boxes';
import { getRangeLength, subtractRanges } from '../geometry/ranges';
import { isObstacle } from '../rooms/obstacleTypes';
import {
  addClearances,
  findMergedFrontClearance,
  getAirGapClearance,
  listHobClearances,
} from './clearances';
import { MIN_FIXTURE_MM } from './fixes';
import { getModuleBox } from './moduleBox';
import { getWallSpace, listFreeRanges } from './space';
import { convertToWallBox, getItemWall, getWallBox } from './walls';

// Behind a pair of wider doors, a shelf would sag.
export const MAX_PAIRED_DOOR_MM = 455;
const MAX_SINGLE_DOOR_MM = 600;
const MIN_BASE_MM = 300;
export const MIN_WALL_CABINET_MM = 250;
const MIN_SPICE_RACK_MM = 150;
const MIN_SHORT_CABINET_MM = 300;
// A lower wall cabinet has a flap.
const MIN_HINGED_CABINET_MM = 450;
// An opening of 560, two sides, a filler and a cover.
const MICROWAVE_SPAN_MM = 670;
// Added to the distance of a position that is taken only if there is no other.
const POOR_POSITION_MM = 10000;

/** The obstacles that locate a fixture, in order of preference. */
export const SINK_POINT_TYPES = ['water', 'drain', 'window'];
export const COOKTOP_POINT_TYPES = ['hood', 'gas'];

/** Returns the space of the wall of run, with the clearances that module must stay out of. */
export function getClearSpace(design, { wall, avoidsFronts }, module) {
  return addClearances(design, getWallSpace(design, wall), module, { avoidsFronts });
}

/** Returns the width of the fixed panel of a blind corner. */
function getBlindWidthMm(module) {
  const doors = findMergedFrontClearance(module, getItemWall(module));
  return module.widthMm - getLength(doors.box, 'x') - module.constructionOptions.doorGapMm;
}

/** Returns [left, right]: a blind corner for each end of range that is in one of cornerSides, or null. */
function listCornerModules({ roomBox }, range, cornerSides, buildCorner) {
  const wallGapsMm = { left: range.min - roomBox.minX, right: roomBox.maxX - range.max };
  const corners = ['left', 'right'].map((side) => {
    if (!cornerSides.includes(side)) return null;
    // A column in the corner takes the place of part of the fixed panel.
    const module = buildCorner();
    const widthMm = module.widthMm - wallGapsMm[side];
    const adjoiningDepthMm = getModuleTraits(module).adjoiningDepthMm - wallGapsMm[side];
    if (adjoiningDepthMm < LENGTH_RANGES.adjoiningDepthMm.minMm) return null;
    return rebuildModule(setBlindCorner(module, { side, adjoiningDepthMm }), { widthMm });
  });
  return sumBy(compact(corners), 'widthMm') <= getRangeLength(range) ? corners : [null, null];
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
export function findObstacleX({ obstacles }, wall, types) {
  const [obstacle] = types.flatMap((type) =>
    obstacles.filter((other) => other.type === type && getItemWall(other) === wall),
  );
  return obstacle && getCenter(getWallBox(obstacle), 'x');
}

/** Returns { range, x } for a sink or cooktop: at pointX, or else at a share of the widest range. */
function locateFixture(ranges, pointX, widestShare) {
  const usableRanges = ranges.filter((range) => getRangeLength(range) >= MIN_FIXTURE_MM);
  if (pointX !== undefined) {
    const getDistanceMm = ({ min, max }) => Math.abs(clamp(pointX, min, max) - pointX);
    return { range: minBy(usableRanges, getDistanceMm), x: pointX };
  }
  const range = maxBy(usableRanges, getRangeLength);
  return { range, x: range && range.min + widestShare * getRangeLength(range) };
}

/** Returns { sink, cooktop }. One without a point of its own goes to the half that the other leaves. */
function locateFixtures(design, wall, ranges, { hasSink, hasCooktop }) {
  const waterX = findObstacleX(design, wall, SINK_POINT_TYPES);
  const gasX = findObstacleX(design, wall, COOKTOP_POINT_TYPES);
  const middleX = locateFixture(ranges, undefined, 0.5).x;
  const isSinkOnRight = waterX === undefined ? gasX < middleX : waterX > middleX;
  const offsetShare = hasSink && hasCooktop ? 0.22 : 0;
  const sinkShare = isSinkOnRight ? 0.5 + offsetShare : 0.5 - offsetShare;
  return {
    sink: hasSink ? locateFixture(ranges, waterX, sinkShare) : {},
    cooktop: hasCooktop ? locateFixture(ranges, gasX, 1 - sinkShare) : {},
  };
}

/** Returns whether a cooktop in the two cells from index would touch the sink or be under a window. */
function isPoorCooktopPosition({ obstacles }, wall, { doorMm, startX, cells }, index) {
  const minX = startX + index * doorMm;
  const isOverCooktop = (window) =>
    isOverlappingOnAxis(getWallBox(window), { minX, maxX: minX + 2 * doorMm }, 'x');
  return (
    [cells[index - 1], cells[index + 2]].some((unit) => unit?.module.presetKey === 'sinkBase') ||
    obstacles.some(
      (item) => item.type === 'window' && getItemWall(item) === wall && isOverCooktop(item),
    )
  );
}

/** Returns whether taking the cell at index would leave a single door on both sides of it. */
function isSplittingPairs({ cells }, index) {
  return [
    takeRightWhile(cells.slice(0, index), isNull),
    takeWhile(cells.slice(index + 1), isNull),
  ].every((freeCells) => freeCells.length % 2 === 1);
}

/** Returns the spans under the worktop. run is described in rows.js. */
export function listBaseSpans(design, run) {
  const { wall, options, buildModule } = run;
  const base = buildModule('base');
  const space = getClearSpace(design, run, base);
  const ranges = listFreeRanges(space, getWallBox(base), 'x').filter(
    (range) => getRangeLength(range) >= MIN_SPICE_RACK_MM,
  );
  const { sink, cooktop } = locateFixtures(design, wall, ranges, options);
  const drawerRange = sink.range ?? maxBy(ranges, getRangeLength);

  const hasCooktopPoint = findObstacleX(design, wall, COOKTOP_POINT_TYPES) !== undefined;

  function planBases(range, corners, innerRange) {
    const widthMm = getRangeLength(innerRange);
    if (widthMm < MIN_BASE_MM) return [{ module: buildModule('spiceRack'), widthMm }];
    const division = divideIntoDoors(innerRange, corners);
    function assignNear(presetKey, doorCount, x, isPoor = () => false) {
      const getCost = (centerX, index) =>
        Math.abs(centerX - x) + (isPoor(index) ? POOR_POSITION_MM : 0);
      assignCells(division, buildModule(presetKey), doorCount, getCost);
    }
    const fixtureDoorCount = Math.min(2, division.cells.length);
    if (range === sink.range) assignNear('sinkBase', fixtureDoorCount, sink.x);
    if (range === cooktop.range) {
      const isPoor = (index) =>
        !hasCooktopPoint && isPoorCooktopPosition(design, wall, division, index);
      assignNear('cooktopBase', fixtureDoorCount, cooktop.x, isPoor);
    }
    if (range === drawerRange) {
      const isPoor = (index) => isSplittingPairs(division, index);
      assignNear('drawerBank', 1, (range.min + range.max) / 2, isPoor);
    }
    return fillFreeCells(division, base);
  }

  return ranges.map((range) => {
    const corners = listCornerModules(space, range, options.cornerSides, () =>
      buildModule('cornerBase'),
    );
    const planUnits = (inner) => planBases(range, corners, inner);
    return { ...range, hasBlindCorner: corners.some(Boolean), planUnits };
  });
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

function getUpperSpace(design, run, module) {
  const space = getClearSpace(design, run, module);
  return { ...space, occupants: [...space.occupants, ...listHobOccupants(design, run.wall)] };
}

/** Returns the span of a microwave niche, as near to an end of the wall as it fits, or none. */
export function listMicrowaveSpans(design, run) {
  const { options, buildModule } = run;
  const niche = buildModule('microwaveNiche');
  const module = { ...niche, yMm: getWallBox(buildModule('wall')).maxY - niche.heightMm };
  const space = getUpperSpace(design, run, module);
  const { minX, maxX } = space.roomBox;
  const cornerMm = buildModule('cornerWall').widthMm;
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
function listWallCabinetSpans(design, run) {
  const { options, buildModule } = run;
  const cabinet = buildModule('wall');
  const box = getWallBox(cabinet);
  const space = getUpperSpace(design, run, cabinet);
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
      hasBlindCorner: corners.some(Boolean),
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

export const BASE_ROW = { presetKey: 'base', listSpans: listBaseSpans };
export const WALL_CABINET_ROW = { presetKey: 'wall', listSpans: listWallCabinetSpans };
