import { createShelves } from '../../../lib/furniture/zones/zoneTree';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildPreset,
  buildWithOptions,
  buildWithZone,
  countHardwareType,
  findPart,
  listRoleParts,
} from './support/inspectParts';

test('the sides are banded on the front and both ends', () => {
  expect(findPart(buildTestModule('wall'), 'leftSide').bandEdges).toEqual({
    top: true,
    right: true,
    bottom: true,
    left: false,
  });
});

test.each([15, 18])('a hanging rail of %i mm fits behind the grooved back', (thicknessMm) => {
  const wall = buildWithOptions('wall', { carcassThicknessMm: thicknessMm });

  expect(findPart(wall, 'hangingRail')).toMatchObject({ zMm: 0, thicknessMm, heightMm: 80 });
  expect(findPart(wall, 'back').zMm).toBe(thicknessMm);
});

test('a handle groove is on the bottom edge of the doors', () => {
  const wall = buildWithOptions('wall', { handleStyle: 'groove' });

  expect(findPart(wall, 'door1')).toMatchObject({ yMm: 26, heightMm: 672, grooveEdge: 'bottom' });
});

test('a flap door spans the width, on top hinges and two stays', () => {
  const wall = buildPreset('flapWall');

  expect(listRoleParts(wall, 'door')).toMatchObject([{ widthMm: 797, motion: { edge: 'top' } }]);
  expect(countHardwareType(wall, 'flapStay')).toBe(2);
});

test('an open module has no doors', () => {
  expect(listRoleParts(buildPreset('openWall'), 'door')).toEqual([]);
});

test('a blind panel covers an adjoining wall module', () => {
  expect(findPart(buildPreset('cornerWall'), 'blindPanel').widthMm).toBe(418);
});

test('a steel dish rack is hardware', () => {
  const wall = buildWithZone('wall', { contents: { ...createShelves(), style: 'steelDishRack' } });

  expect(listRoleParts(wall, 'dishShelf')).toMatchObject([
    { finish: 'metal', hardwareItems: [{ type: 'dishRack', qty: 1 }] },
  ]);
});

test('a board dish rack is a shelf banded all round', () => {
  const wall = buildWithZone('wall', { contents: { ...createShelves(), style: 'boardDishRack' } });

  expect(listRoleParts(wall, 'dishShelf')).toMatchObject([
    {
      finish: 'white',
      widthMm: 769,
      heightMm: 309,
      bandEdges: { top: true, right: true, bottom: true, left: true },
    },
  ]);
});
