import { useTranslation } from 'react-i18next';
import ActionBar from '../../../components/common/ActionBar';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import Screen from '../../../components/common/Screen';
import ScrollBody from '../../../components/common/ScrollBody';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import useDraft from '../hooks/useDraft';
import useQuoteActions from '../hooks/useQuoteActions';
import DraftBody from './DraftBody';
import ExportButton from './ExportButton';
import FrozenBody from './FrozenBody';
import QuoteLinks from './QuoteLinks';
import QuoteSheets from './QuoteSheets';

export default function QuoteDetail({ quote, project }) {
  const { t } = useTranslation();
  const draft = useDraft(quote);
  const actions = useQuoteActions(quote, draft);
  const hasTotal = Boolean(quote.frozenAt || draft.amounts);
  const hasDocument = Boolean(quote.frozenAt ? quote.snapshot : draft.amounts);

  return (
    <Screen
      title={t('quotes.title', { number: quote.number })}
      subtitle={`${project.name} · ${getQuoteStatusName(t, quote)}`}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('quotes.delete')}
          disabled={actions.isExporting}
          onPress={() => actions.openSheet('delete')}
        />
      }
    >
      <ScrollBody>
        {quote.frozenAt ? (
          <FrozenBody quote={quote} onRevise={actions.openRevision} />
        ) : (
          <DraftBody
            quote={quote}
            draft={draft}
            warnings={actions.warnings}
            onSetPrices={() => actions.openSheet('missingPrices', { lines: draft.unpricedLines })}
          />
        )}
        <QuoteLinks
          quote={quote}
          canChangeStatus={hasTotal && !actions.isExporting}
          onChangeStatus={() => actions.openSheet('status')}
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
