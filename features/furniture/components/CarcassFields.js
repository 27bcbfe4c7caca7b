import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Columns from '../../../components/common/Columns';
import { canHaveSupport } from '../../../lib/furniture/availableOptions';
import OptionField from './OptionField';

/** The covers, fillers, feet or plinth, and back of a module. */
export default function CarcassFields({ module }) {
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
