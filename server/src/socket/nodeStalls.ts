const TICK_MS = 25;
/** Timers are always a little late. */
const TOLERANCE_MS = 5;

let totalMs = 0;
let tickedAt = performance.now();

/** A running total of the time that this process has been too busy to read its sockets. */
export function nodeStalledMs(): number {
  return totalMs + Math.max(0, performance.now() - tickedAt - TICK_MS - TOLERANCE_MS);
}

setInterval(() => {
  totalMs = nodeStalledMs();
  tickedAt = performance.now();
}, TICK_MS).unref();
