import type {Report} from '@jobsite/core/rules';

/** Voice waits for one slice. It lasts as long as other work has just had, so that neither starves. */
const SLICE_MS = {least: 0.5, most: 5};
/** More than a second of the quickest phone's. When the node is behind, older ones are shed. */
const FIXES_PER_PERSON = 16;

/** Lets fixes wait their turn, one report for each person. */
export class FixQueue<Sender> {
  private readonly waiting = new Map<Sender, Report>();
  private pausedAt = 0;

  constructor(private readonly take: (sender: Sender, report: Report) => void) {}

  add(sender: Sender, report: Report): void {
    if (this.waiting.size === 0) {
      const now = performance.now();
      const isAlone = now - this.pausedAt > SLICE_MS.least;
      this.pausedAt = now;
      // A turn of the loop costs about as much as a fix.
      if (isAlone) return this.take(sender, report);
      setImmediate(this.work);
    }
    const earlier = this.waiting.get(sender);
    const fixes = earlier
      ? earlier.fixes.concat(report.fixes).slice(-FIXES_PER_PERSON)
      : report.fixes;
    this.waiting.set(sender, {fixes, background: report.background});
  }

  private readonly work = (): void => {
    const now = performance.now();
    const endsAt = now + Math.min(Math.max(now - this.pausedAt, SLICE_MS.least), SLICE_MS.most);
    for (const [sender, report] of this.waiting) {
      this.pausedAt = performance.now();
      if (this.pausedAt > endsAt) return void setImmediate(this.work);
      this.waiting.delete(sender);
      this.take(sender, report);
    }
  };
}
