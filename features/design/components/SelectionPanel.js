import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Toolbar from '../../../components/common/Toolbar';
import { COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { getModuleName } from '../../../lib/furniture/labels';
import { duplicateModule } from '../../../lib/placement/addModule';
import { deleteModule } from '../../../lib/placement/designModules';
import { canFillGap, fillGap } from '../../../lib/placement/fillGap';
import { rotateModule } from '../../../lib/placement/moveModule';
import ModuleFields from './ModuleFields';
import TextButton from './TextButton';

function ModuleToolbar({ editor, module, onAction }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const disabled = Boolean(module.damagedColumns);
  const tools = [
    {
      icon: 'add-circle-outline',
      label: t('design.tools.add'),
      action: () => editor.openSheet('palette'),
    },
    {
      icon: 'options-outline',
      label: t('design.tools.options'),
      disabled,
      action: () => editor.openSheet('options'),
    },
    {
      icon: 'layers-outline',
      label: t('design.tools.parts'),
      disabled,
      action: () => editor.openSheet('parts'),
    },
    {
      icon: 'refresh-outline',
      label: t('design.tools.rotate'),
      action: () => editor.tryEdit(rotateModule, module.id),
    },
    {
      icon: 'copy-outline',
      label: t('design.tools.duplicate'),
      disabled,
      action: () => editor.insertModule(duplicateModule, module.id, createId()),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      color: COLORS.danger,
      action: () => editor.tryEdit(deleteModule, module.id),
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
export default function SelectionPanel({ editor, isTyping, onFieldFocus }) {
  const { t } = useTranslation();
  const { module } = editor.selected;
  const fieldsRef = useRef(null);
  const [showsPosition, setShowsPosition] = useState(false);
  const isDamaged = Boolean(module.damagedColumns);

  // A tap on a button does not end editing, so the typed text is stored first.
  const runAfterTyping = (action) => fieldsRef.current.commitDrafts().then(action);

  return (
    <>
      {!isTyping && (
        <View style={styles.header}>
          <AppText role="heading" weight="medium" numberOfLines={1} style={styles.name}>
            {getModuleName(t, module)}
          </AppText>
          {!isDamaged && canFillGap(editor.design, module) && (
            <TextButton
              label={t('design.fillGap')}
              onPress={() => runAfterTyping(() => editor.tryEdit(fillGap, module.id))}
            />
          )}
          {!isDamaged && (
            <TextButton
              label={t(showsPosition ? 'design.size' : 'design.position')}
              onPress={() => setShowsPosition(!showsPosition)}
            />
          )}
        </View>
      )}
      <View style={[styles.fields, isTyping && styles.typing]}>
        {isDamaged && !isTyping && <Banner tone="error" message={t('design.warnings.damaged')} />}
        <ModuleFields
          ref={fieldsRef}
          editor={editor}
          module={module}
          showsPosition={showsPosition || isDamaged}
          onFocus={onFieldFocus}
        />
      </View>
      {!isTyping && <ModuleToolbar editor={editor} module={module} onAction={runAfterTyping} />}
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
