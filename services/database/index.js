import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './createDatabase';

export function createDeviceDatabase() {
  return createDatabase(() => openDatabaseAsync('esquadro.db'));
}
