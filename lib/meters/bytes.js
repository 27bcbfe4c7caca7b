/** Reads the little-endian float32 at offset of a Uint8Array. */
export function readFloat32(bytes, offset) {
  return new DataView(bytes.buffer, bytes.byteOffset).getFloat32(offset, true);
}

/** Returns the 128-bit form of a 16-bit Bluetooth UUID such as 'ffb0'. */
export function expandUuid(shortUuid) {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
