import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { createRecoverableDatabase } from './createRecoverableDatabase';

// expo-sqlite's default directory on both platforms.
function getFile(name) {
  return new File(Paths.document, 'SQLite', name);
}

export function createDeviceDatabase() {
  return createRecoverableDatabase({
    openFile: openDatabaseAsync,
    async moveFile(name, newName) {
      if (getFile(name).exists) await getFile(name).move(getFile(newName));
    },
    async deleteFile(name) {
      if (getFile(name).exists) getFile(name).delete();
    },
  });
}
