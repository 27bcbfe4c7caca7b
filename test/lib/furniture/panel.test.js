import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { buildTestModule } from '../../support/seedRecords';
import {
  buildWithOptions,
  editLabelledPart,
  findPart,
  listRoleParts,
  listSizes,
} from './support/inspectParts';

test.each([
  [30, 15, 40],
  [30, 10, 45],
  [50, 20, 26],
])(
  'an 1800 mm panel with slats of %i and gaps of %i has %i slats',
  (slatWidthMm, slatGapMm, expectedCount) => {
    const panel = buildWithOptions(
      'panel',
      { hasSlats: true, slatWidthMm, slatGapMm },
      { heightMm: 2400 },
    );

    expect(listSizes(panel, 'slat')).toEqual(Array(expectedCount).fill([slatWidthMm, 2400]));
  },
);

test('battens are at most 600 mm apart', () => {
  expect(listRoleParts(buildTestModule('panel'), 'batten').map((batten) => batten.yMm)).toEqual([
    1290, 870, 450, 30,
  ]);
});

test('a plain panel without battens is one board', () => {
  expect(buildWithOptions('panel', { hasBattens: false }).parts).toMatchObject([
    { widthMm: 1800, heightMm: 1400, thicknessMm: 18 },
  ]);
});

test('a white panel that fits the sheet when rotated stays whole', () => {
  expect(listSizes(buildTestModule('panel', { widthMm: 2401 }), 'cover')).toEqual([[2401, 1400]]);
});

describe('a woodgrain panel wider than the sheet', () => {
  const panel = buildWithOptions('panel', { frontFinish: 'woodgrain' }, { widthMm: 2401 });

  test('is split, to keep its grain vertical', () => {
    expect(listSizes(panel, 'cover')).toEqual([
      [1201, 1400],
      [1200, 1400],
    ]);
  });

  test('has no banding at the joint', () => {
    expect(listRoleParts(panel, 'cover').map((part) => part.bandEdges)).toMatchObject([
      { left: true, right: false },
      { left: false, right: true },
    ]);
  });
});

test('the board follows the front thickness', () => {
  const panel = rebuildModule(buildTestModule('panel'), {
    constructionOptions: { frontThicknessMm: 15 },
  });

  expect(findPart(panel, 'panel').thicknessMm).toBe(15);
});

test('the depth follows an edit of the thickness of the board', () => {
  expect(editLabelledPart(buildTestModule('panel'), 'panel', { thicknessMm: 25 }).depthMm).toBe(25);
});

test('a depth that no board has is refused', () => {
  expect(() => buildTestModule('panel', { depthMm: 400 })).toThrow('lengthTooLarge {"maxMm":100}');
});
