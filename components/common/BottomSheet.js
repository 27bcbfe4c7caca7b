import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useDoubleTapGuard } from '../../contexts/DoubleTapContext';
import { ScreenCover } from '../../contexts/ScreenCoverContext';
import AppText from './AppText';
import DeferredMount from './DeferredMount';
import IconButton from './IconButton';

const BottomSheetContext = createContext(false);

export function useIsInBottomSheet() {
  return use(BottomSheetContext);
}

/** Makes Android's back button call onPress while the caller is mounted on the focused screen. */
function useBackButton(onPress) {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}

/** Lifts the view before it, which has the bottom safe area inset, above the keyboard. */
function KeyboardSpacer() {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library's height is a translation: it is negative while the keyboard is open.
  const { height: keyboardOffsetY } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffsetY.get() - bottomInset, 0),
  }));
  return <Animated.View style={[styles.spacer, heightStyle]} />;
}

/**
 * A KeyboardSpacer that changes height in one step. The canvas above a docked bottom sheet
 * reallocates its bitmap or GL buffers at each new size.
 */
function DockedKeyboardSpacer() {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return <View style={[styles.spacer, { height: Math.max(keyboardHeight - bottomInset, 0) }]} />;
}

/**
 * The one frame of every bottom sheet and dialog. children are usually a ScrollBody and an
 * ActionBar.
 *
 * It covers its parent view, so render it as the last child of a Screen. It is not a native Modal,
 * over which iOS could present no share sheet, picker or screen. isTall fills the height, for lists.
 * isDocked puts it in the screen's layout with no backdrop, so the content above stays usable.
 */
export default function BottomSheet({
  title,
  subtitle,
  isTall = false,
  isDocked = false,
  closesOnBackdrop = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { acceptTap } = useDoubleTapGuard();
  useBackButton(onClose);

  // The keyboard of a field on the screen would cover the bottom sheet.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  const frame = (
    <BottomSheetContext value={true}>
      <View
        role="dialog"
        aria-label={title}
        style={[styles.frame, isTall && styles.tall, isDocked && styles.docked]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={isKeyboardVisible ? 1 : 2}
            style={styles.title}
          >
            {title}
            {Boolean(subtitle) && <AppText variant="secondary"> · {subtitle}</AppText>}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={COLORS.text}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
      {isDocked ? <DockedKeyboardSpacer /> : <KeyboardSpacer />}
    </BottomSheetContext>
  );

  if (isDocked) return frame;
  const paddingTop = insets.top + (isKeyboardVisible ? 0 : SPACING.lg);
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[styles.overlay, { paddingTop }]}
    >
      <Pressable
        aria-hidden
        style={StyleSheet.absoluteFill}
        disabled={!closesOnBackdrop}
        onPress={() => acceptTap() && onClose()}
      />
      <ScreenCover>
        <DeferredMount>{frame}</DeferredMount>
      </ScreenCover>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { backgroundColor: COLORS.subtle },
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    justifyContent: 'flex-end',
    backgroundColor: COLORS.overlay,
  },
  frame: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  tall: { flexGrow: 1 },
  docked: { maxHeight: '58%', boxShadow: '0 -2px 12px rgba(15, 23, 42, 0.15)' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.subtle,
  },
  title: { flex: 1, marginVertical: SPACING.md },
});
