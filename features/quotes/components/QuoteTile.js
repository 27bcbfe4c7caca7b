import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../../components/common/Tile';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import { findOrCreateQuote } from '../services/quotes';

export default function QuoteTile({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const [openQuote] = useAction(async () =>
    navigation.navigate('Quote', {
      projectId,
      quoteId: await findOrCreateQuote(services, projectId),
    }),
  );
  return <Tile icon="document-text-outline" title={t('quotes.tile')} onPress={openQuote} />;
}
