import { savePaymentPlan } from '../../features/payments/services/paymentActions';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { getAccount, listOpenRows, seedRevision, seedSale, TODAY } from '../support/quoteFixtures';
import { CATALOGUE_PROJECTS, openDatabaseFixture } from '../support/releasedFixtures';
import { HALF_AND_HALF_PLAN, seedPayment, setTestQuoteStatus } from '../support/seedQuoteRecords';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });

let services;
let database;

beforeEach(async () => {
  // In UTC, it is already the next day.
  jest.setSystemTime(new Date(`${TODAY}T22:00`));
  services = await createStorageServices(createTemporaryDirectory());
  ({ database } = services);
});

describe('to receive', () => {
  test('lists the overdue first, the undated last, and no paid job', async () => {
    const seedDue = (projectName, due) =>
      seedSale(services, {
        projectName,
        quote: { paymentPlan: { depositPct: 0, depositCents: 0, dues: ['approval', due] } },
      });
    await seedDue('Undated', 'delivery');
    await seedDue('Later', '2027-02-01');
    await seedPayment(database, (await seedDue('Overdue', '2027-01-07')).projectId);
    await seedPayment(database, (await seedDue('Paid', '2027-01-01')).projectId, {
      amountCents: 20000,
    });

    expect(await listOpenRows(services, 'toReceive')).toMatchObject([
      { name: 'Overdue', amountCents: 10000, dueDay: '2027-01-07' },
      { name: 'Later', amountCents: 20000 },
      { name: 'Undated', dueDay: null },
    ]);
  });

  test('totals the matching projects in each currency', async () => {
    await seedSale(services);
    await seedSale(services);
    await seedSale(services, { projectName: 'Bedroom' });
    await seedSale(services, { settings: { currency: 'EUR' } });

    expect((await listOpenRows(services, 'toReceive', 'kitchen'))[0].totals).toEqual([
      { currency: 'BRL', amountCents: 40000, projectCount: 2 },
      { currency: 'EUR', amountCents: 20000, projectCount: 1 },
    ]);
  });

  describe('a job accepted in version 1', () => {
    const { id: projectId, quotes } = CATALOGUE_PROJECTS.find(({ name }) => name === 'Part edits');
    const newerQuote = quotes.findLast(({ status }) => status === 'accepted');
    const { totalCents } = newerQuote.amounts;

    beforeEach(async () => {
      services = await openDatabaseFixture('version-1-catalogue');
      ({ database } = services);
    });

    test('owes nothing', async () => {
      expect(await listOpenRows(services, 'toReceive')).toEqual([]);
      expect(await getAccount(services, projectId)).toMatchObject({ balanceCents: null });
    });

    test('owes its total once it has a plan', async () => {
      await savePaymentPlan(services, newerQuote.id, HALF_AND_HALF_PLAN);

      expect(await listOpenRows(services, 'toReceive')).toMatchObject([
        { amountCents: totalCents },
      ]);
    });

    test('owes the rest once it has a payment', async () => {
      await seedPayment(database, projectId);

      expect(await listOpenRows(services, 'toReceive')).toMatchObject([
        { amountCents: totalCents - 10000 },
      ]);
    });
  });
});

describe('awaiting an answer', () => {
  test('lists the sent quotes by expiry, and the expired ones last', async () => {
    const seedSent = (projectName, validityDays) =>
      seedSale(services, { status: 'sent', projectName, quote: { terms: { validityDays } } });
    jest.setSystemTime(new Date('2027-01-01T12:00'));
    await seedSent('Expired', 9);
    await seedSent('Later', 30);
    await seedSent('Today', 10);
    await seedSale(services, { status: 'rejected' });

    expect(await listOpenRows(services, 'awaitingAnswer')).toMatchObject([
      { name: 'Today', expiresOn: TODAY, isExpired: 0 },
      { name: 'Later' },
      { name: 'Expired', isExpired: 1 },
    ]);
  });

  test.each(['sent', 'accepted'])(
    'lists only the sent revision of a quote that is %s',
    async (status) => {
      await seedRevision(services, await seedSale(services, { status }), 'sent');

      expect(await listOpenRows(services, 'awaitingAnswer')).toMatchObject([
        { amountCents: 30000 },
      ]);
    },
  );

  test('drops a revision when the client accepts the earlier quote instead', async () => {
    const sale = await seedSale(services, { status: 'sent' });
    await seedRevision(services, sale, 'sent');

    await setTestQuoteStatus(services, sale.quoteId, 'accepted');

    expect(await listOpenRows(services, 'awaitingAnswer')).toEqual([]);
  });
});
