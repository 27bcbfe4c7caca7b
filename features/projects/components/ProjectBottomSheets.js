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

export function ProjectStatusMenu({ selectedStatus, onSelect, onClose }) {
  const { t } = useTranslation();
  const items = PROJECT_STATUSES.map((status) => ({
    label: t(`projects.statuses.${status}`),
    color: PROJECT_STATUS_COLORS[status],
    isSelected: status === selectedStatus,
    onPress: () => onSelect(status),
  }));
  return <MenuSheet title={t('projects.status')} items={items} onClose={onClose} />;
}

/** bottomSheetName is 'menu', 'status', 'rename', 'client', 'duplicate', 'delete' or null. */
export default function ProjectBottomSheets({ project, bottomSheetName, onChangeBottomSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const closeBottomSheet = () => onChangeBottomSheet(null);
  const saveChanges = (changes) =>
    services.database.runTransaction(updateProject, project.id, changes);
  const [changeStatus] = useAction((status) => saveChanges({ status }));
  const startDuplication = useProjectLimit(() => onChangeBottomSheet('duplicate'));

  async function renameProject(name) {
    await saveChanges({ name });
    closeBottomSheet();
  }

  const openCopy = useProjectLimit(async (name) => {
    const projectId = await duplicateProject(services, project, name);
    // If the user has left meanwhile, replace would remove another screen, even the tabs.
    if (navigation.isFocused()) navigation.replace('Project', { projectId });
  });

  const [changeClient] = useAction(async (client) => {
    await services.database.runTransaction(moveProject, project.id, client.id);
    closeBottomSheet();
  });

  const menuItems = [
    {
      icon: 'create-outline',
      label: t('projects.rename'),
      onPress: () => onChangeBottomSheet('rename'),
    },
    {
      icon: 'person-outline',
      label: t('projects.changeClient'),
      onPress: () => onChangeBottomSheet('client'),
    },
    { icon: 'copy-outline', label: t('projects.duplicate'), onPress: startDuplication },
    {
      icon: 'trash-outline',
      label: t('projects.delete'),
      color: COLORS.danger,
      onPress: () => onChangeBottomSheet('delete'),
    },
  ];

  switch (bottomSheetName) {
    case 'menu':
      return <MenuSheet title={project.name} items={menuItems} onClose={closeBottomSheet} />;
    case 'status':
      return (
        <ProjectStatusMenu
          selectedStatus={project.status}
          onSelect={changeStatus}
          onClose={closeBottomSheet}
        />
      );
    case 'rename':
      return (
        <RoomNameSheet
          label={t('projects.name')}
          title={t('projects.rename')}
          initialName={project.name}
          onSubmit={renameProject}
          onClose={closeBottomSheet}
        />
      );
    case 'client':
      return <ClientPickerSheet onSelect={changeClient} onClose={closeBottomSheet} />;
    case 'duplicate':
      return (
        <RoomNameSheet
          label={t('projects.name')}
          title={t('projects.duplicate')}
          initialName={t('projects.copyName', { name: project.name })}
          onSubmit={openCopy}
          onClose={closeBottomSheet}
        />
      );
    case 'delete':
      return (
        <DeleteRecordSheet
          title={t('projects.delete')}
          record={project}
          countRecords={countProjectRecords}
          onDelete={() => removeProject(services, project.id)}
          onClose={closeBottomSheet}
        />
      );
    default:
      return null;
  }
}
