import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import IconButton from '../../../components/common/IconButton';
import { COLORS, RADII, SPACING } from '../../../constants/theme';

/** A labelled count from min to max, with a button on each side. */
export default function Stepper({ label, value, min, max, onChange }) {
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  button: { borderWidth: 1, borderColor: COLORS.controlBorder, borderRadius: RADII.control },
  value: { minWidth: SPACING.xxl, textAlign: 'center' },
});
