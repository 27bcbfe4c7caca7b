// A warning is { type, tab, messageValues? }. tab is the tab of the Quote screen that shows it.
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { findTaxIdErrorCode } from '../../utils/taxId';
import { isDamaged } from '../furniture/damage';
import { getModuleName } from '../furniture/labels';
import { listCostedRooms } from './calculatePrices';
import { getPriceName } from './labels';
import { calculateProfitCents } from './quoteTotal';

// More materials, or hardware types, than this are counted instead of named.
const MAX_NAME_COUNT = 2;

/** Returns one cost line for each blank entry of the price list that the total depends on. */
export function listUnpricedLines(costs, quote) {
  const hardwareLines = listCostedRooms(costs, quote)
    .filter((room) => room.hardwareOverrideCents === null)
    .flatMap((room) => room.calculated.hardwareLines);
  return uniqBy(
    [...costs.materialLines, ...hardwareLines].filter((line) => line.priceCents === null),
    ({ priceType, thicknessMm, finish, type }) => [priceType, thicknessMm, finish, type].join(),
  );
}

function listPriceNames(t, lines) {
  const [hardwareLines, materialLines] = partition(lines, { priceType: 'hardware' });
  return Object.entries({ materialTypes: materialLines, hardwareTypes: hardwareLines }).flatMap(
    ([countKey, group]) =>
      group.length <= MAX_NAME_COUNT
        ? group.map((line) => getPriceName(t, line))
        : t(`quotes.warnings.${countKey}`, { count: group.length }),
  );
}

function listDesignWarnings(t, { quote, designs, cutPlan, costs }) {
  const modules = designs.flatMap((design) => design.modules);
  const unpricedLines = listUnpricedLines(costs, quote);
  const oversizeCount = sumBy(cutPlan.materials, ({ oversizeRows }) => sumBy(oversizeRows, 'qty'));
  const damagedNames = modules.filter(isDamaged).map((module) => getModuleName(t, module));
  return [
    modules.length === 0 && { type: 'emptyDesign' },
    unpricedLines.length > 0 && {
      type: 'missingPrices',
      messageValues: {
        count: unpricedLines.length,
        names: listPriceNames(t, unpricedLines).join(', '),
      },
    },
    oversizeCount > 0 && { type: 'oversizeParts', messageValues: { count: oversizeCount } },
    damagedNames.length > 0 && {
      type: 'damagedModules',
      messageValues: { names: damagedNames.join(', ') },
    },
  ];
}

/** The count reveals a grown design even where the hardware has no prices to calculate with. */
function isTypedHardwareLow({ hardwareOverrideCents, typedHardwareQty, calculated }) {
  if (hardwareOverrideCents === null) return false;
  const hasGrown = typedHardwareQty !== null && calculated.hardwareQty > typedHardwareQty;
  return hasGrown || hardwareOverrideCents < calculated.hardwareCents;
}

/** A room that joins the quote starts without labour, which is easy to miss beside the others'. */
function listRoomsWithoutLabour({ rooms }) {
  if (rooms.every(({ labourCents }) => labourCents === 0)) return [];
  return rooms.filter(({ labourCents, materialCents }) => labourCents === 0 && materialCents > 0);
}

function listProfitWarnings({ quote, costs, amounts, prices }) {
  const names = listRoomsWithoutLabour(prices)
    .map(({ name }) => name)
    .join(', ');
  const profitCents = calculateProfitCents(amounts);
  return [
    ...listCostedRooms(costs, quote)
      .filter(isTypedHardwareLow)
      .map(({ roomId, name }) => ({ type: 'lowHardware', roomId, messageValues: { name } })),
    names && { type: 'missingLabour', messageValues: { names } },
    profitCents < 0 && { type: 'belowCost' },
    // Some joiners earn by their labour alone, and use no margin.
    profitCents === 0 && amounts.labourCents === 0 && amounts.totalCents > 0 && { type: 'atCost' },
  ];
}

function listTermsWarnings({ quote, client, settings }, today) {
  const { deliveryDate } = quote.terms;
  return [
    quote.hasDamagedTerms && { type: 'damagedTerms' },
    deliveryDate !== null && deliveryDate < today && { type: 'pastDelivery' },
    findTaxIdErrorCode(client.taxId, settings.currency) && { type: 'wrongTaxId' },
  ];
}

/** Returns the reasons to check a draft before it is issued today. pricing is that of priceQuote. */
export function listDraftWarnings(t, pricing, today) {
  const warningsByTab = {
    costs: [...listDesignWarnings(t, pricing), ...listProfitWarnings(pricing)],
    terms: listTermsWarnings(pricing, today),
  };
  return Object.entries(warningsByTab).flatMap(([tab, warnings]) =>
    warnings.filter(Boolean).map((warning) => ({ ...warning, tab })),
  );
}
