import { createDeviceServices } from '../services';
import { createFakeBilling } from './fakes/createFakeBilling';

/** The services of a development build: the real ones, except billing. */
export async function createPhoneServices() {
  return { ...createDeviceServices(), billing: createFakeBilling() };
}
