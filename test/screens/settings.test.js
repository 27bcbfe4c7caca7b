import { screen } from '@testing-library/react-native';
import { getSettings } from '../../repositories/settings';
import { createTestServices, PICKED_IMAGE_URI } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { buildOnePartModule, FULL_PRICE_LIST, seedSettings } from '../support/seedQuoteRecords';
import { seedProject } from '../support/seedRecords';
import { fillField, pressButton, pressControl, pressTab } from '../support/userActions';

async function openSetting(title, givenServices) {
  const services = await renderApp(givenServices);
  await pressTab('Settings');
  await pressButton(title);
  return services;
}

async function saveAndGetSettings({ database }) {
  await pressButton('Save');
  return database.runQuery(getSettings);
}

function findWhiteSheet({ sheetPrices }, thicknessMm) {
  return sheetPrices.find((row) => row.finish === 'white' && row.thicknessMm === thicknessMm);
}

describe('Workshop', () => {
  test('saves the name, contacts and currency', async () => {
    const services = await openSetting('Workshop');

    await fillField('Workshop name', 'Silva & Filhos');
    await fillField('Phone', '(19) 99876-5432');
    await fillField('Address', 'Rua do Cedro, 12');
    await fillField('Tax ID', '12.ABC.345/01DE-35');
    await pressControl('radio', '€ EUR');

    expect(await saveAndGetSettings(services)).toMatchObject({
      workshopName: 'Silva & Filhos',
      phone: '(19) 99876-5432',
      address: 'Rua do Cedro, 12',
      taxId: '12.ABC.345/01DE-35',
      currency: 'EUR',
    });
  });

  test('stores the logo as a PNG, which keeps its transparency', async () => {
    const services = await openSetting('Workshop');

    await pressButton('Choose logo');
    const { logoPath } = await saveAndGetSettings(services);

    expect(services.images.normalizeImage.mock.lastCall[1]).toMatchObject({ format: 'png' });
    expect(services.files.getUri(logoPath)).toBe(PICKED_IMAGE_URI);
  });

  test('deletes the file of a removed logo', async () => {
    const services = await openSetting('Workshop');
    await pressButton('Choose logo');
    await pressButton('Save');
    await pressButton('Workshop');

    await pressButton('Remove logo');

    expect(await saveAndGetSettings(services)).toMatchObject({ logoPath: null });
    expect(services.files.urisByPath.size).toBe(0);
  });

  test('keeps the logo when another field is saved', async () => {
    const services = await openSetting('Workshop');
    await pressButton('Choose logo');
    await pressButton('Save');
    await pressButton('Workshop');

    await fillField('Phone', '3232-1010');
    const { logoPath } = await saveAndGetSettings(services);

    expect(services.files.hasFile(logoPath)).toBe(true);
  });

  test('switches the language', async () => {
    await openSetting('Workshop');

    await pressControl('radio', 'Português');
    await pressButton('Save');

    expect(await screen.findByText('Chapas e fita de borda')).toBeOnTheScreen();
  });
});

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

describe('Saw and thicknesses', () => {
  test('saves the trim, and the kerf rounded up', async () => {
    const services = await openSetting('Saw and thicknesses');

    await fillField('Saw kerf', '4,4');
    await fillField('Trim', '1 cm');

    expect(screen.getByText(/^Rounded up to 5 mm/)).toBeOnTheScreen();
    expect(await saveAndGetSettings(services)).toMatchObject({ kerfMm: 5, trimMm: 10 });
  });

  test('saves the selected and the typed thicknesses in ascending order', async () => {
    const services = await openSetting('Saw and thicknesses');

    await pressControl('checkbox', '6 mm');
    await fillField('Another standard thickness', '16');

    expect((await saveAndGetSettings(services)).standardThicknesses).toEqual([6, 15, 16, 18]);
  });

  test('refuses an empty list of thicknesses', async () => {
    await openSetting('Saw and thicknesses');

    await pressControl('checkbox', '15 mm');
    await pressControl('checkbox', '18 mm');
    await pressButton('Save');

    expect(screen.getByText('Choose at least one standard thickness.')).toBeOnTheScreen();
  });
});

test('saves the default margin and terms', async () => {
  const services = await openSetting('Margin and terms');

  await fillField('Margin', '32,5');
  await fillField('Payment', '50% deposit');

  expect(await saveAndGetSettings(services)).toMatchObject({
    defaultMarginPct: 32.5,
    defaultTerms: { paymentTerms: '50% deposit', validityDays: 10, notes: null },
  });
});

test('saves the default reminder lead time', async () => {
  const { database } = await openSetting('Default reminder');

  await pressButton('2 hours before');

  expect(await database.runQuery(getSettings)).toMatchObject({ defaultLeadMin: 120 });
});

describe('Construction', () => {
  async function openConstructionDefaults() {
    const services = await renderApp();
    await pressTab('Settings');
    await pressButton(/^Construction/);
    return services;
  }

  test('stores the construction defaults', async () => {
    const { database } = await openConstructionDefaults();

    await fillField('Carcass thickness', '18');
    await pressControl('radio', 'Applied');
    await fillField('Door gap', '4');
    await pressButton('Save');

    expect((await database.runQuery(getSettings)).constructionDefaults).toEqual({
      carcassThicknessMm: 18,
      frontThicknessMm: 18,
      backThicknessMm: 6,
      backStyle: 'applied',
      doorGapMm: 4,
      slideClearanceMm: 13,
      stretcherWidthMm: 80,
      grooveDepthMm: 8,
      grooveDistanceMm: 15,
      cupDistanceMm: 4,
      isSoftClose: false,
    });
  });

  test('refuses a door gap over 10 mm', async () => {
    await openConstructionDefaults();

    await fillField('Door gap', '30');
    await pressButton('Save');

    expect(screen.getByText('The maximum is 10 mm.')).toBeOnTheScreen();
  });
});
