import { BOARD_FINISHES } from '../../constants/materials';
import { HARDWARE_TYPES } from '../../lib/furniture/schemas';
import { updateSettings } from '../../repositories/settings';
import { saveSheetPrice } from '../../repositories/sheetPrices';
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
