import { rebuildModule } from '../furniture/buildModuleParts';
import { extendBox, getLength } from '../geometry/boxes';
import { addClearances } from './clearances';
import { findModule } from './designItems';
import { replaceItem } from './replaceItem';
import { isStretchable } from './resizeItem';
import { setCover } from './sideParts';
import { getItemSpace, getSideGapMm, getWallGapMm } from './space';
import { alignFace, getOuterWidthMm, getWallBox } from './walls';

function getClearSpace(design, module) {
  return addClearances(design, getItemSpace(design, module), module, { avoidsFronts: false });
}

/** Returns the bounds of module, widened to the nearest occupant or wall on each side. */
function getGapBox(space, module) {
  const box = getWallBox(module);
  return [-1, 1].reduce(
    (gapBox, direction) => extendBox(gapBox, 'x', direction, getSideGapMm(space, box, direction)),
    box,
  );
}

export function canFillGap(design, module) {
  const gapMm = getLength(getGapBox(getClearSpace(design, module), module), 'x');
  return isStretchable(module, 'x') && Number.isFinite(gapMm) && gapMm > getOuterWidthMm(module);
}

/**
 * Returns design with a module widened to fill its gap. A cover that would face a wall is removed.
 */
export function fillGap(design, moduleId) {
  const module = findModule(design, moduleId);
  if (!canFillGap(design, module)) return design;
  const space = getClearSpace(design, module);
  const gapBox = getGapBox(space, module);
  const uncoveredModule = [-1, 1]
    .filter((direction) => getWallGapMm(space, gapBox, direction) === 0)
    .reduce((result, direction) => setCover(result, direction, false), module);
  const growthMm = getLength(gapBox, 'x') - getOuterWidthMm(uncoveredModule);
  const wideModule = rebuildModule(uncoveredModule, { widthMm: module.widthMm + growthMm });
  return replaceItem(design, alignFace(wideModule, -1, gapBox.minX));
}
