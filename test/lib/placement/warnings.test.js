import { addFiller } from '../../../lib/placement/sideParts';
import { listPlacementWarnings } from '../../../lib/placement/warnings';
import { buildTestDesign, SQUARE_ROOM } from '../../support/buildDesigns';

const MID_WALL = { position: { alongWallMm: 1000 } };

function buildTallCarcass(heightMm) {
  const constructionOptions = { support: 'none' };
  return buildTestDesign(SQUARE_ROOM, [
    { kind: 'wardrobe', heightMm, depthMm: 600, yMm: 0, constructionOptions, ...MID_WALL },
  ]);
}

test('warns that a 2650 × 600 carcass cannot be stood up under a 2700 ceiling', () => {
  expect(listPlacementWarnings(buildTallCarcass(2650))).toMatchObject([
    { messageKey: 'design.warnings.tooTall', messageValues: { diagonalMm: 2717 } },
  ]);
});

test('does not warn about a 2600 × 600 carcass under a 2700 ceiling', () => {
  expect(listPlacementWarnings(buildTallCarcass(2600))).toEqual([]);
});

test('warns about a module that a smaller room leaves outside', () => {
  const design = {
    ...buildTestDesign(SQUARE_ROOM, [MID_WALL]),
    room: { ...SQUARE_ROOM, widthMm: 1599 },
  };

  expect(listPlacementWarnings(design)).toMatchObject([
    { messageKey: 'design.warnings.outsideRoom' },
  ]);
});

test('suggests a filler for a drawer bank against a side wall, and moves nothing', () => {
  const design = buildTestDesign(SQUARE_ROOM, [{ kind: 'drawerBank' }]);

  expect(listPlacementWarnings(design)).toMatchObject([
    { type: 'filler', direction: -1, item: { xMm: 0 } },
  ]);
});

test('suggests no filler for a sliding wardrobe with inner drawers against a side wall', () => {
  const design = buildTestDesign(SQUARE_ROOM, [{ presetKey: 'slidingWardrobe' }]);

  expect(listPlacementWarnings(design)).toEqual([]);
});

test('stops warning once the suggested filler is added', () => {
  const design = buildTestDesign(SQUARE_ROOM, [{ kind: 'drawerBank' }]);

  expect(listPlacementWarnings(addFiller(design, 'm1', -1))).toEqual([]);
});

test('suggests a filler for the run that meets a blind corner, and none for the corner', () => {
  const design = buildTestDesign(SQUARE_ROOM, [
    { kind: 'drawerBank', wall: 'left', position: { alongWallMm: 568 } },
    { presetKey: 'cornerBase' },
  ]);

  expect(listPlacementWarnings(design)).toMatchObject([
    { type: 'filler', direction: 1, item: { id: 'm1' } },
  ]);
});
