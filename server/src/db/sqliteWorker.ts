import {Database, type Statement, constants} from 'bun:sqlite';
import {LRUCache} from 'lru-cache';
import {type MessagePort, workerData} from 'node:worker_threads';

export interface WorkerOptions {
  file: string;
  readonly: boolean;
}

export type WorkerData = WorkerOptions & {port: MessagePort};

/** Null closes the database and ends the thread. */
export type WorkerRequest = {sql: string; parameters: readonly unknown[]} | null;

export type WorkerReply =
  {rows: unknown[]; numAffectedRows?: bigint} | {error: {message: string; code: unknown}};

const {file, readonly, port} = workerData as WorkerData;
const db = new Database(file, {readonly, create: !readonly});
db.run('pragma busy_timeout = 10000');
if (!readonly) {
  db.run('pragma journal_mode = WAL');
  db.run('pragma synchronous = FULL');
  // Erased positions and accounts must not linger in free pages.
  db.run('pragma secure_delete = ON');
  // Nor in the log file, which the SQLite of macOS would keep.
  db.fileControl(constants.SQLITE_FCNTL_PERSIST_WAL, 0);
}

const statements = new LRUCache<string, Statement<Record<string, unknown>>>({
  max: 300,
  maxSize: 300_000,
  sizeCalculation: (_, sql) => sql.length,
  memoMethod: sql => db.prepare(sql),
  dispose: statement => statement.finalize(),
});

/** SQLite has neither type, so give back what PostgreSQL's driver would. */
const REVIVERS: Record<string, (stored: never) => unknown> = {boolean: Boolean, json: JSON.parse};

function run(sql: string, parameters: readonly unknown[]): WorkerReply {
  // A full disk rolls the transaction back by itself.
  if (sql === 'rollback' && !db.inTransaction) return {rows: []};
  const statement = statements.memo(sql);
  if (statement.columnNames.length === 0) {
    return {rows: [], numAffectedRows: BigInt(statement.run(...parameters).changes)};
  }

  const rows = statement.all(...parameters);
  const {columnNames, declaredTypes} = statement;
  for (const [column, name] of columnNames.entries()) {
    const revive = REVIVERS[declaredTypes[column]?.toLowerCase() ?? ''];
    if (!revive) continue;
    for (const row of rows) if (row[name] !== null) row[name] = revive(row[name] as never);
  }
  return {rows};
}

port.on('message', (request: WorkerRequest) => {
  if (!request) {
    db.close(true);
    port.close();
    return;
  }
  try {
    port.postMessage(run(request.sql, request.parameters));
  } catch (error) {
    const {message, code = 'SQLITE_ERROR'} = error as NodeJS.ErrnoException;
    port.postMessage({error: {message, code}} satisfies WorkerReply);
  }
});
