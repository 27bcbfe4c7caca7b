import { fireEvent, render, screen } from '@testing-library/react-native';
import Button from '../../components/common/Button';
import { DoubleTapProvider } from '../../contexts/DoubleTapContext';

let onPress;

function renderButtons(...labels) {
  return labels.map((label, index) => (
    <Button key={index} label={label} onPress={() => onPress(label)} />
  ));
}

function tapButton(name, { timestamp, pageX = 100 }) {
  const nativeEvent = { timestamp, pageX, pageY: 500 };
  screen.getByTestId('touchObserver').props.onStartShouldSetResponderCapture({ nativeEvent });
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  onPress = jest.fn();
  render(<>{renderButtons('Save', 'Delete')}</>, { wrapper: DoubleTapProvider });
  tapButton('Save', { timestamp: 0 });
  onPress.mockClear();
});

test('a second tap does nothing on another control', () => {
  tapButton('Delete', { timestamp: 200, pageX: 120 });

  expect(onPress).not.toHaveBeenCalled();
});

test('a third tap does nothing either', () => {
  tapButton('Delete', { timestamp: 200 });
  tapButton('Delete', { timestamp: 400 });

  expect(onPress).not.toHaveBeenCalled();
});

test('a second tap does nothing on a control whose label has changed', () => {
  screen.rerender(<>{renderButtons('Discard', 'Delete')}</>);

  tapButton('Discard', { timestamp: 200 });

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  ['on the same control', 'Save', { timestamp: 120 }],
  ['25 points away', 'Delete', { timestamp: 120, pageX: 125 }],
  ['351 ms later', 'Delete', { timestamp: 351 }],
])('a second tap acts %s', (_, name, touch) => {
  tapButton(name, touch);

  expect(onPress).toHaveBeenCalledWith(name);
});

test('a press without a touch, as from a screen reader, acts after an ignored tap', () => {
  tapButton('Delete', { timestamp: 200 });
  jest.advanceTimersByTime(2000);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onPress).toHaveBeenCalledWith('Delete');
});
