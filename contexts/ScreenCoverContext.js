import noop from 'lodash/noop';
import { createContext, use, useCallback, useLayoutEffect, useState } from 'react';

const IsCoveredContext = createContext(false);
const RegisterCoverContext = createContext(noop);

/** Wraps one screen, and tracks whether a ScreenCover is mounted in it. */
export function ScreenCoverProvider({ children }) {
  const [coverCount, setCoverCount] = useState(0);
  const registerCover = useCallback(() => {
    setCoverCount((count) => count + 1);
    return () => setCoverCount((count) => count - 1);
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
