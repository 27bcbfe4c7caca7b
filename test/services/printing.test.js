import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printPdf } from '../../services/printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<!DOCTYPE html><html><head></head><body>Quote</body></html>';

beforeEach(() => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
});

test('prints on A4 instead of the default US Letter', async () => {
  await printPdf(HTML);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test("ignores the phone's font size setting", async () => {
  await printPdf(HTML);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ textZoom: 100 });
});

test('sets the margins only through the mechanism of the platform', async () => {
  const expectedMargins = Platform.select({
    ios: { margins: { top: 36, right: 36, bottom: 36, left: 36 }, hasPageRule: false },
    android: { margins: undefined, hasPageRule: true },
  });

  await printPdf(HTML);

  const [{ html, margins }] = printToFileAsync.mock.lastCall;
  expect({ margins, hasPageRule: /@page {.*margin: 36pt/.test(html) }).toEqual(expectedMargins);
});
