import { createDeviceServices } from '../services';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeMeter } from './fakes/createFakeMeter';
import { createPersistentFake } from './fakes/createPersistentFake';

/**
 * The services of a development build: the real ones, except billing and, when the environment has
 * EXPO_PUBLIC_FAKE_METER=1, the meter.
 */
export async function createPhoneServices() {
  return {
    ...createDeviceServices(),
    billing: await createPersistentFake('billing', createFakeBilling),
    ...(process.env.EXPO_PUBLIC_FAKE_METER === '1' && { meter: createFakeMeter() }),
  };
}
