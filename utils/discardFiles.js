import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { FILE_TYPES } from '../constants/storage';

/**
 * Deletes files that no record names any more; null paths are skipped. A failure is only logged:
 * the record change has already succeeded, and start-up removes unreferenced files.
 */
export async function discardFiles(files, paths) {
  for (const path of paths.filter(Boolean)) {
    await files.deleteFile(path).catch((error) => console.warn(`Cannot delete ${path}`, error));
  }
}

/** Resolves to task(). If that rejects, it first discards newPaths, to which task may have added. */
export async function discardFilesOnFailure(files, newPaths, task) {
  try {
    return await task();
  } catch (error) {
    await discardFiles(files, newPaths);
    throw error;
  }
}

/** Returns the paths in app storage that are not among referencedPaths. */
export function listUnreferencedPaths(files, referencedPaths) {
  const directories = uniq(Object.values(FILE_TYPES).map(({ directory }) => directory));
  return difference(
    directories.flatMap((directory) => files.listPaths(directory)),
    referencedPaths,
  );
}
