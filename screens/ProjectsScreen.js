import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionBar from '../components/common/ActionBar';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import { SPACING } from '../constants/theme';
import NewProjectSheet, {
  useNewProjectBottomSheet,
} from '../features/projects/components/NewProjectSheet';
import ProjectList from '../features/projects/components/ProjectList';
import useQuery from '../hooks/useQuery';
import { useDayChange } from '../hooks/useToday';
import { countOverdueDays } from '../lib/backup/changes';
import { getChangeTimes } from '../repositories/backups';

/** Shows once the phone has gone too long with work that is in no backup. */
function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: changeTimes, reloadData } = useQuery(getChangeTimes);
  useDayChange(reloadData);

  const dayCount = changeTimes && countOverdueDays(changeTimes);
  if (!dayCount) return null;
  return (
    <Banner
      message={t('backup.reminder', { dayCount })}
      actionLabel={t('backup.reminderAction')}
      style={styles.banner}
      onAction={() => navigation.navigate('Backup')}
    />
  );
}

export default function ProjectsScreen() {
  const { t } = useTranslation();
  const newProject = useNewProjectBottomSheet();
  return (
    <>
      <BackupReminder />
      <ProjectList />
      <ActionBar>
        <Button icon="add" label={t('projects.add')} onPress={newProject.openBottomSheet} />
      </ActionBar>
      {newProject.isOpen && <NewProjectSheet onClose={newProject.closeBottomSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.sm } });
