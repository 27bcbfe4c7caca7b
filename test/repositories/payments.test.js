import map from 'lodash/map';
import {
  removePayment,
  savePaymentPlan,
  shareReceipt,
} from '../../features/payments/services/paymentActions';
import { removeProject } from '../../features/projects/services/removeProject';
import { reviseQuote, saveItem } from '../../features/quotes/services/quoteLifecycle';
import { countClientRecords } from '../../repositories/clients';
import { listOpenAmounts } from '../../repositories/openAmounts';
import { getProjectAccount } from '../../repositories/payments';
import { countProjectRecords, getProject, listProjects } from '../../repositories/projects';
import { deleteQuote } from '../../repositories/quotes';
import { restoreBackupFile, writeBackupFile } from '../support/backupActions';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { CATALOGUE_PROJECTS, openDatabaseFixture } from '../support/releasedFixtures';
import { seedAppointment } from '../support/seedAppointment';
import {
  buildTestItem,
  createTestI18n,
  HALF_AND_HALF_PLAN,
  seedDraft,
  seedPayment,
  seedSettings,
  setTestQuoteStatus,
} from '../support/seedQuoteRecords';

const TODAY = '2027-01-11';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });

let services;
let database;

beforeEach(async () => {
  // In UTC, it is already the next day.
  jest.setSystemTime(new Date(`${TODAY}T22:00`));
  services = {
    ...(await createStorageServices(createTemporaryDirectory())),
    sharing: { shareFile: jest.fn() },
  };
  ({ database } = services);
});

/** Stores a quote of 200.00 with status: half on approval, and half on delivery. */
async function seedSale({ status = 'accepted', ...options } = {}) {
  const ids = await seedDraft(services, options);
  await setTestQuoteStatus(services, ids.quoteId, status);
  return ids;
}

async function seedRevision({ projectId, quoteId }, status) {
  jest.advanceTimersByTime(1000);
  const revisionId = await reviseQuote(services, { id: quoteId, projectId });
  await saveItem(services, revisionId, buildTestItem());
  await setTestQuoteStatus(services, revisionId, status);
  jest.advanceTimersByTime(1000);
}

async function seedDelivery(projectId, fields) {
  const { clientId } = await database.runQuery(getProject, projectId);
  await seedAppointment(database, { clientId, projectId, type: 'delivery', ...fields });
}

function getAccount(projectId) {
  return database.runQuery(getProjectAccount, projectId, TODAY);
}

function listRows(filter, query) {
  return database.runQuery(listOpenAmounts, { filter, query, today: TODAY });
}

describe('the balance', () => {
  test.each([
    [5000, 15000],
    [25000, -5000],
  ])('after a payment of %i is %i', async (amountCents, balanceCents) => {
    const { projectId } = await seedSale();

    await seedPayment(database, projectId, { amountCents });

    expect(await getAccount(projectId)).toMatchObject({ balanceCents });
  });

  test('counts a payment once if it is submitted twice', async () => {
    const { projectId } = await seedSale();

    await Promise.all([1, 2].map(() => seedPayment(database, projectId, { id: 'payment' })));

    expect(await getAccount(projectId)).toMatchObject({ receivedCents: 10000 });
  });

  test('keeps the payments through a revision', async () => {
    const sale = await seedSale();
    await seedPayment(database, sale.projectId);

    await seedRevision(sale, 'accepted');

    expect(await getAccount(sale.projectId)).toMatchObject({
      quote: { totalCents: 30000 },
      balanceCents: 20000,
    });
  });

  test('is unknown, and the payments stay, when the quote is deleted', async () => {
    const { projectId, quoteId } = await seedSale();
    await seedPayment(database, projectId);

    await database.runTransaction(deleteQuote, quoteId);

    expect(await getAccount(projectId)).toMatchObject({ balanceCents: null, receivedCents: 10000 });
  });

  test('stays in the currency of its quote when Settings changes', async () => {
    const { projectId } = await seedSale();

    await seedSettings(database, { currency: 'EUR' });

    expect(await getAccount(projectId)).toMatchObject({ currency: 'BRL', balanceCents: 20000 });
  });

  test('ignores a payment in another currency', async () => {
    const { projectId } = await seedSale({ settings: { currency: 'EUR' } });

    await seedPayment(database, projectId);

    expect(await getAccount(projectId)).toMatchObject({ balanceCents: 20000 });
  });
});

