import { array, assert, constantFrom, integer, nat, option, property, record } from 'fast-check';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import { MAX_AMOUNT_CENTS } from '../../../constants/limits';
import {
  calculateDueCents,
  getDueName,
  listInstalments,
  listOpenInstalments,
} from '../../../lib/payments/instalments';
import { createTestI18n } from '../../support/seedQuoteRecords';

function buildPlan(...laterDues) {
  return { depositPct: 50, depositCents: 0, dues: ['approval', ...laterDues] };
}

test('the instalments of any plan sum exactly to the total', () => {
  const centsArbitrary = integer({ min: 0, max: MAX_AMOUNT_CENTS });
  const planArbitrary = record({
    depositPct: option(nat(10000).map((basisPoints) => basisPoints / 100)),
    depositCents: centsArbitrary,
    dues: array(constantFrom('delivery', 'nextMonth', '2027-01-31'), {
      minLength: 1,
      maxLength: 24,
    }).map((dues) => ['approval', ...dues]),
  });
  let unevenCount = 0;

  assert(
    property(planArbitrary, centsArbitrary, (plan, totalCents) => {
      const instalments = listInstalments(plan, totalCents);
      if (new Set(map(instalments, 'amountCents')).size > 2) unevenCount += 1;

      expect(sumBy(instalments, 'amountCents')).toBe(totalCents);
    }),
    { numRuns: 1000 },
  );

  expect(unevenCount).toBeGreaterThan(400);
});

test('the earlier instalments take the odd cents', () => {
  const instalments = listInstalments(buildPlan('delivery', 'nextMonth', 'nextMonth'), 20001);

  expect(map(instalments, 'amountCents')).toEqual([10001, 3334, 3333, 3333]);
});

test('without a plan, the total is due on delivery', () => {
  expect(listInstalments(null, 500)).toMatchObject([{ amountCents: 500, anchor: 'delivery' }]);
});

test.each([
  [
    ['nextMonth', 'nextMonth'],
    ['30 days after approval', '60 days after approval'],
  ],
  [
    ['delivery', 'nextMonth'],
    ['On delivery', '30 days after delivery'],
  ],
  [
    ['2027-01-31', 'nextMonth', 'nextMonth'],
    ['On 01/31/2027', 'On 02/28/2027', 'On 03/31/2027'],
  ],
])('the dues %j read as %j', (dues, expectedNames) => {
  const [, ...instalments] = listInstalments(buildPlan(...dues), 10000);

  expect(instalments.map((instalment) => getDueName(createTestI18n(), instalment))).toEqual(
    expectedNames,
  );
});

test.each([
  [0, [500, 500]],
  [200, [300, 500]],
  [700, [300]],
  [1200, []],
])('payments of %i cents leave %j of two instalments of 500', (receivedCents, expectedAmounts) => {
  const instalments = listOpenInstalments(
    listInstalments(buildPlan('delivery'), 1000),
    receivedCents,
  );

  expect(map(instalments, 'amountCents')).toEqual(expectedAmounts);
});

test.each([
  ['the next instalment before any is due', '2027-01-01', 100],
  ['every instalment that has fallen due', '2027-02-10', 300],
])('the amount due is %s', (_, today, expectedCents) => {
  const instalments = [
    { amountCents: 100, dueDay: '2027-01-10' },
    { amountCents: 200, dueDay: '2027-02-10' },
    { amountCents: 400, dueDay: null },
  ];

  expect(calculateDueCents(instalments, today)).toBe(expectedCents);
});
