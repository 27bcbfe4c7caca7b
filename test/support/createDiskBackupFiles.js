import { randomUUID } from 'node:crypto';
import { copyFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

/** services.backupFiles on real files in directory. A URI is a plain path. */
export function createDiskBackupFiles(directory, openConnection) {
  const allocatePath = () => path.join(directory, randomUUID());

  function openFile(filePath) {
    const connection = openConnection(filePath);
    return {
      connection,
      async closeFile() {
        await connection.closeAsync();
        return filePath;
      },
      async discardFile() {
        await connection.closeAsync();
        rmSync(filePath, { force: true });
      },
    };
  }

  return {
    createFile: async () => openFile(allocatePath()),
    async openCopy(documentPath) {
      const filePath = allocatePath();
      copyFileSync(documentPath, filePath);
      return { sizeBytes: statSync(filePath).size, ...openFile(filePath) };
    },
  };
}
