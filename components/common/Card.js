import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';

/** isList removes the padding, for ListRow children. */
export default function Card({ isList = false, style, children }) {
  return <View style={[styles.card, isList ? styles.list : styles.padded, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  padded: { padding: SPACING.md, gap: SPACING.sm },
  // The last row draws the bottom border.
  list: { borderBottomWidth: 0, overflow: 'hidden' },
});
