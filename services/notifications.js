import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

const CHANNEL_ID = 'reminders';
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

/** With Android's "Alarms & reminders" off, expo-notifications sets an inexact alarm unannounced. */
async function canScheduleExactly() {
  return Platform.OS !== 'android' || canScheduleExactAlarms();
}

export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
  return {
    canScheduleExactly,
    openExactAlarmSettings: () => openSettings('alarms'),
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
