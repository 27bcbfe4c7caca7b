import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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

  const reloadData = useCallback(() => {
    return database.runQuery(query, ...JSON.parse(parametersJson)).then(
      (data) => setResult({ data }),
      (error) => setResult({ error }),
    );
  }, [database, query, parametersJson]);

  useFocusEffect(
    useCallback(() => {
      reloadData();
      return database.subscribe(reloadData);
    }, [database, reloadData]),
  );

  return { ...result, reloadData };
}
