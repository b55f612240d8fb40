import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel, Clock} from '@jobsite/core/radio';
import type {Estimate} from '@jobsite/core/rules';

import {GAP_MS, type Situation, gapMs} from './cadence';

/** A fix older than this when its turn comes is followed by a new reading. */
const HELD_FIX_KEEPS_MS = 10 * SECOND_MS;

type Fix = Estimate & {takenAt: number};

export interface ReporterPorts {
  clock: Clock;
  situation(): Situation;
  /** Asks for a reading, which arrives through `offer`. A watch is silent while nothing moves. */
  askForFix(): void;
  report(fix: Fix): void;
}

/** Decides which of the receiver's fixes go to the server, and asks for one when none comes. */
export class Reporter {
  private reported: {fix: Fix; at: number} | null = null;
  private held: Fix | null = null;
  private cancelTimer: Cancel | null = null;
  private running = false;

  constructor(private readonly ports: ReporterPorts) {}

  /** Reports a new fix as soon as there is one, whatever went before. */
  start(): void {
    this.stop();
    this.running = true;
    this.ask();
  }

  stop(): void {
    this.running = false;
    this.reported = this.held = null;
    this.cancelTimer?.();
  }

  offer(fix: Fix): void {
    if (!this.running) return;
    const newest = this.held ?? this.reported?.fix;
    // One fix can come by two routes. After the clock is set back, only the newest seems to.
    const clockWentBack = newest && newest.takenAt > this.ports.clock.now();
    if (newest && fix.takenAt <= newest.takenAt && !clockWentBack) return;
    this.held = fix;
    this.review();
  }

  /** Call when the situation changes. */
  review(): void {
    if (!this.running) return;
    const {reported, held, ports} = this;
    const now = ports.clock.now();
    if (reported && reported.at <= now) {
      const waitMs = reported.at + gapMs(reported.fix, held, ports.situation()) - now;
      if (waitMs > 0) return this.reviewIn(waitMs);
    }
    if (!held) return this.ask();

    this.held = null;
    this.reported = {fix: held, at: now};
    // An old fix still tells where the phone was, but not where it is.
    if (now - held.takenAt > HELD_FIX_KEEPS_MS) this.ask();
    else this.reviewIn(gapMs(held, null, ports.situation()));
    ports.report(held);
  }

  private ask(): void {
    this.reviewIn(GAP_MS.waiting);
    this.ports.askForFix();
  }

  private reviewIn(ms: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.ports.clock.after(ms, () => this.review());
  }
}
