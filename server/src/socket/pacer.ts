import {performance} from 'node:perf_hooks';

const TICK_MS = 8;
/** While queues outlast their turns, as a large roster's do at shift start. */
const BACKLOG_TICK_MS = 3;
/** 6,000 writes a second, which keeps 5,000 maps moving, in slices of about a millisecond. */
const TURNS_PER_TICK = 48;
/** A busy node's ticks come late. It makes up for this many, so that maps keep moving. */
const MOST_TICKS_AT_ONCE = 2;

/** `later` wants another turn, as `more` does, but is in no hurry. */
export type TurnResult = 'done' | 'more' | 'later';

export interface TurnTaker {
  takeTurn(): TurnResult;
}

/** Spreads bulk writes over time, so that a map update never holds voice back for its whole length. */
export class Pacer {
  private readonly waiting = new Set<TurnTaker>();
  private running = false;
  private pausedAt = 0;

  request(taker: TurnTaker): void {
    this.waiting.add(taker);
    if (this.running) return;
    this.running = true;
    this.pausedAt = performance.now();
    setImmediate(this.tick);
  }

  private readonly tick = (): void => {
    const unfinished: TurnTaker[] = [];
    const ticks = (performance.now() - this.pausedAt) / TICK_MS;
    let turnsLeft = TURNS_PER_TICK * Math.min(Math.max(ticks, 1), MOST_TICKS_AT_ONCE);
    let pauseMs = TICK_MS;
    for (const taker of this.waiting) {
      if (--turnsLeft < 0) break;
      this.waiting.delete(taker);
      const result = taker.takeTurn();
      if (result !== 'done') unfinished.push(taker);
      if (result === 'more') pauseMs = BACKLOG_TICK_MS;
    }
    for (const taker of unfinished) this.waiting.add(taker);
    this.running = this.waiting.size > 0;
    this.pausedAt = performance.now();
    if (this.running) setTimeout(this.tick, pauseMs).unref();
  };
}
