import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import useCutPlan from '../../../hooks/useCutPlan';

function getSubtitle(t, { data, error }) {
  if (error) return t('cutting.layout.unavailable');
  if (!data) return t('cutting.layout.calculating');
  if (data.design.modules.length === 0) return t('cutting.noParts');
  return t('cutting.sheetCount', { count: data.cutPlan.sheetCount });
}

export default function CutListTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useCutPlan(projectId);
  return (
    <Tile
      icon="grid-outline"
      title={t('cutting.title')}
      subtitle={getSubtitle(t, result)}
      onPress={() => navigation.navigate('CutList', { projectId })}
    />
  );
}
