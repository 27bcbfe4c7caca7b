// A worktop is the stone over one straight run of modules. It is drawn and measured, never cut.
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { listAppliances } from '../furniture/appliances';
import { getModuleTraits } from '../furniture/traits';
import {
  extendBox,
  getFace,
  getGap,
  getLength,
  isInPath,
  isOverlapping,
  mergeBoxes,
  rotateBox,
  translateBox,
} from '../geometry/boxes';
import { indexByColumn } from '../geometry/boxSets';
import { listItems } from '../placement/designItems';
import { hasHollows, listNestedItems } from '../placement/hollows';
import { getItemBox } from '../placement/moduleBox';
import {
  convertToWallBox,
  getItemWall,
  getRoomBox,
  getWallBox,
  WALL_ROTATIONS,
} from '../placement/walls';
import { getObstacleTraits, isSolid } from './obstacleTypes';

export const WORKTOP_THICKNESS_MM = 20;
const OVERHANG_MM = 12;
// The stone spans a gap of up to this width, between two modules or before a wall.
const MAX_SPANNED_GAP_MM = 100;
const INDEX_COLUMN_MM = 1000;

/** listAppliances, with a sink or cooktop raised onto the worktop. */
export function listFittedAppliances(module) {
  const { fixtureType, hasWorktop } = getModuleTraits(module);
  return listAppliances(module).map(({ type, box }) => ({
    type,
    box: hasWorktop && type === fixtureType ? translateBox(box, { y: WORKTOP_THICKNESS_MM }) : box,
  }));
}

/** A drawer bank under a desk has no worktop. */
function listWorktopModules(design) {
  const nestedItems = design.modules
    .filter(hasHollows)
    .flatMap((host) => listNestedItems(design, host));
  return difference(design.modules, nestedItems).filter(
    (module) => getModuleTraits(module).hasWorktop,
  );
}

function getSlabBox(module) {
  const box = getWallBox(module);
  const minY = module.yMm + module.heightMm;
  return { ...box, minY, maxY: minY + WORKTOP_THICKNESS_MM, maxZ: box.maxZ + OVERHANG_MM };
}

/** Returns the gap between two slabs, less the width of the appliances that stand under it. */
function getOpenGapMm(leftBox, rightBox, applianceBoxes) {
  return applianceBoxes
    .filter(
      (box) => box.minX >= leftBox.maxX && box.maxX <= rightBox.minX && box.maxY <= leftBox.minY,
    )
    .reduce((gapMm, box) => gapMm - getLength(box, 'x'), rightBox.minX - leftBox.maxX);
}

/** Returns [{ wall, box, moduleIds }] for modules, with each box in the coordinates of wall. */
function listRuns({ obstacles }, wall, modules) {
  const applianceBoxes = obstacles
    .filter((item) => getObstacleTraits(item).isUnderWorktop && getItemWall(item) === wall)
    .map(getWallBox);
  const runs = [];
  for (const module of sortBy(modules, (item) => getWallBox(item).minX)) {
    const box = getSlabBox(module);
    const run = runs.find(
      (other) =>
        other.box.minY === box.minY &&
        isInPath(other.box, box, 'x') &&
        getOpenGapMm(other.box, box, applianceBoxes) <= MAX_SPANNED_GAP_MM,
    );
    if (run) {
      run.box = mergeBoxes(run.box, box);
      run.moduleIds.push(module.id);
    } else {
      runs.push({ wall, box, moduleIds: [module.id] });
    }
  }
  return runs;
}

/** Returns the box of run with each end brought to the wall or the stop that is near. */
function fitEnds({ wall, box }, roomBox, listNearStops) {
  const reachMm = MAX_SPANNED_GAP_MM + 1;
  const nearBox = rotateBox(
    { ...box, minX: box.minX - reachMm, maxX: box.maxX + reachMm },
    WALL_ROTATIONS[wall],
  );
  const nearBoxes = listNearStops(nearBox)
    .filter((stop) => isOverlapping(nearBox, stop.box))
    .map((stop) => convertToWallBox(stop.box, wall));
  return [-1, 1].reduce((fittedBox, direction) => {
    const wallX = getFace(convertToWallBox(roomBox, wall), 'x', direction);
    // The gap to the overhang of an adjoining worktop is negative.
    const gapMm = Math.min(
      ...[
        direction * (wallX - getFace(box, 'x', direction)),
        ...nearBoxes.map((stopBox) => getGap(box, stopBox, 'x', direction)),
      ].filter((distanceMm) => distanceMm >= -OVERHANG_MM),
    );
    return gapMm <= MAX_SPANNED_GAP_MM ? extendBox(fittedBox, 'x', direction, gapMm) : fittedBox;
  }, box);
}

/**
 * Returns [{ wall, box, lengthMm, moduleIds }], with each box in room coordinates. The two worktops
 * of a corner meet without overlapping, so their lengths sum to the stone that is needed.
 */
export function listWorktops(design) {
  const modules = listWorktopModules(design);
  const runs = Object.entries(groupBy(modules, getItemWall)).flatMap(([wall, wallModules]) =>
    listRuns(design, wall, wallModules),
  );
  const stopBoxes = [
    ...listItems(design).filter(isSolid).map(getItemBox),
    ...runs.map(({ wall, box }) => rotateBox(box, WALL_ROTATIONS[wall])),
  ];
  const listNearStops = indexByColumn(
    stopBoxes.map((box) => ({ box })),
    INDEX_COLUMN_MM,
  );
  return runs.map((run) => {
    const box = fitEnds(run, getRoomBox(design.room), listNearStops);
    return { ...run, box: rotateBox(box, WALL_ROTATIONS[run.wall]), lengthMm: getLength(box, 'x') };
  });
}
