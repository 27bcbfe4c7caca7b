// jest-expo replaces expo-file-system's native module with the package's own in-memory one.
import { Directory, File, Paths } from 'expo-file-system';
import { FILE_TYPES } from '../../constants/storage';
import { findFileType } from '../../lib/backup/format';
import * as files from '../../services/files';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const BYTES = new Uint8Array([0, 255, 10]);
const HOUR_MS = 60 * 60 * 1000;

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

function writeCacheFile(directoryName) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'cached');
  file.write(BYTES);
  return file;
}

describe('importFile', () => {
  test('returns a relative path that a restore accepts', async () => {
    const path = await files.importFile(writeCacheFile('Camera').uri, FILE_TYPES.photo);

    expect(findFileType(path)).toBe(FILE_TYPES.photo);
  });

  test('copies the content and keeps the source', async () => {
    const source = writeCacheFile('Camera');

    const path = await files.importFile(source.uri, FILE_TYPES.photo);

    expect(await files.readBase64(path)).toBe('AP8K');
    expect(source.exists).toBe(true);
  });

  test('rejects when the copy fails', async () => {
    await expect(files.importFile(`${Paths.cache.uri}missing`, FILE_TYPES.photo)).rejects.toThrow(
      'does not exist',
    );
  });
});

describe('writeBytes', () => {
  test('creates the directory and the file', async () => {
    await files.writeBytes('photos/a.jpg', BYTES);

    expect(await files.readBytes('photos/a.jpg')).toEqual(BYTES);
  });

  test('reports a short write as a full disk and leaves no file at the path', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writeFirstByte(bytes) {
      write.call(this, bytes.slice(0, 1));
    });

    await expect(files.writeBytes('photos/a.jpg', BYTES)).rejects.toThrow('ENOSPC');

    expect(files.hasFile('photos/a.jpg')).toBe(false);
  });
});

test('getFileSize returns 0 for the null size of a missing file', () => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(null);

  expect(files.getFileSize('photos/missing.jpg')).toBe(0);
});

test('listPaths returns the paths in one directory', async () => {
  await files.writeBytes('photos/a.jpg', BYTES);
  await files.writeBytes('logos/b.png', BYTES);

  expect(files.listPaths('photos')).toEqual(['photos/a.jpg']);
});

test('listPaths returns no path for a missing directory', () => {
  expect(files.listPaths('photos')).toEqual([]);
});

test('deleteFile deletes the file', async () => {
  await files.writeBytes('photos/a.jpg', BYTES);

  await files.deleteFile('photos/a.jpg');

  expect(files.hasFile('photos/a.jpg')).toBe(false);
});

test('deleteFile accepts a missing file', async () => {
  await expect(files.deleteFile('photos/missing.jpg')).resolves.toBeUndefined();
});

test('writeTemporaryFile writes UTF-8', async () => {
  const uri = await files.writeTemporaryFile('Ipê');

  expect([...(await new File(uri).bytes())]).toEqual([0x49, 0x70, 0xc3, 0xaa]);
});

describe('deleteTemporaryFiles', () => {
  async function cleanCacheWithFile(directoryName, ageHours) {
    const file = writeCacheFile(directoryName);
    const modificationTime = Date.now() - ageHours * HOUR_MS;
    jest.spyOn(File.prototype, 'info').mockReturnValue({ modificationTime });
    await files.deleteTemporaryFiles();
    return file;
  }

  test.each([
    ['temporary', 0],
    ['Camera', 0],
    ['ImageManipulator', 0],
    ['ImagePicker', 0],
    ['Print', 0],
    ['shared', 25],
  ])('deletes a file in %s that is %i hours old', async (directoryName, ageHours) => {
    expect((await cleanCacheWithFile(directoryName, ageHours)).exists).toBe(false);
  });

  test.each([
    ['shared', 23],
    ['WebView', 1000],
  ])('keeps a file in %s that is %i hours old', async (directoryName, ageHours) => {
    expect((await cleanCacheWithFile(directoryName, ageHours)).exists).toBe(true);
  });
});
