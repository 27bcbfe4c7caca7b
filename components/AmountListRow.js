import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import AppText from './common/AppText';
import Icon from './common/Icon';
import Touchable from './common/Touchable';

/**
 * A list row with an amount, and its detail, at the right. Without onPress it is plain text.
 * isMuted greys a row that does not count. trailing replaces the chevron of a pressable row.
 */
export default function AmountListRow({
  title,
  subtitle,
  amount,
  detail,
  detailColor,
  isMuted = false,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
  ...props
}) {
  const color = isMuted && COLORS.secondaryText;
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText weight="medium" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.values}>
        <AppText weight={isMuted ? 'regular' : 'medium'} color={color} style={styles.value}>
          {amount}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="secondary" color={detailColor} style={styles.value}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        aria-label={`${title}: ${amount}`}
        accessibilityHint={subtitle}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable style={styles.row} onPress={onPress} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    padding: SPACING.md,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  titles: { flex: 1 },
  values: { maxWidth: '55%' },
  value: { textAlign: 'right' },
});
