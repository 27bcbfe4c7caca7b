// i18n is the translation function t with the result of createFormatters.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import sumBy from 'lodash/sumBy';
import { parseDay, shiftByMonths } from '../agenda/days';
import { allocateCents, calculateShareCents } from '../pricing/quoteTotal';
import { DUE_EVENTS } from '../records/payment';

// After an event, instalments fall 30, 60 and 90 days later. After a day, they follow the calendar.
const EVENT_INTERVAL_DAYS = 30;
const ALL_ON_DELIVERY = { depositPct: 0, depositCents: 0, dues: ['approval', 'delivery'] };

/** Returns the { anchor, offsetDays } of dues[index]. */
function resolveDue(dues, index) {
  const anchorIndex = dues.slice(0, index + 1).findLastIndex((due) => due !== 'nextMonth');
  const anchor = dues[anchorIndex];
  const monthCount = index - anchorIndex;
  return DUE_EVENTS.includes(anchor)
    ? { anchor, offsetDays: monthCount * EVENT_INTERVAL_DAYS }
    : { anchor: shiftByMonths(anchor, monthCount), offsetDays: 0 };
}

/** Returns { sortIndex, amountCents, anchor, offsetDays } for each due of plan, the deposit first. */
export function resolvePlan({ depositPct, depositCents, dues }, totalCents) {
  const firstCents = calculateShareCents(totalCents, {
    percent: depositPct,
    amountCents: depositCents,
  });
  const laterAmounts = allocateCents(
    totalCents - firstCents,
    dues.slice(1).map(() => 1),
  );
  return [firstCents, ...laterAmounts].map((amountCents, sortIndex) => ({
    sortIndex,
    amountCents,
    ...resolveDue(dues, sortIndex),
  }));
}

/** Returns the instalments that sum to totalCents. Without a plan, all is due on delivery. */
export function listInstalments(plan, totalCents) {
  return resolvePlan(plan ?? ALL_ON_DELIVERY, totalCents).filter(
    ({ amountCents }) => amountCents > 0,
  );
}

export function sumPayments(payments, currency) {
  return sumBy(payments, (payment) => (payment.currency === currency ? payment.amountCents : 0));
}

/** Returns what is left of instalments once receivedCents has paid them in order. */
export function listOpenInstalments(instalments, receivedCents) {
  return instalments
    .map((instalment, index) => {
      const owedCents = sumBy(instalments.slice(0, index + 1), 'amountCents') - receivedCents;
      return { ...instalment, amountCents: Math.min(instalment.amountCents, owedCents) };
    })
    .filter(({ amountCents }) => amountCents > 0);
}

/** Returns the amount to ask for today: all that has fallen due, or else the next instalment. */
export function calculateDueCents(openInstalments, today) {
  const dueInstalments = openInstalments.filter(({ dueDay }) => dueDay !== null && dueDay <= today);
  return sumBy(
    dueInstalments.length > 0 ? dueInstalments : openInstalments.slice(0, 1),
    'amountCents',
  );
}

/** Returns "Deposit", "Balance" or "Instalment 2 of 3". */
export function getInstalmentName(t, { dues }, sortIndex) {
  const instalmentCount = dues.length - 1;
  if (sortIndex === 0) return t('payments.plan.deposit');
  if (instalmentCount === 1) return t('payments.plan.balance');
  return t('payments.plan.instalment', { number: sortIndex, instalmentCount });
}

/** Returns "On approval", "30 days after delivery" or "On 11/02/2027". */
export function getDueName({ t, formatDate }, { anchor, offsetDays }) {
  if (!DUE_EVENTS.includes(anchor))
    return t('payments.dues.day', { date: formatDate(parseDay(anchor)) });
  return offsetDays === 0
    ? t(`payments.dues.${anchor}`)
    : t(`payments.duesAfter.${anchor}`, { offsetDays });
}

/** Returns "Due 21 Jan", "Due today" or "4 days overdue". */
export function describeDueDay({ t, formatDate }, dueDay, today) {
  const overdueDayCount = differenceInCalendarDays(parseDay(today), parseDay(dueDay));
  if (overdueDayCount > 0) return t('payments.overdue', { count: overdueDayCount });
  if (overdueDayCount === 0) return t('payments.dueToday');
  return t('payments.dueOn', { date: formatDate(parseDay(dueDay)) });
}

/** Returns the plan in one line: "R$ 500,00 on approval · R$ 500,00 on delivery". */
export function describePlan(i18n, plan, totalCents) {
  const instalments = listInstalments(plan, totalCents);
  const texts = instalments.map(
    (instalment) =>
      `${i18n.formatMoney(instalment.amountCents)} ${getDueName(i18n, instalment).toLowerCase()}`,
  );
  if (texts.length <= 2) return texts.join(' · ');
  return `${texts[0]} · ${i18n.t('payments.plan.restIn', { instalmentCount: texts.length - 1 })}`;
}
