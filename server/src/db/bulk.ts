import {type RawBuilder, sql} from 'kysely';

import {type Db, type Engine, chunksOf} from './storage';
import type {Tables} from './tables';

const IDS_PER_QUERY = 500;

/** Runs a query over any number of ids, and none for none. */
export async function forIds<Id, Row>(
  ids: Iterable<Id>,
  query: (some: Id[]) => {execute(): Promise<Row[]>},
): Promise<Row[]> {
  const pages: Row[][] = [];
  for (const some of chunksOf([...ids], IDS_PER_QUERY)) pages.push(await query(some).execute());
  return pages.flat();
}

/** Arrays and objects go into `json` columns, which both drivers take as text. */
export function toColumns<Row extends object>(row: Row): Row {
  const columns: Record<string, unknown> = {...(row as object)};
  for (const name in columns) {
    const value = columns[name];
    const isJson = value && typeof value === 'object' && !(value instanceof Uint8Array);
    if (isJson) columns[name] = JSON.stringify(value);
  }
  return columns as Row;
}

type Column<Name extends keyof Tables> = keyof Tables[Name] & string;

/** Inserts the rows, or updates all but the `kept` columns of those whose `key` is known. */
export async function upsert<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: Tables[Name][],
  {key, kept = []}: {key: Column<Name>[]; kept?: Column<Name>[]},
): Promise<void> {
  const fixed: string[] = [...key, ...kept];
  for (const chunk of chunksOf(rows)) {
    const updates = Object.keys(chunk[0]!)
      .filter(name => !fixed.includes(name))
      .map(name => [name, sql.ref(`excluded.${name}`)]);
    await db
      .insertInto(table)
      .values(chunk.map(toColumns) as never)
      .onConflict(clash => clash.columns(key).doUpdateSet(Object.fromEntries(updates)))
      .execute();
  }
}

/** A table of one column, `value`. Thousands of rows cost one parameter, and no query building. */
export function jsonRows(engine: Engine, rows: unknown[]): RawBuilder<unknown> {
  const json = JSON.stringify(rows);
  return engine === 'sqlite' ? sql`json_each(${json})` : sql`jsonb_array_elements(${json})`;
}

/** Rising numbers, above all earlier ones on any node, to order the ledger and the log by. */
export async function nextSeqs(db: Db, engine: Engine, count: number): Promise<number[]> {
  if (engine === 'postgres') {
    const query = sql<{
      seq: number;
    }>`select nextval('log_seq') as seq from generate_series(1, ${count})`;
    return (await query.execute(db)).rows.map(({seq}) => seq);
  }
  const {seq} = await db
    .updateTable('head')
    .set(row => ({seq: row('seq', '+', count)}))
    .returning('seq')
    .executeTakeFirstOrThrow();
  return Array.from({length: count}, (_, index) => seq - count + 1 + index);
}
