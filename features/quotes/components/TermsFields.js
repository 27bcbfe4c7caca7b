import { useTranslation } from 'react-i18next';
import FormField from '../../../components/common/FormField';

/** The terms that have a default in Settings. The enclosing form comes from useTermsForm. */
export default function TermsFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        multiline
        name="paymentTerms"
        label={t('quotes.terms.paymentTerms')}
        placeholder={t('quotes.terms.paymentTermsExample')}
      />
      <FormField
        isNumeric
        name="validityDays"
        label={t('quotes.terms.validity')}
        unit={t('quotes.terms.days')}
        inputMode="numeric"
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
