// Where a module goes without being told, because it belongs with another item: its anchor. The
// usualPosition trait of its preset says which items those are, and on which side of one it goes.
import { rebuildModule } from '../furniture/buildModuleParts';
import { getModuleTraits } from '../furniture/traits';
import { getLength, isInside, isOverlapping } from '../geometry/boxes';
import { getRangeLength } from '../geometry/ranges';
import { isStructure } from '../rooms/obstacleTypes';
import { addClearances } from './clearances';
import { deleteItem, listItems, listPanels } from './designItems';
import { attemptEdit } from './finishEdit';
import { isColliding } from './hollows';
import { orientItem } from './slots';
import { getWallSpace } from './space';
import { getMatchedRange, placeAbove, placeBelow } from './stacking';
import { alignFace, centerOn, getItemWall, getWallBox } from './walls';

function listAnchors(design, wall, anchorKeys) {
  const items = listItems(design).filter((item) => getItemWall(item) === wall);
  return anchorKeys.flatMap((key) => items.filter((item) => (item.type ?? item.presetKey) === key));
}

function isFree({ roomBox, occupants }, item) {
  const box = getWallBox(item);
  return isInside(box, roomBox) && !occupants.some((occupant) => isOverlapping(box, occupant.box));
}

// Each of the functions below returns the placed module followed by the items that it moved, or null.

function placeOverAnchor(design, space, module, anchor) {
  const boxAbove = { ...getWallBox(anchor), minY: getWallBox(anchor).maxY, maxY: Infinity };
  const { occupants } = addClearances(design, space, module, { avoidsFronts: false });
  const isTaken = occupants.some(
    ({ item, box }) => !isStructure(item) && isOverlapping(box, boxAbove),
  );
  return isTaken ? null : [placeAbove(design, space, module, { neighbour: anchor })];
}

function placeUnderAnchor(design, space, module, anchor) {
  return [placeBelow(design, space, module, { neighbour: anchor })];
}

/** Takes the left side, or else the right. It hangs on a panel that spans all of its width. */
function placeBesideAnchor(design, space, newModule, anchor) {
  const module = orientItem(space, newModule);
  const clearSpace = addClearances(design, space, module);
  const { min, max } = getMatchedRange(space, anchor);
  const placedModule = [alignFace(module, 1, min), alignFace(module, -1, max)]
    .map((sideModule) => {
      const { minX, maxX } = getWallBox(sideModule);
      const panelBox = listPanels(design, space.wall)
        .map(getWallBox)
        .find((box) => box.minX <= minX && box.maxX >= maxX);
      return orientItem(space, sideModule, panelBox?.maxZ);
    })
    .find((sideModule) => isFree(clearSpace, sideModule));
  return placedModule ? [placedModule] : null;
}

/** Takes the width of anchor, which moves forward to make space. */
function placeBehindAnchor(design, space, newModule, anchor) {
  const range = getMatchedRange(space, anchor);
  const sizedModule = rebuildModule(newModule, { widthMm: getRangeLength(range) });
  const module = alignFace(orientItem(space, sizedModule), -1, range.min);
  const movedAnchor = orientItem(space, anchor, getWallBox(module).maxZ);
  const otherDesign = deleteItem(design, anchor.id);
  const otherSpace = getWallSpace(otherDesign, space.wall);
  const hasSpace =
    isFree(addClearances(otherDesign, otherSpace, module), module) &&
    isFree(otherSpace, movedAnchor) &&
    !isColliding(module, movedAnchor);
  return hasSpace ? [module, movedAnchor] : null;
}

function placeMidWall(design, space, newModule) {
  if (!Number.isFinite(getLength(space.roomBox, 'x'))) return null;
  const module = centerOn(orientItem(space, newModule), space.roomBox);
  return isFree(addClearances(design, space, module), module) ? [module] : null;
}

const PLACERS_BY_SIDE = {
  above: placeOverAnchor,
  below: placeUnderAnchor,
  beside: placeBesideAnchor,
  behind: placeBehindAnchor,
};

/** Places module at the first of its anchors on the wall of space that has space for it. */
export function placeAtUsualPosition(design, space, module) {
  const { side, anchorKeys = [] } = getModuleTraits(module).usualPosition ?? {};
  for (const anchor of listAnchors(design, space.wall, anchorKeys)) {
    const items = attemptEdit(() => PLACERS_BY_SIDE[side](design, space, module, anchor));
    if (items) return items;
  }
  // A headboard without a bed goes where the bed would, which leaves space for two nightstands.
  return side === 'behind' ? placeMidWall(design, space, module) : null;
}
