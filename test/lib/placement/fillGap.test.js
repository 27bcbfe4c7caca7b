import { canFillGap, fillGap } from '../../../lib/placement/fillGap';
import { buildTestDesign, OPEN_ROOM, SQUARE_ROOM } from '../../support/buildDesigns';

test('makes a wardrobe as wide as its recess, without covers against the walls', () => {
  const design = buildTestDesign({ ...OPEN_ROOM, widthMm: 2694 }, [{ kind: 'wardrobe' }]);

  expect(fillGap(design, 'm1').modules[0]).toMatchObject({
    xMm: 0,
    widthMm: 2694,
    leftCover: false,
    rightCover: false,
  });
});

test('widens a module to the neighbours on both sides', () => {
  const design = buildTestDesign(SQUARE_ROOM, [
    {},
    { position: { alongWallMm: 700 } },
    { position: { alongWallMm: 1500 } },
  ]);

  expect(fillGap(design, 'm2').modules[1]).toMatchObject({ xMm: 600, widthMm: 900 });
});

test('is not offered on a wall with an open end', () => {
  const design = buildTestDesign(OPEN_ROOM, [{}]);

  expect(canFillGap(design, design.modules[0])).toBe(false);
});
