import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useQuery from '../hooks/useQuery';
import AppText from './common/AppText';
import ConfirmSheet from './common/ConfirmSheet';
import QueryResult from './common/QueryResult';

/**
 * Confirms the deletion of the record that the screen shows, then goes back. countRecords is the
 * query that counts what is deleted with it; each key of its result is a key of common.counts.
 */
export default function DeleteRecordSheet({ title, record, countRecords, onDelete, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countsResult = useQuery(countRecords, record.id);

  async function deleteAndGoBack() {
    await onDelete();
    navigation.goBack();
  }

  function renderCounts(counts) {
    const lines = Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([key, count]) => `•  ${t(`common.counts.${key}`, { count })}`);
    return lines.length > 0 && <AppText>{[t('common.alsoDeleted'), ...lines].join('\n')}</AppText>;
  }

  return (
    <ConfirmSheet
      title={title}
      message={t('common.deleteMessage', { name: record.name })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteAndGoBack}
      onClose={onClose}
    >
      <QueryResult result={countsResult}>{renderCounts}</QueryResult>
    </ConfirmSheet>
  );
}
