import { html } from '../../../utils/html';
import { memoizeTranslations } from '../../../utils/memoizeTranslations';
import { listPartSections } from '../labels';
import { listSheets } from '../sheetDiagram';
import { listLabelPages, renderLabelPage } from './labelPages';
import { renderPartTable } from './renderPartTable';
import { renderPurchaseList } from './renderPurchaseList';
import { renderSheetPage } from './renderSheetPage';
import { WORKSHOP_STYLE } from './workshopStyle';

/**
 * Resolves to the HTML source of the workshop PDF. It awaits yieldControl before each table and
 * page. warnings is the result of listCutWarnings.
 */
export async function buildWorkshopHtml(
  cutPlan,
  { t, formatters, project, date, warnings, hasLabels, yieldControl },
) {
  const context = { t: memoizeTranslations(t), formatters, project, trimMm: cutPlan.trimMm };
  async function renderItems(items, renderItem) {
    const fragments = [];
    for (const item of items) {
      await yieldControl();
      fragments.push(renderItem(item, context));
    }
    return fragments;
  }

  const partTables = await renderItems(listPartSections(t, cutPlan), renderPartTable);
  const sheetPages = await renderItems(listSheets(cutPlan), renderSheetPage);
  const labelPages = hasLabels && (await renderItems(listLabelPages(cutPlan), renderLabelPage));
  const title = `${t('cutting.title')} · ${project.name}`;

  return String(
    html`<!DOCTYPE html>
      <html>
        <head>
          <meta charset="utf-8" />
          <title>${title}</title>
          ${WORKSHOP_STYLE}
        </head>
        <body>
          <h1>${title}</h1>
          <p>${project.clientName} · ${formatters.formatDate(date)} · ${t('cutting.pdf.units')}</p>
          ${warnings.map((warning) => html`<p class="warning">${warning}</p>`)}
          ${renderPurchaseList(cutPlan, context)}
          <h2>${t('cutting.tabs.parts')}</h2>
          ${partTables} ${sheetPages} ${labelPages}
        </body>
      </html>`,
  );
}
