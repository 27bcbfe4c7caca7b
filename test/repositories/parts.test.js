import { sample } from 'fast-check';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { addCustomPart, editPart, removePart } from '../../lib/furniture/partEdits';
import { VARIANTS_BY_KIND } from '../../lib/furniture/schemas';
import { getDesign } from '../../repositories/designs';
import { createModuleArbitrary } from '../lib/furniture/support/moduleArbitraries';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildTestDecor } from '../support/cutListFixtures';
import { buildTestModule, seedProject } from '../support/seedRecords';

async function storeAndRead(modules) {
  const database = await createTestDatabase();
  const project = await seedProject(database, { modules });
  return (await database.runQuery(getDesign, project.id)).modules;
}

test.each(Object.keys(VARIANTS_BY_KIND))(
  'stored %s modules read back equal to the built ones',
  async (kind) => {
    const modules = sample(createModuleArbitrary(kind), 10).map((module, index) => ({
      ...module,
      number: index + 1,
    }));

    expect(await storeAndRead(modules)).toEqual(modules);
  },
);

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
  const edited = editPart(buildTestModule('base'), 'shelf1', { ...fields, yMm: 200 });
  const module = addCustomPart(removePart(edited, 'back'), { ...fields, name: '007' });

  const [storedModule] = await storeAndRead([module]);

  expect(storedModule.parts).toEqual(module.parts);
  expect(rebuildModule(storedModule).parts).toEqual(module.parts);
});
