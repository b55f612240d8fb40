import type {Clock} from '@jobsite/core/radio';

/** Runs at real speed, as sockets and disks do, and can also jump ahead. */
export class SkippingClock implements Clock {
  private offsetMs: number;
  private readonly tasks = new Set<{dueAt: number; fire: () => void}>();

  constructor(startAt = Date.now()) {
    this.offsetMs = startAt - Date.now();
  }

  now() {
    return Date.now() + this.offsetMs;
  }

  after(ms: number, run: () => void) {
    const cancel = () => {
      clearTimeout(timer);
      this.tasks.delete(task);
    };
    const fire = () => {
      cancel();
      run();
    };
    const task = {dueAt: this.now() + ms, fire};
    const timer = setTimeout(fire, ms);
    this.tasks.add(task);
    return cancel;
  }

  /** Jumps, and fires once each timer that the jump passed. */
  skip(ms: number) {
    this.offsetMs += ms;
    for (const task of [...this.tasks])
      if (task.dueAt <= this.now() && this.tasks.has(task)) task.fire();
  }
}
