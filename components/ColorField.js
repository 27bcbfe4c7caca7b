import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { useSettings } from '../contexts/SettingsContext';
import { getDecorName } from '../lib/materials/labels';
import Button from './common/Button';
import Columns from './common/Columns';
import TextField from './common/TextField';
import Touchable from './common/Touchable';

// The share of white or black that one press mixes in.
const MIX_RATIO = 0.12;

/** Returns the #RRGGBB of a typed code of three or six digits, or null. */
function parseColor(text) {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Moves each channel of color towards targetValue, which is 0 or 255. */
function mixColor(color, targetValue) {
  return color.replace(/[0-9A-F]{2}/gi, (digits) => {
    const value = parseInt(digits, 16);
    const mixedValue = Math.round(value + (targetValue - value) * MIX_RATIO);
    return mixedValue.toString(16).padStart(2, '0').toUpperCase();
  });
}

/**
 * Any #RRGGBB colour, typed or made lighter and darker. onChange receives only valid colours.
 * hasSwatches offers the colours of the app's own decors to start from.
 */
export default function ColorField({ value, hasSwatches = false, onChange }) {
  const { t } = useTranslation();
  const { decors } = useSettings();
  const [text, setText] = useState(value);

  function changeText(nextText) {
    setText(nextText);
    const color = parseColor(nextText);
    if (color) onChange(color);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('materials.color.label')}
        value={text}
        leading={<View style={[styles.sample, { backgroundColor: value }]} />}
        error={parseColor(text) ? undefined : t('materials.color.invalid')}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={changeText}
      />
      {hasSwatches && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.swatches}
        >
          {decors
            .filter(({ name }) => name === null)
            .map((decor) => (
              <Touchable
                key={decor.id}
                aria-label={getDecorName(t, decor)}
                style={[styles.swatch, { backgroundColor: decor.color }]}
                onPress={() => changeText(decor.color)}
              />
            ))}
        </ScrollView>
      )}
      <Columns>
        <Button
          variant="secondary"
          label={t('materials.color.lighter')}
          onPress={() => changeText(mixColor(value, 255))}
        />
        <Button
          variant="secondary"
          label={t('materials.color.darker')}
          onPress={() => changeText(mixColor(value, 0))}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  swatches: { gap: SPACING.xs },
  swatch: {
    width: 50,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
  },
  sample: {
    width: 56,
    height: 28,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
  },
});
