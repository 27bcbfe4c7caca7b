import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import SignatureCanvas from 'react-native-signature-canvas';
import * as backupFiles from './backupFiles';
import { createBilling } from './billing';
import * as camera from './camera';
import { createDeviceDatabase } from './database';
import DateTimePicker from './DateTimePicker';
import * as files from './files';
import * as graphics from './graphics';
import * as images from './images';
import { createMeter } from './meter';
import { createNotifications } from './notifications';
import * as printing from './printing';
import * as sharing from './sharing';
import {
  clipboard,
  computeChecksum,
  documentPicker,
  haptics,
  localization,
  scheduler,
} from './system';

/** Returns the device adapters that features reach through useServices(). */
export function createDeviceServices() {
  return {
    backupFiles,
    billing: createBilling(),
    camera,
    clipboard,
    computeChecksum,
    createId: randomUUID,
    database: createDeviceDatabase(),
    DateTimePicker,
    documentPicker,
    files,
    graphics,
    haptics,
    images,
    linking: { openUrl: openURL, openSystemSettings: openSettings },
    localization,
    meter: createMeter(),
    notifications: createNotifications(),
    preferences: AsyncStorage,
    printing,
    scheduler,
    secureStore: { getItem: getItemAsync, setItem: setItemAsync },
    sharing,
    SignatureCanvas,
  };
}
