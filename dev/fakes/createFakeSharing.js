import { Linking } from 'react-native';

export function createFakeSharing() {
  const sharedFiles = [];

  // Browsers refuse to navigate to a data: URI, but open a blob: URL.
  async function openLastFile() {
    if (sharedFiles.length === 0) return;
    const response = await fetch(sharedFiles.at(-1).uri);
    await Linking.openURL(URL.createObjectURL(await response.blob()));
  }

  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    menuItems: [{ label: 'Sharing: open the last shared file', onPress: openLastFile }],
  };
}
