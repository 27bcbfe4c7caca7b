import { rebuildModule } from '../../../lib/furniture/buildModuleParts';
import { getHandleBox, isFrontPart } from '../../../lib/furniture/drawnParts';
import { getKindName } from '../../../lib/furniture/labels';
import { getPartBox } from '../../../lib/furniture/partGeometry';
import { createPresetModule, MODULE_PRESETS } from '../../../lib/furniture/presets';
import { buildTestDecor } from '../../support/cutListFixtures';
import { buildWithOptions, findPart, getSize, listRoleParts } from './support/inspectParts';

const SETTINGS = { constructionDefaults: {}, sheetPrices: [], trimMm: 0 };

function createFromPreset(key, { previousModule, ...settings } = {}) {
  const preset = MODULE_PRESETS.find((entry) => entry.key === key);
  return createPresetModule(preset, { settings: { ...SETTINGS, ...settings }, previousModule });
}

test.each(MODULE_PRESETS)('a module from the preset $key is named after it', ({ key }) => {
  expect(getKindName((messageKey) => messageKey, createFromPreset(key))).toBe(
    `furniture.presets.${key}`,
  );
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
