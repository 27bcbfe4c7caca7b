import { encodeTextUri } from './dataUris';

/** The "PDF" that this fake returns is the HTML itself. */
export function createFakePrinting() {
  const printedDocuments = [];
  return {
    printedDocuments,
    async printPdf(html) {
      printedDocuments.push(html);
      return encodeTextUri(html, 'text/html');
    },
  };
}
