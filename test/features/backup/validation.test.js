import { copyFileSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { assert, asyncProperty, integer } from 'fast-check';
import { restoreBackup } from '../../../features/backup/services/restoreBackup';
import {
  buildPickedDocument,
  readStoredState,
  restoreBackupFile,
  writeBackupFile,
} from '../../support/backupActions';
import { copySeededWorkshop } from '../../support/copySeededWorkshop';
import { createStorageServices } from '../../support/createStorageServices';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';
import { executeSqlInFile } from '../../support/openSqliteConnection';
import { seedSettings } from '../../support/seedQuoteRecords';
import { seedWorkshop } from '../../support/seedWorkshop';

let validBackupPath;
let target;
let backupPath;

async function createSeededServices() {
  const services = await createStorageServices(createTemporaryDirectory());
  await seedWorkshop(services);
  return services;
}

beforeAll(async () => {
  validBackupPath = await writeBackupFile(await createSeededServices());
});

beforeEach(async () => {
  target = {
    ...(await createStorageServices(createTemporaryDirectory())),
    ...(await copySeededWorkshop()).storage,
  };
  backupPath = join(createTemporaryDirectory(), 'picked.esquadro');
  copyFileSync(validBackupPath, backupPath);
});

/** Expects a rejection with backup.errors[errorName] before any question or change. */
async function expectRefusal(errorName, pickedDocument = buildPickedDocument(backupPath)) {
  const expectedState = await readStoredState(target);
  const confirmRestore = jest.fn();

  await expect(restoreBackup(target, pickedDocument, { confirmRestore })).rejects.toThrow(
    `backup.errors.${errorName}`,
  );

  expect(confirmRestore).not.toHaveBeenCalled();
  expect(await readStoredState(target)).toEqual(expectedState);
}

test.each([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7\n'.repeat(1000)],
])('refuses %s as foreign', async (_, content) => {
  writeFileSync(backupPath, content);

  await expectRefusal('foreign');
});

test.each([1, 4096, 50000])('refuses a file that lacks its last %i bytes', async (byteCount) => {
  truncateSync(backupPath, statSync(backupPath).size - byteCount);

  await expectRefusal('damaged');
});

test.each([
  ["another app's database", 'foreign', 'PRAGMA application_id = 0'],
  ['a newer format', 'newer', 'UPDATE backupInfo SET formatVersion = formatVersion + 1'],
  ['a newer schema', 'newer', 'PRAGMA user_version = 1000'],
  ['an unfinished backup', 'damaged', 'DELETE FROM backupInfo'],
  [
    'a changed photo',
    'damaged',
    "UPDATE backupFiles SET content = x'00' WHERE path GLOB 'photos/*'",
  ],
  ['a changed dimension', 'damaged', 'UPDATE dimensions SET valueMm = valueMm + 1'],
  ['an invalid date', 'damaged', "UPDATE backupInfo SET createdAt = 'yesterday'"],
  ['a missing table', 'damaged', 'DROP TABLE backupFiles'],
  ['a renamed column', 'damaged', 'ALTER TABLE clients RENAME city TO "to""wn"'],
  ['a trigger', 'damaged', 'CREATE TRIGGER added AFTER UPDATE ON quotes BEGIN SELECT 1; END'],
  [
    'a file over 25 MB',
    'fileTooLarge',
    "INSERT INTO backupFiles VALUES ('photos/large.jpg', '', zeroblob(25000001))",
  ],
  [
    'more than 50,000 files',
    'tooManyFiles',
    `WITH RECURSIVE numbers (n) AS (VALUES (1) UNION SELECT n + 1 FROM numbers LIMIT 50000)
     INSERT INTO backupFiles SELECT 'photos/' || n || '.jpg', '', x'00' FROM numbers`,
  ],
])('refuses %s with the error %s', async (_, errorName, sql) => {
  await executeSqlInFile(backupPath, sql);

  await expectRefusal(errorName);
});

test.each([
  '../outside.jpg',
  'photos/../../outside.jpg',
  'photos/%2e%2e%2foutside.jpg',
  '/photos/a.jpg',
  'file:///photos/a.jpg',
  'SQLite/esquadro.db',
  'photos/a.pdf',
])('refuses a file with the path %s', async (path) => {
  await executeSqlInFile(backupPath, `UPDATE backupFiles SET path = '${path}' WHERE rowid = 1`);

  await expectRefusal('unsafePath');
});

test('refuses a record that names a path outside app storage', async () => {
  const source = await createSeededServices();
  await seedSettings(source.database, { logoPath: 'SQLite/esquadro.db' });
  backupPath = await writeBackupFile(source);

  await expectRefusal('unsafePath');
});

test('refuses a backup over 20 GB', async () => {
  await expectRefusal('tooLarge', { uri: backupPath, sizeBytes: 20e9 + 1 });
});

test('refuses a backup that there is no space to copy', async () => {
  target.files.getFreeBytes = () => 1000;

  await expectRefusal('noSpace');
});

test('refuses a backup whose copy leaves no space for its contents', async () => {
  jest.spyOn(target.files, 'getFreeBytes').mockReturnValueOnce(1e9).mockReturnValue(50e6);

  await expectRefusal('noSpace');
});

test('a changed byte is either refused with a cause or changes no restored data', async () => {
  const originalBytes = readFileSync(backupPath);
  await restoreBackupFile(target, backupPath);
  const expectedState = await readStoredState(target);
  // Most of a small backup is the zero padding of its pages.
  const usedOffsets = [...originalBytes.keys()].filter((offset) => originalBytes[offset] !== 0);

  await assert(
    asyncProperty(
      integer({ min: 0, max: usedOffsets.length - 1 }),
      integer({ min: 1, max: 255 }),
      async (index, mask) => {
        const bytes = Buffer.from(originalBytes);
        bytes[usedOffsets[index]] ^= mask;
        writeFileSync(backupPath, bytes);

        await restoreBackupFile(target, backupPath).catch((error) =>
          expect(error.message).toMatch(/^backup\.errors\./),
        );

        expect(await readStoredState(target)).toEqual(expectedState);
      },
    ),
    { numRuns: 100 },
  );
});
