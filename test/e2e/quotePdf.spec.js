import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import times from 'lodash/times';
import { getDocumentProxy } from 'unpdf';
import { buildPixPayload } from '../../lib/payments/pix';
import { buildQuoteHtml } from '../../lib/pricing/buildQuoteHtml';
import { PAGE_MARGIN_PT, PAGE_SIZE_PT } from '../../utils/html';
import { buildTestDocument } from '../support/buildTestDocument';
import { buildOnePartModule, HALF_AND_HALF_PLAN, PIX_ACCOUNT } from '../support/seedQuoteRecords';
import { buildTestModule } from '../support/seedRecords';
import { printHtml } from './support/printLastDocument';

const LOGO_BASE64 = readFileSync('assets/icon.png', 'base64');
const CONTENT_WIDTH_PX = Math.floor(((PAGE_SIZE_PT.width - 2 * PAGE_MARGIN_PT) * 96) / 72);

async function printQuote(browser, documentOptions, logoBase64 = null) {
  const html = buildQuoteHtml(await buildTestDocument(documentOptions), logoBase64);
  const { pdf, pageTexts } = await printHtml(browser, html, test.info().outputPath('quote.pdf'));
  return { pdf, pageTexts, text: pageTexts.join('\n') };
}

/** Runs in the page. Draws a page of the PDF with PDF.js, and reads its QR code with jsQR. */
async function scanPdfPage({ pdfJsSource, pdfBase64, pageNumber }) {
  const pdfJsUrl = URL.createObjectURL(new Blob([pdfJsSource], { type: 'text/javascript' }));
  const { getDocument } = await import(pdfJsUrl);
  const pdfPage = await (await getDocument({ data: atob(pdfBase64) }).promise).getPage(pageNumber);
  const viewport = pdfPage.getViewport({ scale: 2 });
  const [width, height] = [viewport.width, viewport.height].map(Math.floor);
  const canvasContext = Object.assign(document.createElement('canvas'), {
    width,
    height,
  }).getContext('2d');
  await pdfPage.render({ canvasContext, viewport }).promise;
  return globalThis.jsQR(canvasContext.getImageData(0, 0, width, height).data, width, height)?.data;
}

test("prints the deposit's Pix code, which scans and copies as the same text", async ({
  browser,
  page,
}) => {
  const { pdf, pageTexts } = await printQuote(browser, {
    modules: [buildOnePartModule()],
    workshop: { pixAccount: PIX_ACCOUNT },
    quote: { paymentPlan: HALF_AND_HALF_PLAN },
  });
  const pageIndex = pageTexts.findIndex((text) => text.includes('Deposit by Pix: R$1,690.00'));

  await page.addScriptTag({ path: require.resolve('jsqr') });
  const scannedText = await page.evaluate(scanPdfPage, {
    pdfJsSource: readFileSync('node_modules/unpdf/dist/pdfjs.mjs', 'utf8'),
    pdfBase64: pdf.toString('base64'),
    pageNumber: pageIndex + 1,
  });

  const expectedText = buildPixPayload({ ...PIX_ACCOUNT, amountCents: 169000, reference: 'ORC1' });
  expect(scannedText).toBe(expectedText);
  expect(pageTexts[pageIndex].split('\n')).toContain(expectedText);
});

test('prints the logo and the total on A4', async ({ browser }) => {
  const { pdf, text } = await printQuote(browser, { modules: [buildOnePartModule()] }, LOGO_BASE64);

  const parsedPdf = await getDocumentProxy(new Uint8Array(pdf));
  const [, , widthPt, heightPt] = (await parsedPdf.getPage(1)).view;
  expect([widthPt, heightPt].map((sizePt) => Math.round((sizePt * 25.4) / 72))).toEqual([210, 297]);
  expect(pdf.includes('/Subtype /Image')).toBe(true);
  expect(text).toContain('R$3,380.00');
});

test('prints no image without a logo', async ({ browser }) => {
  const { pdf } = await printQuote(browser);

  expect(pdf.includes('/Subtype /Image')).toBe(false);
});

test('prints selling prices, and no cost or margin', async ({ browser }) => {
  // Costs of 200.00, 20.00 and 2,400.00, with a margin of 30%.
  const modules = [buildOnePartModule({ hardwareItems: [{ type: 'hinge', qty: 4 }] })];

  const { text } = await printQuote(browser, { modules });

  const expectedAmounts = ['R$260.00', 'R$26.00', 'R$3,120.00', 'R$3,406.00'];
  expect(new Set(text.match(/R\$[\d,]+\.\d\d/g))).toEqual(new Set(expectedAmounts));
  expect(text).not.toMatch(/margin|cost|profit|%/i);
});

test('prints markup in a name as typed', async ({ browser }) => {
  const { text } = await printQuote(browser, { client: { name: '<b>Silva & Filhos</b>' } });

  expect(text).toContain('<b>Silva & Filhos</b>');
});

test('prints each of 120 modules once, and whole on one page', async ({ browser }) => {
  const modules = times(120, (index) =>
    buildTestModule('base', { number: index + 1, widthMm: 700 + index, xMm: index * 850 }),
  );

  const { pageTexts } = await printQuote(browser, { modules });

  const rowPattern =
    /(\d+)\s+Base cabinet\s+2 doors, 1 shelf\s+Fronts.+\s+Carcass.+\s+(\d+) × 720 × 550/g;
  const printedRows = pageTexts
    .flatMap((pageText) => [...pageText.matchAll(rowPattern)])
    .map(([, number, widthMm]) => [Number(number), Number(widthMm)]);
  expect(printedRows).toEqual(modules.map(({ number, widthMm }) => [number, widthMm]));
});

test('keeps a very wide logo and 200-character names within the page width', async ({ page }) => {
  const name = 'W'.repeat(200);
  const clientDocument = await buildTestDocument({
    client: { name, address: name },
    projectName: name,
    workshop: {
      workshopName: name,
      address: name,
      clauses: name,
      pixAccount: { ...PIX_ACCOUNT, payeeName: name, city: name },
    },
    terms: { notes: name },
    items: [{ description: name }],
    quote: { discountPct: 5, discountNote: name, paymentPlan: HALF_AND_HALF_PLAN },
  });
  const wideLogoBase64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 60 });
    return canvas.toDataURL().split(',')[1];
  });

  await page.setContent(buildQuoteHtml(clientDocument, wideLogoBase64));
  await page.addStyleTag({ content: `body { width: ${CONTENT_WIDTH_PX}px; }` });

  expect(await page.evaluate(() => document.body.scrollWidth)).toBe(CONTENT_WIDTH_PX);
});
