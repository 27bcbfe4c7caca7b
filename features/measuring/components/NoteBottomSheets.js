import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import ConfirmDeleteSheet from '../../../components/ConfirmDeleteSheet';
import MeterSheet from '../../../components/MeterSheet';
import { COLORS } from '../../../constants/theme';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import useQuery from '../../../hooks/useQuery';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { listRooms } from '../../../repositories/rooms';
import { createTextSchema } from '../../../utils/fieldSchemas';
import PhotoSheet from './PhotoSheet';
import ShareNoteSheet from './ShareNoteSheet';

function NoteTitleSheet({ initialTitle, onRename, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm({ title: createTextSchema(t) }, { title: initialTitle });

  async function submitTitle({ title }) {
    await onRename(title);
    onClose();
  }

  return (
    <FormSheet title={t('measuring.rename')} form={form} onSubmit={submitTitle} onClose={onClose}>
      <FormField autoFocus selectTextOnFocus name="title" label={t('measuring.noteTitle')} />
    </FormSheet>
  );
}

/** Renders the bottom sheet named bottomSheetName, which may be null. */
export default function NoteBottomSheets({
  note,
  bottomSheetName,
  onChangeBottomSheet,
  onManualEntry,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: rooms = [] } = useQuery(listRooms, note.projectId);
  const { changeRoom, removeNote, removePhoto, renameNote, replacePhoto } =
    useDocumentStore().getState();
  // A slow action can finish after the user has opened another bottom sheet, which stays open.
  const closeBottomSheet = () =>
    onChangeBottomSheet((openName) => (openName === bottomSheetName ? null : openName));

  async function removePhotoAndClose() {
    await removePhoto();
    closeBottomSheet();
  }

  const roomItems = [...rooms, { id: null, name: t('measuring.noRoom') }].map(({ id, name }) => ({
    label: name,
    isSelected: id === note.roomId,
    onPress: () => changeRoom(id),
  }));
  const menuItems = [
    {
      icon: 'share-outline',
      label: t('measuring.share'),
      onPress: () => onChangeBottomSheet('share'),
    },
    {
      icon: 'create-outline',
      label: t('measuring.rename'),
      onPress: () => onChangeBottomSheet('rename'),
    },
    rooms.length > 1 && {
      icon: 'home-outline',
      label: t('measuring.room'),
      subtitle: roomItems.find((item) => item.isSelected)?.label,
      onPress: () => onChangeBottomSheet('room'),
    },
    note.photoPath && {
      icon: 'image-outline',
      label: t('measuring.photo.remove'),
      onPress: () => onChangeBottomSheet('removePhoto'),
    },
    {
      icon: 'trash-outline',
      label: t('measuring.delete'),
      color: COLORS.danger,
      onPress: () => onChangeBottomSheet('delete'),
    },
  ].filter(Boolean);

  switch (bottomSheetName) {
    case 'meter':
      return <MeterSheet onManualEntry={onManualEntry} onClose={closeBottomSheet} />;
    case 'photo':
      return (
        <PhotoSheet
          hasPhoto={note.photoPath !== null}
          onPhoto={(uri) => replacePhoto(uri, { isEditorFocused: navigation.isFocused })}
          onClose={closeBottomSheet}
        />
      );
    case 'menu':
      return <MenuSheet title={note.title} items={menuItems} onClose={closeBottomSheet} />;
    case 'share':
      return <ShareNoteSheet note={note} onClose={closeBottomSheet} />;
    case 'room':
      return <MenuSheet title={t('measuring.room')} items={roomItems} onClose={closeBottomSheet} />;
    case 'rename':
      return (
        <NoteTitleSheet
          initialTitle={note.title}
          onRename={renameNote}
          onClose={closeBottomSheet}
        />
      );
    case 'removePhoto':
      return (
        <ConfirmSheet
          title={t('measuring.photo.remove')}
          message={t('measuring.photo.removeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={removePhotoAndClose}
          onClose={closeBottomSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmDeleteSheet
          title={t('measuring.delete')}
          message={t('common.deleteMessage', { name: note.title })}
          onDelete={removeNote}
          onClose={closeBottomSheet}
        />
      );
    default:
      return null;
  }
}
