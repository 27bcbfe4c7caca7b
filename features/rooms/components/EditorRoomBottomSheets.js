import { useTranslation } from 'react-i18next';
import MenuSheet from '../../../components/common/MenuSheet';
import { COLORS } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import { copyModuleToRoom } from '../services/roomActions';
import { NewRoomSheet } from './RoomBottomSheets';

/**
 * The bottom sheets with which the Design screen switches room, adds one, or copies module to
 * another.
 * onOpenRoom({ roomId, moduleId?, bottomSheetName?, previousDesign? }) shows that room.
 */
export default function EditorRoomBottomSheets({ project, rooms, module, onOpenRoom }) {
  const { t } = useTranslation();
  const services = useServices();
  const { getState } = useDocumentStore();
  const currentRoomId = useDocumentState((state) => state.content.room.id);
  const bottomSheetName = useDocumentState((state) => state.bottomSheetName);
  const { closeBottomSheet, openBottomSheet, saveChanges } = getState();

  // Another room replaces this editor, so it opens only once this one's changes are stored.
  const [leaveRoom] = useAction(async (getDestination) => {
    await saveChanges();
    if (getState().saveError) throw getState().saveError;
    onOpenRoom(await getDestination());
  });
  const openRoom = (roomId) => roomId !== currentRoomId && leaveRoom(() => ({ roomId }));
  const openNewRoom = (roomId) => leaveRoom(() => ({ roomId, bottomSheetName: 'room' }));
  const copyModule = (room) =>
    leaveRoom(async () => {
      const { copyId, previousDesign } = await copyModuleToRoom(services, module, room);
      return { roomId: room.id, moduleId: copyId, previousDesign };
    });

  switch (bottomSheetName) {
    case 'rooms': {
      const items = rooms.map(({ id, name }) => ({
        label: name,
        isSelected: id === currentRoomId,
        onPress: () => openRoom(id),
      }));
      const addItem = {
        icon: 'add',
        label: t('rooms.add'),
        color: COLORS.statusBlue,
        onPress: () => openBottomSheet('newRoom'),
      };
      return (
        <MenuSheet
          title={t('rooms.title')}
          items={[...items, addItem]}
          onClose={closeBottomSheet}
        />
      );
    }
    case 'newRoom':
      return <NewRoomSheet project={project} onAdded={openNewRoom} onClose={closeBottomSheet} />;
    case 'copyToRoom': {
      const items = rooms
        .filter(({ id }) => id !== currentRoomId)
        .map((room) => ({ label: room.name, onPress: () => copyModule(room) }));
      return (
        module && (
          <MenuSheet title={t('rooms.copyModule')} items={items} onClose={closeBottomSheet} />
        )
      );
    }
    default:
      return null;
  }
}
