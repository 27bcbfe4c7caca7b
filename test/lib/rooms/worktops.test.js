import { listWorktops } from '../../../lib/rooms/worktops';
import { buildTestDesign, SQUARE_ROOM } from '../../support/buildDesigns';

function listLengths(items) {
  return listWorktops(buildTestDesign(SQUARE_ROOM, items)).map(({ lengthMm }) => lengthMm);
}

test.each([
  ['one over a run of bases', [{}, { kind: 'drawerBank' }, { kind: 'spiceRack' }], [1300]],
  ['none over a low unit or a wall cabinet', [{ presetKey: 'lowUnit' }, { kind: 'wall' }], []],
  ['two around a stove', [{}, { type: 'stove', position: { alongWallMm: 620 } }, {}], [620, 620]],
  ['one across a dishwasher', [{}, { type: 'dishwasher' }, {}], [1900]],
  ['one up to a wall that is 80 mm away', [{ position: { alongWallMm: 80 } }], [680]],
  ['two for bases of different heights', [{}, { heightMm: 600 }], [600, 600]],
  [
    'two that meet in a corner',
    [{ presetKey: 'cornerBase' }, { wall: 'left' }],
    [1000, 568 + 600 - 580],
  ],
])('gives %s', (_, items, expectedLengthsMm) => {
  expect(listLengths(items)).toEqual(expectedLengthsMm);
});
