import { sample } from 'fast-check';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { changeOptions } from '../../lib/furniture/changeOptions';
import { addCustomPart, removePart } from '../../lib/furniture/partEdits';
import { createTemplateModule } from '../../lib/furniture/presets';
import { MODULE_KINDS, moduleTemplateSchema } from '../../lib/records/module';
import { getDesign } from '../../repositories/designs';
import { insertModuleTemplate, listModuleTemplates } from '../../repositories/moduleTemplates';
import { editLabelledPart } from '../lib/furniture/support/inspectParts';
import { createModuleArbitrary } from '../lib/furniture/support/moduleArbitraries';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildTestDecor } from '../support/cutListFixtures';
import { buildTestModule, seedProject } from '../support/seedRecords';

async function storeAndRead(modules) {
  const database = await createTestDatabase();
  const project = await seedProject(database, { modules });
  return (await database.runQuery(getDesign, project.id)).modules;
}

test.each(MODULE_KINDS)('stored %s modules read back equal to the built ones', async (kind) => {
  const modules = sample(createModuleArbitrary(kind), 10).map((module, index) => ({
    ...module,
    number: index + 1,
  }));

  expect(await storeAndRead(modules)).toEqual(modules);
});

test('stored overrides rebuild the same edited, removed and custom parts', async () => {
  const fields = {
    widthMm: 500,
    heightMm: 300,
    thicknessMm: 36,
    finish: 'woodgrain',
    decor: buildTestDecor('Pau-d\'arco "claro"'),
    hasMirror: true,
    isDoubled: true,
    grainLocked: false,
    bandEdges: { top: false, right: true, bottom: true, left: false },
  };
  const edited = editLabelledPart(buildTestModule('base'), 'shelf1', { ...fields, yMm: 200 });
  const module = addCustomPart(removePart(edited, 'back'), { ...fields, name: '007' });

  const [storedModule] = await storeAndRead([module]);

  expect(storedModule.parts).toEqual(module.parts);
  expect(rebuildModule(storedModule).parts).toEqual(module.parts);
});

describe('a stored template', () => {
  const settings = { constructionDefaults: {}, sheetPrices: [], trimMm: 0 };
  const decor = buildTestDecor('Freijó');
  const wardrobe = changeOptions(buildTestModule('wardrobe', { xMm: 900 }), { bayCount: 3 });
  const module = editLabelledPart(wardrobe, 'bay3.door1', { finish: 'woodgrain', decor });

  async function storeTemplate() {
    const database = await createTestDatabase();
    await database.runTransaction(insertModuleTemplate, { id: 't1', name: 'Closet', module });
    return database;
  }

  test('makes a module of its name with the same parts', async () => {
    const [template] = await (await storeTemplate()).runQuery(listModuleTemplates);

    expect(createTemplateModule(moduleTemplateSchema.parse(template), { settings })).toMatchObject({
      name: 'Closet',
      xMm: 0,
      parts: module.parts,
    });
  });

  test('whose JSON cannot be read is listed without a module', async () => {
    const database = await storeTemplate();
    await database.runTransaction((connection) =>
      connection.runAsync(`UPDATE moduleTemplates SET moduleJson = '{"kind": "war'`),
    );

    expect(await database.runQuery(listModuleTemplates)).toEqual([{ id: 't1', name: 'Closet' }]);
  });
});
