import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import useForeground from '../hooks/useForeground';
import { createEntitlementStore } from './createEntitlementStore';
import { useServices } from './ServicesContext';

const EntitlementContext = createContext(null);

/** Checks the store at launch, on return to the foreground and on each store event. */
export function EntitlementProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createEntitlementStore(services));

  const { refreshEntitlement } = store.getState();

  useForeground(refreshEntitlement);
  useEffect(() => {
    refreshEntitlement();
    return services.billing.subscribe(refreshEntitlement);
  }, [services, refreshEntitlement]);

  return <EntitlementContext value={store}>{children}</EntitlementContext>;
}

/** Every gated action sets the state again, so only a changed value renders the caller. */
export function useEntitlementStore() {
  const selectState = useShallow((state) => state);
  return useStore(use(EntitlementContext), selectState);
}
