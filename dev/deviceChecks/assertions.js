import isEqual from 'lodash/isEqual';
import truncate from 'lodash/truncate';

function formatValue(value) {
  return truncate(String(JSON.stringify(value)), { length: 200 });
}

export function assertEqual(name, actual, expected) {
  if (!isEqual(actual, expected)) {
    throw new Error(`${name} must be ${formatValue(expected)}, got ${formatValue(actual)}`);
  }
}

/** Settles as promise does, or rejects after timeoutMs. name is what promise waits for. */
export function withTimeout(promise, { name, timeoutMs }) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(() => reject(new Error(`No ${name} within ${timeoutMs} ms`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}

/** Resolves to the first value that subscribe reports. options is that of withTimeout. */
export function waitForEvent(subscribe, options) {
  let unsubscribe;
  const event = new Promise((resolve) => {
    unsubscribe = subscribe(resolve);
  });
  return withTimeout(event, options).finally(unsubscribe);
}
