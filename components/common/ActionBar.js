import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from './AppText';
import { useIsInBottomSheet } from './BottomSheet';
import Columns from './Columns';

/**
 * The buttons at the bottom of a screen or bottom sheet. It stays above the home bar and the
 * keyboard.
 */
export default function ActionBar({ notice, children }) {
  const insets = useSafeAreaInsets();
  // A bottom sheet rises above the keyboard as a whole.
  const isInBottomSheet = useIsInBottomSheet();
  return (
    <KeyboardStickyView enabled={!isInBottomSheet} offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: SPACING.md + insets.bottom }]}>
        {Boolean(notice) && (
          <AppText variant="caption" style={styles.notice}>
            {notice}
          </AppText>
        )}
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
  notice: { marginTop: -SPACING.xs, marginBottom: SPACING.sm, textAlign: 'center' },
});
