import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import BackupReminder from '../features/backup/components/BackupReminder';
import NewProjectSheet from '../features/projects/components/NewProjectSheet';
import ProjectList from '../features/projects/components/ProjectList';
import useNewProjectSheet from '../features/projects/hooks/useNewProjectSheet';

export default function ProjectsScreen() {
  const { t } = useTranslation();
  const newProjectSheet = useNewProjectSheet();
  return (
    <>
      <BackupReminder />
      <ProjectList />
      <ActionBar>
        <Button icon="add" label={t('projects.add')} onPress={newProjectSheet.openSheet} />
      </ActionBar>
      {newProjectSheet.isOpen && <NewProjectSheet onClose={newProjectSheet.closeSheet} />}
    </>
  );
}
