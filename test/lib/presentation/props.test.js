import { listDrawnParts } from '../../../lib/furniture/drawnParts';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { MODULE_PRESETS } from '../../../lib/furniture/presets';
import { isOverlapping } from '../../../lib/geometry/boxes';
import { getDiagonal } from '../../../lib/geometry/points';
import { listModuleProps } from '../../../lib/presentation/moduleProps';
import { PROPS } from '../../../lib/presentation/propShapes';
import { getPlacementBox, listRoomProps } from '../../../lib/presentation/roomProps';
import { getStyleSurfaces, resolveStyle } from '../../../lib/presentation/styles';
import { createObstacle } from '../../../lib/rooms/obstacleTypes';
import { buildSceneModel } from '../../../lib/scene/sceneModel';
import { buildFurnishedRoom, FURNISHED_ROOMS } from '../../support/furnishedRooms';
import { listRoleParts } from '../furniture/support/inspectParts';

const { bedroom, cornerKitchen, livingRoom } = FURNISHED_ROOMS;

function listPlacements(design) {
  const style = resolveStyle(design, null);
  return listRoomProps(buildSceneModel(design), getStyleSurfaces(design, style).worktop);
}

test('no prop of any preset intersects a part', () => {
  const props = MODULE_PRESETS.flatMap(({ key }) => {
    const design = buildFurnishedRoom([4000, 4000], { back: [[key, 100]] });
    const partBoxes = listDrawnParts(design.modules[0]).map(getPartBox);
    return listModuleProps(design.modules[0], design).map(({ box }) => ({
      key,
      isIntersecting: partBoxes.some((partBox) => isOverlapping(partBox, box)),
    }));
  });

  expect(props.length).toBeGreaterThan(30);
  expect(props.filter(({ isIntersecting }) => isIntersecting)).toEqual([]);
});

test('clothes hang from every hanger', () => {
  const [wardrobe] = bedroom.modules;
  const rodBoxes = listRoleParts(wardrobe, 'hanger').map(getPartBox);

  const propBoxes = listModuleProps(wardrobe, bedroom).map(({ box }) => box);

  expect(rodBoxes).not.toEqual([]);
  expect(propBoxes).toEqual(
    expect.arrayContaining(
      rodBoxes.map(({ minX, minY }) => expect.objectContaining({ minX, maxY: minY })),
    ),
  );
});

test('a wide panel gets a TV', () => {
  const [{ box }] = listModuleProps(livingRoom.modules[0], livingRoom);

  expect(getDiagonal(box)).toEqual([1230, 710, 80]);
});

test('a panel at the head of a bed gets no TV', () => {
  const design = { ...livingRoom, obstacles: [createObstacle('bed', { xMm: 800, zMm: 600 })] };

  expect(listModuleProps(design.modules[0], design)).toEqual([]);
});

test('a plant takes the free side of the furniture', () => {
  const design = buildFurnishedRoom([3000, 3000], {
    back: [['wardrobe', 1100, { widthMm: 1800 }]],
  });

  const plant = listPlacements(design).find(({ solids }) => solids === PROPS.floorPlant.solids);

  expect(plant.box.maxX).toBeLessThan(1100);
});

test('no rug lies under a bed', () => {
  expect(listPlacements(bedroom).map(({ solids }) => solids)).not.toContain(PROPS.rug.solids);
});

test('the splashback of an L kitchen runs into the corner on both walls', () => {
  const cornerBox = { minX: 0, maxX: 1, minY: 1000, maxY: 1001, minZ: 0, maxZ: 1 };

  const placements = listPlacements(cornerKitchen).filter((placement) =>
    isOverlapping(getPlacementBox(placement), cornerBox),
  );

  expect(placements.map(({ wall }) => wall)).toEqual(['back', 'left']);
});
