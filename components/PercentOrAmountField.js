import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { CURRENCY_SYMBOLS } from '../constants/settings';
import { SPACING } from '../constants/theme';
import { useFormatters } from '../contexts/SettingsContext';
import { createMoneySchema, createPercentSchema } from '../utils/fieldSchemas';
import AppText from './common/AppText';
import ChoiceGroup from './common/ChoiceGroup';
import TextField from './common/TextField';

/**
 * Converts between the { text, isPercent } of a PercentOrAmountField and the { percent, amountCents }
 * of calculateShareCents, which may not exceed wholeCents. A blank text is no share.
 */
export function usePercentOrAmount(wholeCents) {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, decimalSeparator } = useFormatters();
  const percentSchema = createPercentSchema(t, { isOptional: true });
  const moneySchema = createMoneySchema(t, { isOptional: true, decimalSeparator });

  function parseShare({ text, isPercent }, context) {
    const { data, error } = (isPercent ? percentSchema : moneySchema).safeParse(text);
    if (error || data > (isPercent ? 100 : wholeCents)) {
      context.addIssue({
        code: 'custom',
        message: error?.issues[0].message ?? t('quotes.errors.overTotal'),
      });
      return z.NEVER;
    }
    return isPercent
      ? { percent: data, amountCents: 0 }
      : { percent: null, amountCents: data ?? 0 };
  }

  function formatShare({ percent, amountCents }) {
    if (percent === null && amountCents > 0)
      return { text: formatAmount(amountCents), isPercent: false };
    return { text: percent ? formatNumber(percent) : '', isPercent: true };
  }

  return { shareSchema: z.any().transform(parseShare), formatShare };
}

/** A number and its unit, bound to the field `name`. Without a currency, it takes only a percentage. */
export default function PercentOrAmountField({ name, label, currency, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const unitOptions = [
    { value: true, label: '%' },
    { value: false, label: CURRENCY_SYMBOLS[currency] },
  ];

  return (
    <View style={styles.field}>
      <AppText variant="secondary">{label}</AppText>
      <View style={styles.row}>
        <TextField
          ref={ref}
          isNumeric
          isLabelHidden
          label={label}
          value={value.text}
          unit={currency ? undefined : '%'}
          error={fieldState.error?.message}
          style={styles.number}
          onChangeText={(text) => onChange({ ...value, text })}
          {...props}
        />
        {currency && (
          <ChoiceGroup
            options={unitOptions}
            value={value.isPercent}
            onChange={(isPercent) => onChange({ ...value, isPercent })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  number: { flex: 1 },
});
