/** Most statements take a fifth of this. */
const PER_WAIT_MS = 0.5;
/** No voice is written meanwhile. */
const PER_TURN_MS = 2;

let waitedMs = 0;

/**
 * Gives another thread a moment to raise `flag`. A busy node's loop takes tens of milliseconds to
 * come round, which a transaction would otherwise wait at every statement, holding the one writer.
 */
export function waitBriefly(flag: Int32Array): void {
  if (waitedMs >= PER_TURN_MS) return;
  if (waitedMs === 0) setImmediate(() => (waitedMs = 0));
  const startedAt = performance.now();
  Atomics.wait(flag, 0, 0, PER_WAIT_MS);
  waitedMs += performance.now() - startedAt;
}
