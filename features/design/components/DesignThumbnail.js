import { useNavigation } from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import ShapeDrawing from '../../../components/ShapeDrawing';
import { SPACING } from '../../../constants/theme';
import useQuery from '../../../hooks/useQuery';
import {
  buildFrontView,
  listFurnishedWalls,
  listWallModules,
} from '../../../lib/drawing/frontView';
import { getDesign } from '../../../repositories/designs';

const DRAWING_HEIGHT = 150;

const MainWall = memo(function MainWall({ design }) {
  const { t } = useTranslation();
  const wall = maxBy(
    listFurnishedWalls(design),
    (furnished) => listWallModules(design, furnished).length,
  );
  return (
    <ShapeDrawing
      drawing={buildFrontView(design, wall)}
      height={DRAWING_HEIGHT}
      label={t(`design.walls.${wall}`)}
    />
  );
});

function Placeholder({ message }) {
  return (
    <View style={styles.placeholder}>
      <Icon name="cube-outline" size={32} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** The front view of the wall that has the most modules. A tap opens the editor. */
export default function DesignThumbnail({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: design, error } = useQuery(getDesign, projectId);
  return (
    <Touchable
      aria-label={t('design.thumbnail.open')}
      style={styles.frame}
      onPress={() => navigation.navigate('Design', { projectId })}
    >
      {error && <Placeholder message={t('design.thumbnail.failed')} />}
      {design?.modules.length === 0 && <Placeholder message={t('design.thumbnail.empty')} />}
      {design?.modules.length > 0 && <MainWall design={design} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: DRAWING_HEIGHT, justifyContent: 'center' },
  placeholder: { alignItems: 'center', gap: SPACING.sm },
  message: { textAlign: 'center' },
});
