import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountListRow from '../components/AmountListRow';
import ActionBar from '../components/common/ActionBar';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import Card from '../components/common/Card';
import IconButton from '../components/common/IconButton';
import ProgressBar from '../components/common/ProgressBar';
import QueryResult from '../components/common/QueryResult';
import ScrollBody from '../components/common/ScrollBody';
import Section from '../components/common/Section';
import ProjectFrame from '../components/ProjectFrame';
import { COLORS } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import {
  DeletePaymentSheet,
  NewPaymentSheet,
  PixSheet,
} from '../features/payments/components/PaymentBottomSheets';
import { hasStoredReceipt, shareReceipt } from '../features/payments/services/paymentActions';
import useAction from '../hooks/useAction';
import useEntitlement from '../hooks/useEntitlement';
import useI18n from '../hooks/useI18n';
import useQuery from '../hooks/useQuery';
import useToday from '../hooks/useToday';
import { parseDay } from '../lib/agenda/days';
import { calculateDueCents, describeDueDay, getDueName } from '../lib/payments/instalments';
import { PIX_CURRENCY } from '../lib/payments/pix';
import { getProjectAccount } from '../repositories/payments';

// account is the result of getProjectAccount.

/** Returns the translation key and the cents of the screen's main figure. */
function getHeadline({ balanceCents, receivedCents }) {
  if (balanceCents === null) return ['payments.received', receivedCents];
  if (balanceCents === 0) return ['payments.paidInFull', receivedCents];
  return [balanceCents > 0 ? 'payments.toReceive' : 'payments.overpaid', Math.abs(balanceCents)];
}

function BalanceCard({ account }) {
  const { quote, currency, balanceCents, receivedCents } = account;
  const { t, formatMoney } = useI18n(currency);
  const [labelKey, amountCents] = getHeadline(account);
  const progressText =
    quote &&
    t('payments.progress', {
      received: formatMoney(receivedCents),
      total: formatMoney(quote.totalCents),
    });

  return (
    <Card>
      <View accessible aria-label={`${t(labelKey)}: ${formatMoney(amountCents)}`}>
        <AppText variant="secondary">{t(labelKey)}</AppText>
        <AppText variant="headline" color={balanceCents < 0 && COLORS.statusAmber}>
          {formatMoney(amountCents)}
        </AppText>
      </View>
      {balanceCents === null ? (
        <AppText variant="secondary">
          {quote
            ? t('payments.untracked', { total: formatMoney(quote.totalCents) })
            : t('payments.noAcceptedQuote')}
        </AppText>
      ) : (
        <>
          <ProgressBar
            label={progressText}
            progress={balanceCents > 0 ? receivedCents / quote.totalCents : 1}
            color={COLORS.save}
          />
          <AppText variant="secondary">{progressText}</AppText>
        </>
      )}
    </Card>
  );
}

function InstalmentRow({ instalment, currency, today, onPress }) {
  const i18n = useI18n(currency);
  const { dueDay, amountCents } = instalment;
  // The title already names a fixed day.
  const hasDetail = dueDay !== null && (dueDay !== instalment.anchor || dueDay <= today);
  return (
    <AmountListRow
      title={getDueName(i18n, instalment)}
      amount={i18n.formatMoney(amountCents)}
      detail={hasDetail && describeDueDay(i18n, dueDay, today)}
      detailColor={hasDetail && dueDay < today && COLORS.danger}
      onPress={onPress}
    />
  );
}

function PaymentRow({ payment, onDelete }) {
  const services = useServices();
  const { requireEntitlement } = useEntitlement();
  const i18n = useI18n(payment.currency);
  const { t, formatDate, formatMoney } = i18n;
  const [sendReceipt, isSharing] = useAction(async () => {
    if (hasStoredReceipt(services, payment) || (await requireEntitlement())) {
      await shareReceipt(services, payment.id, i18n);
    }
  });

  return (
    <View style={styles.paymentRow}>
      <View style={styles.payment}>
        <AmountListRow
          title={t(`payments.methods.${payment.method}`)}
          subtitle={formatDate(parseDay(payment.paidOn))}
          amount={formatMoney(payment.amountCents)}
          detail={t(isSharing ? 'quotes.printing' : 'payments.shareReceipt')}
          detailColor={COLORS.statusBlue}
          trailing={null}
          onPress={sendReceipt}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={t('payments.delete')}
        color={COLORS.secondaryText}
        style={styles.deleteButton}
        onPress={onDelete}
      />
    </View>
  );
}

