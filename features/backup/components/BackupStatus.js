import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { COLORS } from '../../../constants/theme';
import { useFormatters, useSettings } from '../../../contexts/SettingsContext';

export default function BackupStatus() {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const { formatDate } = useFormatters();
  return (
    <Card>
      <AppText variant="title" color={lastBackupAt ? COLORS.text : COLORS.statusAmber}>
        {lastBackupAt
          ? t('settings.backup.last', { date: formatDate(lastBackupAt) })
          : t('settings.backup.none')}
      </AppText>
      <AppText>{t('backup.explanation')}</AppText>
      <AppText variant="secondary">{t('backup.noPassword')}</AppText>
    </Card>
  );
}
