import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Choice from '../../../components/common/Choice';
import ScrollBody from '../../../components/common/ScrollBody';
import { SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useSettings } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import { buildModuleDrawing } from '../../../lib/drawing/frontView';
import { createPresetModule, MODULE_PRESETS } from '../../../lib/furniture/presets';
import { buildPresetModule } from '../../../lib/placement/presetModules';
import { getItemName } from '../../../lib/rooms/labels';
import useDesignEdits from '../hooks/useDesignEdits';
import { selectItem } from '../services/createDesignStore';
import PaletteFrame, { PaletteGroup, PaletteTile } from './PaletteFrame';

const PRESETS_BY_GROUP = groupBy(MODULE_PRESETS, 'group');
const SIDES = [null, 'left', 'right', 'above', 'below', 'front'];

function PresetTile({ preset, onPress }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const drawing = useMemo(
    () => buildModuleDrawing(createPresetModule(preset, { settings })),
    [preset, settings],
  );
  return (
    <PaletteTile name={t(`furniture.presets.${preset.key}`)} drawing={drawing} onPress={onPress} />
  );
}

/** Chooses placement, which is { side, fillsToCeiling }, relative to neighbour. */
function PlacementChoices({ neighbour, hasCeiling, placement, onChange }) {
  const { t } = useTranslation();
  const label = t('design.palette.position', { name: getItemName(t, neighbour) });
  return (
    <View role="radiogroup" aria-label={label} style={styles.placement}>
      <AppText variant="secondary" numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.sides}>
        {SIDES.map((side) => (
          <Choice
            key={String(side)}
            label={t(`design.palette.sides.${side ?? 'free'}`)}
            isSelected={side === placement.side}
            style={styles.side}
            onPress={() => onChange({ ...placement, side })}
          />
        ))}
        {placement.side === 'above' && hasCeiling && (
          <Choice
            role="checkbox"
            label={t('design.palette.toCeiling')}
            isSelected={placement.fillsToCeiling}
            onPress={() => onChange({ ...placement, fillsToCeiling: !placement.fillsToCeiling })}
          />
        )}
      </View>
    </View>
  );
}

/** Adds a module with one tap: to the first free position on the wall, or next to the selection. */
export default function PaletteSheet() {
  const { t } = useTranslation();
  const settings = useSettings();
  const design = useDocumentState((state) => state.content);
  const wall = useDocumentState((state) => state.wall);
  const neighbour = useDocumentState(selectItem);
  const { closeBottomSheet } = useDocumentStore().getState();
  const { addNewModule } = useDesignEdits();
  const [placement, setPlacement] = useState({ side: null, fillsToCeiling: false });

  const [addPreset] = useAction((preset) => {
    const module = buildPresetModule(design, preset, settings);
    if (addNewModule(module, { ...placement, wall, neighbourId: neighbour?.id }))
      closeBottomSheet();
  });

  return (
    <PaletteFrame>
      <ScrollBody>
        {neighbour && (
          <PlacementChoices
            neighbour={neighbour}
            hasCeiling={design.room.heightMm !== null}
            placement={placement}
            onChange={setPlacement}
          />
        )}
        {Object.entries(PRESETS_BY_GROUP).map(([group, presets]) => (
          <PaletteGroup key={group} title={t(`furniture.presetGroups.${group}`)}>
            {presets.map((preset) => (
              <PresetTile key={preset.key} preset={preset} onPress={() => addPreset(preset)} />
            ))}
          </PaletteGroup>
        ))}
      </ScrollBody>
    </PaletteFrame>
  );
}

const styles = StyleSheet.create({
  placement: { gap: SPACING.xs },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  side: { flexBasis: '30%' },
});
