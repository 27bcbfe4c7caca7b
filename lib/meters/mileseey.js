// A frame is ASCII such as "1.234m", possibly padded with whitespace or NUL.
import { expandUuid } from './bytes';
import { convertMetresToMm } from './convertMetresToMm';

// An "m" ends a frame unless it starts another unit, such as "mm" or "m2".
const FRAME_END = /m(?=$|[\s\0]|\d+\.)/g;
const LENGTH_FRAME = /^[\s\0]*(\d+\.\d+) ?m$/;

function parseFrame(frame) {
  const match = LENGTH_FRAME.exec(String.fromCharCode(...frame));
  return match ? convertMetresToMm(Number(match[1])) : null;
}

function splitFrames(bytes) {
  const frames = [];
  let startIndex = 0;
  for (const { index } of String.fromCharCode(...bytes).matchAll(FRAME_END)) {
    frames.push(bytes.subarray(startIndex, index + 1));
    startIndex = index + 1;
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
};
