import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useDoubleTapGuard } from '../../contexts/DoubleTapContext';
import { useAccessibilityImportance } from '../../contexts/ScreenCoverContext';

/**
 * The base of every control: a full-size touch target that dims when pressed or disabled. It
 * ignores the second tap of a double tap, unless it took the first with the same label and state.
 */
export default function Touchable({ role = 'button', disabled, style, onPress, ...props }) {
  const importance = useAccessibilityImportance();
  const { acceptTap } = useDoubleTapGuard();
  const controlKey = [
    useId(),
    props['aria-label'],
    props['aria-checked'],
    props['aria-expanded'],
    props['aria-valuetext'],
  ].join();

  return (
    <Pressable
      role={role}
      importantForAccessibility={importance}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      onPress={(event) => acceptTap(controlKey) && onPress?.(event)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
