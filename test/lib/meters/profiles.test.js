import { findProfile, isMeterAdvertisement } from '../../../lib/meters/profiles';
import { CHARACTERISTICS } from '../../support/meterFrames';

test.each([
  'Bosch GLM50C x1234',
  'AD 50C x9115',
  'GLM100-25C',
  'DISTO D2 123',
  'Mileseey P7',
  'Suaoki P7',
  'Laser Distance Meter',
  'M120',
])('recognises the name %s', (name) => {
  expect(isMeterAdvertisement({ name, serviceUuids: [] })).toBe(true);
});

test.each(['Headphones', 'M1200', null])('does not recognise the name %s', (name) => {
  expect(isMeterAdvertisement({ name, serviceUuids: [] })).toBe(false);
});

test('does not recognise another device by the generic Mileseey service', () => {
  const serviceUuids = [CHARACTERISTICS.mileseey.serviceUUID];

  expect(isMeterAdvertisement({ name: 'Scale', serviceUuids })).toBe(false);
});

test('prefers the X series characteristic when a DISTO has both', () => {
  const profile = findProfile([CHARACTERISTICS.distoD, CHARACTERISTICS.distoX]);

  expect(profile.characteristicUuid).toBe(CHARACTERISTICS.distoX.uuid);
});
