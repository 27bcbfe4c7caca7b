import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAccessibilityImportance } from '../../contexts/ScreenCoverContext';

/** The base of every control: a full-size touch target that dims when pressed or disabled. */
export default function Touchable({ role = 'button', disabled, style, ...props }) {
  const importance = useAccessibilityImportance();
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
