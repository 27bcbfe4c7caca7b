import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Toolbar from '../../../components/common/Toolbar';
import { COLORS, SPACING } from '../../../constants/theme';
import { useCommitFields } from '../../../contexts/CommitFieldsContext';
import { useDocumentState, useDocumentStore } from '../../../contexts/DocumentContext';
import { useServices } from '../../../contexts/ServicesContext';
import { getModuleName } from '../../../lib/furniture/labels';
import { duplicateModule } from '../../../lib/placement/addModule';
import { deleteModule } from '../../../lib/placement/designModules';
import { canFillGap, fillGap } from '../../../lib/placement/fillGap';
import { rotateModule } from '../../../lib/placement/moveModule';
import useDesignEdits from '../hooks/useDesignEdits';
import ModuleFields from './ModuleFields';
import TextButton from './TextButton';

function ModuleToolbar({ module, onAction }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { openBottomSheet } = useDocumentStore().getState();
  const { tryEdit, insertModule } = useDesignEdits();
  const tools = [
    {
      icon: 'add-circle-outline',
      label: t('design.tools.add'),
      action: () => openBottomSheet('palette'),
    },
    {
      icon: 'options-outline',
      label: t('design.tools.options'),
      action: () => openBottomSheet('options'),
    },
    {
      icon: 'layers-outline',
      label: t('design.tools.parts'),
      action: () => openBottomSheet('parts'),
    },
    {
      icon: 'refresh-outline',
      label: t('design.tools.rotate'),
      action: () => tryEdit(rotateModule, module.id),
    },
    {
      icon: 'copy-outline',
      label: t('design.tools.duplicate'),
      action: () => insertModule(duplicateModule, module.id, createId()),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      color: COLORS.danger,
      action: () => tryEdit(deleteModule, module.id),
    },
  ];
  return (
    <Toolbar
      tools={tools.map(({ action, ...tool }) => ({
        ...tool,
        onPress: () => onAction(action),
      }))}
    />
  );
}

/**
 * The name, typed values and tools of the selected module. While isTyping, only the fields show.
 */
export default function SelectionPanel({ module, isTyping, onFieldFocus }) {
  const { t } = useTranslation();
  const design = useDocumentState((state) => state.content);
  const { tryEdit } = useDesignEdits();
  const commitFields = useCommitFields();
  const [showsPosition, setShowsPosition] = useState(false);

  const runAfterTyping = (action) => commitFields().then(action);

  return (
    <>
      {!isTyping && (
        <View style={styles.header}>
          <AppText role="heading" weight="medium" numberOfLines={1} style={styles.name}>
            {getModuleName(t, module)}
          </AppText>
          {canFillGap(design, module) && (
            <TextButton
              label={t('design.fillGap')}
              onPress={() => runAfterTyping(() => tryEdit(fillGap, module.id))}
            />
          )}
          <TextButton
            label={t(showsPosition ? 'design.size' : 'design.position')}
            onPress={() => setShowsPosition(!showsPosition)}
          />
        </View>
      )}
      <View style={[styles.fields, isTyping && styles.typing]}>
        <ModuleFields module={module} showsPosition={showsPosition} onFocus={onFieldFocus} />
      </View>
      {!isTyping && <ModuleToolbar module={module} onAction={runAfterTyping} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  name: { flex: 1, paddingVertical: SPACING.md },
  fields: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  typing: { paddingVertical: SPACING.sm },
});
