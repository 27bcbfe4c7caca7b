import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { getErrorMessage } from '../../utils/UserError';
import TextField from './TextField';

/**
 * A field with no Save button. It shows storedText, and calls onCommit with the value that schema
 * parses when editing ends or the field unmounts. If parsing fails or onCommit throws, the typed
 * text stays, with the message. Set its key to the id of the record that it edits.
 */
export default function CommitField({ storedText, schema, onCommit, ...props }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [draft, setDraft] = useState(null);

  async function commitDraft() {
    if (!draft) return;
    const { text } = draft;
    const { data, error } = schema.safeParse(text);
    if (error) return setDraft({ text, error: error.issues[0].message });
    const submittedDraft = { text };
    setDraft(submittedDraft);
    try {
      await onCommit(data);
      setDraft((current) => (current === submittedDraft ? null : current));
    } catch (commitError) {
      setDraft({ text, error: getErrorMessage(t, commitError) });
    }
  }

  // A focused TextInput sends no blur event when it unmounts.
  const commitUnsubmittedDraft = useEffectEvent(async () => {
    const result = draft?.isUnsubmitted && schema.safeParse(draft.text);
    if (result?.success) await onCommit(result.data);
  });
  useEffect(
    () => () => {
      commitUnsubmittedDraft().catch(showError);
    },
    [showError],
  );

  return (
    <TextField
      value={draft?.text ?? storedText}
      error={draft?.error}
      onChangeText={(text) => setDraft({ text, isUnsubmitted: true })}
      onBlur={commitDraft}
      {...props}
    />
  );
}
