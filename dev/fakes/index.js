import { createFakeBilling } from './createFakeBilling';
import { createFakeCamera } from './createFakeCamera';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLinking } from './createFakeLinking';
import { createFakeMeter } from './createFakeMeter';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePrinting } from './createFakePrinting';
import { createFakeSharing } from './createFakeSharing';
import FakeDateTimePicker from './FakeDateTimePicker';
import FakeSignatureCanvas from './FakeSignatureCanvas';

/** The fakes that the browser preview and the Jest tests share. */
export function createFakeDeviceServices() {
  return {
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    DateTimePicker: FakeDateTimePicker,
    linking: createFakeLinking(),
    meter: createFakeMeter(),
    notifications: createFakeNotifications(),
    printing: createFakePrinting(),
    secureStore: createFakeKeyValueStore(),
    sharing: createFakeSharing(),
    SignatureCanvas: FakeSignatureCanvas,
  };
}
