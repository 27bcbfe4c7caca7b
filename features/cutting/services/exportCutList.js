import { buildSpreadsheetCsv } from '../../../lib/cutList/exports/spreadsheet';
import {
  buildCortecloudText,
  buildCutListOptimizerCsv,
  buildLeoMadeirasCsv,
} from '../../../lib/cutList/exports/suppliers';
import { formatGlazierList } from '../../../lib/cutList/labels';
import { listCutWarnings } from '../../../lib/cutList/listCutWarnings';
import { buildWorkshopHtml } from '../../../lib/cutList/pdf/buildWorkshopHtml';
import { buildFileName } from '../../../utils/text';
import { loadCutPlan, readCutList } from '../../cutPlan/services/loadCutPlan';

const CSV_FILE = { extension: 'csv', mimeType: 'text/csv' };

const PART_LIST_FORMATS = {
  spreadsheet: { ...CSV_FILE, buildText: buildSpreadsheetCsv },
  cortecloud: { extension: 'txt', mimeType: 'text/plain', buildText: buildCortecloudText },
  leoMadeiras: { ...CSV_FILE, buildText: buildLeoMadeirasCsv },
  cutListOptimizer: { ...CSV_FILE, buildText: buildCutListOptimizerCsv },
};

/** format is a key of PART_LIST_FORMATS. */
export async function sharePartList({ database, files, sharing }, { t, projectId, format }) {
  const { buildText, extension, mimeType } = PART_LIST_FORMATS[format];
  const { project, cutList } = await database.runQuery(readCutList, projectId);
  const uri = await files.writeTemporaryFile(buildText(cutList, { t, projectName: project.name }));
  const title = `${t(`cutting.export.${format}.fileName`)} ${project.name} ${project.clientName}`;
  await sharing.shareFile({ uri, fileName: buildFileName(title, extension), mimeType });
}

export async function copyCortecloudText({ clipboard, database }, { t, projectId }) {
  const { cutList } = await database.runQuery(readCutList, projectId);
  await clipboard.copyText(buildCortecloudText(cutList, { t }));
}

export async function copyGlazierList({ clipboard, database }, { t, projectId }) {
  const { project, cutList } = await database.runQuery(readCutList, projectId);
  await clipboard.copyText(formatGlazierList(t, cutList, project));
}

export async function shareWorkshopPdf(services, { t, formatters, projectId, hasLabels }) {
  const { printing, scheduler, sharing } = services;
  const { project, settings, modules, cutPlan } = await loadCutPlan(services, projectId);
  const source = await buildWorkshopHtml(cutPlan, {
    t,
    formatters,
    project,
    date: new Date(),
    warnings: listCutWarnings(t, { modules, cutPlan, settings }),
    hasLabels,
    yieldControl: scheduler.yieldControl,
  });
  const uri = await printing.printPdf(source);
  const fileName = buildFileName(
    `${t('cutting.title')} ${project.name} ${project.clientName}`,
    'pdf',
  );
  await sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
}
