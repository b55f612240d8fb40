import type {Report} from '@jobsite/core/rules';

/** Voice waits for one slice. */
const SLICE_MS = 0.5;
/** The rest is kept for other work. Fixes that wait together cost less each, so few are shed. */
const SHARE_OF_THE_LOOP = 0.2;
/** A slice that the whole process stalled in must not hold exits back for five times as long. */
const MOST_REST_MS = 100;
/** More than a second of the quickest phone's. When the node is behind, older ones are shed. */
const FIXES_PER_PERSON = 16;

/** Lets fixes wait their turn, one report for each person. */
export class FixQueue<Sender> {
  private readonly waiting = new Map<Sender, Report>();
  /** When the work done so far will have been no more than its share. */
  private restedAt = 0;

  constructor(private readonly take: (sender: Sender, report: Report) => void) {}

  add(sender: Sender, report: Report): void {
    if (this.waiting.size === 0) this.workSoon();
    const earlier = this.waiting.get(sender);
    const fixes = earlier
      ? earlier.fixes.concat(report.fixes).slice(-FIXES_PER_PERSON)
      : report.fixes;
    this.waiting.set(sender, {fixes, background: report.background});
  }

  private workSoon(): void {
    const askedAt = performance.now();
    const restMs = this.restedAt - askedAt;
    if (restMs < 1) setImmediate(() => this.work(askedAt));
    else setTimeout(() => this.work(this.restedAt), restMs);
  }

  private work(dueAt: number): void {
    const startedAt = performance.now();
    // Where the loop's turns are long, a short slice in each would be far less than the share.
    const sliceMs = Math.max(SLICE_MS, (startedAt - dueAt) * SHARE_OF_THE_LOOP);
    let spentMs = 0;
    for (const [sender, report] of this.waiting) {
      this.waiting.delete(sender);
      this.take(sender, report);
      spentMs = performance.now() - startedAt;
      if (spentMs > sliceMs) break;
    }
    const restedAt = Math.max(this.restedAt, dueAt) + spentMs / SHARE_OF_THE_LOOP;
    this.restedAt = Math.min(restedAt, startedAt + spentMs + MOST_REST_MS);
    if (this.waiting.size > 0) this.workSoon();
  }
}
