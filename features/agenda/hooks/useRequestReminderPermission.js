import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import useReconcileReminders from './useReconcileReminders';

/** Returns an action that shows the system's permission prompt, if it is needed and available. */
export default function useRequestReminderPermission() {
  const { notifications } = useServices();
  const reconcileReminders = useReconcileReminders();
  const [requestPermission] = useAction(async () => {
    const { status, canAskAgain } = await notifications.getPermission();
    if (status === 'granted' || !canAskAgain) return;
    await notifications.requestPermission();
    await reconcileReminders({ isForced: true });
  });
  return requestPermission;
}
