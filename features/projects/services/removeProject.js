import { listOwnedFilePaths } from '../../../repositories/filePaths';
import { deleteProject } from '../../../repositories/projects';
import { discardFiles } from '../../../utils/discardFiles';

/** Deletes the project with its notes, design and quotes, and then their files. */
export async function removeProject({ database, files }, projectId) {
  const filePaths = await database.runTransaction(async (connection) => {
    const ownedPaths = await listOwnedFilePaths(connection, { projectId });
    await deleteProject(connection, projectId);
    return ownedPaths;
  });
  await discardFiles(files, filePaths);
}
