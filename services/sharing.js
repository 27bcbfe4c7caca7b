import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/**
 * Opens the share sheet on a copy of uri named fileName. It resolves on send and on cancel alike.
 * shouldMove moves the file instead, for a large temporary one.
 */
export async function shareFile({ uri, fileName, mimeType, shouldMove = false }) {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ intermediates: true, idempotent: true });
  const namedFile = new File(directory, fileName);
  const sourceFile = new File(uri);
  if (shouldMove) await sourceFile.move(namedFile, { overwrite: true });
  else await sourceFile.copy(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType, dialogTitle: fileName });
}

/** Opens the share sheet on a message. It resolves on send and on cancel alike. */
export async function shareText(message) {
  await Share.share({ message });
}
