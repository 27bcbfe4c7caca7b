import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import Section from '../../../components/common/Section';
import { useSettings } from '../../../contexts/SettingsContext';
import useI18n from '../../../hooks/useI18n';
import { parseDay } from '../../../lib/agenda/days';
import { describePlan } from '../../../lib/payments/instalments';
import { PIX_CURRENCY } from '../../../lib/payments/pix';
import { formatTaxId } from '../../../utils/taxId';
import { PrintedTerms } from './PreviewSheet';

function DraftTerms({ quote, client, amounts }) {
  const navigation = useNavigation();
  const { clauses, pixAccount, currency } = useSettings();
  const i18n = useI18n();
  const { t, formatDate } = i18n;
  const { id: quoteId, paymentPlan, terms } = quote;
  const openTerms = () => navigation.navigate('QuoteTerms', { quoteId });
  const notSet = t('quotes.terms.notSet');
  const dateSummary = compact([
    t('quotes.terms.validFor', { count: terms.validityDays }),
    terms.deliveryDate &&
      t('quotes.terms.deliveryOn', { date: formatDate(parseDay(terms.deliveryDate)) }),
  ]).join(' · ');

  return (
    <>
      <Card isList>
        <ListRow
          title={t('payments.plan.title')}
          subtitle={
            paymentPlan ? amounts && describePlan(i18n, paymentPlan, amounts.totalCents) : notSet
          }
          disabled={!amounts}
          onPress={() =>
            navigation.navigate('PaymentPlan', { quoteId, totalCents: amounts.totalCents })
          }
        />
        <ListRow title={t('quotes.terms.dates')} subtitle={dateSummary} onPress={openTerms} />
        <ListRow
          title={t('quotes.terms.notes')}
          subtitle={compact([terms.paymentTerms, terms.notes]).join(' · ') || notSet}
          onPress={openTerms}
        />
        <ListRow
          title={t('quotes.terms.isItemised')}
          subtitle={t(terms.isItemised ? 'quotes.terms.itemised' : 'quotes.terms.roomPricesOnly')}
          onPress={openTerms}
        />
        <ListRow
          title={t('quotes.terms.clientTaxId')}
          subtitle={client.taxId ? formatTaxId(client.taxId) : notSet}
          onPress={() => navigation.navigate('ClientForm', { client })}
        />
      </Card>
      <Section title={t('quotes.terms.everyQuote')}>
        <Card isList>
          <ListRow
            title={t('quotes.clauses.title')}
            subtitle={clauses ?? notSet}
            onPress={() => navigation.navigate('Clauses')}
          />
          {currency === PIX_CURRENCY && (
            <ListRow
              title={t('payments.pix.key')}
              subtitle={pixAccount?.pixKey ?? notSet}
              onPress={() => navigation.navigate('PixAccount')}
            />
          )}
        </Card>
      </Section>
    </>
  );
}

/** A draft's terms open their forms. Those of a frozen quote read as they were printed. */
export default function TermsTab({ quote, client, amounts }) {
  if (!quote.frozenAt) return <DraftTerms quote={quote} client={client} amounts={amounts} />;
  if (!quote.snapshot) return null;
  // The deposit may have been paid since, so only Payments shows a Pix code.
  return <PrintedTerms clientDocument={{ ...quote.snapshot.clientDocument, pix: null }} />;
}
