import map from 'lodash/map';
import {
  removePayment,
  savePaymentPlan,
  shareReceipt,
} from '../../features/payments/services/paymentActions';
import { removeProject } from '../../features/projects/services/removeProject';
import { countClientRecords } from '../../repositories/clients';
import { countProjectRecords, getProject, listProjects } from '../../repositories/projects';
import { deleteQuote } from '../../repositories/quotes';
import { restoreBackupFile, writeBackupFile } from '../support/backupActions';
import { createStorageServices } from '../support/createStorageServices';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { getAccount, listOpenRows, seedRevision, seedSale, TODAY } from '../support/quoteFixtures';
import { seedAppointment } from '../support/seedAppointment';
import {
  createTestI18n,
  HALF_AND_HALF_PLAN,
  seedPayment,
  seedSettings,
} from '../support/seedQuoteRecords';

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

async function seedDelivery(projectId, fields) {
  const { clientId } = await database.runQuery(getProject, projectId);
  await seedAppointment(database, { clientId, projectId, type: 'delivery', ...fields });
}

describe('the balance', () => {
  test.each([
    [5000, 15000],
    [25000, -5000],
  ])('after a payment of %i is %i', async (amountCents, balanceCents) => {
    const { projectId } = await seedSale(services);

    await seedPayment(database, projectId, { amountCents });

    expect(await getAccount(services, projectId)).toMatchObject({ balanceCents });
  });

  test('counts a payment once if it is submitted twice', async () => {
    const { projectId } = await seedSale(services);

    await Promise.all([1, 2].map(() => seedPayment(database, projectId, { id: 'payment' })));

    expect(await getAccount(services, projectId)).toMatchObject({ receivedCents: 10000 });
  });

  test('keeps the payments through a revision', async () => {
    const sale = await seedSale(services);
    await seedPayment(database, sale.projectId);

    await seedRevision(services, sale, 'accepted');

    expect(await getAccount(services, sale.projectId)).toMatchObject({
      quote: { totalCents: 30000 },
      balanceCents: 20000,
    });
  });

  test('is unknown, and the payments stay, when the quote is deleted', async () => {
    const { projectId, quoteId } = await seedSale(services);
    await seedPayment(database, projectId);

    await database.runTransaction(deleteQuote, quoteId);

    expect(await getAccount(services, projectId)).toMatchObject({
      balanceCents: null,
      receivedCents: 10000,
    });
  });

  test('stays in the currency of its quote when Settings changes', async () => {
    const { projectId } = await seedSale(services);

    await seedSettings(database, { currency: 'EUR' });

    expect(await getAccount(services, projectId)).toMatchObject({
      currency: 'BRL',
      balanceCents: 20000,
    });
  });

  test('ignores a payment in another currency', async () => {
    const { projectId } = await seedSale(services, { settings: { currency: 'EUR' } });

    await seedPayment(database, projectId);

    expect(await getAccount(services, projectId)).toMatchObject({ balanceCents: 20000 });
  });
});

describe('due days', () => {
  async function listDueDays(projectId) {
    return map((await getAccount(services, projectId)).openInstalments, 'dueDay');
  }

  test('count from the local day of approval', async () => {
    const { projectId } = await seedSale(services, {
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
    const { projectId } = await seedSale(services, { quote: { terms: { deliveryDate } } });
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
      const { projectId } = await seedSale(services, { quote: { paymentPlan } });
      if (delivery) await seedDelivery(projectId, delivery);

      await seedPayment(database, projectId, { amountCents: 15000 });

      expect(await listDueDays(projectId)).toEqual([expectedDay]);
      expect(await listOpenRows(services, 'toReceive')).toMatchObject([{ dueDay: expectedDay }]);
    },
  );

  test('follow a plan that is changed after acceptance', async () => {
    const { projectId, quoteId } = await seedSale(services);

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
    const { projectId } = await seedSale(services);
    const paymentId = await seedPayment(database, projectId, { amountCents: 5000 });
    await seedPayment(database, projectId);

    await shareReceipt(services, paymentId, createTestI18n());

    const text = services.printing.printedDocuments[0].replace(/(<[^>]*>|\s)+/g, ' ');
    expect(text).toContain('We received R$50.00 from Casa Ipê on 01/11/2027');
    expect(text).toContain('Left to pay after this payment R$150.00');
  });

  test('is printed once, and shared under its number', async () => {
    const paymentId = await seedPayment(database, (await seedSale(services)).projectId);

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
    const { projectId } = await seedSale(services);
    const paymentId = await seedPayment(database, projectId);
    await shareReceipt(services, paymentId, createTestI18n());

    await removeOwner({ projectId, paymentId });

    expect(services.files.listPaths('receipts')).toEqual([]);
  });

  test('never gets the number of one that a restore removed', async () => {
    const { projectId } = await seedSale(services);
    const backupPath = await writeBackupFile(services);
    await seedPayment(database, projectId);
    await restoreBackupFile(services, backupPath);

    await seedPayment(database, projectId);

    expect((await getAccount(services, projectId)).payments).toMatchObject([{ receiptNumber: 2 }]);
  });
});

test('the delete confirmations of a project and its client count the payments', async () => {
  const { projectId } = await seedSale(services);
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
  await seedRevision(services, await seedSale(services), 'sent');

  expect(await database.runQuery(listProjects)).toMatchObject([
    { totalCents: 20000, currency: 'BRL' },
  ]);
});
