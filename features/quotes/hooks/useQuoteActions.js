import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useCommitFields } from '../../../contexts/CommitFieldsContext';
import { useServices } from '../../../contexts/ServicesContext';
import useAction from '../../../hooks/useAction';
import useEntitlement from '../../../hooks/useEntitlement';
import useI18n from '../../../hooks/useI18n';
import { saveDraftRoom, updateDraft } from '../../../repositories/quotes';
import { UserError } from '../../../utils/UserError';
import {
  changeQuoteStatus,
  createQuotePdf,
  hasStoredPdf,
  shareQuotePdf,
} from '../services/issueQuote';
import { loadQuoteDocument } from '../services/priceQuote';
import { reviseQuote } from '../services/quoteLifecycle';

/**
 * The actions of the Quote screen, and its open bottom sheet: { name, ...data } or null.
 * reloadQuote resolves once quote has been read again.
 */
export default function useQuoteActions(quote, reloadQuote) {
  const navigation = useNavigation();
  const services = useServices();
  const i18n = useI18n();
  const commitFields = useCommitFields();
  const { requireEntitlement } = useEntitlement();
  const [bottomSheet, setBottomSheet] = useState(null);
  const [isPrinting, setIsPrinting] = useState(false);
  const hasPdf = hasStoredPdf(services, quote);

  const openBottomSheet = (name, data) => setBottomSheet({ name, ...data });
  const closeBottomSheet = () => setBottomSheet(null);

  async function writeDraft(writeChanges, changes) {
    await services.database.runTransaction(writeChanges, quote.id, changes);
    await reloadQuote();
  }
  const saveDraft = (changes) => writeDraft(updateDraft, changes);
  const saveRoom = (room) => writeDraft(saveDraftRoom, room);

  const [toggleRoom] = useAction(({ roomId, isIncluded }) => {
    const hasOtherRoom = quote.rooms.some((room) => room.isIncluded && room.roomId !== roomId);
    if (isIncluded && !hasOtherRoom) throw new UserError('quotes.errors.lastRoom');
    return saveRoom({ roomId, isIncluded: !isIncluded });
  });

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
      setIsPrinting(true);
      await createQuotePdf(services, quote.id, createIssueOptions('confirmExport')).finally(() =>
        setIsPrinting(false),
      );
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
    isPrinting,
    openBottomSheet,
    closeBottomSheet,
    saveDraft,
    saveRoom,
    toggleRoom,
    commitAmounts,
    openPreview,
    exportPdf,
    changeStatus,
    openRevision,
  };
}
