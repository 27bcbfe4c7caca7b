import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormSheet from '../../../components/common/FormSheet';
import TextTabs from '../../../components/common/TextTabs';
import { SPACING } from '../../../constants/theme';
import { getOptionValues, listChangedModules } from '../../../lib/furniture/changeOptions';
import { getModuleName } from '../../../lib/furniture/labels';
import useOptionsForm from '../hooks/useOptionsForm';
import AppearanceFields from './AppearanceFields';
import CarcassFields from './CarcassFields';
import LayoutFields from './LayoutFields';

/** modules is the whole design. onSave receives the changed modules, and may throw a UserError. */
export default function ModuleOptionsSheet({ module, modules, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useOptionsForm({ ...getOptionValues(module), scope: 'module' });
  const [tab, setTab] = useState('layout');
  const tabNames =
    module.kind === 'panel' ? ['layout', 'materials'] : ['layout', 'carcass', 'materials'];

  // A field's error must stay in view, so a tab with an invalid field cannot be left.
  async function changeTab(nextTab) {
    if (await form.trigger()) setTab(nextTab);
  }

  async function saveOptions({ scope, ...values }) {
    const changedModules = listChangedModules({ module, modules, values, scope });
    if (changedModules.length > 0) await onSave(changedModules);
    onClose();
  }

  return (
    <FormSheet
      isTall
      title={t('furniture.optionsTitle')}
      subtitle={getModuleName(t, module)}
      form={form}
      onSubmit={saveOptions}
      onClose={onClose}
    >
      <View style={styles.tabs}>
        <TextTabs
          tabs={tabNames.map((value) => ({ value, label: t(`furniture.tabs.${value}`) }))}
          value={tab}
          onChange={changeTab}
        />
      </View>
      {tab === 'layout' && <LayoutFields module={module} />}
      {tab === 'carcass' && <CarcassFields module={module} />}
      {tab === 'materials' && <AppearanceFields module={module} modules={modules} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  tabs: { marginTop: -SPACING.lg, marginHorizontal: -SPACING.lg },
});
