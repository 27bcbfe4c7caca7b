import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import DateTimePicker from '../../services/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date('2027-01-12T10:00');
const PICKED_DATE = new Date('2027-01-20T10:00');
const EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: -180 } };

function createProps() {
  return {
    mode: 'date',
    value: VALUE,
    locale: 'pt-BR',
    renderFrame: (pickerView) => <View aria-label="Frame">{pickerView}</View>,
    onChange: jest.fn(),
    onClose: jest.fn(),
    onError: jest.fn(),
  };
}

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = createProps();
  render(<DateTimePicker {...props} />);
  return props;
}

describe('on iOS', () => {
  const getViewProps = () => NativePicker.mock.lastCall[0];

  test('renders an inline calendar in the frame', () => {
    renderPicker('ios');

    expect(screen.getByLabelText('Frame')).toBeOnTheScreen();
    expect(getViewProps()).toMatchObject({ display: 'inline', value: VALUE, locale: 'pt-BR' });
  });

  test('reports a change and stays open', () => {
    const { onChange, onClose } = renderPicker('ios');

    getViewProps().onValueChange(EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('opens a dialog without the frame', () => {
    renderPicker('android');

    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: VALUE });
    expect(screen.toJSON()).toBeNull();
  });

  test('does not reopen the dialog when it renders again', () => {
    renderPicker('android');

    screen.rerender(<DateTimePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed value and closes', () => {
    const { onChange, onClose } = renderPicker('android');

    getDialogOptions().onValueChange(EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when the dialog is dismissed', () => {
    const { onChange, onClose } = renderPicker('android');

    getDialogOptions().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('reports the error and closes when the dialog cannot open', () => {
    const { onError, onClose } = renderPicker('android');
    const error = new Error('Tried to open a DatePicker dialog while not attached to an Activity');

    getDialogOptions().onError(error);

    expect(onError).toHaveBeenCalledWith(error);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when it unmounts', () => {
    renderPicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
