import { fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime } from './appEvents';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

/** Presses Undo in the toast, which must show message. */
export async function pressToastUndo(message) {
  const toast = within(await screen.findByTestId('toast'));
  expect(toast.getByRole('alert')).toHaveTextContent(message);
  fireEvent.press(toast.getByRole('button', { name: 'Undo' }));
  await advanceTime(0);
}

export async function typeWithoutBlur(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Replaces the text of the field labelled label, and leaves the field. */
export async function fillField(label, text) {
  await typeWithoutBlur(label, text);
  await advanceTime(0);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

/** Reports a touch to the double-tap guard, which fireEvent.press does not. */
export function startTouch({ timestamp, pageX = 100 }) {
  const nativeEvent = { timestamp, pageX, pageY: 500 };
  screen.getByTestId('touchObserver').props.onStartShouldSetResponderCapture({ nativeEvent });
}
