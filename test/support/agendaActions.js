import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { advanceTime } from './appEvents';
import { createTestServices } from './createTestServices';
import { fillField, pressButton } from './userActions';

/** Returns test services whose notification permission is granted, unless options say otherwise. */
export function createAgendaServices(options) {
  return createTestServices({
    notifications: createFakeNotifications({ status: 'granted', ...options }),
  });
}

/** Runs the timers up to localTime, such as '2027-01-12T09:00'. */
export function advanceClockTo(localTime) {
  return advanceTime(new Date(localTime) - Date.now());
}

export async function chooseOption(fieldLabel, optionName) {
  await pressButton(fieldLabel);
  await pressButton(optionName);
}

export async function chooseDate(day, fieldLabel = 'Date') {
  await pressButton(fieldLabel);
  await fillField('YYYY-MM-DD', day);
  await pressButton('OK');
}

export async function chooseTime(time) {
  await pressButton('Time');
  await fillField('HH:MM', time);
  await pressButton('OK');
}
