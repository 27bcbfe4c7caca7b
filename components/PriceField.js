import pickBy from 'lodash/pickBy';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CURRENCY_SYMBOLS } from '../constants/settings';
import { useFormatters, useSettings } from '../contexts/SettingsContext';
import { createMoneySchema } from '../utils/fieldSchemas';
import AppText from './common/AppText';
import FormField from './common/FormField';

/**
 * Converts between the text of a price field and cents. Blank is null (no price); 0 is free. A price
 * record maps keys to cents, and omits the blank ones.
 */
export function useOptionalPrice() {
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

/** The symbol of currency, or else of the workshop's, for the leading slot of a money field. */
export function CurrencySymbol({ currency }) {
  const settings = useSettings();
  return <AppText variant="caption">{CURRENCY_SYMBOLS[currency ?? settings.currency]}</AppText>;
}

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
