// A frame is ASCII such as "1.234m", possibly padded with whitespace or NUL.
import { convertMetresToMm, expandUuid } from './protocol';

// An "m" ends a frame unless it starts another unit, such as "mm" or "m2". So do feet and inches.
const FRAME_END = /m(?=$|[\s\0]|\d+\.)|ft|in|['"]/g;
const OTHER_UNIT_FRAME = /\d ?(mm|cm|ft|in|['"])$/;
const LENGTH_FRAME = /^[\s\0]*(\d+\.\d+) ?m$/;

function parseFrame(frame) {
  const match = LENGTH_FRAME.exec(String.fromCharCode(...frame));
  return match ? convertMetresToMm(Number(match[1])) : null;
}

function splitFrames(bytes) {
  const frames = [];
  let startIndex = 0;
  for (const match of String.fromCharCode(...bytes).matchAll(FRAME_END)) {
    const endIndex = match.index + match[0].length;
    frames.push(bytes.subarray(startIndex, endIndex));
    startIndex = endIndex;
  }
  return { frames, remainder: bytes.subarray(startIndex) };
}

export const MILESEEY_PROFILE = {
  namePattern: /^(Mileseey|Suaoki P7|Laser Distance Meter|M120$)/i,
  serviceUuid: expandUuid('ffb0'),
  isServiceGeneric: true,
  characteristicUuid: expandUuid('ffb2'),
  splitFrames,
  parseFrame,
  hasOtherUnit: (frame) => OTHER_UNIT_FRAME.test(String.fromCharCode(...frame)),
};
