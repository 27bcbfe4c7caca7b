/*
 * The entries of the palette, as data. A preset is
 * { key, group, kind, family?, fields, options?, rootZone?, traits? }.
 *
 * It is named by furniture.presets.<key> and furniture.presetGroups.<group>. fields are those of the
 * module, options its construction options, and traits those of traits.js. Options can turn a module
 * into another preset of its family. The first preset of a kind is the default of that kind.
 */
import { MAX_DOOR_BAY_WIDTH_MM } from './zones/automaticCounts';
import {
  createDoors,
  createDrawers,
  createShelves,
  createSplit,
  createZone,
  DRAWER_PITCH_MM,
} from './zones/zoneTree';

export const OVEN_VENTILATION_GAP_MM = 50;
export const DEFAULT_RAIL_CLEARANCE_MM = 15;
// A 900 mm shelf span plus one upright.
const MAX_SHELF_BAY_WIDTH_MM = 915;

function defineSize(widthMm, heightMm, depthMm, yMm) {
  return { widthMm, heightMm, depthMm, yMm };
}

/** Returns a zone that holds as many copies of the zone of bayFields as its width needs. */
function repeatBay(bayFields, splitFields) {
  return createZone({ split: createSplit('x', [createZone(bayFields)], splitFields) });
}

function defineDoorBays(front, contents = null) {
  const splitFields = { distribution: 'fronts', maxBayWidthMm: MAX_DOOR_BAY_WIDTH_MM };
  return repeatBay({ front, contents }, splitFields);
}

function defineShelfBays(bayFields) {
  return repeatBay(bayFields, { maxBayWidthMm: MAX_SHELF_BAY_WIDTH_MM });
}

/** Returns a zone of childZones, from the top, whose sizes are those of their fronts. */
function stackFronts(childZones, styles) {
  return createZone({ split: createSplit('y', childZones, { distribution: 'fronts', styles }) });
}

function defineAppliance(type, sizeMm) {
  return createZone({ sizeMm, contents: { type, widthMm: null } });
}

function defineDrawers(count, sizeMm = null) {
  return createZone({ sizeMm, contents: createDrawers(count) });
}

const FLAP = { type: 'flap', hingeEdge: 'top' };
const HANGING_ZONES = [
  createZone({ sizeMm: 400 }),
  createZone({ contents: { type: 'hanger', count: 1 } }),
];
const INNER_DRAWERS = createZone({
  sizeMm: 3 * DRAWER_PITCH_MM,
  contents: createDrawers(3, { isInset: true }),
});
const WARDROBE_BAY_SPLIT = createSplit('y', [...HANGING_ZONES, INNER_DRAWERS], {
  styles: ['plain', 'fixed'],
});
const COVERS = { leftCover: true, rightCover: true };
const ON_WALL = { mountingType: 'wall', level: 'upper' };

const BASE = {
  group: 'lower',
  kind: 'base',
  options: { topStyle: 'stretchers', support: 'feet' },
  rootZone: defineDoorBays(createDoors('top'), createShelves()),
  traits: { runGroup: 'lower' },
};
const WALL = {
  group: 'upper',
  kind: 'wall',
  fields: defineSize(800, 700, 350, 1500),
  options: { hasHangingRail: true, hasBandedEnds: true, adjoiningDepthMm: 350 },
  rootZone: defineDoorBays(createDoors('bottom'), createShelves()),
  traits: { ...ON_WALL, runGroup: 'upper' },
};
const TOWER = {
  group: 'tall',
  kind: 'tower',
  family: 'tower',
  fields: { ...defineSize(700, 2050, 600, 150), ...COVERS },
  options: { support: 'feet' },
  traits: { runGroup: 'tall', sharesCovers: true },
};
const WARDROBE = {
  group: 'bedroom',
  kind: 'wardrobe',
  fields: { ...defineSize(1800, 2400, 580, 100), ...COVERS },
  options: { support: 'plinth', supportHeightMm: 100, hasBackPerBay: true },
  traits: { sharesCovers: true, showsInterior: true },
};
const PANEL = {
  group: 'livingRoom',
  kind: 'panel',
  family: 'panel',
  fields: defineSize(1800, 1400, 18, 600),
  traits: ON_WALL,
};
const BOARD = { group: 'boards', kind: 'board' };
const BESIDE_BED = { side: 'beside', anchorKeys: ['bed', 'headboard'] };

