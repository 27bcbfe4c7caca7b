// A backup file is { connection, closeFile, discardFile }: an open SQLite database in the cache.
// Its user calls either closeFile, which resolves to the file's URI, or discardFile.
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { allocateTemporaryFile } from './temporaryFiles';

async function openFile(file) {
  // Both native modules accept a file:// URI as the directory; neither opens a content:// URI.
  const connection = await openDatabaseAsync(
    file.name,
    { useNewConnection: true },
    file.parentDirectory.uri,
  );
  return {
    connection,
    async closeFile() {
      await connection.closeAsync();
      return file.uri;
    },
    async discardFile() {
      await connection.closeAsync();
      if (file.exists) file.delete();
    },
  };
}

export function createFile() {
  return openFile(allocateTemporaryFile());
}

/** Opens a private copy of a picked document. The result also has the copy's sizeBytes. */
export async function openCopy(documentUri) {
  const file = allocateTemporaryFile();
  try {
    // The iOS picker returns a copy that belongs to the app. Android's returns the user's original.
    if (Platform.OS === 'ios') await new File(documentUri).move(file);
    else await new File(documentUri).copy(file);
  } catch (error) {
    // A partial copy may have filled the disk.
    if (file.exists) file.delete();
    throw error;
  }
  return { sizeBytes: file.size, ...(await openFile(file)) };
}
