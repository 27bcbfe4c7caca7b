import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import MenuSheet from '../../../components/common/MenuSheet';
import TextButton from '../../../components/common/TextButton';
import Toolbar from '../../../components/common/Toolbar';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { useCommitFields } from '../../../contexts/CommitFieldsContext';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { getModuleName } from '../../../lib/furniture/labels';
import { mirrorModule } from '../../../lib/furniture/mirrorModule';
import { duplicateModule } from '../../../lib/placement/addModule';
import { duplicateObstacle, setDoorHinge } from '../../../lib/placement/addObstacle';
import { canFillGap, fillGap } from '../../../lib/placement/fillGap';
import { rotateItem } from '../../../lib/placement/moveItem';
import { replaceItem } from '../../../lib/placement/replaceItem';
import { getItemName } from '../../../lib/rooms/labels';
import { isInWall, isObstacle } from '../../../lib/rooms/obstacleTypes';
import useDesignEdits from '../hooks/useDesignEdits';
import { selectItem } from '../services/createDesignStore';
import { listPositionFields, listSizeFields } from '../services/itemFields';
import ItemFields from './ItemFields';

// Each press of the door's tool gives it the next of these.
const DOOR_HINGE_SIDES = ['left', 'right', null];

/**
 * Returns the tools that a module and an obstacle share. paletteName is the bottom sheet that Add
 * opens.
 */
function useCommonTools(itemId, { paletteName, duplicateItem }) {
  const { t } = useTranslation();
  const { openBottomSheet } = useDocumentStore().getState();
  const { addItem, removeItem, tryEdit } = useDesignEdits();
  return {
    add: {
      icon: 'add-circle-outline',
      label: t('design.tools.add'),
      onPress: () => openBottomSheet(paletteName),
    },
    rotate: {
      icon: 'refresh-outline',
      label: t('design.tools.rotate'),
      onPress: () => tryEdit(rotateItem, itemId),
    },
    duplicate: {
      icon: 'copy-outline',
      label: t('design.tools.duplicate'),
      onPress: () => addItem((design, copyId) => duplicateItem(design, itemId, copyId)),
    },
    remove: {
      icon: 'trash-outline',
      label: t('common.delete'),
      color: COLORS.danger,
      onPress: () => removeItem(itemId),
    },
  };
}

function useModuleTools(moduleId) {
  return useCommonTools(moduleId, { paletteName: 'palette', duplicateItem: duplicateModule });
}

/** The actions on the selected module that have no space in its toolbar. */
export function ModuleMenuSheet({ module, hasOtherRooms }) {
  const { t } = useTranslation();
  const { closeBottomSheet, openBottomSheet } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();
  const { duplicate, rotate } = useModuleTools(module.id);
  const items = [
    module.interior && duplicate,
    rotate,
    {
      icon: 'swap-horizontal-outline',
      label: t('furniture.mirror'),
      onPress: () => tryEdit((design) => replaceItem(design, mirrorModule(module))),
    },
    {
      icon: 'create-outline',
      label: t('furniture.rename'),
      onPress: () => openBottomSheet('renameModule'),
    },
    {
      icon: 'bookmark-outline',
      label: t('furniture.templates.save'),
      onPress: () => openBottomSheet('template'),
    },
    {
      icon: 'resize-outline',
      label: t('design.measurement.use'),
      onPress: () => openBottomSheet('measurement'),
    },
    {
      icon: 'color-wand-outline',
      label: t('design.fill.title'),
      onPress: () => openBottomSheet('fill'),
    },
    hasOtherRooms && {
      icon: 'exit-outline',
      label: t('rooms.copyModule'),
      onPress: () => openBottomSheet('copyToRoom'),
    },
  ];
  return (
    <MenuSheet
      title={getModuleName(t, module)}
      items={items.filter(Boolean)}
      onClose={closeBottomSheet}
    />
  );
}

/** Returns the truthy ones of controls, [{ label, onPress }], made to store the typed text first. */
function useCommittingControls(controls) {
  const commitFields = useCommitFields();
  return controls
    .filter(Boolean)
    .map((control) => ({ ...control, onPress: () => commitFields().then(control.onPress) }));
}