describe('due days', () => {
  async function listDueDays(projectId) {
    return map((await getAccount(projectId)).openInstalments, 'dueDay');
  }

  test('count from the local day of approval', async () => {
    const { projectId } = await seedSale({
      quote: { paymentPlan: { ...HALF_AND_HALF_PLAN, dues: ['approval', 'nextMonth'] } },
    });

    expect(await listDueDays(projectId)).toEqual([TODAY, '2027-02-10']);
  });

  test.each([
    ['unknown without a date', null, null, null],
    ['the promised day', '2027-02-01', null, '2027-02-01'],
    ['unknown while the workshop is late', '2027-01-05', null, null],
    ['the booked day', '2027-02-01', { startsAt: '2027-02-04T01:00:00.000Z' }, '2027-02-03'],
    [
      'the real day once delivered',
      '2027-02-01',
      { startsAt: '2027-01-07T12:00:00.000Z', done: 1 },
      '2027-01-07',
    ],
  ])('on delivery is %s', async (_, deliveryDate, delivery, expectedDay) => {
    const { projectId } = await seedSale({ quote: { terms: { deliveryDate } } });
    if (delivery) await seedDelivery(projectId, delivery);

    expect(await listDueDays(projectId)).toEqual([TODAY, expectedDay].sort());
  });

  test.each([
    [
      'an early',
      ['2027-03-05', 'delivery'],
      { startsAt: '2027-01-07T12:00:00.000Z', done: 1 },
      '2027-03-05',
    ],
    ['a late', ['delivery', '2027-01-05'], null, null],
  ])(
    'leave nothing overdue for a client who pays on time with %s delivery',
    async (_, laterDues, delivery, expectedDay) => {
      const paymentPlan = { ...HALF_AND_HALF_PLAN, dues: ['approval', ...laterDues] };
      const { projectId } = await seedSale({ quote: { paymentPlan } });
      if (delivery) await seedDelivery(projectId, delivery);

      await seedPayment(database, projectId, { amountCents: 15000 });

      expect(await listDueDays(projectId)).toEqual([expectedDay]);
      expect(await listRows('toReceive')).toMatchObject([{ dueDay: expectedDay }]);
    },
  );

  test('follow a plan that is changed after acceptance', async () => {
    const { projectId, quoteId } = await seedSale();

    await savePaymentPlan(services, quoteId, {
      depositPct: 0,
      depositCents: 0,
      dues: ['approval', '2027-03-05', 'nextMonth'],
    });

    expect(await listDueDays(projectId)).toEqual(['2027-03-05', '2027-04-05']);
  });
});

describe('a receipt', () => {
  test('states the payment and the balance at that time', async () => {
    const { projectId } = await seedSale();
    const paymentId = await seedPayment(database, projectId, { amountCents: 5000 });
    await seedPayment(database, projectId);

    await shareReceipt(services, paymentId, createTestI18n());

    const text = services.printing.printedDocuments[0].replace(/(<[^>]*>|\s)+/g, ' ');
    expect(text).toContain('We received R$50.00 from Casa Ipê on 01/11/2027');
    expect(text).toContain('Left to pay after this payment R$150.00');
  });

  test('is printed once, and shared under its number', async () => {
    const paymentId = await seedPayment(database, (await seedSale()).projectId);

    await shareReceipt(services, paymentId, createTestI18n());
    await shareReceipt(services, paymentId, createTestI18n());

    expect(services.printing.printedDocuments).toHaveLength(1);
    expect(services.sharing.shareFile).toHaveBeenLastCalledWith(
      expect.objectContaining({ fileName: 'Receipt-1-Casa-Ipê.pdf' }),
    );
  });

  test.each([
    ['payment', ({ paymentId }) => removePayment(services, paymentId)],
    ['project', ({ projectId }) => removeProject(services, projectId)],
  ])('is deleted with its %s', async (_, removeOwner) => {
    const { projectId } = await seedSale();
    const paymentId = await seedPayment(database, projectId);
    await shareReceipt(services, paymentId, createTestI18n());

    await removeOwner({ projectId, paymentId });

    expect(services.files.listPaths('receipts')).toEqual([]);
  });

  test('never gets the number of one that a restore removed', async () => {
    const { projectId } = await seedSale();
    const backupPath = await writeBackupFile(services);
    await seedPayment(database, projectId);
    await restoreBackupFile(services, backupPath);

    await seedPayment(database, projectId);

    expect((await getAccount(projectId)).payments).toMatchObject([{ receiptNumber: 2 }]);
  });
});

