import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;
const FOREGROUND_BEHAVIOUR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Creates or renames the Android channel. Android 13 shows no permission prompt without one. */
async function registerChannel(name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/**
 * status is 'granted', 'denied' or 'undetermined'. Before the first request, Android 13 and later
 * report 'denied' with canAskAgain true.
 */
async function getPermission() {
  if (await isChannelBlocked()) return { status: 'denied', canAskAgain: false };
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  return { status, canAskAgain };
}

async function requestPermission() {
  await Notifications.requestPermissionsAsync();
}

/** Replaces any scheduled reminder with the same notificationId. */
async function scheduleReminder({ notificationId, appointmentId, title, body, date }) {
  await Notifications.scheduleNotificationAsync({
    identifier: notificationId,
    content: { title, body, sound: true, data: { appointmentId } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Calls listener when a reminder arrives while the app is open. Returns the unsubscriber. */
function subscribeToDeliveries(listener) {
  const subscription = Notifications.addNotificationReceivedListener(() => listener());
  return () => subscription.remove();
}

/** Calls listener(appointmentId) for each tap, including the one that launched the app. */
function subscribeToTaps(listener) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data.appointmentId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

function openExactAlarmSettings() {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
  return {
    // expo-notifications cannot read the state of this setting.
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSettings,
    registerChannel,
    getPermission,
    requestPermission,
    scheduleReminder,
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    listScheduledIds,
    subscribeToDeliveries,
    subscribeToTaps,
  };
}
