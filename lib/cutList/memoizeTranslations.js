import memoize from 'lodash/memoize';

/**
 * Returns t with the texts that take no values cached, for use within one document. A document
 * repeats a few names thousands of times, and i18next's lookup would be most of its cost.
 */
export function memoizeTranslations(t) {
  const translateKey = memoize((key) => t(key));
  return (key, values) => (values ? t(key, values) : translateKey(key));
}
