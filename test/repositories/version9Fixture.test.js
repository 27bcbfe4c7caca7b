// A failure here means that data which a released version stored no longer opens. Add a migration.
import { priceQuote } from '../../features/quotes/services/priceQuote';
import { isDamaged } from '../../lib/furniture/damage';
import { listRecordTables } from '../../repositories/backups';
import { listProjectModules } from '../../repositories/modules';
import { listProjects } from '../../repositories/projects';
import { getQuote, listProjectQuotes } from '../../repositories/quotes';
import { countAllRows } from '../../repositories/recordTables';
import {
  openDatabaseFixture,
  openFixtureConnection,
  restoreBackupFixture,
} from '../support/releasedFixtures';

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 9 %s', (_, openFixture) => {
  let services;
  let projectId;
  let modules;

  beforeAll(async () => {
    services = await openFixture('version-9');
    [{ id: projectId }] = await services.database.runQuery(listProjects);
    modules = await services.database.runQuery(listProjectModules, projectId);
  });

  test('has a readable module of each of its 34 presets', () => {
    expect(modules.filter((module) => !isDamaged(module))).toHaveLength(34);
  });

  test('keeps the rows of each of its tables', async () => {
    const source = await openFixtureConnection('version-9');
    const tables = await listRecordTables(source);
    const countRowsByTable = (connection) =>
      Promise.all(tables.map(async (table) => [table, await countAllRows(connection, [table])]));

    expect(await services.database.runQuery(countRowsByTable)).toEqual(
      await countRowsByTable(source),
    );
  });

  test('prices its unchanged revision at the total of the frozen quote', async () => {
    const [revision, frozenQuote] = await services.database.runQuery(listProjectQuotes, projectId);

    const { amounts } = await priceQuote(services, revision.id);

    expect(amounts.totalCents).toBe(frozenQuote.totalCents);
  });

  test('has a readable frozen quote', async () => {
    const [, { id }] = await services.database.runQuery(listProjectQuotes, projectId);

    expect((await services.database.runQuery(getQuote, id)).snapshot).not.toBeNull();
  });
});