const ModuleToolbar = memo(function ModuleToolbar({ moduleId, hasInterior }) {
  const { t } = useTranslation();
  const { openBottomSheet } = useDocumentStore().getState();
  const { add, duplicate, remove } = useModuleTools(moduleId);
  const createBottomSheetTool = (name, icon, label = t(`design.tools.${name}`)) => ({
    icon,
    label,
    onPress: () => openBottomSheet(name),
  });
  const tools = useCommittingControls([
    add,
    hasInterior ? createBottomSheetTool('inside', 'grid-outline', t('inside.title')) : duplicate,
    createBottomSheetTool('options', 'options-outline'),
    createBottomSheetTool('parts', 'layers-outline'),
    createBottomSheetTool('more', 'ellipsis-horizontal'),
    remove,
  ]);
  return <Toolbar tools={tools} />;
});

const ObstacleToolbar = memo(function ObstacleToolbar({ obstacleId, type, hingeSide, canRotate }) {
  const { t } = useTranslation();
  const { openBottomSheet } = useDocumentStore().getState();
  const { tryEdit } = useDesignEdits();
  const { add, rotate, duplicate, remove } = useCommonTools(obstacleId, {
    paletteName: 'obstacles',
    duplicateItem: duplicateObstacle,
  });
  const nextHingeIndex = (DOOR_HINGE_SIDES.indexOf(hingeSide) + 1) % DOOR_HINGE_SIDES.length;
  const tools = useCommittingControls([
    add,
    {
      icon: 'color-wand-outline',
      label: t('design.tools.fill'),
      onPress: () => openBottomSheet('fill'),
    },
    canRotate && rotate,
    type === 'door' && {
      icon: 'swap-horizontal-outline',
      label: t(`design.tools.hinge.${hingeSide ?? 'none'}`),
      onPress: () => tryEdit(setDoorHinge, obstacleId, DOOR_HINGE_SIDES[nextHingeIndex]),
    },
    duplicate,
    remove,
  ]);
  return <Toolbar tools={tools} />;
});

/** The name of item with its links, its rows of fields and its toolbar. isTyping shows only the fields. */
function ItemPanel({ item, links, fieldRows, toolbar, isTyping, onFieldFocus }) {
  const { t } = useTranslation();
  const committingLinks = useCommittingControls(links);
  return (
    <>
      {!isTyping && (
        <View style={styles.header}>
          <AppText role="heading" weight="medium" numberOfLines={2} style={styles.name}>
            {getItemName(t, item)}
          </AppText>
          {committingLinks.map((link) => (
            <TextButton key={link.label} {...link} />
          ))}
        </View>
      )}
      <View style={[styles.fields, isTyping && styles.typing]}>
        {fieldRows.map((fields) => (
          <ItemFields
            key={`${item.id} ${fields[0].name}`}
            item={item}
            fields={fields}
            onFocus={onFieldFocus}
          />
        ))}
      </View>
      {!isTyping && toolbar}
    </>
  );
}

function ModulePanel({ item: module, ...panelProps }) {
  const { t } = useTranslation();
  const design = useDocumentState((state) => state.content);
  const { tryEdit } = useDesignEdits();
  const [showsPosition, setShowsPosition] = useState(false);

  return (
    <ItemPanel
      item={module}
      links={[
        canFillGap(design, module) && {
          label: t('design.fillGap'),
          onPress: () => tryEdit(fillGap, module.id),
        },
        {
          label: t(showsPosition ? 'design.size' : 'design.position'),
          onPress: () => setShowsPosition(!showsPosition),
        },
      ]}
      fieldRows={[showsPosition ? listPositionFields(module, design.room) : listSizeFields(module)]}
      toolbar={
        <ModuleToolbar
          key={module.id}
          moduleId={module.id}
          hasInterior={Boolean(module.interior)}
        />
      }
      {...panelProps}
    />
  );
}

function ObstaclePanel({ item: obstacle, ...panelProps }) {
  const { t } = useTranslation();
  const room = useDocumentState((state) => state.content.room);
  const { openBottomSheet } = useDocumentStore().getState();
  const { id, type, hingeSide } = obstacle;

  return (
    <ItemPanel
      item={obstacle}
      links={[
        { label: t('design.measurement.use'), onPress: () => openBottomSheet('measurement') },
      ]}
      fieldRows={[listSizeFields(obstacle), listPositionFields(obstacle, room)]}
      toolbar={
        <ObstacleToolbar
          key={id}
          obstacleId={id}
          type={type}
          hingeSide={hingeSide}
          canRotate={!isInWall(obstacle)}
        />
      }
      {...panelProps}
    />
  );
}

/** The panel of the selected module or obstacle. */
export default function SelectionPanel(props) {
  const item = useDocumentState(selectItem);
  const Panel = isObstacle(item) ? ObstaclePanel : ModulePanel;
  return <Panel item={item} {...props} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  name: { flex: 1 },
  fields: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  typing: { paddingVertical: SPACING.sm },
});
