import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import useCutPlan from '../../../hooks/useCutPlan';

export default function CutListTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useCutPlan(projectId);
  return (
    <Tile
      icon="grid-outline"
      title={t('cutting.title')}
      subtitle={data && t('cutting.sheetCount', { count: data.cutPlan.sheetCount })}
      onPress={() => navigation.navigate('CutList', { projectId })}
    />
  );
}
