import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import { listProjectQuotes } from '../../../repositories/quotes';
import { findOrCreateQuote } from '../services/quoteLifecycle';

function describeNewestQuote(t, [quote]) {
  if (!quote) return t('quotes.noneYet');
  return t('quotes.tileSummary', { number: quote.number, status: getQuoteStatusName(t, quote) });
}

export default function QuoteTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { data: quotes } = useQuery(listProjectQuotes, projectId);
  const [openQuote] = useAction(async () => {
    const quoteId = await findOrCreateQuote(services, projectId);
    navigation.navigate('Quote', { projectId, quoteId });
  });
  return (
    <Tile
      icon="document-text-outline"
      title={t('quotes.tile')}
      subtitle={quotes && describeNewestQuote(t, quotes)}
      onPress={openQuote}
    />
  );
}
