import { duplicateModule } from '../../../lib/placement/addModule';
import { addFiller } from '../../../lib/placement/fillers';
import { buildTestDesign, listWallDistances, SQUARE_ROOM } from '../../support/buildDesigns';

const BLIND_CORNER = { constructionOptions: { variant: 'blindCorner' } };

function listFillerWidths({ constructionOptions: { leftFillerMm, rightFillerMm } }) {
  return [leftFillerMm, rightFillerMm];
}

describe('a new module', () => {
  test('has a 50 mm filler where it meets the blind corner of the adjoining wall', () => {
    const { modules } = buildTestDesign(SQUARE_ROOM, [BLIND_CORNER, { wall: 'left' }]);

    expect(listFillerWidths(modules[1])).toEqual([0, 50]);
  });

  test('has no filler beside a blind corner of its own wall', () => {
    const { modules } = buildTestDesign(SQUARE_ROOM, [BLIND_CORNER, {}]);

    expect(listFillerWidths(modules[1])).toEqual([0, 0]);
  });

  test('does not copy the filler of the module that it duplicates', () => {
    const design = buildTestDesign(SQUARE_ROOM, [BLIND_CORNER, { wall: 'left' }]);

    const { modules } = duplicateModule(design, 'm2', 'copy');

    expect(listFillerWidths(modules[2])).toEqual([0, 0]);
  });
});

describe('addFiller', () => {
  test('pushes the run while the wall has room', () => {
    const design = addFiller(buildTestDesign(SQUARE_ROOM, [{}, {}]), 'm1', 'left');

    expect(listWallDistances(design)).toEqual([0, 650]);
  });

  test.each([
    { roomWidthMm: 1200, moduleId: 'm1', side: 'left', expectedWidthsMm: [550, 600] },
    { roomWidthMm: 1200, moduleId: 'm2', side: 'right', expectedWidthsMm: [600, 550] },
    { roomWidthMm: 1220, moduleId: 'm1', side: 'left', expectedWidthsMm: [570, 600] },
  ])(
    'narrows $moduleId by what a $roomWidthMm mm wall lacks for a $side filler',
    ({ roomWidthMm, moduleId, side, expectedWidthsMm }) => {
      const design = buildTestDesign({ ...SQUARE_ROOM, widthMm: roomWidthMm }, [{}, {}]);

      const { modules } = addFiller(design, moduleId, side);

      expect(modules.map(({ widthMm }) => widthMm)).toEqual(expectedWidthsMm);
    },
  );
});
