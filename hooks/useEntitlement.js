import { useNavigation } from '@react-navigation/native';
import { useEntitlementStore } from '../contexts/EntitlementContext';
import { grantsAccess } from '../lib/subscription/entitlement';

/** Guards every gated action: `if (!(await requireEntitlement())) return;`. */
export default function useEntitlement() {
  const navigation = useNavigation();
  const { status, checkAccess } = useEntitlementStore();

  function waitForFocus() {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  /** Opens the paywall if necessary. Resolves, once it has closed, to whether the user is entitled. */
  async function requireEntitlement() {
    if (await checkAccess()) return true;
    navigation.navigate('Paywall');
    await waitForFocus();
    return checkAccess();
  }

  return { isEntitled: grantsAccess(status), requireEntitlement };
}
