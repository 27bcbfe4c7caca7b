import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { TextInput } from 'react-native';
import TextField from '../../components/common/TextField';
import { createI18n } from '../../locales';

const { setSelection } = TextInput.prototype;

function focusField(props) {
  setSelection.mockClear();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <TextField label="Field" {...props} />
    </I18nextProvider>,
  );
  fireEvent(screen.getByLabelText('Field'), 'focus');
}

test('selects a number on focus, so that typing replaces it', () => {
  focusField({ isNumeric: true, value: '18' });

  expect(setSelection.mock.calls).toEqual([[0, 2]]);
});

test('selects a text that has selectTextOnFocus', () => {
  focusField({ selectTextOnFocus: true, value: 'Note 1' });

  expect(setSelection.mock.calls).toEqual([[0, 6]]);
});

test('leaves the caret of any other text where it was tapped', () => {
  focusField({ value: 'Casa Ipê' });

  expect(setSelection).not.toHaveBeenCalled();
});
