import uniq from 'lodash/uniq';
import { rebuildModule } from '../../lib/furniture/buildModuleParts';
import { getSurfaceName } from '../../lib/furniture/labels';
import { listOfferedDecors } from '../../lib/materials/decors';
import { getDecorName } from '../../lib/materials/labels';
import { listDecors, saveDecor } from '../../repositories/decors';
import { listProjectModules } from '../../repositories/modules';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildTestDecor, t } from '../support/cutListFixtures';
import { CATALOGUE_PROJECTS, openDatabaseFixture } from '../support/releasedFixtures';
import { buildTestModule, seedProject } from '../support/seedRecords';

const FREIJO = buildTestDecor('Freijó');

async function seedFreijoProject() {
  const database = await createTestDatabase();
  const constructionOptions = { frontFinish: 'woodgrain', frontDecor: FREIJO };
  const project = await seedProject(database, {
    modules: [buildTestModule('base', { constructionOptions })],
  });
  async function changeDecor(changes) {
    const decor = (await database.runQuery(listDecors)).find(({ id }) => id === FREIJO.id);
    await database.runTransaction(saveDecor, { ...decor, ...changes });
  }
  const readModule = async () => (await database.runQuery(listProjectModules, project.id))[0];
  return { database, changeDecor, readModule };
}

function findDoor(module) {
  return module.parts.find(({ role }) => role === 'door');
}

test.each([
  ['coloured', 14],
  ['woodgrain', 7],
])('a new install offers named %s swatches', async (finish, expectedCount) => {
  const decors = listOfferedDecors(await (await createTestDatabase()).runQuery(listDecors));
  const names = decors
    .filter((decor) => decor.finish === finish)
    .map((decor) => getDecorName(t, decor));

  expect(names.filter((name) => !name.includes('swatches'))).toHaveLength(expectedCount);
});

test('a new decor is stored with the first module that has it', async () => {
  const { database } = await seedFreijoProject();

  expect((await database.runQuery(listDecors))[0]).toMatchObject(FREIJO);
});

test('a new name and colour reach the stored options and parts', async () => {
  const { changeDecor, readModule } = await seedFreijoProject();
  const changes = { name: 'Louro Freijó', color: '#112233' };

  await changeDecor(changes);

  const module = await readModule();
  expect([module.constructionOptions.frontDecor, findDoor(module).decor]).toMatchObject([
    changes,
    changes,
  ]);
});

test('parts keep an archived decor', async () => {
  const { changeDecor, readModule } = await seedFreijoProject();

  await changeDecor({ isArchived: true });

  expect(findDoor(await readModule()).decor).toEqual(FREIJO);
});

describe('the version 1 catalogue', () => {
  let database;

  beforeAll(async () => {
    ({ database } = await openDatabaseFixture('version-1-catalogue'));
  });

  function readModules(projectName) {
    const { id } = CATALOGUE_PROJECTS.find(({ name }) => name === projectName);
    return database.runQuery(listProjectModules, id);
  }

  test('gives one decor for each finish and folded name, in its shade', async () => {
    const namedDecors = (await database.runQuery(listDecors)).filter(({ name }) => name);

    expect(namedDecors.map(({ name, color }) => `${name} ${color}`)).toEqual([
      'Azul Profundo #34465F',
      'Carvalho #C9A27A',
      'Freijó #C9A27A',
      'Grafite #5A5E64',
      'Verde Sálvia #8FA8A0',
    ]);
  });

  test('turns unnamed shades into their swatches', async () => {
    const parts = (await readModules('Unnamed colours')).flatMap((module) => module.parts);

    expect(uniq(parts.map((part) => getSurfaceName(t, part))).sort()).toEqual([
      'Metal',
      'Navy',
      'Terracotta',
      'White',
      'Woodgrain',
    ]);
  });

  test.each(['Options', 'Part edits', 'Unnamed colours'])(
    'rebuilds %s in the same decors',
    async (projectName) => {
      const modules = await readModules(projectName);
      const listSurfaces = ({ parts }) =>
        parts
          .filter((part) => part.decor)
          .map((part) => `${part.key} ${part.decor.id}`)
          .sort();

      expect(modules.map((module) => listSurfaces(rebuildModule(module)))).toEqual(
        modules.map(listSurfaces),
      );
    },
  );
});
