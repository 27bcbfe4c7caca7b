import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import TermsForm from '../features/quotes/components/TermsForm';
import useQuery from '../hooks/useQuery';
import { getQuote } from '../repositories/quotes';

export default function QuoteTermsScreen({ route }) {
  const { t } = useTranslation();
  const result = useQuery(getQuote, route.params.quoteId);

  if (result.data) return <TermsForm quote={result.data} />;
  return (
    <Screen title={t('quotes.terms.title')}>
      <QueryResult result={result} />
    </Screen>
  );
}
