import { useTranslation } from 'react-i18next';
import FormField from './common/FormField';
import CurrencySymbol from './CurrencySymbol';

/** A FormField for an entry of the price list. Its schema and text come from useOptionalPrice. */
export default function PriceField({ placeholder, ...props }) {
  const { t } = useTranslation();
  return (
    <FormField
      isNumeric
      leading={<CurrencySymbol />}
      placeholder={placeholder ?? t('settings.noPrice')}
      {...props}
    />
  );
}
