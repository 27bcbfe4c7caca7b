import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ClientPickerSheet from '../../../components/ClientPickerSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import DeleteRecordSheet from '../../../components/DeleteRecordSheet';
import RoomNameSheet from '../../../components/RoomNameSheet';
import { PROJECT_STATUS_COLORS, PROJECT_STATUSES } from '../../../constants/statuses';
import { COLORS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import { countProjectRecords, moveProject, updateProject } from '../../../repositories/projects';
import useProjectLimit from '../hooks/useProjectLimit';
import { duplicateProject } from '../services/duplicateProject';
import { removeProject } from '../services/removeProject';

/** sheetName is 'menu', 'status', 'rename', 'client', 'duplicate', 'delete' or null. */
export default function ProjectSheets({ project, sheetName, onChangeSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const closeSheet = () => onChangeSheet(null);
  const saveChanges = (changes) =>
    services.database.runTransaction(updateProject, project.id, changes);
  const [changeStatus] = useAction((status) => saveChanges({ status }));
  const openDuplicateSheet = useProjectLimit(() => onChangeSheet('duplicate'));

  async function renameProject(name) {
    await saveChanges({ name });
    closeSheet();
  }

  const openCopy = useProjectLimit(async (name) => {
    const projectId = await duplicateProject(services, project, name);
    // If the user has left meanwhile, replace would remove another screen, even the tabs.
    if (navigation.isFocused()) navigation.replace('Project', { projectId });
  });

  const [changeClient] = useAction(async (client) => {
    await services.database.runTransaction(moveProject, project.id, client.id);
    closeSheet();
  });

  const menuItems = [
    { icon: 'create-outline', label: t('projects.rename'), onPress: () => onChangeSheet('rename') },
    {
      icon: 'person-outline',
      label: t('projects.changeClient'),
      onPress: () => onChangeSheet('client'),
    },
    { icon: 'copy-outline', label: t('projects.duplicate'), onPress: openDuplicateSheet },
    {
      icon: 'trash-outline',
      label: t('projects.delete'),
      color: COLORS.danger,
      onPress: () => onChangeSheet('delete'),
    },
  ];
  const statusItems = PROJECT_STATUSES.map((status) => ({
    label: t(`projects.statuses.${status}`),
    color: PROJECT_STATUS_COLORS[status],
    isSelected: status === project.status,
    onPress: () => changeStatus(status),
  }));

  switch (sheetName) {
    case 'menu':
      return <MenuSheet title={project.name} items={menuItems} onClose={closeSheet} />;
    case 'status':
      return <MenuSheet title={t('projects.status')} items={statusItems} onClose={closeSheet} />;
    case 'rename':
      return (
        <RoomNameSheet
          label={t('projects.name')}
          title={t('projects.rename')}
          initialName={project.name}
          onSubmit={renameProject}
          onClose={closeSheet}
        />
      );
    case 'client':
      return <ClientPickerSheet onSelect={changeClient} onClose={closeSheet} />;
    case 'duplicate':
      return (
        <RoomNameSheet
          label={t('projects.name')}
          title={t('projects.duplicate')}
          initialName={t('projects.copyName', { name: project.name })}
          onSubmit={openCopy}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <DeleteRecordSheet
          title={t('projects.delete')}
          record={project}
          countRecords={countProjectRecords}
          onDelete={() => removeProject(services, project.id)}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
