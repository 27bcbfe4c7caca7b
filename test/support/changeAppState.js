import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends appState to each AppState listener that has not been removed. */
export function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => {
    activeCalls.forEach(([, listener]) => listener(appState));
    await jest.advanceTimersByTimeAsync(0);
  });
}
