import {EventEmitter} from 'node:events';
import {setImmediate as nextTurn} from 'node:timers/promises';

import type {Storage} from '../db/storage';
import {ApiError} from '../http/apiError';
import {Batch, type Decide} from './batch';
import {type Changes, type Edit, applyEdits} from './changes';
import {Replica} from './replica';
import type {State} from './state';

/** Bounds how long one batch keeps the lock, and the loop, from others. */
const CHANGES_PER_BATCH = 100;

interface Waiting {
  decide: Decide<unknown>;
  resolve(value: unknown): void;
  reject(reason: unknown): void;
}

const unavailable = (cause: unknown): ApiError =>
  new ApiError(503, 'unavailable', 'The database is not available. Try again shortly.', cause);

/**
 * The one write path. Changes take turns under the database's write lock, each deciding on the
 * newest state, so no race can overspend a balance or admit someone twice, on any number of nodes.
 */
export class Live extends EventEmitter<{
  /** The state has advanced, by a commit here or elsewhere. */
  changed: [Changes];
  /** This node committed a revision, which the others need. */
  committed: [revision: number, edits: Edit[]];
}> {
  /** False from a failed commit to the next good one. Exits and mutes are then going unrecorded. */
  writable = true;
  private readonly replica: Replica;
  private readonly queue: Waiting[] = [];
  private draining: Promise<void> | null = null;
  /** The revision being written. SQLite has no journal, so reading it back would mean a reload. */
  private committing: number | null = null;

  private constructor(
    private readonly storage: Storage,
    private readonly now: () => number,
  ) {
    super();
    this.replica = new Replica(storage, changes => this.emit('changed', changes));
  }

  static async open(storage: Storage, now: () => number = Date.now): Promise<Live> {
    const live = new Live(storage, now);
    await live.replica.catchUpTo(0);
    return live;
  }

  get state(): State {
    return this.replica.state;
  }

  get revision(): number {
    return this.replica.revision;
  }

  /** Resolves once the change is on disk and in force. Rejects with what `decide` threw, or a 503. */
  change<Result>(decide: Decide<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queue.push({decide, resolve, reject});
      this.draining ??= this.drain();
    });
  }

  /** Picks up what another node, or an operator's command, has committed. */
  async refresh(): Promise<void> {
    try {
      const head = await this.storage.reader
        .selectFrom('head')
        .selectAll()
        .executeTakeFirstOrThrow();
      if (head.revision !== this.committing) await this.replica.catchUpTo(head.revision);
    } catch (error) {
      throw unavailable(error);
    }
  }

  /** Makes sure that all that any node has acknowledged is in `state`. A lone node knows it all. */
  async sync(): Promise<void> {
    if (this.storage.engine === 'postgres') await this.refresh();
  }

  /** Takes another node's broadcast of its commit. */
  async receive(revision: number, edits: Edit[]): Promise<void> {
    if (!this.replica.advance(revision, edits)) await this.replica.catchUpTo(revision);
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  private async drain(): Promise<void> {
    await nextTurn();
    while (this.queue.length > 0) {
      const waiting = this.queue.splice(0, CHANGES_PER_BATCH);
      const results = await this.commit(waiting.map(({decide}) => decide));
      waiting.forEach(({resolve, reject}, index) => {
        const result = results[index]!;
        if (result.status === 'fulfilled') resolve(result.value);
        else reject(result.reason);
      });
    }
    this.draining = null;
  }

  private async commit(changes: Decide<unknown>[]): Promise<PromiseSettledResult<unknown>[]> {
    const {replica, storage} = this;
    const results: PromiseSettledResult<unknown>[] = [];
    let batch: Batch | undefined;
    let edits: Edit[] = [];
    let revision = 0;
    try {
      await storage.writer.transaction().execute(async tx => {
        const head = await tx
          .updateTable('head')
          .set(row => ({revision: row('revision', '+', 1)}))
          .returningAll()
          .executeTakeFirstOrThrow();
        revision = head.revision;
        await replica.catchUpTo(revision - 1);
        if (storage.engine === 'sqlite') this.committing = revision;

        batch = new Batch(tx, replica.working, head.seq);
        for (const decide of changes) results.push(await batch.run(decide, this.now()));
        edits = batch
          .editsIn(replica.working)
          .filter(([table, id, row]) => row !== (replica.state.table(table).get(id) ?? null));
        await batch.write(edits);
        if (batch.seq !== head.seq) await tx.updateTable('head').set({seq: batch.seq}).execute();
        if (storage.engine === 'postgres') {
          const entry = {revision, at: this.now(), changes: JSON.stringify(edits)};
          await tx.insertInto('journal').values(entry).execute();
        }
      });
    } catch (error) {
      if (batch) applyEdits(replica.working, revision, batch.editsIn(replica.state));
      this.writable = false;
      return changes.map(() => ({status: 'rejected', reason: unavailable(error)}));
    } finally {
      this.committing = null;
    }
    this.writable = true;
    this.emit('committed', revision, edits);
    replica.advance(revision, edits);
    return results;
  }
}
