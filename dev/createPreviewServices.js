import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as indexedDb from 'idb-keyval';
import { computeChecksum } from '../services/checksum';
import * as clipboard from '../services/clipboard';
import { createDeviceDatabase } from '../services/database';
import * as documentPicker from '../services/documentPicker';
import * as haptics from '../services/haptics';
import * as images from '../services/images';
import * as localization from '../services/localization';
import * as scheduler from '../services/scheduler';
import { createFakeDeviceServices } from './fakes';
import { createFakeBackupFiles } from './fakes/createFakeBackupFiles';
import { createFakeFiles } from './fakes/createFakeFiles';

/** The services of the browser preview: fakes for what a browser lacks, the real ones otherwise. */
export async function createPreviewServices() {
  const services = {
    ...createFakeDeviceServices(),
    backupFiles: createFakeBackupFiles(),
    clipboard,
    computeChecksum,
    createId: randomUUID,
    database: createDeviceDatabase(),
    documentPicker,
    files: createFakeFiles({
      entries: await indexedDb.entries(),
      onWrite: indexedDb.set,
      onDelete: indexedDb.del,
    }),
    haptics,
    images,
    localization,
    preferences: AsyncStorage,
    scheduler,
  };
  // The preview tests inspect and drive the fakes through this global.
  globalThis.previewServices = services;
  return services;
}
