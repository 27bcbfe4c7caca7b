import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createTestServices } from './createTestServices';
import { pressButton, pressTab } from './userActions';

/** Renders the whole app, waits for its first screen and returns its services. */
export async function renderApp(givenServices) {
  const services = givenServices ?? (await createTestServices());
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  await act(() => jest.advanceTimersByTimeAsync(0));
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
