import { useTranslation } from 'react-i18next';
import ActionBar from '../../../components/common/ActionBar';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Screen from '../../../components/common/Screen';
import ScrollBody from '../../../components/common/ScrollBody';
import { useServices } from '../../../contexts/ServicesContext';
import useLoader from '../../../hooks/useLoader';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import { updateDraft } from '../../../repositories/quotes';
import MissingPictures from '../../pictures/components/MissingPictures';
import useQuoteActions from '../hooks/useQuoteActions';
import { priceQuote } from '../services/priceQuote';
import DraftBody from './DraftBody';
import ExportButton from './ExportButton';
import FrozenBody from './FrozenBody';
import QuoteLinks from './QuoteLinks';
import QuoteSheets from './QuoteSheets';

export default function QuoteDetail({ quote, project, onReload }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const pricingResult = useLoader(priceQuote, quote.id);
  const actions = useQuoteActions(quote);
  const hasTotal = Boolean(quote.frozenAt || pricingResult.data);
  const hasDocument = Boolean(quote.frozenAt ? quote.snapshot : pricingResult.data);

  async function saveChanges(changes) {
    await database.runTransaction(updateDraft, quote.id, changes);
    await onReload();
  }

  return (
    <Screen
      title={t('quotes.title', { number: quote.number })}
      subtitle={`${project.name} · ${getQuoteStatusName(t, quote)}`}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('quotes.delete')}
          disabled={actions.isExporting}
          onPress={() => actions.openBottomSheet('delete')}
        />
      }
    >
      <ScrollBody>
        {quote.frozenAt ? (
          <FrozenBody quote={quote} onRevise={actions.openRevision} />
        ) : (
          <DraftBody
            quote={quote}
            pricingResult={pricingResult}
            onSave={saveChanges}
            onSetPrices={(lines) => actions.openBottomSheet('missingPrices', { lines })}
          />
        )}
        {!quote.frozenAt && <MissingPictures projectId={project.id} />}
        <QuoteLinks
          quote={quote}
          canChangeStatus={hasTotal && !actions.isExporting}
          onChangeStatus={() => actions.openBottomSheet('status')}
        />
      </ScrollBody>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('quotes.preview')}
          disabled={!hasDocument}
          onPress={actions.openPreview}
        />
        <ExportButton actions={actions} disabled={!hasDocument && !actions.hasPdf} />
      </ActionBar>
      <QuoteSheets quote={quote} actions={actions} />
    </Screen>
  );
}
