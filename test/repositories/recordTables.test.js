import range from 'lodash/range';
import { describeSchema, listRecordTables } from '../../repositories/backups';
import { FILE_COLUMNS } from '../../repositories/filePaths';
import { RECORD_TABLES, replaceRecords } from '../../repositories/recordTables';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedClient } from '../support/seedRecords';

async function createDatabaseWithClients(clientCount) {
  const database = await createTestDatabase();
  for (const index of range(clientCount)) await seedClient(database, { name: `Client ${index}` });
  return database;
}

function listClientRows(connection) {
  return connection.getAllAsync('SELECT rowid, * FROM clients');
}

test('RECORD_TABLES names every table of the schema', async () => {
  const database = await createTestDatabase();

  expect([...RECORD_TABLES].sort()).toEqual(await database.runQuery(listRecordTables));
});

test('FILE_COLUMNS names every path column of the schema', async () => {
  const database = await createTestDatabase();

  const expectedColumns = (await database.runQuery(describeSchema))
    .filter(({ columnName }) => columnName.endsWith('Path'))
    .map(({ name, columnName }) => ({ table: name, column: columnName }));

  expect(FILE_COLUMNS).toEqual(expectedColumns);
});

test.each([0, 99, 100, 101, 250])('replaceRecords replaces 200 rows with %i', async (rowCount) => {
  const source = await createDatabaseWithClients(rowCount);
  const target = await createDatabaseWithClients(200);

  await source.runQuery((connection) =>
    target.runTransaction(replaceRecords, connection, jest.fn()),
  );

  expect(await target.runQuery(listClientRows)).toEqual(await source.runQuery(listClientRows));
});
