import { getCachedDesign } from '../repositories/designs';
import useQuery from './useQuery';

/** useQuery for a project's design. data keeps its identity, across screens, until it changes. */
export default function useStoredDesign(projectId) {
  return useQuery(getCachedDesign, projectId);
}
