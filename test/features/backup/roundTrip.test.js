import { readdirSync, readFileSync } from 'node:fs';
import { encodeTextUri } from '../../../dev/fakes/dataUris';
import { removeClient } from '../../../features/clients/services/removeClient';
import { priceQuote } from '../../../features/quotes/services/priceQuote';
import { findOrCreateQuote } from '../../../features/quotes/services/quoteLifecycle';
import { getNote } from '../../../repositories/notes';
import { getQuote } from '../../../repositories/quotes';
import { readStoredState, restoreBackupFile, writeBackupFile } from '../../support/backupActions';
import { copySeededWorkshop } from '../../support/copySeededWorkshop';
import { createStorageServices } from '../../support/createStorageServices';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';
import { seedSettings } from '../../support/seedQuoteRecords';
import { seedClient, seedProject } from '../../support/seedRecords';
import { seedWorkshop } from '../../support/seedWorkshop';

let sourceCacheDirectory;
let targetCacheDirectory;
let source;
let target;
let records;

beforeEach(async () => {
  sourceCacheDirectory = createTemporaryDirectory();
  targetCacheDirectory = createTemporaryDirectory();
  const workshop = await copySeededWorkshop();
  source = { ...(await createStorageServices(sourceCacheDirectory)), ...workshop.storage };
  target = await createStorageServices(targetCacheDirectory);
  records = workshop.records;
  // A backup holds its own date, and the clock stands still.
  await seedSettings(source.database, { lastBackupAt: new Date().toISOString() });
});

function createAbortingOptions(abortedStep) {
  const controller = new AbortController();
  function onProgress({ step, progress }) {
    if (step === abortedStep && progress > 0) controller.abort();
  }
  return { signal: controller.signal, onProgress };
}

async function createQuoteNumber(services) {
  const quoteId = await findOrCreateQuote(services, (await seedProject(services.database)).id);
  return (await services.database.runQuery(getQuote, quoteId)).number;
}

describe('a restore into an empty install', () => {
  beforeEach(async () => {
    await restoreBackupFile(target, await writeBackupFile(source));
  });

  test('gives identical records and files', async () => {
    expect(await readStoredState(target)).toEqual(await readStoredState(source));
  });

  test('gives an identical cut plan and quote', async () => {
    expect(await priceQuote(target, records.draftId)).toEqual(
      await priceQuote(source, records.draftId),
    );
  });

  test("continues the backup's quote numbers", async () => {
    expect(await createQuoteNumber(target)).toBe(3);
  });

  test('deletes its copy of the backup', () => {
    expect(readdirSync(targetCacheDirectory)).toEqual([]);
  });
});

describe('a restore over existing data', () => {
  test('leaves only the records and files of the backup', async () => {
    await seedWorkshop(target);

    await restoreBackupFile(target, await writeBackupFile(source));

    expect(await readStoredState(target)).toEqual(await readStoredState(source));
  });

  test('does not reuse the number of a quote made after the backup', async () => {
    const backupPath = await writeBackupFile(source);
    const lostNumber = await createQuoteNumber(source);

    await restoreBackupFile(source, backupPath);

    expect(await createQuoteNumber(source)).toBe(lostNumber + 1);
  });

  test('does not rewrite a file that the phone already has', async () => {
    const writeBytes = jest.spyOn(source.files, 'writeBytes');

    await restoreBackupFile(source, await writeBackupFile(source));

    expect(writeBytes).not.toHaveBeenCalled();
  });

  test('replaces a corrupt file of the same name', async () => {
    const expectedContent = await source.files.readBase64(records.note.photoPath);
    const backupPath = await writeBackupFile(source);
    source.files.urisByPath.set(records.note.photoPath, encodeTextUri('corrupt'));

    await restoreBackupFile(source, backupPath);

    const { photoPath } = await source.database.runQuery(getNote, records.note.id);
    expect(await source.files.readBase64(photoPath)).toBe(expectedContent);
  });

  test.each(['checkRecords', 'checkFiles', 'copyFiles', 'copyRecords'])(
    'changes nothing when it is aborted during %s',
    async (step) => {
      await seedWorkshop(target);
      target.files.urisByPath.set(
        records.note.photoPath,
        encodeTextUri('same path, other content'),
      );
      const expectedState = await readStoredState(target);
      const backupPath = await writeBackupFile(source);

      await expect(
        restoreBackupFile(target, backupPath, createAbortingOptions(step)),
      ).rejects.toThrow('aborted');

      expect(await readStoredState(target)).toEqual(expectedState);
    },
  );
});

describe('a backup', () => {
  test('keeps a note whose photo file is missing', async () => {
    await source.files.deleteFile(records.note.photoPath);

    await restoreBackupFile(target, await writeBackupFile(source));

    expect(await readStoredState(target)).toEqual(await readStoredState(source));
  });

  test('keeps an invalid JSON column as it is stored', async () => {
    await source.database.runTransaction((connection) =>
      connection.execAsync(`UPDATE measurementNotes SET sketchJson = '{"page":'`),
    );

    await restoreBackupFile(target, await writeBackupFile(source));

    expect(await readStoredState(target)).toEqual(await readStoredState(source));
  });

  test('holds no trace of a deleted client', async () => {
    const client = await seedClient(source.database, { name: 'Deleted Client' });
    await removeClient(source, client.id);

    const content = readFileSync(await writeBackupFile(source));

    expect(content.includes('Deleted Client')).toBe(false);
  });

  test('is refused when the phone lacks the space', async () => {
    source.files.getFreeBytes = () => 10e6;

    await expect(writeBackupFile(source)).rejects.toThrow('backup.errors.noSpace');
  });

  test('is refused when a restore would refuse one of its files', async () => {
    source.files.getFileSize = () => 25000001;

    await expect(writeBackupFile(source)).rejects.toThrow('backup.errors.fileTooLarge');
  });

  test.each(['copyRecords', 'checkRecords', 'copyFiles'])(
    'leaves no file when it is aborted during %s',
    async (step) => {
      await expect(writeBackupFile(source, createAbortingOptions(step))).rejects.toThrow('aborted');

      expect(readdirSync(sourceCacheDirectory)).toEqual([]);
    },
  );
});
