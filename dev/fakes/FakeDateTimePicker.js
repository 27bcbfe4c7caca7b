import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import ChoiceGroup from '../../components/common/ChoiceGroup';
import TextField from '../../components/common/TextField';
import { COLORS, SPACING } from '../../constants/theme';

const FORMATS = {
  date: { label: 'YYYY-MM-DD', pattern: /^\d{4}-\d\d-\d\d$/ },
  time: { label: 'HH:MM', pattern: /^([01]\d|2[0-3]):[0-5]\d$/ },
};
const TIME_OPTIONS = range(7, 19)
  .flatMap((hour) => [`${hour}:00`, `${hour}:30`])
  .map((time) => time.padStart(5, '0'))
  .map((time) => ({ value: time, label: time }));
const CALENDAR_THEME = {
  arrowColor: COLORS.selection,
  selectedDayBackgroundColor: COLORS.selection,
  todayTextColor: COLORS.selection,
  weekVerticalMargin: 2,
};

/** Behaves as the iOS picker of services/DateTimePicker.js. A value is tapped or typed. */
export default function FakeDateTimePicker({ mode, value, onChange, renderFrame }) {
  const parts = { date: lightFormat(value, 'yyyy-MM-dd'), time: lightFormat(value, 'HH:mm') };
  const { label, pattern } = FORMATS[mode];
  const [text, setText] = useState(parts[mode]);

  function changeText(newText) {
    setText(newText);
    const { date, time } = { ...parts, [mode]: newText };
    const newValue = parseISO(`${date}T${time}`);
    if (pattern.test(newText) && isValid(newValue)) onChange(newValue);
  }

  return renderFrame(
    <View style={styles.picker}>
      <TextField
        label={label}
        value={text}
        error={text !== parts[mode] && `Type the ${mode} as ${label}.`}
        onChangeText={changeText}
      />
      {mode === 'date' ? (
        <Calendar
          initialDate={parts.date}
          theme={CALENDAR_THEME}
          markedDates={{ [parts.date]: { selected: true } }}
          onDayPress={({ dateString }) => changeText(dateString)}
        />
      ) : (
        <ChoiceGroup options={TIME_OPTIONS} value={parts.time} onChange={changeText} />
      )}
    </View>,
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'stretch', gap: SPACING.md, padding: SPACING.lg },
});
