import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/common/ListRow';
import { PROJECT_STATUS_COLORS } from '../../../constants/statuses';
import { useFormatters } from '../../../contexts/SettingsContext';

export default function ProjectRow({ project, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <ListRow
      title={project.name}
      subtitle={subtitle}
      status={t(`projects.statuses.${project.status}`)}
      statusColor={PROJECT_STATUS_COLORS[project.status]}
      detail={formatDate(project.updatedAt)}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}
