import noop from 'lodash/noop';
import { createContext, startTransition, use, useCallback, useLayoutEffect, useState } from 'react';

const IsCoveredContext = createContext(false);
const RegisterCoverContext = createContext(noop);

/** Wraps one screen, and tracks whether a ScreenCover is mounted in it. */
export function ScreenCoverProvider({ children }) {
  const [coverCount, setCoverCount] = useState(0);
  // Every text and control of the screen renders again, so this is a background render.
  const registerCover = useCallback(() => {
    const addToCount = (change) => startTransition(() => setCoverCount((count) => count + change));
    addToCount(1);
    return () => addToCount(-1);
  }, []);

  return (
    <RegisterCoverContext value={registerCover}>
      <IsCoveredContext value={coverCount > 0}>{children}</IsCoveredContext>
    </RegisterCoverContext>
  );
}

/** While mounted, marks all of its screen as covered, except children. */
export function ScreenCover({ children }) {
  const registerCover = use(RegisterCoverContext);
  useLayoutEffect(() => registerCover(), [registerCover]);
  return <IsCoveredContext value={false}>{children}</IsCoveredContext>;
}

export function useIsCovered() {
  return use(IsCoveredContext);
}

/**
 * Returns a view's importantForAccessibility. Android has no accessibilityViewIsModal, so each
 * covered view hides itself from TalkBack.
 */
export function useAccessibilityImportance() {
  return useIsCovered() ? 'no-hide-descendants' : undefined;
}
