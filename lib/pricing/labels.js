// Names that the user sees. t is the i18next translation function.
import { getHardwareName, getMaterialName } from '../furniture/labels';

export function getCostLineName(t, line) {
  if (line.priceType === 'sheet') return getMaterialName(t, line);
  if (line.priceType === 'hardware') return getHardwareName(t, line);
  return t('quotes.banding');
}

/** Returns the name of the price list entry of line. All decors of a finish share one entry. */
export function getPriceName(t, line) {
  return getCostLineName(t, { ...line, decorName: null });
}

/** An exported quote keeps the status 'draft' until it is marked as sent, and reads "Not sent". */
export function getQuoteStatusName(t, { status, frozenAt }) {
  return t(`quotes.statuses.${status === 'draft' && frozenAt ? 'unsent' : status}`);
}

export function getDocumentName({ title, client }) {
  return `${title} · ${client.name}`;
}
