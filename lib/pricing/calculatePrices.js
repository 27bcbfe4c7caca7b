import sumBy from 'lodash/sumBy';
import {
  addPercent,
  calculateQuoteTotalCents,
  calculateSubtotalCents,
  scaleHalfUp,
} from './quoteTotal';

const COST_TYPES = ['material', 'hardware', 'labour'];
// A quantity has at most three decimal places.
const QUANTITY_SCALE = 1000;

export function calculateItemCostCents({ quantity, unitCostCents }) {
  return scaleHalfUp(unitCostCents, Math.round(quantity * QUANTITY_SCALE), QUANTITY_SCALE);
}

/**
 * Returns a function from each successive cost to its selling price. The prices are differences of
 * rounded running totals: any run of them is within a cent of exact, and all sum to the subtotal.
 */
function createMarginAdder(marginPct) {
  let runningCostCents = 0;
  return (costCents) => {
    const previousPriceCents = addPercent(runningCostCents, marginPct);
    runningCostCents += costCents;
    return addPercent(runningCostCents, marginPct) - previousPriceCents;
  };
}

/** Returns each room of quote that costs covers, with its entry of costs.rooms as `calculated`. */
export function listCostedRooms(costs, quote) {
  return quote.rooms
    .map((room) => ({
      ...room,
      calculated: costs.rooms.find(({ roomId }) => roomId === room.roomId),
    }))
    .filter((room) => room.calculated);
}

export function isItemLeftOut({ rooms }, item) {
  return rooms.some(({ roomId, isIncluded }) => roomId === item.roomId && !isIncluded);
}

function listChargedItems(quote) {
  return quote.items
    .filter((item) => !isItemLeftOut(quote, item))
    .map((item) => ({ ...item, costCents: calculateItemCostCents(item) }));
}

function calculateAmounts({ marginPct, discountPct, discountCents }, rooms, items) {
  const amounts = {
    materialCents: sumBy(rooms, 'materialCents'),
    labourCents: sumBy(rooms, 'labourCents'),
    hardwareCents: sumBy(rooms, 'hardwareCents'),
    itemsCents: sumBy(items, 'costCents'),
    marginPct,
    discountPct,
  };
  const subtotalCents = calculateSubtotalCents({ ...amounts, items });
  const totalCents = calculateQuoteTotalCents({ ...amounts, items, discountCents });
  return { ...amounts, discountCents: subtotalCents - totalCents, totalCents };
}

/**
 * Returns { amounts, prices } for a draft and its result of calculateQuoteCosts. prices is
 * { rooms, items, lines }. The items and either the rooms or the lines sum to the subtotal.
 */
export function calculatePrices(costs, quote) {
  const rooms = listCostedRooms(costs, quote).map((room) => ({
    roomId: room.roomId,
    name: room.name,
    materialCents: room.calculated.materialCents,
    hardwareCents: room.hardwareOverrideCents ?? room.calculated.hardwareCents,
    labourCents: room.labourCents,
  }));
  const addMargin = createMarginAdder(quote.marginPct);
  // The items come first, so that a change of the design never moves their prices by a cent.
  const items = listChargedItems(quote).map((item) => ({
    ...item,
    priceCents: item.hasMargin ? addMargin(item.costCents) : item.costCents,
  }));
  const cells = COST_TYPES.flatMap((type) =>
    rooms.map((room) => ({ type, room, priceCents: addMargin(room[`${type}Cents`]) })),
  );
  const sumCells = (isMatch) => sumBy(cells.filter(isMatch), 'priceCents');

  return {
    amounts: calculateAmounts(quote, rooms, items),
    prices: {
      rooms: rooms.map((room) => ({ ...room, priceCents: sumCells((cell) => cell.room === room) })),
      items,
      lines: COST_TYPES.map((type) => ({
        type,
        priceCents: sumCells((cell) => cell.type === type),
      })),
    },
  };
}
