import { SpaceError } from '../builders/drafts';
import { buildBase } from './base';
import { buildDrawerBank } from './drawerBank';
import { buildFridge } from './fridge';
import { buildPanel } from './panel';
import { buildSpiceRack } from './spiceRack';
import { buildTower } from './tower';
import { buildWall } from './wall';
import { buildWardrobe } from './wardrobe';

const BUILDERS_BY_KIND = {
  base: buildBase,
  wall: buildWall,
  tower: buildTower,
  wardrobe: buildWardrobe,
  panel: buildPanel,
  fridge: buildFridge,
  spiceRack: buildSpiceRack,
  drawerBank: buildDrawerBank,
};

/** Returns the drafts of module, or null if it is too small for its options. */
export function buildDrafts(module) {
  try {
    return BUILDERS_BY_KIND[module.kind](module);
  } catch (error) {
    if (error instanceof SpaceError) return null;
    throw error;
  }
}
