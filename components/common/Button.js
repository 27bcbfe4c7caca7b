import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import { useIsInColumn } from './Columns';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: COLORS.onPrimary,
  save: COLORS.onPrimary,
  danger: COLORS.danger,
  secondary: COLORS.text,
};

/** variant is a key of LABEL_COLORS. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isPending = false,
  disabled,
  style,
  ...props
}) {
  const color = LABEL_COLORS[variant];
  const isInColumn = useIsInColumn();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={[styles.button, styles[variant], isInColumn && styles.stretched, style]}
      {...props}
    >
      {isPending && <ActivityIndicator color={color} />}
      {icon && !isPending && <Icon name={icon} color={color} />}
      <AppText weight="medium" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  // As tall as a neighbour whose label wraps.
  stretched: { flexGrow: 1 },
  primary: { backgroundColor: COLORS.primary },
  save: { backgroundColor: COLORS.save },
  danger: {
    backgroundColor: COLORS.dangerSurface,
    borderWidth: 1,
    borderColor: COLORS.dangerBorder,
  },
  secondary: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: COLORS.controlBorder },
  label: { flexShrink: 1, textAlign: 'center' },
});
