import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import IconButton from '../../../components/common/IconButton';
import Touchable from '../../../components/common/Touchable';
import { COLORS, SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import { listWeekDays, parseDay } from '../../../lib/agenda/days';

/** The month's name, the navigation buttons and the weekday names. onShift receives -1 or 1. */
export default function CalendarHeader({ day, isExpanded, onToggle, onShift, onToday }) {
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
        <Touchable style={styles.today} onPress={onToday}>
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
  today: { alignItems: 'center', justifyContent: 'center' },
  weekday: { flex: 1, marginBottom: 2, textAlign: 'center' },
});
