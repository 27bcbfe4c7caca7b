import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export function CheckboxIcon({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'checkbox' : 'square-outline'}
      size={24}
      color={isChecked ? COLORS.selection : COLORS.secondaryText}
    />
  );
}

/** A box with its label. onChange receives the new isChecked. */
export default function Checkbox({ label, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onChange(!isChecked)}
    >
      <CheckboxIcon isChecked={isChecked} />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
