import memoize from 'lodash/memoize';

/**
 * Returns t with its results cached, for use within one document. A document repeats a few texts
 * thousands of times, and i18next's lookup would be most of its cost.
 */
export function memoizeTranslations(t) {
  return memoize(t, (key, values) => (values ? key + JSON.stringify(values) : key));
}
