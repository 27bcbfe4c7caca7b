import { resizeRoom } from '../../../lib/placement/resizeRoom';
import { getFillerMm } from '../../../lib/placement/sideParts';
import {
  buildTestDesign,
  getPosition,
  listWallDistances,
  matchUserError,
  SQUARE_ROOM,
} from '../../support/buildDesigns';

const RIGHT_END = { position: { alongWallMm: 2400 } };

test.each([
  ['right', { widthMm: 3050 }],
  ['right', { widthMm: 2950 }],
  ['front', { depthMm: 3050 }],
])('a module and a window stay on the %s wall when the room becomes %j', (wall, size) => {
  const design = resizeRoom(
    buildTestDesign(SQUARE_ROOM, [{ wall }, { type: 'window', wall }]),
    size,
  );

  expect(['m1', 'o1'].map((id) => getPosition(design, id).fromWallMm)).toEqual([0, 0]);
});

test('a run that ends in the far corner stays in it', () => {
  const design = buildTestDesign(SQUARE_ROOM, [RIGHT_END, { side: 'left', neighbourId: 'm1' }, {}]);

  expect(listWallDistances(resizeRoom(design, { widthMm: 3050 }))).toEqual([2450, 1850, 0]);
});

test('a run from wall to wall stays where it starts', () => {
  const design = buildTestDesign(SQUARE_ROOM, [{ widthMm: 1500 }, { widthMm: 1500 }]);

  expect(resizeRoom(design, { widthMm: 3050 }).modules).toEqual(design.modules);
});

test.each([
  [3050, 100],
  [2990, 40],
])('the filler of a run from wall to wall follows a width of %i mm', (widthMm, expectedMm) => {
  const design = buildTestDesign(SQUARE_ROOM, [
    { widthMm: 1500 },
    { widthMm: 1450, constructionOptions: { rightFillerMm: 50 } },
  ]);

  expect(getFillerMm(resizeRoom(design, { widthMm }).modules[1], 1)).toBe(expectedMm);
});

test('a beam and a column still span the room', () => {
  const design = buildTestDesign(SQUARE_ROOM, [{ type: 'beam' }, { type: 'column' }]);

  expect(resizeRoom(design, { widthMm: 3050, heightMm: 2620 }).obstacles).toMatchObject([
    { xMm: 0, widthMm: 3050, yMm: 2320 },
    { xMm: 0, heightMm: 2620 },
  ]);
});

test('refuses a room that is 3 mm wide', () => {
  expect(() => resizeRoom(buildTestDesign(SQUARE_ROOM, []), { widthMm: 3 })).toThrow(
    matchUserError('design.errors.roomTooSmall', { minMm: 400 }),
  );
});
