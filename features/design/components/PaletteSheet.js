import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Choice from '../../../components/common/Choice';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import IconButton from '../../../components/common/IconButton';
import ScrollBody from '../../../components/common/ScrollBody';
import Section from '../../../components/common/Section';
import Touchable from '../../../components/common/Touchable';
import ShapeDrawing from '../../../components/ShapeDrawing';
import { COLORS, SPACING } from '../../../constants/theme';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import { buildModuleDrawing } from '../../../lib/drawing/frontView';
import {
  createPresetModule,
  createTemplateModule,
  MODULE_PRESETS,
} from '../../../lib/furniture/presets';
import { buildPresetModule, buildTemplateModule } from '../../../lib/placement/presetModules';
import { findRoomGroup, getItemName } from '../../../lib/rooms/labels';
import { isPoint } from '../../../lib/rooms/obstacleTypes';
import { deleteModuleTemplate, listModuleTemplates } from '../../../repositories/moduleTemplates';
import { catchUserError, getErrorMessage, UserError } from '../../../utils/UserError';
import useDesignEdits from '../hooks/useDesignEdits';
import { selectItem } from '../services/createDesignStore';
import PaletteFrame, { PaletteGroup, PaletteTile } from './PaletteFrame';

const PRESETS_BY_GROUP = groupBy(MODULE_PRESETS, 'group');
const SIDES = [null, 'left', 'right', 'above', 'below', 'front'];
const THUMBNAIL_SIZE = 44;

/** Returns { drawing } for the result of buildModule, or { error } if that is refused. */
function tryBuildDrawing(buildModule) {
  return catchUserError(
    () => ({ drawing: buildModuleDrawing(buildModule()) }),
    (error) => ({ error }),
  );
}

function PresetTile({ preset, onPress }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { showError } = useToast();
  const name = t(`furniture.presets.${preset.key}`);
  const { drawing, error } = useMemo(
    () => tryBuildDrawing(() => createPresetModule(preset, { settings })),
    [preset, settings],
  );
  const showCause = () =>
    showError(
      new UserError('furniture.unbuildableCause', { name, cause: getErrorMessage(t, error) }),
    );
  return (
    <PaletteTile
      name={name}
      drawing={drawing}
      warning={t('furniture.unbuildable')}
      onPress={error ? showCause : onPress}
    />
  );
}

function TemplateRow({ template, onPress, onDelete }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const { showError } = useToast();
  const { name, module } = template;
  const { drawing, error } = useMemo(
    () => tryBuildDrawing(() => createTemplateModule(template, { settings })),
    [template, settings],
  );
  return (
    <View style={styles.template}>
      <Touchable style={styles.templateButton} onPress={error ? () => showError(error) : onPress}>
        <View style={styles.thumbnail}>
          {drawing && <ShapeDrawing drawing={drawing} height={THUMBNAIL_SIZE} />}
        </View>
        <View style={styles.templateTexts}>
          <AppText weight="medium" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="secondary" color={error && COLORS.statusAmber}>
            {error
              ? getErrorMessage(t, error)
              : [module.widthMm, module.heightMm, module.depthMm].join(' × ')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={t('furniture.templates.delete', { name })}
        color={COLORS.danger}
        onPress={onDelete}
      />
    </View>
  );
}

/** Chooses placement, which is { side, fillsToCeiling }, relative to neighbour. */
function PlacementChoices({ neighbour, hasCeiling, placement, onChange }) {
  const { t } = useTranslation();
  const label = t('design.palette.position', { name: getItemName(t, neighbour) });
  return (
    <View role="radiogroup" aria-label={label} style={styles.placement}>
      <AppText variant="secondary" numberOfLines={2}>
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
  const { database } = useServices();
  const { data: templates = [] } = useQuery(listModuleTemplates);
  const [templateToDelete, setTemplateToDelete] = useState(null);
  const roomGroup = findRoomGroup(t, design.room);
  const presetGroups = sortBy(Object.entries(PRESETS_BY_GROUP), ([group]) => group !== roomGroup);

  const [addEntry] = useAction((buildModule, entry) => {
    const module = buildModule(design, entry, settings);
    if (addNewModule(module, { ...placement, wall, neighbourId: neighbour?.id }))
      closeBottomSheet();
  });

  async function deleteTemplate() {
    await database.runTransaction(deleteModuleTemplate, templateToDelete.id);
    setTemplateToDelete(null);
  }

  if (templateToDelete) {
    return (
      <ConfirmSheet
        title={t('furniture.templates.delete', { name: templateToDelete.name })}
        message={t('furniture.templates.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteTemplate}
        onClose={() => setTemplateToDelete(null)}
      />
    );
  }
  return (
    <PaletteFrame>
      <ScrollBody>
        {neighbour && !isPoint(neighbour) && (
          <PlacementChoices
            neighbour={neighbour}
            hasCeiling={design.room.heightMm !== null}
            placement={placement}
            onChange={setPlacement}
          />
        )}
        {templates.length > 0 && (
          <Section title={t('furniture.templates.title')}>
            {templates.map((template) => (
              <TemplateRow
                key={template.id}
                template={template}
                onPress={() => addEntry(buildTemplateModule, template)}
                onDelete={() => setTemplateToDelete(template)}
              />
            ))}
          </Section>
        )}
        {presetGroups.map(([group, presets]) => (
          <PaletteGroup key={group} title={t(`furniture.presetGroups.${group}`)}>
            {presets.map((preset) => (
              <PresetTile
                key={preset.key}
                preset={preset}
                onPress={() => addEntry(buildPresetModule, preset)}
              />
            ))}
          </PaletteGroup>
        ))}
      </ScrollBody>
    </PaletteFrame>
  );
}

const styles = StyleSheet.create({
  template: { flexDirection: 'row', alignItems: 'center' },
  templateButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 1.5 * THUMBNAIL_SIZE },
  templateTexts: { flex: 1 },
  placement: { gap: SPACING.xs },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  side: { minWidth: '30%' },
});
