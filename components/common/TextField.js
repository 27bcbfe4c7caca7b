import { use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, TextInput, View } from 'react-native';
import {
  COLORS,
  FONT_SIZES,
  FONTS,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../constants/theme';
import { useDoubleTapGuard } from '../../contexts/DoubleTapContext';
import { useAccessibilityImportance } from '../../contexts/ScreenCoverContext';
import AppText from './AppText';
import { TrackFieldContext } from './BottomSheetScrollView';

const NUMERIC_PROPS = { inputMode: 'decimal', returnKeyType: 'done' };

/** A labelled TextInput. leading, unit and trailing stand inside the border; hint or error below. */
export default function TextField({
  ref,
  label,
  isLabelHidden = false,
  isNumeric = false,
  selectTextOnFocus = isNumeric,
  value,
  leading,
  unit,
  trailing,
  hint,
  error,
  isErrorHidden = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const importance = useAccessibilityImportance();
  const trackField = use(TrackFieldContext);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);
  const { acceptTap } = useDoubleTapGuard();
  const wasTouchedRef = useRef(false);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => inputRef.current, []);

  useEffect(() => (isFocused ? trackField(fieldRef.current) : undefined), [isFocused, trackField]);

  // Neither VoiceOver nor TalkBack announces a text for its alert role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  function handleFocus() {
    // The system focuses a field without asking, so the second tap of a double tap is undone here.
    if (wasTouchedRef.current && !acceptTap(inputRef)) return inputRef.current.blur();
    // iOS applies selectTextOnFocus only in focus(), not when a tap or autoFocus starts the edit.
    if (Platform.OS === 'ios' && selectTextOnFocus && value) {
      inputRef.current.setSelection(0, value.length);
    }
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="secondary">{label}</AppText>}
      <View
        style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}
        onTouchStart={() => {
          wasTouchedRef.current = true;
        }}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={value}
          selectTextOnFocus={selectTextOnFocus}
          importantForAccessibility={importance}
          // iOS number pads have no return key, and the default label of this button is English.
          inputAccessoryViewButtonLabel={t('common.ok')}
          placeholderTextColor={COLORS.secondaryText}
          style={[
            styles.input,
            leading && styles.inputAfterLeading,
            unit && styles.inputWithUnit,
            inputProps.multiline && styles.multiline,
            inputStyle,
          ]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...(isNumeric && NUMERIC_PROPS)}
          {...inputProps}
        />
        {unit && (
          <AppText variant="caption" allowFontScaling={false} style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
      {Boolean(error) && !isErrorHidden && (
        <AppText role="alert" variant="caption" color={COLORS.danger}>
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
  },
  focused: { borderColor: COLORS.selection },
  invalid: { borderColor: COLORS.danger },
  leading: { paddingLeft: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZES.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterLeading: { paddingHorizontal: 6 },
  inputWithUnit: { paddingLeft: SPACING.sm, paddingRight: 0 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { paddingLeft: 2, paddingRight: 6 },
});
