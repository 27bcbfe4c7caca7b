import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import ListRow from '../../../components/common/ListRow';
import QueryResult from '../../../components/common/QueryResult';
import Section from '../../../components/common/Section';
import { COLORS, RADII } from '../../../constants/theme';
import useQuery from '../../../hooks/useQuery';
import { listNotes } from '../../../repositories/notes';
import usePhotoUri from '../hooks/usePhotoUri';

function NoteRow({ note: { title, photoPath, roomName, dimensionCount, emptyCount }, onPress }) {
  const { t } = useTranslation();
  const photoUri = usePhotoUri(photoPath);
  const details = [
    roomName,
    t('measuring.dimensionCount', { count: dimensionCount }),
    emptyCount > 0 && t('measuring.emptyCount', { count: emptyCount }),
  ].filter(Boolean);

  const thumbnail = photoUri ? (
    <Image source={{ uri: photoUri }} style={styles.thumbnail} />
  ) : (
    <View style={styles.thumbnail}>
      <Icon name="pencil-outline" />
    </View>
  );
  return (
    <ListRow title={title} subtitle={details.join(' · ')} leading={thumbnail} onPress={onPress} />
  );
}

export default function NoteList({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useQuery(listNotes, projectId);

  function renderNotes(notes) {
    if (notes.length === 0) return <AppText variant="secondary">{t('measuring.noNotes')}</AppText>;
    return (
      <Card isList>
        {notes.map((note) => (
          <NoteRow
            key={note.id}
            note={note}
            onPress={() => navigation.navigate('Note', { projectId, noteId: note.id })}
          />
        ))}
      </Card>
    );
  }

  return (
    <Section title={t('measuring.notes')}>
      <QueryResult result={result}>{renderNotes}</QueryResult>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: COLORS.tableHeader,
  },
});
