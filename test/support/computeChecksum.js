import { createHash } from 'node:crypto';

export async function computeChecksum(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}
