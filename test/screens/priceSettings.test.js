import { screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { openSetting, saveAndGetSettings } from '../support/renderApp';
import { buildOnePartModule, FULL_PRICE_LIST, seedSettings } from '../support/seedQuoteRecords';
import { seedProject } from '../support/seedRecords';
import { fillField, pressButton } from '../support/userActions';

function findWhiteSheet({ sheetPrices }, thicknessMm) {
  return sheetPrices.find((row) => row.finish === 'white' && row.thicknessMm === thicknessMm);
}

describe('Sheets and banding', () => {
  test('shows in a blank 18 mm field the 15 mm price that it uses', async () => {
    await openSetting('Sheets and banding');

    await fillField('White 15 mm', '200');

    expect(screen.getByLabelText('White 18 mm')).toHaveProp('placeholder', '200.00');
    expect(screen.getByText('Using the 15 mm price')).toBeOnTheScreen();
  });

  test('stores 0 as free and a blank field as no price', async () => {
    const services = await openSetting('Sheets and banding');

    await fillField('White 15 mm', '0');
    const settings = await saveAndGetSettings(services);

    expect(findWhiteSheet(settings, 15).priceCents).toBe(0);
    expect(findWhiteSheet(settings, 18).priceCents).toBeNull();
  });

  test('lists another thickness that a project uses, with a blank price', async () => {
    const services = await createTestServices();
    await seedProject(services.database, { modules: [buildOnePartModule({ thicknessMm: 25 })] });

    await openSetting('Sheets and banding', services);

    expect(await screen.findByLabelText('White 25 mm')).toHaveDisplayValue('');
  });

  test('takes a price for the 6 mm back board before any project exists', async () => {
    const services = await openSetting('Sheets and banding');

    await fillField('White 6 mm', '120');

    expect(findWhiteSheet(await saveAndGetSettings(services), 6).priceCents).toBe(12000);
  });

  test('saves a sheet size', async () => {
    const services = await openSetting('Sheets and banding');

    await pressButton('Sheet size of White 15 mm: 2750 × 1840');
    await fillField('Width', '1,85 m');
    await pressButton('OK');
    const settings = await saveAndGetSettings(services);

    expect(findWhiteSheet(settings, 15)).toMatchObject({ sheetWidthMm: 2750, sheetHeightMm: 1850 });
  });

  test('saves the general banding price and that of one band', async () => {
    const services = await openSetting('Sheets and banding');

    await fillField('Edge banding, per metre', 'R$ 2,50');
    await pressButton('Prices by band');
    await fillField('1 mm band · Woodgrain', '6');

    expect(await saveAndGetSettings(services)).toMatchObject({
      bandPriceCentsPerM: 250,
      bandPrices: { woodgrain: { medium: 600 } },
    });
  });

  test('names the cause of an invalid price and stores nothing', async () => {
    const services = await openSetting('Sheets and banding');

    await fillField('White 15 mm', '200,5555');
    const settings = await saveAndGetSettings(services);

    expect(screen.getByText('Use at most two decimal places.')).toBeOnTheScreen();
    expect(findWhiteSheet(settings, 15).priceCents).toBeNull();
  });
});

describe('Decors', () => {
  test('gives a swatch its own price and leaves its name translated', async () => {
    const services = await openSetting('Decors');

    await pressButton(/^Sand/);
    await fillField('18 mm sheet', '520');
    const { decors } = await saveAndGetSettings(services);

    expect(decors).toContainEqual(
      expect.objectContaining({ id: 'sand', name: null, sheetPrices: { 18: 52000 } }),
    );
  });

  test('refuses the name of another decor of the finish', async () => {
    await openSetting('Decors');

    await pressButton(/^Sand/);
    await fillField('Decor name', 'navy');
    await pressButton('Save');

    expect(screen.getByText(/is already called “navy”/)).toBeOnTheScreen();
  });
});

test('previews and stores a price increase', async () => {
  const services = await createTestServices();
  await seedSettings(services.database, FULL_PRICE_LIST);
  await openSetting('Raise prices', services);

  await fillField('Increase', '8');

  expect(screen.getByLabelText('White 15 mm: from R$200.00 to R$216.00')).toBeOnTheScreen();
  expect(findWhiteSheet(await saveAndGetSettings(services), 15).priceCents).toBe(21600);
});

describe('Hardware prices', () => {
  test('stores only the filled prices', async () => {
    const services = await openSetting('Hardware prices');

    await fillField('Hinge', '7,90');
    await pressButton('Slides by length and soft-close');
    await fillField('Slide pair 450 mm (soft-close)', '59');

    expect((await saveAndGetSettings(services)).hardwarePrices).toEqual({
      hinge: 790,
      'slide:450:softClose': 5900,
    });
  });

  test('asks for the price of a rod per metre', async () => {
    const services = await openSetting('Hardware prices');

    await fillField('Hanger rod, per metre', '25');

    expect((await saveAndGetSettings(services)).hardwarePrices).toEqual({ rod: 2500 });
  });

  test('reports stored prices that are invalid', async () => {
    const services = await createTestServices();
    await seedSettings(services.database, { hardwarePricesJson: '{"hinge' });

    await openSetting('Hardware prices', services);

    expect(await screen.findByText(/saved values could not be read/)).toBeOnTheScreen();
  });
});
