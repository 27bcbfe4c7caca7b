import { useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';

/** Returns [value, storeValue]. value is undefined while loading, then a string or null. */
export default function usePreference(key) {
  const { preferences } = useServices();
  const { showError } = useToast();
  const [value, setValue] = useState();

  useEffect(() => {
    preferences.getItem(key).then(setValue, () => setValue(null));
  }, [preferences, key]);

  function storeValue(newValue) {
    setValue(newValue);
    preferences.setItem(key, newValue).catch(showError);
  }

  return [value, storeValue];
}
