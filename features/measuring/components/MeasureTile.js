import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import { useServices } from '../../../contexts/ServicesContext';
import useQuery from '../../../hooks/useQuery';
import { listNotes } from '../../../repositories/notes';

function findFreeTitle(t, notes) {
  const titles = notes.map((note) => note.title);
  let number = notes.length + 1;
  while (titles.includes(t('measuring.newTitle', { number }))) number += 1;
  return t('measuring.newTitle', { number });
}

/** Starts a new note, which is stored with its first change. */
export default function MeasureTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { data: notes } = useQuery(listNotes, projectId);

  function openNewNote() {
    const newTitle = findFreeTitle(t, notes ?? []);
    navigation.navigate('Note', { projectId, noteId: createId(), newTitle });
  }

  return (
    <Tile
      icon="resize-outline"
      title={t('measuring.measure')}
      subtitle={notes && t('measuring.noteCount', { count: notes.length })}
      onPress={openNewNote}
    />
  );
}
