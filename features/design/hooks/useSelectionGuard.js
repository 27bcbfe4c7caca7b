import isEqual from 'lodash/isEqual';
import { useState } from 'react';

/**
 * A new selection closes the docked Edit part sheet. While that sheet has unsaved changes,
 * requestSelection holds the selection back until confirmDiscard or cancelDiscard is called.
 */
export default function useSelectionGuard({ selection, setSelection }) {
  const [isDirty, setIsDirty] = useState(false);
  const [request, setRequest] = useState(null);

  function requestSelection(nextSelection) {
    if (!isDirty) setSelection(nextSelection);
    else if (!isEqual(nextSelection, selection)) setRequest({ selection: nextSelection });
  }

  function confirmDiscard() {
    setSelection(request.selection);
    setRequest(null);
  }

  return {
    isConfirming: Boolean(request),
    setIsDirty,
    requestSelection,
    confirmDiscard,
    cancelDiscard: () => setRequest(null),
  };
}
