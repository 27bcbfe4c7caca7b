// The short adapters. dev/ also loads this file in a browser, so it imports no phone-only library.
import { setStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';

const IDLE_TIMEOUT_MS = 50;

/** Resolves to the SHA-256 of a Uint8Array, in lowercase hexadecimal. */
export async function computeChecksum(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const clipboard = { copyText: setStringAsync };

export const documentPicker = {
  /** Resolves to { uri, sizeBytes }, or to null on cancel. sizeBytes is 0 if it is unknown. */
  async pickDocument() {
    // The picker's own copy runs on the main thread, which a large file would block.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    return canceled ? null : { uri: assets[0].uri, sizeBytes: assets[0].size ?? 0 };
  },
};

export const haptics = {
  /** A failure is logged and does not interrupt the action that the tick accompanies. */
  playTick() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn);
  },
};

export const localization = {
  /** Returns the phone's preferred locales as BCP 47 tags, most preferred first. */
  listLocales: () => getLocales().map((locale) => locale.languageTag),
  /** Returns the phone's region as an ISO 3166 code, or null. */
  getRegionCode: () => getLocales()[0].regionCode,
};

export const scheduler = {
  /** Resolves after pending UI work. setTimeout(0) waits a whole frame; setImmediate never yields. */
  yieldControl: () =>
    new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS })),
};
