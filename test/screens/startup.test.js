import { readFileSync } from 'node:fs';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { FILE_TYPES } from '../../constants/storage';
import { createDatabase } from '../../services/database/createDatabase';
import { MIGRATIONS } from '../../services/database/migrations';
import { copySeededWorkshop } from '../support/copySeededWorkshop';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { createTestServices, PICKED_IMAGE_URI } from '../support/createTestServices';
import { executeSqlInFile, openSqliteConnection } from '../support/openSqliteConnection';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const FAILING_MIGRATION = 'DELETE FROM clients; ALTER TABLE missingTable ADD COLUMN name TEXT';

let databasePath;
let services;

beforeEach(async () => {
  databasePath = path.join(createTemporaryDirectory(), 'esquadro.db');
  services = await createTestServices((await copySeededWorkshop(databasePath)).storage);
  await services.database.closeConnection();
});

async function renderFailedStartup(
  migrationScripts = [],
  connection = openSqliteConnection(databasePath),
) {
  const addedMigrations = migrationScripts.map((sql) => () => connection.execAsync(sql));
  const database = createDatabase(async () => connection, [...MIGRATIONS, ...addedMigrations]);
  render(<App services={{ ...services, database }} />);
  await screen.findByText('Esquadro could not start');
}

describe('unreferenced files', () => {
  test('deletes only the files that no record names, of every type', async () => {
    const expectedPaths = [...services.files.urisByPath.keys()];
    for (const fileType of Object.values(FILE_TYPES)) {
      await services.files.importFile(PICKED_IMAGE_URI, fileType);
    }

    await renderApp(services);

    expect([...services.files.urisByPath.keys()]).toEqual(expectedPaths);
  });

  test('deletes temporary files', async () => {
    const deleteTemporaryFiles = jest.spyOn(services.files, 'deleteTemporaryFiles');

    await renderApp(services);

    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('opens the app when the clean-up fails', async () => {
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    jest.spyOn(services.files, 'deleteTemporaryFiles').mockRejectedValue(new Error('EACCES'));

    await renderApp(services);

    expect(await screen.findByText('Casa Ipê')).toBeOnTheScreen();
  });
});

describe('a failed migration', () => {
  test('leaves the database file unchanged', async () => {
    const expectedBytes = readFileSync(databasePath);

    await renderFailedStartup(['CREATE TABLE suppliers (name TEXT)', FAILING_MIGRATION]);

    expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
  });

  test('names a full disk, and succeeds on retry once there is space', async () => {
    const connection = openSqliteConnection(databasePath);
    await connection.execAsync('PRAGMA max_page_count = 1');
    await renderFailedStartup(['CREATE TABLE large AS SELECT zeroblob(100000)'], connection);
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    await connection.execAsync('PRAGMA max_page_count = 100000');

    await pressButton('Try again');

    expect(await screen.findByText('Casa Ipê')).toBeOnTheScreen();
  });
});

describe('a database from a newer version', () => {
  beforeEach(() =>
    executeSqlInFile(databasePath, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  );

  test('asks for an update', async () => {
    await renderFailedStartup();

    expect(screen.getByText(/newer version of Esquadro.*Update the app/)).toBeOnTheScreen();
  });

  test('is left unchanged', async () => {
    const expectedBytes = readFileSync(databasePath);

    await renderFailedStartup();

    expect(readFileSync(databasePath).equals(expectedBytes)).toBe(true);
  });
});
