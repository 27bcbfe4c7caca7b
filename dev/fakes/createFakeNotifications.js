import minBy from 'lodash/minBy';

const IOS_PENDING_LIMIT = 64;
// setTimeout overflows above this delay and fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Delivers reminders on timers, and rejects what iOS would reject or drop. status is the initial
 * permission, and promptAnswer the status after the prompt. onStateChange receives the options that
 * recreate the current state.
 */
export function createFakeNotifications({
  status = 'undetermined',
  promptAnswer = 'granted',
  isExact = true,
  pendingReminders = [],
  onStateChange,
} = {}) {
  const pendingById = new Map();
  const deliveryListeners = new Set();
  const tapListeners = new Set();
  let launchAppointmentId = null;

  function reportState() {
    onStateChange?.({
      status: fake.status,
      isExact: fake.isExact,
      pendingReminders: fake.listPendingReminders(),
    });
  }

  function setState(changes) {
    Object.assign(fake, changes);
    reportState();
  }

  function removeReminder(notificationId) {
    clearTimeout(pendingById.get(notificationId)?.timeoutId);
    pendingById.delete(notificationId);
    reportState();
  }

  function deliverReminder(reminder) {
    removeReminder(reminder.notificationId);
    fake.deliveredReminders.push(reminder);
    deliveryListeners.forEach((listener) => listener());
  }

  function startTimer(reminder) {
    const delayMs = reminder.date - Date.now();
    const timeoutId =
      delayMs > MAX_TIMEOUT_MS
        ? setTimeout(startTimer, MAX_TIMEOUT_MS, reminder)
        : setTimeout(deliverReminder, delayMs, reminder);
    pendingById.set(reminder.notificationId, { reminder, timeoutId });
  }

  function tapNextReminder() {
    const reminder = minBy(fake.listPendingReminders(), 'date');
    if (reminder) fake.tapReminder(reminder);
  }

  const fake = {
    canScheduleExactly: async () => fake.isExact,
    async openExactAlarmSettings() {
      fake.exactAlarmSettingsOpenCount += 1;
    },
    async registerChannel(name) {
      fake.channelName = name;
    },
    getPermission: async () => ({ status: fake.status, canAskAgain: fake.status !== 'denied' }),
    async requestPermission() {
      fake.promptCount += 1;
      setState({ status: promptAnswer });
    },
    async scheduleReminder(reminder) {
      removeReminder(reminder.notificationId);
      if (reminder.date <= Date.now()) {
        throw new Error(`date must be in the future, got ${reminder.date.toISOString()}`);
      }
      if (pendingById.size === IOS_PENDING_LIMIT) {
        throw new Error(`at most ${IOS_PENDING_LIMIT} reminders can be pending`);
      }
      startTimer(reminder);
      reportState();
    },
    cancelReminder: async (notificationId) => removeReminder(notificationId),
    listScheduledIds: async () => [...pendingById.keys()],
    subscribeToDeliveries: (listener) => addListener(deliveryListeners, listener),
    subscribeToTaps(listener) {
      if (launchAppointmentId) listener(launchAppointmentId);
      launchAppointmentId = null;
      return addListener(tapListeners, listener);
    },

    // The properties below are for tests and the dev menu.
    status,
    isExact,
    promptCount: 0,
    exactAlarmSettingsOpenCount: 0,
    deliveredReminders: [],
    listPendingReminders: () => [...pendingById.values()].map(({ reminder }) => reminder),
    /** Without a listener, the tap is kept for the next launch. */
    tapReminder({ appointmentId }) {
      if (tapListeners.size === 0) launchAppointmentId = appointmentId;
      tapListeners.forEach((listener) => listener(appointmentId));
    },
    menuItems: [
      { label: 'Reminders: tap the next one', onPress: tapNextReminder },
      { label: 'Reminders: deny permission', onPress: () => setState({ status: 'denied' }) },
      { label: 'Reminders: grant permission', onPress: () => setState({ status: 'granted' }) },
      { label: 'Reminders: deny exact alarms', onPress: () => setState({ isExact: false }) },
      { label: 'Reminders: allow exact alarms', onPress: () => setState({ isExact: true }) },
    ],
  };
  for (const reminder of pendingReminders)
    startTimer({ ...reminder, date: new Date(reminder.date) });
  return fake;
}
