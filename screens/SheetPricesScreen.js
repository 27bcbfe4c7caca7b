import { useTranslation } from 'react-i18next';
import CommitField from '../components/common/CommitField';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import { useServices } from '../contexts/ServicesContext';
import { useFormatters } from '../contexts/SettingsContext';
import useQuery from '../hooks/useQuery';
import { getMaterialName } from '../lib/furniture/labels';
import { listSheetPrices, saveSheetPrice } from '../repositories/sheetPrices';
import { createMoneySchema } from '../utils/fieldSchemas';

export default function SheetPricesScreen() {
  const { t } = useTranslation();
  const { database } = useServices();
  const { formatMoney } = useFormatters();
  const result = useQuery(listSheetPrices);

  function renderRow(row) {
    const label = getMaterialName(t, row);
    return (
      <CommitField
        key={label}
        isNumeric
        label={label}
        storedText={row.priceCents === null ? '' : formatMoney(row.priceCents)}
        schema={createMoneySchema(t, { isOptional: true })}
        onCommit={(priceCents) => database.runTransaction(saveSheetPrice, { ...row, priceCents })}
      />
    );
  }

  return (
    <Screen title={t('settings.sheetPrices')}>
      <QueryResult result={result}>
        {(rows) => <ScrollBody>{rows.map(renderRow)}</ScrollBody>}
      </QueryResult>
    </Screen>
  );
}
