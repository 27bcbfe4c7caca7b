import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionBar from '../components/common/ActionBar';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import FilterBar, { SearchField } from '../components/common/FilterBar';
import ListRow from '../components/common/ListRow';
import PagedList from '../components/common/PagedList';
import TextButton from '../components/common/TextButton';
import { useFormatters } from '../contexts/SettingsContext';
import usePagedQuery from '../hooks/usePagedQuery';
import { useDayChange } from '../hooks/useToday';
import { listClients } from '../repositories/clients';

function formatRelativeDate(t, { formatDate, formatShortDate, formatTime }, date) {
  if (isToday(date)) return `${t('common.today')} ${formatTime(date)}`;
  if (isTomorrow(date)) return `${t('common.tomorrow')} ${formatTime(date)}`;
  return isThisYear(date) ? formatShortDate(date) : formatDate(date);
}

export default function ClientsScreen({ navigation }) {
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
        onPress={() => navigation.navigate('Client', { clientId: id })}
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
        <TextButton label={t('quotes.setup.title')} onPress={() => navigation.navigate('Setup')} />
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
      <ActionBar>
        <Button
          icon="add"
          label={t('clients.add')}
          onPress={() => navigation.navigate('ClientForm')}
        />
      </ActionBar>
    </>
  );
}
