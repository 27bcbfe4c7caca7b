export function createFakeMeter() {
  return {};
}
