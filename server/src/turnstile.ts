import {performance} from 'node:perf_hooks';
import {setImmediate as nextTurn} from 'node:timers/promises';

/** A phone or two can arrive together by chance. */
const RUSH_PASSES = 4;

/** Lets one newcomer through each turn of the event loop, so that voice goes out between them. */
export class Turnstile {
  private last = Promise.resolve();
  private loopIdleMs = 0;
  private passesSinceIdle = 0;

  pass(): Promise<void> {
    return (this.last = this.last.then(async () => {
      await nextTurn();
      this.forgetIfIdled();
      this.passesSinceIdle++;
    }));
  }

  /** Whether newcomers keep coming, with no idle moment between them. */
  isRushed(): boolean {
    this.forgetIfIdled();
    return this.passesSinceIdle >= RUSH_PASSES;
  }

  private forgetIfIdled(): void {
    const {idle} = performance.eventLoopUtilization();
    if (idle !== this.loopIdleMs) this.passesSinceIdle = 0;
    this.loopIdleMs = idle;
  }
}
