import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import { DocumentContext, useOpenDocument } from '../contexts/DocumentContext';
import NoteEditor from '../features/measuring/components/NoteEditor';
import { createNoteStore, readNoteDocument } from '../features/measuring/services/createNoteStore';
import useQuery from '../hooks/useQuery';
import { getNotePhotoPath } from '../repositories/notes';

const NOTE_DOCUMENT = { readDocument: readNoteDocument, createStore: createNoteStore };

/** route.params is { projectId, noteId }, with newTitle for a note that is not stored yet. */
export default function NoteScreen({ route }) {
  const { t } = useTranslation();
  const result = useOpenDocument(NOTE_DOCUMENT, route.params);

  // A photo that was still being imported when the note was last left arrives after it reopens.
  const { data: store, reloadData } = result;
  const { data: storedPhotoPath } = useQuery(getNotePhotoPath, route.params.noteId);
  useEffect(() => {
    if (store && storedPhotoPath && storedPhotoPath !== store.getState().content.photoPath)
      reloadData();
  }, [store, storedPhotoPath, reloadData]);

  if (store) {
    return (
      <DocumentContext value={store}>
        <NoteEditor />
      </DocumentContext>
    );
  }
  return (
    <ProjectFrame projectId={route.params.projectId} title={t('measuring.measure')}>
      <QueryResult result={result} />
    </ProjectFrame>
  );
}
