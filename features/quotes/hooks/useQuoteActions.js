import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { useSettings } from '../../../contexts/SettingsContext';
import useAction from '../../../hooks/useAction';
import useEntitlement from '../../../hooks/useEntitlement';
import { getDocumentName } from '../../../lib/pricing/labels';
import { buildFileName } from '../../../utils/text';
import { reviseQuote } from '../services/createQuote';
import { changeQuoteStatus, createQuotePdf } from '../services/issueQuote';

/** The actions of the Quote screen and its open sheet. draft is the result of useDraft. */
export default function useQuoteActions(quote, draft) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const settings = useSettings();
  const { requireEntitlement } = useEntitlement();
  const [sheet, setSheet] = useState(null);

  const { files, sharing } = services;
  const { logoPath } = quote.frozenAt ? quote : settings;
  const isLogoMissing = logoPath !== null && !files.hasFile(logoPath);
  const hasPdf = quote.pdfPath !== null && files.hasFile(quote.pdfPath);
  const warnings = [
    ...(quote.frozenAt ? [] : (draft.warnings ?? [])),
    ...(isLogoMissing && !hasPdf ? [{ type: 'missingLogo' }] : []),
  ];

  function openSheet(name, sheetData) {
    setSheet({ name, ...sheetData });
  }

  function closeSheet() {
    setSheet(null);
  }

  async function buildContent() {
    return {
      amounts: quote.frozenAt ? undefined : draft.amounts,
      snapshot: quote.frozenAt ? quote.snapshot : await draft.buildSnapshot(),
      logoPath: isLogoMissing ? null : logoPath,
    };
  }

  const [exportPdf, isExporting] = useAction(async ({ isConfirmed }) => {
    const content = await buildContent();
    if (warnings.length > 0 && !isConfirmed) {
      openSheet('confirmExport');
      return;
    }
    closeSheet();
    Keyboard.dismiss();
    if (!hasPdf && !(await requireEntitlement())) return;

    const pdfPath = hasPdf ? quote.pdfPath : await createQuotePdf(services, { quote, content });
    const name = content.snapshot
      ? getDocumentName(content.snapshot.clientDocument)
      : t('quotes.title', { number: quote.number });
    await sharing.shareFile({
      uri: files.getUri(pdfPath),
      fileName: buildFileName(name, 'pdf'),
      mimeType: 'application/pdf',
    });
    if (quote.status === 'draft') openSheet('markSent');
  });

  const [openPreview] = useAction(async () => openSheet('preview', await buildContent()));

  const [changeStatus] = useAction(async ({ status, isConfirmed }) => {
    if (status === quote.status) return;
    const content = await buildContent();
    if (!quote.frozenAt && warnings.length > 0 && !isConfirmed) {
      openSheet('confirmFreeze', { status });
      return;
    }
    await changeQuoteStatus(services, { quote, content, status });
    closeSheet();
  });

  const [openRevision] = useAction(async () => {
    navigation.setParams({ quoteId: await reviseQuote(services, quote) });
  });

  return {
    sheet,
    warnings,
    hasPdf,
    isExporting,
    openSheet,
    closeSheet,
    openPreview,
    exportPdf,
    changeStatus,
    openRevision,
  };
}
