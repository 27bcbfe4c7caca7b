import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { COLORS, RADII, SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import useIsNarrow from '../hooks/useIsNarrow';
import { getSurfaceName } from '../lib/furniture/labels';
import { listOfferedDecors, toPartDecor } from '../lib/materials/decors';
import { findDecorByName } from '../lib/materials/labels';
import { getSurfaceColor } from '../lib/materials/surfaces';
import ColorField from './ColorField';
import AppText from './common/AppText';
import Icon from './common/Icon';
import TextField from './common/TextField';
import Touchable from './common/Touchable';

const GRAIN_PATH =
  'M0 4Q14 1 24 4T48 3M0 10Q10 13 26 9T48 11M0 15Q18 13 30 16T48 15M0 21Q12 19 22 21T48 20';

/** A patch in the colour of surface, with grain lines on a wood tone. */
export function SurfaceSample({ surface, style }) {
  return (
    <View style={[styles.sample, { backgroundColor: getSurfaceColor(surface) }, style]}>
      {surface.finish === 'woodgrain' && (
        <Svg width="100%" height="100%" viewBox="0 0 48 24" preserveAspectRatio="none">
          <Path
            d={GRAIN_PATH}
            fill="none"
            stroke={COLORS.text}
            strokeOpacity={0.2}
            strokeWidth={0.6}
          />
        </Svg>
      )}
    </View>
  );
}

function Swatch({ label, isSelected, style, onPress, children }) {
  const isNarrow = useIsNarrow();

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.swatch, isNarrow && styles.wideSwatch, isSelected && styles.selected, style]}
      onPress={onPress}
    >
      {children}
      <AppText
        variant="caption"
        color={isSelected ? COLORS.statusBlue : COLORS.text}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** One option of a radio group of surfaces. It takes a column of its row, or the width in style. */
export function DecorSwatch({ surface, ...props }) {
  const { t } = useTranslation();
  return (
    <Swatch label={getSurfaceName(t, surface)} {...props}>
      <SurfaceSample surface={surface} style={styles.wideSample} />
    </Swatch>
  );
}

/**
 * Picks a decor of finish, or null for none. usedDecors come first, stored or not. A new decor is only
 * a value: it is stored with the first module that has it. For another finish, change the key.
 */
export default function DecorPicker({ label, finish, value, usedDecors = [], onChange }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const storedDecors = useSettings().decors;
  const [newDecor, setNewDecor] = useState(null);
  const decors = uniqBy([...usedDecors, ...listOfferedDecors(storedDecors)], 'id').filter(
    (decor) => decor.finish === finish && decor.id !== newDecor?.id,
  );
  const findDecorWithName = (name) =>
    findDecorByName(t, [...decors, ...storedDecors], { finish, name });

  function selectDecor(decor) {
    setNewDecor(null);
    onChange(decor && toPartDecor(decor));
  }

  // A second spelling of a decor would take its own sheets, so a known name picks that decor.
  function changeNewDecor(decor) {
    setNewDecor(decor);
    const name = decor.name.trim() || decor.color;
    onChange(toPartDecor(findDecorWithName(name) ?? { ...decor, name }));
  }

  function startNewDecor() {
    const color = getSurfaceColor({ finish, decor: value });
    changeNewDecor(newDecor ?? { id: createId(), finish, name: '', color });
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        <AppText variant="secondary">{label}</AppText>
        <View style={styles.swatches}>
          <DecorSwatch
            surface={{ finish, decor: null }}
            label={t('materials.decors.none')}
            isSelected={value === null}
            onPress={() => selectDecor(null)}
          />
          {decors.map((decor) => (
            <DecorSwatch
              key={decor.id}
              surface={{ finish, decor }}
              isSelected={!newDecor && decor.id === value?.id}
              onPress={() => selectDecor(decor)}
            />
          ))}
          <Swatch
            label={t('materials.decors.new')}
            isSelected={newDecor !== null}
            onPress={startNewDecor}
          >
            <View style={[styles.sample, styles.wideSample]}>
              <Icon name="add" color={COLORS.text} />
            </View>
          </Swatch>
        </View>
      </View>
      {newDecor && (
        <>
          <TextField
            label={t('materials.decors.name')}
            value={newDecor.name}
            hint={t(
              findDecorWithName(newDecor.name)
                ? 'materials.decors.knownName'
                : 'materials.decors.nameHint',
            )}
            maxLength={MAX_NAME_LENGTH}
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={(name) => changeNewDecor({ ...newDecor, name })}
          />
          <ColorField
            value={newDecor.color}
            onChange={(color) => changeNewDecor({ ...newDecor, color })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm },
  group: { gap: SPACING.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: '25%',
    gap: 2,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.card,
  },
  wideSwatch: { width: '33.33%' },
  selected: { borderColor: COLORS.selection, backgroundColor: COLORS.selectionSurface },
  label: { textAlign: 'center' },
  sample: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.control,
  },
  wideSample: { width: 'auto', marginHorizontal: 2 },
});
