import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';
import { createNotifications } from '../../services/notifications';

// The enum values are those of expo-notifications 57.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('react-native-permissions', () => ({ canScheduleExactAlarms: jest.fn() }));

const RESPONSE = { notification: { request: { content: { data: { appointmentId: 'a1' } } } } };
const isAndroid = Platform.OS === 'android';
let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  notifications = createNotifications();
});

test('shows a reminder while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('schedules a reminder with a date trigger on the reminders channel', async () => {
  const date = new Date('2027-01-12T09:00');

  await notifications.scheduleReminder({
    notificationId: 'n1',
    appointmentId: 'a1',
    title: 'Title',
    body: 'Body',
    date,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'Title', body: 'Body', sound: true, data: { appointmentId: 'a1' } },
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

test('registers a high-importance channel on Android only', async () => {
  const expectedCalls = isAndroid ? [['reminders', { name: 'Lembretes', importance: 6 }]] : [];

  await notifications.registerChannel('Lembretes');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test("returns the system's permission", async () => {
  const expectedPermission = { status: 'denied', canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue({ ...expectedPermission, granted: false });

  expect(await notifications.getPermission()).toEqual(expectedPermission);
});

test('treats a blocked channel as denied permission on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  const { status } = await notifications.getPermission();

  expect(status).toBe(isAndroid ? 'denied' : 'granted');
});

test('reports a delivery', () => {
  const listener = jest.fn();
  notifications.subscribeToDeliveries(listener);
  const [emitNotification] = Notifications.addNotificationReceivedListener.mock.lastCall;

  emitNotification(RESPONSE.notification);

  expect(listener).toHaveBeenCalledWith();
});

test('reports the appointmentId of a tapped reminder', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(listener).toHaveBeenCalledWith('a1');
});

test('reports the tap that launched the app to the first subscription only', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['a1']]);
});

test.each([
  [true, true],
  [false, !isAndroid],
])(
  'with the exact alarm permission %s, canScheduleExactly is %s',
  async (isGranted, expectedValue) => {
    canScheduleExactAlarms.mockResolvedValue(isGranted);

    expect(await notifications.canScheduleExactly()).toBe(expectedValue);
  },
);
