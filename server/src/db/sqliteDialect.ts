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
import {createRequire} from 'node:module';
import {MessageChannel, Worker, receiveMessageOnPort} from 'node:worker_threads';

import {faultOf} from './faults';
import type {WorkerData, WorkerOptions, WorkerReply, WorkerRequest} from './sqliteWorker';

/** One SQLite connection on its own thread, so that no commit or scan ever stalls voice. */
class ThreadDriver implements Driver, DatabaseConnection {
  /** Its own, since a worker's built-in one cannot be read out of turn. */
  private readonly channel = new MessageChannel();
  private onReply: ((reply: WorkerReply) => void) | null = null;
  private exited!: Promise<unknown>;
  private crash: Error | undefined;
  private lastTurn: Promise<void> = Promise.resolve();
  private endTurn!: () => void;

  constructor(private readonly options: WorkerOptions) {}

  async init(): Promise<void> {
    const {port1, port2: port} = this.channel;
    const worker = new Worker(createRequire(import.meta.url).resolve('#sqlite-worker'), {
      workerData: {...this.options, port} satisfies WorkerData,
      transferList: [port],
      execArgv: [],
      resourceLimits: {maxYoungGenerationSizeMb: 4},
    });
    worker.on('error', error => {
      this.crash = error;
      this.onReply?.({error: {message: error.message, code: 'SQLITE_ERROR'}});
    });
    port1.on('message', (reply: WorkerReply) => this.onReply!(reply));
    this.exited = new Promise(resolve => worker.once('exit', resolve));
  }

  takeReply(): void {
    const received = this.onReply && receiveMessageOnPort(this.channel.port1);
    if (received) this.onReply!(received.message as WorkerReply);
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
    this.channel.port1.postMessage({sql, parameters} satisfies WorkerRequest);
    const reply = await new Promise<WorkerReply>(resolve => (this.onReply = resolve));
    this.onReply = null;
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
    this.channel.port1.postMessage(null satisfies WorkerRequest);
    await this.exited;
    this.endTurn();
  }
}

export interface SqliteDialect extends Dialect {
  /** Hands a statement its result, if that has come, ahead of the loop's next turn. */
  takeReply(): void;
}

export function sqliteDialect(options: WorkerOptions): SqliteDialect {
  const driver = new ThreadDriver(options);
  return {
    takeReply: () => driver.takeReply(),
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
