// What the protocols of all meters share.

// The packets of one frame arrive within a few connection intervals. An older fragment belongs to a
// lost frame, and would corrupt the next one in a protocol that has no checksum.
const FRAGMENT_TIMEOUT_MS = 500;
// Longer than any frame. It bounds the work per packet when a stream never ends a frame.
const MAX_FRAGMENT_LENGTH = 64;

/** Returns appendPacket(packet, receivedAtMs), which returns the frames that packet completes. */
export function createFrameAssembler(profile) {
  let fragment = [];
  let fragmentReceivedAtMs = 0;

  return function appendPacket(packet, receivedAtMs) {
    if (receivedAtMs - fragmentReceivedAtMs > FRAGMENT_TIMEOUT_MS) fragment = [];
    const { frames, remainder } = profile.splitFrames(Uint8Array.of(...fragment, ...packet));
    fragment = remainder.slice(-MAX_FRAGMENT_LENGTH);
    fragmentReceivedAtMs = receivedAtMs;
    return frames;
  };
}

/** Returns whole millimetres, rounded half-up, or null if metres is not finite. */
export function convertMetresToMm(metres) {
  if (!Number.isFinite(metres)) return null;
  // float32 stores 0.8605 as 0.86049998. Quantising to 0.01 mm first restores the tie.
  const hundredthsOfMm = Math.round(metres * 100000);
  return Math.floor((hundredthsOfMm + 50) / 100);
}

/** Reads the little-endian float32 at offset of a Uint8Array. */
export function readFloat32(bytes, offset) {
  return new DataView(bytes.buffer, bytes.byteOffset).getFloat32(offset, true);
}

/** Returns the 128-bit form of a 16-bit Bluetooth UUID such as 'ffb0'. */
export function expandUuid(shortUuid) {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
