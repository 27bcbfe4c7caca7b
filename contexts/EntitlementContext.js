import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createEntitlementStore } from './createEntitlementStore';
import { useServices } from './ServicesContext';

const EntitlementContext = createContext(null);

/** Checks the store at launch, on return to the foreground and on each store event. */
export function EntitlementProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createEntitlementStore(services));

  useEffect(() => {
    const { refreshEntitlement } = store.getState();
    refreshEntitlement();
    const unsubscribe = services.billing.subscribe(refreshEntitlement);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshEntitlement();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [services, store]);

  return <EntitlementContext value={store}>{children}</EntitlementContext>;
}

export function useEntitlementStore() {
  return useStore(use(EntitlementContext));
}
