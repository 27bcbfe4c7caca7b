import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import useLoader from '../../../hooks/useLoader';
import { loadCutPlan } from '../../cutPlan/services/loadCutPlan';

function loadUnmachinedCutPlan(services, projectId, options) {
  return loadCutPlan(services, projectId, { ...options, hasMachining: false });
}

function getSubtitle(t, { data, error }) {
  if (error) return t('cutting.layout.unavailable');
  if (!data?.cutPlan) return t('cutting.layout.calculating');
  if (data.modules.length === 0) return t('cutting.noParts');
  return t('cutting.sheetCount', { count: data.cutPlan.sheetCount });
}

export default function CutListTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useLoader(loadUnmachinedCutPlan, projectId);
  return (
    <Tile
      icon="grid-outline"
      title={t('cutting.title')}
      subtitle={getSubtitle(t, result)}
      onPress={() => navigation.navigate('CutList', { projectId })}
    />
  );
}
