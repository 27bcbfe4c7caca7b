import { useTranslation } from 'react-i18next';
import { BAND_THICKNESSES_MM } from '../constants/materials';
import { useFormatters } from '../contexts/SettingsContext';
import { bandThicknessSchema } from '../lib/records/project';
import ChoiceField from './common/ChoiceField';

export const BAND_THICKNESS_SCHEMAS = {
  frontBandThicknessMm: bandThicknessSchema,
  otherBandThicknessMm: bandThicknessSchema,
};

/** The fields of BAND_THICKNESS_SCHEMAS, for a project or for the defaults. hint follows both. */
export default function BandThicknessFields({ hint }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const options = BAND_THICKNESSES_MM.map((value) => ({
    value,
    label: `${formatNumber(value)} mm`,
  }));
  return (
    <>
      <ChoiceField
        name="frontBandThicknessMm"
        label={t('materials.bands.frontThickness')}
        options={options}
      />
      <ChoiceField
        name="otherBandThicknessMm"
        label={t('materials.bands.otherThickness')}
        hint={hint}
        options={options}
      />
    </>
  );
}
