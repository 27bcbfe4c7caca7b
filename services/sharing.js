import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet on a copy of uri named fileName. It resolves on send and on cancel alike. */
export async function shareFile({ uri, fileName, mimeType }) {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ intermediates: true, idempotent: true });
  const namedFile = new File(directory, fileName);
  await new File(uri).copy(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType, dialogTitle: fileName });
}
