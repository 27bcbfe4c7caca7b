import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { getDesign, saveDesign } from '../../../repositories/designs';
import { createDesignStore } from '../services/createDesignStore';

/**
 * Reads a project's design once and returns its store as the data of a useQuery result. The editor
 * is the only writer while it is open, so it does not read again after a commit.
 */
export default function useDesignStore(projectId) {
  const { database } = useServices();
  const [result, setResult] = useState({});

  const reloadData = useCallback(() => {
    const writeDesign = (designs) => database.runTransaction(saveDesign, projectId, designs);
    database.runQuery(getDesign, projectId).then(
      (design) => setResult({ data: createDesignStore(design, writeDesign) }),
      (error) => setResult({ error }),
    );
  }, [database, projectId]);
  useEffect(reloadData, [reloadData]);

  return { ...result, reloadData };
}
