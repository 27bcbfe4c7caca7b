import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import Card from '../../../components/common/Card';
import { useFormatters } from '../../../contexts/SettingsContext';
import useMoneyFormatter from '../hooks/useMoneyFormatter';
import AmountRow from './AmountRow';
import MaterialCard from './MaterialCard';
import TotalCard from './TotalCard';

/** The stored costs of a frozen quote. */
export default function FrozenBody({ quote, onRevise }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { snapshot } = quote;
  const formatMoney = useMoneyFormatter(snapshot?.currency);

  return (
    <>
      <Banner
        tone={snapshot ? 'info' : 'warning'}
        message={
          snapshot
            ? t('quotes.frozen', { date: formatDate(quote.frozenAt) })
            : t('quotes.errors.damagedSnapshot')
        }
        actionLabel={t('quotes.revise')}
        onAction={onRevise}
      />
      <MaterialCard
        lines={snapshot?.materialLines ?? []}
        materialCents={quote.materialCents}
        formatMoney={formatMoney}
      />
      <Card>
        <AmountRow label={t('quotes.lines.labour')} amount={formatMoney(quote.labourCents)} />
        <AmountRow label={t('quotes.lines.hardware')} amount={formatMoney(quote.hardwareCents)} />
        <AmountRow
          label={t('quotes.fields.marginPct')}
          amount={`${formatNumber(quote.marginPct)}%`}
        />
      </Card>
      <TotalCard amounts={quote} formatMoney={formatMoney} />
    </>
  );
}
