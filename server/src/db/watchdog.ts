const SPELL_MS = 500;
/** Counting spells, and not time, forgives a stall of our own. */
const PATIENCE_SPELLS = 4;

/** Tells a hung server from a slow query, by asking it something trivial on the side. */
export class Watchdog {
  private readonly waiting = new Set<(error: Error) => void>();
  private readonly timer = setInterval(() => this.check(), SPELL_MS).unref();
  private isProbing = false;
  private unansweredSpells = 0;

  constructor(private readonly probe: () => Promise<unknown>) {}

  /** Rejects as soon as the server is found hung. `onLate` gets a result that comes after that. */
  guard<Result>(start: () => Promise<Result>, onLate?: (result: Result) => void): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.unansweredSpells > PATIENCE_SPELLS) return reject(hung());
      this.waiting.add(reject);
      start().then(
        result => (this.waiting.delete(reject) ? resolve(result) : onLate?.(result)),
        (error: unknown) => this.waiting.delete(reject) && reject(error),
      );
    });
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private check(): void {
    if (this.waiting.size === 0 && this.unansweredSpells === 0) return;
    if (++this.unansweredSpells > PATIENCE_SPELLS) {
      for (const reject of this.waiting) reject(hung());
      this.waiting.clear();
    }
    if (this.isProbing) return;
    this.isProbing = true;
    void this.probe()
      .then(() => (this.unansweredSpells = 0))
      .catch(() => undefined)
      .finally(() => (this.isProbing = false));
  }
}

const hung = (): Error => new Error('The database does not answer');
