// Names that the user sees. t is the i18next translation function.
import compact from 'lodash/compact';
import { getHardwareName, getMaterialName, getSurfaceName } from '../furniture/labels';
import { isPricedPerMetre } from './hardwarePrices';

export function getCostLineName(t, line) {
  if (line.priceType === 'sheet') return getMaterialName(t, line);
  if (line.priceType === 'hardware') return getHardwareName(t, line);
  if (line.priceType === 'glazing') return getSurfaceName(t, line);
  return t('quotes.banding');
}

/** Returns the name of the price that line falls back to: that of its finish or hardware type. */
export function getPriceName(t, { priceType, thicknessMm, finish, type }) {
  return getCostLineName(t, { priceType, thicknessMm, finish, type });
}

export function getPriceUnitName(t, { priceType, type }) {
  if (priceType === 'sheet') return t('quotes.priceUnits.sheet');
  if (priceType === 'glazing') return t('materials.glazing.priceUnit');
  if (priceType === 'banding' || isPricedPerMetre(type)) return t('quotes.priceUnits.metre');
  return t('quotes.priceUnits.unit');
}

export function getPriceFieldLabel(t, line) {
  return `${getPriceName(t, line)}, ${getPriceUnitName(t, line)}`;
}

/** An exported quote keeps the status 'draft' until it is marked as sent, and reads "Not sent". */
export function getQuoteStatusName(t, { status, frozenAt }) {
  return t(`quotes.statuses.${status === 'draft' && frozenAt ? 'unsent' : status}`);
}

export function getDocumentName({ title, client }) {
  return `${title} · ${client.name}`;
}

/** Returns "2,5 m" or "3 sheets". i18n is t with the result of createFormatters. */
export function describeQuantity({ t, formatQuantity }, { quantity, unit }) {
  return t(`quotes.items.quantities.${unit}`, {
    count: quantity,
    quantity: formatQuantity(quantity),
  });
}

/** Returns the quantity of item unless it is one unit, and the name of its room if rooms has it. */
export function describeItem(i18n, item, rooms) {
  const isSingle = item.quantity === 1 && item.unit === 'unit';
  const room = rooms.find(({ roomId }) => roomId === item.roomId);
  return compact([!isSingle && describeQuantity(i18n, item), room?.name]).join(' · ');
}

/** Returns "5% for Pix", either half of that, or ''. */
export function describeDiscount({ formatNumber }, { discountPct, discountNote }) {
  return compact([discountPct && `${formatNumber(discountPct)}%`, discountNote]).join(' ');
}
