import { screen, within } from '@testing-library/react-native';
import { FILE_TYPES } from '../../constants/storage';
import { createTestServices, PICKED_IMAGE_URI } from './createTestServices';
import { openProject, renderApp } from './renderApp';
import { buildOnePartModule, FULL_PRICE_LIST, seedSettings } from './seedQuoteRecords';
import { seedProject } from './seedRecords';
import { pressButton } from './userActions';

/** Opens quote 1 of a workshop with a logo. By default it sells one sheet at its cost, 200.00. */
export async function renderQuote({
  modules = [buildOnePartModule()],
  settings = FULL_PRICE_LIST,
  ...serviceOverrides
} = {}) {
  const services = await createTestServices(serviceOverrides);
  const logoPath = await services.files.importFile(PICKED_IMAGE_URI, FILE_TYPES.logo);
  await seedSettings(services.database, { logoPath, ...settings });
  const project = await seedProject(services.database, { modules });
  await renderApp(services);
  await openProject();
  await pressButton('Quote');
  await screen.findByRole('heading', { name: 'Quote 1' });
  return { ...services, project };
}

/** renderQuote for a draft without warnings: one sheet of 160.00 at 25% makes the same 200.00. */
export function renderProfitableQuote(options) {
  const sheetPrices = [{ thicknessMm: 15, finish: 'white', priceCents: 16000 }];
  return renderQuote({
    settings: { ...FULL_PRICE_LIST, sheetPrices, defaultMarginPct: 25 },
    ...options,
  });
}

/** Finds the row that shows label and an amount in reais, such as '1,200.00'. */
export function findAmount(label, amount) {
  return screen.findByLabelText(`${label}: R$${amount}`);
}

export async function exportWithoutSending() {
  await pressButton('Export PDF');
  await pressButton('Not yet');
}

export async function selectQuoteMenuItem(name) {
  await pressButton('Quote menu');
  await pressButton(name);
}

export async function selectStatus(name) {
  await selectQuoteMenuItem('Status');
  await pressButton(name);
}

/** Opens the preview, and returns the queries within it. */
export async function openPreview() {
  await pressButton('Preview');
  return within(screen.getAllByLabelText('Preview').at(-1));
}
