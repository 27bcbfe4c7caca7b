import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { createNote } from '../../../lib/measuring/notes';
import { getNote } from '../../../repositories/notes';
import { getProject } from '../../../repositories/projects';
import { createNoteStore } from '../services/createNoteStore';

/** Returns the options of createNoteStore, or null if the note or its project has been deleted. */
async function getInitialState(connection, { projectId, noteId, newTitle }) {
  const storedNote = await getNote(connection, noteId);
  if (storedNote) return { initialNote: storedNote, isStored: true };
  if (!newTitle || !(await getProject(connection, projectId))) return null;
  return { initialNote: createNote({ id: noteId, projectId, title: newTitle }), isStored: false };
}

/**
 * Returns { data, error, reloadData }, like useQuery, with the note's store as data. If no note has
 * noteId yet, it starts one titled newTitle.
 *
 * A tapped reminder opens screens above this one, from which the same note can be edited. So the
 * note is read again on each focus, unless its store holds changes that could not be saved.
 */
export default function useNoteStore({ projectId, noteId, newTitle }) {
  const services = useServices();
  const { showError } = useToast();
  const [result, setResult] = useState({});

  const reloadData = useCallback(() => {
    const replaceResult = (nextResult) =>
      setResult((previous) => (previous.data?.getState().saveError ? previous : nextResult));
    services.database.runQuery(getInitialState, { projectId, noteId, newTitle }).then(
      (initialState) =>
        replaceResult({ data: initialState && createNoteStore(services, initialState) }),
      (error) => replaceResult({ error }),
    );
  }, [services, projectId, noteId, newTitle]);

  useFocusEffect(reloadData);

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
