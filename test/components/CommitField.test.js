import { act, render, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import CommitField from '../../components/common/CommitField';
import { CommitFieldsProvider, useCommitFields } from '../../contexts/CommitFieldsContext';
import { ToastProvider } from '../../contexts/ToastContext';
import { createI18n } from '../../locales';
import { createLengthSchema } from '../../utils/fieldSchemas';
import { changeAppState } from '../support/appEvents';
import { fillField, typeWithoutBlur } from '../support/userActions';

const i18n = createI18n('en');

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ToastProvider>
        <CommitFieldsProvider>{children}</CommitFieldsProvider>
      </ToastProvider>
    </I18nextProvider>
  );
}

function WidthField(props) {
  return (
    <CommitField label="Width" storedText="600" schema={createLengthSchema(i18n.t)} {...props} />
  );
}

function renderField(props) {
  const onCommit = jest.fn();
  render(<WidthField onCommit={onCommit} {...props} />, { wrapper: Providers });
  return onCommit;
}

function hideKeyboard() {
  const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
    ([eventName]) => eventName === 'keyboardDidHide',
  );
  return act(async () => listener());
}

test('commits the parsed value on blur', async () => {
  const onCommit = renderField();

  await fillField('Width', '80 cm');

  expect(onCommit.mock.calls).toEqual([[800]]);
});

test('commits when the keyboard hides without a blur event', async () => {
  const onCommit = renderField();
  await typeWithoutBlur('Width', '800');

  await hideKeyboard();

  expect(onCommit.mock.calls).toEqual([[800]]);
});

test('does not repeat a pending commit when the keyboard hides', async () => {
  const onCommit = renderField();
  onCommit.mockReturnValue(new Promise(() => {}));
  await fillField('Width', '800');

  await hideKeyboard();

  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('keeps invalid text and names the cause', async () => {
  renderField();

  await fillField('Width', '2,45');

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('2,45');
  expect(screen.getByRole('alert')).toHaveTextContent(/whole millimetres/);
});

test('announces an error to screen readers', async () => {
  renderField();

  await fillField('Width', '0');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Width: The minimum is 1 mm.',
  );
});

test('useCommitFields names the field whose text is refused', async () => {
  const FieldProviders = ({ children }) => (
    <Providers>
      <WidthField />
      {children}
    </Providers>
  );
  const { result } = renderHook(useCommitFields, { wrapper: FieldProviders });
  await typeWithoutBlur('Width', 'abc');

  expect(await act(() => result.current())).toEqual(['Width']);
});

test.each(['inactive', 'background'])('commits when the app state becomes %s', async (appState) => {
  const onCommit = renderField();
  await typeWithoutBlur('Width', '2450');

  await changeAppState(appState);

  expect(onCommit.mock.calls).toEqual([[2450]]);
});

test('keeps the text as typed after a commit in the background', async () => {
  renderField();
  await typeWithoutBlur('Width', '2.450');
  await changeAppState('background');

  screen.rerender(<WidthField storedText="2450" />);

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('2.450');
});

test('commits typed text when it unmounts', async () => {
  const onCommit = renderField();
  await typeWithoutBlur('Width', '800');

  await screen.rerenderAsync(null);

  expect(onCommit.mock.calls).toEqual([[800]]);
});

test('reports invalid text when it unmounts', async () => {
  renderField();
  await typeWithoutBlur('Width', 'abc');

  await screen.rerenderAsync(null);

  expect(await screen.findByText(/Width: “abc” was not saved/)).toBeOnTheScreen();
});

test('a new storedText replaces the typed text', async () => {
  renderField();
  await typeWithoutBlur('Width', '8');

  screen.rerender(<WidthField storedText="1235" />);

  expect(screen.getByLabelText('Width')).toHaveDisplayValue('1235');
});
