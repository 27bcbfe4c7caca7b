import map from 'lodash/map';
import { findClientByName, getClient, listClients } from '../../repositories/clients';
import { insertRows } from '../../repositories/sql';
import { createTestDatabase } from '../support/createTestDatabase';
import { seedClient } from '../support/seedRecords';

test.each([
  'ipe',
  'IPÊ',
  ' casa  ipe ',
  'sao paulo',
  'ipe paulo',
  '999990000',
  '99999-0000',
  '+55 11 99999-0000',
  '+55 11 9999',
  '5511999990000',
  '011 99999-0000',
])('the query "%s" finds the client', async (query) => {
  const database = await createTestDatabase();
  await seedClient(database, { name: 'Casa Ipê', city: 'São Paulo', phone: '(11) 99999-0000' });
  await seedClient(database, { name: 'Padaria Central' });

  expect(await database.runQuery(listClients, { query })).toMatchObject([{ name: 'Casa Ipê' }]);
});

test.each(['davila', "d'avila", 'D’ÁVILA', 'd avila'])(
  'the query "%s" finds D’Ávila',
  async (query) => {
    const database = await createTestDatabase();
    await seedClient(database, { name: 'Ana D’Ávila' });

    expect(await database.runQuery(listClients, { query })).toHaveLength(1);
  },
);

test.each([
  [' casa  IPE', 'Casa Ipê'],
  ['Casa', undefined],
  ['Casa Ipê Amarelo', undefined],
])('findClientByName matches "%s" to %s', async (name, expectedName) => {
  const database = await createTestDatabase();
  await seedClient(database, { name: 'Casa Ipê', city: 'Campinas' });

  expect((await database.runQuery(findClientByName, name))?.name).toBe(expectedName);
});

test.each(['%', '_', "' OR 1=1 --"])('the query "%s" is matched as text', async (query) => {
  const database = await createTestDatabase();
  await seedClient(database);

  expect(await database.runQuery(listClients, { query })).toEqual([]);
});

test('sorts by name, ignoring case and accents', async () => {
  const database = await createTestDatabase();
  for (const name of ['Zona Sul', 'Ótica Nova', 'bazar', 'Ótica'])
    await seedClient(database, { name, city: 'Valinhos' });

  expect(map(await database.runQuery(listClients), 'name')).toEqual([
    'bazar',
    'Ótica',
    'Ótica Nova',
    'Zona Sul',
  ]);
});

test('stores a name with SQL syntax as typed', async () => {
  const database = await createTestDatabase();
  const client = await seedClient(database, { name: "D'Ávila'); DROP TABLE clients; --" });

  expect(await database.runQuery(getClient, client.id)).toMatchObject(client);
});

test('the next appointment is the earliest future one that is not done', async () => {
  const database = await createTestDatabase();
  const { id: clientId } = await seedClient(database);
  const appointments = [
    ['2001', false],
    ['2101', true],
    ['2103', false],
    ['2102', false],
  ].map(([year, done]) => ({
    id: year,
    clientId,
    type: 'visit',
    startsAt: `${year}-01-01T12:00:00.000Z`,
    leadMin: 0,
    done,
  }));
  await database.runTransaction(insertRows, 'appointments', appointments);

  expect(await database.runQuery(listClients)).toMatchObject([
    { nextAppointmentAt: '2102-01-01T12:00:00.000Z' },
  ]);
});
