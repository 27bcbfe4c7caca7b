import findKey from 'lodash/findKey';
import isMatch from 'lodash/isMatch';
import mapValues from 'lodash/mapValues';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import useOptionalPrice from '../../../hooks/useOptionalPrice';
import { updateDraft } from '../../../repositories/quotes';
import { createPercentSchema } from '../../../utils/fieldSchemas';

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
  const { formatNumber } = useFormatters();
  const { priceSchema, formatPrice } = useOptionalPrice();
  const percentSchema = createPercentSchema(t, { isOptional: true });
  const fields = {
    labourCents: { schema: defaultToZero(priceSchema), formatValue: formatPrice },
    hardwareOverrideCents: { schema: priceSchema, formatValue: formatPrice },
    marginPct: { schema: defaultToZero(percentSchema), formatValue: formatNumber },
  };
  const [texts, setTexts] = useState(() =>
    mapValues(fields, ({ formatValue }, name) => formatValue(quote[name])),
  );
  const results = mapValues(fields, ({ schema }, name) => schema.safeParse(texts[name]));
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
    setText(name, fields[name].formatValue(typedValues[name]));
    saveTypedValues();
  }

  function getFieldProps(name) {
    return {
      label: t(`quotes.fields.${name}`),
      value: texts[name],
      error: results[name].error?.issues[0].message,
      onChangeText: (text) => setText(name, text),
      onBlur: () => finishEditing(name),
    };
  }

  return { typedValues, invalidField: findKey(results, 'error'), getFieldProps };
}
