import { assert, integer, property, record } from 'fast-check';
import sumBy from 'lodash/sumBy';
import { MAX_AMOUNT_CENTS, MAX_PERCENT } from '../../../constants/limits';
import {
  calculateProfitCents,
  calculateQuoteTotalCents,
  listSellingLines,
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

describe('listSellingLines', () => {
  test('sums exactly to the total, for any amounts', () => {
    assert(
      property(amountsArbitrary, (amounts) => {
        const lines = listSellingLines(amounts);

        expect(sumBy(lines, 'amountCents')).toBe(calculateQuoteTotalCents(amounts));
      }),
      RUN_OPTIONS,
    );
  });

  test('keeps each line within a cent of its exact selling price', () => {
    assert(
      property(amountsArbitrary, (amounts) => {
        for (const { type, amountCents } of listSellingLines(amounts)) {
          const costCents = amounts[`${type}Cents`];
          const error = getRoundingError(amountCents, costCents, amounts.marginBasisPoints);
          expect(Math.abs(Number(error))).toBeLessThan(10000);
        }
      }),
      RUN_OPTIONS,
    );
  });

  test('omits a line that costs nothing', () => {
    const amounts = { materialCents: 1000, labourCents: 500, hardwareCents: 0, marginPct: 10 };

    expect(listSellingLines(amounts)).toEqual([
      { type: 'material', amountCents: 1100 },
      { type: 'labour', amountCents: 550 },
    ]);
  });
});

test('the profit is the total less material, labour and hardware', () => {
  const amounts = {
    materialCents: 100000,
    labourCents: 20000,
    hardwareCents: 3000,
    totalCents: 159900,
  };

  expect(calculateProfitCents(amounts)).toBe(36900);
});
