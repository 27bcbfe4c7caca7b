import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import ChoiceGroup from '../../../components/common/ChoiceGroup';
import Columns from '../../../components/common/Columns';
import CountField from '../../../components/CountField';
import { hasRails } from '../../../lib/furniture/drawnParts';
import { listRelatedPresets, switchPreset } from '../../../lib/furniture/presets';
import { getQuickCounts } from '../../../lib/furniture/zones/quickCounts';
import { getFieldValue } from '../hooks/useOptionsForm';
import OptionField from './OptionField';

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
export default function LayoutFields({ module }) {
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
        <Columns>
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
