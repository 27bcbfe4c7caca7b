import { useTranslation } from 'react-i18next';
import { useFormatters } from '../contexts/SettingsContext';
import FormField from './common/FormField';
import CurrencySymbol from './CurrencySymbol';

/**
 * A FormField for an entry of the price list. Its schema and text come from useOptionalPrice. While
 * it is blank it shows fallbackCents, the price that applies instead.
 */
export default function PriceField({ fallbackCents = null, ...props }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <FormField
      isNumeric
      leading={<CurrencySymbol />}
      placeholder={fallbackCents === null ? t('settings.noPrice') : formatAmount(fallbackCents)}
      {...props}
    />
  );
}
