import { createContext, use } from 'react';

export const MeterContext = createContext(null);

/** Returns the state and actions of MeterProvider. */
export default function useMeter() {
  return use(MeterContext);
}