function PaymentsDetail({ projectId, account, today }) {
  const navigation = useNavigation();
  const { t } = useI18n();
  const { pixAccount } = useSettings();
  // { name, ...props }, or null.
  const [bottomSheet, setBottomSheet] = useState(null);
  const { quote, payments, currency, balanceCents, openInstalments } = account;
  const dueCents = calculateDueCents(openInstalments, today);
  const bottomSheetProps = {
    ...bottomSheet,
    projectId,
    account,
    onClose: () => setBottomSheet(null),
  };

  const openNewPayment = (amountCents) => setBottomSheet({ name: 'newPayment', amountCents });
  const openPlan = () =>
    navigation.navigate('PaymentPlan', { quoteId: quote.id, totalCents: quote.totalCents });

  /** Without a key, its form opens first, and the code shows on return. */
  function openPixCode() {
    setBottomSheet({ name: 'pix', amountCents: dueCents });
    if (!pixAccount) navigation.navigate('PixAccount');
  }

  return (
    <>
      <ScrollBody>
        <BalanceCard account={account} />
        {quote && balanceCents === null && (
          <Button variant="secondary" label={t('payments.plan.create')} onPress={openPlan} />
        )}
        {payments.some((payment) => payment.currency !== currency) && (
          <Banner message={t('payments.otherCurrency', { currency })} />
        )}
        {openInstalments.length > 0 && (
          <Section
            title={t('payments.due')}
            actionLabel={t('payments.plan.change')}
            onAction={openPlan}
          >
            <Card isList>
              {openInstalments.map((instalment) => (
                <InstalmentRow
                  key={instalment.sortIndex}
                  instalment={instalment}
                  currency={currency}
                  today={today}
                  onPress={() => openNewPayment(instalment.amountCents)}
                />
              ))}
            </Card>
          </Section>
        )}
        {payments.length > 0 && (
          <Section title={t('payments.received')}>
            <Card isList>
              {payments.map((payment) => (
                <PaymentRow
                  key={payment.id}
                  payment={payment}
                  onDelete={() => setBottomSheet({ name: 'delete', payment })}
                />
              ))}
            </Card>
          </Section>
        )}
      </ScrollBody>
      <ActionBar>
        {dueCents > 0 && currency === PIX_CURRENCY && (
          <Button
            variant="secondary"
            icon="qr-code-outline"
            label={t('payments.pix.code')}
            onPress={openPixCode}
          />
        )}
        <Button label={t('payments.add')} onPress={() => openNewPayment(dueCents)} />
      </ActionBar>
      {bottomSheet?.name === 'newPayment' && <NewPaymentSheet {...bottomSheetProps} />}
      {bottomSheet?.name === 'pix' && pixAccount && (
        <PixSheet {...bottomSheetProps} onRecord={openNewPayment} />
      )}
      {bottomSheet?.name === 'delete' && <DeletePaymentSheet {...bottomSheetProps} />}
    </>
  );
}

export default function PaymentsScreen({ route }) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const today = useToday();
  const result = useQuery(getProjectAccount, projectId, today);
  const quote = result.data?.quote;

  return (
    <ProjectFrame
      projectId={projectId}
      title={t('payments.title')}
      detail={quote && t('quotes.title', { number: quote.number })}
    >
      <QueryResult result={result}>
        {(account) => <PaymentsDetail projectId={projectId} account={account} today={today} />}
      </QueryResult>
    </ProjectFrame>
  );
}

const styles = StyleSheet.create({
  paymentRow: { flexDirection: 'row' },
  payment: { flex: 1 },
  deleteButton: { borderBottomWidth: 1, borderColor: COLORS.border },
});
