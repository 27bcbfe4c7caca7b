import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import { COLORS, SPACING } from '../../../constants/theme';

const BENEFIT_ICONS = {
  projects: 'albums-outline',
  layouts: 'grid-outline',
  documents: 'document-text-outline',
};

export default function BenefitList() {
  const { t } = useTranslation();
  return (
    <Card>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} style={styles.row}>
          <Icon name={icon} size={22} color={COLORS.selection} />
          <AppText weight="medium" style={styles.label}>
            {t(`subscription.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
      <AppText variant="secondary">{t('subscription.freeFeatures')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  label: { flex: 1 },
});
