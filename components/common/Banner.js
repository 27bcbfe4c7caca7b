import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = {
  warning: { icon: 'warning-outline', color: COLORS.statusAmber },
  error: { icon: 'alert-circle-outline', color: COLORS.danger },
  info: { icon: 'information-circle-outline', color: COLORS.statusBlue },
};

/** tone is a key of TONES. */
export default function Banner({ tone = 'warning', message, actionLabel, onAction, style }) {
  const { icon, color } = TONES[tone];
  return (
    <View style={[styles.banner, styles[tone], style]}>
      <Icon name={icon} size={18} color={color} />
      <AppText role="alert" variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Touchable style={styles.action} onPress={onAction}>
          <AppText variant="secondary" weight="medium" color={color} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  warning: { backgroundColor: COLORS.warningSurface, borderColor: COLORS.warningBorder },
  error: { backgroundColor: COLORS.dangerSurface, borderColor: COLORS.dangerBorder },
  info: { backgroundColor: COLORS.selectionSurface, borderColor: COLORS.selectionBorder },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: { maxWidth: '35%', justifyContent: 'center' },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});
