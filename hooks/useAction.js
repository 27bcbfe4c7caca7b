import { useRef, useState } from 'react';
import { useToast } from '../contexts/ToastContext';

/**
 * Returns [runAction, isPending]. runAction shows any error that action throws, and ignores calls
 * while one is pending, so a double tap acts once.
 */
export default function useAction(action) {
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  async function runAction(...parameters) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } catch (error) {
      showError(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
