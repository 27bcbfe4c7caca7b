import findKey from 'lodash/findKey';
import isMatch from 'lodash/isMatch';
import mapValues from 'lodash/mapValues';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import { updateDraft } from '../../../repositories/quotes';
import { createMoneySchema, createPercentSchema } from '../../../utils/fieldSchemas';

function defaultToZero(schema) {
  return schema.transform((value) => value ?? 0);
}

/**
 * Holds the text of a draft's labour, hardware and margin fields. typedValues follows each
 * keystroke, because a tap on a button does not blur the focused field. It holds the stored value
 * for an invalid text, and invalidField names the first such field.
 */
export default function useAmountFields(quote) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { showError } = useToast();
  const { formatAmount, formatNumber } = useFormatters();
  const moneySchema = createMoneySchema(t, { isOptional: true });
  const percentSchema = createPercentSchema(t, { isOptional: true });
  const fields = {
    labourCents: { schema: defaultToZero(moneySchema), formatValue: formatAmount },
    hardwareOverrideCents: { schema: moneySchema, formatValue: formatAmount },
    marginPct: { schema: defaultToZero(percentSchema), formatValue: formatNumber },
  };
  const formatField = (name, value) => (value === null ? null : fields[name].formatValue(value));
  const [texts, setTexts] = useState(() =>
    mapValues(fields, (_, name) => formatField(name, quote[name])),
  );
  const results = mapValues(fields, ({ schema }, name) => schema.safeParse(texts[name] ?? ''));
  const typedValues = mapValues(results, (result, name) =>
    result.success ? result.data : quote[name],
  );

  function saveTypedValues() {
    if (isMatch(quote, typedValues)) return;
    database.runTransaction(updateDraft, quote.id, typedValues).catch(showError);
  }

  // A focused TextInput sends no blur event when it unmounts.
  const saveOnUnmount = useEffectEvent(saveTypedValues);
  useEffect(() => () => saveOnUnmount(), []);

  function setText(name, text) {
    setTexts((previousTexts) => ({ ...previousTexts, [name]: text }));
  }

  function finishEditing(name) {
    if (!results[name].success) return;
    setText(name, formatField(name, typedValues[name]));
    saveTypedValues();
  }

  /** The field shows calculatedText while its value is null. */
  function getFieldProps(name, calculatedText = '') {
    return {
      label: t(`quotes.fields.${name}`),
      value: texts[name] ?? calculatedText,
      placeholder: calculatedText,
      error: results[name].error?.issues[0].message,
      onChangeText: (text) => setText(name, text),
      onBlur: () => finishEditing(name),
    };
  }

  return { typedValues, invalidField: findKey(results, 'error'), getFieldProps };
}
