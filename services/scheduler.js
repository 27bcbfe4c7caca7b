const IDLE_TIMEOUT_MS = 50;

/** Resolves after pending UI work. setTimeout(0) waits a whole frame; setImmediate never yields. */
export function yieldControl() {
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
}
