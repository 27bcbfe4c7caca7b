import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import { buildHtmlSource, html } from '../../../utils/html';
import { memoizeTranslations } from '../../../utils/memoize';
import { listAssemblyRooms } from '../../assembly/assemblyPages';
import { isMachined } from '../../machining/variants';
import { formatJobName, listPartSections } from '../labels';
import { listCutWarnings } from '../listCutWarnings';
import { listRows } from '../partTable';
import { listPurchases } from '../purchaseList';
import { listSheets } from '../sheetDiagram';
import { listLabelPages, renderLabelPage } from './labelPages';
import { renderAssemblyPage } from './renderAssemblyPage';
import { renderMachiningTable, renderPartTable } from './renderPartTable';
import { renderSheetPage } from './renderSheetPage';
import { renderTable } from './renderTable';
import { WORKSHOP_STYLE } from './workshopStyle';

export const PDF_SECTIONS = ['purchases', 'parts', 'sheets', 'assembly', 'labels'];
export const DEFAULT_PDF_SECTIONS = ['purchases', 'parts', 'sheets', 'assembly'];

function renderPurchaseList(cutPlan, context) {
  const { t } = context;
  const renderGroup = ({ title, lines }) =>
    renderTable({
      items: lines,
      columns: [
        { title, widthPct: 80, renderCell: ({ name }) => name },
        {
          title: t('cutting.columns.quantity'),
          widthPct: 20,
          isNumeric: true,
          renderCell: ({ qty, length }) => html`<b>${length ?? qty}</b>`,
        },
      ],
    });
  return html`<h2>${t('cutting.purchases.title')}</h2>
    ${listPurchases(cutPlan, context).map(renderGroup)}`;
}

/** Returns functions that each render a table or a page of section, short enough to yield between. */
function listRenderSteps(section, data, context) {
  const { t } = context;
  const { cutPlan } = data;
  const createSteps = (items, renderItem) => items.map((item) => () => renderItem(item, context));

  switch (section) {
    case 'purchases':
      return createSteps([cutPlan], renderPurchaseList);
    case 'parts': {
      const partSections = listPartSections(t, cutPlan);
      return [
        () => html`<h2>${t('cutting.tabs.parts')}</h2>`,
        ...createSteps(partSections, renderPartTable),
        () =>
          listRows(cutPlan).some(isMachined) &&
          html`<h2>${t('cutting.columns.machining')}</h2>
            <p class="lead">${t('cutting.machining.key')}</p>`,
        ...createSteps(partSections, renderMachiningTable),
      ];
    }
    case 'sheets':
      return createSteps(listSheets(cutPlan), renderSheetPage);
    case 'assembly': {
      const pages = listAssemblyRooms(t, data).flatMap((room) => room.pages);
      return createSteps(uniq(pages), renderAssemblyPage);
    }
    default:
      return createSteps(listLabelPages(cutPlan), renderLabelPage);
  }
}

/**
 * Resolves to the HTML source of the workshop PDF for a result of loadCutPlan. sections are entries of
 * PDF_SECTIONS. It awaits yieldControl before each table and page.
 */
export async function buildWorkshopHtml(data, { t, formatters, date, sections, yieldControl }) {
  const { project } = data;
  const jobName = formatJobName(data);
  const context = { t: memoizeTranslations(t), formatters, project, jobName };
  const fragments = [];
  for (const section of intersection(PDF_SECTIONS, sections)) {
    for (const renderStep of listRenderSteps(section, data, context)) {
      await yieldControl();
      fragments.push(renderStep());
    }
  }

  const title = `${t('cutting.title')} · ${jobName}`;
  const warnings = listCutWarnings(t, data);
  // Every other section starts a page and names the job, so the heading would stand alone.
  const hasHeading =
    warnings.length > 0 || sections.includes('purchases') || sections.includes('parts');
  const heading = html`<h1>${t('cutting.title')}</h1>
    <p><b>${jobName}</b></p>
    <p>${project.clientName} · ${formatters.formatDate(date)} · ${t('cutting.pdf.units')}</p>
    ${warnings.map((warning) => html`<p class="warning">${warning}</p>`)}`;

  return buildHtmlSource({
    title,
    style: WORKSHOP_STYLE,
    body: html`${hasHeading && heading} ${fragments}`,
  });
}
