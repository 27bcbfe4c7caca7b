import {
  getAppointmentStatus,
  getDefaultStartsAt,
  isDoneAfterMove,
} from '../../../lib/agenda/appointments';
import {
  buildNotificationId,
  getReminderStatus,
  MAX_SCHEDULED_COUNT,
} from '../../../lib/agenda/reminders';

const NOW = new Date('2027-01-11T14:20');

test('starts a new appointment today at the next whole hour', () => {
  expect(new Date(getDefaultStartsAt('2027-01-11', NOW))).toEqual(new Date('2027-01-11T15:00'));
});

test.each([
  ['21:10', '2027-01-12T09:00'],
  ['23:40', '2027-01-12T09:00'],
  ['00:30', '2027-01-11T09:00'],
])('starts an appointment that is added at %s at %s', (time, expectedTime) => {
  const startsAt = getDefaultStartsAt('2027-01-11', new Date(`2027-01-11T${time}`));

  expect(new Date(startsAt)).toEqual(new Date(expectedTime));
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

test.each([
  ['the same future time', '2027-01-12T10:00', true],
  ['a past time', '2027-01-10T10:00', true],
  ['another future time', '2027-01-13T10:00', false],
])('a done appointment saved with %s (%s) has done %s', (_, startsAt, expectedValue) => {
  expect(isDoneAfterMove({ done: 1, startsAt: '2027-01-12T10:00' }, startsAt, NOW)).toBe(
    expectedValue,
  );
});

describe('getReminderStatus', () => {
  const appointment = { id: 'visit', startsAt: '2027-01-12T10:00', leadMin: 60 };
  const ownIds = [buildNotificationId(appointment)];

  test.each([
    ['scheduled', 60, 'granted', ownIds],
    ['passed', 1440, 'granted', []],
    ['denied', 60, 'denied', ownIds],
    ['queued', 60, 'granted', Array(MAX_SCHEDULED_COUNT).fill('other')],
    ['missing', 60, 'granted', ['other']],
  ])(
    'returns %s for leadMin %i with permission %s',
    (expectedStatus, leadMin, status, scheduledIds) => {
      const systemState = { permission: { status }, scheduledIds };

      expect(getReminderStatus({ ...appointment, leadMin }, systemState, NOW)).toBe(expectedStatus);
    },
  );
});
