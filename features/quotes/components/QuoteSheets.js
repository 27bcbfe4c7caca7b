import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import ConfirmDeleteSheet from '../../../components/ConfirmDeleteSheet';
import { QUOTE_STATUS_COLORS, QUOTE_STATUSES } from '../../../constants/quoteStatuses';
import { useServices } from '../../../contexts/ServicesContext';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import { removeQuote } from '../services/removeQuote';
import ExportButton from './ExportButton';
import MissingPricesSheet from './MissingPricesSheet';
import PreviewSheet from './PreviewSheet';

/** Renders the sheet that actions, the result of useQuoteActions, has open. */
export default function QuoteSheets({ quote, actions }) {
  const { t } = useTranslation();
  const services = useServices();
  const { bottomSheet, closeBottomSheet } = actions;

  function buildStatusItem(status) {
    return {
      label: getQuoteStatusName(t, { status, frozenAt: quote.frozenAt }),
      subtitle: !quote.frozenAt && status !== 'draft' && t('quotes.locksQuote'),
      color: QUOTE_STATUS_COLORS[status],
      isSelected: status === quote.status,
      onPress: () => actions.changeStatus(status),
    };
  }

  function renderWarnings({ name, warnings, onAnswer }) {
    const messages = warnings.map(({ type, messageValues }) =>
      t(`quotes.warnings.${type}`, messageValues),
    );
    return (
      <ConfirmSheet
        title={t(`quotes.${name}.title`)}
        message={messages.join('\n\n')}
        confirmLabel={t(`quotes.${name}.confirm`)}
        confirmVariant="primary"
        onConfirm={() => onAnswer(true)}
        onClose={() => onAnswer(false)}
      />
    );
  }

  switch (bottomSheet?.name) {
    case 'missingPrices':
      return <MissingPricesSheet lines={bottomSheet.lines} onClose={closeBottomSheet} />;
    case 'preview':
      return (
        <PreviewSheet
          clientDocument={bottomSheet.snapshot.clientDocument}
          logoPath={bottomSheet.logoPath}
          action={<ExportButton actions={actions} />}
          onClose={closeBottomSheet}
        />
      );
    case 'confirmExport':
    case 'confirmFreeze':
      return renderWarnings(bottomSheet);
    case 'markSent':
      return (
        <ConfirmSheet
          title={t('quotes.markSent.title')}
          message={t('quotes.markSent.message', { number: quote.number })}
          confirmLabel={t('quotes.markSent.confirm')}
          confirmVariant="save"
          cancelLabel={t('quotes.markSent.cancel')}
          onConfirm={() => actions.changeStatus('sent')}
          onClose={closeBottomSheet}
        />
      );
    case 'status':
      return (
        <MenuSheet
          title={t('quotes.status')}
          items={QUOTE_STATUSES.map(buildStatusItem)}
          onClose={closeBottomSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmDeleteSheet
          title={t('quotes.delete')}
          message={t('quotes.deleteMessage', { number: quote.number })}
          onDelete={() => removeQuote(services, quote)}
          onClose={closeBottomSheet}
        />
      );
    default:
      return null;
  }
}
