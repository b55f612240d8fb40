import type {Cancel, Clock} from './ports';

/** Holds one pending task at most, so that no state leaves an old one behind. */
export class Timer {
  private cancel: Cancel | null = null;

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.cancel !== null;
  }

  set(ms: number, run: () => void): void {
    this.clear();
    this.cancel = this.clock.after(ms, () => {
      this.cancel = null;
      run();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = null;
  }
}
