import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import ProjectFrame from '../components/ProjectFrame';
import NoteEditor from '../features/measuring/components/NoteEditor';
import useNoteStore from '../features/measuring/hooks/useNoteStore';

/** route.params is { projectId, noteId }, with newTitle for a note that is not stored yet. */
export default function NoteScreen({ route }) {
  const { t } = useTranslation();
  const result = useNoteStore(route.params);

  if (result.data) return <NoteEditor store={result.data} />;
  return (
    <ProjectFrame projectId={route.params.projectId} title={t('measuring.measure')}>
      <QueryResult result={result} />
    </ProjectFrame>
  );
}
