import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { SPACING } from '../../../constants/theme';

/** A label with an optional detail below it, and an amount at the right. amountProps style it. */
export default function AmountRow({ label, detail, amount, ...amountProps }) {
  return (
    <View accessible aria-label={`${label}: ${amount}`} accessibilityHint={detail}>
      <View style={styles.row}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText weight="medium" {...amountProps}>
          {amount}
        </AppText>
      </View>
      {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  // A large total in large text moves below its label.
  label: { flex: 1, minWidth: '18%' },
});
