import { test } from '@playwright/test';
import { extractText } from 'unpdf';
import { addPageRule } from '../../../utils/html';

/** Prints html to pdfPath with Chromium. Returns { pdf, pageTexts }. */
export async function printHtml(browser, html, pdfPath) {
  const printPage = await browser.newPage();
  await printPage.setContent(addPageRule(html));
  const pdf = await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });
  await printPage.close();
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return { pdf, pageTexts };
}

/** printHtml for the last document that the app sent to the printer. */
export async function printLastDocument(page, pdfPath) {
  const html = await page.evaluate(() =>
    globalThis.previewServices.printing.printedDocuments.at(-1),
  );
  return printHtml(page.context().browser(), html, pdfPath);
}

/** Resolves to the text of the PDF that was last shared, on one line. */
export async function readPdfText(page, { fileName }) {
  const { pageTexts } = await printLastDocument(page, test.info().outputPath(fileName));
  return pageTexts.join(' ').replace(/\s+/g, ' ');
}
