import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/common/Card';
import Columns from '../../../components/common/Columns';
import FormSheet from '../../../components/common/FormSheet';
import TextTabs from '../../../components/common/TextTabs';
import { SPACING } from '../../../constants/theme';
import { listAppliances } from '../../../lib/furniture/appliances';
import { canHaveSupport } from '../../../lib/furniture/builders/buildSupport';
import { getOptionValues, listChangedModules } from '../../../lib/furniture/changeOptions';
import { getModuleName } from '../../../lib/furniture/labels';
import { getModuleTraits } from '../../../lib/furniture/traits';
import useOptionsForm from '../hooks/useOptionsForm';
import LayoutFields from './LayoutFields';
import OptionField from './OptionField';
import SurfaceFields from './SurfaceFields';
import ThicknessWarning from './ThicknessWarning';

const TABS_BY_BODY = {
  cabinet: ['layout', 'carcass', 'materials'],
  panel: ['layout', 'materials'],
  board: ['materials'],
};

/** The covers, fillers and support of a cabinet, the boards of its carcass, and its clearances. */
function CarcassFields({ module }) {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const values = useWatch();
  const hasSupport = canHaveSupport(values) && values.support !== 'none';
  const isVentilated =
    module.constructionOptions.ventilationGapMm > 0 ||
    listAppliances(module).some(({ type }) => type === 'oven');
  return (
    <>
      <OptionField name="leftCover" />
      <OptionField name="rightCover" />
      <Columns>
        <OptionField name="leftFillerMm" placeholder={t('furniture.noFiller')} />
        <OptionField name="rightFillerMm" placeholder={t('furniture.noFiller')} />
      </Columns>
      {canHaveSupport(values) && <OptionField name="support" />}
      {(hasSupport || errors.supportHeightMm) && <OptionField name="supportHeightMm" />}
      <OptionField name="topStyle" />
      <OptionField name="hasBottom" />
      <OptionField name="hasHangingRail" />
      <OptionField name="hasBack" />
      {values.hasBack && <OptionField name="backStyle" />}
      <OptionField name="backThicknessMm" />
      {isVentilated && <OptionField name="ventilationGapMm" />}
      <OptionField name="doorGapMm" />
      <OptionField name="slideClearanceMm" />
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
  const { body, level } = getModuleTraits(module);
  const affectsCabinets = body === 'cabinet' || scope !== 'module';
  return (
    <>
      {modules.length > 1 && <OptionField name="scope" choices={['module', level, 'all']} />}
      {affectsCabinets && <OptionField name="handleStyle" />}
      <Card>
        <MaterialFields material="front" modules={modules} />
        {body !== 'board' && <OptionField name="frontGrain" />}
        {body === 'cabinet' && <OptionField name="frontStyle" />}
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
  const form = useOptionsForm({ ...getOptionValues(module), counts: {}, scope: 'module' });
  const tabNames = TABS_BY_BODY[getModuleTraits(module).body];
  const [tab, setTab] = useState(tabNames[0]);

  // A field's error must stay in view, so a tab with an invalid field cannot be left.
  async function changeTab(nextTab) {
    if (await form.trigger()) setTab(nextTab);
  }

  async function saveOptions({ scope, counts, ...options }) {
    const values = { ...options, ...counts };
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
