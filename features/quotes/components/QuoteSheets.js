import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/common/ActionBar';
import BottomSheet from '../../../components/common/BottomSheet';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import ConfirmDeleteSheet from '../../../components/ConfirmDeleteSheet';
import { QUOTE_STATUS_COLORS, QUOTE_STATUSES } from '../../../constants/quoteStatuses';
import { COLORS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { getQuoteStatusName } from '../../../lib/pricing/labels';
import { removeQuote } from '../services/quoteLifecycle';
import AmountRow from './AmountRow';
import ExportButton from './ExportButton';
import MissingPricesSheet from './MissingPricesSheet';
import PreviewFooter from './PreviewFooter';
import PreviewHeader from './PreviewHeader';

function renderFurnitureRow({ item: { number, name, contents, finishes, size } }) {
  const detail = [contents, ...finishes].filter(Boolean).join('\n');
  return (
    <View style={styles.furnitureRow}>
      <AmountRow label={`${number} ${name}`} detail={detail} amount={size} variant="secondary" />
    </View>
  );
}

/** The client document in native components, with the sections of the PDF in one column. */
function PreviewSheet({ clientDocument, logoPath, pictures, action, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet isTall title={t('quotes.preview')} onClose={onClose}>
      <FlatList
        data={clientDocument.furniture}
        renderItem={renderFurnitureRow}
        ListHeaderComponent={
          <PreviewHeader clientDocument={clientDocument} logoPath={logoPath} pictures={pictures} />
        }
        ListFooterComponent={<PreviewFooter clientDocument={clientDocument} />}
        contentContainerStyle={styles.page}
      />
      <ActionBar>{action}</ActionBar>
    </BottomSheet>
  );
}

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
          pictures={bottomSheet.pictures}
          action={<ExportButton actions={actions} />}
          onClose={closeBottomSheet}
        />
      );
    case 'confirmExport':
    case 'confirmFreeze':
      return renderWarnings(bottomSheet);
    case 'confirmReplacement':
      return (
        <ConfirmSheet
          title={t('quotes.confirmReplacement.title')}
          message={t('quotes.confirmReplacement.message', {
            acceptedNumber: bottomSheet.acceptedQuote.number,
            number: quote.number,
          })}
          confirmLabel={t('quotes.confirmReplacement.confirm')}
          confirmVariant="primary"
          onConfirm={() => bottomSheet.onAnswer(true)}
          onClose={() => bottomSheet.onAnswer(false)}
        />
      );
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

const styles = StyleSheet.create({
  page: { padding: SPACING.lg },
  furnitureRow: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderColor: COLORS.border },
});
