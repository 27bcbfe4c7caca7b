import { rebuildModule } from '../furniture/buildModuleParts';
import { extendBox, getLength } from '../geometry/boxes';
import { removeCover } from './covers';
import { findModule } from './designModules';
import { getSideGapMm, getWallGapMm } from './neighbours';
import { replaceModule } from './replaceModule';
import { getOuterWidthMm } from './slots';
import { getModuleWall, getWallBox, getWallSpace, translateOnWall } from './walls';

/** Returns the bounds of module, widened to the nearest module or wall on each side. */
function getGapBox(space, module) {
  const box = getWallBox(module);
  return [-1, 1].reduce(
    (gapBox, direction) => extendBox(gapBox, 'x', direction, getSideGapMm(space, box, direction)),
    box,
  );
}

export function canFillGap(design, module) {
  const gapMm = getLength(
    getGapBox(getWallSpace(design, getModuleWall(module), module.id), module),
    'x',
  );
  return Number.isFinite(gapMm) && gapMm > getOuterWidthMm(module);
}

/**
 * Returns design with a module widened to fill its gap. A cover that would face a wall is removed.
 */
export function fillGap(design, moduleId) {
  const module = findModule(design, moduleId);
  if (!canFillGap(design, module)) return design;
  const space = getWallSpace(design, getModuleWall(module), moduleId);
  const gapBox = getGapBox(space, module);
  const uncoveredModule = [-1, 1]
    .filter((direction) => getWallGapMm(space, gapBox, direction) === 0)
    .reduce(removeCover, module);
  const growthMm = getLength(gapBox, 'x') - getOuterWidthMm(uncoveredModule);
  const wideModule = rebuildModule(uncoveredModule, { widthMm: module.widthMm + growthMm });
  return replaceModule(
    design,
    translateOnWall(wideModule, { x: gapBox.minX - getWallBox(wideModule).minX }),
  );
}
