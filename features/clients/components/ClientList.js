import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import FilterBar from '../../../components/common/FilterBar';
import ListRow from '../../../components/common/ListRow';
import PagedList from '../../../components/common/PagedList';
import SearchField from '../../../components/common/SearchField';
import TextButton from '../../../components/common/TextButton';
import { useFormatters } from '../../../contexts/SettingsContext';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { useDayChange } from '../../../hooks/useToday';
import { listClients } from '../../../repositories/clients';

function formatRelativeDate(t, { formatDate, formatShortDate, formatTime }, date) {
  if (isToday(date)) return `${t('common.today')} ${formatTime(date)}`;
  if (isTomorrow(date)) return `${t('common.tomorrow')} ${formatTime(date)}`;
  return isThisYear(date) ? formatShortDate(date) : formatDate(date);
}

export default function ClientList({ onSelect, onSetUp }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [query, setQuery] = useState('');
  const result = usePagedQuery(listClients, { query });
  // The next appointment, and whether it is today or tomorrow, depend on the clock.
  useDayChange(result.reloadData);

  function renderRow({ id, name, city, nextAppointmentType, nextAppointmentAt }) {
    return (
      <ListRow
        title={name}
        subtitle={city}
        status={nextAppointmentType && t(`common.appointmentTypes.${nextAppointmentType}`)}
        detail={nextAppointmentAt && formatRelativeDate(t, formatters, nextAppointmentAt)}
        onPress={() => onSelect(id)}
      />
    );
  }

  const emptyState =
    query === '' ? (
      <EmptyState
        icon="people-outline"
        title={t('clients.emptyTitle')}
        message={t('clients.emptyMessage')}
      >
        <TextButton label={t('quotes.setup.title')} onPress={onSetUp} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('clients.noMatchTitle')}
        message={t('clients.noMatchMessage')}
      />
    );

  return (
    <>
      <FilterBar>
        <SearchField label={t('clients.search')} value={query} onChangeText={setQuery} />
      </FilterBar>
      <PagedList result={result} renderRow={renderRow} emptyState={emptyState} />
    </>
  );
}
