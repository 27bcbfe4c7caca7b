import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ChoiceField from '../../../components/common/ChoiceField';
import FormField from '../../../components/common/FormField';
import { MAX_NOTES_LENGTH } from '../../../constants/limits';
import { MAX_VALIDITY_DAYS } from '../../../constants/settings';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { createIntegerSchema, createTextSchema } from '../../../utils/fieldSchemas';

/** Returns a form for the fields of TermsFields, filled from terms, plus the caller's own fields. */
export function useTermsForm(terms, { fieldSchemas, defaultValues }) {
  const { t } = useTranslation();
  const longTextSchema = createTextSchema(t, { isOptional: true, maxLength: MAX_NOTES_LENGTH });
  return useSchemaForm(
    {
      ...fieldSchemas,
      validityDays: createIntegerSchema(t, { min: 1, max: MAX_VALIDITY_DAYS }),
      isItemised: z.boolean(),
      paymentTerms: longTextSchema,
      notes: longTextSchema,
    },
    {
      ...defaultValues,
      validityDays: String(terms.validityDays),
      isItemised: terms.isItemised,
      paymentTerms: terms.paymentTerms ?? '',
      notes: terms.notes ?? '',
    },
  );
}

/** The terms that have a default in Settings. */
export default function TermsFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        isNumeric
        name="validityDays"
        label={t('quotes.terms.validity')}
        unit={t('quotes.terms.days')}
        inputMode="numeric"
      />
      <ChoiceField
        name="isItemised"
        label={t('quotes.terms.isItemised')}
        options={[
          { value: true, label: t('quotes.terms.itemised') },
          { value: false, label: t('quotes.terms.roomPricesOnly') },
        ]}
      />
      <FormField
        multiline
        name="paymentTerms"
        label={t('quotes.terms.paymentTerms')}
        placeholder={t('quotes.terms.paymentTermsExample')}
      />
      <FormField
        multiline
        name="notes"
        label={t('quotes.terms.notes')}
        placeholder={t('quotes.terms.notesExample')}
      />
    </>
  );
}
