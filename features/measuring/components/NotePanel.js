import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';

// The height of a row of fields. A hint takes the same, so the canvas above does not resize.
const MIN_HEIGHT = 85;

export default function NotePanel({ style, children }) {
  return <View style={[styles.panel, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
});
