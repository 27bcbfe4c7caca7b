import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import FormSheet from '../../../components/common/FormSheet';
import TextTabs from '../../../components/common/TextTabs';
import { SPACING } from '../../../constants/theme';
import { canHaveSupport } from '../../../lib/furniture/availableOptions';
import {
  getModuleLevel,
  getOptionValues,
  listChangedModules,
} from '../../../lib/furniture/changeOptions';
import { getModuleName } from '../../../lib/furniture/labels';
import useOptionsForm from '../hooks/useOptionsForm';
import LayoutFields from './LayoutFields';
import OptionField from './OptionField';
import SurfaceFields from './SurfaceFields';
import ThicknessWarning from './ThicknessWarning';

/** The covers, fillers, feet or plinth, and back of a module. */
function CarcassFields({ module }) {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const support = useWatch({ name: 'support' });
  return (
    <>
      <OptionField name="leftCover" />
      <OptionField name="rightCover" />
      <Columns>
        <OptionField name="leftFillerMm" placeholder={t('furniture.noFiller')} />
        <OptionField name="rightFillerMm" placeholder={t('furniture.noFiller')} />
      </Columns>
      {canHaveSupport(module) && <OptionField name="support" />}
      {(support !== 'none' || errors.supportHeightMm) && <OptionField name="supportHeightMm" />}
      <OptionField name="backStyle" />
    </>
  );
}

/** The finish, decor and thickness of material, which is 'front' or 'carcass'. */
function MaterialFields({ material, modules }) {
  const finish = useWatch({ name: `${material}Finish` });
  return (
    <>
      <SurfaceFields
        finishFieldName={`${material}Finish`}
        decorFieldName={`${material}Decor`}
        modules={modules}
      />
      <OptionField name={`${material}ThicknessMm`} />
      <ThicknessWarning name={`${material}ThicknessMm`} finish={finish} />
    </>
  );
}

/** The materials and handle style of module, and which of modules take them too. */
function AppearanceFields({ module, modules }) {
  const scope = useWatch({ name: 'scope' });
  const affectsCabinets = module.kind !== 'panel' || scope !== 'module';
  return (
    <>
      {modules.length > 1 && (
        <OptionField name="scope" choices={['module', getModuleLevel(module), 'all']} />
      )}
      {affectsCabinets && <OptionField name="handleStyle" />}
      <Card>
        <MaterialFields material="front" modules={modules} />
        {module.kind !== 'panel' && <OptionField name="frontStyle" />}
      </Card>
      <Card>
        <MaterialFields material="carcass" modules={modules} />
        {affectsCabinets && <OptionField name="hasFrontBandOnCarcass" />}
      </Card>
      {affectsCabinets && <OptionField name="isSoftClose" />}
    </>
  );
}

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
