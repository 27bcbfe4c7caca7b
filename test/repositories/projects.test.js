import map from 'lodash/map';
import {
  advanceProjectStatus,
  getProject,
  listProjects,
  updateProject,
} from '../../repositories/projects';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedClient, seedProject } from '../support/seedRecords';

jest.useFakeTimers();

test('lists the most recently changed project first', async () => {
  const database = await createTestDatabase();
  const kitchen = await seedProject(database);
  jest.advanceTimersByTime(1000);
  await seedProject(database, { name: 'Bedroom' });
  jest.advanceTimersByTime(1000);

  await database.runTransaction(updateProject, kitchen.id);

  expect(map(await database.runQuery(listProjects), 'name')).toEqual(['Kitchen', 'Bedroom']);
});

test('a query can combine the project and client names', async () => {
  const database = await createTestDatabase();
  const client = await seedClient(database, { name: 'Edifício Aurora' });
  const project = await seedProject(database, { clientId: client.id });
  await seedProject(database);

  expect(await database.runQuery(listProjects, { query: 'edificio kitchen' })).toMatchObject([
    project,
  ]);
});

test.each([
  ['draft', 'quoted'],
  ['delivered', 'delivered'],
])('advancing a %s project to quoted leaves it %s', async (status, expectedStatus) => {
  const database = await createTestDatabase();
  const project = await seedProject(database, { status });

  await database.runTransaction(advanceProjectStatus, project.id, 'quoted');

  expect((await database.runQuery(getProject, project.id)).status).toBe(expectedStatus);
});
