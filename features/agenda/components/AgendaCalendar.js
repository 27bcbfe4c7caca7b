import times from 'lodash/times';
import upperFirst from 'lodash/upperFirst';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Touchable from '../../../components/common/Touchable';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import useQuery from '../../../hooks/useQuery';
import {
  FIRST_WEEKDAY_INDEX,
  getFirstDayOfMonth,
  listMonthGridDays,
  listWeekDays,
  parseDay,
  shiftByMonths,
  shiftByWeeks,
} from '../../../lib/agenda/days';
import { listMarkedDays } from '../../../repositories/appointments';

// Without a margin, a week whose days are not drawn has no height.
const THEME = { calendarBackground: COLORS.card, weekVerticalMargin: 0 };

/** The month's name, the navigation buttons and the weekday names. onShift receives -1 or 1. */
function CalendarHeader({ day, isExpanded, onToggle, onShift, onToday }) {
  const { t } = useTranslation();
  const { formatMonth, formatWeekday } = useFormatters();
  const date = parseDay(day);
  return (
    <>
      <View style={styles.row}>
        <Touchable aria-expanded={isExpanded} style={styles.month} onPress={onToggle}>
          <AppText variant="title" style={styles.monthName}>
            {`${upperFirst(formatMonth(date))} ${date.getFullYear()}`}
          </AppText>
          <Icon name={isExpanded ? 'caret-up' : 'caret-down'} size={14} />
        </Touchable>
        <IconButton
          icon="chevron-back"
          label={t(isExpanded ? 'agenda.calendar.previousMonth' : 'agenda.calendar.previousWeek')}
          color={COLORS.sectionText}
          onPress={() => onShift(-1)}
        />
        <Touchable style={styles.calendarHeaderToday} onPress={onToday}>
          <AppText weight="medium" color={COLORS.statusBlue}>
            {t('common.today')}
          </AppText>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t(isExpanded ? 'agenda.calendar.nextMonth' : 'agenda.calendar.nextWeek')}
          color={COLORS.sectionText}
          onPress={() => onShift(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekDays(day).map((weekDay) => (
          <AppText key={weekDay} variant="caption" numberOfLines={1} style={styles.weekday}>
            {formatWeekday(parseDay(weekDay))}
          </AppText>
        ))}
      </View>
    </>
  );
}

function getTextColor({ isSelected, isToday }, state) {
  if (isSelected) return COLORS.onPrimary;
  if (isToday) return COLORS.statusBlue;
  return state === 'disabled' ? COLORS.secondaryText : COLORS.text;
}

/**
 * Calendar's dayComponent. marking is { isSelected, isToday, isMarked }; a day without one is not
 * drawn. state is 'disabled' for a day of an adjacent month.
 */
function CalendarDay({ date, marking, state, onPress }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  if (!marking) return null;

  const { isSelected, isToday, isMarked } = marking;
  const dateText = formatLongDate(parseDay(date.dateString));
  const dotColor = isSelected ? COLORS.onPrimary : COLORS.selection;
  return (
    <Touchable
      aria-label={isMarked ? t('agenda.calendar.markedDay', { date: dateText }) : dateText}
      aria-selected={isSelected}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
      onPress={() => onPress(date)}
    >
      <AppText weight="medium" color={getTextColor(marking, state)}>
        {date.day}
      </AppText>
      {isMarked && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
    </Touchable>
  );
}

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
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  monthName: { flexShrink: 1 },
  calendarHeaderToday: { alignItems: 'center', justifyContent: 'center' },
  weekday: { flex: 1, marginBottom: 2, textAlign: 'center' },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  today: { backgroundColor: COLORS.selectionSurface },
  selected: { backgroundColor: COLORS.selection },
  dot: { position: 'absolute', bottom: 5, width: 5, height: 5, borderRadius: 2.5 },
  calendar: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  hidden: { display: 'none' },
});
