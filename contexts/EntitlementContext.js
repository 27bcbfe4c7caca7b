import { createContext, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

export const EntitlementContext = createContext(false);

export function EntitlementProvider({ children }) {
  const { billing } = useServices();
  const [isEntitled, setIsEntitled] = useState(false);

  useEffect(() => {
    billing?.getEntitlement().then(({ active }) => setIsEntitled(active));
  }, [billing]);

  return <EntitlementContext value={isEntitled}>{children}</EntitlementContext>;
}
