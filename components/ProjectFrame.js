import useQuery from '../hooks/useQuery';
import { getProject } from '../repositories/projects';
import Screen from './common/Screen';

/** A Screen whose subtitle is the project's name, followed by detail if given. */
export default function ProjectFrame({ projectId, detail, ...screenProps }) {
  const { data: project } = useQuery(getProject, projectId);
  return <Screen subtitle={[project?.name, detail].filter(Boolean).join(' · ')} {...screenProps} />;
}
