import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import useI18n from '../../../hooks/useI18n';
import useQuery from '../../../hooks/useQuery';
import { listUnpricedLines } from '../../../lib/pricing/draftWarnings';
import { findOutdatedQuote } from '../../../repositories/quotes';
import { adoptCurrentDesign } from '../services/quoteLifecycle';

export function WorkshopBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { workshopName, logoPath } = useSettings();
  const openWorkshop = () => navigation.navigate('Workshop');
  if (logoPath && !files.hasFile(logoPath)) {
    return (
      <Banner
        message={t('quotes.warnings.missingLogo')}
        actionLabel={t('quotes.warnings.actions.missingLogo')}
        onAction={openWorkshop}
      />
    );
  }
  if (workshopName || logoPath) return null;
  return (
    <Banner
      tone="info"
      message={t('quotes.addWorkshop')}
      actionLabel={t('quotes.addWorkshopAction')}
      onAction={openWorkshop}
    />
  );
}

/** Each of warnings, with its fix. */
export function DraftWarnings({ pricing, warnings, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { quote, client, costs } = pricing;
  const { id: quoteId, projectId } = quote;
  const [resetHardware] = useAction(({ roomId }) =>
    actions.saveRoom({ roomId, hardwareOverrideCents: null }),
  );
  const openCutList = () => navigation.navigate('CutList', { projectId });
  const openTerms = () => navigation.navigate('QuoteTerms', { quoteId });
  const fixesByType = {
    emptyDesign: () => navigation.navigate('Design', { projectId }),
    missingPrices: () =>
      actions.openBottomSheet('missingPrices', { lines: listUnpricedLines(costs, quote) }),
    oversizeParts: openCutList,
    damagedModules: openCutList,
    lowHardware: resetHardware,
    damagedTerms: openTerms,
    pastDelivery: openTerms,
    wrongTaxId: () => navigation.navigate('ClientForm', { client }),
  };

  function renderWarning(warning) {
    const { type, roomId, messageValues } = warning;
    const applyFix = fixesByType[type];
    return (
      <Banner
        key={`${type} ${roomId}`}
        message={t(`quotes.warnings.${type}`, messageValues)}
        actionLabel={applyFix && t(`quotes.warnings.actions.${type}`)}
        onAction={applyFix && (() => applyFix(warning))}
      />
    );
  }

  return warnings.map(renderWarning);
}

/** Says that the quote is locked and, if it is the accepted one, that its design has changed. */
export function FrozenBanners({ quote, actions }) {
  const { t, formatDate } = useI18n();
  const services = useServices();
  const { data: outdatedQuote } = useQuery(findOutdatedQuote, quote.projectId);
  const [keepPrice] = useAction(() => adoptCurrentDesign(services, quote));
  return (
    <>
      {outdatedQuote?.id === quote.id && (
        <Banner
          message={t('quotes.designChanged', { number: quote.number })}
          actionLabel={t('quotes.keepPrice')}
          onAction={keepPrice}
        />
      )}
      <Banner
        tone={quote.snapshot ? 'info' : 'warning'}
        message={
          quote.snapshot
            ? t('quotes.frozen', { date: formatDate(quote.frozenAt) })
            : t('quotes.errors.damagedSnapshot')
        }
        actionLabel={t('quotes.revise')}
        onAction={actions.openRevision}
      />
    </>
  );
}
