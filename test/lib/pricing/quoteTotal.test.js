import { array, assert, integer, nat, property, record } from 'fast-check';
import sum from 'lodash/sum';
import { MAX_AMOUNT_CENTS, MAX_PERCENT } from '../../../constants/limits';
import {
  allocateCents,
  calculateProfitCents,
  calculateQuoteTotalCents,
} from '../../../lib/pricing/quoteTotal';

const RUN_OPTIONS = { numRuns: 5000 };

const centsArbitrary = integer({ min: 0, max: MAX_AMOUNT_CENTS });
const amountsArbitrary = record({
  materialCents: centsArbitrary,
  labourCents: centsArbitrary,
  hardwareCents: centsArbitrary,
  marginBasisPoints: integer({ min: 0, max: MAX_PERCENT * 100 }),
}).map((amounts) => ({ ...amounts, marginPct: amounts.marginBasisPoints / 100 }));

/** Returns priceCents minus the exact selling price of costCents, in ten-thousandths of a cent. */
function getRoundingError(priceCents, costCents, marginBasisPoints) {
  return BigInt(priceCents) * 10000n - BigInt(costCents) * BigInt(10000 + marginBasisPoints);
}

describe('calculateQuoteTotalCents', () => {
  test('rounds half a cent up: 1,000.10 at 15% is 1,150.12', () => {
    const amounts = { materialCents: 100010, labourCents: 0, hardwareCents: 0, marginPct: 15 };

    expect(calculateQuoteTotalCents(amounts)).toBe(115012);
  });

  test('rounds the sum once, not each cost', () => {
    const amounts = { materialCents: 10, labourCents: 10, hardwareCents: 10, marginPct: 15 };

    expect(calculateQuoteTotalCents(amounts)).toBe(35);
  });

  test.each([
    [
      'adds the margin to an item that takes it',
      { items: [{ costCents: 1000, hasMargin: true }] },
      12100,
    ],
    [
      'adds an item without margin at cost',
      { items: [{ costCents: 1000, hasMargin: false }] },
      12000,
    ],
    ['rounds a percentage discount half-up', { discountPct: 0.05 }, 10994],
    [
      'discounts an item without margin too',
      { items: [{ costCents: 1000, hasMargin: false }], discountPct: 5 },
      11400,
    ],
    ['subtracts a discount amount', { discountCents: 150 }, 10850],
    ['never goes below zero', { discountCents: 20000 }, 0],
  ])('%s', (_, fields, expectedCents) => {
    const amounts = { materialCents: 10000, labourCents: 0, hardwareCents: 0, marginPct: 10 };

    expect(calculateQuoteTotalCents({ ...amounts, ...fields })).toBe(expectedCents);
  });

  test('equals the exact total rounded half-up, for any amounts', () => {
    assert(
      property(amountsArbitrary, (amounts) => {
        const costCents = amounts.materialCents + amounts.labourCents + amounts.hardwareCents;
        const totalCents = calculateQuoteTotalCents(amounts);

        const error = getRoundingError(totalCents, costCents, amounts.marginBasisPoints);
        expect(error).toBeGreaterThan(-5000n);
        expect(error).toBeLessThanOrEqual(5000n);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('allocateCents', () => {
  test.each([
    [100, [1, 1, 1], [34, 33, 33]],
    [100, [1, 2, 4], [14, 29, 57]],
    [5, [0, 0], [3, 2]],
    [7, [0, 1, 1], [0, 4, 3]],
    [10, [0.5, 0.25, 0.25], [5, 3, 2]],
    [MAX_AMOUNT_CENTS, [1e11, 1e11 + 1], [4999999999, 5000000000]],
  ])('divides %i by %j into %j', (totalCents, weights, expectedShares) => {
    expect(allocateCents(totalCents, weights)).toEqual(expectedShares);
  });

  test('sums to the total, for any weights', () => {
    assert(
      property(centsArbitrary, array(nat(), { minLength: 1 }), (totalCents, weights) => {
        expect(sum(allocateCents(totalCents, weights))).toBe(totalCents);
      }),
      RUN_OPTIONS,
    );
  });
});

test('the profit is the total less material, labour, hardware and items', () => {
  const costs = { materialCents: 100000, labourCents: 20000, hardwareCents: 3000, itemsCents: 900 };

  expect(calculateProfitCents({ ...costs, totalCents: 159900 })).toBe(36000);
});
