import { deleteQuote } from '../../../repositories/quotes';
import { discardFiles } from '../../../utils/discardFiles';

export async function removeQuote({ database, files }, quote) {
  await database.runTransaction(deleteQuote, quote.id);
  await discardFiles(files, [quote.pdfPath, quote.logoPath]);
}
