import {isDeepStrictEqual} from 'node:util';

import type {Db, Storage} from '../db/storage';
import {type Changes, type Edit, applyEdits} from './changes';
import {LIVE_TABLES, State} from './state';

/** This node's copy of the live tables, advanced one revision at a time. */
export class Replica {
  /** What is committed. Reads and the radio use this. */
  readonly state = new State();
  /** The same, plus the batch being written. The two share their rows. */
  readonly working = new State();
  revision = -1;

  constructor(
    private readonly storage: Storage,
    private readonly onChanges: (changes: Changes) => void,
  ) {}

  /** Applies the next revision. Returns false if earlier ones are still missing. */
  advance(revision: number, edits: Edit[]): boolean {
    if (revision === this.revision + 1) this.apply(revision, edits);
    return revision <= this.revision;
  }

  /** Reads whatever has been committed elsewhere, up to `revision` at least. */
  async catchUpTo(revision: number): Promise<void> {
    if (revision <= this.revision) return;
    const {reader, engine} = this.storage;
    if (this.revision >= 0) {
      const missed = await reader
        .selectFrom('journal')
        .selectAll()
        .where('revision', '>', this.revision)
        .orderBy('revision')
        .execute();
      for (const entry of missed) this.advance(entry.revision, JSON.parse(entry.changes) as Edit[]);
      if (revision <= this.revision) return;
    }
    const snapshot = reader.transaction();
    await (
      engine === 'postgres' ? snapshot.setIsolationLevel('repeatable read') : snapshot
    ).execute(tx => this.reload(tx));
  }

  private async reload(tx: Db): Promise<void> {
    const {revision} = await tx.selectFrom('head').selectAll().executeTakeFirstOrThrow();
    const stored = [];
    for (const name of LIVE_TABLES) {
      stored.push({name, rows: await tx.selectFrom(name).selectAll().execute()});
    }
    if (revision <= this.revision) return;

    const edits = stored.flatMap(({name, rows}) => {
      const table = this.state.table(name);
      const ids = new Set(rows.map(row => row.id));
      const gone = [...table.all()].filter(row => !ids.has(row.id));
      const changed = rows.filter(row => !isDeepStrictEqual(row, table.get(row.id)));
      return [
        ...gone.map((row): Edit => [name, row.id, null]),
        ...changed.map((row): Edit => [name, row.id, row]),
      ];
    });
    this.apply(revision, edits);
  }

  private apply(revision: number, edits: Edit[]): void {
    this.revision = revision;
    applyEdits(this.working, revision, edits);
    this.onChanges(applyEdits(this.state, revision, edits));
  }
}
