import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import LoadingState from '../components/common/LoadingState';
import QueryResult from '../components/common/QueryResult';
import Screen from '../components/common/Screen';
import ScrollBody from '../components/common/ScrollBody';
import TextTabs from '../components/common/TextTabs';
import ProjectFrame from '../components/ProjectFrame';
import MissingPictures from '../features/pictures/components/MissingPictures';
import CostsTab from '../features/quotes/components/CostsTab';
import PriceTab from '../features/quotes/components/PriceTab';
import { DraftWarnings } from '../features/quotes/components/QuoteBanners';
import QuoteBottomSheets, { ExportBar } from '../features/quotes/components/QuoteBottomSheets';
import TermsTab from '../features/quotes/components/TermsTab';
import useQuoteActions from '../features/quotes/hooks/useQuoteActions';
import { priceQuote } from '../features/quotes/services/priceQuote';
import useAction from '../hooks/useAction';
import useLoader from '../hooks/useLoader';
import useQuery from '../hooks/useQuery';
import useToday from '../hooks/useToday';
import { listDraftWarnings } from '../lib/pricing/draftWarnings';
import { getQuoteStatusName } from '../lib/pricing/labels';
import { calculateProfitCents } from '../lib/pricing/quoteTotal';
import { getQuoteDetails } from '../repositories/quotes';
import { getErrorMessage } from '../utils/UserError';

const TAB_COMPONENTS = { price: PriceTab, costs: CostsTab, terms: TermsTab };

/** A draft opens on Costs until its price is fit to show. */
function chooseFirstTab({ amounts }, warnings) {
  const needsCosts =
    calculateProfitCents(amounts) <= 0 || warnings.some(({ tab }) => tab === 'costs');
  return needsCosts ? 'costs' : 'price';
}

function QuoteDetail({ quote, project, client, onReload }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data, error, progress, reloadData } = useLoader(priceQuote, quote.id);
  const actions = useQuoteActions(quote, onReload);
  // Freezing returns to Price, which shows the lock and the status.
  const [draftTab, setDraftTab] = useState(null);
  const [frozenTab, setFrozenTab] = useState('price');
  const isDraft = !quote.frozenAt;
  // undefined for a frozen quote, and while the sheets of a draft are being counted.
  const pricing = isDraft && data?.costs ? data : undefined;
  const warnings = pricing ? listDraftWarnings(t, pricing, today) : [];
  const hasDocument = Boolean(isDraft ? pricing : quote.snapshot);
  const tab = isDraft ? (draftTab ?? 'price') : frozenTab;
  const TabContent = TAB_COMPONENTS[tab];

  if (pricing && !draftTab) setDraftTab(chooseFirstTab(pricing, warnings));

  const [selectTab] = useAction(async (nextTab) => {
    await actions.commitAmounts();
    const setTab = isDraft ? setDraftTab : setFrozenTab;
    startTransition(() => setTab(nextTab));
  });

  const body = (
    <ScrollBody key={tab}>
      {error && (
        <Banner
          tone="error"
          message={getErrorMessage(t, error)}
          actionLabel={t('common.retry')}
          onAction={reloadData}
        />
      )}
      {pricing && (
        <DraftWarnings
          warnings={warnings.filter((warning) => warning.tab === tab)}
          pricing={pricing}
          actions={actions}
        />
      )}
      <TabContent
        quote={quote}
        client={client}
        amounts={isDraft ? pricing?.amounts : quote}
        prices={(pricing ?? quote.snapshot)?.prices}
        costs={pricing?.costs}
        warnings={warnings}
        progress={error ? null : progress}
        actions={actions}
      />
    </ScrollBody>
  );

  return (
    <Screen
      title={t('quotes.title', { number: quote.number })}
      subtitle={`${project.name} · ${getQuoteStatusName(t, quote)}`}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('quotes.menu')}
          disabled={actions.isExporting}
          onPress={() => actions.openBottomSheet('menu')}
        />
      }
    >
      <TextTabs
        tabs={Object.keys(TAB_COMPONENTS).map((value) => ({
          value,
          label: t(`quotes.tabs.${value}`),
        }))}
        value={tab}
        onChange={selectTab}
      />
      {actions.isPrinting && !actions.bottomSheet ? (
        <LoadingState message={t('quotes.printing')} />
      ) : (
        body
      )}
      {/* Storing a picture is a commit, which would restart the search for the total. */}
      {pricing && (
        <MissingPictures
          projectId={project.id}
          roomIds={quote.rooms.filter((room) => room.isIncluded).map((room) => room.roomId)}
        />
      )}
      <ExportBar quote={quote} actions={actions} disabled={!hasDocument && !actions.hasPdf}>
        <Button
          variant="secondary"
          label={t('quotes.preview')}
          disabled={!hasDocument || actions.isExporting}
          onPress={actions.openPreview}
        />
      </ExportBar>
      <QuoteBottomSheets quote={quote} pricing={pricing} actions={actions} />
    </Screen>
  );
}

function StoredQuote({ projectId, quoteId }) {
  const { t } = useTranslation();
  const result = useQuery(getQuoteDetails, quoteId);

  if (result.data) return <QuoteDetail {...result.data} onReload={result.reloadData} />;
  return (
    <ProjectFrame projectId={projectId} title={t('quotes.tile')}>
      <QueryResult result={result} />
    </ProjectFrame>
  );
}

/** Revising replaces quoteId. The key removes the previous quote before the next one has loaded. */
export default function QuoteScreen({ route }) {
  const { projectId, quoteId } = route.params;
  return <StoredQuote key={quoteId} projectId={projectId} quoteId={quoteId} />;
}
