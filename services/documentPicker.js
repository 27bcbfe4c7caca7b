import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to { uri, sizeBytes }, or to null on cancel. sizeBytes is 0 if the provider omits it. */
export async function pickDocument() {
  // The picker's own copy runs on the main thread, which a large file would block.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  return canceled ? null : { uri: assets[0].uri, sizeBytes: assets[0].size ?? 0 };
}
