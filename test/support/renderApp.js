import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { getSettings } from '../../repositories/settings';
import { advanceTime } from './appEvents';
import { createTestServices } from './createTestServices';
import { pressButton, pressTab } from './userActions';

/** Renders the whole app, waits for its first screen and returns its services. */
export async function renderApp(givenServices) {
  const services = givenServices ?? (await createTestServices());
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  await advanceTime(0);
  return services;
}

export function restartApp(services) {
  screen.unmount();
  return renderApp(services);
}

export async function openProject(name = 'Kitchen') {
  await pressTab('Projects');
  await pressButton(name);
}

/** Renders the app on the screen of Settings named title, and returns its services. */
export async function openSetting(title, givenServices) {
  const services = await renderApp(givenServices);
  await pressTab('Settings');
  await pressButton(title);
  return services;
}

export async function saveAndGetSettings({ database }) {
  await pressButton('Save');
  return database.runQuery(getSettings);
}
