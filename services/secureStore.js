import { getItemAsync, setItemAsync } from 'expo-secure-store';

export function getItem(key) {
  return getItemAsync(key);
}

export function setItem(key, value) {
  return setItemAsync(key, value);
}
