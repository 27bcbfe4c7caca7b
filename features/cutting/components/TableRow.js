import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';

export function TableHeading({ title }) {
  return (
    <AppText role="heading" variant="section" style={styles.heading}>
      {title}
    </AppText>
  );
}

export default function TableRow({ rowIndex = 0, style, children }) {
  return (
    <View accessible role="row" style={[styles.row, rowIndex % 2 === 1 && styles.alternate, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.tableHeader,
  },
  alternate: { backgroundColor: COLORS.subtle },
});
