import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import SheetPricesForm from '../features/settings/components/SheetPricesForm';
import { listPriceRows } from '../features/settings/services/priceList';
import useQuery from '../hooks/useQuery';

export default function SheetPricesScreen() {
  const { t } = useTranslation();
  const result = useQuery(listPriceRows);

  if (result.data) return <SheetPricesForm sheetPrices={result.data} />;
  return (
    <Screen title={t('settings.sheets.title')}>
      <QueryResult result={result} />
    </Screen>
  );
}
