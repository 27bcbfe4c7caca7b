import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import useQuery from '../../../hooks/useQuery';
import { countProjectRecords } from '../../../repositories/projects';

/** Opens the first room. */
export default function DesignTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useQuery(countProjectRecords, projectId);
  return (
    <Tile
      icon="cube-outline"
      title={t('design.title')}
      subtitle={counts && t('common.counts.moduleCount', { count: counts.moduleCount })}
      onPress={() => navigation.navigate('Design', { projectId })}
    />
  );
}
