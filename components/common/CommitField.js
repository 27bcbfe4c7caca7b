import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useToast } from '../../contexts/ToastContext';
import useReportedValue from '../../hooks/useReportedValue';
import { getErrorMessage, UserError } from '../../utils/UserError';
import TextField from './TextField';

/**
 * A field with no Save button. It shows storedText, and calls onCommit with the value that schema
 * parses when editing ends or the field unmounts. If parsing fails or onCommit throws, the typed
 * text stays, with the message. Set its key to the id of the record that it edits.
 *
 * A tap on a button does not end editing, so a button that needs the value first awaits
 * commitRef.current.commitDraft(), which resolves to false if the text was refused. With
 * onErrorChange, the parent shows the message instead of the field.
 */
export default function CommitField({
  storedText,
  schema,
  commitRef,
  onCommit,
  onErrorChange,
  ...props
}) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [draft, setDraft] = useState(null);

  // A value from elsewhere, such as a laser reading or an undo, replaces the typed text.
  if (draft && draft.storedText !== storedText) setDraft(null);

  async function commitDraft() {
    if (!draft) return true;
    const submittedDraft = { storedText, text: draft.text };
    const { data, error } = schema.safeParse(draft.text);
    if (error) {
      setDraft({ ...submittedDraft, error: error.issues[0].message });
      return false;
    }
    setDraft(submittedDraft);
    try {
      await onCommit(data);
      setDraft((current) => (current === submittedDraft ? null : current));
      return true;
    } catch (commitError) {
      setDraft({ ...submittedDraft, error: getErrorMessage(t, commitError) });
      return false;
    }
  }

  useReportedValue(draft?.error, onErrorChange);
  useImperativeHandle(commitRef, () => ({ commitDraft }));

  // Android's back button hides the keyboard, but leaves the TextInput focused.
  const commitOnKeyboardHide = useEffectEvent(() => {
    if (draft?.isUnsubmitted) commitDraft();
  });
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () =>
      commitOnKeyboardHide(),
    );
    return () => subscription.remove();
  }, []);

  // A focused TextInput sends no blur event when it unmounts.
  const commitOnUnmount = useEffectEvent(async () => {
    if (!draft?.isUnsubmitted && !draft?.error) return;
    const { data, error } = schema.safeParse(draft.text);
    const reason = draft.error ?? error?.issues[0].message;
    if (reason)
      throw new UserError('common.errors.textNotSaved', {
        label: props.label,
        text: draft.text,
        reason,
      });
    await onCommit(data);
  });
  useEffect(
    () => () => {
      commitOnUnmount().catch(showError);
    },
    [showError],
  );

  return (
    <TextField
      value={draft?.text ?? storedText}
      error={draft?.error}
      isErrorHidden={Boolean(onErrorChange)}
      onChangeText={(text) => setDraft({ storedText, text, isUnsubmitted: true })}
      onBlur={commitDraft}
      {...props}
    />
  );
}
