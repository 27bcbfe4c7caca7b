import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { createNote } from '../../../lib/measuring/notes';
import { getNote } from '../../../repositories/notes';
import { createNoteStore } from '../services/createNoteStore';

/**
 * Reads the note once and returns { data, error, reloadData }, like useQuery, with its store as
 * data. If no note has noteId yet, it starts one titled newTitle.
 */
export default function useNoteStore({ projectId, noteId, newTitle }) {
  const services = useServices();
  const { showError } = useToast();
  const [result, setResult] = useState({});

  const reloadData = useCallback(() => {
    function openStore(storedNote) {
      const initialNote = storedNote ?? createNote({ id: noteId, projectId, title: newTitle });
      setResult({
        data: createNoteStore(services, { initialNote, isStored: storedNote !== null }),
      });
    }
    services.database.runQuery(getNote, noteId).then(openStore, (error) => setResult({ error }));
  }, [services, projectId, noteId, newTitle]);

  useEffect(reloadData, [reloadData]);

  // Text that is still being typed is written after the screen has closed, where no banner can show.
  const store = result.data;
  useEffect(
    () => () => {
      store?.subscribe(({ saveError }) => saveError && showError(saveError));
    },
    [store, showError],
  );

  return { ...result, reloadData };
}
