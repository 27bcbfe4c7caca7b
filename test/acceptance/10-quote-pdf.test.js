import { PICKED_IMAGE_URI } from '../support/createTestServices';
import { renderProfitableQuote, renderQuote } from '../support/renderQuote';
import { fillField, pressButton } from '../support/userActions';

test('prints the logo and the total', async () => {
  const { printing } = await renderQuote();
  await fillField('Labour', '800.10');
  await fillField('Margin', '15');

  await pressButton('Export PDF');

  const [html] = printing.printedDocuments;
  expect(html).toContain(`src="${PICKED_IMAGE_URI}"`);
  expect(html).toContain('R$1,150.12');
});

test('opens the share sheet on a PDF named after the quote number and the client', async () => {
  const { sharing } = await renderProfitableQuote();

  await pressButton('Export PDF');

  expect(sharing.sharedFiles).toMatchObject([
    { fileName: 'Quote-1-Casa-Ipê.pdf', mimeType: 'application/pdf' },
  ]);
});
