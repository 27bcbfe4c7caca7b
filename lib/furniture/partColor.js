import { getSurfaceColor } from '../materials/surfaces';

/** Returns the #RRGGBB colour in which every view draws a part of module. */
export function getPartColor(module, part) {
  return getSurfaceColor(part);
}
