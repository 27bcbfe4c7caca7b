// What follows from any edit that adds, moves or rebuilds something.
import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import { catchUserError, UserError } from '../../utils/UserError';
import { getModuleTraits, setBlindCorner } from '../furniture/traits';
import { extendBox, getGap, isInside, isOverlapping } from '../geometry/boxes';
import { requireProjectLimits } from '../rooms/design';
import { describeBlocker, findItem, findModule, listItems, setItems } from './designItems';
import { hasHollows, isColliding, listSharingItems } from './hollows';
import { getItemBox, getModuleBox } from './moduleBox';
import { getWallGapMm, getWallSpace, isBetweenWalls } from './space';
import { getItemWall, getRoomBox, getSide, getWallCarcassBox } from './walls';

// A run that starts within this distance of a module's front still stands in the way of its doors.
const ADJOINING_DISTANCE_MM = 600;

/**
 * Returns { side, adjoiningDepthMm } for the end of module that is nearer to a side wall: how far
 * the carcasses of that wall's run reach across its front, or null if none stands there.
 */
export function measureCorner(design, module) {
  const space = getWallSpace(design, getItemWall(module), module);
  const box = getWallCarcassBox(module);
  const direction = minBy([-1, 1], (side) => getWallGapMm(space, box, side));
  const frontBox = extendBox(box, 'z', 1, ADJOINING_DISTANCE_MM);
  const adjoiningDeg = (module.rotationDeg - 90 * direction + 360) % 360;
  const depthsMm = space.occupants
    .filter(
      (other) => other.item.rotationDeg === adjoiningDeg && isOverlapping(frontBox, other.box),
    )
    .map((other) => -getGap(box, other.box, 'x', direction));
  const { frontThicknessMm } = module.constructionOptions;
  return {
    side: getSide(direction),
    adjoiningDepthMm: depthsMm.length > 0 ? Math.max(...depthsMm) - frontThicknessMm : null,
  };
}

/**
 * Returns a blind corner with the side and depth that the edit changed around it, so that values
 * which the joiner typed stay until then. If it cannot be built so, a warning names its door.
 */
function updateBlindCorner(design, nextDesign, module) {
  const previousModule = findModule(design, module.id);
  const previous = previousModule ? measureCorner(design, previousModule) : {};
  const measured = measureCorner(nextDesign, module);
  const { blindSide, adjoiningDepthMm } = getModuleTraits(module);
  const side = measured.side === previous.side ? blindSide : measured.side;
  const hasNewDepth = side === measured.side && !isEqual(measured, previous);
  const depthMm = (hasNewDepth ? measured.adjoiningDepthMm : null) ?? adjoiningDepthMm;
  if (side === blindSide && depthMm === adjoiningDepthMm) return module;
  const blindModule =
    attemptEdit(() => setBlindCorner(module, { side, adjoiningDepthMm: depthMm })) ??
    attemptEdit(() => setBlindCorner(module, { side, adjoiningDepthMm }));
  // A part with an edited size could come to reach into a neighbour.
  return blindModule && isInside(getModuleBox(blindModule), getModuleBox(module))
    ? blindModule
    : module;
}

/** Pushing and moving treat a hollow module as one box, so what stands in it is checked here. */
function requireNestedItemsFree(design, nextDesign) {
  const isNew = (isFaulty, items) =>
    isFaulty(...items) && !isFaulty(...items.map((item) => findItem(design, item.id) ?? item));
  const isOutside = (item) => !isBetweenWalls(getItemBox(item), getRoomBox(nextDesign.room));
  const nextItems = listItems(nextDesign);
  const nestedItems = design.modules
    .filter(hasHollows)
    .flatMap((host) => listSharingItems(design, host))
    .map(({ id }) => findItem(nextDesign, id));
  for (const item of nestedItems) {
    const isUnchanged = item === findItem(design, item.id);
    const other = nextItems.find((candidate) => isNew(isColliding, [item, candidate]));
    if (other) {
      throw new UserError('design.errors.overlap', describeBlocker(isUnchanged ? item : other));
    }
    if (isNew(isOutside, [item])) throw new UserError('design.errors.outsideRoom');
  }
}

/** Returns the result of edit(), or null if it is refused with a UserError. */
export function attemptEdit(edit) {
  return catchUserError(edit, () => null);
}

/** Returns nextDesign, an edit of design, with its blind corners fitted to their surroundings. */
export function updateBlindCorners(design, nextDesign) {
  const corners = nextDesign.modules.filter((module) => getModuleTraits(module).blindSide);
  return setItems(
    nextDesign,
    corners.map((module) => updateBlindCorner(design, nextDesign, module)),
  );
}

/** updateBlindCorners, which throws a UserError for a collision in a hollow or a project limit. */
export function finishEdit(design, nextDesign) {
  requireNestedItemsFree(design, nextDesign);
  const finishedDesign = updateBlindCorners(design, nextDesign);
  requireProjectLimits(design, finishedDesign);
  return finishedDesign;
}
