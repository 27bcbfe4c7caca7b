import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import useForeground from '../../../hooks/useForeground';
import useReconcileReminders from './useReconcileReminders';

/** Keeps reminders scheduled and opens a tapped one. Call it once, in a screen that stays mounted. */
export default function useReminders() {
  const navigation = useNavigation();
  const { database, notifications } = useServices();
  const reconcileReminders = useReconcileReminders();

  // This runs at launch and after a change of language.
  useEffect(() => {
    reconcileReminders({ isForced: true });
  }, [reconcileReminders]);

  useForeground(() => reconcileReminders({ isForced: true }));

  useEffect(() => database.subscribe(reconcileReminders), [database, reconcileReminders]);

  // The number of scheduled reminders is limited, so each delivery lets one more be scheduled.
  useEffect(
    () => notifications.subscribeToDeliveries(reconcileReminders),
    [notifications, reconcileReminders],
  );

  useEffect(() => {
    const openAppointment = (appointmentId) =>
      navigation.navigate('Appointment', { appointmentId });
    return notifications.subscribeToTaps(openAppointment);
  }, [notifications, navigation]);
}
