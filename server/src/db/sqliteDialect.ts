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
import {MessageChannel, Worker, receiveMessageOnPort} from 'node:worker_threads';

import {faultOf} from './faults';
import type {WorkerData, WorkerOptions, WorkerReply, WorkerRequest} from './sqliteWorker';
import {waitBriefly} from './waitBriefly';

/** One SQLite connection on its own thread, so that no commit or scan ever stalls voice. */
class ThreadDriver implements Driver, DatabaseConnection {
  private readonly channel = new MessageChannel();
  private readonly hasReplied = new Int32Array(new SharedArrayBuffer(4));
  private readonly crashed = new AbortController();
  private exited!: Promise<unknown>;
  private lastTurn: Promise<void> = Promise.resolve();
  private endTurn!: () => void;
  /** False during the commit, which waits for the disk. */
  private isInTransaction = false;

  constructor(private readonly options: WorkerOptions) {}

  async init(): Promise<void> {
    const {options, hasReplied} = this;
    const port = this.channel.port2;
    const worker = new Worker(createRequire(import.meta.url).resolve('#sqlite-worker'), {
      workerData: {...options, port, hasReplied} satisfies WorkerData,
      transferList: [port],
      execArgv: [],
      resourceLimits: {maxYoungGenerationSizeMb: 4},
    });
    worker.on('error', error => this.crashed.abort(error));
    this.exited = new Promise(resolve => worker.once('exit', resolve));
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
    this.isInTransaction = false;
    this.endTurn();
  }

  async executeQuery<Row>({sql, parameters}: CompiledQuery): Promise<QueryResult<Row>> {
    this.crashed.signal.throwIfAborted();
    this.hasReplied[0] = 0;
    this.channel.port1.postMessage({sql, parameters} satisfies WorkerRequest);
    if (this.isInTransaction) waitBriefly(this.hasReplied);
    const reply = await this.nextReply();
    if ('error' in reply) throw faultOf(Object.assign(new Error(), reply.error));
    return reply as QueryResult<Row>;
  }

  streamQuery(): never {
    throw new Error('Page through rows instead of streaming them');
  }

  async beginTransaction(): Promise<void> {
    this.isInTransaction = true;
    await this.executeQuery(CompiledQuery.raw(this.options.readonly ? 'begin' : 'begin immediate'));
  }

  async commitTransaction(): Promise<void> {
    this.isInTransaction = false;
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('rollback'));
  }

  async destroy(): Promise<void> {
    await this.acquireConnection();
    this.crashed.abort(new Error('The database is closed'));
    this.channel.port1.postMessage(null satisfies WorkerRequest);
    await this.exited;
    this.endTurn();
  }

  private async nextReply(): Promise<WorkerReply> {
    const port = this.channel.port1;
    const ready = receiveMessageOnPort(port);
    if (ready) return ready.message;
    const {signal} = this.crashed;
    const [reply] = await once(port, 'message', {signal}).catch(() =>
      Promise.reject(signal.reason),
    );
    return reply;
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
