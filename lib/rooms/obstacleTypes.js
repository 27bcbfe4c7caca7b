/** Where a column ends and a beam hangs until the room's ceiling is measured. */
export const USUAL_CEILING_MM = 2600;

export const MIN_OBSTACLE_SIZE_MM = 10;

const DEFAULT_TRAITS = {
  // What a module over it does: 'collides', 'warns' or 'isAllowed'.
  overlap: 'collides',
  // 'floor', 'wall' or 'ceiling'. A new wall-mounted one is yMm above the floor.
  mountingType: 'floor',
  yMm: 0,
  // Part of the wall's surface: its depth and its distance from the wall are fixed.
  isInWall: false,
  // The depth that its own door takes when open.
  frontClearanceMm: 0,
  // What a new module leaves free at its sides and above it.
  sideGapMm: 0,
  topGapMm: 0,
  isUnderWorktop: false,
  isHob: false,
};

const OPENING = { overlap: 'warns', isInWall: true };
const POINT = { overlap: 'isAllowed', mountingType: 'wall', isInWall: true };

function defineType(group, [widthMm, heightMm, depthMm], traits) {
  return { ...DEFAULT_TRAITS, ...traits, group, size: { widthMm, heightMm, depthMm } };
}

/** The traits and the usual size of each type, which is named by rooms.obstacles.<type>. */
export const OBSTACLE_TYPES = {
  window: defineType('building', [1200, 1000, 20], { ...OPENING, mountingType: 'wall', yMm: 1100 }),
  door: defineType('building', [800, 2100, 20], OPENING),
  column: defineType('building', [200, USUAL_CEILING_MM, 200]),
  beam: defineType('building', [3000, 300, 150], { mountingType: 'ceiling' }),
  socket: defineType('points', [80, 120, 10], { ...POINT, yMm: 1100 }),
  water: defineType('points', [60, 60, 10], { ...POINT, yMm: 600 }),
  drain: defineType('points', [60, 60, 10], { ...POINT, yMm: 480 }),
  gas: defineType('points', [60, 60, 10], { ...POINT, yMm: 650 }),
  fridge: defineType('appliances', [700, 1800, 720], {
    frontClearanceMm: 600,
    sideGapMm: 50,
    topGapMm: 100,
  }),
  stove: defineType('appliances', [760, 920, 650], {
    frontClearanceMm: 500,
    sideGapMm: 20,
    isHob: true,
  }),
  hood: defineType('appliances', [600, 150, 480], { mountingType: 'wall', yMm: 1600 }),
  washer: defineType('appliances', [600, 850, 600], {
    frontClearanceMm: 450,
    sideGapMm: 20,
    isUnderWorktop: true,
  }),
  dishwasher: defineType('appliances', [600, 850, 600], {
    frontClearanceMm: 600,
    sideGapMm: 50,
    isUnderWorktop: true,
  }),
  bed: defineType('appliances', [1580, 550, 1980], { sideGapMm: 50 }),
  tv: defineType('appliances', [1230, 710, 80], { mountingType: 'wall', yMm: 900 }),
};

/** An item is a module or an obstacle. */
export function isObstacle(item) {
  return item.type !== undefined;
}

export function getObstacleTraits(obstacle) {
  return OBSTACLE_TYPES[obstacle.type];
}

/** Returns whether item occupies space, so that no other solid item can overlap it. */
export function isSolid(item) {
  return !isObstacle(item) || getObstacleTraits(item).overlap === 'collides';
}

/** Returns whether item is a column or a beam. */
export function isStructure(item) {
  return isObstacle(item) && isSolid(item) && getObstacleTraits(item).group === 'building';
}

/** Returns whether item is a socket, or a water, drain or gas point. */
export function isPoint(item) {
  return isObstacle(item) && getObstacleTraits(item).group === 'points';
}

/** Returns whether item is a window, a door or a point. */
export function isInWall(item) {
  return isObstacle(item) && getObstacleTraits(item).isInWall;
}

/** Returns an obstacle of the usual size, in the back left corner. properties override any field. */
export function createObstacle(type, properties) {
  const { size, yMm } = OBSTACLE_TYPES[type];
  const hingeSide = type === 'door' ? 'left' : null;
  return { id: null, type, xMm: 0, yMm, zMm: 0, rotationDeg: 0, ...size, hingeSide, ...properties };
}
