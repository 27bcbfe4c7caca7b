import { getChangeTimes } from '../../../repositories/backups';
import { insertClient, listClients } from '../../../repositories/clients';
import { insertProject } from '../../../repositories/projects';
import { createTestDatabase } from '../../support/createTestDatabase';
import { seedClient } from '../../support/seedRecords';

async function insertAndFail(connection) {
  await insertClient(connection, { id: 'failed', name: 'Rolled back' });
  throw new Error('The task failed');
}

test('rolls back a transaction whose task rejects', async () => {
  const database = await createTestDatabase();

  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('The task failed');

  expect(await database.runQuery(listClients)).toEqual([]);
});

test('a rollback does not affect a concurrent transaction', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    seedClient(database, { name: 'Kept' }),
  ]);

  expect(await database.runQuery(listClients)).toMatchObject([{ name: 'Kept' }]);
});

test('enforces foreign keys', async () => {
  const database = await createTestDatabase();

  await expect(
    database.runTransaction(insertProject, { id: 'p', clientId: 'missing', name: 'Kitchen' }),
  ).rejects.toThrow('FOREIGN KEY');
});

test('notifies subscribers of commits only', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    seedClient(database),
    database.runQuery(listClients),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a full disk as the cause of the failure', async () => {
  const database = await createTestDatabase();
  await database.runQuery((connection) => connection.execAsync('PRAGMA max_page_count = 1'));

  await expect(seedClient(database, { notes: 'x'.repeat(100000) })).rejects.toThrow('disk is full');
});

describe('lastChangedAt', () => {
  const changePrices = (connection) => connection.runAsync('UPDATE sheetPrices SET priceCents = 1');

  test.each([
    ['runTransaction', changePrices, '2027-01-11T11:00:00.000Z'],
    ['runTransaction', listClients, null],
    ['runUntrackedTransaction', changePrices, null],
    ['runSilentTransaction', changePrices, null],
  ])('after %s(%p) is %s', async (methodName, task, expectedTimestamp) => {
    const database = await createTestDatabase();

    await database[methodName](task);

    expect((await database.runQuery(getChangeTimes)).lastChangedAt).toBe(expectedTimestamp);
  });
});
