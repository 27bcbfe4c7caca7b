import { BOARD_FINISHES } from '../../constants/materials';
import { createQuotePdf } from '../../features/quotes/services/issueQuote';
import { HARDWARE_TYPES } from '../../lib/records/part';
import { createI18n } from '../../locales';
import { updateSettings } from '../../repositories/settings';
import { saveSheetPrice } from '../../repositories/sheetPrices';
import { createFormatters } from '../../utils/formatters';
import { buildTestModule } from './seedRecords';

const NO_BANDING = { top: false, right: false, bottom: false, left: false };

/** Every sheet at 200.00 (18 mm through the fallback), banding at 2.00 and hardware at 5.00. */
export const FULL_PRICE_LIST = {
  sheetPrices: [6, 15].flatMap((thicknessMm) =>
    BOARD_FINISHES.map((finish) => ({ thicknessMm, finish, priceCents: 20000 })),
  ),
  bandPriceCentsPerM: 200,
  hardwarePrices: Object.fromEntries(HARDWARE_TYPES.map((type) => [type, 500])),
};

/** Returns a module of one white 15 mm part, which needs one sheet and no banding or hardware. */
export function buildOnePartModule(partFields) {
  const module = buildTestModule('base');
  const side = module.parts.find((part) => part.role === 'side');
  const part = { ...side, bandEdges: NO_BANDING, hardwareItems: [], ...partFields };
  return { ...module, parts: [part] };
}

export function seedSettings(database, { sheetPrices = [], ...settings }) {
  return database.runTransaction(async (connection) => {
    for (const sheetPrice of sheetPrices) await saveSheetPrice(connection, sheetPrice);
    if (Object.keys(settings).length > 0) await updateSettings(connection, settings);
  });
}

/** Freezes a draft with a PDF in English, whatever its warnings. */
export function exportTestQuote(services, quoteId) {
  const i18n = { t: createI18n('en').t, ...createFormatters({ locale: 'en', currency: 'BRL' }) };
  return createQuotePdf(services, quoteId, { i18n, confirmWarnings: () => true });
}
