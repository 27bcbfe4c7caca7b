import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';

/**
 * Runs query(connection, ...parameters) when the screen gains focus, and after each commit while it
 * has focus. query is a module-level function and parameters are JSON values. data is undefined
 * until the first result, and keeps the previous result while the next one loads.
 */
export default function useQuery(query, ...parameters) {
  const { database } = useServices();
  const [result, setResult] = useState({});
  const parametersJson = JSON.stringify(parameters);

  const readResult = useCallback(() => {
    return database.runQuery(query, ...JSON.parse(parametersJson)).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
  }, [database, query, parametersJson]);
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
