import upperFirst from 'lodash/upperFirst';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgendaList, CalendarProvider } from 'react-native-calendars';
import AppText from '../../../components/common/AppText';
import EmptyState from '../../../components/common/EmptyState';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import QueryResult from '../../../components/common/QueryResult';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useQuery from '../../../hooks/useQuery';
import { parseDay } from '../../../lib/agenda/days';
import { buildDaySections } from '../../../lib/agenda/views';
import { listOverdueAppointments, listViewAppointments } from '../../../repositories/appointments';
import AppointmentRow from './AppointmentRow';

const INITIAL_ITEM_COUNT = 30;
// So few leave today's appointments in view, however many were never marked done.
const INITIAL_OVERDUE_COUNT = 2;
const OVERDUE_PAGE_SIZE = 20;

// Headers and rows are memoized, because the list renders all of them with each batch that it adds.
const DayHeader = memo(function DayHeader({ day, isToday }) {
  const { formatLongDate } = useFormatters();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" color={isToday && COLORS.statusBlue}>
        {upperFirst(formatLongDate(parseDay(day)))}
      </AppText>
    </View>
  );
});

const DayRow = memo(function DayRow({ appointment, today }) {
  const { formatTime } = useFormatters();
  return (
    <AppointmentRow
      appointment={appointment}
      today={today}
      leading={<AppText weight="medium">{formatTime(appointment.startsAt)}</AppText>}
      title={appointment.clientName}
      subtitle={[appointment.projectName, appointment.city].filter(Boolean).join(' · ')}
    />
  );
});

function OverdueAppointments({ appointments, today, onShowMore }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      {appointments.map((appointment) => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          today={today}
          title={appointment.clientName}
          subtitle={[formatDate(appointment.startsAt), appointment.projectName]
            .filter(Boolean)
            .join(' · ')}
        />
      ))}
      {onShowMore && (
        <ListRow
          title={t('agenda.moreOverdue')}
          titleColor={COLORS.statusBlue}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={onShowMore}
        />
      )}
    </>
  );
}

/** The appointments of view, by day. It scrolls to day. Set its key to the range that it shows. */
export default function AppointmentList({ view, day, today }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const result = usePagedQuery(listViewAppointments, { view, day });
  const [overdueCount, setOverdueCount] = useState(INITIAL_OVERDUE_COUNT);
  // Only the list view has them. One extra row tells whether there are more.
  const { data: overdueAppointments = [] } = useQuery(listOverdueAppointments, {
    day: day < today ? day : today,
    limit: view === 'list' ? overdueCount + 1 : 0,
  });
  const showMoreOverdue = () => setOverdueCount(overdueCount + OVERDUE_PAGE_SIZE);

  function renderFreeDay({ section }) {
    if (section.data.length > 0) return null;
    return (
      <AppText variant="secondary" style={styles.freeDay}>
        {t('agenda.freeDay')}
      </AppText>
    );
  }

  function scrollToUnmeasuredItem({ index, averageItemLength }) {
    listRef.current.getScrollResponder().scrollTo({ y: index * averageItemLength });
  }

  function renderList(appointments) {
    const sections = buildDaySections(view, day, appointments);
    if (sections.length === 0 && overdueAppointments.length === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('agenda.empty.title')}
          message={t(`agenda.empty.${view}`)}
        />
      );
    }
    // The list can scroll only to a day that it has laid out. A day's header and footer are items.
    const weekItemCount = appointments.length + 2 * sections.length;
    // AgendaList keeps the renderSectionHeader of its first render, so today is its key.
    return (
      <CalendarProvider date={day}>
        <AgendaList
          key={today}
          ref={listRef}
          avoidDateUpdates
          sections={sections}
          initialNumToRender={view === 'week' ? weekItemCount : INITIAL_ITEM_COUNT}
          maxToRenderPerBatch={5}
          windowSize={5}
          ListHeaderComponent={
            <OverdueAppointments
              appointments={overdueAppointments.slice(0, overdueCount)}
              today={today}
              onShowMore={overdueAppointments.length > overdueCount ? showMoreOverdue : null}
            />
          }
          keyExtractor={(appointment) => appointment.id}
          renderItem={({ item }) => <DayRow appointment={item} today={today} />}
          renderSectionHeader={(title) => <DayHeader day={title} isToday={title === today} />}
          renderSectionFooter={renderFreeDay}
          onEndReached={result.loadNextPage}
          onScrollToIndexFailed={scrollToUnmeasuredItem}
        />
      </CalendarProvider>
    );
  }

  return <QueryResult result={result}>{renderList}</QueryResult>;
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.tableHeader,
  },
  freeDay: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.card,
  },
});
