import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends 'active' to each AppState listener that has not been removed. */
export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => {
    activeCalls.forEach(([, listener]) => listener('active'));
    await jest.advanceTimersByTimeAsync(0);
  });
}
