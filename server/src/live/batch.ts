import {type Db, chunksOf} from '../db/storage';
import {getOrSet} from '../getOrSet';
import type {Edit} from './changes';
import {Draft, type DraftHost, type LogTable} from './draft';
import type {LiveTable, State} from './state';

export type Decide<Result> = (draft: Draft) => Result | Promise<Result>;

/** Arrays and objects go into `json` columns, which both drivers take as text. */
function toColumns(row: object): never {
  const columns: Record<string, unknown> = {...row};
  for (const name in columns) {
    const value = columns[name];
    if (value && typeof value === 'object') columns[name] = JSON.stringify(value);
  }
  return columns as never;
}

/** Many changes in one transaction, so that a rush at shift start shares its disk syncs. */
export class Batch implements DraftHost {
  private readonly touched = new Map<string, [LiveTable, string]>();
  private readonly unwritten = new Map<LogTable, object[]>();
  /** A write of earlier changes' rows that failed inside a later change's `read`. */
  private failure: unknown;

  constructor(
    private readonly tx: Db,
    private readonly state: State,
    public seq: number,
  ) {}

  /** A change that throws is undone alone. A failed statement rejects, and so fails the batch. */
  async run<Result>(decide: Decide<Result>, now: number): Promise<PromiseSettledResult<Result>> {
    const draft = new Draft(this.state, now, this);
    let value: Result;
    try {
      value = await decide(draft);
    } catch (reason) {
      for (const [table, id, row] of draft.undo.reverse()) {
        this.state.table(table).set(id, row ?? undefined);
      }
      if (this.failure) throw this.failure;
      return {status: 'rejected', reason};
    } finally {
      for (const [table, id] of draft.undo) this.touched.set(table + id, [table, id]);
    }
    for (const [table, row] of draft.appended) getOrSet(this.unwritten, table, () => []).push(row);
    for (const statement of draft.statements) await statement(await this.current()).execute();
    return {status: 'fulfilled', value};
  }

  nextSeq(): number {
    return ++this.seq;
  }

  async current(): Promise<Db> {
    try {
      for (const [table, rows] of this.unwritten) {
        for (const chunk of chunksOf(rows)) {
          await this.tx
            .insertInto(table)
            .values(chunk as never)
            // A phone may send a fix twice. Any other duplicate is a fault, and fails the batch.
            .$if(table === 'pings', insert => insert.onConflict(clash => clash.doNothing()))
            .execute();
        }
      }
    } catch (error) {
      throw (this.failure = error);
    }
    this.unwritten.clear();
    return this.tx;
  }

  /** The touched rows, with the values that they have in `state`. */
  editsIn(state: State): Edit[] {
    return [...this.touched.values()].map(([table, id]) => [
      table,
      id,
      state.table(table).get(id) ?? null,
    ]);
  }

  async write(edits: Edit[]): Promise<void> {
    const tx = await this.current();
    const deleted = new Map<LiveTable, string[]>();
    const saved = new Map<LiveTable, object[]>();
    for (const [table, id, row] of edits) {
      if (row) getOrSet(saved, table, () => []).push(row);
      else getOrSet(deleted, table, () => []).push(id);
    }
    // Deletions go first: a new row may take a deleted one's unique value.
    for (const [table, ids] of deleted) {
      for (const chunk of chunksOf(ids))
        await tx.deleteFrom(table).where('id', 'in', chunk).execute();
    }
    for (const [table, rows] of saved) {
      const columns = Object.keys(rows[0]!).filter(column => column !== 'id');
      for (const chunk of chunksOf(rows)) {
        await tx
          .insertInto(table)
          .values(chunk.map(toColumns))
          .onConflict(clash =>
            clash
              .column('id')
              .doUpdateSet(({ref}) =>
                Object.fromEntries(columns.map(name => [name, ref(`excluded.${name}` as never)])),
              ),
          )
          .execute();
      }
    }
  }
}
