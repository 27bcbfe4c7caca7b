import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { updateSettings } from '../../../repositories/settings';

/** Asks before it sets lastBackupAt, because the share sheet does not report a cancel. */
export default function ConfirmSavedSheet({ createdAt, missingFileCount, onClose }) {
  const { t } = useTranslation();
  const { database } = useServices();

  async function recordBackup() {
    await database.runTransaction(updateSettings, { lastBackupAt: createdAt });
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('backup.create.question')}
      message={t('backup.create.message')}
      confirmLabel={t('backup.create.confirm')}
      confirmVariant="save"
      cancelLabel={t('backup.create.decline')}
      onConfirm={recordBackup}
      onClose={onClose}
    >
      {missingFileCount > 0 && (
        <Banner message={t('backup.create.missingFiles', { count: missingFileCount })} />
      )}
    </ConfirmSheet>
  );
}
