import { array, assert, boolean, integer, nat, option, property, record } from 'fast-check';
import sumBy from 'lodash/sumBy';
import { calculateItemCostCents, calculatePrices } from '../../../lib/pricing/calculatePrices';

const RUN_COUNT = 1000;

const centsArbitrary = integer({ min: 0, max: 1e8 });
const roomArbitrary = record({
  isIncluded: boolean(),
  materialCents: centsArbitrary,
  hardwareCents: centsArbitrary,
  labourCents: centsArbitrary,
  hardwareOverrideCents: option(centsArbitrary),
});
const itemArbitrary = record({
  roomIndex: nat(7),
  quantity: integer({ min: 1, max: 1e5 }).map((thousandths) => thousandths / 1000),
  unitCostCents: centsArbitrary,
  hasMargin: boolean(),
});
const quoteArbitrary = record({
  rooms: array(roomArbitrary, { minLength: 1, maxLength: 6 }),
  items: array(itemArbitrary, { maxLength: 5 }),
  marginPct: nat(100000).map((basisPoints) => basisPoints / 100),
  discountPct: option(nat(10000).map((basisPoints) => basisPoints / 100)),
  discountCents: centsArbitrary,
}).map(({ rooms, items, ...fields }) => ({
  ...fields,
  rooms: rooms.map((room, roomId) => ({ ...room, roomId })),
  items: items.map((item) => ({
    ...item,
    roomId: item.roomIndex < rooms.length ? item.roomIndex : null,
  })),
}));

/** Calls checkPricing({ amounts, prices }, quote) for random quotes, many with rooms, items and a discount. */
function assertForAnyQuote(checkPricing) {
  let complexCount = 0;
  assert(
    property(quoteArbitrary, (quote) => {
      const pricing = calculatePrices(
        { rooms: quote.rooms.filter((room) => room.isIncluded) },
        quote,
      );
      const { amounts, prices } = pricing;
      if (prices.rooms.length > 1 && prices.items.length > 0 && amounts.discountCents > 0)
        complexCount += 1;
      checkPricing(pricing, quote);
    }),
    { numRuns: RUN_COUNT },
  );
  expect(complexCount).toBeGreaterThan(RUN_COUNT / 4);
}

test.each(['rooms', 'lines'])(
  'the %s and items, less the discount, sum exactly to the total',
  (key) => {
    assertForAnyQuote(({ amounts, prices }) => {
      const subtotalCents = sumBy([...prices[key], ...prices.items], 'priceCents');

      expect(subtotalCents - amounts.discountCents).toBe(amounts.totalCents);
    });
  },
);

test('each line is within a cent of its exact selling price', () => {
  assertForAnyQuote(({ amounts, prices }, { marginPct }) => {
    for (const { type, priceCents } of prices.lines) {
      const exactCents = amounts[`${type}Cents`] * (1 + marginPct / 100);

      expect(Math.abs(priceCents - exactCents)).toBeLessThan(1);
    }
  });
});

test('a typed hardware cost of zero replaces the calculated one', () => {
  const costs = { rooms: [{ roomId: 'room', materialCents: 20000, hardwareCents: 5000 }] };
  const room = { roomId: 'room', labourCents: 0, hardwareOverrideCents: 0 };

  const { amounts } = calculatePrices(costs, { rooms: [room], items: [], marginPct: 0 });

  expect(amounts.totalCents).toBe(20000);
});

test('rounds the cost of an item half-up: 1.005 m at 1.00 is 1.01', () => {
  expect(calculateItemCostCents({ quantity: 1.005, unitCostCents: 100 })).toBe(101);
});
