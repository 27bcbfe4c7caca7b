// The props on a room's floor and walls. A placement is { wall, box, solids }, with box in the
// coordinates of wall.
import uniq from 'lodash/uniq';
import { getModuleTraits } from '../furniture/traits';
import { isInside, isOverlapping, mergeBoxes, rotateBox } from '../geometry/boxes';
import { getModuleBox, getObstacleBox } from '../placement/moduleBox';
import {
  convertToWallBox,
  getModuleWall,
  getWallBox,
  WALL_ROTATIONS,
  WALLS,
} from '../placement/walls';
import { listWorktops } from '../rooms/worktops';
import { getOpenModuleBox } from '../scene/framing';
import { listMainRuns } from './defaultCamera';
import { PROPS } from './propShapes';

const PLANT_GAP_MM = 80;
const RUG_GAP_MM = 300;
const PRINT_BASE_HEIGHT_MM = 1130;
const PRINT_GAP_MM = 450;
const CURTAIN = { widthMm: 420, overlapMm: 120, minZ: 30, maxZ: 100, gapMm: 15 };
// Thinner than the plate of a socket, which must show through.
const SPLASHBACK = { thicknessMm: 8, heightMm: 620, upstandHeightMm: 100, maxWallGapMm: 100 };

function placeProp(wall, { size: [width, height, depth], solids }, [minX, minY, minZ]) {
  const box = { minX, maxX: minX + width, minY, maxY: minY + height, minZ, maxZ: minZ + depth };
  return { wall, box, solids };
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
      .map(({ box }) => convertToWallBox(box, wall))
      .filter((box) => box.minZ - minZ <= SPLASHBACK.maxWallGapMm)
      .map((box) => ({
        wall,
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
        placeProp(getModuleWall(opening), { ...PROPS.curtain, size }, [
          xMm,
          gapMm,
          minZ + CURTAIN.minZ,
        ]),
      );
      return pair.every((placement) => isFree(model, placement)) ? pair : [];
    });
}

/** Returns lists of alternatives: a plant beside the run, a rug before it and a print near it. */
function listRunAlternatives({ roomBox }, modules) {
  const wall = getModuleWall(modules[0]);
  const runBox = modules.map(getModuleBox).reduce(mergeBoxes);
  const { minX, maxX, maxZ } = convertToWallBox(runBox, wall);
  const { floorPlant, rug, framedPrint } = PROPS;
  const plantZ = convertToWallBox(roomBox, wall).minZ + PLANT_GAP_MM / 2;
  const plants = [maxX + PLANT_GAP_MM, minX - PLANT_GAP_MM - floorPlant.size[0]].map((xMm) =>
    placeProp(wall, floorPlant, [xMm, 0, plantZ]),
  );
  const rugs = [placeProp(wall, rug, [(minX + maxX - rug.size[0]) / 2, 0, maxZ + RUG_GAP_MM])];
  const prints = [1, -1].map((step) => {
    const sideWall = WALLS.at((WALLS.indexOf(wall) + step) % WALLS.length);
    const sideBox = convertToWallBox(runBox, sideWall);
    const xMm =
      step > 0 ? sideBox.maxX + PRINT_GAP_MM : sideBox.minX - PRINT_GAP_MM - framedPrint.size[0];
    return placeProp(sideWall, framedPrint, [
      xMm,
      PRINT_BASE_HEIGHT_MM,
      convertToWallBox(roomBox, sideWall).minZ,
    ]);
  });
  return [plants, rugs, prints];
}

/** Returns the placements for a scene model. A room with a worktop gets only a splashback. */
export function listRoomProps(model, worktopSurface) {
  const { modules } = model.design;
  if (modules.some((module) => getModuleTraits(module).hasWorktop)) {
    return listSplashbacks(model, worktopSurface);
  }
  const placements = listCurtains(model);

  const isAvailable = (candidate) =>
    isFree(model, candidate) &&
    !placements.some((other) => isOverlapping(getPlacementBox(other), getPlacementBox(candidate)));
  for (const alternatives of listRunAlternatives(model, listMainRuns(modules)[0].modules)) {
    const placement = alternatives.find(isAvailable);
    if (placement) placements.push(placement);
  }
  return placements;
}
