import groupBy from 'lodash/groupBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import BottomSheet from '../../../components/common/BottomSheet';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import ScrollBody from '../../../components/common/ScrollBody';
import Section from '../../../components/common/Section';
import Touchable from '../../../components/common/Touchable';
import ShapeDrawing from '../../../components/ShapeDrawing';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import { buildModuleDrawing } from '../../../lib/drawing/frontView';
import { createPresetModule, MODULE_PRESETS } from '../../../lib/furniture/presets';
import { addModule } from '../../../lib/placement/addModule';
import useDesignEdits from '../hooks/useDesignEdits';
import { buildPresetModule } from '../services/buildPresetModule';
import { selectModule } from '../services/createDesignStore';

const PRESETS_BY_GROUP = groupBy(MODULE_PRESETS, 'group');
const SIDES = [null, 'left', 'right', 'front'];

function PresetTile({ preset, onPress }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const drawing = useMemo(
    () => buildModuleDrawing(createPresetModule(preset, { settings })),
    [preset, settings],
  );
  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <ShapeDrawing drawing={drawing} height={52} />
      <AppText variant="caption" weight="medium" color={COLORS.text} style={styles.name}>
        {t(`furniture.presets.${preset.key}`)}
      </AppText>
    </Touchable>
  );
}

/** Adds a module with one tap: to the first free position on the wall, or next to the selection. */
export default function PaletteSheet() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const settings = useSettings();
  const { showMessage } = useToast();
  const design = useDocumentState((state) => state.content);
  const wall = useDocumentState((state) => state.wall);
  const selectedModule = useDocumentState(selectModule);
  const { closeBottomSheet } = useDocumentStore().getState();
  const { insertModule } = useDesignEdits();
  const [side, setSide] = useState(null);

  const [addPreset] = useAction((preset) => {
    const module = { ...buildPresetModule(design, preset, settings), id: createId() };
    const addedModule = insertModule(addModule, module, {
      wall,
      side,
      neighbourId: selectedModule?.id,
    });
    if (!addedModule) return;
    closeBottomSheet();
    if (addedModule.widthMm < module.widthMm)
      showMessage(t('design.narrowed', { widthMm: addedModule.widthMm }));
  });

  return (
    <BottomSheet
      title={t('design.tools.add')}
      subtitle={t(`design.walls.${wall}`)}
      isTall
      onClose={closeBottomSheet}
    >
      {selectedModule && (
        <View style={styles.sides}>
          <ChoiceGroup
            label={t('design.palette.position', { number: selectedModule.number })}
            options={SIDES.map((value) => ({
              value,
              label: t(`design.palette.sides.${value ?? 'free'}`),
            }))}
            value={side}
            onChange={setSide}
          />
        </View>
      )}
      <ScrollBody>
        {Object.entries(PRESETS_BY_GROUP).map(([group, presets]) => (
          <Section key={group} title={t(`furniture.presetGroups.${group}`)}>
            <View style={styles.grid}>
              {presets.map((preset) => (
                <View key={preset.key} style={styles.cell}>
                  <PresetTile preset={preset} onPress={() => addPreset(preset)} />
                </View>
              ))}
            </View>
          </Section>
        ))}
      </ScrollBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sides: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
  },
  name: { textAlign: 'center' },
});
