import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import { DocumentContext, useOpenDocument } from '../contexts/DocumentContext';
import NoteEditor from '../features/measuring/components/NoteEditor';
import { createNoteStore, readNoteDocument } from '../features/measuring/services/createNoteStore';

const NOTE_DOCUMENT = { readDocument: readNoteDocument, createStore: createNoteStore };

/** route.params is { projectId, noteId }, with newTitle for a note that is not stored yet. */
export default function NoteScreen({ route }) {
  const { t } = useTranslation();
  const result = useOpenDocument(NOTE_DOCUMENT, route.params);

  if (result.data) {
    return (
      <DocumentContext value={result.data}>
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
