import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { listFilePaths } from '../repositories/filePaths';
import { getSettings } from '../repositories/settings';
import { discardFiles, listUnreferencedPaths } from '../utils/discardFiles';

// This is safe only before the first screen opens: later, a new file may be awaiting its record.
async function deleteUnusedFiles({ database, files }) {
  const referencedPaths = await database.runQuery(listFilePaths);
  await discardFiles(files, listUnreferencedPaths(files, referencedPaths));
  await files.deleteTemporaryFiles();
}

async function startApp({ database, files }) {
  await Promise.all([
    loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Ionicons.font }),
    database.openConnection(),
  ]);
  const settings = await database.runQuery(getSettings);
  // A failure here only wastes storage until the next start, so the app still opens.
  await deleteUnusedFiles({ database, files }).catch((error) =>
    console.warn('Cannot delete unused files', error),
  );
  return settings;
}

/** Loads the fonts, opens the database and deletes unused files. settings is set once it is ready. */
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
