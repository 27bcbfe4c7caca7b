import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import { findOutdatedQuote } from '../../../repositories/quotes';
import { reviseQuote } from '../services/quoteLifecycle';

/** Offers a revision if the project's design is no longer the one that the client accepted. */
export default function DesignChangedBanner({ projectId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { data: quote } = useQuery(findOutdatedQuote, projectId);
  const [openRevision] = useAction(async () => {
    navigation.navigate('Quote', { projectId, quoteId: await reviseQuote(services, quote) });
  });

  if (!quote) return null;
  return (
    <Banner
      message={t('quotes.designChanged', { number: quote.number })}
      actionLabel={t('quotes.revise')}
      style={style}
      onAction={openRevision}
    />
  );
}
