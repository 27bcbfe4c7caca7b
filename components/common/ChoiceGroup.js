import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Choice from './Choice';

/** options is [{ value, label }]. With isMultiple, value is the array of selected values. */
export default function ChoiceGroup({ label, options, value, isMultiple = false, onChange }) {
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {label && <AppText variant="secondary">{label}</AppText>}
      <View style={styles.options}>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            label={option.label}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isMultiple ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(isMultiple ? xor(value, [option.value]) : option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
