import { useTranslation } from 'react-i18next';
import { useFormatters } from '../contexts/SettingsContext';
import { createMoneySchema } from '../utils/fieldSchemas';

/** Converts between the text of a price field and cents. Blank is null (no price); 0 is free. */
export default function useOptionalPrice() {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return {
    priceSchema: createMoneySchema(t, { isOptional: true }),
    formatPrice: (priceCents = null) => (priceCents === null ? '' : formatAmount(priceCents)),
  };
}
