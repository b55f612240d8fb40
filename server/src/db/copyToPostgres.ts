import {Database} from 'bun:sqlite';
import {sql} from 'kysely';

import {OperatorError} from '../operatorError';
import {openStorage, sqliteFile} from './storage';
import {lockDataDir} from './storeClaim';

/** Keeps even a statement of photos to a few megabytes. */
const ROWS_PER_INSERT = 200;

/** Copies every table in one transaction, and reports each one's row count. */
export async function copyToPostgres(
  dataDir: string,
  databaseUrl: string,
  onTable: (table: string, rows: number) => void,
): Promise<void> {
  const undo: (() => unknown)[] = [lockDataDir(dataDir)];
  try {
    // Opening each store migrates it, so the two have the same tables.
    await (await openStorage({dataDir, databaseUrl: null})).close();
    const source = new Database(sqliteFile(dataDir), {readonly: true});
    undo.push(() => source.close());
    const target = await openStorage({dataDir, databaseUrl});
    undo.push(() => target.close());

    const tables = source
      .query("select name from sqlite_master where type = 'table' and name <> 'migrations'")
      .values()
      .flat() as never[];
    await target.writer.transaction().execute(async tx => {
      const head = await tx.deleteFrom('head').returningAll().executeTakeFirstOrThrow();
      if (head.mode !== null) {
        throw new OperatorError('That PostgreSQL database has been used. Give an empty one.');
      }
      for (const table of tables) {
        let rows: unknown[] = [];
        let count = 0;
        const flush = async (): Promise<void> => {
          // PostgreSQL reads SQLite's 0 and 1 as booleans, and its text as JSON.
          if (rows.length > 0)
            await tx
              .insertInto(table)
              .values(rows as never)
              .execute();
          count += rows.length;
          rows = [];
        };
        for (const row of source.query(`select * from "${table}"`).iterate()) {
          if (rows.push(row) === ROWS_PER_INSERT) await flush();
        }
        await flush();
        onTable(table, count);
      }
      await sql`select setval('log_seq', seq + 1) from head`.execute(tx);
    });
  } finally {
    for (const step of undo.reverse()) await step();
  }
}
