// A price entry is { name, path }. path locates its cents in the settings.
import get from 'lodash/get';
import { BOARD_FINISHES } from '../../constants/materials';
import { getHardwareName, getMaterialName, getSurfaceName } from '../furniture/labels';
import { getBandTypeName } from '../materials/labels';
import { BAND_TYPES } from '../records/decor';
import { getHardwarePriceKey, listPriceableHardware } from './hardwarePrices';
import { GLAZING_PRICE_FIELDS } from './materialPrices';
import { addPercent } from './quoteTotal';

function listBoardEntries(t, { sheetPrices, decors }) {
  return [
    ...sheetPrices.map((row, index) => ({
      name: getMaterialName(t, row),
      path: ['sheetPrices', index, 'priceCents'],
    })),
    ...decors.flatMap((decor, index) =>
      Object.keys(decor.sheetPrices).map((thicknessMm) => ({
        name: getMaterialName(t, { decor, thicknessMm }),
        path: ['decors', index, 'sheetPrices', thicknessMm],
      })),
    ),
  ];
}

function listBandEntries(t, { decors }) {
  const listSurfaceEntries = (surface, path) =>
    BAND_TYPES.map((type) => ({
      name: getBandTypeName(t, surface, type),
      path: [...path, type],
    }));
  return [
    { name: t('quotes.banding'), path: ['bandPriceCentsPerM'] },
    ...BOARD_FINISHES.flatMap((finish) => listSurfaceEntries({ finish }, ['bandPrices', finish])),
    ...decors.flatMap((decor, index) =>
      listSurfaceEntries({ decor }, ['decors', index, 'bandPrices']),
    ),
  ];
}

function listHardwareEntries(t) {
  return listPriceableHardware().map((item) => ({
    name: getHardwareName(t, item),
    path: ['hardwarePrices', getHardwarePriceKey(item)],
  }));
}

function listGlazingEntries(t) {
  return Object.entries(GLAZING_PRICE_FIELDS).map(([finish, field]) => ({
    name: getSurfaceName(t, { finish }),
    path: [field],
  }));
}

const ENTRY_LISTERS_BY_GROUP = {
  boards: listBoardEntries,
  bands: listBandEntries,
  hardware: listHardwareEntries,
  glazing: listGlazingEntries,
};

export const PRICE_GROUPS = Object.keys(ENTRY_LISTERS_BY_GROUP);

/** Returns [{ name, path, priceCents, raisedCents }] for the prices of groups that percent changes. */
export function listRaisedPrices(t, settings, { groups, percent }) {
  return PRICE_GROUPS.filter((group) => groups.includes(group))
    .flatMap((group) => ENTRY_LISTERS_BY_GROUP[group](t, settings))
    .map((entry) => {
      const priceCents = get(settings, entry.path) ?? 0;
      return { ...entry, priceCents, raisedCents: addPercent(priceCents, percent) };
    })
    .filter(({ priceCents, raisedCents }) => raisedCents !== priceCents);
}
