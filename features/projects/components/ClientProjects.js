import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import QueryResult from '../../../components/common/QueryResult';
import Section from '../../../components/common/Section';
import useQuery from '../../../hooks/useQuery';
import { listClientProjects } from '../../../repositories/projects';
import ProjectRow from './ProjectRow';

export default function ClientProjects({ clientId, onAdd }) {
  const { t } = useTranslation();
  const result = useQuery(listClientProjects, clientId);
  return (
    <Section title={t('common.tabs.projects')}>
      <QueryResult result={result}>
        {(projects) =>
          projects.length > 0 && (
            <Card isList>
              {projects.map((project) => (
                <ProjectRow key={project.id} project={project} />
              ))}
            </Card>
          )
        }
      </QueryResult>
      <Button variant="secondary" icon="add" label={t('projects.add')} onPress={onAdd} />
    </Section>
  );
}
