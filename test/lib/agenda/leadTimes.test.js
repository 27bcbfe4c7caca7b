import { fitLeadTime, formatLeadTime, listLeadTimeOptions } from '../../../lib/agenda/reminders';
import { createI18n } from '../../../locales';

const { t } = createI18n('en');

test.each([
  [0, 'At the time'],
  [90, '90 minutes before'],
  [60, '1 hour before'],
  [2880, '2 days before'],
])('formats a leadMin of %i as "%s"', (leadMin, expectedText) => {
  expect(formatLeadTime(t, leadMin)).toBe(expectedText);
});

test('inserts a non-standard current lead time in order', () => {
  const values = listLeadTimeOptions(t, 45).map((option) => option.value);

  expect(values).toEqual([0, 15, 30, 45, 60, 120, 1440, 2880, 10080]);
});

test.each([
  ['2027-01-13T08:00', 1440],
  ['2027-01-12T07:00', 120],
  ['2027-01-11T09:00', 30],
  ['2027-01-11T08:02', 0],
  ['2027-01-10T09:00', 1440],
])(
  'at 08:00 on 11 January, a day of lead before %s becomes %i minutes',
  (startsAt, expectedMin) => {
    expect(fitLeadTime({ startsAt, leadMin: 1440 }, new Date('2027-01-11T08:00'))).toBe(
      expectedMin,
    );
  },
);
