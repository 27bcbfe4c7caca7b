import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

// What reaches a rendered app from outside: time, the system, and writes by another screen.

/** Runs triggerEvent, and then the promises and the timers of the next elapsedMs. */
export function runEvent(triggerEvent, elapsedMs = 0) {
  return act(async () => {
    await triggerEvent();
    await jest.advanceTimersByTimeAsync(elapsedMs);
  });
}

export function advanceTime(elapsedMs) {
  return act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

/** Sends appState to each AppState listener that has not been removed. */
export function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return runEvent(() => activeCalls.forEach(([, listener]) => listener(appState)));
}

export function commitChange(database, task, ...parameters) {
  return runEvent(() => database.runTransaction(task, ...parameters));
}

export function runSql(database, sql) {
  return commitChange(database, (connection) => connection.execAsync(sql));
}

/** Makes later queries and transactions wait. Returns the async function that lets them run. */
export function pauseDatabase(database) {
  let releaseLock;
  const lock = new Promise((resolve) => (releaseLock = resolve));
  database.runQuery(() => lock);
  return () => runEvent(releaseLock);
}
