// The props on a room's floor and walls. A placement is { wall, box, solids, ownerId }, with box in
// the coordinates of wall.
import uniq from 'lodash/uniq';
import { getModuleTraits } from '../furniture/traits';
import { isInside, isOverlapping, mergeBoxes, rotateBox } from '../geometry/boxes';
import { getModuleBox, getObstacleBox } from '../placement/moduleBox';
import {
  convertToWallBox,
  getAdjoiningWall,
  getItemWall,
  getWallBox,
  WALL_ROTATIONS,
} from '../placement/walls';
import { listWorktops } from '../rooms/worktops';
import { getOpenModuleBox, listMainRuns } from '../scene/framing';
import { PROPS } from './propShapes';
import { isBathroom } from './styles';

const PLANT_GAP_MM = 80;
const RUG_GAP_MM = 300;
const PRINT_POSITION = { yMm: 1130, gapMm: 450 };
const TOWEL_POSITION = { yMm: 850, gapMm: 0 };
const CURTAIN = { widthMm: 420, overlapMm: 120, minZ: 30, maxZ: 100, gapMm: 15 };
// Thinner than the plate of a socket, which must show through.
const SPLASHBACK = { thicknessMm: 8, heightMm: 620, upstandHeightMm: 100, maxWallGapMm: 100 };

function placeProp(wall, { size: [width, height, depth], solids }, [minX, minY, minZ]) {
  const box = { minX, maxX: minX + width, minY, maxY: minY + height, minZ, maxZ: minZ + depth };
  return { wall, box, solids, ownerId: wall };
}

/** Returns the box of a placement in room coordinates. */
export function getPlacementBox({ wall, box }) {
  return rotateBox(box, WALL_ROTATIONS[wall]);
}

/** Returns whether placement is in the room and clear of every item, with its fronts open. */
function isFree({ design, roomBox }, placement) {
  const propBox = getPlacementBox(placement);
  const itemBoxes = [
    ...design.modules.map(getOpenModuleBox),
    ...design.obstacles.map(getApproachBox),
  ];
  return (
    isInside(propBox, roomBox) && !itemBoxes.some((itemBox) => isOverlapping(propBox, itemBox))
  );
}

/** Returns the box of obstacle, with the way in through a door. */
function getApproachBox(obstacle) {
  return getObstacleBox(
    obstacle.type === 'door' ? { ...obstacle, depthMm: obstacle.widthMm } : obstacle,
  );
}

/** Stone covers the wall behind a kitchen worktop, also where another run's corner meets it. */
function listSplashbacks({ design, roomBox }, surface) {
  const worktops = listWorktops(design);
  const isKitchen = design.modules.some((module) => getModuleTraits(module).runGroup === 'lower');
  // A whole wall of granite would darken the room.
  const isFullHeight = isKitchen && surface.material === 'marble';
  const heightMm = isFullHeight ? SPLASHBACK.heightMm : SPLASHBACK.upstandHeightMm;
  return uniq(worktops.map(({ wall }) => wall)).flatMap((wall) => {
    const { minZ } = convertToWallBox(roomBox, wall);
    return worktops
      .map(({ box, moduleIds }) => ({ box: convertToWallBox(box, wall), ownerId: moduleIds[0] }))
      .filter(({ box }) => box.minZ - minZ <= SPLASHBACK.maxWallGapMm)
      .map(({ box, ownerId }) => ({
        wall,
        ownerId,
        box: {
          ...box,
          minY: box.maxY,
          maxY: box.maxY + heightMm,
          minZ,
          maxZ: minZ + SPLASHBACK.thicknessMm,
        },
        solids: [{ surface }],
      }));
  });
}

function listCurtains(model) {
  const { widthMm, overlapMm, gapMm } = CURTAIN;
  const size = [widthMm, model.roomBox.maxY - 2 * gapMm, CURTAIN.maxZ - CURTAIN.minZ];
  return model.design.obstacles
    .filter(({ type }) => type === 'window')
    .flatMap((opening) => {
      const { minX, maxX, minZ } = getWallBox(opening);
      const pair = [minX + overlapMm - widthMm, maxX - overlapMm].map((xMm) =>
        placeProp(getItemWall(opening), { ...PROPS.curtain, size }, [
          xMm,
          gapMm,
          minZ + CURTAIN.minZ,
        ]),
      );
      return pair.every((placement) => isFree(model, placement)) ? pair : [];
    });
}

/** Returns the placement of prop on each wall beside a run, gapMm in front of the run. */
function listSideWallPlacements(roomBox, run, prop, { yMm, gapMm }) {
  return [1, -1].map((step) => {
    const wall = getAdjoiningWall(run.wall, step);
    const { minX, maxX } = convertToWallBox(run.box, wall);
    const xMm = step > 0 ? maxX + gapMm : minX - gapMm - prop.size[0];
    return placeProp(wall, prop, [xMm, yMm, convertToWallBox(roomBox, wall).minZ]);
  });
}

/** Returns, for each prop that the room's main run gets, its placements in order of preference. */
function listAlternatives({ design, roomBox }) {
  const [{ modules }] = listMainRuns(design.modules);
  const run = {
    wall: getItemWall(modules[0]),
    box: modules.map(getModuleBox).reduce(mergeBoxes),
  };
  const { floorPlant, rug, framedPrint, towel } = PROPS;
  if (isBathroom(design))
    return [listSideWallPlacements(roomBox, run, towel, TOWEL_POSITION).reverse()];
  if (hasWorktop(design)) return [];

  const { minX, maxX, maxZ } = convertToWallBox(run.box, run.wall);
  const plantZ = convertToWallBox(roomBox, run.wall).minZ + PLANT_GAP_MM / 2;
  return [
    [maxX + PLANT_GAP_MM, minX - PLANT_GAP_MM - floorPlant.size[0]].map((xMm) =>
      placeProp(run.wall, floorPlant, [xMm, 0, plantZ]),
    ),
    [placeProp(run.wall, rug, [(minX + maxX - rug.size[0]) / 2, 0, maxZ + RUG_GAP_MM])],
    listSideWallPlacements(roomBox, run, framedPrint, PRINT_POSITION),
  ];
}

function hasWorktop({ modules }) {
  return modules.some((module) => getModuleTraits(module).hasWorktop);
}

/** Returns the placements for a scene model. A prop for which no placement is free is left out. */
export function listRoomProps(model, worktopSurface) {
  const placements = hasWorktop(model.design)
    ? listSplashbacks(model, worktopSurface)
    : listCurtains(model);
  const isAvailable = (candidate) =>
    isFree(model, candidate) &&
    !placements.some((other) => isOverlapping(getPlacementBox(other), getPlacementBox(candidate)));
  for (const alternatives of listAlternatives(model)) {
    const placement = alternatives.find(isAvailable);
    if (placement) placements.push(placement);
  }
  return placements;
}
