import { deleteClient } from '../../../repositories/clients';
import { listOwnedFilePaths } from '../../../repositories/filePaths';
import { discardFiles } from '../../../utils/discardFiles';

/** Deletes the client with its projects and appointments, and then their files. */
export async function removeClient({ database, files }, clientId) {
  const filePaths = await database.runTransaction(async (connection) => {
    const ownedPaths = await listOwnedFilePaths(connection, { clientId });
    await deleteClient(connection, clientId);
    return ownedPaths;
  });
  await discardFiles(files, filePaths);
}
