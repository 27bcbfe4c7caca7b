import { createFakeBilling } from './createFakeBilling';
import { createFakeLinking } from './createFakeLinking';
import { createFakePrinting } from './createFakePrinting';
import { createFakeSharing } from './createFakeSharing';

/** The fakes that the browser preview and the Jest tests share. */
export function createFakeDeviceServices() {
  return {
    billing: createFakeBilling(),
    linking: createFakeLinking(),
    printing: createFakePrinting(),
    sharing: createFakeSharing(),
  };
}
