import type {Clock} from './ports';

/** A reading that took longer than this says more about the link than about the time. */
const SLOWEST_ROUND_TRIP_MS = 1000;
/** Smaller corrections are noise, and would let one fix be dated before the one it follows. */
const TOLERANCE_MS = 500;

/** This device's clock, corrected by the server's. */
export class ServerClock {
  private offsetMs = 0;

  constructor(private readonly clock: Clock) {}

  now(): number {
    return this.clock.now() + this.offsetMs;
  }

  correct(serverTime: string, roundTripMs: number): void {
    if (roundTripMs < 0 || roundTripMs > SLOWEST_ROUND_TRIP_MS) return;
    const offsetMs = Math.round(Date.parse(serverTime) + roundTripMs / 2 - this.clock.now());
    if (Math.abs(offsetMs - this.offsetMs) > TOLERANCE_MS) this.offsetMs = offsetMs;
  }
}
