import { useTranslation } from 'react-i18next';
import { MAX_NOTES_LENGTH } from '../../../constants/limits';
import { MAX_VALIDITY_DAYS } from '../../../constants/settings';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { createIntegerSchema, createTextSchema } from '../../../utils/fieldSchemas';

/** Returns a form for the fields of TermsFields, filled from terms, plus the caller's own fields. */
export default function useTermsForm(terms, { fieldSchemas, defaultValues }) {
  const { t } = useTranslation();
  const longTextSchema = createTextSchema(t, { isOptional: true, maxLength: MAX_NOTES_LENGTH });
  return useSchemaForm(
    {
      ...fieldSchemas,
      paymentTerms: longTextSchema,
      validityDays: createIntegerSchema(t, { min: 1, max: MAX_VALIDITY_DAYS }),
      notes: longTextSchema,
    },
    {
      ...defaultValues,
      paymentTerms: terms.paymentTerms ?? '',
      validityDays: String(terms.validityDays),
      notes: terms.notes ?? '',
    },
  );
}
