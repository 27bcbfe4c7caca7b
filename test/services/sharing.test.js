import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareFile, shareText } from '../../services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF_OPTIONS = { fileName: 'Quote-1.pdf', mimeType: 'application/pdf' };

function writeStoredFile(content) {
  const file = new File(Paths.document, `${content}.pdf`);
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  shareAsync.mockResolvedValue();
});

test('shares a copy under the name that the recipient sees', async () => {
  await shareFile({ uri: writeStoredFile('first').uri, ...PDF_OPTIONS });

  expect(getSharedFile().uri).toMatch(/^file:\/\/.*\/Quote-1\.pdf$/);
  expect(await getSharedFile().text()).toBe('first');
});

test('keeps the stored file', async () => {
  const storedFile = writeStoredFile('first');

  await shareFile({ uri: storedFile.uri, ...PDF_OPTIONS });

  expect(storedFile.exists).toBe(true);
});

test('moves the file when shouldMove is true', async () => {
  const { uri } = writeStoredFile('large');

  await shareFile({ uri, ...PDF_OPTIONS, shouldMove: true });

  expect(new File(uri).exists).toBe(false);
  expect(await getSharedFile().text()).toBe('large');
});

test('replaces an earlier copy of the same name', async () => {
  await shareFile({ uri: writeStoredFile('first').uri, ...PDF_OPTIONS });

  await shareFile({ uri: writeStoredFile('second').uri, ...PDF_OPTIONS });

  expect(await getSharedFile().text()).toBe('second');
});

test('shares a text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('2 × White 15 mm');

  expect(Share.share).toHaveBeenCalledWith({ message: '2 × White 15 mm' });
});
