import sortBy from 'lodash/sortBy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import { MAX_THICKNESS_MM } from '../../../lib/furniture/schemas';
import { hasNonStandardThickness } from '../../../lib/furniture/warnings';
import { updateSettings } from '../../../repositories/settings';
import { parseLengthMm } from '../../../utils/parseNumbers';

/** Warns while the form field `name` holds a non-standard thickness, and offers to make it standard. */
export default function ThicknessWarning({ name, finish = 'white' }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const settings = useSettings();
  const { lengthMm: thicknessMm } = parseLengthMm(useWatch({ name }), { maxMm: MAX_THICKNESS_MM });
  const [addStandardThickness] = useAction(() =>
    database.runTransaction(updateSettings, {
      standardThicknesses: sortBy([...settings.standardThicknesses, thicknessMm]),
    }),
  );

  if (!thicknessMm || !hasNonStandardThickness({ thicknessMm, finish }, settings)) return null;
  const standardThicknesses = settings.standardThicknesses.join(', ');
  return (
    <Banner
      message={t('furniture.warnings.thickness', { thicknessMm, standardThicknesses })}
      actionLabel={t('furniture.addStandardThickness')}
      onAction={() => addStandardThickness()}
    />
  );
}
