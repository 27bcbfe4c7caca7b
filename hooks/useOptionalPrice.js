import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../contexts/SettingsContext';
import { createMoneySchema } from '../utils/fieldSchemas';

/**
 * Converts between the text of a price field and cents. Blank is null (no price); 0 is free. A price
 * record maps keys to cents, and omits the blank ones.
 */
export default function useOptionalPrice() {
  const { t } = useTranslation();
  const { formatAmount, decimalSeparator } = useFormatters();
  const priceSchema = createMoneySchema(t, { isOptional: true, decimalSeparator });
  const formatPrice = (priceCents = null) => (priceCents === null ? '' : formatAmount(priceCents));
  return {
    priceSchema,
    formatPrice,
    priceRecordSchema: z
      .record(z.string(), priceSchema)
      .transform((prices) => pickBy(prices, Number.isInteger)),
    formatPriceRecord: (keys, prices = {}) =>
      Object.fromEntries(keys.map((key) => [key, formatPrice(prices[key])])),
  };
}
