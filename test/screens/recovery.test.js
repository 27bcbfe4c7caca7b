import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { FILE_TYPES } from '../../constants/storage';
import { createRecoverableDatabase } from '../../services/database/createRecoverableDatabase';
import { buildPickedDocument, writeBackupFile } from '../support/backupActions';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { createTestServices, PICKED_IMAGE_URI } from '../support/createTestServices';
import { openSqliteConnection } from '../support/openSqliteConnection';
import { renderApp } from '../support/renderApp';
import { seedWorkshop } from '../support/seedWorkshop';
import { pressButton, pressButtons, pressTab } from '../support/userActions';

const PAGE_SIZE_BYTES = 4096;

let directoryPath;
let services;

const getPath = (name) => path.join(directoryPath, name);

beforeEach(async () => {
  directoryPath = createTemporaryDirectory();
  const database = createRecoverableDatabase({
    openFile: async (name) => openSqliteConnection(getPath(name)),
    moveFile: (name, newName) =>
      existsSync(getPath(name)) && renameSync(getPath(name), getPath(newName)),
    deleteFile: (name) => rmSync(getPath(name), { force: true }),
  });
  services = await createTestServices({
    ...(await createStorageServices(createTemporaryDirectory())),
    database,
  });
  await database.openConnection();
  await seedWorkshop(services);
  const backup = buildPickedDocument(await writeBackupFile(services));
  services.documentPicker = { pickDocument: async () => backup };
});

/** Overwrites one page of the database file, counting from 1. Resolves to the damaged bytes. */
async function damagePage(pageNumber) {
  await services.database.closeConnection();
  const bytes = readFileSync(getPath('esquadro.db'));
  bytes.fill('x', (pageNumber - 1) * PAGE_SIZE_BYTES, pageNumber * PAGE_SIZE_BYTES);
  writeFileSync(getPath('esquadro.db'), bytes);
  return bytes;
}

describe('a database that cannot be opened', () => {
  let damagedBytes;
  let expectedPaths;

  beforeEach(async () => {
    expectedPaths = [...services.files.urisByPath.keys()];
    damagedBytes = await damagePage(1);
    render(<App services={services} />);
    await screen.findByText('Your data cannot be read');
    await pressButton('Restore');
  });

  test('is replaced by a restored backup', async () => {
    await pressButton('Replace all');

    expect(await screen.findByText('Casa Ipê')).toBeOnTheScreen();
  });

  test('is kept beside its replacement', async () => {
    await pressButton('Replace all');

    const keptName = readdirSync(directoryPath).find((name) => /^damaged-\d+\.db$/.test(name));
    expect(readFileSync(getPath(keptName)).equals(damagedBytes)).toBe(true);
  });

  test('keeps a photo that the backup lacks', async () => {
    const photoPath = await services.files.importFile(PICKED_IMAGE_URI, FILE_TYPES.photo);

    await pressButton('Replace all');
    await screen.findByText('Casa Ipê');

    expect(services.files.hasFile(`damaged/${photoPath}`)).toBe(true);
  });

  test('stays in place with its photos and PDFs when the restore is cancelled', async () => {
    await pressButton('Cancel');

    expect(readFileSync(getPath('esquadro.db')).equals(damagedBytes)).toBe(true);
    expect([...services.files.urisByPath.keys()]).toEqual(expectedPaths);
  });
});

test('a damaged table is reported, and restored from Settings', async () => {
  const { rootpage } = await services.database.runQuery((connection) =>
    connection.getFirstAsync("SELECT rootpage FROM sqlite_schema WHERE name = 'projects'"),
  );
  await damagePage(rootpage);
  await renderApp(services);
  await pressTab('Projects');
  await screen.findByText(/is damaged. Restore a backup/);

  await pressTab('Settings');
  await pressButtons('Backup', 'Restore', 'Replace all', 'Back');
  await pressTab('Projects');

  expect(await screen.findByText('Kitchen')).toBeOnTheScreen();
});
