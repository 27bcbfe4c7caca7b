import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** One option of a group. role is 'radio' or 'checkbox'. */
export default function Choice({ label, isSelected, role = 'radio', style, ...props }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.choice, isSelected && styles.selected, style]}
      {...props}
    >
      <AppText
        variant="secondary"
        weight="medium"
        color={isSelected ? COLORS.statusBlue : COLORS.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.selection, backgroundColor: COLORS.selectionSurface },
  label: { textAlign: 'center' },
});
