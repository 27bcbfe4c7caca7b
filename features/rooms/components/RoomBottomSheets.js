import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import { DeletedRecordCounts } from '../../../components/DeleteRecordSheet';
import RoomNameSheet, { listUsualRoomNames } from '../../../components/RoomNameSheet';
import { COLORS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import { countRoomRecords } from '../../../repositories/rooms';
import { addRoom, duplicateRoom, moveRoom, removeRoom, renameRoom } from '../services/roomActions';

/** Asks for a name, adds the room to project, closes and calls onAdded(roomId). */
export function NewRoomSheet({ project, onAdded, onClose }) {
  const { t } = useTranslation();
  const services = useServices();

  async function submitName(name) {
    const roomId = await addRoom(services, project, name, listUsualRoomNames(t));
    onClose();
    onAdded(roomId);
  }

  return (
    <RoomNameSheet
      label={t('rooms.name')}
      title={t('rooms.new')}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}

function DeleteRoomSheet({ room, onClose }) {
  const { t } = useTranslation();
  const services = useServices();

  async function confirmDeletion() {
    await removeRoom(services, room);
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('rooms.delete')}
      message={t('common.deleteMessage', { name: room.name })}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <DeletedRecordCounts recordId={room.id} countRecords={countRoomRecords} />
    </ConfirmSheet>
  );
}

/** The menu of room, one of rooms, and the bottom sheets that it leads to. */
export function RoomMenuSheet({ room, rooms, bottomSheetName, onChangeBottomSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { data: counts } = useQuery(countRoomRecords, room.id);
  const [runRoomAction] = useAction((action, ...parameters) =>
    action(services, room, ...parameters),
  );
  const closeBottomSheet = () => onChangeBottomSheet(null);

  async function submitName(name) {
    await renameRoom(services, room, name);
    closeBottomSheet();
  }

  if (bottomSheetName === 'rename') {
    return (
      <RoomNameSheet
        label={t('rooms.name')}
        title={t('rooms.rename')}
        initialName={room.name}
        onSubmit={submitName}
        onClose={closeBottomSheet}
      />
    );
  }
  if (bottomSheetName === 'delete')
    return <DeleteRoomSheet room={room} onClose={closeBottomSheet} />;

  const items = [
    counts?.moduleCount > 0 && {
      icon: 'easel-outline',
      label: t('presentation.open'),
      onPress: () => navigation.navigate('Present', { projectId: room.projectId, roomId: room.id }),
    },
    {
      icon: 'create-outline',
      label: t('rooms.rename'),
      onPress: () => onChangeBottomSheet('rename'),
    },
    room.id !== rooms[0].id && {
      icon: 'arrow-up-outline',
      label: t('rooms.moveUp'),
      onPress: () => runRoomAction(moveRoom, -1),
    },
    room.id !== rooms.at(-1).id && {
      icon: 'arrow-down-outline',
      label: t('rooms.moveDown'),
      onPress: () => runRoomAction(moveRoom, 1),
    },
    {
      icon: 'copy-outline',
      label: t('rooms.duplicate'),
      onPress: () => runRoomAction(duplicateRoom),
    },
    rooms.length > 1 && {
      icon: 'trash-outline',
      label: t('rooms.delete'),
      color: COLORS.danger,
      onPress: () => onChangeBottomSheet('delete'),
    },
  ];
  return <MenuSheet title={room.name} items={items.filter(Boolean)} onClose={closeBottomSheet} />;
}
