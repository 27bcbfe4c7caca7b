import { createDeviceServices } from '../services';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createFakeMeter } from './fakes/createFakeMeter';
import { createPersistentFake } from './fakes/createPersistentFake';

/**
 * The services of a development build: the real ones, except billing. In the environment,
 * EXPO_PUBLIC_REAL_STORE=1 keeps the real billing, and EXPO_PUBLIC_FAKE_METER=1 fakes the meter.
 */
export async function createPhoneServices() {
  const fakes = {};
  if (process.env.EXPO_PUBLIC_REAL_STORE !== '1') {
    fakes.billing = await createPersistentFake('billing', createFakeBilling);
  }
  if (process.env.EXPO_PUBLIC_FAKE_METER === '1') fakes.meter = createFakeMeter();
  return { ...createDeviceServices(), ...fakes, fakeServiceNames: Object.keys(fakes) };
}
