import upperFirst from 'lodash/upperFirst';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AgendaList, CalendarProvider } from 'react-native-calendars';
import AppText from '../../../components/common/AppText';
import EmptyState from '../../../components/common/EmptyState';
import QueryResult from '../../../components/common/QueryResult';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { parseDay } from '../../../lib/agenda/days';
import { buildDaySections } from '../../../lib/agenda/views';
import { listViewAppointments } from '../../../repositories/appointments';
import AppointmentRow from './AppointmentRow';

// Each day's header and footer count as items, so an empty week already has 14.
const INITIAL_ITEM_COUNT = 30;

function DayHeader({ day, isToday }) {
  const { formatLongDate } = useFormatters();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="section" color={isToday && COLORS.statusBlue}>
        {upperFirst(formatLongDate(parseDay(day)))}
      </AppText>
    </View>
  );
}

/** The appointments of view, by day. It scrolls to day. Set its key to the range that it shows. */
export default function AppointmentList({ view, day, today }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const listRef = useRef(null);
  const result = usePagedQuery(listViewAppointments, { view, day });

  function renderRow({ item: appointment }) {
    return (
      <AppointmentRow
        appointment={appointment}
        today={today}
        leading={<AppText weight="medium">{formatTime(appointment.startsAt)}</AppText>}
        title={appointment.clientName}
        subtitle={[appointment.projectName, appointment.city].filter(Boolean).join(' · ')}
      />
    );
  }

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
    if (sections.length === 0) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('agenda.empty.title')}
          message={t(`agenda.empty.${view}`)}
        />
      );
    }
    // AgendaList keeps the renderSectionHeader of its first render, so today is its key.
    return (
      <CalendarProvider date={day}>
        <AgendaList
          key={today}
          ref={listRef}
          avoidDateUpdates
          sections={sections}
          initialNumToRender={INITIAL_ITEM_COUNT}
          keyExtractor={(appointment) => appointment.id}
          renderItem={renderRow}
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
