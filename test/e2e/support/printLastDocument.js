import { extractText } from 'unpdf';
import { addPageRule } from '../../../utils/html';

/** Prints html to pdfPath with Chromium. Returns { pdf, pageTexts }. */
export async function printHtml(page, html, pdfPath) {
  const printPage = await page.context().browser().newPage();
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
  return printHtml(page, html, pdfPath);
}
