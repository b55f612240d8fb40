import * as z from 'zod';

import {HEARTBEAT_MS, LIMITS, LINK_DEAD_MS, type Ping, ping} from '../protocol';
import type {Connection} from './connection';
import {parseJson} from './json';
import type {KeyValueStorage, RadioPorts} from './ports';
import {Timer} from './timer';

export const PING_STORAGE_KEY = 'queuedPings';
/** About two hours at the quickest pace. Past it, the oldest go. */
export const MAX_QUEUED_PINGS = 1500;
const RETRY_MS = 5000;
/** A ping sent this shortly before a link was found dead may never have arrived. */
const IN_DOUBT_MS = LINK_DEAD_MS + HEARTBEAT_MS;
/** The server will never take this batch, and it must not block those behind it. */
const HOPELESS_STATUSES = [400, 413];

const entry = z.object({ping, background: z.boolean()});
const stored = z.object({userId: z.string(), entries: z.array(entry)});
type Entry = z.infer<typeof entry>;

/** One user's location fixes, delivered in order: by the socket if it is up, else over HTTP. */
export class PingQueue {
  private entries: Entry[] = [];
  private inDoubt: {entry: Entry; sentAt: number}[] = [];
  private closed = false;
  private isStored = false;
  private uploading: Promise<void> | null = null;
  /** Storage is read and written one step at a time, so an old write never lands last. */
  private storageWork: Promise<void>;
  private readonly loaded: Promise<void>;
  private readonly retry: Timer;

  constructor(
    private readonly ports: RadioPorts,
    private readonly connection: Pick<Connection, 'online' | 'send' | 'stop'>,
    private readonly userId: string,
    earlierStorageWork: Promise<void>,
  ) {
    this.retry = new Timer(ports.clock);
    this.storageWork = earlierStorageWork;
    this.loaded = this.withStorage(storage => this.load(storage));
  }

  /** Resolves once the fix is sent or stored, which is what a background task must wait for. */
  async send(fix: Ping, background: boolean): Promise<void> {
    const added = entry.parse({ping: fix, background});
    await this.loaded;
    if (this.closed) return;
    if (this.connection.online && this.entries.length === 0) {
      const now = this.ports.clock.now();
      this.inDoubt = this.inDoubt.filter(({sentAt}) => now - sentAt <= IN_DOUBT_MS);
      this.inDoubt.push({entry: added, sentAt: now});
      return this.connection.send({type: 'ping', ...added.ping, background});
    }
    await this.enqueue([added]);
    await this.upload();
  }

  onLinkLost(): void {
    const now = this.ports.clock.now();
    const doubted = this.inDoubt.filter(({sentAt}) => now - sentAt <= IN_DOUBT_MS);
    this.inDoubt = [];
    if (doubted.length > 0) void this.enqueue(doubted.map(({entry}) => entry));
  }

  upload(): Promise<void> {
    return (this.uploading ??= this.uploadBatches());
  }

  /** Resolves once storage is at rest. */
  close(): Promise<void> {
    this.closed = true;
    this.retry.clear();
    return this.storageWork;
  }

  private async uploadBatches(): Promise<void> {
    await this.loaded;
    while (!this.closed && this.entries.length > 0) {
      const {background} = this.entries[0]!;
      const run = this.entries.slice(0, LIMITS.pingsPerBatch);
      const change = run.findIndex(queued => queued.background !== background);
      const batch = new Set(change < 0 ? run : run.slice(0, change));
      if (!(await this.post([...batch], background))) break;
      this.entries = this.entries.filter(queued => !batch.has(queued));
      await this.save();
    }
    this.uploading = null;
  }

  /** Whether the batch is done with. */
  private async post(batch: Entry[], background: boolean): Promise<boolean> {
    const {server} = this.ports;
    try {
      await server.api('sendPings', {body: {pings: batch.map(({ping}) => ping), background}});
      return true;
    } catch (error) {
      const status = server.statusOf(error);
      if (status !== null && HOPELESS_STATUSES.includes(status)) return true;
      if (status === 401) this.connection.stop('signed_out');
      else if (this.connection.online) this.retry.set(RETRY_MS, () => void this.upload());
      return false;
    }
  }

  private enqueue(added: Entry[]): Promise<void> {
    this.entries = [...this.entries, ...added].slice(-MAX_QUEUED_PINGS);
    return this.save();
  }

  private async load(storage: KeyValueStorage): Promise<void> {
    const text = await storage.getItem(PING_STORAGE_KEY);
    if (text === null) return;
    const found = parseJson(stored, text);
    this.isStored = found?.userId === this.userId;
    if (found && this.isStored) this.entries = found.entries;
    else await storage.removeItem(PING_STORAGE_KEY);
  }

  private async save(): Promise<void> {
    if (this.closed) return;
    await this.withStorage(async storage => {
      const entries = this.entries.filter(({ping}) => !ping.offShift);
      if (entries.length > 0) {
        await storage.setItem(PING_STORAGE_KEY, JSON.stringify({userId: this.userId, entries}));
      } else if (this.isStored) {
        await storage.removeItem(PING_STORAGE_KEY);
      }
      this.isStored = entries.length > 0;
    });
  }

  private withStorage(work: (storage: KeyValueStorage) => Promise<void>): Promise<void> {
    const {storage} = this.ports;
    // With a full disk, the queue in memory still uploads.
    if (storage) this.storageWork = this.storageWork.then(() => work(storage)).catch(() => {});
    return this.storageWork;
  }
}
