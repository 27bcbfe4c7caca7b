import memoize from 'lodash/memoize';

/**
 * Returns t with its results cached, for use within one document. A document repeats a few texts
 * thousands of times, and i18next's lookup would be most of its cost.
 */
export function memoizeTranslations(t) {
  return memoize(t, (key, values) => (values ? key + JSON.stringify(values) : key));
}

/** Returns computeValue with its result cached for as long as the immutable getKey(item) exists. */
export function memoizeWeakly(computeValue, getKey = (item) => item) {
  const valuesByKey = new WeakMap();
  return (item) => {
    const key = getKey(item);
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(item));
    return valuesByKey.get(key);
  };
}
