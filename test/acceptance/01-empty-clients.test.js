import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

test('shows the empty state on a fresh install', async () => {
  await renderApp();

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('lists an added client', async () => {
  await renderApp();

  await pressButton('Add client');
  await fillField('Name', 'Sample Client');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Sample Client' })).toBeOnTheScreen();
});