test('the delete confirmations of a project and its client count the payments', async () => {
  const { projectId } = await seedSale();
  await seedPayment(database, projectId);
  const { clientId } = await database.runQuery(getProject, projectId);

  expect(await database.runQuery(countProjectRecords, projectId)).toMatchObject({
    paymentCount: 1,
  });
  expect(await database.runQuery(countClientRecords, clientId)).toMatchObject({
    moduleCount: 1,
    paymentCount: 1,
  });
});

test('the Projects list shows the accepted total rather than that of a sent revision', async () => {
  await seedRevision(await seedSale(), 'sent');

  expect(await database.runQuery(listProjects)).toMatchObject([
    { totalCents: 20000, currency: 'BRL' },
  ]);
});

describe('to receive', () => {
  test('lists the overdue first, the undated last, and no paid job', async () => {
    const seedDue = (projectName, due) =>
      seedSale({
        projectName,
        quote: { paymentPlan: { depositPct: 0, depositCents: 0, dues: ['approval', due] } },
      });
    await seedDue('Undated', 'delivery');
    await seedDue('Later', '2027-02-01');
    await seedPayment(database, (await seedDue('Overdue', '2027-01-07')).projectId);
    await seedPayment(database, (await seedDue('Paid', '2027-01-01')).projectId, {
      amountCents: 20000,
    });

    expect(await listRows('toReceive')).toMatchObject([
      { name: 'Overdue', amountCents: 10000, dueDay: '2027-01-07' },
      { name: 'Later', amountCents: 20000 },
      { name: 'Undated', dueDay: null },
    ]);
  });

  test('totals the matching projects in each currency', async () => {
    await seedSale();
    await seedSale();
    await seedSale({ projectName: 'Bedroom' });
    await seedSale({ settings: { currency: 'EUR' } });

    expect((await listRows('toReceive', 'kitchen'))[0].totals).toEqual([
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
      expect(await listRows('toReceive')).toEqual([]);
      expect(await getAccount(projectId)).toMatchObject({ balanceCents: null });
    });

    test('owes its total once it has a plan', async () => {
      await savePaymentPlan(services, newerQuote.id, HALF_AND_HALF_PLAN);

      expect(await listRows('toReceive')).toMatchObject([{ amountCents: totalCents }]);
    });

    test('owes the rest once it has a payment', async () => {
      await seedPayment(database, projectId);

      expect(await listRows('toReceive')).toMatchObject([{ amountCents: totalCents - 10000 }]);
    });
  });
});

describe('awaiting an answer', () => {
  test('lists the sent quotes by expiry, and the expired ones last', async () => {
    const seedSent = (projectName, validityDays) =>
      seedSale({ status: 'sent', projectName, quote: { terms: { validityDays } } });
    jest.setSystemTime(new Date('2027-01-01T12:00'));
    await seedSent('Expired', 9);
    await seedSent('Later', 30);
    await seedSent('Today', 10);
    await seedSale({ status: 'rejected' });

    expect(await listRows('awaitingAnswer')).toMatchObject([
      { name: 'Today', expiresOn: TODAY, isExpired: 0 },
      { name: 'Later' },
      { name: 'Expired', isExpired: 1 },
    ]);
  });

  test.each(['sent', 'accepted'])(
    'lists only the sent revision of a quote that is %s',
    async (status) => {
      await seedRevision(await seedSale({ status }), 'sent');

      expect(await listRows('awaitingAnswer')).toMatchObject([{ amountCents: 30000 }]);
    },
  );

  test('drops a revision when the client accepts the earlier quote instead', async () => {
    const sale = await seedSale({ status: 'sent' });
    await seedRevision(sale, 'sent');

    await setTestQuoteStatus(services, sale.quoteId, 'accepted');

    expect(await listRows('awaitingAnswer')).toEqual([]);
  });
});
