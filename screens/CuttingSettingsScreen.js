import compact from 'lodash/compact';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import BandThicknessFields, { BAND_THICKNESS_SCHEMAS } from '../components/BandThicknessFields';
import ChoiceField from '../components/common/ChoiceField';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import Section from '../components/common/Section';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import { MAX_BAND_OVERLENGTH_MM } from '../constants/materials';
import { MAX_KERF_MM, MAX_TRIM_MM } from '../constants/settings';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import useSchemaForm from '../hooks/useSchemaForm';
import { MAX_THICKNESS_MM } from '../lib/furniture/schemas';
import { BAND_THICKNESS_FIELDS } from '../lib/records/project';
import { updateSettings } from '../repositories/settings';
import { createKerfSchema, createLengthSchema } from '../utils/fieldSchemas';
import { parseKerfMm } from '../utils/parseNumbers';
import { UserError } from '../utils/UserError';

const COMMON_THICKNESSES_MM = [3, 6, 9, 12, 15, 18, 25, 30];

export default function CuttingSettingsScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const settings = useSettings();
  const form = useSchemaForm(
    {
      kerfMm: createKerfSchema(t, { maxMm: MAX_KERF_MM }),
      trimMm: createLengthSchema(t, { minMm: 0, maxMm: MAX_TRIM_MM }),
      selectedThicknesses: z.array(z.int()),
      otherThicknessMm: createLengthSchema(t, {
        isOptional: true,
        maxMm: MAX_THICKNESS_MM,
      }),
      ...BAND_THICKNESS_SCHEMAS,
      bandOverlengthMm: createLengthSchema(t, { minMm: 0, maxMm: MAX_BAND_OVERLENGTH_MM }),
    },
    {
      kerfMm: String(settings.kerfMm),
      trimMm: String(settings.trimMm),
      selectedThicknesses: settings.standardThicknesses,
      otherThicknessMm: '',
      ...pick(settings, BAND_THICKNESS_FIELDS),
      bandOverlengthMm: String(settings.bandOverlengthMm),
    },
  );
  const kerf = parseKerfMm(useWatch({ control: form.control, name: 'kerfMm' }), {
    maxMm: MAX_KERF_MM,
  });
  const thicknessOptions = sortBy(union(COMMON_THICKNESSES_MM, settings.standardThicknesses)).map(
    (thicknessMm) => ({ value: thicknessMm, label: `${thicknessMm} mm` }),
  );

  function saveSettings({ selectedThicknesses, otherThicknessMm, ...changes }) {
    const standardThicknesses = sortBy(union(selectedThicknesses, compact([otherThicknessMm])));
    if (standardThicknesses.length === 0) throw new UserError('settings.cutting.noThickness');
    return database.runTransaction(updateSettings, { ...changes, standardThicknesses });
  }

  function renderLengthField(name, hint = t(`settings.cutting.hints.${name}`)) {
    return (
      <FormField
        isNumeric
        name={name}
        label={t(`settings.cutting.fields.${name}`)}
        hint={hint}
        unit="mm"
      />
    );
  }

  return (
    <FormScreen title={t('settings.cutting.title')} form={form} onSubmit={saveSettings}>
      {renderLengthField(
        'kerfMm',
        kerf.isRoundedUp ? t('settings.cutting.kerfRounded', kerf) : undefined,
      )}
      {renderLengthField('trimMm')}
      <DamagedSettingBanner field="standardThicknesses" />
      <ChoiceField
        isMultiple
        name="selectedThicknesses"
        label={t('settings.cutting.fields.selectedThicknesses')}
        hint={t('settings.cutting.hints.selectedThicknesses')}
        options={thicknessOptions}
      />
      {renderLengthField('otherThicknessMm')}
      <Section title={t('settings.sheets.banding')}>
        <BandThicknessFields hint={t('materials.bands.defaultsHint')} />
      </Section>
      {renderLengthField('bandOverlengthMm')}
    </FormScreen>
  );
}
