import { buildCortecloudJson } from '../../../lib/cutList/exports/cortecloudJson';
import { buildSpreadsheetCsv } from '../../../lib/cutList/exports/spreadsheet';
import {
  buildCortecloudText,
  buildCutListOptimizerCsv,
  buildLeoMadeirasCsv,
} from '../../../lib/cutList/exports/suppliers';
import { formatGlazierList } from '../../../lib/cutList/labels';
import { buildWorkshopHtml } from '../../../lib/cutList/pdf/buildWorkshopHtml';
import { formatPurchaseList } from '../../../lib/cutList/purchaseList';
import { buildFileName } from '../../../utils/text';
import { loadCutPlan, readCutList } from '../../cutPlan/services/loadCutPlan';

const CSV_FILE = { extension: 'csv', mimeType: 'text/csv' };

const PART_LIST_FORMATS = {
  spreadsheet: { ...CSV_FILE, buildText: buildSpreadsheetCsv },
  cortecloud: { extension: 'txt', mimeType: 'text/plain', buildText: buildCortecloudText },
  cortecloudJson: {
    extension: 'json',
    mimeType: 'application/json',
    buildText: buildCortecloudJson,
  },
  leoMadeiras: { ...CSV_FILE, buildText: buildLeoMadeirasCsv },
  cutListOptimizer: { ...CSV_FILE, buildText: buildCutListOptimizerCsv },
};

/** A file for only some rooms names them, so that it does not replace that of the others. */
function getExportFileName(title, { project, rooms, designs }, extension) {
  const roomNames = designs.length < rooms.length ? designs.map(({ room }) => room.name) : [];
  return buildFileName(
    [title, ...roomNames, project.name, project.clientName].join(' '),
    extension,
  );
}

/** format is a key of PART_LIST_FORMATS. */
export async function sharePartList({ database, files, sharing }, { t, projectId, format }) {
  const { buildText, extension, mimeType } = PART_LIST_FORMATS[format];
  const data = await database.runQuery(readCutList, projectId);
  const uri = await files.writeTemporaryFile(
    buildText(data.cutList, { t, projectName: data.project.name }),
  );
  const fileName = getExportFileName(t(`cutting.export.${format}.fileName`), data, extension);
  await sharing.shareFile({ uri, fileName, mimeType });
}

export async function copyCortecloudText({ clipboard, database }, { t, projectId }) {
  const { project, cutList } = await database.runQuery(readCutList, projectId);
  await clipboard.copyText(buildCortecloudText(cutList, { t, projectName: project.name }));
}

export async function copyGlazierList({ clipboard, database }, { t, projectId }) {
  const { project, cutList } = await database.runQuery(readCutList, projectId);
  await clipboard.copyText(formatGlazierList(t, cutList, project));
}

export async function sharePurchaseList(services, { t, formatters, projectId }) {
  const data = await loadCutPlan(services, projectId);
  await services.sharing.shareText(formatPurchaseList(data, { t, formatters }));
}

/** sections are entries of PDF_SECTIONS. */
export async function shareWorkshopPdf(services, { t, formatters, projectId, sections }) {
  const { printing, scheduler, sharing } = services;
  const data = await loadCutPlan(services, projectId);
  const source = await buildWorkshopHtml(data, {
    t,
    formatters,
    date: new Date(),
    sections,
    yieldControl: scheduler.yieldControl,
  });
  const uri = await printing.printPdf(source);
  const title = t(sections.length === 1 ? `cutting.pdf.sections.${sections[0]}` : 'cutting.title');
  const fileName = getExportFileName(title, data, 'pdf');
  await sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
}
