import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import AppText from './common/AppText';
import ChoiceGroup from './common/ChoiceGroup';
import IconButton from './common/IconButton';

/** A labelled count from min to max, with a button on each side. */
function Stepper({ label, value, min, max, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        icon="remove"
        label={t('furniture.decrease', { label })}
        color={COLORS.text}
        disabled={value <= min}
        style={styles.button}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        weight="medium"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t('furniture.increase', { label })}
        color={COLORS.text}
        disabled={value >= max}
        style={styles.button}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

/** A count from min to max or, with choices, one of those. A null choice is automatic. */
export default function CountField({ choices, ...props }) {
  const { t } = useTranslation();
  if (!choices) return <Stepper {...props} />;
  const options = choices.map((count) => ({
    value: count,
    label: count === null ? t('furniture.automatic') : String(count),
  }));
  return <ChoiceGroup options={options} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  button: { borderWidth: 1, borderColor: COLORS.controlBorder, borderRadius: RADII.control },
  value: { minWidth: SPACING.xxl, textAlign: 'center' },
});
