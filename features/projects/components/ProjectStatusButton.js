import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import { PROJECT_STATUS_COLORS } from '../../../constants/statuses';
import { SPACING } from '../../../constants/theme';

export default function ProjectStatusButton({ status, onPress }) {
  const { t } = useTranslation();
  const color = PROJECT_STATUS_COLORS[status];
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <AppText style={styles.label}>{t('projects.status')}</AppText>
      <AppText weight="medium" color={color}>
        {t(`projects.statuses.${status}`)}
      </AppText>
      <Icon name="caret-down" size={14} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginVertical: -SPACING.sm },
  label: { flex: 1 },
});
