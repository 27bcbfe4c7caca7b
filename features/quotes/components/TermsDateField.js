import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/common/IconButton';
import SelectField from '../../../components/common/SelectField';
import { COLORS } from '../../../constants/theme';
import { useFormatters } from '../../../contexts/SettingsContext';
import { parseDay } from '../../../lib/agenda/days';

// The height of SelectField's label and the gap below it.
const LABEL_HEIGHT = 22;

/** Shows the optional day in the form field `name`, with a button that clears it. */
export default function TermsDateField({ name, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const {
    field: { value: day, onChange },
  } = useController({ name });
  const label = t(`quotes.terms.${name}`);

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SelectField
          label={label}
          text={day && formatDate(parseDay(day))}
          placeholder={t('quotes.terms.noDate')}
          onPress={onPress}
        />
      </View>
      {day && (
        <IconButton
          icon="close"
          label={t('quotes.terms.clearDate', { label })}
          color={COLORS.secondaryText}
          style={styles.clearButton}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
  clearButton: { marginTop: LABEL_HEIGHT },
});
