import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import SignatureCanvas from 'react-native-signature-canvas';
import * as backupFiles from './backupFiles';
import { createBilling } from './billing';
import * as camera from './camera';
import { computeChecksum } from './checksum';
import * as clipboard from './clipboard';
import { createDeviceDatabase } from './database';
import DateTimePicker from './DateTimePicker';
import * as documentPicker from './documentPicker';
import * as files from './files';
import * as haptics from './haptics';
import * as images from './images';
import * as linking from './linking';
import * as localization from './localization';
import { createMeter } from './meter';
import { createNotifications } from './notifications';
import * as printing from './printing';
import * as scheduler from './scheduler';
import * as secureStore from './secureStore';
import * as sharing from './sharing';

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
    haptics,
    images,
    linking,
    localization,
    meter: createMeter(),
    notifications: createNotifications(),
    preferences: AsyncStorage,
    printing,
    scheduler,
    secureStore,
    sharing,
    SignatureCanvas,
  };
}
