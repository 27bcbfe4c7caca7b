import { useDeferredValue } from 'react';

/**
 * Mounts children in a background render. React divides that into short tasks, so a heavy screen
 * does not block the tap that opens it. Later updates of children are not deferred.
 */
export default function DeferredMount({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
