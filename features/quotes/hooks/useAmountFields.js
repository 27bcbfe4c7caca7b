import findKey from 'lodash/findKey';
import isMatch from 'lodash/isMatch';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import { useToast } from '../../../contexts/ToastContext';
import { updateDraft } from '../../../repositories/quotes';
import { createMoneySchema, createPercentSchema } from '../../../utils/fieldSchemas';
import { UserError } from '../../../utils/UserError';

function defaultToZero(schema) {
  return schema.transform((value) => value ?? 0);
}

function createFields(t, { formatAmount, formatNumber }) {
  const moneySchema = createMoneySchema(t, { isOptional: true });
  const percentSchema = createPercentSchema(t, { isOptional: true });
  return {
    labourCents: { schema: defaultToZero(moneySchema), formatValue: formatAmount },
    hardwareOverrideCents: { schema: moneySchema, formatValue: formatAmount },
    marginPct: { schema: defaultToZero(percentSchema), formatValue: formatNumber },
  };
}

/**
 * Edits a draft's labour, hardware and margin. typedValues follows each keystroke, because a tap on
 * a button does not blur the focused field. It holds the stored value for an invalid text, and
 * invalidField names the first such field.
 */
export default function useAmountFields(quote) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { showError } = useToast();
  const fields = createFields(t, useFormatters());
  // By field name: { text, value } or { text, error } while typing, then { value } until stored.
  const [edits, setEdits] = useState({});

  const storedField = findKey(
    edits,
    ({ text, value }, name) => text === undefined && value === quote[name],
  );
  if (storedField) setEdits(omit(edits, storedField));

  const hasValidEdit = (name) => name in edits && !edits[name].error;
  const invalidField = findKey(edits, 'error');
  const typedValues = mapValues(fields, (_, name) =>
    hasValidEdit(name) ? edits[name].value : quote[name],
  );

  function saveTypedValues() {
    if (isMatch(quote, typedValues)) return;
    database.runTransaction(updateDraft, quote.id, typedValues).catch(showError);
  }

  // A focused TextInput sends no blur event when it unmounts.
  const saveOnUnmount = useEffectEvent(() => {
    saveTypedValues();
    if (!invalidField) return;
    const { text, error: reason } = edits[invalidField];
    const label = t(`quotes.fields.${invalidField}`);
    showError(new UserError('common.errors.textNotSaved', { label, text, reason }));
  });
  useEffect(() => () => saveOnUnmount(), []);

  function setEdit(name, edit) {
    setEdits((previousEdits) => ({ ...previousEdits, [name]: edit }));
  }

  function changeText(name, text) {
    const { data: value, error } = fields[name].schema.safeParse(text);
    setEdit(name, { text, value, error: error?.issues[0].message });
  }

  function finishEditing(name) {
    if (!hasValidEdit(name)) return;
    setEdit(name, { value: typedValues[name] });
    saveTypedValues();
  }

  /** The field shows calculatedText while its value is null. */
  function getFieldProps(name, calculatedText = '') {
    const value = typedValues[name];
    const formattedText = value === null ? calculatedText : fields[name].formatValue(value);
    return {
      label: t(`quotes.fields.${name}`),
      value: edits[name]?.text ?? formattedText,
      placeholder: calculatedText,
      error: edits[name]?.error,
      onChangeText: (text) => changeText(name, text),
      onBlur: () => finishEditing(name),
    };
  }

  return { typedValues, invalidField, getFieldProps };
}
