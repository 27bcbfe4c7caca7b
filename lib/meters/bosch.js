// An event is 0xc0, command, length, payload, CRC. A reply is status, length, payload, CRC.
import { convertMetresToMm, expandUuid, readFloat32 } from './protocol';

const EVENT_MARKER = 0xc0;
const SUCCESS_STATUS = 0x00;
const SYNC_COMMAND = 0x55;
const CRC_INITIAL_VALUE = 0xaa;
const CRC_POLYNOMIAL = 0xa6;

const MEASUREMENT_PAYLOAD_LENGTH = 16;
const MEASUREMENT_FRAME_LENGTH = 20;
const MODE_OFFSET = 3;
const VALUE_OFFSET = 7;
// Single and continuous length. The other modes are areas, volumes, angles, key presses and errors.
const LENGTH_MODES = [1, 2];

function calculateCrc(bytes) {
  let crc = CRC_INITIAL_VALUE;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x80 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xff;
    }
  }
  return crc;
}

function hasValidCrc(frame) {
  return calculateCrc(frame.subarray(0, -1)) === frame[frame.length - 1];
}

function isMeasurementEvent(frame) {
  return (
    frame.length === MEASUREMENT_FRAME_LENGTH &&
    frame[0] === EVENT_MARKER &&
    frame[1] === SYNC_COMMAND
  );
}

/** Returns the length in one frame as whole millimetres, or null if it holds no distance. */
export function parseBoschFrame(frame) {
  if (!isMeasurementEvent(frame) || !hasValidCrc(frame)) return null;
  if (!LENGTH_MODES.includes(frame[MODE_OFFSET] >> 2)) return null;
  return convertMetresToMm(readFloat32(frame, VALUE_OFFSET));
}

/** A byte that starts no valid frame is skipped, so the stream recovers from a lost packet. */
function splitFrames(bytes) {
  const frames = [];
  let remainder = bytes;
  while (remainder.length >= 3) {
    const headerLength = remainder[0] === EVENT_MARKER ? 3 : 2;
    const payloadLength = remainder[headerLength - 1];
    const frameLength = headerLength + payloadLength + 1;
    const isHeaderPlausible = payloadLength <= MEASUREMENT_PAYLOAD_LENGTH;
    if (isHeaderPlausible && remainder.length < frameLength) break;

    const frame = remainder.subarray(0, frameLength);
    const isFrameValid = isHeaderPlausible && hasValidCrc(frame);
    if (isFrameValid) frames.push(frame);
    remainder = remainder.subarray(isFrameValid ? frameLength : 1);
  }
  return { frames, remainder };
}

const PROTOCOL = {
  splitFrames,
  parseFrame: parseBoschFrame,
  startCommand: Uint8Array.of(EVENT_MARKER, SYNC_COMMAND, 0x02, 0x01, 0x00, 0x1a),
  isStartConfirmation: (frame) => frame[0] === SUCCESS_STATUS || isMeasurementEvent(frame),
};

export const BOSCH_PROFILES = [
  // GLM 50-27 C, GLM 50-27 CG and GLM 120 C.
  {
    ...PROTOCOL,
    namePattern: /^(Bosch )?GLM/i,
    serviceUuid: '02a6c0d0-0451-4000-b000-fb3210111989',
    characteristicUuid: '02a6c0d1-0451-4000-b000-fb3210111989',
  },
  // GLM 50 C.
  {
    ...PROTOCOL,
    namePattern: /^Bosch GLM/i,
    serviceUuid: '00005301-0000-0041-5253-534f46540000',
    characteristicUuid: '00004301-0000-0041-5253-534f46540000',
  },
  // AdvancedDistance 50C and GLM 100-25 C.
  {
    ...PROTOCOL,
    namePattern: /^(AD 50C|GLM100-)/i,
    serviceUuid: expandUuid('fde8'),
    characteristicUuid: '02a6c0d2-0451-4000-b000-fb3210111989',
  },
];
