import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import useI18n from '../../../hooks/useI18n';
import useQuery from '../../../hooks/useQuery';
import useToday from '../../../hooks/useToday';
import { getProjectAccount } from '../../../repositories/payments';

function describeAccount({ t, formatMoney }, { balanceCents, receivedCents }) {
  if (balanceCents === null) {
    return receivedCents > 0
      ? t('payments.summaries.received', { amount: formatMoney(receivedCents) })
      : t('payments.summaries.none');
  }
  if (balanceCents === 0) return t('payments.paidInFull');
  const amount = formatMoney(Math.abs(balanceCents));
  return t(balanceCents > 0 ? 'payments.summaries.toReceive' : 'payments.summaries.overpaid', {
    amount,
  });
}

/** Opens the project's payments. It appears once a quote is accepted, or a payment exists. */
export default function PaymentsRow({ projectId }) {
  const navigation = useNavigation();
  const { data: account } = useQuery(getProjectAccount, projectId, useToday());
  const i18n = useI18n(account?.currency);

  if (!account?.quote && !account?.receivedCents) return null;
  return (
    <Card isList>
      <ListRow
        title={i18n.t('payments.title')}
        subtitle={describeAccount(i18n, account)}
        onPress={() => navigation.navigate('Payments', { projectId })}
      />
    </Card>
  );
}
