import times from 'lodash/times';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import useQuery from '../../../hooks/useQuery';
import {
  FIRST_WEEKDAY_INDEX,
  getFirstDayOfMonth,
  listMonthGridDays,
  listWeekDays,
  shiftByMonths,
  shiftByWeeks,
} from '../../../lib/agenda/days';
import { listMarkedDays } from '../../../repositories/appointments';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';

// Without a margin, a week whose days are not drawn has no height.
const THEME = { calendarBackground: COLORS.card, weekVerticalMargin: 0 };

// Calendar announces each change of month to screen readers with these names.
function setCalendarLocale({ locale, formatMonth }) {
  LocaleConfig.locales[locale] = {
    ...LocaleConfig.locales[''],
    monthNames: times(12, (monthIndex) => formatMonth(new Date(2000, monthIndex, 15))),
  };
  LocaleConfig.defaultLocale = locale;
}

/** The week of selectedDay, which expands to its month. Days with appointments are marked. */
export default function AgendaCalendar({ selectedDay, today, onSelectDay }) {
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDays = isExpanded ? listMonthGridDays(selectedDay) : listWeekDays(selectedDay);
  const { data: markedDays = [] } = useQuery(listMarkedDays, visibleDays);
  const markings = visibleDays.map((day) => [
    day,
    { isSelected: day === selectedDay, isToday: day === today, isMarked: markedDays.includes(day) },
  ]);

  useEffect(() => setCalendarLocale(formatters), [formatters]);

  function shiftPage(offset) {
    onSelectDay(
      isExpanded ? shiftByMonths(selectedDay, offset) : shiftByWeeks(selectedDay, offset),
    );
  }

  function selectAndCollapse(day) {
    onSelectDay(day);
    setIsExpanded(false);
  }

  return (
    <View style={styles.calendar}>
      <CalendarHeader
        day={selectedDay}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
        onShift={shiftPage}
        onToday={() => selectAndCollapse(today)}
      />
      {/* A swipe calls onPressArrowLeft or onPressArrowRight. */}
      <Calendar
        enableSwipeMonths
        initialDate={getFirstDayOfMonth(selectedDay)}
        firstDay={FIRST_WEEKDAY_INDEX}
        theme={THEME}
        headerStyle={styles.hidden}
        markedDates={Object.fromEntries(markings)}
        dayComponent={CalendarDay}
        onDayPress={({ dateString }) => selectAndCollapse(dateString)}
        onPressArrowLeft={() => shiftPage(-1)}
        onPressArrowRight={() => shiftPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  hidden: { display: 'none' },
});
