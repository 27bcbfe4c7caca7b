import { act } from '@testing-library/react-native';

/** Makes later queries and transactions wait. Returns the async function that lets them run. */
export function pauseDatabase(database) {
  let releaseLock;
  const lock = new Promise((resolve) => (releaseLock = resolve));
  database.runQuery(() => lock);
  return () =>
    act(async () => {
      releaseLock();
      await jest.advanceTimersByTimeAsync(0);
    });
}
