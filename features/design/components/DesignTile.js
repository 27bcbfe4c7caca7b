import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import useStoredDesign from '../../../hooks/useStoredDesign';

export default function DesignTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: design } = useStoredDesign(projectId);
  return (
    <Tile
      icon="cube-outline"
      title={t('design.title')}
      subtitle={design && t('common.counts.moduleCount', { count: design.modules.length })}
      onPress={() => navigation.navigate('Design', { projectId })}
    />
  );
}
