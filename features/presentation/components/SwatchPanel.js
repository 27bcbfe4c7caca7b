import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Toolbar from '../../../components/common/Toolbar';
import { DecorSwatch } from '../../../components/DecorPicker';
import { COLORS, SPACING } from '../../../constants/theme';
import { useSettings } from '../../../contexts/SettingsContext';
import { getModuleTraits } from '../../../lib/furniture/traits';
import { listOfferedDecors, toPartDecor } from '../../../lib/materials/decors';
import { getSurfaceKey } from '../../../lib/materials/surfaces';
import { STYLE_CHOICES } from '../../../lib/presentation/styles';

const FIELD_ICONS = {
  lower: 'color-palette-outline',
  upper: 'albums-outline',
  wall: 'brush-outline',
  floor: 'grid-outline',
  worktop: 'layers-outline',
};
const WHITE_BOARD = { finish: 'white', decor: null };
const SWATCH_WIDTH = 72;

function RowSwatch(props) {
  const { fontScale } = useWindowDimensions();
  return <DecorSwatch style={{ width: SWATCH_WIDTH * fontScale }} {...props} />;
}

/** surface is the { finish, decor } on trial, or undefined for that of module. */
function DecorSwatches({ module, surface, onChange }) {
  const { t } = useTranslation();
  const { frontFinish, frontDecor } = module.constructionOptions;
  const decors = listOfferedDecors(useSettings().decors).map(toPartDecor);
  const [woods, colours] = partition(decors, { finish: 'woodgrain' });
  const options = [
    WHITE_BOARD,
    ...[...woods, ...colours].map((decor) => ({ finish: decor.finish, decor })),
  ];
  return (
    <>
      <RowSwatch
        surface={{ finish: frontFinish, decor: frontDecor }}
        label={t('presentation.asDesigned')}
        isSelected={!surface}
        onPress={() => onChange(undefined)}
      />
      {options.map((option) => (
        <RowSwatch
          key={getSurfaceKey(option)}
          surface={option}
          isSelected={Boolean(surface) && getSurfaceKey(surface) === getSurfaceKey(option)}
          onPress={() => onChange(option)}
        />
      ))}
    </>
  );
}

function StyleSwatches({ choices, value, onChange }) {
  const { t } = useTranslation();
  return Object.entries(choices).map(([key, { color, material }]) => (
    <RowSwatch
      key={key}
      surface={{
        finish: material === 'planks' ? 'woodgrain' : 'coloured',
        decor: { name: t(`presentation.choices.${key}`), color },
      }}
      label={t(`presentation.choices.${key}`)}
      isSelected={key === value}
      onPress={() => onChange(key)}
    />
  ));
}

/**
 * A row of swatches for each level of modules and each surface of the room. onTrialChange and
 * onStyleChange receive the changed fields of trialSurfaces and of roomStyle.
 */
export default function SwatchPanel({
  modules,
  trialSurfaces,
  roomStyle,
  onTrialChange,
  onStyleChange,
}) {
  const { t } = useTranslation();
  const modulesByLevel = groupBy(modules, (module) => getModuleTraits(module).level);
  const levels = Object.keys(modulesByLevel).sort();
  const hasWorktop = modules.some((module) => getModuleTraits(module).hasWorktop);
  const fields = [...levels, 'wall', 'floor', ...(hasWorktop ? ['worktop'] : [])];
  const [field, setField] = useState(fields[0]);
  const getLabel = (value) =>
    t(`presentation.tabs.${levels.length === 1 && value === levels[0] ? 'decor' : value}`);
  return (
    <View style={styles.panel}>
      <Toolbar
        tools={fields.map((name) => ({
          icon: FIELD_ICONS[name],
          label: getLabel(name),
          isSelected: name === field,
          onPress: () => setField(name),
        }))}
      />
      <ScrollView
        key={field}
        horizontal
        role="radiogroup"
        aria-label={getLabel(field)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.swatches}
      >
        {levels.includes(field) ? (
          <DecorSwatches
            module={modulesByLevel[field][0]}
            surface={trialSurfaces[field]}
            onChange={(surface) => onTrialChange({ [field]: surface })}
          />
        ) : (
          <StyleSwatches
            choices={STYLE_CHOICES[field]}
            value={roomStyle[field]}
            onChange={(key) => onStyleChange({ [field]: key })}
          />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: COLORS.card },
  // Two lines of a label fit, so the canvas above keeps its size from row to row.
  swatches: { minHeight: 84, padding: SPACING.xs },
});
