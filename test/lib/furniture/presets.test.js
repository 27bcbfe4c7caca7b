import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { getHandleBox, isFrontPart } from '../../../lib/furniture/drawnParts';
import { getKindName } from '../../../lib/furniture/labels';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { createPresetModule, MODULE_PRESETS } from '../../../lib/furniture/presets';
import { getModuleTraits } from '../../../lib/furniture/traits';
import { isOverlapping } from '../../../lib/geometry/boxes';
import { createI18n } from '../../../locales';
import { buildTestDecor } from '../../support/cutListFixtures';
import {
  buildWithOptions,
  countHardwareType,
  findPart,
  getSize,
  listRoleParts,
} from './support/inspectParts';

const SETTINGS = { constructionDefaults: {}, sheetPrices: [], trimMm: 0 };

function createFromPreset(key, { previousModule, ...settings } = {}) {
  const preset = MODULE_PRESETS.find((entry) => entry.key === key);
  return createPresetModule(preset, { settings: { ...SETTINGS, ...settings }, previousModule });
}

test('each preset has its own Portuguese name', () => {
  const { t } = createI18n('pt-BR');
  const names = MODULE_PRESETS.map(({ key }) => getKindName(t, createFromPreset(key)));

  expect(new Set(names.filter((name) => !name.includes('furniture.'))).size).toBe(names.length);
});

test('a new module copies the construction defaults', () => {
  const base = createFromPreset('base', { constructionDefaults: { doorGapMm: 4 } });

  expect(getSize(base, 'door1')).toEqual([596, 716]);
});

test('a new module splits its boards at the trimmed sheet size', () => {
  const panel = rebuildModule(createFromPreset('panel', { trimMm: 10 }), {
    widthMm: 1830,
    heightMm: 2400,
  });

  expect(listRoleParts(panel, 'cover')).toHaveLength(2);
});

test("a new module takes the previous module's materials and handle style", () => {
  const previousModule = buildWithOptions('base', {
    frontFinish: 'woodgrain',
    frontDecor: buildTestDecor('Freijó'),
    handleStyle: 'groove',
  });

  expect(findPart(createFromPreset('wall', { previousModule }), 'door1')).toMatchObject({
    finish: 'woodgrain',
    decor: { name: 'Freijó' },
    grooveEdge: 'bottom',
  });
});

test.each(['base', 'wall', 'flapWall', 'spiceRack', 'tower', 'lowUnit'])(
  'each handle of a new %s is drawn within the face of its front',
  (key) => {
    const module = createFromPreset(key);

    for (const front of module.parts.filter(isFrontPart)) {
      const box = getPartBox(front);
      const handle = getHandleBox(module, front);
      expect(handle.minZ).toBe(box.maxZ);
      expect(
        Math.min(
          handle.minX - box.minX,
          box.maxX - handle.maxX,
          handle.minY - box.minY,
          box.maxY - handle.maxY,
        ),
      ).toBeGreaterThan(0);
    }
  },
);

function describeParts({ parts }) {
  return parts.map((part) => `${part.label} ${part.widthMm}×${part.heightMm}×${part.thicknessMm}`);
}

test.each([
  [
    'desk',
    ['leftSide 600×720×15', 'rightSide 600×720×15', 'top 1200×600×30', 'modestyPanel 1170×300×15'],
  ],
  ['flatBoard', ['board 1200×400×18']],
  ['uprightBoard', ['board 600×2200×18']],
  ['floatingShelf', ['floatingShelf 900×250×36']],
])('a %s is %j', (key, expectedParts) => {
  expect(describeParts(createFromPreset(key))).toEqual(expectedParts);
});

test.each([
  [18, { thicknessMm: 36, isDoubled: true }],
  [25, { thicknessMm: 25, isDoubled: false }],
])('the top of a desk of %i mm boards is %j', (carcassThicknessMm, expectedTop) => {
  const desk = createFromPreset('desk', { constructionDefaults: { carcassThicknessMm } });

  expect(findPart(desk, 'top')).toMatchObject(expectedTop);
});

test('a floating shelf is a doubled board on concealed brackets', () => {
  expect(createFromPreset('floatingShelf').parts).toMatchObject([
    { isDoubled: true, hardwareItems: [{ type: 'shelfBracket', qty: 3 }] },
  ]);
});

test.each(['nightstand', 'chest'])('a %s has a top of its own and no worktop', (key) => {
  const module = createFromPreset(key);

  expect(getSize(module, 'top')).toEqual([module.widthMm, module.depthMm]);
  expect(getModuleTraits(module).hasWorktop).toBe(false);
});

test("a vanity's drawer leaves 160 mm free for the siphon, from the wall to its front", () => {
  const vanity = createFromPreset('vanity');
  const siphonBox = { minX: 320, maxX: 480, minY: 15, maxY: 420, minZ: 0, maxZ: 445 };

  expect(vanity.parts.filter((part) => isOverlapping(getPartBox(part), siphonBox))).toEqual([]);
  expect(countHardwareType(vanity, 'slide')).toBe(1);
});

test("one front end joins both boxes of a vanity's drawer", () => {
  expect(getSize(createFromPreset('vanity'), 'drawer1.frontEnd')).toEqual([770 - 26 - 30, 277]);
});

test.each(['cornerBase', 'cornerWall', 'cornerWardrobe'])(
  'the door of a %s covers 14 mm of its upright, as it would of a side',
  (key) => {
    const module = createFromPreset(key);
    const [door] = listRoleParts(module, 'door');

    expect(getPartBox(findPart(module, 'upright')).maxX - door.xMm).toBe(14);
  },
);

describe('a mirror cabinet', () => {
  const cabinet = createFromPreset('mirrorCabinet', { previousModule: createFromPreset('vanity') });

  test('has mirror doors without handles', () => {
    expect(listRoleParts(cabinet, 'door')).toMatchObject(Array(2).fill({ hasMirror: true }));
    expect(countHardwareType(cabinet, 'handle')).toBe(0);
  });

  test('does not take the handles off the next module', () => {
    expect(countHardwareType(createFromPreset('wall', { previousModule: cabinet }), 'handle')).toBe(
      2,
    );
  });
});
