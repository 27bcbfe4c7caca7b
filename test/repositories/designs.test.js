import { EMPTY_DESIGN, getCachedDesign, saveDesign } from '../../repositories/designs';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildTestModule, seedProject } from '../support/seedRecords';

let database;
let projectId;
let storedDesign;

// The clock stands still, so no write changes the project's updatedAt.
beforeEach(async () => {
  jest.useFakeTimers();
  database = await createTestDatabase();
  projectId = (await seedProject(database, { modules: [buildTestModule('base')] })).id;
  storedDesign = await database.runQuery(getCachedDesign, projectId);
});

afterEach(() => jest.useRealTimers());

test('returns the same object for an unchanged design', async () => {
  expect(await database.runQuery(getCachedDesign, projectId)).toBe(storedDesign);
});

test('reads again after a save in the same millisecond', async () => {
  await database.runTransaction(saveDesign, projectId, { storedDesign, design: EMPTY_DESIGN });

  expect(await database.runQuery(getCachedDesign, projectId)).toEqual(EMPTY_DESIGN);
});
