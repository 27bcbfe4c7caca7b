import { useNavigation, usePreventRemove } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';

/**
 * Selecting something else, or leaving the screen, closes the docked Edit part sheet. While that
 * sheet has unsaved changes, either waits for confirmDiscard or is dropped by cancelDiscard.
 */
export default function usePartEditGuard({ selection, setSelection }) {
  const navigation = useNavigation();
  const [isDirty, setIsDirty] = useState(false);
  const [blocked, setBlocked] = useState(null);
  usePreventRemove(Boolean(isDirty), ({ data }) =>
    setBlocked({ resumeAction: () => navigation.dispatch(data.action) }),
  );

  function requestSelection(nextSelection) {
    if (isEqual(nextSelection, selection)) return;
    if (isDirty) setBlocked({ resumeAction: () => setSelection(nextSelection) });
    else setSelection(nextSelection);
  }

  function confirmDiscard() {
    setBlocked(null);
    blocked.resumeAction();
  }

  return {
    isConfirming: Boolean(blocked),
    setIsDirty,
    requestSelection,
    confirmDiscard,
    cancelDiscard: () => setBlocked(null),
  };
}
