import pick from 'lodash/pick';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import FormScreen from '../components/common/FormScreen';
import IconButton from '../components/common/IconButton';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import SelectField from '../components/common/SelectField';
import { DayPickerSheet } from '../components/DateTimeSheet';
import { COLORS } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters } from '../contexts/SettingsContext';
import TermsFields, { useTermsForm } from '../features/quotes/components/TermsFields';
import useQuery from '../hooks/useQuery';
import { parseDay, toDay } from '../lib/agenda/days';
import { termsSchema } from '../lib/records/quote';
import { getQuote, updateDraft } from '../repositories/quotes';
import { UserError } from '../utils/UserError';

const DATE_FIELDS = ['startDate', 'deliveryDate'];

/** Shows the optional day in the form field `name`, with a button that clears it. */
function TermsDateField({ name, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const {
    field: { value: day, onChange },
  } = useController({ name });
  const label = t(`quotes.terms.${name}`);

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <SelectField
          label={label}
          text={day && formatDate(parseDay(day))}
          placeholder={t('quotes.terms.noDate')}
          onPress={onPress}
        />
      </View>
      {day && (
        <IconButton
          icon="close"
          label={t('quotes.terms.clearDate', { label })}
          color={COLORS.secondaryText}

          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

function TermsForm({ quote }) {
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
    <DayPickerSheet
      day={getPickerDay(pickerField)}
      onChange={(day) => setDay(pickerField, day)}
      onClose={() => setPickerField(null)}
    />
  );

  return (
    <FormScreen
      title={t('quotes.terms.title')}
      subtitle={t('quotes.title', { number: quote.number })}
      form={form}
      bottomSheet={picker}
      onSubmit={saveTerms}
    >
      {DATE_FIELDS.map((name) => (
        <TermsDateField key={name} name={name} onPress={() => openPicker(name)} />
      ))}
      <TermsFields />
    </FormScreen>
  );
}

export default function QuoteTermsScreen({ route }) {
  const { t } = useTranslation();
  const result = useQuery(getQuote, route.params.quoteId);

  if (result.data) return <TermsForm quote={result.data} />;
  return (
    <Screen title={t('quotes.terms.title')}>
      <QueryResult result={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
});
