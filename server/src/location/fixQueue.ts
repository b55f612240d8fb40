import type {Report} from '@jobsite/core/rules';

/** Voice waits for one slice, and a transaction for one at each of its statements. */
const SLICE_MS = 0.5;
/** More than a second of the quickest phone's. When the node is behind, older ones are shed. */
const FIXES_PER_PERSON = 16;

/** Lets fixes wait their turn, one report for each person. */
export class FixQueue<Sender> {
  private readonly waiting = new Map<Sender, Report>();

  constructor(private readonly take: (sender: Sender, report: Report) => void) {}

  add(sender: Sender, report: Report): void {
    if (this.waiting.size === 0) setImmediate(this.work);
    const earlier = this.waiting.get(sender);
    const fixes = earlier
      ? earlier.fixes.concat(report.fixes).slice(-FIXES_PER_PERSON)
      : report.fixes;
    this.waiting.set(sender, {fixes, background: report.background});
  }

  private readonly work = (): void => {
    const endsAt = performance.now() + SLICE_MS;
    for (const [sender, report] of this.waiting) {
      if (performance.now() > endsAt) return void setImmediate(this.work);
      this.waiting.delete(sender);
      this.take(sender, report);
    }
  };
}
