import { randomUUID } from 'node:crypto';
import { PICTURE_QUALITY } from '../../constants/storage';
import { createFakeDeviceServices } from '../../dev/fakes';
import { createFakeFiles } from '../../dev/fakes/createFakeFiles';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { computeChecksum } from './computeChecksum';
import { createTestDatabase } from './createTestDatabase';

export const PICKED_IMAGE_URI = `data:image/png;base64,${Buffer.from('picked image').toString('base64')}`;

/** Returns the services of a fresh install with an active subscription, on real SQLite. */
export async function createTestServices({ locale = 'en-US', ...overrides } = {}) {
  return {
    ...createFakeDeviceServices(),
    clipboard: { copyText: jest.fn().mockResolvedValue() },
    computeChecksum,
    createId: randomUUID,
    database: await createTestDatabase(),
    files: createFakeFiles(),
    // The context never comes, so a picture stays in progress.
    graphics: {
      getPictureQuality: () => PICTURE_QUALITY,
      createContext: () => new Promise(() => {}),
    },
    haptics: { playTick: jest.fn() },
    images: {
      pickImage: jest.fn().mockResolvedValue(PICKED_IMAGE_URI),
      normalizeImage: jest.fn(async (uri) => ({ uri, width: 800, height: 600 })),
    },
    localization: {
      listLocales: () => [locale],
      getRegionCode: () => locale.split('-')[1] ?? null,
    },
    preferences: createFakeKeyValueStore(),
    scheduler: { yieldControl: () => Promise.resolve() },
    ...overrides,
  };
}
