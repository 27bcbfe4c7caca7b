import { extractText } from 'unpdf';
import { addPageRule } from '../../../utils/html';

/** Prints the last HTML that the app sent to the printer to pdfPath. Returns { pdf, pageTexts }. */
export async function printLastDocument(page, pdfPath) {
  const html = await page.evaluate(() =>
    globalThis.previewServices.printing.printedDocuments.at(-1),
  );
  const printPage = await page.context().browser().newPage();
  await printPage.setContent(addPageRule(html));
  const pdf = await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });
  await printPage.close();
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return { pdf, pageTexts };
}
