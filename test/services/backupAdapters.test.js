import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { createFile, openCopy } from '../../services/backupFiles';
import { computeChecksum, documentPicker } from '../../services/system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
    randomUUID,
  };
});

describe('backupFiles', () => {
  let pickedFile;

  beforeEach(() => {
    pickedFile = new File(Paths.document, 'picked.esquadro');
    pickedFile.write('backup');
    // As in expo-sqlite, the path is directory + name, and opening creates a missing file.
    openDatabaseAsync.mockImplementation(async (name, options, directory) => {
      const file = new File(directory, name);
      if (!file.exists) file.create();
      return { databasePath: file.uri, closeAsync: jest.fn().mockResolvedValue() };
    });
  });

  afterEach(() => {
    for (const entry of Paths.cache.list()) entry.delete();
  });

  function listTemporaryFiles() {
    return new Directory(Paths.cache, 'temporary').list();
  }

  test('closeFile closes the database and returns its URI', async () => {
    const { connection, closeFile } = await createFile();

    expect(await closeFile()).toBe(connection.databasePath);
    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });

  test('discardFile closes the database and deletes it', async () => {
    const { connection, discardFile } = await createFile();

    await discardFile();

    expect(listTemporaryFiles()).toEqual([]);
    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });

  test('openCopy opens the content in the cache', async () => {
    const { connection, sizeBytes } = await openCopy(pickedFile.uri);

    expect(listTemporaryFiles().map(({ uri }) => uri)).toEqual([connection.databasePath]);
    expect(sizeBytes).toBe('backup'.length);
  });

  test("openCopy keeps the picked file only where it is the user's original", async () => {
    await openCopy(pickedFile.uri);

    expect(pickedFile.exists).toBe(Platform.OS === 'android');
  });

  test('openCopy deletes a partial copy', async () => {
    const methodName = Platform.select({ ios: 'move', android: 'copy' });
    jest.spyOn(File.prototype, methodName).mockImplementationOnce(async (destination) => {
      destination.write('back');
      throw new Error('ENOSPC');
    });

    await expect(openCopy(pickedFile.uri)).rejects.toThrow('ENOSPC');

    expect(listTemporaryFiles()).toEqual([]);
  });
});

describe('pickDocument', () => {
  beforeEach(() => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  });

  test('returns null on cancel', async () => {
    expect(await documentPicker.pickDocument()).toBeNull();
  });

  test.each([
    [5e9, 5e9],
    [null, 0],
  ])('returns a size of %s as %d', async (size, sizeBytes) => {
    const uri = 'content://downloads/document/12';
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, size }] });

    expect(await documentPicker.pickDocument()).toEqual({ uri, sizeBytes });
  });
});

test('computeChecksum returns the SHA-256 in hexadecimal', async () => {
  expect(await computeChecksum(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
