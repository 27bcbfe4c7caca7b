import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as clipboard from './clipboard';
import { createDeviceDatabase } from './database';
import * as files from './files';
import * as haptics from './haptics';
import * as images from './images';
import * as linking from './linking';
import * as localization from './localization';
import * as printing from './printing';
import * as scheduler from './scheduler';
import * as sharing from './sharing';

/** Returns the device adapters that features reach through useServices(). */
export function createDeviceServices() {
  return {
    clipboard,
    createId: randomUUID,
    database: createDeviceDatabase(),
    files,
    haptics,
    images,
    linking,
    localization,
    preferences: AsyncStorage,
    printing,
    scheduler,
    sharing,
  };
}
