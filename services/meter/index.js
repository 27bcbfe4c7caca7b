export function createMeter() {
  return {};
}
