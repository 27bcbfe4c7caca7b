import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { getCachedDesign, saveDesign } from '../../../repositories/designs';
import { createDesignStore } from '../services/createDesignStore';

/**
 * Returns the store of a project's design as the data of a useQuery result. The editor is the only
 * writer while it has the focus, so it reads on gaining the focus and not after a commit.
 */
export default function useDesignStore(projectId) {
  const { database } = useServices();
  const storeRef = useRef(null);
  const [result, setResult] = useState({});

  const reloadData = useCallback(() => {
    const writeDesign = (designs) => database.runTransaction(saveDesign, projectId, designs);
    function showDesign(design) {
      storeRef.current ??= createDesignStore(design, writeDesign);
      storeRef.current.getState().adoptStoredDesign(design);
      setResult({ data: storeRef.current });
    }
    database.runQuery(getCachedDesign, projectId).then(showDesign, (error) => setResult({ error }));
  }, [database, projectId]);
  useFocusEffect(reloadData);

  return { ...result, reloadData };
}
