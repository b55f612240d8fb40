import type {Clock} from './ports';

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
    if (roundTripMs < 0) return;
    const offsetMs = Math.round(Date.parse(serverTime) + roundTripMs / 2 - this.clock.now());
    // A slow reading is vague, and can still show that a clock is minutes out.
    const doubtMs = Math.max(TOLERANCE_MS, roundTripMs);
    if (Math.abs(offsetMs - this.offsetMs) > doubtMs) this.offsetMs = offsetMs;
  }
}
