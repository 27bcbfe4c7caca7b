/**
 * Deletes files that no record names any more; null paths are skipped. A failure is only logged:
 * the record change has already succeeded, and start-up removes unreferenced files.
 */
export async function discardFiles(files, paths) {
  for (const path of paths.filter(Boolean)) {
    await files.deleteFile(path).catch((error) => console.warn(`Cannot delete ${path}`, error));
  }
}
