import { act, fireEvent, screen, within } from '@testing-library/react-native';

// Runs the promises and zero-delay timers that an event started.
function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

/** Presses Undo in the toast, which must show message. */
export async function pressToastUndo(message) {
  const toast = within(await screen.findByTestId('toast'));
  expect(toast.getByRole('alert')).toHaveTextContent(message);
  fireEvent.press(toast.getByRole('button', { name: 'Undo' }));
  await flushUpdates();
}

/** Replaces the text of the field labelled label, and leaves the field. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushUpdates();
}
