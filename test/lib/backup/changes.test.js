import { countOverdueDays } from '../../../lib/backup/changes';

const NOW = new Date('2027-01-31T12:00Z');
const toTimestamp = (day) => day && `2027-01-${day}T12:00:00.000Z`;

test.each([
  ['an unused install', [null, null, null], null],
  ['13 days of work and no backup', [18, 30, null], null],
  ['14 days of work and no backup', [17, 17, null], 14],
  ['a change after a backup of 14 days ago', [10, 30, 17], 14],
  ['a change after a backup of 13 days ago', [10, 30, 18], null],
  ['no change after an old backup', [10, 11, 12], null],
])('%s (%j) gives %s overdue days', (_, days, expectedCount) => {
  const [firstChangedAt, lastChangedAt, lastBackupAt] = days.map(toTimestamp);

  expect(countOverdueDays({ firstChangedAt, lastChangedAt, lastBackupAt }, NOW)).toBe(
    expectedCount,
  );
});
