import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/common/Banner';
import { SPACING } from '../../../constants/theme';
import useQuery from '../../../hooks/useQuery';
import { useDayChange } from '../../../hooks/useToday';
import { countOverdueDays } from '../../../lib/backup/changes';
import { getChangeTimes } from '../../../repositories/backups';

/** Shows once the phone has gone too long with work that is in no backup. */
export default function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: changeTimes, reloadData } = useQuery(getChangeTimes);
  useDayChange(reloadData);

  const dayCount = changeTimes && countOverdueDays(changeTimes);
  if (!dayCount) return null;
  return (
    <Banner
      message={t('backup.reminder', { dayCount })}
      actionLabel={t('backup.reminderAction')}
      style={styles.banner}
      onAction={() => navigation.navigate('Backup')}
    />
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.sm } });
