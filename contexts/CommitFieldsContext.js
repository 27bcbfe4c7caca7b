import { createContext, use, useLayoutEffect, useState } from 'react';

const CommitFieldsContext = createContext(null);

/** Wraps one screen, and tracks the CommitFields that are mounted in it. */
export function CommitFieldsProvider({ children }) {
  const [fields] = useState(() => new Set());
  return <CommitFieldsContext value={fields}>{children}</CommitFieldsContext>;
}

/** field is { label, commitText }. commitText resolves to whether the text was accepted. */
export function useRegisteredField(field) {
  const fields = use(CommitFieldsContext);
  useLayoutEffect(() => {
    fields.add(field);
    return () => {
      fields.delete(field);
    };
  }, [fields, field]);
}

/**
 * A tap on a button does not end editing, so a button that needs the typed values first awaits the
 * returned function. It resolves to the labels of the fields whose text was refused.
 */
export function useCommitFields() {
  const fields = use(CommitFieldsContext);
  return async function commitFields() {
    const refusedLabels = [];
    for (const { label, commitText } of [...fields]) {
      if (!(await commitText())) refusedLabels.push(label);
    }
    return refusedLabels;
  };
}
