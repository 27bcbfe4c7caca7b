import { getAppointmentStatus, getDefaultStartsAt } from '../../../lib/agenda/appointments';

const NOW = new Date('2027-01-11T14:20');

test('starts a new appointment today at the next whole hour', () => {
  expect(new Date(getDefaultStartsAt('2027-01-11', NOW))).toEqual(new Date('2027-01-11T15:00'));
});

test('starts a new appointment on another day at 09:00', () => {
  expect(new Date(getDefaultStartsAt('2027-01-20', NOW))).toEqual(new Date('2027-01-20T09:00'));
});

test.each([
  ['scheduled', { done: 0, startsAt: '2027-01-11T00:00-03:00' }],
  ['overdue', { done: 0, startsAt: '2027-01-10T23:30-03:00' }],
  ['done', { done: 1, startsAt: '2027-01-10T23:30-03:00' }],
])('returns the status %s on 11 January for %j', (expectedStatus, appointment) => {
  expect(getAppointmentStatus(appointment, '2027-01-11')).toBe(expectedStatus);
});
