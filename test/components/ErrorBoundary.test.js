import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import ErrorBoundary from '../../components/common/ErrorBoundary';
import { createI18n } from '../../locales';
import { pressButton } from '../support/userActions';

test('renders the children again after "Try again"', async () => {
  jest.spyOn(console, 'error').mockImplementation(jest.fn());
  const Content = jest.fn(() => {
    throw new Error('Rendering failed');
  });
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
