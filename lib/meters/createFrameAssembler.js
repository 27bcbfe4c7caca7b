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
