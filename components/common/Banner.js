import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import useIsNarrow from '../../hooks/useIsNarrow';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = {
  warning: { icon: 'warning-outline', color: COLORS.statusAmber },
  error: { icon: 'alert-circle-outline', color: COLORS.danger },
  info: { icon: 'information-circle-outline', color: COLORS.statusBlue },
};

// A longer message takes the full width, with the action below it.
const MAX_INLINE_MESSAGE_LENGTH = 80;
// In a narrow window, so does any message beside a longer action.
const MAX_NARROW_ACTION_LENGTH = 10;

/** tone is a key of TONES. */
export default function Banner({
  tone = 'warning',
  message,
  actionLabel,
  onAction,

  style,
}) {
  const { icon, color } = TONES[tone];
  const isNarrow = useIsNarrow();
  const isStacked =
    Boolean(onAction) &&
    (message.length > MAX_INLINE_MESSAGE_LENGTH ||
      (isNarrow && actionLabel.length > MAX_NARROW_ACTION_LENGTH));
  const layout = isStacked ? stackedStyles : inlineStyles;
  return (
    <View style={[styles.banner, layout.banner, styles[tone], style]}>
      <View style={[styles.content, layout.content]}>
        <Icon name={icon} size={18} color={color} />
        <AppText role="alert" variant="secondary" color={color} style={styles.message}>
          {message}
        </AppText>
      </View>
      {onAction && (
        <Touchable aria-label={actionLabel} style={layout.action} onPress={onAction}>
          <AppText variant="secondary" weight="medium" color={color} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.sm, borderWidth: 1, borderRadius: RADII.control },
  warning: { backgroundColor: COLORS.warningSurface, borderColor: COLORS.warningBorder },
  error: { backgroundColor: COLORS.dangerSurface, borderColor: COLORS.dangerBorder },
  info: { backgroundColor: COLORS.selectionSurface, borderColor: COLORS.selectionBorder },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  message: { flex: 1 },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
});

const inlineStyles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flex: 1, paddingBottom: SPACING.sm },
  action: { maxWidth: '40%', justifyContent: 'center' },
});

const stackedStyles = StyleSheet.create({
  action: { alignSelf: 'flex-end', justifyContent: 'center' },
});
