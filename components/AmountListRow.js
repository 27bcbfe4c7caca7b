import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import AppText from './common/AppText';
import Icon from './common/Icon';
import { ROW_STYLE, RowTitles } from './common/ListRow';
import Touchable from './common/Touchable';

// Titles narrower than this would break inside a word or a date, so the amount moves below them.
const MIN_TITLES_WIDTH = 80;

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
  const { fontScale } = useWindowDimensions();
  const color = isMuted && COLORS.secondaryText;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <RowTitles
          title={title}
          titleColor={color}
          subtitle={subtitle}
          maxLineCount={3}
          style={[styles.titles, { flexBasis: MIN_TITLES_WIDTH * fontScale }]}
        />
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
  row: { ...ROW_STYLE, gap: SPACING.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1 },
  values: { maxWidth: '100%' },
  value: { textAlign: 'right' },
});
