import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { getSettings } from '../repositories/settings';

async function startApp({ database }) {
  await Promise.all([
    loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Ionicons.font }),
    database.openConnection(),
  ]);
  return database.runQuery(getSettings);
}

/** Loads the fonts and opens the database. settings is set once the app is ready. */
export default function useStartup() {
  const services = useServices();
  const [result, setResult] = useState({});

  const runStartup = useCallback(() => {
    startApp(services).then(
      (settings) => setResult({ settings }),
      (error) => setResult({ error }),
    );
  }, [services]);

  useEffect(runStartup, [runStartup]);

  function retryStartup() {
    setResult({});
    runStartup();
  }

  return { ...result, retryStartup };
}
