import { useTranslation } from 'react-i18next';
import Card from '../../../components/common/Card';
import { COLORS } from '../../../constants/theme';
import { calculateProfitCents } from '../../../lib/pricing/quoteTotal';
import AmountRow from './AmountRow';

const UNKNOWN_AMOUNT = '—';

/** amounts is null while a typed amount is invalid. */
export default function TotalCard({ amounts, formatMoney }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AmountRow
        label={t('quotes.total')}
        amount={amounts ? formatMoney(amounts.totalCents) : UNKNOWN_AMOUNT}
        variant="total"
        weight="semibold"
      />
      <AmountRow
        label={t('quotes.profit')}
        amount={amounts ? formatMoney(calculateProfitCents(amounts)) : UNKNOWN_AMOUNT}
        color={COLORS.statusGreen}
      />
    </Card>
  );
}
