import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import { useFormatters } from '../../../contexts/SettingsContext';
import CountTable from './CountTable';

export default function ConfirmRestoreSheet({ comparison, onAnswer }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { createdAt, backupCounts, phoneCounts, hasNewerWork } = comparison;
  return (
    <ConfirmSheet
      title={t('backup.restore.question')}
      message={t('backup.restore.message', {
        date: formatDate(createdAt),
        time: formatTime(createdAt),
      })}
      confirmLabel={t('backup.restore.confirm')}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    >
      {hasNewerWork && <Banner message={t('backup.restore.newerWork')} />}
      <CountTable
        columns={[
          { title: t('backup.columns.phone'), counts: phoneCounts },
          { title: t('backup.columns.backup'), counts: backupCounts },
        ]}
      />
    </ConfirmSheet>
  );
}
