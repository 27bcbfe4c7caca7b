// Warnings never move or change a module. Each is { module, messageKey, messageValues }; one that
// suggests a filler also has fillerSide.
import { getGap, isInside, isOverlappingOnAxis } from '../geometry/boxes';
import { FILLER_MM, hasOutwardFront } from './fillers';
import { getWallGapMm } from './neighbours';
import {
  getWallBox,
  getWallCarcassBox,
  getWallSpace,
  SIDE_DIRECTIONS,
  WALL_ROTATIONS,
  WALLS,
} from './walls';

// A door or drawer needs this much beside its carcass to clear a wall and its trim.
const MIN_SIDE_CLEARANCE_MM = 30;

function listRoomWarnings({ roomBox }, module) {
  const diagonalMm = Math.hypot(module.heightMm, module.depthMm);
  const messageValues = { diagonalMm: Math.round(diagonalMm), ceilingMm: roomBox.maxY };
  return [
    !isInside(getWallBox(module), roomBox) && { module, messageKey: 'design.warnings.outsideRoom' },
    diagonalMm >= roomBox.maxY && { module, messageKey: 'design.warnings.tooTall', messageValues },
  ].filter(Boolean);
}

// A module of the adjoining run blocks a front as a wall does, if it reaches past that front.
function isSideBlocked(space, module, direction) {
  const carcassBox = getWallCarcassBox(module);
  const frontZ = getWallBox(module).maxZ;
  const isTooNear = (gapMm) => gapMm >= 0 && gapMm < MIN_SIDE_CLEARANCE_MM;
  return (
    isTooNear(getWallGapMm(space, carcassBox, direction)) ||
    space.obstacles.some(
      ({ box }) =>
        box.minZ <= frontZ &&
        box.maxZ > frontZ &&
        isOverlappingOnAxis(carcassBox, box, 'y') &&
        isTooNear(getGap(carcassBox, box, 'x', direction)),
    )
  );
}

function listFillerWarnings(space, module) {
  const { variant, blindSide } = module.constructionOptions;
  return Object.keys(SIDE_DIRECTIONS)
    .filter((side) => variant !== 'blindCorner' || side !== blindSide)
    .filter(
      (side) => isSideBlocked(space, module, SIDE_DIRECTIONS[side]) && hasOutwardFront(module),
    )
    .map((side) => ({
      module,
      messageKey: `design.warnings.filler.${side}`,
      messageValues: { fillerMm: FILLER_MM },
      fillerSide: side,
    }));
}

function listWallWarnings(design, wall) {
  const isOnWall = (module) => module.rotationDeg === WALL_ROTATIONS[wall];
  const modules = design.modules.filter(isOnWall);
  if (modules.length === 0) return [];
  const maxFrontZ = Math.max(...modules.map((module) => getWallBox(module).maxZ));
  const { roomBox, obstacles } = getWallSpace(design, wall);
  const space = {
    roomBox,
    obstacles: obstacles.filter(({ module, box }) => !isOnWall(module) && box.minZ <= maxFrontZ),
  };
  return modules.flatMap((module) => [
    ...listRoomWarnings(space, module),
    ...listFillerWarnings(space, module),
  ]);
}

export function listPlacementWarnings(design) {
  return WALLS.flatMap((wall) => listWallWarnings(design, wall));
}
