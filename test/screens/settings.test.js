import { screen } from '@testing-library/react-native';
import { getSettings } from '../../repositories/settings';
import { PICKED_IMAGE_URI } from '../support/createTestServices';
import { openSetting, saveAndGetSettings } from '../support/renderApp';
import { fillField, pressButton, pressControl } from '../support/userActions';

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
  test('stores the construction defaults', async () => {
    const { database } = await openSetting(/^Construction/);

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
    await openSetting(/^Construction/);

    await fillField('Door gap', '30');
    await pressButton('Save');

    expect(screen.getByText('The maximum is 10 mm.')).toBeOnTheScreen();
  });
});
