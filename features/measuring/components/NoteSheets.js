import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import ConfirmDeleteSheet from '../../../components/ConfirmDeleteSheet';
import { COLORS } from '../../../constants/theme';
import { useDocumentStore } from '../../../contexts/DocumentContext';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { createTextSchema } from '../../../utils/fieldSchemas';
import MeterSheet from './MeterSheet';
import PhotoSheet from './PhotoSheet';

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

/** Renders sheetName: 'meter', 'photo', 'menu', 'rename', 'removePhoto', 'delete' or null. */
export default function NoteSheets({ note, sheetName, onChangeSheet, onManualEntry }) {
  const { t } = useTranslation();
  const { removeNote, removePhoto, renameNote, replacePhoto } = useDocumentStore().getState();
  // A slow action can finish after the user has opened another sheet, which stays open.
  const closeSheet = () => onChangeSheet((openName) => (openName === sheetName ? null : openName));

  async function removePhotoAndClose() {
    await removePhoto();
    closeSheet();
  }

  const menuItems = [
    {
      icon: 'create-outline',
      label: t('measuring.rename'),
      onPress: () => onChangeSheet('rename'),
    },
    note.photoPath && {
      icon: 'image-outline',
      label: t('measuring.photo.remove'),
      onPress: () => onChangeSheet('removePhoto'),
    },
    {
      icon: 'trash-outline',
      label: t('measuring.delete'),
      color: COLORS.danger,
      onPress: () => onChangeSheet('delete'),
    },
  ].filter(Boolean);

  switch (sheetName) {
    case 'meter':
      return <MeterSheet onManualEntry={onManualEntry} onClose={closeSheet} />;
    case 'photo':
      return (
        <PhotoSheet
          hasPhoto={note.photoPath !== null}
          onPhoto={replacePhoto}
          onClose={closeSheet}
        />
      );
    case 'menu':
      return <MenuSheet title={note.title} items={menuItems} onClose={closeSheet} />;
    case 'rename':
      return (
        <NoteTitleSheet initialTitle={note.title} onRename={renameNote} onClose={closeSheet} />
      );
    case 'removePhoto':
      return (
        <ConfirmSheet
          title={t('measuring.photo.remove')}
          message={t('measuring.photo.removeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={removePhotoAndClose}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmDeleteSheet
          title={t('measuring.delete')}
          message={t('common.deleteMessage', { name: note.title })}
          onDelete={removeNote}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
