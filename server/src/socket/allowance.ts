import type {ClientEvent} from '@jobsite/core/protocol';

const POINTS_PER_SECOND = 500;
const BURST_POINTS = 10_000;
const BYTES_PER_POINT = 256;

/** Per message, on top of its size. Speech spends about 65 points a second. */
export const COST: Record<ClientEvent['type'] | 'audio' | 'invalid', number> = {
  audio: 1,
  heartbeat: 1,
  key_down: 1,
  heard: 10,
  replay: 100,
  ping: 10,
  invalid: 10,
  watch: 25,
  key_up: 50,
};

/** One socket's rate limit: a single token bucket, from which dearer messages take more. */
export class Allowance {
  private points = BURST_POINTS;
  private refilledAt = performance.now();

  /** Returns false once the socket is flooding. */
  spend(cost: number, bytes: number): boolean {
    const now = performance.now();
    const refill = ((now - this.refilledAt) / 1000) * POINTS_PER_SECOND;
    this.refilledAt = now;
    this.points = Math.min(BURST_POINTS, this.points + refill) - cost - bytes / BYTES_PER_POINT;
    return this.points >= 0;
  }
}
