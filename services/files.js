// Paths are relative to the document directory, whose absolute location changes on iOS updates.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

function getFile(path) {
  return new File(Paths.document, path);
}

export function getUri(path) {
  return getFile(path).uri;
}

/** Copies sourceUri into app storage under a new name and returns its path. */
export async function importFile(sourceUri, { directory, extension }) {
  new Directory(Paths.document, directory).create({ intermediates: true, idempotent: true });
  const path = `${directory}/${randomUUID()}.${extension}`;
  await new File(sourceUri).copy(getFile(path));
  return path;
}

export function hasFile(path) {
  return getFile(path).exists;
}

export function readBase64(path) {
  return getFile(path).base64();
}

export async function deleteFile(path) {
  if (hasFile(path)) getFile(path).delete();
}

/** Writes text as UTF-8 to a new cache file and returns its URI. */
export async function writeTemporaryFile(text) {
  const file = new File(Paths.cache, randomUUID());
  file.write(text);
  return file.uri;
}
