const SCHEMA_SQL = `
ALTER TABLE modules ADD COLUMN presetKey TEXT NOT NULL DEFAULT '';
ALTER TABLE modules ADD COLUMN name TEXT;
-- A module whose options cannot be read keeps this default, which cannot be read either.
ALTER TABLE modules ADD COLUMN interiorJson TEXT NOT NULL DEFAULT '';
UPDATE modules SET presetKey = kind;

ALTER TABLE parts ADD COLUMN label TEXT NOT NULL DEFAULT '';
ALTER TABLE parts ADD COLUMN type TEXT NOT NULL DEFAULT '';

CREATE TABLE moduleTemplates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  moduleJson TEXT NOT NULL
) STRICT;
`;

// The options that the zone tree replaces.
const OPTIONAL_NUMBERS = [
  'doorCount',
  'shelfCount',
  'ovenWidthMm',
  'microwaveWidthMm',
  'microwaveHeightMm',
];
const REQUIRED_NUMBERS = [
  'drawerCount',
  'trayCount',
  'drawerSectionHeightMm',
  'ovenHeightMm',
  'fridgeHeightMm',
];
const LAYOUT_OPTIONS = [
  ...OPTIONAL_NUMBERS,
  ...REQUIRED_NUMBERS,
  ...['variant', 'bays', 'bayFronts', 'hasTopDrawer', 'hingeSide', 'shelfStyle'],
];
const DEFAULT_BAY = { hangerCount: 1, shelfCount: 1, drawerCount: 3, shoeShelfCount: 0 };
const MAX_COUNT = 10;

// By role and by the last name in the key. Any other part's type is its role.
const PART_TYPES = {
  cover: { panel: 'panel' },
  divider: { upright: 'upright', leftSpacer: 'spacer', rightSpacer: 'spacer' },
  door: { slidingDoor: 'slidingDoor' },
  drawerBottom: { tray: 'tray' },
  drawerBox: {
    leftSide: 'drawerSide',
    rightSide: 'drawerSide',
    frontEnd: 'drawerEnd',
    rearEnd: 'drawerEnd',
    frontUpright: 'rackUpright',
    rearUpright: 'rackUpright',
  },
  filler: {
    blindPanel: 'blindPanel',
    leftSpacerStrip: 'spacerStrip',
    rightSpacerStrip: 'spacerStrip',
  },
  plinth: { crossMember: 'crossMember' },
  shelf: {
    ovenShelf: 'fixedShelf',
    microwaveShelf: 'fixedShelf',
    upperBottom: 'fixedShelf',
    drawerTop: 'fixedShelf',
  },
  stretcher: { hangingRail: 'hangingRail' },
};

