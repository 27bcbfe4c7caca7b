import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import { COLORS, SPACING } from '../../../constants/theme';

/** A checkbox bound to the boolean field `name` of the enclosing form. */
export default function CheckboxField({ name, label }) {
  const {
    field: { value, onChange },
  } = useController({ name });
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={24}
        color={value ? COLORS.selection : COLORS.secondaryText}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
