import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import Button from '../../components/common/Button';
import TextField from '../../components/common/TextField';
import { DoubleTapProvider } from '../../contexts/DoubleTapContext';
import { ServicesContext } from '../../contexts/ServicesContext';
import { ToastProvider } from '../../contexts/ToastContext';
import FakeSignatureCanvas from '../../dev/fakes/FakeSignatureCanvas';
import SketchPad from '../../features/measuring/components/SketchPad';
import { createI18n } from '../../locales';
import { startTouch } from '../support/userActions';

let onPress;

function renderButtons(...labels) {
  return labels.map((label, index) => (
    <Button key={index} label={label} onPress={() => onPress(label)} />
  ));
}

function tapButton(name, touch) {
  startTouch(touch);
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

test('a second tap does nothing on a control whose value has changed', () => {
  screen.rerender(<>{[<Button key={0} label="Save" aria-valuetext="2/5" onPress={onPress} />]}</>);

  tapButton('Save', { timestamp: 200 });

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [200, 0],
  [351, 1],
])('a tap on a text field %i ms later focuses it %i times', (timestamp, expectedCount) => {
  const onFocus = jest.fn();
  screen.rerender(
    <I18nextProvider i18n={createI18n('en')}>
      <TextField label="Name" onFocus={onFocus} />
    </I18nextProvider>,
  );

  startTouch({ timestamp });
  fireEvent(screen.getByLabelText('Name'), 'touchStart');
  fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(onFocus).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [200, 0],
  [351, 1],
])('a tap on the sketch pad %i ms later leaves %i dots', (timestamp, expectedCount) => {
  const onStroke = jest.fn();
  const viewport = { scale: 1, offsetX: 0, offsetY: 0 };
  const panZoom = {
    size: { width: 300, height: 300 },
    viewport,
    liveViewport: { get: () => viewport },
  };
  const nativeEvent = { offsetX: 10, offsetY: 10, isPrimary: true };
  screen.rerender(
    <ServicesContext value={{ SignatureCanvas: FakeSignatureCanvas }}>
      <ToastProvider>
        <SketchPad panZoom={panZoom} strokeCount={0} onStroke={onStroke} />
      </ToastProvider>
    </ServicesContext>,
  );

  startTouch({ timestamp });
  fireEvent(screen.getByTestId('signatureCanvas'), 'pointerDown', { nativeEvent });
  fireEvent(screen.getByTestId('signatureCanvas'), 'pointerUp', { nativeEvent });
  jest.runOnlyPendingTimers();

  expect(onStroke).toHaveBeenCalledTimes(expectedCount);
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
