import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCommitFields } from '../../../contexts/CommitFieldsContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useFormatters } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import useEntitlement from '../../../hooks/useEntitlement';
import { UserError } from '../../../utils/UserError';
import {
  changeQuoteStatus,
  createQuotePdf,
  hasStoredPdf,
  shareQuotePdf,
} from '../services/issueQuote';
import { loadQuoteDocument } from '../services/priceQuote';
import { reviseQuote } from '../services/quoteLifecycle';

/** The actions of the Quote screen, and its open bottom sheet: { name, ...data } or null. */
export default function useQuoteActions(quote) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const formatters = useFormatters();
  const commitFields = useCommitFields();
  const { requireEntitlement } = useEntitlement();
  const [bottomSheet, setBottomSheet] = useState(null);
  const i18n = { t, ...formatters };
  const hasPdf = hasStoredPdf(services, quote);

  const openBottomSheet = (name, data) => setBottomSheet({ name, ...data });
  const closeBottomSheet = () => setBottomSheet(null);

  async function commitAmounts() {
    const [label] = await commitFields();
    if (label) throw new UserError('quotes.errors.invalidAmount', { label });
  }

  /** Opens the bottom sheet of that name, and resolves to its answer. */
  function askQuestion(name, data) {
    return new Promise((onAnswer) => openBottomSheet(name, { ...data, onAnswer })).finally(
      closeBottomSheet,
    );
  }

  /** Returns the options of issueQuote.js, which show warnings in the bottom sheet of that name. */
  function createIssueOptions(name) {
    return {
      i18n,
      confirmWarnings: (warnings) => askQuestion(name, { warnings }),
      confirmReplacement: (acceptedQuote) => askQuestion('confirmReplacement', { acceptedQuote }),
    };
  }

  const [exportPdf, isExporting] = useAction(async () => {
    await commitAmounts();
    closeBottomSheet();
    Keyboard.dismiss();
    if (!hasPdf && (await requireEntitlement())) {
      await createQuotePdf(services, quote.id, createIssueOptions('confirmExport'));
    }
    const isShared = await shareQuotePdf(services, quote.id, { i18n });
    if (isShared && quote.status === 'draft') openBottomSheet('markSent');
  });

  const [openPreview] = useAction(async () => {
    await commitAmounts();
    openBottomSheet('preview', await loadQuoteDocument(services, quote.id, i18n));
  });

  const [changeStatus] = useAction(async (status) => {
    await commitAmounts();
    await changeQuoteStatus(services, quote.id, { status, ...createIssueOptions('confirmFreeze') });
    closeBottomSheet();
  });

  const [openRevision] = useAction(async () => {
    navigation.setParams({ quoteId: await reviseQuote(services, quote) });
  });

  return {
    bottomSheet,
    hasPdf,
    isExporting,
    openBottomSheet,
    closeBottomSheet,
    openPreview,
    exportPdf,
    changeStatus,
    openRevision,
  };
}
