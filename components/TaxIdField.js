import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../contexts/SettingsContext';
import { findTaxIdErrorCode } from '../utils/taxId';
import Banner from './common/Banner';
import FormField from './common/FormField';

/** The form field taxId. A doubtful CPF or CNPJ gets a warning, and can still be saved. */
export default function TaxIdField() {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const [isFocused, setIsFocused] = useState(false);
  const errorCode = findTaxIdErrorCode(useWatch({ name: 'taxId' }), currency);
  // A number that is still being typed has no valid format yet.
  const hasWarning = errorCode === 'checkDigit' || (errorCode === 'format' && !isFocused);

  return (
    <>
      <FormField
        name="taxId"
        label={t('clients.fields.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {hasWarning && <Banner message={t(`clients.taxIdWarnings.${errorCode}`)} />}
    </>
  );
}
