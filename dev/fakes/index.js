import { Linking } from 'react-native';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCamera } from './createFakeCamera';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeMeter } from './createFakeMeter';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePrinting } from './createFakePrinting';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakeSignatureCanvas from './FakeSignatureCanvas';

function createFakeLinking() {
  const openedUrls = [];

  async function openUrl(url) {
    openedUrls.push(url);
  }

  return { openedUrls, openUrl, openSystemSettings: () => openUrl('app-settings:') };
}

function createFakeSharing() {
  const sharedFiles = [];
  const sharedTexts = [];

  // Browsers refuse to navigate to a data: URI, but open a blob: URL.
  async function openLastFile() {
    if (sharedFiles.length === 0) return;
    const response = await fetch(sharedFiles.at(-1).uri);
    await Linking.openURL(URL.createObjectURL(await response.blob()));
  }

  return {
    sharedFiles,
    sharedTexts,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    menuItems: [{ label: 'Sharing: open the last shared file', onPress: openLastFile }],
  };
}

/** The fakes that the browser preview and the Jest tests share. */
export function createFakeDeviceServices() {
  return {
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    DateTimePicker: FakeDateTimePicker,
    linking: createFakeLinking(),
    meter: createFakeMeter(),
    notifications: createFakeNotifications(),
    printing: createFakePrinting(),
    secureStore: createFakeKeyValueStore(),
    sharing: createFakeSharing(),
    SignatureCanvas: FakeSignatureCanvas,
  };
}
