// A frame starts with float32 metres, and has no header or checksum.
import { convertMetresToMm, readFloat32 } from './protocol';

const D_SERIES_FRAME_LENGTH = 4;
const X_SERIES_FRAME_LENGTH = 20;
// Display unit codes 0 to 3 are the metre formats.
const MAX_METRE_UNIT_CODE = 3;

/** Returns the length in one frame as whole millimetres, or null if it holds no distance. */
export function parseDistoFrame(frame) {
  if (![D_SERIES_FRAME_LENGTH, X_SERIES_FRAME_LENGTH].includes(frame.length)) return null;
  return convertMetresToMm(readFloat32(frame, 0));
}

function splitFrames(bytes, frameLength) {
  const frames = [];
  let remainder = bytes;
  while (remainder.length >= frameLength) {
    frames.push(remainder.subarray(0, frameLength));
    remainder = remainder.subarray(frameLength);
  }
  return { frames, remainder };
}

function createProfile(characteristicUuid, frameLength) {
  return {
    namePattern: /^DISTO/i,
    serviceUuid: '3ab10100-f831-4395-b29d-570977d5bf94',
    characteristicUuid,
    splitFrames: (bytes) => splitFrames(bytes, frameLength),
    parseFrame: parseDistoFrame,
    unitCharacteristicUuid: '3ab10102-f831-4395-b29d-570977d5bf94',
    isMetreUnit: ([lowByte, highByte]) => lowByte + highByte * 256 <= MAX_METRE_UNIT_CODE,
  };
}

// The X series comes first: a meter with both characteristics is read through that one only.
export const DISTO_PROFILES = [
  createProfile('3ab1010d-f831-4395-b29d-570977d5bf94', X_SERIES_FRAME_LENGTH),
  createProfile('3ab10101-f831-4395-b29d-570977d5bf94', D_SERIES_FRAME_LENGTH),
];
