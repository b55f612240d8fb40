import {DAY_MS, MINUTE_MS, SECOND_MS} from '@jobsite/core/protocol';

/** GPS counts weeks in ten bits, and some old receivers never learned that the count wrapped. */
const ROLLOVER_MS = 1024 * 7 * DAY_MS;
/** Two fixes this far apart can show that the receiver is running. */
const SPAN_MS = {least: 2 * SECOND_MS, most: 2 * MINUTE_MS};
const LARGEST_JITTER_MS = 10 * SECOND_MS;

export interface Clocks {
  device(): number;
  server(): number;
}

/**
 * Puts the receiver's times on this device's clock. A fix is stamped by the satellites or by the
 * phone, and either may be wrong, so one fix cannot tell a wrong clock from an old position. A run
 * of them can: a cached fix stands still, and a running receiver keeps step with the clock.
 */
export class ReceiverClock {
  private run: {stamp: number; lagMs: number} | null = null;
  /** How far a running receiver was last seen to be behind this device. */
  private skewMs: number | null = null;
  private newest: {stamp: number; takenAt: number} | null = null;

  constructor(private readonly clocks: Clocks) {}

  /** When the fix that has just arrived with this stamp was taken. Of a batch, pass the newest. */
  takenAt(stamp: number): number {
    const now = this.clocks.device();
    this.observe(stamp, now - stamp);
    let takenAt = Math.min(now, stamp + (this.skewMs ?? this.leastSkewMs(stamp)));
    // The same fix can come again, by another route or from the cache, and is no newer for it.
    if (this.newest?.stamp === stamp) takenAt = Math.min(takenAt, this.newest.takenAt);
    this.newest = {stamp, takenAt};
    return takenAt;
  }

  private observe(stamp: number, lagMs: number): void {
    const spanMs = stamp - (this.run?.stamp ?? -Infinity);
    if (spanMs >= 0 && spanMs < SPAN_MS.least) return;
    const jitterMs = Math.abs(lagMs - (this.run?.lagMs ?? Infinity));
    const keptStep = jitterMs <= Math.min(spanMs / 3, LARGEST_JITTER_MS);
    if (keptStep && spanMs <= SPAN_MS.most) this.skewMs = lagMs;
    this.run = {stamp, lagMs};
  }

  /** Until a run has shown which clock stamps the fixes, a fix is as old as either would make it. */
  private leastSkewMs(stamp: number): number {
    const {device, server} = this.clocks;
    const rollovers = Math.round((server() - stamp) / ROLLOVER_MS);
    return rollovers * ROLLOVER_MS + Math.min(0, device() - server());
  }
}
