// Decides what the kitchen runs of several walls share: which takes each corner, the sink and the
// cooktop. A run is described in rows.js.
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import some from 'lodash/some';
import { rebuildModule } from '../furniture/buildModuleParts';
import { getModuleTraits, setBlindCorner } from '../furniture/traits';
import { getFace, getLength } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { findMergedFrontClearance } from './clearances';
import { listModulesOnWall } from './designItems';
import { attemptEdit } from './finishEdit';
import { MIN_FIXTURE_MM } from './fixes';
import {
  COOKTOP_POINT_TYPES,
  findObstacleX,
  listBaseSpans,
  MAX_PAIRED_DOOR_MM,
  MIN_WALL_CABINET_MM,
  SINK_POINT_TYPES,
} from './kitchenRuns';
import {
  convertToWallBox,
  getAdjoiningWall,
  getRoomBox,
  getWallBox,
  SIDE_DIRECTIONS,
} from './walls';

const RUN_PRESET_KEYS = [
  ...['base', 'drawerBank', 'sinkBase', 'cooktopBase', 'cornerBase', 'spiceRack'],
  ...['wall', 'flapWall', 'cornerWall', 'microwaveNiche', 'overheadBox'],
];
const SIDES = Object.keys(SIDE_DIRECTIONS);
const PLACEMENT_FIELDS = [
  'id',
  'xMm',
  'yMm',
  'zMm',
  'widthMm',
  'heightMm',
  'depthMm',
  'leftCover',
  'rightCover',
];
// What a corner and a sink with its draining space take from the worktop.
const CORNER_WORKTOP_MM = 620;
const SINK_WORKTOP_MM = 1700;

export function setOptions(run, changes) {
  return { ...run, options: { ...run.options, ...changes } };
}

/** Returns the modules of wall whose presets fillWall uses in a kitchen. */
export function listRunModules(design, wall) {
  return listModulesOnWall(design, wall).filter(({ presetKey }) =>
    RUN_PRESET_KEYS.includes(presetKey),
  );
}

/** Returns the modules of the adjoining walls whose fronts open where a run on wall would stand. */
export function listCornerBlockers(design, wall) {
  const { minZ } = convertToWallBox(getRoomBox(design.room), wall);
  return SIDES.flatMap((side) =>
    listModulesOnWall(design, getAdjoiningWall(wall, SIDE_DIRECTIONS[side])),
  ).filter((module) => findMergedFrontClearance(module, wall)?.box.minZ < minZ + module.depthMm);
}

/** Returns the options of fillWall that give wall what it has now. */
export function readRunOptions(design, wall) {
  const modules = listRunModules(design, wall);
  const traits = modules.map(getModuleTraits);
  return {
    hasSink: some(traits, { fixtureType: 'sink' }),
    hasCooktop: some(traits, { fixtureType: 'cooktop' }),
    hasWallCabinets: some(traits, { runGroup: 'upper' }),
    hasMicrowave: some(modules, { presetKey: 'microwaveNiche' }),
    hasOverheadBoxes: some(modules, { presetKey: 'overheadBox' }),
    cornerSides: SIDES.filter((blindSide) => some(traits, { blindSide })),
  };
}

/** Returns whether building module again from its preset, at its size, gives the same module. */
function isPlainPreset(module, { buildModule }) {
  const { blindSide: side, adjoiningDepthMm } = module.constructionOptions;
  const rebuiltModule = attemptEdit(() => {
    const sizedModule = rebuildModule(buildModule(module.presetKey), {
      ...pick(module, 'widthMm', 'heightMm', 'depthMm', 'yMm', 'leftCover', 'rightCover'),
      constructionOptions: pick(
        module.constructionOptions,
        'leftFillerMm',
        'rightFillerMm',
        'adjoiningDepthMm',
      ),
    });
    return side ? setBlindCorner(sizedModule, { side, adjoiningDepthMm }) : sizedModule;
  });
  return module.name === null && isEqual(rebuiltModule?.parts, module.parts);
}

/** Returns whether the wall of run has a kitchen that is still as in one of proposals. */
export function isAsProposed(design, run, proposals) {
  const modules = listRunModules(design, run.wall);
  const listPlacements = (candidates) =>
    listRunModules({ modules: candidates }, run.wall).map((module) =>
      pick(module, PLACEMENT_FIELDS),
    );
  return (
    modules.some((module) => getModuleTraits(module).hasWorktop) &&
    proposals.some((proposal) => isEqual(listPlacements(proposal), listPlacements(modules))) &&
    modules.every((module) => isPlainPreset(module, run))
  );
}

function findAdjoiningRun(run, runs, side) {
  return runs.find(({ wall }) => wall === getAdjoiningWall(run.wall, SIDE_DIRECTIONS[side]));
}

