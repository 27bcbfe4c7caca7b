/** Returns the number, money and date formatters of a BCP 47 locale and an ISO 4217 currency. */
export function createFormatters({ locale, currency }) {
  const twoDecimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    ...twoDecimals,
  });
  const amountFormat = new Intl.NumberFormat(locale, twoDecimals);
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const quantityFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 3,
    useGrouping: false,
  });
  // Metres and square metres print exactly, so that a cost can be checked by hand.
  const measureFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 6,
  });

  // The returned function takes a Date or an ISO 8601 timestamp.
  function createDateFormatter(options) {
    const dateFormat = new Intl.DateTimeFormat(locale, options);
    return (date) => dateFormat.format(new Date(date));
  }

  return {
    locale,
    decimalSeparator: amountFormat.format(0).charAt(1),
    formatMoney: (amountCents) => moneyFormat.format(amountCents / 100),
    formatAmount: (amountCents) => amountFormat.format(amountCents / 100),
    formatNumber: (value) => numberFormat.format(value),
    formatQuantity: (quantity) => quantityFormat.format(quantity),
    formatMetres: (lengthMm) => `${measureFormat.format(lengthMm / 1e3)} m`,
    formatSquareMetres: (areaMm2) => `${measureFormat.format(areaMm2 / 1e6)} m²`,
    formatDate: createDateFormatter({ day: '2-digit', month: '2-digit', year: 'numeric' }),
    formatShortDate: createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatLongDate: createDateFormatter({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatMonth: createDateFormatter({ month: 'long' }),
    formatWeekday: createDateFormatter({ weekday: 'short' }),
    formatTime: createDateFormatter({ hour: '2-digit', minute: '2-digit' }),
  };
}
