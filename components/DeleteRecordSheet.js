import { useTranslation } from 'react-i18next';
import useQuery from '../hooks/useQuery';
import AppText from './common/AppText';
import QueryResult from './common/QueryResult';
import ConfirmDeleteSheet from './ConfirmDeleteSheet';

/**
 * Lists what is deleted with the record recordId. countRecords is the query that counts it; each key
 * of its result is a key of common.counts.
 */
export function DeletedRecordCounts({ recordId, countRecords }) {
  const { t } = useTranslation();
  const countsResult = useQuery(countRecords, recordId);

  function renderCounts(counts) {
    const lines = Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([key, count]) => `•  ${t(`common.counts.${key}`, { count })}`);
    return lines.length > 0 && <AppText>{[t('common.alsoDeleted'), ...lines].join('\n')}</AppText>;
  }

  return <QueryResult result={countsResult}>{renderCounts}</QueryResult>;
}

/** A ConfirmDeleteSheet with the DeletedRecordCounts of record. */
export default function DeleteRecordSheet({ title, record, countRecords, onDelete, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmDeleteSheet
      title={title}
      message={t('common.deleteMessage', { name: record.name })}
      onDelete={onDelete}
      onClose={onClose}
    >
      <DeletedRecordCounts recordId={record.id} countRecords={countRecords} />
    </ConfirmDeleteSheet>
  );
}
