// Rooms of each layout that a picture must handle. Items stand exactly where they are described.
import { rotateVector } from '../../lib/geometry/boxes';
import { convertToWallBox, getRoomBox, WALL_ROTATIONS } from '../../lib/placement/walls';
import { createObstacle, isObstacle } from '../../lib/rooms/obstacleTypes';
import { buildPreset } from '../lib/furniture/support/inspectParts';
import { createDesign } from './buildDesigns';

const SAGE = { frontFinish: 'coloured' };
const OAK = { frontFinish: 'woodgrain' };
const ALL_OAK = { ...OAK, carcassFinish: 'woodgrain' };

/** description is [presetKey or obstacle type, distance from the wall's left end, properties]. */
function buildItem(room, wall, [key, alongWallMm, { fromWallMm = 0, ...properties } = {}]) {
  const item = key.startsWith('@')
    ? createObstacle(key.slice(1), properties)
    : buildPreset(key, properties);
  const { minX, minZ } = convertToWallBox(getRoomBox(room), wall);
  const rotationDeg = WALL_ROTATIONS[wall];
  const { x, z } = rotateVector({ x: minX + alongWallMm, z: minZ + fromWallMm }, rotationDeg);
  return { ...item, xMm: x, zMm: z, rotationDeg };
}

/** An obstacle's type is written with a leading @. Each item's id is `<wall>.<its index there>`. */
export function buildFurnishedRoom([widthMm, depthMm], descriptionsByWall) {
  const room = { widthMm, depthMm, heightMm: 2600 };
  const items = Object.entries(descriptionsByWall).flatMap(([wall, descriptions]) =>
    descriptions.map((description, index) => ({
      ...buildItem(room, wall, description),
      id: `${wall}.${index}`,
    })),
  );
  const modules = items.filter((item) => !isObstacle(item));
  return createDesign({
    room,
    modules: modules.map((module, index) => ({ ...module, number: index + 1 })),
    obstacles: items.filter(isObstacle),
  });
}

/** Returns design rotated by 90°, so that what stood on the back wall stands on the left one. */
export function rotateDesign({ room, modules, obstacles }) {
  const rotateItem = (item) => ({
    ...item,
    xMm: item.zMm,
    zMm: room.widthMm - item.xMm,
    rotationDeg: (item.rotationDeg + 90) % 360,
  });
  return createDesign({
    room: { ...room, widthMm: room.depthMm, depthMm: room.widthMm },
    modules: modules.map(rotateItem),
    obstacles: obstacles.map(rotateItem),
  });
}

function listRun(startMm, constructionOptions, keysAndWidths) {
  let endMm = startMm;
  return keysAndWidths.map(([key, widthMm]) => {
    endMm += widthMm;
    return [key, endMm - widthMm, { widthMm, constructionOptions }];
  });
}

export const FURNISHED_ROOMS = {
  whiteKitchen: buildFurnishedRoom([3700, 2600], {
    back: [
      ['@column', 0],
      ...listRun(200, {}, [
        ['drawerBank', 600],
        ['sinkBase', 1200],
      ]),
      ['@window', 850, { widthMm: 1100, yMm: 1200, heightMm: 900 }],
      ['@stove', 2020],
      ['@hood', 2100],
      ['@fridge', 2900],
      ['@socket', 400],
      ['wall', 200, { widthMm: 600 }],
      ['flapWall', 2000, { widthMm: 800, heightMm: 450, yMm: 1750 }],
    ],
  }),
  cornerKitchen: buildFurnishedRoom([3400, 2600], {
    back: [
      ...listRun(0, SAGE, [
        ['cornerBase', 1050],
        ['sinkBase', 1150],
        ['drawerBank', 500],
        ['tower', 680],
      ]),
      ...listRun(0, OAK, [
        ['cornerWall', 900],
        ['wall', 900],
        ['wall', 900],
      ]),
    ],
    left: [
      ...listRun(20, SAGE, [
        ['fridge', 900],
        ['cooktopBase', 800],
        ['spiceRack', 310],
      ]),
      ...listRun(1720, OAK, [['wall', 510]]),
    ],
    right: [['@window', 1000]],
  }),
  uKitchen: buildFurnishedRoom([2700, 3000], {
    back: [
      ...listRun(570, OAK, [
        ['sinkBase', 1000],
        ['drawerBank', 560],
      ]),
      ['@window', 750],
    ],
    left: [
      ...listRun(1000, OAK, [
        ['drawerBank', 600],
        ['cooktopBase', 800],
        ['base', 600],
      ]),
      ...listRun(1000, {}, [
        ['wall', 1000],
        ['wall', 1000],
      ]),
    ],
    right: [
      ...listRun(0, OAK, [
        ['base', 600],
        ['base', 750],
        ['tower', 650],
      ]),
      ...listRun(0, { frontStyle: 'glass' }, [
        ['wall', 550],
        ['wall', 800],
      ]),
    ],
  }),
  galleyKitchen: buildFurnishedRoom([3200, 2300], {
    back: [
      ...listRun(0, SAGE, [
        ['base', 800],
        ['sinkBase', 1200],
        ['drawerBank', 600],
      ]),
      ...listRun(0, {}, [
        ['wall', 800],
        ['wall', 900],
        ['wall', 900],
      ]),
    ],
    front: listRun(600, SAGE, [
      ['fridge', 900],
      ['cooktopBase', 900],
      ['drawerBank', 800],
    ]),
    left: [['@window', 700, { widthMm: 900 }]],
  }),
  bedroom: buildFurnishedRoom([3200, 3600], {
    back: [
      [
        'slidingWardrobe',
        20,
        { widthMm: 2400, constructionOptions: { ...OAK, frontStyle: 'mirror' } },
      ],
    ],
    left: [['@bed', 500]],
    right: [['@window', 1300]],
    front: [['@door', 200]],
  }),
  bathroom: buildFurnishedRoom([1300, 2200], {
    back: [
      ['vanity', 250, { constructionOptions: ALL_OAK }],
      ['mirrorCabinet', 250],
    ],
    right: [['@window', 900, { widthMm: 600, heightMm: 600, yMm: 1500 }]],
    front: [['@door', 400, { widthMm: 700 }]],
  }),
  office: buildFurnishedRoom([3200, 3000], {
    back: [
      ['bookcase', 100, { constructionOptions: ALL_OAK }],
      ['desk', 950, { widthMm: 1500, constructionOptions: ALL_OAK }],
      ['nightstand', 1950, { constructionOptions: SAGE }],
      ['floatingShelf', 1250],
      ['@beam', 0, { widthMm: 3200, yMm: 2300 }],
    ],
    right: [['@window', 1100]],
    left: [['@door', 1300]],
  }),
  livingRoom: buildFurnishedRoom([3400, 3600], {
    back: [
      ['slattedPanel', 700, { widthMm: 1800, heightMm: 2400, yMm: 0, constructionOptions: OAK }],
      ['lowUnit', 700, { widthMm: 1800, fromWallMm: 70, constructionOptions: SAGE }],
    ],
    left: [['@window', 1500]],
  }),
};
