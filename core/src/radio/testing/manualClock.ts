import type {Clock} from '../ports';

/** Lets chains of promises that wait on no I/O run to their end. */
export async function settle() {
  for (let turn = 0; turn < 50; turn++) await Promise.resolve();
}

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  elapsedMs = 0;
  private readonly tasks = new Set<{dueMs: number; run: () => void}>();

  /** Changing `startedAt` is the user setting the device's time: timers are not moved. */
  constructor(public startedAt = Date.UTC(2026, 5, 1, 15)) {}

  get pendingTimers() {
    return this.tasks.size;
  }

  now() {
    return this.startedAt + this.elapsedMs;
  }

  after(ms: number, run: () => void) {
    const task = {dueMs: this.elapsedMs + Math.max(0, ms), run};
    this.tasks.add(task);
    return () => void this.tasks.delete(task);
  }

  async advance(ms: number) {
    const endMs = this.elapsedMs + ms;
    for (;;) {
      await settle();
      const [next] = [...this.tasks].sort((a, b) => a.dueMs - b.dueMs);
      if (!next || next.dueMs > endMs) break;
      this.tasks.delete(next);
      this.elapsedMs = next.dueMs;
      next.run();
    }
    this.elapsedMs = endMs;
  }
}
