import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Touchable from '../../../components/common/Touchable';
import { COLORS, RADII } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import { parseDay } from '../../../lib/agenda/days';

function getTextColor({ isSelected, isToday }, state) {
  if (isSelected) return COLORS.onPrimary;
  if (isToday) return COLORS.statusBlue;
  return state === 'disabled' ? COLORS.secondaryText : COLORS.text;
}

/**
 * Calendar's dayComponent. marking is { isSelected, isToday, isMarked }; a day without one is not
 * drawn. state is 'disabled' for a day of an adjacent month.
 */
export default function CalendarDay({ date, marking, state, onPress }) {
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

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  today: { backgroundColor: COLORS.selectionSurface },
  selected: { backgroundColor: COLORS.selection },
  dot: { position: 'absolute', bottom: 5, width: 5, height: 5, borderRadius: 2.5 },
});
