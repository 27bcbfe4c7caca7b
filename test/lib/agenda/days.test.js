import {
  getDayRange,
  listMonthGridDays,
  listWeekDays,
  shiftByMonths,
  shiftByWeeks,
  toDay,
} from '../../../lib/agenda/days';

// São Paulo's clocks went from 00:00 to 01:00 on 2018-11-04, and from 24:00 to 23:00 on 2019-02-16.

test('assigns 23:30 in São Paulo to its local day, not its UTC day', () => {
  expect(toDay('2027-01-13T02:30:00.000Z')).toBe('2027-01-12');
});

test('returns a 23-hour range for the day on which daylight saving starts', () => {
  expect(getDayRange('2018-11-04')).toEqual({
    from: '2018-11-04T03:00:00.000Z',
    to: '2018-11-05T02:00:00.000Z',
  });
});

test('returns a 25-hour range for the day on which daylight saving ends', () => {
  expect(getDayRange('2019-02-16')).toEqual({
    from: '2019-02-16T02:00:00.000Z',
    to: '2019-02-17T03:00:00.000Z',
  });
});

test('lists a week from Monday to Sunday across the end of a year', () => {
  expect(listWeekDays('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

test('covers a month that spans six weeks', () => {
  const days = listMonthGridDays('2027-05-15');

  expect([days[0], days.at(-1)]).toEqual(['2027-04-26', '2027-06-06']);
});

test('keeps the weekday when shifting across a daylight-saving change', () => {
  expect(shiftByWeeks('2019-02-13', 1)).toBe('2019-02-20');
});

test('shifts 31 January by a month to the last day of February', () => {
  expect(shiftByMonths('2027-01-31', 1)).toBe('2027-02-28');
});
