import { useNavigation } from '@react-navigation/native';
import AmountListRow from '../../../components/AmountListRow';
import ListRow from '../../../components/common/ListRow';
import { PROJECT_STATUS_COLORS } from '../../../constants/statuses';
import useI18n from '../../../hooks/useI18n';

/** A project with an issued quote shows its total, and any other the day of its last change. */
export default function ProjectRow({ project, subtitle }) {
  const navigation = useNavigation();
  const { t, formatDate, formatMoney } = useI18n(project.currency);
  const status = t(`projects.statuses.${project.status}`);
  const statusColor = PROJECT_STATUS_COLORS[project.status];
  const rowProps = {
    title: project.name,
    subtitle,
    onPress: () => navigation.navigate('Project', { projectId: project.id }),
  };

  if (project.totalCents === null) {
    return (
      <ListRow
        {...rowProps}
        status={status}
        statusColor={statusColor}
        detail={formatDate(project.updatedAt)}
      />
    );
  }
  return (
    <AmountListRow
      {...rowProps}
      amount={formatMoney(project.totalCents)}
      detail={status}
      detailColor={statusColor}
    />
  );
}
