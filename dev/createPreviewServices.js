import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as indexedDb from 'idb-keyval';
import noop from 'lodash/noop';
import { createDeviceDatabase } from '../services/database';
import * as images from '../services/images';
import {
  clipboard,
  computeChecksum,
  documentPicker,
  haptics,
  localization,
} from '../services/system';
import { createFakeDeviceServices } from './fakes';
import { createFakeBackupFiles } from './fakes/createFakeBackupFiles';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeFiles } from './fakes/createFakeFiles';
import { createFakeGraphics } from './fakes/createFakeGraphics';
import { createFakeNotifications } from './fakes/createFakeNotifications';
import { createPersistentFake } from './fakes/createPersistentFake';

// React Native runs an idle callback as soon as no other task is waiting, like this background task.
// A browser's waits for the next frame, which would make a sheet layout several times slower.
const PREVIEW_SCHEDULER = {
  yieldControl: () => globalThis.scheduler.postTask(noop, { priority: 'background' }),
};

/** The services of the browser preview: fakes for what a browser lacks, the real ones otherwise. */
export async function createPreviewServices() {
  const fakes = {
    ...createFakeDeviceServices(),
    backupFiles: createFakeBackupFiles(),
    billing: await createPersistentFake('billing', createFakeBilling),
    files: createFakeFiles({
      entries: await indexedDb.entries(),
      onWrite: indexedDb.set,
      onDelete: indexedDb.del,
    }),
    graphics: await createPersistentFake('graphics', createFakeGraphics),
    notifications: await createPersistentFake('notifications', createFakeNotifications),
    scheduler: PREVIEW_SCHEDULER,
    secureStore: AsyncStorage,
  };
  const services = {
    ...fakes,
    fakeServiceNames: Object.keys(fakes),
    clipboard,
    computeChecksum,
    createId: randomUUID,
    database: createDeviceDatabase(),
    documentPicker,
    haptics,
    images,
    localization,
    preferences: AsyncStorage,
  };
  // The preview tests inspect and drive the fakes through this global.
  globalThis.previewServices = services;
  return services;
}
