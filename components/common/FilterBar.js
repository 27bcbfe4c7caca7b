import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';

/** Holds the search field and filters above a list. */
export default function FilterBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
});
