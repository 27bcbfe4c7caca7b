import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { addPageRule, PAGE_MARGIN_PT, PAGE_SIZE_PT } from '../utils/html';

const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

// Without textZoom, Android's WebView scales the text by the phone's font size setting.
const PAGE_OPTIONS = { ...PAGE_SIZE_PT, textZoom: 100 };

/** Prints html to an A4 PDF in the cache and returns its URI. */
export async function printPdf(html) {
  // iOS reads margins from the margins option, and Android from the CSS @page rule.
  const options = Platform.OS === 'ios' ? { html, margins: MARGINS } : { html: addPageRule(html) };
  const { uri } = await printToFileAsync({ ...options, ...PAGE_OPTIONS });
  return uri;
}
