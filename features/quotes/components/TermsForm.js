import pick from 'lodash/pick';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import FormScreen from '../../../components/common/FormScreen';
import DateTimeSheet from '../../../components/DateTimeSheet';
import { useServices } from '../../../contexts/ServicesContext';
import { parseDay, toDay } from '../../../lib/agenda/days';
import { termsSchema } from '../../../lib/records/quote';
import { updateDraft } from '../../../repositories/quotes';
import { UserError } from '../../../utils/UserError';
import useTermsForm from '../hooks/useTermsForm';
import TermsDateField from './TermsDateField';
import TermsFields from './TermsFields';

const DATE_FIELDS = ['startDate', 'deliveryDate'];

export default function TermsForm({ quote }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const [pickerField, setPickerField] = useState(null);
  const form = useTermsForm(quote.terms, {
    fieldSchemas: pick(termsSchema.shape, DATE_FIELDS),
    defaultValues: pick(quote.terms, DATE_FIELDS),
  });
  const values = useWatch({ control: form.control });
  const getPickerDay = (name) => values[name] ?? values.startDate ?? toDay(new Date());
  const setDay = (name, day) => form.setValue(name, day, { shouldDirty: true });

  function openPicker(name) {
    // The iOS picker reports only changes, so the day that it opens on counts as chosen.
    if (Platform.OS === 'ios') setDay(name, getPickerDay(name));
    setPickerField(name);
  }

  function saveTerms(terms) {
    const { startDate, deliveryDate } = terms;
    if (startDate && deliveryDate && deliveryDate < startDate) {
      throw new UserError('quotes.terms.deliveryBeforeStart');
    }
    return database.runTransaction(updateDraft, quote.id, { terms });
  }

  const picker = pickerField && (
    <DateTimeSheet
      mode="date"
      timestamp={parseDay(getPickerDay(pickerField)).toISOString()}
      onChange={(timestamp) => setDay(pickerField, toDay(timestamp))}
      onClose={() => setPickerField(null)}
    />
  );

  return (
    <FormScreen
      title={t('quotes.terms.title')}
      subtitle={t('quotes.title', { number: quote.number })}
      form={form}
      sheet={picker}
      onSubmit={saveTerms}
    >
      {DATE_FIELDS.map((name) => (
        <TermsDateField key={name} name={name} onPress={() => openPicker(name)} />
      ))}
      <TermsFields />
    </FormScreen>
  );
}
