import { useTranslation } from 'react-i18next';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import DamagedSettingBanner from '../components/DamagedSettingBanner';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import PaymentPlanForm from '../features/payments/components/PaymentPlanForm';
import { savePaymentPlan } from '../features/payments/services/paymentActions';
import useQuery from '../hooks/useQuery';
import { getQuote } from '../repositories/quotes';
import { updateSettings } from '../repositories/settings';

function DefaultPlan() {
  const { t } = useTranslation();
  const { database } = useServices();
  const settings = useSettings();
  return (
    <PaymentPlanForm
      subtitle={t('payments.plan.forNewQuotes')}
      storedPlan={settings.defaultPaymentPlan}
      onSave={(defaultPaymentPlan) =>
        database.runTransaction(updateSettings, { defaultPaymentPlan })
      }
    >
      <DamagedSettingBanner field="defaultPaymentPlan" />
    </PaymentPlanForm>
  );
}

function QuotePlan({ quoteId, totalCents }) {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const result = useQuery(getQuote, quoteId);
  const quote = result.data;

  if (!quote) {
    return (
      <Screen title={t('payments.plan.title')}>
        <QueryResult result={result} />
      </Screen>
    );
  }
  return (
    <PaymentPlanForm
      subtitle={t('quotes.title', { number: quote.number })}
      storedPlan={quote.paymentPlan}
      totalCents={totalCents}
      currency={quote.currency ?? settings.currency}
      onSave={(paymentPlan) => savePaymentPlan(services, quoteId, paymentPlan)}
    />
  );
}

/** The params { quoteId, totalCents } select a quote's plan. Without them, it edits the default. */
export default function PaymentPlanScreen({ route }) {
  return route.params ? <QuotePlan {...route.params} /> : <DefaultPlan />;
}
