// A failure here means that data which a released version stored no longer opens. Add a migration.
import { isDamaged } from '../../lib/furniture/damage';
import { describeSchema, getChangeTimes } from '../../repositories/backups';
import { listClients } from '../../repositories/clients';
import { getDesign } from '../../repositories/designs';
import { listFilePaths } from '../../repositories/filePaths';
import { getNote, listNotes } from '../../repositories/notes';
import { getProjectAccount } from '../../repositories/payments';
import { listProjects } from '../../repositories/projects';
import { getQuote, listProjectQuotes, updateQuote } from '../../repositories/quotes';
import { countAllRows } from '../../repositories/recordTables';
import { getSettings } from '../../repositories/settings';
import { createDatabase } from '../../services/database/createDatabase';
import { MIGRATIONS } from '../../services/database/migrations';
import { readStoredState } from '../support/backupActions';
import { createTestDatabase, dumpDatabase, loadDump } from '../support/createTestDatabase';
import { openSqliteConnection } from '../support/openSqliteConnection';
import {
  openDatabaseFixture,
  openFixtureConnection,
  restoreBackupFixture,
} from '../support/releasedFixtures';
import { seedPayment } from '../support/seedQuoteRecords';

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_, openFixture) => {
  let migratedDump;
  let database;
  let project;

  beforeAll(async () => {
    const services = await openFixture('version-1');
    migratedDump = await services.database.runQuery(dumpDatabase);
  });

  beforeEach(async () => {
    database = await loadDump(migratedDump);
    [project] = await database.runQuery(listProjects);
  });

  test('gets the schema of a new install', async () => {
    const newDatabase = await createTestDatabase();

    expect(await database.runQuery(describeSchema)).toEqual(
      await newDatabase.runQuery(describeSchema),
    );
  });

  test('has readable settings', async () => {
    expect(await database.runQuery(getSettings)).toMatchObject({
      workshopName: 'Marcenaria Cedro',
      nextQuoteNumber: 3,
      damagedFields: [],
    });
  });

  test('has a readable note', async () => {
    const [{ id }] = await database.runQuery(listNotes, project.id);

    expect(await database.runQuery(getNote, id)).toMatchObject({
      isSketchDamaged: false,
      dimensions: [{ valueMm: 2450, source: 'laser' }],
    });
  });

  test('has eight readable modules', async () => {
    const { modules } = await database.runQuery(getDesign, project.id);

    expect(modules.filter((module) => !isDamaged(module))).toHaveLength(8);
  });

  test('has all its parts', async () => {
    expect(await database.runQuery(countAllRows, ['parts'])).toBe(157);
  });

  test('has a readable frozen quote', async () => {
    const [, { id }] = await database.runQuery(listProjectQuotes, project.id);

    expect(await database.runQuery(getQuote, id)).toMatchObject({
      labourCents: 5000000001,
      marginPct: 33.33,
      hasDamagedTerms: false,
      currency: 'BRL',
      expiresOn: '2027-01-17',
      snapshot: { prices: { rooms: [{ labourCents: 5000000001 }] } },
    });
  });

  test('owes the total of its frozen quote on delivery, less what is paid', async () => {
    const [, { id, totalCents }] = await database.runQuery(listProjectQuotes, project.id);
    await database.runTransaction(updateQuote, id, { status: 'accepted' });

    await seedPayment(database, project.id, { amountCents: 10000 });

    expect(await database.runQuery(getProjectAccount, project.id, '2027-01-11')).toMatchObject({
      openInstalments: [{ amountCents: totalCents - 10000, anchor: 'delivery' }],
    });
  });
});

test('the version 1 backup holds every file that its records name', async () => {
  const { database, files } = await restoreBackupFixture('version-1');

  expect((await database.runQuery(listFilePaths)).filter(files.hasFile)).toHaveLength(4);
});

test('a later version migrates the backup before it restores it', async () => {
  const addInitialColumn = (connection) =>
    connection.execAsync(
      'ALTER TABLE clients ADD COLUMN initial TEXT; UPDATE clients SET initial = substr(name, 1, 1)',
    );
  const database = createDatabase(
    async () => openSqliteConnection(),
    [...MIGRATIONS, addInitialColumn],
  );
  await database.openConnection();

  const { rowsByTable } = await readStoredState(
    await restoreBackupFixture('version-1', { database }),
  );

  expect(rowsByTable.clients).toMatchObject([{ name: 'Casa Ipê', initial: 'C' }]);
});

describe('a version 1 database with a client named D’Ávila', () => {
  let database;

  beforeEach(async () => {
    const connection = await openFixtureConnection('version-1');
    await connection.execAsync(
      "UPDATE clients SET name = 'D’Ávila', searchText = 'd’avila' || char(10)",
    );
    database = createDatabase(async () => connection);
    await database.openConnection();
  });

  test('finds the client without the apostrophe', async () => {
    expect(await database.runQuery(listClients, { query: 'davila' })).toHaveLength(1);
  });

  test('dates its last change from its newest record, a quote', async () => {
    const [project] = await database.runQuery(listProjects);
    const [{ createdAt }] = await database.runQuery(listProjectQuotes, project.id);

    expect(await database.runQuery(getChangeTimes)).toMatchObject({ lastChangedAt: createdAt });
  });
});
