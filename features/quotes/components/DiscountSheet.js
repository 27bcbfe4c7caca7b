import { useWatch } from 'react-hook-form';
import FormField from '../../../components/common/FormField';
import FormSheet from '../../../components/common/FormSheet';
import PercentOrAmountField, { usePercentOrAmount } from '../../../components/PercentOrAmountField';
import { useSettings } from '../../../contexts/SettingsContext';
import useI18n from '../../../hooks/useI18n';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { calculateShareCents } from '../../../lib/pricing/quoteTotal';
import { createTextSchema } from '../../../utils/fieldSchemas';

/** The client may be watching, so it shows the new total and says nothing of the profit. */
export default function DiscountSheet({ quote, subtotalCents, onSave, onClose }) {
  const { t, formatMoney } = useI18n();
  const { currency } = useSettings();
  const { shareSchema, formatShare } = usePercentOrAmount(subtotalCents);
  const form = useSchemaForm(
    { discount: shareSchema, discountNote: createTextSchema(t, { isOptional: true }) },
    {
      discount: formatShare({ percent: quote.discountPct, amountCents: quote.discountCents }),
      discountNote: quote.discountNote ?? '',
    },
  );
  const typedShare = shareSchema.safeParse(
    useWatch({ control: form.control, name: 'discount' }),
  ).data;

  async function saveAndClose({ discount, discountNote }) {
    await onSave({
      discountPct: discount.percent,
      discountCents: discount.amountCents,
      discountNote,
    });
    onClose();
  }

  return (
    <FormSheet
      title={t('quotes.discount.title')}
      form={form}
      onSubmit={saveAndClose}
      onClose={onClose}
    >
      <PercentOrAmountField
        autoFocus
        name="discount"
        label={t('quotes.discount.value')}
        currency={currency}
        hint={
          typedShare &&
          t('quotes.discount.newTotal', {
            total: formatMoney(subtotalCents - calculateShareCents(subtotalCents, typedShare)),
          })
        }
      />
      <FormField
        name="discountNote"
        label={t('quotes.discount.note')}
        placeholder={t('quotes.discount.noteExample')}
      />
    </FormSheet>
  );
}
