import { useTranslation } from 'react-i18next';
import AppText from '../../../components/common/AppText';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import LoadingState from '../../../components/common/LoadingState';
import { TRIAL_DAY_COUNT } from '../../../constants/subscription';
import { COLORS } from '../../../constants/theme';

export default function OfferCard({ offer, isUnavailable, onRetry }) {
  const { t } = useTranslation();
  if (isUnavailable)
    return (
      <Banner
        message={t('subscription.unreachable')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );
  if (!offer) return <LoadingState message={t('subscription.loadingPrice')} />;

  const values = { price: offer.priceText, dayCount: TRIAL_DAY_COUNT };
  return (
    <Card>
      <AppText variant="total">{t('subscription.monthlyPrice', values)}</AppText>
      {offer.hasTrial && (
        <AppText weight="medium" color={COLORS.statusGreen}>
          {t('subscription.trialTerms', values)}
        </AppText>
      )}
      <AppText variant="secondary">{t('subscription.renewalTerms')}</AppText>
    </Card>
  );
}
