import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../../lib/furniture/changeOptions';
import { listLostEdits } from '../../../lib/furniture/partEdits';
import { setDrawerHeight } from '../../../lib/furniture/zones/fittingEdits';
import { buildTestModule } from '../../support/seedRecords';
import {
  editLabelledPart,
  getSize,
  listRoleParts,
  listSizes,
  listZoneIds,
  removeLabelledPart,
} from './support/inspectParts';

const base = buildTestModule('base', { widthMm: 800 });
const WOODGRAIN = { finish: 'woodgrain' };

function listWoodgrainLabels({ parts }) {
  return parts.filter(({ finish }) => finish === 'woodgrain').map(({ label }) => label);
}

test.each([2, 3, 5, 6])(
  'the top and bottom drawers of four keep their edits among %i',
  (drawerCount) => {
    const bank = ['drawer1.front', 'drawer4.front'].reduce(
      (module, label) => editLabelledPart(module, label, WOODGRAIN),
      buildTestModule('drawerBank'),
    );

    expect(listWoodgrainLabels(changeOptions(bank, { drawerCount }))).toEqual([
      'drawer1.front',
      `drawer${drawerCount}.front`,
    ]);
  },
);

test('the bottom drawer keeps its typed height when a drawer is added', () => {
  const bank = buildTestModule('drawerBank');
  const sizedBank = setDrawerHeight(bank, listZoneIds(bank, 'drawers')[0], 3, 240);

  expect(getSize(changeOptions(sizedBank, { drawerCount: 5 }), 'drawer5.front')).toEqual(
    getSize(sizedBank, 'drawer4.front'),
  );
});

describe('a third door on a base with an edited door and no shelf', () => {
  const edited = removeLabelledPart(editLabelledPart(base, 'door2', WOODGRAIN), 'shelf1');
  const widened = changeOptions(edited, { doorCount: 3 });

  test('leaves the edit on the second door', () => {
    expect(listWoodgrainLabels(widened)).toEqual(['bay1.door2']);
  });

  test('brings no shelf back', () => {
    expect(listRoleParts(widened, 'shelf')).toEqual([]);
  });
});

describe('the backs of a wardrobe', () => {
  const wardrobe = buildTestModule('wardrobe');

  test.each([
    [{ widthMm: 2700 }, ['bay2.back']],
    [{ heightMm: 2900 }, ['bay2.back.piece1', 'bay2.back.piece2']],
  ])('keep the woodgrain in bay 2 through %j', (size, expectedLabels) => {
    const edited = editLabelledPart(wardrobe, 'bay2.back', WOODGRAIN);

    expect(listWoodgrainLabels(rebuildModule(edited, size))).toEqual(expectedLabels);
  });

  test.each([{ widthMm: 2700 }, { widthMm: 900 }, { heightMm: 2900 }])(
    'stay removed through %j',
    (size) => {
      const backless = ['bay1.back', 'bay2.back'].reduce(removeLabelledPart, wardrobe);

      expect(listRoleParts(rebuildModule(backless, size), 'back')).toEqual([]);
    },
  );
});

describe('a 2000 mm square panel that grows to 2800 mm, and is then split the other way', () => {
  const panel = buildTestModule('panel', { widthMm: 2000, heightMm: 2000 });
  const edited = editLabelledPart(panel, 'panel.piece2', { heightMm: 1800 });
  const resized = rebuildModule(edited, { heightMm: 2800 });

  test('drops the height typed for a piece', () => {
    expect(listSizes(resized, 'cover')).toEqual(Array(2).fill([2000, 1400]));
  });

  test('reports that piece', () => {
    expect(listLostEdits(edited, resized).editedParts).toMatchObject([{ label: 'panel.piece2' }]);
  });

  test('reports that a removed piece is back', () => {
    const halved = removeLabelledPart(panel, 'panel.piece2');

    expect(listLostEdits(halved, rebuildModule(halved, { heightMm: 2800 }))).toMatchObject({
      editedParts: [],
      returnedParts: [{ label: 'panel.piece2' }],
    });
  });
});

describe('narrowing a base to one door, after its second door was edited', () => {
  const edited = editLabelledPart(base, 'door2', { finish: 'woodgrain' });
  const narrowed = rebuildModule(edited, { widthMm: 500 });

  test('reports that door', () => {
    expect(listLostEdits(edited, narrowed).editedParts).toMatchObject([{ label: 'door2' }]);
  });

  test('drops the edit', () => {
    expect(rebuildModule(narrowed, { widthMm: 800 })).toEqual(base);
  });
});
