import {Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient} from 'kysely';
import {Pool, type PoolConfig, TypeOverrides, types} from 'pg';

import {faultOf} from './faults';
import {migrate} from './migrate';
import type {Db, Handles} from './storage';
import {Watchdog} from './watchdog';

const numericBigints = new TypeOverrides();
numericBigints.setTypeParser(types.builtins.INT8, Number);

function openPool(connectionString: string, config: PoolConfig): Pool {
  const pool = new Pool({
    connectionString,
    types: numericBigints,
    connectionTimeoutMillis: 10_000,
    query_timeout: 60_000,
    keepAlive: true,
    // A node that freezes in mid-change keeps its rows from the others no longer than this.
    idle_in_transaction_session_timeout: 3000,
    ...config,
  });
  // A lost connection also fails its next query, which is where it is handled.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

/** A pool whose waits all end as soon as the watchdog finds the server hung. */
function watched(pool: Pool, watchdog: Watchdog): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await watchdog
        .guard(
          () => pool.connect(),
          late => late.release(),
        )
        .catch((error: unknown) => Promise.reject(faultOf(error)));
      let hasFailed = false;
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        watchdog
          .guard(() => client.query(text, values))
          .catch((error: unknown) => {
            hasFailed = true;
            throw faultOf(error);
          });
      // One that failed may be left inside a transaction, so it is closed and not reused.
      return {query, release: () => client.release(hasFailed)} as PostgresPoolClient;
    },
  };
}

export function openPostgres(url: string): Handles {
  const kysely = (pool: PostgresPool): Db => new Kysely({dialect: new PostgresDialect({pool})});
  const probes = openPool(url, {max: 1, connectionTimeoutMillis: 3000, query_timeout: 3000});
  const watchdog = new Watchdog(() => probes.query('select 1'));
  return {
    writer: kysely(watched(openPool(url, {max: 12}), watchdog)),
    reader: kysely(watched(openPool(url, {max: 8}), watchdog)),
    migrate() {
      // Indexing a large store takes as long as it takes.
      const untimed = kysely(openPool(url, {max: 1, query_timeout: 0}));
      return migrate(untimed, 'postgres').finally(() => untimed.destroy());
    },
    close() {
      watchdog.stop();
      return probes.end();
    },
  };
}
