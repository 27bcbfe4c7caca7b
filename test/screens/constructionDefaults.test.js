import { screen } from '@testing-library/react-native';
import { getSettings } from '../../repositories/settings';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressControl, pressTab } from '../support/userActions';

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
    isSoftClose: false,
  });
});

test('refuses a door gap over 10 mm', async () => {
  await openConstructionDefaults();

  await fillField('Door gap', '30');
  await pressButton('Save');

  expect(screen.getByText('The maximum is 10 mm.')).toBeOnTheScreen();
});
