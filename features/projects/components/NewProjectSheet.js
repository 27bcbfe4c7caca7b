import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ClientPickerSheet from '../../../components/ClientPickerSheet';
import RoomNameSheet from '../../../components/RoomNameSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { insertProject } from '../../../repositories/projects';
import { saveRoom } from '../../../repositories/rooms';
import useProjectLimit from '../hooks/useProjectLimit';

/** Holds whether NewProjectSheet is open. Opening it is subject to the project limit. */
export function useNewProjectBottomSheet() {
  const [isOpen, setIsOpen] = useState(false);
  const openBottomSheet = useProjectLimit(() => setIsOpen(true));
  return { isOpen, openBottomSheet, closeBottomSheet: () => setIsOpen(false) };
}

/** Asks for the client unless initialClient is given, then for the name, and opens the project. */
export default function NewProjectSheet({ initialClient = null, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId, database } = useServices();
  const [client, setClient] = useState(initialClient);

  // Another project may have been added since the bottom sheet opened.
  const createProject = useProjectLimit(async (name) => {
    const projectId = createId();
    await database.runTransaction(async (connection) => {
      await insertProject(connection, { id: projectId, clientId: client.id, name });
      await saveRoom(connection, { id: createId(), projectId, name });
    });
    onClose();
    navigation.navigate('Project', { projectId });
  });

  if (!client) return <ClientPickerSheet onSelect={setClient} onClose={onClose} />;
  return (
    <RoomNameSheet
      label={t('projects.name')}
      title={t('projects.new')}
      subtitle={client.name}
      onSubmit={createProject}
      onClose={onClose}
    />
  );
}