export const MODULE_PRESETS = [
  { ...BASE, key: 'base', family: 'base', fields: defineSize(600, 720, 550, 150) },
  {
    ...BASE,
    key: 'drawerBank',
    kind: 'drawerBank',
    fields: defineSize(500, 720, 550, 150),
    rootZone: defineDrawers(4),
  },
  {
    ...BASE,
    key: 'sinkBase',
    family: 'base',
    fields: defineSize(1200, 720, 550, 150),
    options: { topStyle: 'stretchersOnEdge', support: 'feet', hasBack: false, fixtureType: 'sink' },
    rootZone: defineDoorBays(createDoors('top')),
  },
  {
    ...BASE,
    key: 'cooktopBase',
    family: 'base',
    fields: defineSize(800, 720, 550, 150),
    options: { ...BASE.options, fixtureType: 'cooktop' },
  },
  {
    ...BASE,
    key: 'cornerBase',
    family: 'base',
    fields: defineSize(1000, 720, 550, 150),
    options: { ...BASE.options, blindSide: 'left' },
  },
  {
    ...BASE,
    key: 'spiceRack',
    kind: 'spiceRack',
    fields: { ...defineSize(200, 720, 550, 150), railClearanceMm: DEFAULT_RAIL_CLEARANCE_MM },
    rootZone: createZone({ contents: { type: 'rack', count: 3 } }),
  },

  { ...WALL, key: 'wall', family: 'wall' },
  { ...WALL, key: 'flapWall', family: 'wall', rootZone: defineDoorBays(FLAP, createShelves()) },
  {
    ...WALL,
    key: 'openWall',
    family: 'wall',
    rootZone: defineShelfBays({ contents: createShelves() }),
  },
  { ...WALL, key: 'cornerWall', family: 'wall', options: { ...WALL.options, blindSide: 'left' } },
  {
    ...WALL,
    key: 'microwaveNiche',
    fields: defineSize(650, 800, 480, 1400),
    rootZone: stackFronts([createZone({ front: FLAP }), defineAppliance('microwave', 400)]),
    traits: ON_WALL,
  },

  {
    ...TOWER,
    key: 'tower',
    options: { ...TOWER.options, ventilationGapMm: OVEN_VENTILATION_GAP_MM },
    rootZone: stackFronts([
      defineDoorBays(createDoors('bottom')),
      defineAppliance('microwave', 400),
      defineAppliance('oven', 600),
      defineDrawers(2, 720),
    ]),
  },
  { ...TOWER, key: 'pantryTower', rootZone: defineDoorBays(createDoors(null), createShelves()) },
  {
    key: 'fridge',
    group: 'tall',
    kind: 'fridge',
    fields: defineSize(900, 2200, 650, 0),
    options: { hasBottom: false },
    rootZone: stackFronts([
      { ...defineDoorBays(createDoors('bottom')), omittedBelowMm: 250 },
      defineAppliance('fridge', 1900),
    ]),
    traits: { runGroup: 'tall', isCenteredInSlot: true },
  },

  {
    ...WARDROBE,
    key: 'wardrobe',
    family: 'wardrobe',
    rootZone: defineShelfBays({ front: createDoors(null), split: WARDROBE_BAY_SPLIT }),
  },
  {
    ...WARDROBE,
    key: 'slidingWardrobe',
    family: 'wardrobe',
    rootZone: {
      ...defineShelfBays({ split: WARDROBE_BAY_SPLIT }),
      front: { type: 'sliding', count: null },
    },
  },
  {
    ...WARDROBE,
    key: 'openWardrobe',
    family: 'wardrobe',
    rootZone: defineShelfBays({ split: WARDROBE_BAY_SPLIT }),
  },
  {
    ...WARDROBE,
    key: 'cornerWardrobe',
    fields: { ...WARDROBE.fields, widthMm: 1200 },
    options: { ...WARDROBE.options, blindSide: 'left', adjoiningDepthMm: 580 },
    rootZone: defineShelfBays({
      front: createDoors(null),
      split: createSplit('y', HANGING_ZONES, { styles: ['plain'] }),
    }),
  },
  {
    ...WALL,
    key: 'overheadBox',
    group: 'bedroom',
    fields: defineSize(1800, 400, 580, 2100),
    rootZone: defineDoorBays(createDoors('bottom')),
    traits: { mountingType: 'wall' },
  },
  {
    key: 'nightstand',
    group: 'bedroom',
    kind: 'drawerBank',
    fields: defineSize(450, 400, 400, 150),
    options: { topStyle: 'overSides', support: 'feet' },
    rootZone: defineDrawers(2),
    traits: { usualPosition: BESIDE_BED },
  },
  {
    key: 'floatingNightstand',
    group: 'bedroom',
    kind: 'drawerBank',
    fields: defineSize(450, 200, 350, 400),
    options: { topStyle: 'overSides', hasHangingRail: true, hasBandedEnds: true },
    rootZone: defineDrawers(1),
    traits: { mountingType: 'wall', usualPosition: BESIDE_BED },
  },
  {
    key: 'chest',
    group: 'bedroom',
    kind: 'drawerBank',
    fields: defineSize(900, 800, 450, 80),
    options: { topStyle: 'overSides', support: 'plinth', supportHeightMm: 80 },
    rootZone: defineShelfBays({ contents: createDrawers(4) }),
  },

  { ...PANEL, key: 'panel', options: { body: 'panel' } },
  { ...PANEL, key: 'slattedPanel', options: { body: 'panel', hasSlats: true } },
  {
    key: 'headboard',
    group: 'bedroom',
    kind: 'panel',
    fields: defineSize(1680, 1000, 18, 100),
    options: { body: 'panel' },
    traits: { mountingType: 'wall', usualPosition: { side: 'behind', anchorKeys: ['bed'] } },
  },
  {
    key: 'lowUnit',
    group: 'livingRoom',
    kind: 'base',
    fields: defineSize(1800, 350, 400, 250),
    options: { topStyle: 'overSides' },
    rootZone: createZone({
      split: createSplit('x', [
        createZone({ front: createDoors('top'), contents: createShelves() }),
        defineDrawers(1),
        createZone({ front: createDoors('top', 'right'), contents: createShelves() }),
      ]),
    }),
    traits: { mountingType: 'wall' },
  },
  {
    key: 'bookcase',
    group: 'livingRoom',
    kind: 'tower',
    fields: defineSize(800, 1920, 320, 80),
    options: { support: 'plinth', supportHeightMm: 80, hasBackPerBay: true },
    rootZone: defineShelfBays({ contents: createShelves() }),
  },
  {
    key: 'desk',
    group: 'livingRoom',
    kind: 'desk',
    fields: defineSize(1200, 750, 600, 0),
    options: { topStyle: 'doubled', hasBottom: false, hasBack: false, hasBandedEnds: true },
    rootZone: createZone({ contents: { type: 'kneeSpace' } }),
  },
  {
    key: 'pedestal',
    group: 'livingRoom',
    kind: 'drawerBank',
    fields: defineSize(400, 600, 500, 80),
    options: { topStyle: 'overSides', support: 'plinth', supportHeightMm: 80 },
    rootZone: defineDrawers(3),
    traits: { usualPosition: { side: 'below', anchorKeys: ['desk'] } },
  },

  {
    key: 'vanity',
    group: 'bathroom',
    kind: 'base',
    fields: defineSize(800, 500, 460, 330),
    options: {
      topStyle: 'stretchersOnEdge',
      hasBack: false,
      hasBandedEnds: true,
      fixtureType: 'basin',
    },
    // The fixed panel hides the basin.
    rootZone: stackFronts(
      [createZone({ sizeMm: 180, front: { type: 'fixed' } }), defineDrawers(1)],
      ['none'],
    ),
    traits: { mountingType: 'wall' },
  },
  {
    ...WALL,
    key: 'mirrorCabinet',
    group: 'bathroom',
    fields: defineSize(800, 700, 150, 1200),
    options: { ...WALL.options, frontStyle: 'mirror', handleStyle: 'none' },
    rootZone: defineDoorBays(createDoors('bottom'), createShelves(2)),
    traits: { ...ON_WALL, usualPosition: { side: 'above', anchorKeys: ['vanity'] } },
  },

  {
    ...BOARD,
    key: 'flatBoard',
    fields: defineSize(1200, 18, 400, 900),
    options: { body: 'board' },
    traits: ON_WALL,
  },
  {
    ...BOARD,
    key: 'uprightBoard',
    fields: defineSize(18, 2200, 600, 0),
    options: { body: 'board', boardPlane: 'side' },
  },
  {
    ...BOARD,
    key: 'floatingShelf',
    fields: defineSize(900, 36, 250, 1400),
    options: { body: 'board', hasBrackets: true },
    traits: { ...ON_WALL, usualPosition: { side: 'above', anchorKeys: ['floatingShelf', 'desk'] } },
  },
];