/** Returns the sides of run that meet another of runs, or are kept for a later one. */
export function listCornerSides(run, runs) {
  return SIDES.filter(
    (side) => findAdjoiningRun(run, runs, side) || run.options.cornerSides.includes(side),
  );
}

/**
 * Returns earlierRuns and newRun. The sink and the cooktop of the former move to the wall of their
 * points. Without one, the cooktop takes the longest worktop, and the sink too if its own is short.
 */
export function assignFixtures(design, earlierRuns, newRun) {
  const runs = [...earlierRuns, newRun];
  const getWorktopMm = (run) =>
    Math.max(0, ...listBaseSpans(design, run).map(getRangeLength)) -
    listCornerSides(run, runs).length * CORNER_WORKTOP_MM;

  function listFixtureRuns(option, pointTypes, chooseRun) {
    const sourceRuns = runs.filter(({ options }) => options[option]);
    if (sourceRuns.length !== 1 || newRun.options[option]) return sourceRuns;
    const [pointRun] = pointTypes.flatMap((type) =>
      [...sourceRuns, ...runs].filter(
        ({ wall }) => findObstacleX(design, wall, [type]) !== undefined,
      ),
    );
    return [pointRun ?? chooseRun(sourceRuns[0])];
  }

  const sinkRuns = listFixtureRuns('hasSink', SINK_POINT_TYPES, (sourceRun) =>
    getWorktopMm(sourceRun) >= MIN_FIXTURE_MM ? sourceRun : maxBy(runs, getWorktopMm),
  );
  // A run without the sink has the blind corners, whose doors take no cooktop.
  const getTakenMm = (run) =>
    sinkRuns.includes(run)
      ? SINK_WORKTOP_MM
      : listCornerSides(run, runs).length * MAX_PAIRED_DOOR_MM;
  const cooktopRuns = listFixtureRuns('hasCooktop', COOKTOP_POINT_TYPES, () =>
    maxBy(runs, (run) => getWorktopMm(run) - getTakenMm(run)),
  );
  return runs.map((run) =>
    setOptions(run, { hasSink: sinkRuns.includes(run), hasCooktop: cooktopRuns.includes(run) }),
  );
}

/**
 * Returns what row could do at one side of run: canBeBlind in the corner, or canAdjoin another run that
 * is. lengthMm is that of the span there.
 */
function describeEnd(design, { presetKey, listSpans }, run, side) {
  const direction = SIDE_DIRECTIONS[side];
  const wallX = getFace(convertToWallBox(getRoomBox(design.room), run.wall), 'x', direction);
  const cornerX = wallX - direction * getLength(getWallBox(run.buildModule(presetKey)), 'z');
  const span = listSpans(design, setOptions(run, { cornerSides: [side] })).find(({ min, max }) =>
    [cornerX, cornerX - direction * MIN_WALL_CABINET_MM].every((x) => min <= x && x <= max),
  );
  return {
    run,
    side,
    canAdjoin: Boolean(span),
    canBeBlind: Boolean(span?.hasBlindCorner),
    lengthMm: span ? getRangeLength(span) : 0,
  };
}

/** Returns the two ends that meet at the right of run: first the one that goes into the corner. */
function listCornerEnds(design, row, run, rightRun) {
  const ends = [describeEnd(design, row, run, 'right'), describeEnd(design, row, rightRun, 'left')];
  // The run of the sink keeps all its doors, so that the sink can reach its point.
  const isPreferred = (end) => end.canBeBlind && !end.run.options.hasSink;
  return orderBy(ends, ['canBeBlind', isPreferred, 'lengthMm'], ['desc', 'desc', 'desc']);
}

/** Returns runs with the cornerSides of row, ordered so that each follows those that it adjoins. */
export function assignCorners(design, row, runs) {
  const corners = runs.flatMap((run) => {
    const rightRun = findAdjoiningRun(run, runs, 'right');
    return rightRun ? [listCornerEnds(design, row, run, rightRun)] : [];
  });

  function isBlind(run, side) {
    if (!findAdjoiningRun(run, runs, side)) return run.options.cornerSides.includes(side);
    return corners.some(
      ([inner, outer]) => inner.run === run && inner.side === side && outer.canAdjoin,
    );
  }

  const orderedRuns = [];
  while (orderedRuns.length < runs.length) {
    const countAwaitedRuns = (run) =>
      corners.filter(([inner, outer]) => outer.run === run && !orderedRuns.includes(inner.run))
        .length;
    orderedRuns.push(minBy(difference(runs, orderedRuns), countAwaitedRuns));
  }
  return orderedRuns.map((run) =>
    setOptions(run, { cornerSides: SIDES.filter((side) => isBlind(run, side)) }),
  );
}
