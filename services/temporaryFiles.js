import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const OWN_DIRECTORY = 'temporary';
const DAY_MS = 24 * 60 * 60 * 1000;

// How long a file stays in each cache directory. Expo's modules write to the capitalised ones. The
// app that received a shared file may still be uploading it.
const MAX_AGES_MS = {
  [OWN_DIRECTORY]: 0,
  Camera: 0,
  GLView: 0,
  ImageManipulator: 0,
  ImagePicker: 0,
  Print: 0,
  shared: DAY_MS,
};

/** Returns a File with an unused name in the cache. Nothing exists there yet. */
export function allocateTemporaryFile() {
  const directory = new Directory(Paths.cache, OWN_DIRECTORY);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, randomUUID());
}

/** Call it only while no photo, export or backup is in progress. */
export async function deleteTemporaryFiles() {
  for (const [directoryName, maxAgeMs] of Object.entries(MAX_AGES_MS)) {
    const directory = new Directory(Paths.cache, directoryName);
    const entries = directory.exists ? directory.list() : [];
    for (const entry of entries) {
      if (Date.now() - entry.info().modificationTime >= maxAgeMs) entry.delete();
    }
  }
}
