import * as Linking from 'expo-linking';

export function openUrl(url) {
  return Linking.openURL(url);
}

export function openSystemSettings() {
  return Linking.openSettings();
}
