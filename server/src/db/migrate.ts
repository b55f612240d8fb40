import {type Kysely, sql} from 'kysely';

import {OperatorError} from '../operatorError';
import {initial} from './migrations/001-initial';
import {byPerson} from './migrations/002-by-person';
import {jobs} from './migrations/003-jobs';
import type {Engine} from './storage';

/** Append only: a store's version is how many of these it has had. */
const MIGRATIONS: ((db: Kysely<unknown>, engine: Engine) => Promise<void>)[] = [
  initial,
  byPerson,
  jobs,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Any number, as long as every node uses the same. */
const MIGRATION_LOCK = 0x707474;

/** One transaction, so that a crash or a second node never sees half a schema. */
export async function migrate<Tables>(db: Kysely<Tables>, engine: Engine): Promise<void> {
  await db.transaction().execute(async tx => {
    if (engine === 'postgres')
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(tx);
    const {rows} = await sql<{version: number}>`select version from migrations`.execute(tx);
    if (rows.length > SCHEMA_VERSION) {
      throw new OperatorError(
        `This store is from a newer version (format ${rows.length}; this one reads up to ` +
          `${SCHEMA_VERSION}). Upgrade jobsite-ptt, or restore an older backup.`,
      );
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < rows.length) continue;
      await migration(tx as unknown as Kysely<unknown>, engine);
      await sql`insert into migrations (version) values (${index + 1})`.execute(tx);
    }
  });
}
