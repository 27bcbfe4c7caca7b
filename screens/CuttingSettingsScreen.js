import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ChoiceField from '../components/common/ChoiceField';
import FormField from '../components/common/FormField';
import FormScreen from '../components/common/FormScreen';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import { MAX_KERF_MM, MAX_TRIM_MM } from '../constants/settings';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import useSchemaForm from '../hooks/useSchemaForm';
import { MAX_THICKNESS_MM } from '../lib/furniture/schemas';
import { updateSettings } from '../repositories/settings';
import { createLengthSchema } from '../utils/fieldSchemas';
import { UserError } from '../utils/UserError';

const COMMON_THICKNESSES_MM = [3, 6, 9, 12, 15, 18, 25, 30];

export default function CuttingSettingsScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const settings = useSettings();
  const form = useSchemaForm(
    {
      kerfMm: createLengthSchema(t, { minMm: 0, maxMm: MAX_KERF_MM }),
      trimMm: createLengthSchema(t, { minMm: 0, maxMm: MAX_TRIM_MM }),
      selectedThicknesses: z.array(z.int()),
      otherThicknessMm: createLengthSchema(t, {
        isOptional: true,
        maxMm: MAX_THICKNESS_MM,
      }),
    },
    {
      kerfMm: String(settings.kerfMm),
      trimMm: String(settings.trimMm),
      selectedThicknesses: settings.standardThicknesses,
      otherThicknessMm: '',
    },
  );
  const thicknessOptions = sortBy(union(COMMON_THICKNESSES_MM, settings.standardThicknesses)).map(
    (thicknessMm) => ({ value: thicknessMm, label: `${thicknessMm} mm` }),
  );

  function saveSettings({ kerfMm, trimMm, selectedThicknesses, otherThicknessMm }) {
    const standardThicknesses = sortBy(union(selectedThicknesses, compact([otherThicknessMm])));
    if (standardThicknesses.length === 0) throw new UserError('settings.cutting.noThickness');
    return database.runTransaction(updateSettings, { kerfMm, trimMm, standardThicknesses });
  }

  function renderLengthField(name) {
    return (
      <FormField
        isNumeric
        name={name}
        label={t(`settings.cutting.fields.${name}`)}
        hint={t(`settings.cutting.hints.${name}`)}
        unit="mm"
      />
    );
  }

  return (
    <FormScreen title={t('settings.cutting.title')} form={form} onSubmit={saveSettings}>
      {renderLengthField('kerfMm')}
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
    </FormScreen>
  );
}
