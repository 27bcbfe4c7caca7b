import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsInBottomSheet } from '../../contexts/BottomSheetContext';
import Columns from './Columns';

/** The buttons at the bottom of a screen or sheet. It stays above the home bar and the keyboard. */
export default function ActionBar({ children }) {
  const insets = useSafeAreaInsets();
  // A sheet rises above the keyboard as a whole.
  const isInBottomSheet = useIsInBottomSheet();
  return (
    <KeyboardStickyView enabled={!isInBottomSheet} offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: SPACING.md + insets.bottom }]}>
        <Columns>{children}</Columns>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.subtle,
  },
});
