import { getDesign } from '../repositories/designs';
import { getProject } from '../repositories/projects';
import useQuery from './useQuery';

const lastReadByConnection = new WeakMap();

// Every design write sets the project's updatedAt, so the parts are read again only after that.
async function getCachedDesign(connection, projectId) {
  const project = await getProject(connection, projectId);
  const cacheKey = `${projectId} ${project?.updatedAt}`;
  if (lastReadByConnection.get(connection)?.cacheKey !== cacheKey) {
    lastReadByConnection.set(connection, {
      cacheKey,
      design: await getDesign(connection, projectId),
    });
  }
  return lastReadByConnection.get(connection).design;
}

/** useQuery for a project's design. data keeps its identity, across screens, until it changes. */
export default function useStoredDesign(projectId) {
  return useQuery(getCachedDesign, projectId);
}
