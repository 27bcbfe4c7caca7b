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
  const { sheet, closeSheet } = actions;

  function buildStatusItem(status) {
    return {
      label: getQuoteStatusName(t, { status, frozenAt: quote.frozenAt }),
      subtitle: !quote.frozenAt && status !== 'draft' && t('quotes.locksQuote'),
      color: QUOTE_STATUS_COLORS[status],
      isSelected: status === quote.status,
      onPress: () => actions.changeStatus({ status }),
    };
  }

  function renderWarnings(onConfirm) {
    const messages = actions.warnings.map(({ type, messageValues }) =>
      t(`quotes.warnings.${type}`, messageValues),
    );
    return (
      <ConfirmSheet
        title={t(`quotes.${sheet.name}.title`)}
        message={messages.join('\n\n')}
        confirmLabel={t(`quotes.${sheet.name}.confirm`)}
        confirmVariant="primary"
        onConfirm={onConfirm}
        onClose={closeSheet}
      />
    );
  }

  switch (sheet?.name) {
    case 'missingPrices':
      return <MissingPricesSheet lines={sheet.lines} onClose={closeSheet} />;
    case 'preview':
      return (
        <PreviewSheet
          clientDocument={sheet.snapshot.clientDocument}
          logoPath={sheet.logoPath}
          action={<ExportButton actions={actions} />}
          onClose={closeSheet}
        />
      );
    case 'confirmExport':
      return renderWarnings(() => actions.exportPdf({ isConfirmed: true }));
    case 'confirmFreeze':
      return renderWarnings(() =>
        actions.changeStatus({ status: sheet.status, isConfirmed: true }),
      );
    case 'markSent':
      return (
        <ConfirmSheet
          title={t('quotes.markSent.title')}
          message={t('quotes.markSent.message', { number: quote.number })}
          confirmLabel={t('quotes.markSent.confirm')}
          confirmVariant="save"
          cancelLabel={t('quotes.markSent.cancel')}
          onConfirm={() => actions.changeStatus({ status: 'sent' })}
          onClose={closeSheet}
        />
      );
    case 'status':
      return (
        <MenuSheet
          title={t('quotes.status')}
          items={QUOTE_STATUSES.map(buildStatusItem)}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmDeleteSheet
          title={t('quotes.delete')}
          message={t('quotes.deleteMessage', { number: quote.number })}
          onDelete={() => removeQuote(services, quote)}
          onClose={closeSheet}
        />
      );
    default:
      return null;
  }
}
