import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import ActionBar from '../../../components/common/ActionBar';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import FormSheet from '../../../components/common/FormSheet';
import MenuSheet from '../../../components/common/MenuSheet';
import ConfirmDeleteSheet from '../../../components/ConfirmDeleteSheet';
import DamagedSettingBanner from '../../../components/DamagedSettingBanner';
import PriceField, { useOptionalPrice } from '../../../components/PriceField';
import { QUOTE_STATUS_COLORS, QUOTE_STATUSES } from '../../../constants/statuses';
import { COLORS } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { getPriceFieldLabel, getQuoteStatusName } from '../../../lib/pricing/labels';
import { removeQuote } from '../services/quoteLifecycle';
import { savePrices } from '../services/savePrices';
import DiscountSheet from './DiscountSheet';
import ItemSheet from './ItemSheet';
import PreviewSheet from './PreviewSheet';

/** Fills the blank entries of the price list without leaving the quote. lines are cost lines. */
function MissingPricesSheet({ lines, onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const { priceSchema } = useOptionalPrice();
  const form = useSchemaForm({ prices: z.array(priceSchema) }, { prices: lines.map(() => '') });

  async function saveAndClose({ prices }) {
    const pricedLines = lines.map((line, index) => ({ ...line, priceCents: prices[index] }));
    await savePrices(services, pricedLines);
    onClose();
  }

  return (
    <FormSheet
      title={t('quotes.missingPrices.title')}
      form={form}
      onSubmit={saveAndClose}
      onClose={onClose}
    >
      <DamagedSettingBanner field="hardwarePrices" />
      <AppText variant="secondary">{t('quotes.missingPrices.hint')}</AppText>
      {lines.map((line, index) => (
        <PriceField
          key={index}
          name={`prices.${index}`}
          label={getPriceFieldLabel(t, line)}
          autoFocus={index === 0}
        />
      ))}
    </FormSheet>
  );
}

/** The ActionBar that ends with the export button, under the notice that exporting locks a draft. */
export function ExportBar({ quote, actions, disabled, children }) {
  const { t } = useTranslation();
  return (
    <ActionBar notice={!quote.frozenAt && t('quotes.exportLocks')}>
      {children}
      <Button
        icon="share-outline"
        label={t(actions.hasPdf ? 'quotes.sharePdf' : 'quotes.exportPdf')}
        disabled={disabled}
        isPending={actions.isExporting}
        onPress={actions.exportPdf}
      />
    </ActionBar>
  );
}

/** Renders the open bottom sheet of actions, the result of useQuoteActions. */
export default function QuoteBottomSheets({ quote, pricing, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { bottomSheet, openBottomSheet, closeBottomSheet } = actions;
  const menuItems = [
    {
      icon: 'flag-outline',
      label: t('quotes.status'),
      subtitle: getQuoteStatusName(t, quote),
      onPress: () => openBottomSheet('status'),
    },
    {
      icon: 'documents-outline',
      label: t('quotes.saved'),
      onPress: () => navigation.navigate('SavedQuotes', { projectId: quote.projectId }),
    },
    {
      icon: 'trash-outline',
      label: t('quotes.delete'),
      color: COLORS.danger,
      onPress: () => openBottomSheet('delete'),
    },
  ];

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
    case 'menu':
      return (
        <MenuSheet
          title={t('quotes.title', { number: quote.number })}
          items={menuItems}
          onClose={closeBottomSheet}
        />
      );
    case 'item':
      return (
        <ItemSheet
          quote={quote}
          item={bottomSheet.item}
          pricing={pricing}
          onClose={closeBottomSheet}
        />
      );
    case 'discount':
      return (
        <DiscountSheet
          quote={quote}
          subtotalCents={bottomSheet.subtotalCents}
          onSave={actions.saveDraft}
          onClose={closeBottomSheet}
        />
      );
    case 'missingPrices':
      return <MissingPricesSheet lines={bottomSheet.lines} onClose={closeBottomSheet} />;
    case 'preview':
      return (
        <PreviewSheet
          quoteDocument={bottomSheet}
          footer={<ExportBar quote={quote} actions={actions} />}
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
          message={t(
            quote.status === 'accepted' ? 'quotes.deleteAcceptedMessage' : 'quotes.deleteMessage',
            { number: quote.number },
          )}
          onDelete={() => removeQuote(services, quote)}
          onClose={closeBottomSheet}
        />
      );
    default:
      return null;
  }
}
