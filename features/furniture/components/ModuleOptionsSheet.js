import { useState } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import Columns from '../../../components/common/Columns';
import FormSheet from '../../../components/common/FormSheet';
import TextTabs from '../../../components/common/TextTabs';
import CountField from '../../../components/CountField';
import { SPACING } from '../../../constants/theme';
import { listAppliances } from '../../../lib/furniture/appliances';
import { canHaveSupport } from '../../../lib/furniture/builders/buildSupport';
import { getOptionValues, listChangedModules } from '../../../lib/furniture/changeOptions';
import { hasRails } from '../../../lib/furniture/drawnParts';
import { getModuleName } from '../../../lib/furniture/labels';
import { listRelatedPresets, switchPreset } from '../../../lib/furniture/presets';
import { getModuleTraits } from '../../../lib/furniture/traits';
import { getQuickCounts } from '../../../lib/furniture/zones/quickCounts';
import useOptionsForm, { getFieldValue } from '../hooks/useOptionsForm';
import OptionField from './OptionField';
import SurfaceFields from './SurfaceFields';
import ThicknessWarning from './ThicknessWarning';

const TABS_BY_BODY = {
  cabinet: ['layout', 'carcass', 'materials'],
  panel: ['layout', 'materials'],
  board: ['materials'],
};

/** The preset of a module. Choosing another also sets the options that tell the two apart. */
function PresetField({ module, shownModule }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { value, onChange } = useController({ name: 'presetKey' }).field;
  const presets = listRelatedPresets(module);
  if (presets.length === 0) return null;

  function changePreset(presetKey) {
    onChange(presetKey);
    setValue('counts', {}, { shouldDirty: true });
    Object.entries(switchPreset(module, presetKey).constructionOptions)
      .filter(([name, option]) => option !== shownModule.constructionOptions[name])
      .forEach(([name, option]) => setValue(name, getFieldValue(option, name)));
  }

  return (
    <ChoiceGroup
      label={t('furniture.options.presetKey')}
      options={presets.map(({ key }) => ({
        value: key,
        label: t(`furniture.choices.presetKey.${key}`),
      }))}
      value={value}
      onChange={changePreset}
    />
  );
}

/** The form's counts hold only those that the joiner chose. */
function CountFields({ module }) {
  const { t } = useTranslation();
  const { value: counts, onChange } = useController({ name: 'counts' }).field;
  return Object.entries(getQuickCounts(module)).map(([name, description]) => (
    <CountField
      key={name}
      {...description}
      label={t(`furniture.options.${name}`)}
      value={name in counts ? counts[name] : description.value}
      onChange={(count) => onChange({ ...counts, [name]: count })}
    />
  ));
}

/** The type of a module, and the counts and sizes that apply to the chosen one. */
function LayoutFields({ module }) {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const shownModule = switchPreset(module, useWatch({ name: 'presetKey' }));
  const { body, blindSide, hasSlats } = shownModule.constructionOptions;

  // An invalid field blocks saving, so it shows even if its preset is no longer chosen.
  return (
    <>
      <PresetField module={module} shownModule={shownModule} />
      {Boolean(blindSide) && <OptionField name="blindSide" />}
      {Boolean(blindSide || errors.adjoiningDepthMm) && <OptionField name="adjoiningDepthMm" />}
      <CountFields module={shownModule} />
      {hasRails(module) && <OptionField name="railClearanceMm" />}
      {Boolean(hasSlats || errors.slatWidthMm || errors.slatGapMm) && (
        <Columns isStackable>
          <OptionField name="slatWidthMm" />
          <OptionField name="slatGapMm" />
        </Columns>
      )}
      {body === 'panel' ? (
        <OptionField name="hasBattens" />
      ) : (
        <AppText variant="secondary">{t('furniture.insideHint')}</AppText>
      )}
    </>
  );
}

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
      <Columns isStackable>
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
