import range from 'lodash/range';
import { listSlidingDoorCounts } from './builders/buildSlidingDoors';
import { MAX_CABINET_DOOR_COUNT } from './builders/divideByDoors';
import { listWardrobeBays } from './kinds/wardrobe';

const DOORS = ['doorCount', 'hingeSide'];
const CORNER = ['blindSide', 'adjoiningDepthMm', 'doorCount'];
const WALL_SHELVES = ['shelfCount', 'shelfStyle'];

const LAYOUT_OPTIONS = {
  base: {
    standard: [...DOORS, 'shelfCount', 'hasTopDrawer'],
    sink: DOORS,
    cooktop: [...DOORS, 'shelfCount', 'hasTopDrawer'],
    blindCorner: [...CORNER, 'shelfCount'],
    low: ['bayFronts', 'shelfCount'],
  },
  wall: {
    hinged: [...DOORS, ...WALL_SHELVES],
    flap: ['doorCount', ...WALL_SHELVES],
    open: WALL_SHELVES,
    blindCorner: [...CORNER, ...WALL_SHELVES],
  },
  tower: {
    oven: [
      ...DOORS,
      'ovenWidthMm',
      'ovenHeightMm',
      'microwaveWidthMm',
      'microwaveHeightMm',
      'drawerSectionHeightMm',
      'drawerCount',
    ],
    pantry: [...DOORS, 'shelfCount'],
  },
  wardrobe: { hinged: ['bays', ...DOORS], sliding: ['bays', 'doorCount'], open: ['bays'] },
  panel: { plain: ['hasBattens'], slatted: ['hasBattens', 'slatWidthMm', 'slatGapMm'] },
  fridge: { standard: ['fridgeHeightMm', ...DOORS] },
  spiceRack: { standard: ['trayCount', 'railClearanceMm'] },
  drawerBank: { standard: ['drawerCount'] },
};

const KINDS_WITHOUT_SUPPORT = ['wall', 'fridge', 'panel'];

/** Returns the names of the options that decide what a module of this kind and variant holds. */
export function listLayoutOptions({ kind, constructionOptions }) {
  return LAYOUT_OPTIONS[kind][constructionOptions.variant];
}

export function canHaveSupport({ kind }) {
  return !KINDS_WITHOUT_SUPPORT.includes(kind);
}

/** Returns the door counts to choose from. For a hinged wardrobe they are per bay. */
export function listDoorCounts(module) {
  const { variant } = module.constructionOptions;
  if (variant === 'sliding') return listSlidingDoorCounts(listWardrobeBays(module).length);
  const takesDividers = ['base', 'wall'].includes(module.kind) && variant !== 'blindCorner';
  return takesDividers ? range(1, MAX_CABINET_DOOR_COUNT + 1) : [1, 2];
}
