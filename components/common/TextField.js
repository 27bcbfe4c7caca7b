import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  COLORS,
  FONT_SIZES,
  FONTS,
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../constants/theme';
import AppText from './AppText';

// On iOS, returnKeyType adds a Done button above the decimal pad, which has no return key.
const NUMERIC_PROPS = { inputMode: 'decimal', selectTextOnFocus: true, returnKeyType: 'done' };

/** A labelled TextInput. leading, unit and trailing stand inside the border; hint or error below. */
export default function TextField({
  label,
  isLabelHidden = false,
  isNumeric = false,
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
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="secondary">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS.secondaryText}
          style={[
            styles.input,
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
          <AppText variant="caption" style={styles.unit}>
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
  leading: { paddingLeft: SPACING.md },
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
  inputWithUnit: { paddingRight: 0 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { paddingLeft: 2, paddingRight: SPACING.sm },
});
