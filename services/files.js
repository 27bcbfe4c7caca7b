// Paths are relative to the document directory, whose absolute location changes on iOS updates.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { allocateTemporaryFile } from './temporaryFiles';

export { deleteTemporaryFiles } from './temporaryFiles';

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function getUri(path) {
  return getFile(path).uri;
}

/** Copies sourceUri into app storage under a new name and returns its path. */
export async function importFile(sourceUri, { directory, extension }) {
  const path = `${directory}/${randomUUID()}.${extension}`;
  await new File(sourceUri).copy(prepareDestination(path));
  return path;
}

export function hasFile(path) {
  return getFile(path).exists;
}

/** Returns the size in bytes, or 0 if no file exists at path. */
export function getFileSize(path) {
  return getFile(path).size ?? 0;
}

export function getFreeBytes() {
  return Paths.availableDiskSpace;
}

export function listPaths(directoryName) {
  const directory = new Directory(Paths.document, directoryName);
  // list() would create a native object for each of thousands of photos.
  const fileNames = directory.exists ? directory.info().files : [];
  return fileNames.map((fileName) => `${directoryName}/${fileName}`);
}

export function readBase64(path) {
  return getFile(path).base64();
}

export function readBytes(path) {
  return getFile(path).bytes();
}

/** Creates the file at path, which must not exist. It appears complete or not at all. */
export async function writeBytes(path, bytes) {
  const file = allocateTemporaryFile();
  file.write(bytes);
  // On Android, write() ignores the count that FileChannel.write returns when the disk fills.
  if (file.size !== bytes.length) {
    throw new Error(`ENOSPC: wrote ${file.size} of ${bytes.length} bytes for path ${path}`);
  }
  await file.move(prepareDestination(path));
}

export async function deleteFile(path) {
  if (hasFile(path)) getFile(path).delete();
}

/** Writes text as UTF-8 to a new cache file and returns its URI. */
export async function writeTemporaryFile(text) {
  const file = allocateTemporaryFile();
  file.write(text);
  return file.uri;
}
