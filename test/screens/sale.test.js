import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { buildPixPayload } from '../../lib/payments/pix';
import { runSql } from '../support/appEvents';
import { createTestServices } from '../support/createTestServices';
import { seedSale } from '../support/quoteFixtures';
import { openProject, renderApp } from '../support/renderApp';
import { findAmount } from '../support/renderQuote';
import { buildOnePartModule, seedDraft } from '../support/seedQuoteRecords';
import { buildTestModule, seedProject } from '../support/seedRecords';
import { fillField, pressButton, pressControl } from '../support/userActions';

/** Opens the payments of an accepted quote of 200.00: half on approval, and half on delivery. */
async function renderPayments({ settings, ...serviceOverrides } = {}) {
  const services = await createTestServices(serviceOverrides);
  await seedSale(services, { settings });
  await renderApp(services);
  await openProject();
  await pressButton('Payments');
  return services;
}

async function renderDraft(options) {
  const services = await createTestServices();
  await seedDraft(services, { quote: { marginPct: 50 }, ...options });
  await renderApp(services);
  await openProject();
  await pressButton('Quote');
}

test('after the first-run set-up, a kitchen of presets exports without a warning', async () => {
  const services = await renderApp();
  await pressButton('Set up your workshop');
  await fillField('Margin', '35');
  for (const field of screen.getAllByPlaceholderText('no price')) fireEvent.changeText(field, '10');
  await pressButton('Save');
  const modules = ['base', 'drawerBank', 'wall'].map((kind, index) =>
    buildTestModule(kind, { number: index + 1, xMm: index * 1000 }),
  );
  await act(() => seedProject(services.database, { modules }));
  await openProject();
  await pressButton('Quote');

  await pressButton('Export PDF');

  expect(services.sharing.sharedFiles).toHaveLength(1);
});

describe('the Price tab', () => {
  test('takes an unticked room and a discount off the total', async () => {
    const rooms = ['Kitchen', 'Office'].map((name) => ({
      name,
      modules: [buildOnePartModule()],
      labourCents: 20000,
    }));
    await renderDraft({ rooms });

    await pressControl('checkbox', 'Office');
    await pressButton('Discount');
    await fillField('Percentage or amount', '5');
    await pressButton('Save');

    expect(await findAmount('Total', '570.00')).toBeOnTheScreen();
  });

  test('adds a remembered item by the length of the worktop', async () => {
    await renderDraft({
      rooms: [{ name: 'Kitchen', modules: [buildTestModule('base', { widthMm: 800 })] }],
      items: [{ description: 'Granite', unitCostCents: 50000 }],
    });

    await pressButton('Add item');
    await pressButton('Granite');
    await pressButton('Worktop: 0.8 m');
    await pressButton('Save');

    expect(await findAmount('Granite', '600.00')).toBeOnTheScreen();
  });
});

describe('payments', () => {
  test('records the deposit without a subscription', async () => {
    await renderPayments({ billing: createFakeBilling({ active: false }) });

    await pressButton('Add payment');
    await pressButton('Save');

    expect(await findAmount('To receive', '100.00')).toBeOnTheScreen();
  });

  test('needs a subscription for a new receipt', async () => {
    await renderPayments({ billing: createFakeBilling({ active: false }) });
    await pressButton('Add payment');
    await pressButton('Save');

    await pressButton('Share receipt');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });

  test('warns of an overpayment before saving it', async () => {
    await renderPayments();
    await pressButton('Add payment');

    await fillField('Amount', '250');

    expect(screen.getByText(/will have paid R\$50\.00 too much/)).toBeOnTheScreen();
  });

  test('asks for a Pix key, and then copies the code of the amount due', async () => {
    const { clipboard } = await renderPayments({ settings: { workshopName: 'Cedro' } });
    await pressButton('Pix code');
    await fillField('Key', '111.444.777-35');
    await fillField('City', 'Jundiaí');
    await pressButton('Save');

    await pressButton('Copy code');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      buildPixPayload({
        pixKey: '11144477735',
        payeeName: 'Cedro',
        city: 'Jundiai',
        amountCents: 10000,
        reference: 'ORC1',
      }),
    );
  });

  test('refuses a mobile number as a CPF key', async () => {
    await renderPayments();
    await pressButton('Pix code');
    await fillField('Key', '19998765432');

    await pressButton('Save');

    expect(await screen.findByText(/^This is not a valid CPF/)).toBeOnTheScreen();
  });
});

test('the project offers a revision when its design changes after acceptance', async () => {
  const { database } = await renderPayments();
  await pressButton('Back');
  await runSql(database, 'UPDATE parts SET widthMm = widthMm + 1');

  await pressButton('Revise');

  expect(await screen.findByRole('heading', { name: 'Quote 2' })).toBeOnTheScreen();
});
