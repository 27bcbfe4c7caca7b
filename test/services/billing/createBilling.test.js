import { Platform } from 'react-native';
import storeBilling from '../../../modules/store-billing';
import { createBilling } from '../../../services/billing';

jest.mock('../../../modules/store-billing', () => ({ addListener: jest.fn() }));

test('uses the store of the platform', () => {
  expect(createBilling().managementUrl).toContain(
    Platform.select({ ios: 'apple.com', android: 'google.com' }),
  );
});

test('relays the native purchase event', () => {
  const listener = jest.fn();
  createBilling().subscribe(listener);
  const [eventName, emitEvent] = storeBilling.addListener.mock.calls[0];

  emitEvent();

  expect(eventName).toBe('onPurchasesUpdated');
  expect(listener).toHaveBeenCalledTimes(1);
});
