import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useRegisteredField } from '../../contexts/CommitFieldsContext';
import { useToast } from '../../contexts/ToastContext';
import useReportedValue from '../../hooks/useReportedValue';
import { getErrorMessage, UserError } from '../../utils/UserError';
import TextField from './TextField';

/** Returns { value } or { error }, the message for the user. */
function parseText(schema, text) {
  const { data, error } = schema.safeParse(text);
  return error ? { error: error.issues[0].message } : { value: data };
}

/**
 * A field with no Save button. It shows storedText, and calls onCommit with the value that schema
 * parses when editing ends, the field unmounts, the app leaves the foreground or useCommitFields
 * asks. If parsing fails or onCommit throws, the typed text stays, with the message. Set its key to
 * the id of the record that it edits.
 *
 * With onErrorChange, the parent shows the message instead of the field. onTypedTextChange follows
 * each keystroke, and receives undefined once storedText shows again.
 */
export default function CommitField({
  storedText,
  schema,
  onCommit,
  onErrorChange,
  onTypedTextChange,
  onBlur,
  ...props
}) {
  const { t } = useTranslation();
  const { showError } = useToast();
  // { text, isCommitted?, error? }, or null while the field shows storedText.
  const [edit, setEdit] = useState(null);
  const [previousStoredText, setPreviousStoredText] = useState(storedText);

  // A value from elsewhere, such as a laser reading or an undo, replaces the typed text.
  if (storedText !== previousStoredText) {
    setPreviousStoredText(storedText);
    if (edit && !isEqual(parseText(schema, edit.text), parseText(schema, storedText)))
      setEdit(null);
  }

  async function commitText({ isEditingEnded = true } = {}) {
    if (!edit) return true;
    const { text } = edit;
    const { value, error } = parseText(schema, text);
    const nextEdit = { text, error, isCommitted: !error };
    setEdit(nextEdit);
    if (error) return false;
    try {
      await onCommit(value);
    } catch (commitError) {
      setEdit({ text, error: getErrorMessage(t, commitError) });
      return false;
    }
    if (isEditingEnded) setEdit((current) => (current === nextEdit ? null : current));
    return true;
  }

  useRegisteredField({ label: props.label, commitText });
  useReportedValue(edit?.error, onErrorChange);
  useReportedValue(edit?.text, onTypedTextChange);

  const commitNewText = useEffectEvent((options) => {
    if (edit && !edit.isCommitted && !edit.error) commitText(options);
  });
  useEffect(() => {
    const subscriptions = [
      // Android's back button hides the keyboard, but leaves the TextInput focused.
      KeyboardEvents.addListener('keyboardDidHide', () => commitNewText()),
      // The system may end a background app without notice. The text stays, so typing can resume.
      AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') commitNewText({ isEditingEnded: false });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // A focused TextInput sends no blur event when it unmounts.
  const commitOnUnmount = useEffectEvent(async () => {
    if (!edit || edit.isCommitted) return;
    const { value, error } = parseText(schema, edit.text);
    const reason = edit.error ?? error;
    if (reason) {
      throw new UserError('common.errors.textNotSaved', {
        label: props.label,
        text: edit.text,
        reason,
      });
    }
    await onCommit(value);
  });
  useEffect(
    () => () => {
      commitOnUnmount().catch(showError);
    },
    [showError],
  );

  function handleBlur() {
    commitText();
    onBlur?.();
  }

  return (
    <TextField
      value={edit?.text ?? storedText}
      error={edit?.error}
      isErrorHidden={Boolean(onErrorChange)}
      onChangeText={(text) => setEdit({ text })}
      onBlur={handleBlur}
      {...props}
    />
  );
}
