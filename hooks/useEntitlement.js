import { use } from 'react';
import { EntitlementContext } from '../contexts/EntitlementContext';

/** Guards gated actions: `if (!(await requireEntitlement())) return;`. */
export default function useEntitlement() {
  const isEntitled = use(EntitlementContext);
  return { isEntitled, requireEntitlement: async () => isEntitled };
}
