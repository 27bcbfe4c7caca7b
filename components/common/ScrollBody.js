import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useIsInBottomSheet } from './BottomSheet';
import BottomSheetScrollView from './BottomSheetScrollView';

// Space between the focused field and the keyboard, for its error message and the ActionBar.
const KEYBOARD_CLEARANCE = 128;

/**
 * The padded, scrolling content of a screen or bottom sheet. It keeps the focused field visible.
 * isList removes the padding, for ListRow children.
 */
export default function ScrollBody({ isList = false, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const isInBottomSheet = useIsInBottomSheet();
  const content = (
    <View style={[!isList && styles.padded, { marginBottom: insets.bottom }, contentStyle]}>
      {children}
    </View>
  );

  if (isInBottomSheet) return <BottomSheetScrollView>{content}</BottomSheetScrollView>;
  return (
    <KeyboardAwareScrollView
      mode="layout"
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      {content}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ padded: { padding: SPACING.lg, gap: SPACING.md } });
