/*
 * A profile describes one meter protocol:
 *   namePattern                        matches the advertised name
 *   serviceUuid, characteristicUuid    where measurements arrive; lowercase and 128-bit
 *   isServiceGeneric                   optional; other kinds of device use serviceUuid too
 *   splitFrames(bytes)                 returns { frames, remainder }
 *   parseFrame(frame)                  returns whole millimetres, or null
 *   hasOtherUnit(frame)                optional; whether the frame is a length that is not in metres
 *   startCommand, isStartConfirmation  optional; written until a frame confirms it
 *   unitCharacteristicUuid, isMetreUnit  optional; a length counts only if the unit is metres
 */
import { BOSCH_PROFILES } from './bosch';
import { DISTO_PROFILES } from './disto';
import { MILESEEY_PROFILE } from './mileseey';

const PROFILES = [...BOSCH_PROFILES, ...DISTO_PROFILES, MILESEEY_PROFILE];

/** name may be null: some meters advertise only their service. */
export function isMeterAdvertisement({ name, serviceUuids }) {
  return PROFILES.some(
    (profile) =>
      profile.namePattern.test(name ?? '') ||
      (!profile.isServiceGeneric && serviceUuids.includes(profile.serviceUuid)),
  );
}

/** Returns the profile of a device with characteristics [{ serviceUUID, uuid }], or undefined. */
export function findProfile(characteristics) {
  return PROFILES.find((profile) =>
    characteristics.some(
      ({ serviceUUID, uuid }) =>
        serviceUUID === profile.serviceUuid && uuid === profile.characteristicUuid,
    ),
  );
}
