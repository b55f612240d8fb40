import type {Committed} from './events';

/** Two nodes' commits may be published out of order. A gap that lasts this long is a lost message. */
export const GAP_PATIENCE_MS = 1000;

interface Followed<Event> {
  /** Reads the stored state, and returns the events that bring what is held in line with it. */
  read(): Promise<{revision: number; events(): Event[]}>;
  apply(event: Event): void;
}

/** Applies one channel's commits in order, and reads the database after a gap. */
export class Follower<Event> {
  private revision = -1;
  private newestKnown = -1;
  private readonly early = new Map<number, Event[]>();
  private waiting: (PromiseWithResolvers<void> & {revision: number})[] = [];
  private patience: NodeJS.Timeout | undefined;

  constructor(private readonly followed: Followed<Event>) {}

  receive({revision, events}: Committed<Event>): void {
    if (revision > this.revision) this.early.set(revision, events);
    this.advance();
    this.expect(revision);
  }

  /** This revision is known to be committed. */
  expect(revision: number): void {
    this.newestKnown = Math.max(this.newestKnown, revision);
    const wanted = this.newestKnown;
    if (this.revision >= wanted) return;
    this.patience ??= setTimeout(async () => {
      // Should the database be away, the next commit or check starts this again.
      const isInStep = await this.catchUpTo(wanted).then(
        () => true,
        (error: unknown) => this.waiting.splice(0).forEach(({reject}) => reject(error)),
      );
      this.patience = undefined;
      if (isInStep) this.expect(this.newestKnown);
    }, GAP_PATIENCE_MS).unref();
  }

  /** Resolves once every commit that has been heard of is applied. */
  async inStep(): Promise<void> {
    if (this.revision >= this.newestKnown) return;
    const waiter = {revision: this.newestKnown, ...Promise.withResolvers<void>()};
    this.waiting.push(waiter);
    this.expect(waiter.revision);
    await waiter.promise;
  }

  /** Reads the database, unless this revision is applied already. */
  async catchUpTo(wanted: number): Promise<void> {
    if (this.revision >= wanted) return;
    const {revision, events} = await this.followed.read();
    if (revision <= this.revision) return;
    for (const earlier of this.early.keys()) if (earlier <= revision) this.early.delete(earlier);
    this.revision = revision - 1;
    this.receive({revision, events: events()});
  }

  private advance(): void {
    for (let events; (events = this.early.get(this.revision + 1));) {
      this.early.delete(this.revision + 1);
      for (const event of events) this.followed.apply(event);
      // Counted last, so that a commit which threw halfway is a gap, and is read again.
      this.revision += 1;
    }
    for (const {revision, resolve} of this.waiting) if (revision <= this.revision) resolve();
    this.waiting = this.waiting.filter(({revision}) => revision > this.revision);
  }
}