function createArray(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

/** Builds the nodes of one module's tree, and notes the new key of each old part on the way. */
function createTreeBuilder() {
  let nextId = 1;
  const keysByOldKey = {};
  // By the start of an old key, up to its first number after the bay's: bay2.drawer.
  const prefixesByOldStart = {};
  // The old key of the lowest drawer in each stack of several: bay2.drawer3.
  const lowestDrawerKeys = new Set();

  /** The parts whose old keys start with bayPrefix and one of names belong to the new node. */
  function createNode(fields, bayPrefix = '', names = [], groupPrefix = '') {
    const id = nextId++;
    for (const name of names) prefixesByOldStart[bayPrefix + name] = `${id}.${groupPrefix}`;
    return { id, ...fields };
  }

  /** Each of dividers is [old key, style]. */
  function createSplit(axis, distribution, childZones, dividers, maxBayWidthMm = null) {
    const nodes = dividers.map(([oldKey, style = 'fixed']) => {
      const divider = createNode({ style });
      keysByOldKey[oldKey] = `${divider.id}.divider`;
      return divider;
    });
    return { axis, distribution, maxBayWidthMm, dividers: nodes, childZones };
  }

  function convertKey(oldKey) {
    const [, bayPrefix, name, number, rest] = oldKey.match(
      /^((?:bay\d+\.)?)([a-zA-Z]*)(\d*)(.*)$/s,
    );
    const prefix = prefixesByOldStart[bayPrefix + name];
    const newName = lowestDrawerKeys.has(bayPrefix + name + number)
      ? 'lowestDrawer'
      : name + number;
    const memberKey = prefix && prefix + newName + rest.replace(/\.bottom$/, '.drawerBottom');
    return keysByOldKey[oldKey] ?? memberKey ?? oldKey;
  }

  return {
    keysByOldKey,
    lowestDrawerKeys,
    createNode,
    createSplit,
    convertKey,
    createZone: (fields) =>
      createNode({ sizeMm: null, front: null, split: null, contents: null, ...fields }),
    createInterior: (rootZone) => ({ rootZone, nextId }),
  };
}

function createDoors(tree, bayPrefix, fields) {
  return tree.createNode({ type: 'doors', ...fields }, bayPrefix, ['door']);
}

function createFlap(tree, bayPrefix, hingeEdge) {
  return tree.createNode({ type: 'flap', hingeEdge }, bayPrefix, ['door']);
}

function createShelves(tree, bayPrefix, count, style = 'plain') {
  const names = ['shelf', 'dishShelf', 'dishRack'];
  return tree.createNode({ type: 'shelves', count, style }, bayPrefix, names);
}

function createDrawers(tree, bayPrefix, count, isInset = false) {
  const fields = { type: 'drawers', heightsMm: createArray(count, () => null), isInset };
  const names = ['drawer', 'leftSpacer', 'rightSpacer', 'leftSpacerStrip', 'rightSpacerStrip'];
  if (count > 1) tree.lowestDrawerKeys.add(`${bayPrefix}drawer${count}`);
  return tree.createNode(fields, bayPrefix, names);
}

function createBayRow(tree, distribution, bays, maxBayWidthMm) {
  const dividers = bays.slice(1).map((_, index) => [`divider${index + 1}`]);
  return tree.createZone({
    split: tree.createSplit('x', distribution, bays, dividers, maxBayWidthMm),
  });
}

/**
 * Returns the bays that hinged doors of equal width hang on. createBay(bayPrefix, doors) returns the
 * fields of one. A blind corner and a tall module had two doors at most.
 */
function createDoorRow(tree, { widthMm, options }, { grooveEdge, maxDoorCount = 4, createBay }) {
  const isBlind = options.variant === 'blindCorner';
  const hingeSide = isBlind ? options.blindSide : options.hingeSide;
  const faceMm = widthMm - (isBlind ? options.adjoiningDepthMm + options.frontThicknessMm + 50 : 0);
  const chosenCount = options.doorCount <= (isBlind ? 2 : maxDoorCount) ? options.doorCount : null;
  // The one width that had two automatic doors and would now get one.
  const doorCount = chosenCount ?? (faceMm === 601 ? 2 : null);
  const counts = doorCount > 2 ? [doorCount - 2, 2] : [doorCount];
  if (hingeSide === 'right') counts.reverse();

  const bays = counts.map((count, index) => {
    const bayPrefix = counts.length > 1 ? `bay${index + 1}.` : '';
    const doors = createDoors(tree, bayPrefix, { count, hingeSide, grooveEdge });
    return tree.createZone(createBay?.(bayPrefix, doors) ?? { front: doors });
  });
  const maxBayWidthMm = doorCount === null ? 2 * (600 + options.doorGapMm) + 1 : null;
  return createBayRow(tree, 'fronts', bays, maxBayWidthMm);
}

function convertBase(tree, module) {
  const { variant, shelfCount, hasTopDrawer } = module.options;
  function createBay(bayPrefix, front) {
    if (variant === 'sink') return { front };
    if (variant === 'blindCorner' || !hasTopDrawer) {
      return { front, contents: createShelves(tree, bayPrefix, shelfCount) };
    }
    const drawerZone = tree.createZone({
      sizeMm: variant === 'cooktop' ? 240 : 180,
      contents: createDrawers(tree, bayPrefix, 1),
    });
    // An automatic shelf count followed the module's height, not that of the doors.
    const count = shelfCount ?? Math.max(0, Math.round(module.heightMm / 380) - 1);
    const doorZone = tree.createZone({ front, contents: createShelves(tree, bayPrefix, count) });
    return { split: tree.createSplit('y', 'fronts', [drawerZone, doorZone], [['', 'none']]) };
  }
  return createDoorRow(tree, module, { grooveEdge: 'top', createBay });
}

function convertLowUnit(tree, { options: { bayFronts, shelfCount } }) {
  const bays = bayFronts.map((frontType, index) => {
    const bayPrefix = `bay${index + 1}.`;
    if (frontType === 'drawer') {
      return tree.createZone({ contents: createDrawers(tree, bayPrefix, 1) });
    }
    const zone = tree.createZone({ contents: createShelves(tree, bayPrefix, shelfCount) });
    if (frontType === 'open') return zone;
    if (frontType === 'flap') return { ...zone, front: createFlap(tree, bayPrefix, 'bottom') };
    const hingeSide = 2 * index < bayFronts.length ? 'left' : 'right';
    const doors = { count: 1, hingeSide, grooveEdge: 'top' };
    return { ...zone, front: createDoors(tree, bayPrefix, doors) };
  });
  return createBayRow(tree, 'openings', bays);
}

function convertWall(tree, module) {
  const { variant, doorCount, shelfCount, shelfStyle, backStyle } = module.options;
  const createBay = (bayPrefix, front) => ({
    front,
    contents: createShelves(tree, bayPrefix, shelfCount, shelfStyle),
  });
  const getBayPrefix = (index, bayCount) => (bayCount > 1 ? `bay${index + 1}.` : '');
  function createRow() {
    if (variant === 'open') {
      return createBayRow(tree, 'openings', [tree.createZone(createBay('', null))]);
    }
    if (variant !== 'flap') return createDoorRow(tree, module, { grooveEdge: 'bottom', createBay });
    const bays = createArray(doorCount ?? 1, (index) => {
      const bayPrefix = getBayPrefix(index, doorCount);
      return tree.createZone(createBay(bayPrefix, createFlap(tree, bayPrefix, 'top')));
    });
    return createBayRow(tree, 'fronts', bays);
  }

  const row = createRow();
  if (backStyle === 'applied') {
    row.split.childZones.forEach(({ id }, index, bays) => {
      tree.keysByOldKey[`${getBayPrefix(index, bays.length)}hangingRail`] = `${id}.hangingRail`;
    });
  }
  return row;
}

function convertPantry(tree, module) {
  const createBay = (bayPrefix, front) => ({
    front,
    contents: createShelves(tree, bayPrefix, module.options.shelfCount),
  });
  return createDoorRow(tree, module, { grooveEdge: null, maxDoorCount: 2, createBay });
}

function createApplianceZone(tree, { options }, type) {
  const contents = tree.createNode({ type, widthMm: options[`${type}WidthMm`] ?? null });
  for (const name of ['leftFiller', 'rightFiller']) {
    tree.keysByOldKey[`${type}.${name}`] = `${contents.id}.${name}`;
  }
  return tree.createZone({ sizeMm: options[`${type}HeightMm`], contents });
}

function convertOvenTower(tree, module) {
  const { microwaveHeightMm, drawerSectionHeightMm, drawerCount } = module.options;
  const types = microwaveHeightMm === null ? ['oven'] : ['microwave', 'oven'];
  const cabinet = createDoorRow(tree, module, { grooveEdge: 'bottom', maxDoorCount: 2 });
  const appliances = types.map((type) => createApplianceZone(tree, module, type));
  const drawers = tree.createZone({
    sizeMm: drawerSectionHeightMm,
    contents: createDrawers(tree, '', drawerCount),
  });
  tree.keysByOldKey.upperBack = `${cabinet.id}.back`;
  tree.keysByOldKey.lowerBack = `${drawers.id}.back`;
  const dividers = [['upperBottom'], ...types.map((type) => [`${type}Shelf`])];
  return tree.createZone({
    split: tree.createSplit('y', 'fronts', [cabinet, ...appliances, drawers], dividers),
  });
}

function convertFridgeHousing(tree, module) {
  const cabinet = createDoorRow(tree, module, { grooveEdge: 'bottom', maxDoorCount: 2 });
  tree.keysByOldKey.back = `${cabinet.id}.back`;
  const zones = [{ ...cabinet, omittedBelowMm: 250 }, createApplianceZone(tree, module, 'fridge')];
  return tree.createZone({ split: tree.createSplit('y', 'fronts', zones, [['bottom']]) });
}

/** Returns the { split } or { contents } of a wardrobe's bay. */
function convertWardrobeBay(tree, bayPrefix, bay) {
  const { hangerCount, shelfCount, drawerCount, shoeShelfCount } = bay;
  // From the top, each [fields, old key of the shelf above, its style].
  const rows = [];
  if (hangerCount > 0) {
    const hanger = tree.createNode({ type: 'hanger', count: hangerCount }, bayPrefix, ['hanger']);
    if (shelfCount > 0) rows.push([{ sizeMm: 400 }]);
    rows.push([{ contents: hanger }, 'shelf1', 'plain']);
    for (let number = 2; number <= shelfCount; number++) {
      rows.push([{ sizeMm: 280 }, `shelf${number}`, 'plain']);
    }
  } else {
    rows.push([{ contents: createShelves(tree, bayPrefix, shelfCount) }]);
  }
  for (let number = 1; number <= shoeShelfCount; number++) {
    rows.push([{ sizeMm: 210 }, `shoeShelf${number}`, 'shoe']);
  }
  if (drawerCount > 0) {
    const contents = createDrawers(tree, bayPrefix, drawerCount, true);
    rows.push([{ sizeMm: 180 * drawerCount, contents }, 'drawerTop']);
  }

  if (rows.length === 1) return rows[0][0];
  const zones = rows.map(([fields]) => tree.createZone(fields));
  const dividers = rows.slice(1).map(([, name, style]) => [bayPrefix + name, style]);
  return { split: tree.createSplit('y', 'openings', zones, dividers) };
}

function convertWardrobe(tree, { widthMm, options }) {
  const { variant, doorCount, hingeSide } = options;
  const isSliding = variant === 'sliding';
  const automaticCount = Math.min(6, Math.max(isSliding ? 2 : 1, Math.ceil(widthMm / 915)));
  const bays = (options.bays ?? createArray(automaticCount, () => DEFAULT_BAY)).map(
    (bay, index) => {
      const bayPrefix = `bay${index + 1}.`;
      const doors = { count: doorCount <= 2 ? doorCount : null, hingeSide, grooveEdge: null };
      const front = variant === 'hinged' ? createDoors(tree, bayPrefix, doors) : null;
      return tree.createZone({ front, ...convertWardrobeBay(tree, bayPrefix, bay) });
    },
  );

  // A sliding door count applied only if it divided the bay count, so it now fixes that count.
  const count = isSliding && doorCount > 1 && bays.length % doorCount === 0 ? doorCount : null;
  const row = createBayRow(tree, 'openings', bays, options.bays || count ? null : 915);
  if (!isSliding) return row;
  return { ...row, front: tree.createNode({ type: 'sliding', count }, '', ['slidingDoor']) };
}

function convertDrawerBank(tree, { options }) {
  return tree.createZone({ contents: createDrawers(tree, '', options.drawerCount) });
}

const RACK_NAMES = ['front', 'frontUpright', 'rearUpright', 'tray'];

function convertSpiceRack(tree, { options }) {
  const rack = tree.createNode({ type: 'rack', count: options.trayCount }, '', RACK_NAMES, 'rack.');
  return tree.createZone({ contents: rack });
}

const UNDER_WORKTOP = { topStyle: 'stretchers' };
const UNDER_SINK = { topStyle: 'stretchersOnEdge', hasBack: false, fixtureType: 'sink' };
const HUNG = { hasHangingRail: true, hasBandedEnds: true };
// Version 1 centred the 80 mm upright on the edge of the blind panel.
const BLIND = { uprightOverlapMm: 40 };
const WARDROBE = { hasBackPerBay: true };

// By kind and variant: [presetKey, added options, function that returns the root zone].
const CONVERSIONS = {
  'base.standard': ['base', UNDER_WORKTOP, convertBase],
  'base.sink': ['sinkBase', UNDER_SINK, convertBase],
  'base.cooktop': ['cooktopBase', { ...UNDER_WORKTOP, fixtureType: 'cooktop' }, convertBase],
  'base.blindCorner': ['cornerBase', { ...UNDER_WORKTOP, ...BLIND }, convertBase],
  'base.low': ['lowUnit', { topStyle: 'overSides' }, convertLowUnit],
  'drawerBank.standard': ['drawerBank', UNDER_WORKTOP, convertDrawerBank],
  'spiceRack.standard': ['spiceRack', UNDER_WORKTOP, convertSpiceRack],
  'wall.hinged': ['wall', HUNG, convertWall],
  'wall.flap': ['flapWall', HUNG, convertWall],
  'wall.open': ['openWall', HUNG, convertWall],
  'wall.blindCorner': ['cornerWall', { ...HUNG, ...BLIND }, convertWall],
  'tower.oven': ['tower', {}, convertOvenTower],
  'tower.pantry': ['pantryTower', {}, convertPantry],
  'fridge.standard': ['fridge', { hasBottom: false }, convertFridgeHousing],
  'wardrobe.hinged': ['wardrobe', WARDROBE, convertWardrobe],
  'wardrobe.sliding': ['slidingWardrobe', WARDROBE, convertWardrobe],
  'wardrobe.open': ['openWardrobe', WARDROBE, convertWardrobe],
  'panel.plain': ['panel', { body: 'panel' }],
  'panel.slatted': ['slattedPanel', { body: 'panel', hasSlats: true }],
};

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the object in json, or null if it holds none. */
function parseObject(json) {
  try {
    const value = JSON.parse(json);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

function hasReadableLayout({ bays, bayFronts, ...options }) {
  const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;
  const isBay = (bay) => Object.keys(DEFAULT_BAY).every((name) => isCount(bay?.[name]));
  return (
    REQUIRED_NUMBERS.every((name) => Number.isInteger(options[name])) &&
    OPTIONAL_NUMBERS.every((name) => options[name] === null || Number.isInteger(options[name])) &&
    [options.doorCount ?? 0, options.drawerCount].every(isCount) &&
    Array.isArray(bayFronts) &&
    (bays === null || (Array.isArray(bays) && bays.every(isBay)))
  );
}

/** Returns into how many rows a board of pieceCount pieces was split. pieces are the stored ones. */
function countRows({ widthMm, heightMm, options, overrides }, boardKey, pieces, pieceCount) {
  if (/Cover|Filler|slat|blindPanel/.test(boardKey)) return pieceCount;
  const boardHeightMm = {
    panel: heightMm,
    back: options.hasBottom === false ? heightMm - options.fridgeHeightMm : heightMm,
    upperBack: heightMm - options.drawerSectionHeightMm - options.ovenHeightMm,
  }[boardKey];
  if (!boardHeightMm) return 1;

  const piece = pieces.find(({ key }) => !overrides[key]?.heightMm);
  if (piece) return Math.round(boardHeightMm / piece.heightMm);
  const { maxPieceLengthMm, maxPieceWidthMm } = options;
  const uprightRowCount = Math.ceil(boardHeightMm / maxPieceLengthMm);
  return uprightRowCount * Math.ceil(widthMm / maxPieceWidthMm) <= pieceCount
    ? uprightRowCount
    : Math.ceil(boardHeightMm / maxPieceWidthMm);
}

/** Returns what follows the key of its board in the new key of the piece at index. */
function getPieceSuffix(module, boardKey, index) {
  const isPiece = (key) => key.startsWith(`${boardKey}.piece`);
  const pieces = module.parts.filter(({ key }) => isPiece(key));
  const keys = [...pieces.map(({ key }) => key), ...Object.keys(module.overrides).filter(isPiece)];
  const bays = boardKey === 'back' && module.options.hasBackPerBay ? module.bays : [null];
  const pieceCount = Math.ceil(new Set(keys).size / bays.length);
  const bay = bays[Math.floor(index / pieceCount)];
  const baySuffix = bay ? `/${bay.id}` : '';
  if (pieceCount === 1) return baySuffix;

  const board = { ...module, widthMm: module.widthMm / bays.length };
  const rowCount = countRows(board, boardKey, pieces, pieceCount);
  return `${baySuffix}/piece${(index % pieceCount) + 1}of${pieceCount}rows${rowCount}`;
}

/** Returns { columns, convertKey } for a module whose options can be read. */
function convertLayout(row, oldOptions, parts) {
  const [presetKey, addedOptions, createRootZone] =
    CONVERSIONS[`${row.kind}.${oldOptions.variant}`];
  const options = { ...oldOptions, ...addedOptions };
  const overrides = parseObject(row.partOverridesJson);
  const tree = createTreeBuilder();
  const rootZone = createRootZone?.(tree, { ...row, options });
  const { childZones: bays, dividers = [] } = rootZone?.split?.axis === 'x' ? rootZone.split : {};
  const innerKeys = dividers.map(({ id }) => `${id}.crossMember`);
  ['leftCrossMember', ...innerKeys, 'rightCrossMember'].forEach((key, index) => {
    tree.keysByOldKey[`crossMember${index + 1}`] = key;
  });

  const module = { ...row, options, overrides: overrides ?? {}, parts, bays };
  function convertKey(oldKey) {
    const [boardKey, number] = oldKey.split('.piece');
    return tree.convertKey(boardKey) + (number ? getPieceSuffix(module, boardKey, number - 1) : '');
  }

  const keptOptions = Object.entries(options).filter(([name]) => !LAYOUT_OPTIONS.includes(name));
  const rekeyedOverrides = Object.entries(overrides ?? {}).map(([key, override]) => [
    convertKey(key),
    override,
  ]);
  const columns = {
    presetKey,
    interiorJson: JSON.stringify(rootZone ? tree.createInterior(rootZone) : null),
    constructionOptionsJson: JSON.stringify({
      ...Object.fromEntries(keptOptions),
      blindSide: options.variant === 'blindCorner' ? options.blindSide : null,
    }),
    partOverridesJson: overrides
      ? JSON.stringify(Object.fromEntries(rekeyedOverrides))
      : row.partOverridesJson,
  };
  // The one back of a one-bay wardrobe is that bay's, unless its size was typed.
  const isBayBack = (key) =>
    key === 'back' &&
    options.hasBackPerBay &&
    !(overrides?.back?.widthMm || overrides?.back?.heightMm);
  return {
    columns,
    convertKey: (key) => (isBayBack(key) ? `back/${bays[0].id}` : convertKey(key)),
  };
}

function getPartType({ key, role, motionJson }) {
  if (['top', 'bottom'].includes(parseObject(motionJson)?.edge)) return 'flapDoor';
  const [, lastName] = key.replace(/\.piece\d+$/, '').match(/([a-zA-Z]*)\d*$/);
  return PART_TYPES[role]?.[lastName] ?? role;
}

/** An old key was the part's label, apart from a few names. */
function getPartLabel(key, hasMicrowave) {
  return key
    .replace(/\.bottom$/, '.drawerBottom')
    .replace(/^(front|frontUpright|rearUpright|tray\d.*)$/, 'rack.$1')
    .replace(/drawerTop|upperBottom/, 'fixedShelf1')
    .replace('microwaveShelf', 'fixedShelf2')
    .replace('ovenShelf', hasMicrowave ? 'fixedShelf3' : 'fixedShelf2')
    .replace('upperBack', 'back1')
    .replace('lowerBack', 'back2');
}

async function convertModule(connection, row) {
  const parts = await connection.getAllAsync(
    'SELECT id, key, role, heightMm, motionJson FROM parts WHERE moduleId = ?',
    [row.id],
  );
  const options = parseObject(row.constructionOptionsJson);
  const isReadable = `${row.kind}.${options?.variant}` in CONVERSIONS && hasReadableLayout(options);
  const { columns, convertKey = (key) => key } = isReadable
    ? convertLayout(row, options, parts)
    : {};
  if (columns) {
    const assignments = Object.keys(columns).map((column) => `${column} = ?`);
    await connection.runAsync(`UPDATE modules SET ${assignments.join(', ')} WHERE id = ?`, [
      ...Object.values(columns),
      row.id,
    ]);
  }

  const hasMicrowave = parts.some(({ key }) => key === 'microwaveShelf');
  const partValues = parts.map((part) => [
    part.id,
    convertKey(part.key),
    getPartLabel(part.key, hasMicrowave),
    getPartType(part),
  ]);
  await connection.runAsync(
    `UPDATE parts SET key = entry.value ->> 1, label = entry.value ->> 2, type = entry.value ->> 3
     FROM json_each(?) AS entry WHERE parts.id = entry.value ->> 0`,
    [JSON.stringify(partValues)],
  );
}

/**
 * Turns each module's flat options into a tree of zones, and rekeys its parts and their edits
 * together. The sizes and positions of stored parts stay as they are.
 */
export default async function addZones(connection) {
  await connection.execAsync(SCHEMA_SQL);
  const rows = await connection.getAllAsync(
    'SELECT id, kind, widthMm, heightMm, constructionOptionsJson, partOverridesJson FROM modules',
  );
  for (const row of rows) await convertModule(connection, row);
}
