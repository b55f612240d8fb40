import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {Worker} from 'node:worker_threads';

import {faultOf} from './faults';
import type {WorkerOptions, WorkerReply, WorkerRequest} from './sqliteWorker';

/** One SQLite connection on its own thread, so that no commit or scan ever stalls voice. */
class ThreadDriver implements Driver, DatabaseConnection {
  private worker!: Worker;
  private exited!: Promise<unknown>;
  private crash: Error | undefined;
  private lastTurn: Promise<void> = Promise.resolve();
  private endTurn!: () => void;

  constructor(private readonly options: WorkerOptions) {}

  async init(): Promise<void> {
    this.worker = new Worker(createRequire(import.meta.url).resolve('#sqlite-worker'), {
      workerData: this.options,
      execArgv: [],
      resourceLimits: {maxYoungGenerationSizeMb: 4},
    });
    this.worker.on('error', error => (this.crash = error));
    this.exited = new Promise(resolve => this.worker.once('exit', resolve));
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const previous = this.lastTurn;
    let endTurn!: () => void;
    this.lastTurn = new Promise(resolve => (endTurn = resolve));
    await previous;
    this.endTurn = endTurn;
    return this;
  }

  async releaseConnection(): Promise<void> {
    this.endTurn();
  }

  async executeQuery<Row>({sql, parameters}: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.crash) throw this.crash;
    this.worker.postMessage({sql, parameters} satisfies WorkerRequest);
    const [reply] = (await once(this.worker, 'message')) as [WorkerReply];
    if ('error' in reply) throw faultOf(Object.assign(new Error(), reply.error));
    return reply as QueryResult<Row>;
  }

  streamQuery(): never {
    throw new Error('Page through rows instead of streaming them');
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw(this.options.readonly ? 'begin' : 'begin immediate'));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('rollback'));
  }

  async destroy(): Promise<void> {
    await this.acquireConnection();
    this.crash ??= new Error('The database is closed');
    this.worker.postMessage(null satisfies WorkerRequest);
    await this.exited;
    this.endTurn();
  }
}

export function sqliteDialect(options: WorkerOptions): Dialect {
  return {
    createDriver: () => new ThreadDriver(options),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
