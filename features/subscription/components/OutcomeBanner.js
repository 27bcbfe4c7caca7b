import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/common/Banner';
import { SPACING } from '../../../constants/theme';

const OUTCOME_TONES = {
  activated: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  notConfirmed: 'warning',
  pending: 'warning',
  slow: 'warning',
  failed: 'error',
};

export default function OutcomeBanner({ phase }) {
  const { t } = useTranslation();
  const tone = OUTCOME_TONES[phase];
  return (
    tone && (
      <Banner tone={tone} message={t(`subscription.outcomes.${phase}`)} style={styles.banner} />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
