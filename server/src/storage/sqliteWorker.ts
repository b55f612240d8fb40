import Sqlite from 'better-sqlite3';
import {LRUCache} from 'lru-cache';
import {parentPort, workerData} from 'node:worker_threads';

export interface WorkerOptions {
  file: string;
  readonly: boolean;
}

/** Null closes the database and ends the thread. */
export type WorkerRequest = {sql: string; parameters: readonly unknown[]} | null;

export type WorkerReply =
  {rows: unknown[]; numAffectedRows?: bigint} | {error: {message: string; code: unknown}};

const {file, readonly} = workerData as WorkerOptions;
const port = parentPort!;
const db = new Sqlite(file, {readonly, timeout: 10_000});
// The library's default of 16 MB a connection is more than the hot pages need.
db.pragma('cache_size = -4000');
if (!readonly) {
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = FULL');
  // Erased positions and accounts must not linger in free pages.
  db.pragma('secure_delete = ON');
}

const statements = new LRUCache<string, Sqlite.Statement<unknown[], Record<string, unknown>>>({
  max: 300,
  maxSize: 300_000,
  sizeCalculation: (_, sql) => sql.length,
  memoMethod: sql => db.prepare(sql),
});

/** SQLite has neither type, so give back what PostgreSQL's driver would. */
const REVIVERS: Record<string, (stored: never) => unknown> = {boolean: Boolean, json: JSON.parse};

function run(sql: string, parameters: readonly unknown[]): WorkerReply {
  // A full disk rolls the transaction back by itself.
  if (sql === 'rollback' && !db.inTransaction) return {rows: []};
  const statement = statements.memo(sql);
  const values = parameters.map(value => (typeof value === 'boolean' ? Number(value) : value));
  if (!statement.reader) return {rows: [], numAffectedRows: BigInt(statement.run(values).changes)};

  const rows = statement.all(values);
  for (const {name, type} of statement.columns()) {
    const revive = REVIVERS[type?.toLowerCase() ?? ''];
    if (!revive) continue;
    for (const row of rows) if (row[name] !== null) row[name] = revive(row[name] as never);
  }
  return {rows};
}

port.on('message', (request: WorkerRequest) => {
  if (!request) {
    db.close();
    port.close();
    return;
  }
  try {
    port.postMessage(run(request.sql, request.parameters));
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    port.postMessage({error: {message, code}} satisfies WorkerReply);
  }
});
