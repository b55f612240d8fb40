import {Valkey} from 'iovalkey';
import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import type {Logger} from 'pino';
import {RateLimiterRedis} from 'rate-limiter-flexible';

import {
  type Broker,
  type BrokerEvents,
  LEASE_MS,
  type Lease,
  type Limit,
  type Limiter,
} from './broker';
import {brokerAway, limiterOn} from './limiter';

const TIMEOUT_MS = 2000;
const RETRY_MS = 250;

const SCRIPTS = {
  takeLease: `
    for _, key in ipairs(KEYS) do
      local holder = redis.call('GET', key)
      if holder then return holder end
    end
    for _, key in ipairs(KEYS) do redis.call('SET', key, ARGV[1], 'PX', ${LEASE_MS}) end
    return false`,
  publishHolding: `
    for _, key in ipairs(KEYS) do
      if redis.call('GET', key) ~= ARGV[1] then return false end
    end
    for _, key in ipairs(KEYS) do redis.call('PEXPIRE', key, ${LEASE_MS}) end
    return redis.call('PUBLISH', ARGV[2], ARGV[3])`,
  releaseLease: `
    for _, key in ipairs(KEYS) do
      if redis.call('GET', key) == ARGV[1] then redis.call('DEL', key) end
    end`,
};
type Scripted = Valkey & Record<keyof typeof SCRIPTS, (...args: unknown[]) => Promise<unknown>>;

const leaseKey = (key: string): string => `ptt:lease:${key}`;
const refuse = (cause: unknown): Promise<never> => Promise.reject(brokerAway(cause));

/** A message is its sender's id, so that the sender can skip it unread, and then JSON. */
export class ValkeyBroker extends EventEmitter<BrokerEvents> implements Broker {
  private readonly senderId = randomUUID();
  private readonly commands: Scripted;
  private readonly subscriber: Valkey;
  /** Publishing ignores the database's number, so two stores on one server need two names. */
  private readonly prefix: string;
  private readonly channels = new Set<string>();
  private subscribed = false;
  private probe: NodeJS.Timeout | undefined;

  constructor(url: string, log: Logger) {
    super();
    // Nothing is queued or resent while the broker is away: late voice is worse than a refusal.
    const options = {
      lazyConnect: true,
      enableOfflineQueue: false,
      autoResendUnfulfilledCommands: false,
      autoResubscribe: false,
      maxRetriesPerRequest: 0,
      commandTimeout: TIMEOUT_MS,
      retryStrategy: () => RETRY_MS,
    };
    this.commands = new Valkey(url, options) as Scripted;
    this.subscriber = new Valkey(url, options);
    this.prefix = `ptt:${this.commands.options.db}:`;
    for (const [name, lua] of Object.entries(SCRIPTS)) this.commands.defineCommand(name, {lua});
    for (const client of [this.commands, this.subscriber]) {
      client.on('error', err => log.debug({err}, 'the broker does not answer'));
    }

    this.subscriber.on('message', (name: string, text: string) => {
      if (text.startsWith(this.senderId)) return;
      const message: unknown = JSON.parse(text.slice(this.senderId.length));
      this.emit('message', name.slice(this.prefix.length), message);
    });
    this.subscriber.on('close', () => {
      if (!this.subscribed) return;
      this.subscribed = false;
      log.warn('lost the broker');
      this.emit('interrupted');
    });
  }

  async connect(): Promise<this> {
    await Promise.all([this.commands.connect(), this.subscriber.connect()]);
    this.subscribed = true;
    this.subscriber.on('ready', () =>
      this.resubscribe().catch(() => this.subscriber.disconnect(true)),
    );
    // A subscriber only listens, so without this it would never notice a link that died silently.
    this.probe = setInterval(() => {
      if (this.subscribed) this.subscriber.ping().catch(() => this.subscriber.disconnect(true));
    }, TIMEOUT_MS);
    return this;
  }

  async subscribe(channel: string): Promise<void> {
    this.channels.add(channel);
    if (this.subscriber.status !== 'ready') return;
    await this.subscriber
      .subscribe(this.prefix + channel)
      .catch(() => this.subscriber.disconnect(true));
  }

  unsubscribe(channel: string): void {
    this.channels.delete(channel);
    this.subscriber.unsubscribe(this.prefix + channel).catch(() => undefined);
  }

  async publish(channel: string, message: unknown): Promise<number> {
    return this.others(channel, await this.commands.publish(...this.encode(channel, message)));
  }

  async publishHolding(lease: Lease, channel: string, message: unknown): Promise<number | null> {
    const count = await this.run('publishHolding', lease, ...this.encode(channel, message));
    return count === null ? null : this.others(channel, count as number);
  }

  /** The server answers a subscriber in order, so the pong follows all that it had to tell. */
  async flush(): Promise<void> {
    if (!this.subscribed) throw brokerAway('not subscribed');
    await this.subscriber.ping().catch(refuse);
  }

  async takeLease(lease: Lease): Promise<string | null> {
    return (await this.run('takeLease', lease)) as string | null;
  }

  async releaseLease(lease: Lease): Promise<void> {
    await this.run('releaseLease', lease);
  }

  holderOf(key: string): Promise<string | null> {
    return this.commands.get(leaseKey(key)).catch(refuse);
  }

  limiter({name, points, seconds}: Limit): Limiter {
    const options = {storeClient: this.commands, keyPrefix: `ptt:limit:${name}`};
    return limiterOn(new RateLimiterRedis({...options, points, duration: seconds}));
  }

  async checkReady(): Promise<void> {
    await Promise.all([this.commands.ping().catch(refuse), this.flush()]);
  }

  async close(): Promise<void> {
    clearInterval(this.probe);
    this.subscribed = false;
    this.subscriber.disconnect();
    await this.commands.quit().catch(() => this.commands.disconnect());
  }

  private async resubscribe(): Promise<void> {
    const names = [...this.channels].map(channel => this.prefix + channel);
    await Promise.all(names.map(name => this.subscriber.subscribe(name)));
    this.subscribed = true;
  }

  private encode(channel: string, message: unknown): [name: string, text: string] {
    return [this.prefix + channel, this.senderId + JSON.stringify(message)];
  }

  private others(channel: string, subscribers: number): number {
    return Math.max(0, subscribers - Number(this.channels.has(channel)));
  }

  private run(script: keyof typeof SCRIPTS, lease: Lease, ...args: string[]): Promise<unknown> {
    const {keys, holder} = lease;
    return this.commands[script](keys.length, ...keys.map(leaseKey), holder, ...args).catch(refuse);
  }
}
