import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import useForeground from '../../../hooks/useForeground';

/** Returns [permission, reloadPermission]. permission is null until it has been read. */
export default function useNotificationPermission() {
  const { notifications } = useServices();
  const { showError } = useToast();
  const [permission, setPermission] = useState(null);

  const reloadPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, showError);
  }, [notifications, showError]);
  useFocusEffect(reloadPermission);
  useForeground(reloadPermission);

  return [permission, reloadPermission];
}
