import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/common/Banner';
import { SPACING } from '../../../constants/theme';
import { getErrorMessage } from '../../../utils/UserError';

export default function NoteBanners({ saveError, isSketchDamaged, isPhotoMissing, onRetrySave }) {
  const { t } = useTranslation();
  return (
    <>
      {saveError && (
        <Banner
          tone="error"
          message={t('measuring.notSaved', { cause: getErrorMessage(t, saveError) })}
          actionLabel={t('common.retry')}
          style={styles.banner}
          onAction={onRetrySave}
        />
      )}
      {isSketchDamaged && <Banner message={t('measuring.damagedSketch')} style={styles.banner} />}
      {isPhotoMissing && <Banner message={t('measuring.photo.missing')} style={styles.banner} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { margin: SPACING.xs } });
