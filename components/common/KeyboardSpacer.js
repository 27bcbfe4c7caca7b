import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/theme';

/** Lifts the view before it, which has the bottom safe area inset, above the keyboard. */
export default function KeyboardSpacer() {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library's height is a translation: it is negative while the keyboard is open.
  const { height: keyboardOffsetY } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffsetY.get() - bottomInset, 0),
  }));
  return <Animated.View style={[styles.spacer, heightStyle]} />;
}

const styles = StyleSheet.create({ spacer: { backgroundColor: COLORS.subtle } });
