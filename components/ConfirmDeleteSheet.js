import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './common/ConfirmSheet';

/** Confirms the deletion of the record that the screen shows, awaits onDelete and goes back. */
export default function ConfirmDeleteSheet({ onDelete, ...bottomSheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function deleteAndGoBack() {
    await onDelete();
    // If the user has left meanwhile, goBack would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ConfirmSheet
      confirmLabel={t('common.delete')}
      onConfirm={deleteAndGoBack}
      {...bottomSheetProps}
    />
  );
}
