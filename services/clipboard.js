import { setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  await setStringAsync(text);
}
