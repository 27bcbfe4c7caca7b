import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

const keepResult = (currentResult) => currentResult;

/**
 * Runs query(connection, ...parameters) when the screen gains focus, and after each commit while it
 * has focus. query is a module-level function and parameters are JSON values. data is undefined
 * until the first result, and keeps the previous result while the next one loads.
 */
export default function useQuery(query, ...parameters) {
  const { database } = useServices();
  const navigation = useNavigation();
  const [result, setResult] = useState({});
  const parametersJson = JSON.stringify(parameters);

  // Resolves to an argument of setResult. A commit often precedes a navigation, and the queries that
  // it has queued would then only delay the next screen.
  const readResult = useCallback(() => {
    async function readIfFocused(connection) {
      if (!navigation.isFocused()) return keepResult;
      const data = await query(connection, ...JSON.parse(parametersJson));
      return navigation.isFocused() ? { data } : keepResult;
    }
    return database.runQuery(readIfFocused).catch((error) => ({ error }));
  }, [database, navigation, query, parametersJson]);
  const reloadData = useCallback(() => readResult().then(setResult), [readResult]);

  useFocusEffect(
    useCallback(() => {
      // This result can mount a whole screen, so it renders in time slices. One that follows a
      // commit does not, or a field that has just saved would show its previous value meanwhile.
      readResult().then((nextResult) => startTransition(() => setResult(nextResult)));
      return database.subscribe(reloadData);
    }, [database, readResult, reloadData]),
  );

  return { ...result, reloadData };
}
